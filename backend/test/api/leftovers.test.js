/** Large imports and deletions take several commits. Whenever they are cut short, the books hold all or none. */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { beforeEach, expect, test } from '@jest/globals';

import { monthOf } from '#rules';

import { findDrift } from '../../app/books/recompute.js';
import { ROWS_PER_TURN, sweepLeftovers } from '../../app/cleanup/leftovers.js';
import { countRows } from '../../backup/tables.js';
import { addSite, buildFirm, today } from '../support/index.js';
import { expectRefusal, MINUTE_MS, overviewOf, serverForTests } from '../support/suite.js';

const ROWS = ROWS_PER_TURN * 4;
const server = serverForTests();

let firm;
let owner;
let body;
let emptyServer;

beforeEach(async () => {
  emptyServer ??= await server.saveMoment();
  await emptyServer();
  firm = await buildFirm(server.url);
  ({ owner } = firm);
  const row = { date: today(), amount: '1.00', supplier: 'Quarry', invoiceNo: 'Q-1' };
  const place = { projectId: firm.project.id, stageId: firm.stages[0].id };
  body = { id: randomUUID(), kind: 'costs', ...place, rows: Array(ROWS).fill(row) };
});

const sweepAfter = (minutes) =>
  sweepLeftovers({ ...server.app.services, clock: () => new Date(Date.now() + minutes * MINUTE_MS) });

const storedCosts = () => server.db.selectFrom('costs').select('id').where('projectId', '=', firm.project.id);

/** Lets the request finish, and then puts the server back to a moment at which it had rows left over. */
async function cutShort(request) {
  let isDone = false;
  const finished = request.finally(() => (isDone = true));
  const isMidway = async () =>
    (await countRows(server.db, 'leftovers')) > 0 && storedCosts().executeTakeFirst();
  while (!isDone && !(await isMidway())) await setImmediate();
  const goBack = await server.saveMoment();
  await finished;
  await goBack();
  expect(await isMidway()).toBeTruthy();
}

async function expectNoCosts() {
  expect(await owner.get('/costs')).toMatchObject({ items: [], total: '0.00' });
  expect(await owner.get('/costs?q=quarry')).toMatchObject({ items: [], total: '0.00' });
  for (const path of ['/expenses', '/costs/months', '/expenses/same-invoice?supplier=Quarry&invoiceNo=Q-1'])
    expect(await owner.get(path)).toMatchObject({ items: [] });
  expect(String(await owner.get('/costs.csv'))).not.toContain('Quarry');
  expect((await owner.get(`/month-end?month=${monthOf(today())}`)).totals.expenses).toBe('0.00');
  const { id } = await storedCosts().executeTakeFirst();
  await expectRefusal(owner.patch(`/expenses/${id}`, { amount: '5.00' }), 404, 'not_found');
  expect(await findDrift(server.db)).toEqual([]);
}

async function expectSweptAway() {
  await sweepAfter(60);
  expect(await storedCosts().execute()).toEqual([]);
  expect(await countRows(server.db, 'leftovers')).toBe(0);
}

test('an import that was cut short shows nowhere, and is swept away only once it cannot be under way', async () => {
  await cutShort(owner.post('/imports', body));
  await expectNoCosts();
  await sweepAfter(0);
  expect(await countRows(server.db, 'leftovers')).toBe(1);
  await expectSweptAway();
});

test('an import that was cut short counts once when it is sent again, also with other rows', async () => {
  await cutShort(owner.post('/imports', body));
  await owner.post('/imports', { ...body, rows: body.rows.slice(0, 3) });
  await sweepAfter(0);
  expect(await storedCosts().execute()).toHaveLength(3);
  expect(await overviewOf(firm)).toMatchObject({ expenses: '3.00' });
});

test('an import that is sent twice at once counts once', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => owner.post('/imports', body)));
  expect(second).toEqual(first);
  expect(await storedCosts().execute()).toHaveLength(ROWS);
  expect(await overviewOf(firm)).toMatchObject({ expenses: `${ROWS}.00` });
});

test('an import that is refused at its end leaves no row', async () => {
  await owner.post(`/stages/${body.stageId}/finalize`, {});
  await expectRefusal(owner.post('/imports', body), 422, 'stage_finalized');
  expect(await storedCosts().execute()).toEqual([]);
  expect(await countRows(server.db, 'leftovers')).toBe(0);
});

test('an import under the id of another company’s import or of a project hides neither', async () => {
  const other = await buildFirm(server.url);
  const { id } = firm.project;
  const theirs = { ...body, id, projectId: other.project.id, stageId: other.stages[0].id };
  await owner.post('/expenses', firm.expense());
  await cutShort(owner.post('/imports', { ...body, id }));
  await other.owner.post('/imports', { ...theirs, rows: body.rows.slice(0, 2) });
  await sweepAfter(60);
  expect(await owner.all('/costs')).toHaveLength(1);
  expect(await other.owner.all('/costs')).toHaveLength(2);
});

test('an undo that was cut short has taken all of the import out of the books', async () => {
  await owner.post('/change-orders', firm.changeOrder({ stageId: body.stageId }));
  const figures = async () => [await overviewOf(firm), (await owner.get('/dashboard')).attention];
  const before = await figures();
  await owner.post('/imports', body);
  await cutShort(owner.delete(`/imports/${body.id}`));
  expect(await figures()).toEqual(before);
  await expectNoCosts();
  await expectSweptAway();
});

test('a project whose deletion was cut short is gone with all its records, and the others stay', async () => {
  const kept = await addSite(owner, { name: 'Kept' });
  await owner.post('/imports', body);
  const report = await firm.worker.post('/reports', firm.report({ problem: true, notes: 'Leak' }));
  await owner.post('/invoices', firm.invoice());
  await cutShort(owner.delete(`/projects/${firm.project.id}?confirmName=Mill Lane`));

  await expectNoCosts();
  await expectRefusal(owner.get(`/projects/${firm.project.id}`), 404, 'not_found');
  await expectRefusal(owner.get(`/reports/${report.id}`), 404, 'not_found');
  for (const path of ['/reports', '/invoices', '/imports', '/cash/outstanding'])
    expect(await owner.all(path)).toEqual([]);
  expect(await firm.worker.all('/projects')).toEqual([]);
  expect(await owner.all('/stages')).toHaveLength(kept.stages.length);
  expect((await owner.get('/dashboard')).projects.map(({ name }) => name)).toEqual(['Kept']);

  const companies = await countRows(server.db, 'companies');
  await expectSweptAway();
  expect(await countRows(server.db, 'companies')).toBe(companies - 1);
  await expectRefusal(firm.worker.post('/reports', firm.report({ id: report.id })), 410, 'deleted');
});
