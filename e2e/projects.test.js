/** Projects, stages and invoices, through the screens. */
import { execFileSync } from 'node:child_process';
import { expect, test } from '@jest/globals';
import {
  addSite,
  buildFirm,
  eventually,
  foundCompany,
  pick,
  picture,
  see,
  seeNo,
  setUpProduct,
  sheetsClosed,
  tap,
  text,
  type,
} from './support/index.js';
import { banner, openListening } from './support/alerts.js';

const product = setUpProduct();

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const topSheet = (page) => page.getByRole('dialog').last();

const openTab = (person, project, tab) => openListening(product, person, `projects/${project.id}/${tab}`);

const reportProgress = ({ worker, report, stages }, newPct, fields) =>
  worker.post('/reports', report({ progress: [{ stageId: stages[0].id, newPct }], ...fields }));

test('check 6: a field worker sees no money in a project, and is refused its expenses', async () => {
  const firm = await buildFirm(product.url);
  const { manager, worker, project } = firm;
  await addSite(manager, { name: 'Quay Street' });
  await reportProgress(firm, 40, { notes: 'Poured the footings' });
  await manager.post('/expenses', firm.expense());
  await manager.post('/invoices', firm.invoice());

  const page = await product.open(worker, { path: 'projects' });
  const showsNoMoney = async () => expect(await page.locator('body').innerText()).not.toMatch(/€|\d\.\d\d/);
  await card(page, 'Mill Lane').waitFor();
  await seeNo(page, 'Quay Street');
  await showsNoMoney();
  await card(page, 'Mill Lane').click();
  await see(card(page, 'Foundations'), '40%');
  expect(await page.getByRole('tab').allInnerTexts()).toEqual(['Stages', 'Reports']);
  await showsNoMoney();

  for (const opener of [card(page, 'Foundations'), card(page, 'Project details')]) {
    await opener.click();
    await topSheet(page).waitFor();
    await showsNoMoney();
    expect(await topSheet(page).getByRole('button').count()).toBe(1);
    await tap(page, 'Close');
  }
  await tap(page, 'Reports', 'tab');
  await see(page, /Poured the footings/);
  await showsNoMoney();

  await page.goto(`${product.url}/app/projects/${project.id}/expenses`);
  await page.getByRole('tab').first().waitFor();
  await showsNoMoney();
  await expect(worker.get(`/expenses?projectId=${project.id}`)).rejects.toMatchObject({ status: 403 });
});

test('check 7: finalizing a stage at 60% completes it, locks it and alerts the members', async () => {
  const firm = await buildFirm(product.url);
  await reportProgress(firm, 60);
  const [page, workersPage, ownersPage] = await Promise.all([
    openTab(firm.manager, firm.project, 'stages'),
    openTab(firm.worker, firm.project, 'reports'),
    openTab(firm.owner, firm.project, 'expenses'),
  ]);
  await tap(ownersPage, 'Add expense');
  await type(ownersPage, 'Amount', '50');
  await pick(ownersPage, 'Stage', 'Foundations');

  await card(page, 'Foundations').click();
  await see(topSheet(page), '60%');
  await tap(page, 'Finalize');
  await see(page, 'Finalize “Foundations”?');
  await tap(page, 'Finalize');

  const news = 'Max Manager finalized “Foundations” at Mill Lane.';
  await banner(ownersPage, news).waitFor();
  await banner(workersPage, news).click();
  await see(topSheet(workersPage), '100%');

  await see(topSheet(page), /It is locked/);
  await see(topSheet(page), '100%');
  await seeNo(page, /Edit stage|Reopen/);

  await tap(ownersPage, 'Save');
  await see(ownersPage, 'Book on a finalized stage?');
  await tap(ownersPage, 'Cancel');
  await see(ownersPage, /This stage is finalized/);
  expect(await firm.owner.all('/expenses')).toEqual([]);
});

test('check 8: with 3,000 of 5,000 billed, an invoice of 2,500 is told that at most 2,000 is allowed', async () => {
  const firm = await buildFirm(product.url, { stages: [{ name: 'Roof', contractValue: 5000 }] });
  await reportProgress(firm, 100);
  await firm.manager.post('/invoices', firm.invoice({ number: 'F-0041', amount: 3000 }));
  const page = await openTab(firm.manager, firm.project, 'invoices');

  await card(page, 'F-0041').waitFor();
  await tap(page, 'New invoice');
  await type(page, 'Amount', '2,500');
  await tap(page, 'Sent', 'radio');
  await tap(page, 'Save');
  await see(page, /^At most €2,000\.00 is allowed/);
  expect(await firm.manager.all('/invoices')).toHaveLength(1);

  // The first answer is lost, and the second try must not count the invoice against itself.
  await page.route('**/invoices', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await type(page, 'Amount', '2,000');
  await tap(page, 'Save');
  await see(page, /^Billed €5,000\.00/);
  await see(page, /^This needs a connection/);
  await tap(page, 'Save');
  await sheetsClosed(page);
  await see(card(page, 'F-0042'), '€2,000.00');
  await see(page, '€5,000.00');
});

test('an invoice downloads as a PDF in the app’s language', async () => {
  const owner = await foundCompany(product.url, { currency: 'RON' });
  const site = await addSite(owner, { client: 'Primăria Reșița' });
  await owner.post('/invoices', site.invoice({ number: 'CM/7' }));
  await owner.patch('/me', { language: 'ro' });
  const page = await product.open(owner, { path: `projects/${site.project.id}/invoices`, locale: 'ro-RO' });

  await card(page, 'CM/7').click();
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Trimite PDF-ul')]);
  expect(download.suggestedFilename()).toBe('Factura CM-7.pdf');
  const printed = execFileSync('pdftotext', ['-layout', await download.path(), '-'], { encoding: 'utf8' });
  expect(printed).toMatch(/Factura CM\/7.*Primăria Reșița.*Total fără TVA\s+1\.000,00\sRON/s);
});

test('a project is deleted by typing its name, with its records and files, and its alerts say so', async () => {
  const firm = await buildFirm(product.url);
  const { owner, manager, project } = firm;
  const { mediaId, fullUrl } = await manager.upload(await picture());
  await manager.post('/expenses', firm.expense({ amount: 7000, attachmentIds: [mediaId] }));
  const page = await openTab(owner, project, 'stages');

  await tap(page, 'Project details');
  await tap(page, 'Delete project');
  await type(page, 'Project name', 'Mill');
  await tap(page, 'Delete for good');
  await see(page, /The name doesn’t match/);
  expect(await owner.all('/expenses')).toHaveLength(1);

  await type(page, 'Project name', 'Mill Lane');
  await tap(page, 'Delete for good');
  await see(page, 'Create a project for each site that you want to track.');
  await sheetsClosed(page);
  expect([await owner.all('/stages'), await owner.all('/expenses')]).toEqual([[], []]);
  await expect(manager.get(fullUrl)).rejects.toMatchObject({ status: 404 });

  await tap(page, /^Notifications/, 'tab');
  await text(page, '80% of the budget spent').click();
  await see(page, /^This no longer exists/);
});

test('a double tap sets one status, and presses nothing in the sheet below', async () => {
  const { owner, project, invoice } = await buildFirm(product.url);
  await owner.post('/invoices', invoice({ number: 'A1' }));
  const page = await openTab(owner, project, 'invoices');
  const button = (name) => topSheet(page).getByRole('button', { name, exact: true });

  async function middleOf(name) {
    await button(name).click({ trial: true });
    const { x, y, width, height } = await button(name).boundingBox();
    return [x + width / 2, y + height / 2];
  }
  const textAt = (point) => page.evaluate((at) => document.elementFromPoint(...at).textContent, point);

  await tap(page, 'Project details');
  const outcomes = { 'Mark as completed': 'Completed', Archive: 'Archived', 'Make active again': 'Active' };
  for (const [label, shown] of Object.entries(outcomes)) {
    const point = await middleOf(label);
    await page.mouse.click(...point);
    await see(topSheet(page).getByRole('status'), shown);
    expect(await textAt(point)).toContain(shown);
  }
  await tap(page, 'Close');

  await card(page, 'A1').click();
  await tap(page, 'Draft', 'radio');
  const cancel = await middleOf('Cancel');
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  // With the page's clock stopped, the two taps are a double tap however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(...cancel);
  await seeNo(page, 'Make it a draft');
  await page.mouse.click(...cancel);
  await page.clock.resume();
  await eventually(async () => expect(await textAt(cancel)).toContain('Share PDF'));
  expect(requested.filter((url) => url.includes('/pdf'))).toEqual([]);
});

test('a stage is finalized as of an earlier day, and its work counts in that month', async () => {
  const firm = await buildFirm(product.url);
  await reportProgress(firm, 60, { date: '2025-11-20' });
  const page = await openTab(firm.manager, firm.project, 'stages');
  await card(page, 'Foundations').click();
  await tap(page, 'Finalize');
  await type(page, 'Work finished on', '2025-12-19');
  await tap(page, 'Finalize');
  await see(topSheet(page), /It is locked/);

  const { months } = await firm.owner.get('/dashboard?today=2025-12-31');
  expect(months.slice(-2).map((month) => month.productionValue)).toEqual(['6000.00', '4000.00']);
});

test('a notification of a type that the app doesn’t know is listed, and read with a tap', async () => {
  const { owner } = await buildFirm(product.url);
  const page = await product.open(owner);
  await page.route(/\/notifications(\?|$)/, async (route) => {
    const feed = await (await route.fetch()).json();
    feed.items[0].type = 'payment_overdue';
    await route.fulfill({ json: feed });
  });
  await page.reload();
  await tap(page, 'Notifications, 2', 'tab');
  await see(page, /^Max Manager joined/);
  await text(page, 'Update the app to read this notification.').click();
  await page.getByRole('tab', { name: 'Notifications, 1' }).waitFor();
});

test('a worker with no signal sees their own unsent progress on the stage', async () => {
  const { worker } = await buildFirm(product.url);
  const page = await product.open(worker);
  await see(page, 'Foundations');
  await page.context().setOffline(true);
  await tap(page, 'Foundations: set to 100%');
  await tap(page, 'Submit report');
  await see(page, 'Queued');

  await tap(page, 'Projects', 'tab');
  await card(page, 'Mill Lane').click();
  await see(card(page, 'Foundations'), '100%');
  await see(card(page, 'Foundations'), /waiting to be sent/);
});

test('of 252 stages only a screenful is drawn, and a search finds the last', async () => {
  const stages = Array.from({ length: 252 }, (_, index) => ({ name: `Étage ${index + 1}` }));
  const owner = await foundCompany(product.url);
  const page = await openTab(owner, (await addSite(owner, { stages })).project, 'stages');
  await see(page, 'Étage 1');
  expect(await card(page, 'Étage').count()).toBeLessThan(30);

  await type(page, 'Search stages', 'etage 252');
  await see(page, 'Étage 252');
  await eventually(async () => expect(await card(page, 'Étage').count()).toBe(1));
});
