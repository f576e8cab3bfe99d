/** What the dashboard says needs the owner, the outlook month by month, and the answer cut short. */
import { afterAll, beforeAll, beforeEach, expect, test } from '@jest/globals';

import { addDays } from '#rules';

import { addSite, buildFirm, foundCompany, startStandIn } from '../support/index.js';

const TODAY = '2026-06-20';
const daysAgo = (count) => addDays(TODAY, -count);
const ONE_STAGE = [{ name: 'Works', contractValue: '100000.00', budget: '80000.00' }];

let server;
let now;

function moveTo(day) {
  now = day;
  server.advanceClock(Date.parse(`${day}T12:00:00Z`) - server.app.services.clock());
}

beforeAll(async () => {
  server = await startStandIn();
});
beforeEach(() => moveTo(TODAY));
afterAll(() => server.close());

/** A site whose first stage is `pct` done, with `spent` on it. */
async function siteAt(owner, { pct, spent, date = now, ...fields }) {
  const site = await addSite(owner, { stages: ONE_STAGE, startDate: daysAgo(100), ...fields });
  await owner.post(
    '/reports',
    site.report({ date, progress: [{ stageId: site.stages[0].id, newPct: pct }] }),
  );
  if (spent) await owner.post('/expenses', site.expense({ date, amount: spent }));
  return site;
}

const reasonsByJob = async (owner) =>
  Object.fromEntries((await owner.get('/dashboard')).attention.map(({ name, reasons }) => [name, reasons]));

test('five jobs on budget and on time need no attention, and their alerts are marked as on budget', async () => {
  const owner = await foundCompany(server.url);
  for (const pct of [80, 85, 90, 95, 100])
    await siteAt(owner, { pct, spent: 800 * pct, plannedEnd: daysAgo(-20) });
  const { attention, counts, alerts } = await owner.get('/dashboard');
  expect(attention).toEqual([]);
  expect(counts).toEqual({ attention: 0, alerts: 5, pressingAlerts: 0, projects: 5 });
  expect(alerts.map(({ isOnBudget }) => isOnBudget)).not.toContain(false);
});

test('each job has one row, the largest sum at stake first', async () => {
  const owner = await foundCompany(server.url);
  await siteAt(owner, { name: 'Silent', pct: 50, spent: 40_000, date: daysAgo(7) });
  await siteAt(owner, { name: 'Heard', pct: 50, spent: 40_000, date: daysAgo(6) });
  await siteAt(owner, { name: 'Over', pct: 100, spent: 85_000 });
  await siteAt(owner, { name: 'Loss', pct: 100, spent: 110_000 });
  await siteAt(owner, { name: 'Late', pct: 48, spent: 38_400, plannedEnd: daysAgo(19), date: daysAgo(9) });
  await siteAt(owner, { name: 'Slow', pct: 30, spent: 24_000, plannedEnd: daysAgo(-99) });
  await siteAt(owner, {
    name: 'Ended',
    pct: 48,
    spent: 150_000,
    plannedEnd: daysAgo(19),
    status: 'completed',
  });
  await addSite(owner, { name: 'Not begun', startDate: daysAgo(-3), plannedEnd: daysAgo(-90) });
  const extra = await siteAt(owner, { name: 'Extra', pct: 50, spent: 40_000, budget: 95_000 });
  const { stageId } = await owner.post('/change-orders', extra.changeOrder({ date: now, cost: '600.00' }));
  expect(await reasonsByJob(owner)).not.toHaveProperty('Extra');
  await owner.post('/expenses', extra.expense({ date: now, stageId }));

  expect(Object.entries(await reasonsByJob(owner))).toEqual([
    [
      'Late',
      [
        { reason: 'late', atStake: '52000.00', days: 19, progressPct: 48 },
        { reason: 'no_report', atStake: '0.00', days: 9 },
      ],
    ],
    [
      'Slow',
      [{ reason: 'heading_late', atStake: '40000.00', progressPct: 30, timePct: 50, date: daysAgo(-99) }],
    ],
    ['Loss', [{ reason: 'loss', atStake: '30000.00', loss: '10000.00', overrun: '30000.00' }]],
    ['Over', [{ reason: 'over_budget', atStake: '5000.00' }]],
    ['Extra', [{ reason: 'pending_change', atStake: '600.00' }]],
    ['Silent', [{ reason: 'no_report', atStake: '0.00', days: 7 }]],
  ]);
});

test('a site with nobody assigned is named only in a firm that has field workers', async () => {
  const { owner, worker } = await buildFirm(server.url, { startDate: now });
  await addSite(owner, { name: 'Empty', startDate: now });
  await addSite(owner, { name: 'Next month', startDate: daysAgo(-30) });
  expect(await reasonsByJob(owner)).toEqual({ Empty: [{ reason: 'unassigned', atStake: '0.00' }] });
  await owner.delete(`/members/${worker.memberId}`);
  expect(await reasonsByJob(owner)).toEqual({});
});

test('a problem is named until it is seen, and hours until they have a rate', async () => {
  const { owner, worker, report } = await buildFirm(server.url, { startDate: now });
  const crew = [{ workerName: 'Ion Mason', hours: 7.5 }];
  const { id } = await worker.post(
    '/reports',
    report({ date: now, problem: true, notes: 'Trench flooded', crew }),
  );
  expect((await reasonsByJob(owner))['Mill Lane']).toMatchObject([
    { reason: 'problem', reportId: id, note: 'Trench flooded', authorName: 'Will Worker', count: 1 },
    { reason: 'unpriced_hours', unpricedHours: 7.5 },
  ]);
  await owner.post(`/reports/${id}/seen`, {});
  await owner.post('/crew', { name: 'Ion Mason', hourlyRate: 20 });
  expect(await reasonsByJob(owner)).toEqual({});
});

test('work is to bill once its month is over, in a firm that writes its invoices here', async () => {
  const owner = await foundCompany(server.url);
  const site = await siteAt(owner, { pct: 40, spent: 32_000, date: '2026-05-30' });
  await owner.post(
    '/reports',
    site.report({ date: now, progress: [{ stageId: site.stages[0].id, newPct: 45 }] }),
  );
  expect(await reasonsByJob(owner)).toEqual({});
  await owner.post('/invoices', site.invoice({ date: now, amount: 10_000 }));
  expect(await reasonsByJob(owner)).toEqual({ 'Mill Lane': [{ reason: 'to_bill', atStake: '35000.00' }] });
  await owner.post('/invoices', site.invoice({ date: now, amount: 30_000 }));
  expect(await reasonsByJob(owner)).toEqual({});
});

test('an invoice is named from the day after it falls due, also on a job that has ended', async () => {
  const owner = await foundCompany(server.url);
  const site = await addSite(owner, { status: 'completed' });
  await owner.post('/invoices', site.invoice({ date: daysAgo(30), dueDate: now }));
  expect(await reasonsByJob(owner)).toEqual({});
  moveTo(daysAgo(-1));
  expect(await reasonsByJob(owner)).toEqual({ 'Mill Lane': [{ reason: 'overdue', atStake: '1000.00' }] });
});

test('each month keeps what the outlook said then, and a fall since last month is named', async () => {
  moveTo('2026-03-10');
  const owner = await foundCompany(server.url);
  const site = await siteAt(owner, { pct: 100, spent: 80_000, startDate: '2026-01-01' });
  const months = async () => (await owner.get(`/dashboard?projectId=${site.project.id}`)).outlookMonths;
  const margins = async () => (await months()).map(({ marginPct }) => marginPct);
  moveTo('2026-04-02');
  await owner.post('/expenses', site.expense({ date: '2026-03-01', amount: 500 }));
  await owner.post('/expenses', site.expense({ date: now, amount: 500 }));
  moveTo(TODAY);
  expect(await margins()).toEqual([20, 19, 19, 19]);

  await owner.post('/expenses', site.expense({ date: '2026-03-01', amount: '3000.01' }));
  expect(await margins()).toEqual([20, 19, 19, 16]);
  expect((await months()).at(-1)).toEqual({ month: '2026-06', profit: '15999.99', marginPct: 16 });
  const fell = { reason: 'margin_fell', atStake: '3000.01', fromPct: 19, toPct: 16 };
  expect((await reasonsByJob(owner))['Mill Lane']).toContainEqual(fell);
  moveTo('2026-07-01');
  expect((await reasonsByJob(owner))['Mill Lane']).not.toContainEqual(fell);
});

test('a project and its only stage alert once', async () => {
  const owner = await foundCompany(server.url);
  const { stages } = await siteAt(owner, { pct: 10, spent: 70_000 });
  const { alerts } = await owner.get('/dashboard');
  expect(alerts).toMatchObject([{ stageId: stages[0].id, level: 80, isOnBudget: false }]);
  expect(await owner.all('/notifications')).toMatchObject([{ type: 'budget_alert', targetId: stages[0].id }]);
});

test('`most` cuts the long lists short and changes no figure', async () => {
  const owner = await foundCompany(server.url);
  for (const spent of [90_000, 95_000, 99_000]) await siteAt(owner, { pct: 100, spent });
  const [whole, brief] = [await owner.get('/dashboard'), await owner.get('/dashboard?most=2')];
  for (const list of ['attention', 'alerts', 'projects'])
    expect(brief[list]).toEqual(whole[list].slice(0, 2));
  expect(brief.periods.all).toEqual({ ...whole.periods.all, places: whole.periods.all.places.slice(0, 2) });
  expect(brief).toMatchObject({
    totals: whole.totals,
    outlook: whole.outlook,
    counts: { projects: 3, attention: 3 },
  });
});

test('every kind of change reaches a dashboard that has been read before', async () => {
  const owner = await foundCompany(server.url);
  const site = await siteAt(owner, { pct: 50, spent: 70_000 });
  const stage = `/stages/${site.stages[0].id}`;
  const changes = [
    () => owner.patch(stage, { name: 'Shell' }),
    () => owner.patch(stage, { expectedCost: 99_000 }),
    () => owner.patch(`/projects/${site.project.id}`, { name: 'Mill Road', plannedEnd: daysAgo(1) }),
    () => owner.post('/commitments', site.commitment({ date: now, amount: 50_000 })),
    () => owner.post('/change-orders', site.changeOrder({ date: now, status: 'approved' })),
    () => owner.post('/invoices', site.invoice({ date: now })),
    () => owner.post(`${stage}/finalize`, {}),
    () => owner.post(`${stage}/reopen`, { mistake: true }),
    () => owner.patch(`/projects/${site.project.id}`, { status: 'completed' }),
  ];
  for (const change of changes) {
    await owner.get('/dashboard');
    await change();
    const { projects, attention, billing } = await owner.get(`/dashboard?projectId=${site.project.id}`);
    expect(await owner.get('/dashboard')).toMatchObject({ projects, attention, billing });
  }
});

test('last month is compared with the whole month before it', async () => {
  const owner = await foundCompany(server.url);
  const site = await siteAt(owner, { pct: 0, spent: 70, date: '2026-04-30' });
  await owner.post('/expenses', site.expense({ date: '2026-05-31', amount: 100 }));
  expect((await owner.get('/dashboard')).periods.lastMonth).toMatchObject({
    firstMonth: '2026-05',
    expenses: '100.00',
    places: [{ name: 'Mill Lane', amount: '100.00' }],
    before: { from: '2026-04-01', to: '2026-04-30', expenses: '70.00' },
  });
});

test('a bill and its refund stay in the drill-down of their month', async () => {
  const owner = await foundCompany(server.url);
  const site = await addSite(owner);
  for (const isRefund of [false, true])
    await owner.post('/expenses', site.expense({ date: '2026-05-04', amount: 900, isRefund }));
  const parts = async (query) => (await owner.get(`/dashboard/breakdown?${query}`)).parts;
  expect(await parts('month=2026-05')).toMatchObject([{ name: 'Mill Lane', expenses: '0.00' }]);
  expect(await parts(`month=2026-05&projectId=${site.project.id}`)).toMatchObject([{ name: 'Foundations' }]);
  expect(await parts('month=2026-04')).toEqual([]);
});
