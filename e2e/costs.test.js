/** Entering, finding and exporting costs, and the forecast that they move. */
import { readFile } from 'node:fs/promises';
import { expect, test } from '@jest/globals';
import { parse } from 'csv-parse/sync';
import { addDays, LIMITS } from '#rules';
import { banner, openListening } from './support/alerts.js';
import {
  addSite,
  buildFirm,
  eventually,
  pdf,
  pick,
  picture,
  see,
  seeNo,
  setUpProduct,
  sheetsClosed,
  tap,
  today,
  type,
} from './support/index.js';
import { layoutFaults } from './support/layoutFaults.js';

const product = setUpProduct();

async function openTab(firm, tab, options) {
  return product.open(firm.manager, { path: `projects/${firm.project.id}/${tab}`, ...options });
}

async function downloadBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('check 2: a timesheet of 8 h at 25/h shows 240.00, and the expenses rise by 240', async () => {
  const firm = await buildFirm(product.url);
  await firm.manager.post('/expenses', firm.expense({ amount: '100.00' }));
  const page = await openTab(firm, 'timesheets');
  await tap(page, 'Add timesheet');
  await pick(page, 'Stage', 'Foundations');
  await type(page, 'Worker', 'Ion Mason');
  await type(page, 'Hours', '8');
  await type(page, 'Hourly rate', '25');
  for (const amount of ['€200.00', '€40.00', '€240.00']) await see(page.getByRole('dialog'), amount);
  await tap(page, 'Save');
  await sheetsClosed(page);
  await see(page, '€240.00');

  await tap(page, 'Overview', 'tab');
  await see(page, '€340.00');
});

test('check 11: 100,000 at 50% with 40,000 spent shows a forecast margin of 20%', async () => {
  const firm = await buildFirm(product.url);
  const page = await openTab(firm, 'overview');
  await see(page, 'Not enough data');

  const [foundations, walls] = firm.stages.map((stage) => stage.id);
  const progress = [foundations, walls].map((stageId) => ({ stageId, newPct: 50 }));
  await firm.worker.post('/reports', firm.report({ progress }));
  await firm.manager.post(
    '/expenses',
    firm.expense({ stageId: walls, amount: '40000.00', date: addDays(today(), -1) }),
  );

  const card = page.getByRole('heading', { name: 'Forecast margin' }).locator('..');
  await see(card, '20%');
  await see(card, 'Last cost: yesterday');
  await see(card, '€40,000.00 spent at 50% progress. At this pace the whole job costs €80,000.00.');
  await see(card, 'Last progress: today');
  await see(page, 'Heading over budget');
  await see(page, /^Walls is on course to end €[\d,.]+ over budget/);
  await see(page, /^Foundations has little booked for the work done/);
});

test('yesterday’s crew of eight is entered again in four taps, from the project’s page', async () => {
  const firm = await buildFirm(product.url);
  const crew = [...'ABCDEFGH'].map((letter, at) => ({
    workerName: `Worker ${letter}`,
    hours: 8,
    hourlyRate: `2${at}.00`,
  }));
  for (const worker of crew)
    await firm.manager.post('/timesheets', firm.timesheet({ ...worker, date: addDays(today(), -1) }));

  const page = await openTab(firm, 'overview');
  await tap(page, 'Timesheets', 'tab');
  await tap(page, 'Add timesheet');
  await tap(page, 'Same as last time');
  await tap(page, 'Save');

  await see(page, '€3,609.60');
  const stored = await firm.manager.all(`/timesheets?projectId=${firm.project.id}`);
  const todays = stored.filter(({ date }) => date === today()).sort((a, b) => a.hourlyRate - b.hourlyRate);
  expect(todays).toMatchObject(crew);
});

test('an expense keeps its photo and PDF, and names the files that it refuses', async () => {
  const firm = await buildFirm(product.url);
  const page = await openTab(firm, 'expenses');
  await tap(page, 'Add expense');
  await type(page, 'Amount', '850');
  await pick(page, 'Stage', 'Walls');
  await type(page, 'Supplier', 'Test Timber');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'File')]);
  await chooser.setFiles([
    {
      name: 'scan.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.concat([pdf(), Buffer.alloc(LIMITS.fileBytes)]),
    },
    { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await picture() },
    { name: 'page.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html></html>') },
    { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: pdf() },
  ]);
  await see(page, /“scan.pdf” was not attached: it is larger than 15 MB\./);
  await tap(page, 'Save');
  await sheetsClosed(page);
  await see(page, /“page.pdf” was not attached/);
  await tap(page, 'Go on without it');

  await tap(page, /^Test Timber.*€850\.00/);
  const [{ id }] = await firm.manager.all('/expenses');
  await firm.owner.patch(`/expenses/${id}`, { amount: '805.00' });
  await see(page.getByRole('dialog'), '€805.00');
  await tap(page, /photo 1/i);
  expect((await downloadBy(page, 'Share')).name).toBe('receipt.jpeg');
  await tap(page, 'Close');
  await tap(page, 'invoice.pdf');
  await page.locator('iframe[src^="blob:"]').waitFor();
  expect(await downloadBy(page, 'Share')).toEqual({ name: 'invoice.pdf', bytes: pdf() });
});

test('Save, tapped right after three large photos are picked, waits for them', async () => {
  const firm = await buildFirm(product.url);
  const page = await openTab(firm, 'expenses');
  await tap(page, 'Add expense');
  await type(page, 'Amount', '85');
  await pick(page, 'Stage', 'Walls');

  const buffer = await picture({ width: 4000, height: 3000 });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')]);
  await chooser.setFiles([1, 2, 3].map((n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
  await tap(page, 'Save');
  await sheetsClosed(page);
  await eventually(async () => expect((await firm.manager.all('/expenses'))[0].attachments).toHaveLength(3));
});

test('the filtered cost list exports as CSV in the user’s locale', async () => {
  const firm = await buildFirm(product.url);
  await firm.manager.post('/expenses', firm.expense({ supplier: '=Holz', amount: '1234.50' }));
  await firm.manager.post('/expenses', firm.expense({ supplier: 'Beton' }));
  await firm.manager.post('/timesheets', firm.timesheet({ workerName: 'Holzer' }));
  const page = await openTab(firm, 'expenses', { locale: 'de-DE' });
  await see(page, '1.574,50 €');
  await type(page, 'Kosten durchsuchen', 'holz');
  await seeNo(page, 'Beton');
  await pick(page, 'Kategorie', 'Material');
  await seeNo(page, 'Holzer');

  const { name, bytes } = await downloadBy(page, 'CSV-Export');
  expect(name).toBe(`Kosten Mill Lane ${today()} EUR.csv`);
  expect(parse(bytes, { bom: true, columns: true, delimiter: ';' })).toMatchObject([
    { 'Lieferant oder Mitarbeiter': "'=Holz", Betrag: '1234,50', Währung: 'EUR' },
  ]);
});

test('a form outlasts a double tap and the back button, takes the space bar, and fits large text', async () => {
  const firm = await buildFirm(product.url);
  await firm.manager.post('/expenses', firm.expense({ supplier: 'Timberworks', amount: '12345.00' }));
  const page = await product.open(firm.manager, { path: 'projects' });
  await tap(page, /^Mill Lane/);
  await tap(page, 'Expenses', 'tab');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const row = page.getByRole('button', { name: /^Timberworks/ });
  expect(await layoutFaults(row)).toEqual([]);

  await page.getByRole('button', { name: 'Add expense' }).dblclick();
  const refund = page.getByRole('checkbox', { name: /^This is a refund/ });
  await refund.press('Space');
  expect(await refund.isChecked()).toBe(true);
  expect(await page.getByText('Fill this in.').count()).toBe(0);

  await page.evaluate(() => history.back());
  await tap(page, 'Keep editing');
  expect(await refund.isChecked()).toBe(true);
  await page.evaluate(() => history.back());
  await tap(page, 'Discard');
  await page.waitForURL(/app\/projects$/);
});

test('a form goes to its first red field, and outlasts a banner about another project', async () => {
  const firm = await buildFirm(product.url);
  const other = await addSite(firm.owner, { name: 'Quay' });
  const page = await openListening(product, firm.manager, `projects/${firm.project.id}/expenses`);
  await tap(page, 'Add expense');
  await type(page, 'Description', 'Half typed');
  await page.getByRole('button', { name: 'Gallery' }).scrollIntoViewIfNeeded();
  const amount = page.getByLabel('Amount', { exact: true });
  const isInView = () =>
    amount.evaluate((input) => {
      const { x, y } = input.getBoundingClientRect();
      return document.elementFromPoint(x + 1, y + 1) === input;
    });
  expect(await isInView()).toBe(false);
  await tap(page, 'Save');
  await eventually(async () => expect(await isInView()).toBe(true));

  await firm.owner.post(`/stages/${other.stages[0].id}/finalize`, {});
  await banner(page, /Quay/).click();
  await page.waitForURL(new RegExp(other.project.id));
  await page.evaluate(() => history.back());
  expect(await page.getByLabel('Description').inputValue()).toBe('Half typed');
});
