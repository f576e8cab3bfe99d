/** Every edit or deletion that moves a money figure is in the log, with who, when, before and after. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { fromCents, INVOICE_STATUSES, sumOf, toCents } from '#rules';

import { addSite, buildFirm } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();
const logOf = (person, query = '') => person.all(`/audit-log?${query}`);

test('a manager’s doubling of a contract value is logged, and a new name is not', async () => {
  const { owner, manager, worker, project, stages, report } = await buildFirm(server.url);
  await worker.post('/reports', report({ progress: [{ stageId: stages[0].id, newPct: 40 }] }));
  await manager.patch(`/stages/${stages[0].id}`, { name: 'Footings' });
  await manager.patch(`/stages/${stages[0].id}`, { contractValue: 20_000 });
  expect(await logOf(owner)).toEqual([
    {
      id: expect.any(String),
      createdAt: expect.any(String),
      actorId: manager.user.id,
      actorName: 'Max Manager',
      authorName: 'Olga Owner',
      action: 'edited',
      recordType: 'stage',
      recordId: stages[0].id,
      projectId: project.id,
      projectName: 'Mill Lane',
      label: 'Footings',
      date: null,
      amount: null,
      currency: 'EUR',
      changes: [{ field: 'contractValue', type: 'amount', before: '10000.00', after: '20000.00' }],
      effects: { productionValue: '4000.00', contractValue: '10000.00' },
    },
  ]);
});

test('any manager marks an invoice paid, but only its author or the owner takes that back', async () => {
  const { owner, manager, invoice } = await buildFirm(server.url);
  const owners = await owner.post('/invoices', invoice());
  await manager.patch(`/invoices/${owners.id}`, { status: 'paid' });
  for (const status of ['sent', 'draft'])
    await expectRefusal(manager.patch(`/invoices/${owners.id}`, { status }), 403, 'not_author');

  const own = await manager.post('/invoices', invoice({ status: 'paid' }));
  await manager.delete(`/invoices/${own.id}`);
  expect(await logOf(owner, `recordId=${owners.id}`)).toMatchObject([
    { changes: [{ field: 'status', before: 'sent', after: 'paid' }], effects: { unpaid: '-1000.00' } },
  ]);
  expect(await logOf(owner, `recordId=${own.id}`)).toMatchObject([
    { action: 'deleted', label: own.number, amount: '1000.00', effects: { billed: '-1000.00' } },
  ]);
});

test('a project with others’ records is the owner’s to delete, and its log outlives it', async () => {
  const { owner, manager, project, expense } = await buildFirm(server.url);
  const [route, confirmed] = [`/projects/${project.id}`, '?confirmName=Mill Lane'];
  await manager.post('/expenses', expense());
  expect(await manager.get(route)).toMatchObject({ hasOthersRecords: false });
  await owner.post('/expenses', expense());
  expect(await manager.get(route)).toMatchObject({ hasOthersRecords: true });
  await expectRefusal(manager.delete(route + confirmed), 403, 'others_records');

  await owner.delete(route + confirmed);
  expect(await logOf(manager, `projectId=${project.id}`)).toMatchObject([
    { action: 'deleted', recordType: 'project', projectName: 'Mill Lane', effects: { expenses: '-200.00' } },
  ]);
});

test('an author’s edit of a report lists each line that it moved', async () => {
  const { owner, worker, stages, report } = await buildFirm(server.url);
  const sand = { id: randomUUID(), description: 'Sand', amount: '850.00' };
  const { id } = await worker.post(
    '/reports',
    report({ progress: [{ stageId: stages[0].id, newPct: 80 }], costs: [sand] }),
  );
  await worker.patch(`/reports/${id}`, { notes: 'Only words' });
  await worker.patch(`/reports/${id}`, { progress: [], costs: [{ ...sand, amount: 85 }] });
  expect(await logOf(owner)).toMatchObject([
    {
      changes: [
        { field: 'newPct', line: 'Foundations', before: 80, after: null },
        { field: 'amount', line: 'Sand', before: '850.00', after: '85.00' },
      ],
      effects: { productionValue: '-8000.00', expenses: '-765.00' },
    },
  ]);
});

test('a cost that moves is logged on both projects, and once for the firm', async () => {
  const { owner, project, expense } = await buildFirm(server.url);
  const other = await addSite(owner, { name: 'Quay' });
  const { id } = await owner.post('/expenses', expense());
  await owner.patch(`/expenses/${id}`, { projectId: other.project.id, stageId: other.stages[1].id });

  const effectsOf = async (query) => (await logOf(owner, query)).map((entry) => entry.effects);
  expect(await effectsOf(`projectId=${project.id}`)).toEqual([{ expenses: '-100.00' }]);
  expect(await effectsOf(`projectId=${other.project.id}`)).toEqual([{ expenses: '100.00' }]);
  expect(await effectsOf()).toEqual([{}]);
  expect((await logOf(owner))[0].changes).toEqual([
    { field: 'projectId', type: 'text', before: 'Mill Lane', after: 'Quay' },
    { field: 'stageId', type: 'text', before: 'Foundations', after: 'Walls' },
  ]);
});

const MEASURES = ['productionValue', 'expenses', 'billed', 'unpaid'];
const amount = fc.integer({ min: 1, max: 90_000 }).map(fromCents);
const act = fc.record({
  verb: fc.constantFrom(...'create create create edit edit move delete convert finalize reopen'.split(' ')),
  kind: fc.constantFrom('reports', 'reports', 'expenses', 'timesheets', 'invoices', 'stages'),
  role: fc.constantFrom('owner', 'manager', 'worker'),
  site: fc.nat(1),
  pick: fc.nat(),
  amount,
  pct: fc.nat(100),
  date: fc.constantFrom('2025-12-31', '2026-01-15', '2026-02-28'),
  status: fc.constantFrom(...INVOICE_STATUSES),
  flag: fc.boolean(),
});

function requestFor({ verb, kind, pick, pct, flag, ...fields }, site, stored) {
  const oneOf = (list) => list[pick % list.length] ?? { id: randomUUID() };
  const place = { projectId: site.project.id, stageId: oneOf(site.stages).id };
  const line = { stageId: place.stageId, description: 'Sand', amount: fields.amount };
  const lines = { progress: [{ stageId: place.stageId, newPct: pct }], costs: flag ? [line] : [] };
  const labour = { workerName: 'Ion', hours: 7.25, hourlyRate: fields.amount };
  const priced = { name: 'Extra', contractValue: toCents(fields.amount), budget: fields.amount };
  const body = { ...fields, ...place, ...lines, ...labour, ...priced, category: 'other', isRefund: flag };
  const path = `/${kind}/${oneOf(stored[kind]).id}`;
  const costLineId = oneOf(stored.reports.flatMap((report) => report.costs)).id;
  return {
    create: ['POST', `/${kind}`, { ...body, id: randomUUID() }],
    edit: ['PATCH', path, body],
    move: ['PATCH', path, place],
    delete: ['DELETE', path],
    convert: ['POST', '/expenses', { ...body, costLineId, reopenStage: flag }],
    finalize: ['POST', `/stages/${place.stageId}/finalize`, { date: fields.date }],
    reopen: ['POST', `/stages/${place.stageId}/reopen`, { mistake: flag }],
  }[verb];
}

/** What the firm or one project shows, what its log explains, and how many entries that has. */
async function standingOf(owner, projectId = '') {
  const { totals, billing, history } = await owner.get(`/dashboard?projectId=${projectId}`);
  const log = await logOf(owner, `projectId=${projectId}`);
  const unexplained = MEASURES.map(
    (name) =>
      toCents({ ...totals, ...billing }[name]) - sumOf(log, ({ effects }) => toCents(effects[name] ?? 0)),
  );
  return { unexplained, history, entries: log.length };
}

test('after random edits and deletions by every role, the log explains each change that no new record does', async () => {
  const done = new Set();
  const property = fc.asyncProperty(fc.array(act, { minLength: 45, maxLength: 45 }), async (acts) => {
    const firm = await buildFirm(server.url);
    const { owner, worker } = firm;
    const sites = [firm, await addSite(owner, { assignedUserIds: [worker.user.id] })];
    const standings = () =>
      Promise.all(['', ...sites.map(({ project }) => project.id)].map((id) => standingOf(owner, id)));
    const stored = {
      reports: [],
      expenses: [],
      timesheets: [],
      invoices: [],
      stages: sites.flatMap((site) => site.stages),
    };

    let before = await standings();
    for (const { role, site, ...next } of acts) {
      const [method, path, body] = requestFor(next, sites[site], stored);
      const answer = await firm[role].send(method, path, body);
      expect(answer.status).toBeLessThan(500);
      if (answer.status >= 400) continue;
      done.add(next.verb);
      if (answer.status === 201) stored[path.slice(1)].push(answer.body);
      const after = await standings();
      for (const [index, now] of after.entries()) {
        const was = before[index];
        if (next.verb === 'create') continue;
        expect(now.unexplained).toEqual(was.unexplained);
        // A new date moves months and no total.
        if (now.entries === was.entries) expect(now.history).toEqual(was.history);
      }
      before = after;
    }
    for (const { project } of sites) await owner.delete(`/projects/${project.id}?confirmName=Mill Lane`);
    expect((await standingOf(owner)).unexplained).toEqual(before[0].unexplained);
  });
  await fc.assert(property, {
    seed: 20_270_106,
    numRuns: Number(process.env.LOG_RUNS ?? 6),
    endOnFailure: true,
  });
  expect(done.size).toBe(7);
});
