/** Orders and change orders, entered as a manager would, and the outlook that they move. */
import { test } from '@jest/globals';
import { buildFirm, see, setUpProduct, sheetsClosed, tap, text, type } from './support/index.js';

const product = setUpProduct();

const openJob = (firm, tab) => product.open(firm.manager, { path: `projects/${firm.project.id}/${tab}` });

async function seeOnOverview(page, ...figures) {
  await tap(page, 'Overview', 'tab');
  for (const figure of figures) await see(page, figure);
}

async function closeSheet(page) {
  await tap(page, 'Close');
  await sheetsClosed(page);
}

test('a subcontract above budget raises the outlook’s cost on its day, and its first bill does not again', async () => {
  const stages = [{ name: 'Roof', contractValue: 146_000, budget: 85_860 }];
  const firm = await buildFirm(product.url, { contractValue: 146_000, budget: 85_860, stages });
  const page = await openJob(firm, 'expenses');
  await tap(page, 'Orders');
  await tap(page, 'New order');
  await type(page, 'Supplier or subcontractor', 'Top Roofing');
  await type(page, 'Agreed price', '153,000');
  await see(page, 'This takes Roof €67,140.00 past its budget of €85,860.00.');
  await tap(page, 'Save');
  await see(page, 'Still to come');
  await closeSheet(page);
  await seeOnOverview(page, '-€7,000.00', '-€67,140.00');

  // A colleague who has never opened the Expenses tab enters the bill with no signal.
  const other = await product.open(firm.owner, { path: `projects/${firm.project.id}/overview` });
  await Promise.all([
    other.waitForResponse(/\/commitments\?/).then((answer) => answer.finished()),
    see(other, '-€7,000.00'),
  ]);
  await other.context().setOffline(true);
  await tap(other, 'Expenses', 'tab');
  await tap(other, 'Add expense');
  await type(other, 'Amount', '15,600');
  await type(other, 'Supplier', 'Top Roofing');
  await see(other, 'After this, €137,400.00 is still to come on it.');
  await tap(other, 'Save');
  await sheetsClosed(other);
  await other.context().setOffline(false);
  await seeOnOverview(page, '€137,400.00', '-€7,000.00');
});

test('a pending change that a foreman begins lowers the profit by its cost, and approval raises it by its price', async () => {
  const contract = { contractValue: 5_000_000, budget: 4_250_000 };
  const firm = await buildFirm(product.url, { ...contract, stages: [{ name: 'Shell', ...contract }] });
  await firm.manager.post(
    '/change-orders',
    firm.changeOrder({ price: 150_000, cost: 120_000, status: 'approved' }),
  );
  const page = await openJob(firm, 'overview');
  await seeOnOverview(page, '€5,150,000.00', '€4,370,000.00', '€780,000.00');

  await tap(page, 'Stages', 'tab');
  await tap(page, /^Change orders/);
  await tap(page, 'New change order');
  await type(page, 'Title', 'Terrace');
  await type(page, 'Price to the client', '14,000');
  await type(page, 'Expected cost', '11,000');
  await tap(page, 'Save');
  await see(page.getByRole('dialog'), 'Pending');
  await closeSheet(page);
  const terrace = (await firm.worker.all('/stages')).find(({ name }) => name === 'Terrace');
  await firm.worker.post('/reports', firm.report({ progress: [{ stageId: terrace.id, newPct: 5 }] }));
  await seeOnOverview(page, '+€14,000.00', '€769,000.00');

  await tap(page, 'Stages', 'tab');
  await tap(page, /^Change orders/);
  await text(page.getByRole('dialog'), 'Terrace').click();
  await tap(page, 'Approve');
  await see(page, 'Approve “Terrace”?');
  await tap(page, 'Approve');
  await see(page, 'Take the approval back');
  await tap(page, 'Close');
  await closeSheet(page);
  await seeOnOverview(page, '€5,164,000.00', '€783,000.00');
});
