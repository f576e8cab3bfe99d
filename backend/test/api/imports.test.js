/** Storing and undoing imports, and how opening figures count. */
import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from '@jest/globals';

import { addMonths, monthOf } from '#rules';

import { addSite, buildFirm, pdf, sheetForm, today } from '../support/index.js';
import { expectRefusal, notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
const dayIn = (monthsAgo, day = '10') => `${addMonths(monthOf(today()), -monthsAgo)}-${day}`;
const RUNNING = [
  {
    name: 'Groundworks',
    contractValue: '18500.00',
    budget: '15200.00',
    progressPct: 100,
    spent: '15940.20',
    billed: '18500.00',
  },
  {
    name: 'Brickwork',
    contractValue: '42000.00',
    budget: '35500.00',
    progressPct: 60,
    spent: '30112.75',
    billed: '21000.00',
  },
  { name: 'Roof', contractValue: '27250.50', budget: '22000.00' },
];

let firm;
let owner;
let projectId;
const bringIn = (body, person = firm.manager) =>
  person.post('/imports', { id: randomUUID(), projectId, ...body });
const list = (path, more = '') => owner.all(`${path}?projectId=${projectId}${more}`);
const moved = async () =>
  (await owner.get('/dashboard')).history.map(({ month, productionValue }) => [month, productionValue]);
async function start(site) {
  firm = await buildFirm(server.url, site);
  ({ owner } = firm);
  projectId = firm.project.id;
}

describe('a running job', () => {
  let body;
  let bricks;
  const report = (date, newPct) =>
    firm.worker.post('/reports', firm.report({ date, progress: [{ stageId: bricks.id, newPct }] }));
  beforeEach(async () => {
    await start({ stages: [] });
    body = {
      id: randomUUID(),
      kind: 'stages',
      rows: RUNNING,
      asOf: dayIn(2),
      setProjectTotals: true,
      fileName: 'job.xlsx',
    };
    await bringIn(body);
    [, bricks] = await list('/stages');
  });

  test('counts in every total, and in no month', async () => {
    const opening = { productionValue: '43700.00', expenses: '46052.95', netProfit: '-2352.95' };
    expect(await overviewOf(firm)).toMatchObject({ ...opening, billed: '39500.00', unbilled: '4200.00' });
    expect(await owner.get(`/projects/${projectId}`)).toMatchObject({
      contractValue: '87750.50',
      budget: '72700.00',
    });
    expect(await owner.get('/dashboard')).toMatchObject({
      totals: opening,
      earlier: opening,
      opening,
      history: [],
      periods: { all: opening, twelveMonths: { expenses: '0.00' } },
    });
    const inMonth = `projectId=${projectId}&month=${monthOf(dayIn(2))}`;
    expect(await owner.get(`/costs?${inMonth}`)).toMatchObject({ items: [], total: '0.00' });
    expect((await owner.get(`/dashboard/breakdown?${inMonth}&stageId=${bricks.id}`)).progress).toEqual([]);
    expect(await owner.get(`/costs?projectId=${projectId}`)).toMatchObject({
      items: [{ isOpening: true }, { isOpening: true }],
      total: '46052.95',
    });
    expect([await list('/costs/months'), await list('/invoices')]).toEqual([[], []]);
  });

  test('is stored once, raises one notification, and is logged', async () => {
    expect((await firm.manager.send('POST', '/imports', { projectId, ...body })).status).toBe(200);
    expect(await list('/stages')).toHaveLength(3);
    expect(await notificationsOf(owner, 'budget_alert')).toMatchObject([
      { level: 100, stageName: 'Groundworks' },
    ]);
    expect((await owner.get('/dashboard')).alerts).toHaveLength(2);
    expect(await list('/audit-log')).toMatchObject([
      { action: 'imported', label: 'job.xlsx', effects: { expenses: '46052.95', billed: '39500.00' } },
    ]);
  });

  test('later reports build on it, from its own day on', async () => {
    await report(dayIn(2), 65);
    await report(dayIn(1), 70);
    expect(await moved()).toEqual([
      [monthOf(dayIn(2)), '2100.00'],
      [monthOf(dayIn(1)), '2100.00'],
    ]);
    expect((await owner.get(`/stages/${bricks.id}/months`)).items.map(({ month }) => month)).toEqual([
      null,
      monthOf(dayIn(2)),
      monthOf(dayIn(1)),
    ]);
  });

  test('a report from before it takes its share into its own month, and the total stays', async () => {
    await report(dayIn(4), 10);
    expect(await moved()).toEqual([[monthOf(dayIn(4)), '4200.00']]);
    expect(await owner.get('/dashboard')).toMatchObject({
      totals: { productionValue: '43700.00' },
      opening: { productionValue: '39500.00' },
    });
  });

  test('a corrected value restates it, a change order does not, and a mistaken finalizing leaves it', async () => {
    await owner.patch(`/stages/${bricks.id}`, { contractValue: '50000.00' });
    await owner.post(
      '/change-orders',
      firm.changeOrder({
        stageId: bricks.id,
        price: 1000,
        status: 'approved',
        date: dayIn(1),
        approvedOn: dayIn(1),
      }),
    );
    await owner.post(`/stages/${bricks.id}/finalize`);
    expect(await owner.post(`/stages/${bricks.id}/reopen`, { mistake: true })).toMatchObject({
      progressPct: 60,
    });
    expect(await moved()).toEqual([[monthOf(dayIn(1)), '600.00']]);
    expect((await owner.get('/dashboard')).opening.productionValue).toBe('48500.00');
  });

  test('what was billed caps later invoices, and can be corrected', async () => {
    const invoice = () => owner.post('/invoices', firm.invoice({ stageId: bricks.id, amount: '21000.01' }));
    await expect(invoice()).rejects.toMatchObject({ status: 422, details: { max: '21000.00' } });
    const bill = (await list('/opening-bills')).find(({ stageId }) => stageId === bricks.id);
    await owner.patch(`/opening-bills/${bill.id}`, { amount: '20000.00' });
    await invoice();
    expect((await owner.get(`/stages/${bricks.id}`)).billed).toBe('41000.01');
  });

  test('is undone in one step, and stays undone', async () => {
    await owner.patch(`/projects/${projectId}`, { budget: '70000.00' });
    await owner.post('/stages', { projectId, name: 'Extra', contractValue: 0, budget: 0 });
    await firm.manager.delete(`/imports/${body.id}`);
    expect(await overviewOf(firm)).toMatchObject({
      productionValue: '0.00',
      expenses: '0.00',
      billed: '0.00',
    });
    expect(await owner.get(`/projects/${projectId}`)).toMatchObject({
      contractValue: '100000.00',
      budget: '70000.00',
    });
    expect(await list('/stages')).toMatchObject([{ name: 'Extra', order: 1 }]);
    expect(
      await server.db.selectFrom('totals').selectAll().where('scopeId', '=', bricks.id).execute(),
    ).toEqual([]);
    expect((await list('/audit-log')).find(({ action }) => action === 'import_undone').effects.expenses).toBe(
      '-46052.95',
    );
    await expectRefusal(bringIn(body), 410, 'deleted');
  });

  test('is not undone while later records stand on its stages', async () => {
    const { id } = await report(today(), 70);
    await expectRefusal(owner.delete(`/imports/${body.id}`), 422, 'import_built_on', {
      details: { stageName: 'Brickwork' },
    });
    await owner.delete(`/reports/${id}`);
    await owner.delete(`/imports/${body.id}`);
    expect(await list('/imports')).toEqual([]);
  });
});

describe('costs', () => {
  const rows = [
    { date: dayIn(2), amount: '1250.00', supplier: 'Timber', invoiceNo: '007', category: 'material' },
    {
      date: dayIn(1),
      amount: '-80.00',
      supplier: '=Timber',
      stage: ' WALLS ',
      description: 'Returned, "damp"',
    },
  ];
  let costs;
  beforeEach(async () => {
    await start();
    costs = { kind: 'costs', stageId: firm.stages[0].id, rows };
  });
  const previewOf = (content, fields) =>
    owner.post('/imports/preview', ...sheetForm(content, { kind: 'costs', projectId, ...fields }));

  test('fall in their own months and stages, and a credit is a refund', async () => {
    expect(await bringIn(costs)).toMatchObject({ rowCount: 2, total: '1170.00' });
    expect(await list('/expenses')).toMatchObject([
      { amount: '80.00', isRefund: true, stageName: 'Walls', category: 'other', isOpening: false },
      { amount: '1250.00', invoiceNo: '007', stageName: 'Foundations' },
    ]);
    expect(await list('/costs/months')).toEqual([monthOf(dayIn(1)), monthOf(dayIn(2))]);
  });

  test('one bad row stores nothing', async () => {
    const [elsewhere] = (await addSite(owner)).stages;
    const withRow = (row) => bringIn({ ...costs, rows: [...rows, row] });
    await expectRefusal(withRow({ ...rows[0], date: '2099-01-01' }), 422, 'date_in_future', {
      field: 'rows[2].date',
    });
    await expectRefusal(withRow(null), 422, 'required', { field: 'rows[2].date' });
    await expectRefusal(withRow({ ...rows[0], stageId: elsewhere.id }), 422, 'unknown_stage');
    await expectRefusal(bringIn({ ...costs, stageId: undefined }), 422, 'required', { field: 'stageId' });
    await expectRefusal(bringIn({ ...costs, currency: 'RON' }), 422, 'currency_changed');
    await expectRefusal(
      bringIn({ ...costs, rows: Array(20_001).fill(rows[0]) }),
      413,
      'import_too_many_rows',
    );
    await owner.post(`/stages/${firm.stages[1].id}/finalize`);
    await expectRefusal(bringIn(costs), 422, 'stage_finalized');
    expect([await list('/expenses'), await list('/imports')]).toEqual([[], []]);
  });

  test('undoing asks about rows that were edited, and takes their files along', async () => {
    const { id } = await bringIn({ ...costs, rows: Array(70).fill(rows[0]) }, owner);
    const [first, second] = await list('/expenses');
    const { mediaId } = await owner.upload(pdf());
    await owner.patch(`/expenses/${first.id}`, { amount: '1.00', attachmentIds: [mediaId] });
    await owner.delete(`/expenses/${second.id}`);
    await expectRefusal(firm.manager.delete(`/imports/${id}`), 403, 'not_author');
    await expectRefusal(owner.delete(`/imports/${id}`), 409, 'import_edited', { details: { count: 1 } });
    await owner.delete(`/imports/${id}?edited=remove`);
    expect(await owner.get(`/costs?projectId=${projectId}`)).toMatchObject({ items: [], total: '0.00' });
    await expectRefusal(owner.get(`/media/${mediaId}`), 404, 'not_found');
  });

  test('the export reads back, with each stored row pointed out once', async () => {
    await bringIn(costs);
    const csv = await owner.get(`/costs.csv?projectId=${projectId}&locale=de-DE`);
    const again = `${csv}${String(csv).trimEnd().split('\r\n').at(-1)}`;
    const preview = await previewOf(again, { locale: 'de-DE' });
    expect(preview).toMatchObject({ total: '2420.00', questions: [], warnings: [] });
    expect(preview.rows).toMatchObject([
      { ...rows[1], stage: 'Walls', stageId: firm.stages[1].id, alreadyThere: true },
      { ...rows[0], alreadyThere: true },
      rows[0],
    ]);
    expect(preview.rows[2].alreadyThere).toBeUndefined();
  });

  test('a preview takes answers, and names the cause of a refusal', async () => {
    const unclear = 'Date,Amount\n03/04/2026,100';
    const choices = JSON.stringify({ dateOrder: 'mdy' });
    expect(await previewOf(unclear, { locale: 'en-CA', choices })).toMatchObject({
      rows: [{ date: '2026-03-04' }],
      total: '100.00',
    });
    await expectRefusal(previewOf(pdf()), 422, 'sheet_pdf', { field: 'file' });
    await expectRefusal(previewOf(unclear, { choices: '{' }), 422, 'invalid', { field: 'choices' });
    await expectRefusal(previewOf(unclear, { choices: '{"columns":{"amount":"x"}}' }), 422, 'invalid');
  });
});

test('a project can be started with its stages, or not at all', async () => {
  await start();
  projectId = randomUUID();
  const body = { kind: 'stages', newProjectName: 'Harbour', setProjectTotals: true };
  await expectRefusal(bringIn({ ...body, rows: Array(501).fill(RUNNING[2]) }), 422, 'too_many_stages');
  await expectRefusal(owner.get(`/projects/${projectId}`), 404, 'not_found');
  await bringIn({ ...body, rows: RUNNING });
  expect(await owner.get(`/projects/${projectId}`)).toMatchObject({
    name: 'Harbour',
    contractValue: '87750.50',
    stageCount: 3,
  });
  await owner.delete(`/projects/${projectId}?confirmName=Harbour`);
  expect((await owner.get('/dashboard')).totals.expenses).toBe('0.00');
});
