/** The app at a desk, and what a list's colours and button tell on a phone. */
import { beforeAll, expect, test } from '@jest/globals';
import { LIMITS } from '#rules';
import { busyFirm } from './support/busyFirm.js';
import {
  buildFirm,
  eventually,
  pick,
  see,
  seeNo,
  setUpProduct,
  sheetsClosed,
  tap,
  type,
} from './support/index.js';

const product = setUpProduct();

const viewport = { width: 1440, height: 900 };

let busy;
beforeAll(async () => {
  busy = await busyFirm(product.url);
});

const openTab = ({ owner, project }, tab, options = { viewport }) =>
  product.open(owner, { path: `projects/${project.id}/${tab}`, ...options });

const row = (page, words) => page.getByRole('row').filter({ hasText: words });
const cellsOf = async (line) => (await line.getByRole('cell').allInnerTexts()).map((cell) => cell.trim());

/** The names in the rows that are wholly in view, from the top. */
const namesInView = (page) =>
  page.getByRole('rowgroup').evaluate((group) => {
    const { top, bottom } = group.getBoundingClientRect();
    return [...group.querySelectorAll('[role=row][tabindex]')]
      .map((line) => ({ box: line.getBoundingClientRect(), name: line.innerText.split('\n')[0] }))
      .filter(({ box }) => box.top >= top && box.bottom <= bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ name }) => name);
  });

test('18 stages fit, with the finalized ones folded but in the totals, and sort by any column', async () => {
  const page = await openTab(busy, 'stages');
  await see(page, 'Carpentry A');
  await eventually(async () => expect((await namesInView(page)).length).toBeGreaterThanOrEqual(18));
  await seeNo(page, 'Groundworks A');
  const totals = row(page, 'Total');
  expect((await cellsOf(totals)).slice(2, 6)).toEqual([
    '€400,000.00',
    '€320,000.00',
    '€40,350.95',
    '€279,649.05',
  ]);

  const rightOf = async (scope, amount) => {
    const { x, width } = await scope.getByText(amount).boundingBox();
    return Math.round(x + width);
  };
  expect(await rightOf(row(page, 'Carpentry A'), '€9,200.55')).toBe(await rightOf(totals, '€40,350.95'));

  await tap(page, 'Finalized stages (3)');
  const expectFirst = (...names) =>
    eventually(async () => expect((await namesInView(page)).slice(0, 2)).toEqual(names));
  await tap(page, 'Sort by Spent');
  await expectFirst('Carpentry A', 'Drainage A');
  await tap(page, 'Sort by Spent');
  await expectFirst('Plumbing A', 'Wiring A');
  await tap(page, 'Sort by Spent');
  await expectFirst('Groundworks A', 'Drainage A');
});

test('a record opens beside its list, which stays in use, as does the navigation', async () => {
  const page = await openTab(busy, 'stages');
  await row(page, 'Carpentry A').click();
  await page.getByRole('dialog', { name: 'Carpentry A' }).waitFor();
  await row(page, 'Roofing A').click();
  const record = page.getByRole('dialog', { name: 'Roofing A' });
  const table = await page.getByRole('table').boundingBox();
  expect((await record.boundingBox()).x).toBeGreaterThanOrEqual(table.x + table.width);

  await record.press('Escape');
  await sheetsClosed(page);
  await page.keyboard.press('Enter');
  await record.waitFor();

  // Enter in a picker's search must not save the form under it, nor a narrower window lose that form.
  await tap(page, 'Edit stage');
  await type(page, 'Budget', '8500');
  await tap(page, /^Order/);
  await page.getByLabel('Search', { exact: true }).press('Enter');
  await tap(page, 'Close');
  await page.setViewportSize({ width: 900, height: 900 });
  await page.getByRole('navigation').waitFor({ state: 'hidden' });
  await page.setViewportSize(viewport);
  await page.getByRole('navigation').waitFor();
  expect(await page.getByLabel('Budget', { exact: true }).inputValue()).toBe('8500');
  await tap(page, 'Close');
  await tap(page, 'Discard');

  const chosen = page.getByRole('navigation').getByRole('tab', { selected: true });
  expect(await chosen.getAttribute('aria-label')).toBe('Projects');
  await tap(page, 'Settings', 'tab');
  await page.waitForURL(/settings$/);
  expect(await chosen.getAttribute('aria-label')).toBe('Settings');
});

test('a pile of bills goes in one after another, each once, and Enter saves the last', async () => {
  const firm = await buildFirm(product.url);
  const page = await openTab(firm, 'expenses');
  const amount = page.getByLabel('Amount', { exact: true });
  const isReadyForNext = () =>
    eventually(async () =>
      expect(await amount.evaluate((box) => [box.value, box === document.activeElement])).toEqual(['', true]),
    );

  await tap(page, 'Add expense');
  await pick(page, 'Stage', 'Walls');
  await tap(page, 'Supplier invoice', 'radio');
  await type(page, 'Supplier', 'Stone & Sons');
  await amount.fill('100.10');
  await tap(page, 'Save and add another');
  await isReadyForNext();
  await page.keyboard.type('20.20');
  await page.keyboard.press('Control+Enter');
  await isReadyForNext();
  await page.keyboard.type('3.03');
  await page.keyboard.press('Enter');
  await sheetsClosed(page);

  await see(row(page, 'Total'), '€123.33');
  const saved = await firm.owner.all(`/costs?projectId=${firm.project.id}`);
  expect(saved.map((cost) => [cost.amount, cost.stageName, cost.category, cost.supplier]).sort()).toEqual([
    ['100.10', 'Walls', 'supplier_invoice', 'Stone & Sons'],
    ['20.20', 'Walls', 'supplier_invoice', null],
    ['3.03', 'Walls', 'supplier_invoice', null],
  ]);
});

test('a list that is read in pages has the whole total, and cannot be sorted', async () => {
  const firm = await buildFirm(product.url);
  for (let bill = 0; bill < LIMITS.pageSize + 1; bill += 1)
    await firm.owner.post('/expenses', firm.expense({ amount: '1.00' }));
  const page = await openTab(firm, 'expenses');
  await see(row(page, 'Total'), `€${LIMITS.pageSize + 1}.00`);
  expect(await page.getByRole('button', { name: /^Sort by/ }).count()).toBe(0);
});

test('the projects list gives managers the likely margins and explains 150%; a worker gets no money', async () => {
  const page = await product.open(busy.owner, { path: 'projects', viewport });
  const { outlook } = (await busy.owner.all('/projects')).find(({ name }) => name === 'Quay Street');
  await see(row(page, 'Quay Street'), 'Heading for a loss');
  await see(row(page, 'Quay Street'), new RegExp(`${Math.abs(outlook.marginPct)}%`));
  await see(row(page, 'The Barn'), '150%*');
  await see(page, /^\* The stages add up to more than the contract value/);
  await page.setViewportSize({ width: 390, height: 844 });
  await see(page, /^The stages add up to more than the contract value/);
  await see(page, 'Likely margin 30%');

  const workers = await product.open(busy.worker, { path: 'projects', viewport });
  await see(row(workers, 'Quay Street'), 'Active');
  expect(await workers.locator('body').innerText()).not.toMatch(/€|margin|loss/);
  await row(workers, 'Mill Lane').click();
  await see(workers, 'Carpentry A');
  expect(await workers.locator('body').innerText()).not.toMatch(/€|Budget/);
});

test('cards take their colour from their status, and the round button covers none', async () => {
  const [GREEN, ORANGE, RED, GREY] = ['232, 245, 233', '255, 243, 224', '255, 235, 238', '245, 245, 245'];
  const firm = await buildFirm(product.url);
  const invoices = [
    [GREEN, { status: 'paid' }],
    [ORANGE, { status: 'sent' }],
    [RED, { status: 'sent', date: '2025-03-01', dueDate: '2025-03-31' }],
    [GREY, { status: 'draft' }],
  ];
  for (const [index, [, fields]] of invoices.entries())
    await firm.owner.post('/invoices', firm.invoice({ number: `N-${index}`, ...fields }));
  const page = await openTab(firm, 'invoices', {});
  const fillOf = (name) =>
    page.getByRole('button', { name }).evaluate((card) => getComputedStyle(card).backgroundColor);
  for (const [index, [fill]] of invoices.entries()) expect(await fillOf(`N-${index}`)).toBe(`rgb(${fill})`);

  const button = await page.getByRole('button', { name: 'New invoice' }).boundingBox();
  const listEnd = await page.getByRole('button', { name: 'N-0' }).evaluate((card) => {
    let list = card;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list.getBoundingClientRect().bottom;
  });
  expect(listEnd).toBeLessThanOrEqual(button.y);

  await page.setViewportSize(viewport);
  await eventually(async () =>
    expect((await cellsOf(row(page, /^Total/))).slice(-2)).toEqual(['€3,000.00', '€2,000.00']),
  );
});
