import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';

import { addSite, buildFirm, foundCompany, startStandIn } from '../support/index.js';

let server;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.close());

const figures = (productionValue, expenses, netProfit) => ({ productionValue, expenses, netProfit });
const NOTHING = figures('0.00', '0.00', '0.00');
const progress = (stage, newPct) => ({ progress: [{ stageId: stage.id, newPct }] });

test('a new company has twelve empty months and no forecast', async () => {
  const owner = await foundCompany(server.url);
  const dashboard = await owner.get('/dashboard?today=2026-03-06');
  expect(dashboard).toMatchObject({ totals: NOTHING, earlier: NOTHING, later: NOTHING, forecast: null });
  expect(dashboard).toMatchObject({ history: [], alerts: [], projects: [], leftOut: [] });
  expect(dashboard.months).toHaveLength(12);
  expect([dashboard.months[0], dashboard.months[11]]).toEqual([
    { month: '2025-04', ...NOTHING },
    { month: '2026-03', ...NOTHING },
  ]);
});

test('six days of March are compared with six days of February, not with all of it', async () => {
  const { owner, expense, report, stages } = await buildFirm(server.url);
  await owner.post('/expenses', expense({ date: '2025-02-06', amount: '100.00' }));
  await owner.post('/expenses', expense({ date: '2025-02-07', amount: '900.00' }));
  await owner.post('/expenses', expense({ date: '2025-03-02', amount: '150.00', category: 'other' }));
  await owner.post('/reports', report({ date: '2025-03-03', ...progress(stages[0], 40) }));

  const { periods, days } = await owner.get('/dashboard?today=2025-03-06');
  expect(periods.month).toMatchObject({
    ...figures('4000.00', '150.00', '3850.00'),
    before: { from: '2025-02-01', to: '2025-02-06', ...figures('0.00', '100.00', '-100.00') },
    categories: [{ category: 'other', amount: '150.00' }],
  });
  expect(periods.all).toMatchObject({ expenses: '1150.00', before: null });
  expect(days.map((day) => day.netProfit)).toEqual(['0.00', '-150.00', '4000.00', '0.00', '0.00', '0.00']);
});

describe('with several projects', () => {
  let owner;
  const sites = {};

  beforeAll(async () => {
    owner = await foundCompany(server.url);
    const plans = {
      Good: { contractValue: 100_000, pct: 50, spent: 40_000 },
      Bad: { contractValue: 300_000, pct: 50, spent: 165_000 },
      Fresh: { contractValue: 100_000, pct: 4, spent: 1000 },
      Unpriced: { contractValue: 0, pct: 50, spent: 10 },
      Done: { contractValue: 100_000, pct: 100, spent: 150_000 },
    };
    for (const [name, { contractValue, pct, spent }] of Object.entries(plans)) {
      const amounts = { contractValue, budget: contractValue * 0.8 };
      const site = await addSite(owner, { name, ...amounts, stages: [{ name: 'Works', ...amounts }] });
      await owner.post('/reports', site.report({ date: '2025-05-05', ...progress(site.stages[0], pct) }));
      await owner.post('/expenses', site.expense({ amount: spent }));
      sites[name] = site;
    }
    await owner.patch(`/projects/${sites.Done.project.id}`, { status: 'completed' });
    await owner.post('/invoices', sites.Good.invoice({ amount: 60_000, status: 'sent' }));
    await owner.post('/invoices', sites.Bad.invoice({ amount: 10_000, status: 'paid' }));
    await owner.post('/invoices', sites.Bad.invoice({ amount: 5000, status: 'draft' }));
  });

  test('the forecast is weighted by contract value, and names those left out', async () => {
    const { forecast, leftOut } = await owner.get('/dashboard');
    expect(forecast).toEqual({
      contractValue: '400000.00',
      projectedCost: '410000.00',
      profit: '-10000.00',
      marginPct: -2.5,
    });
    expect(Object.fromEntries(leftOut.map(({ name, reason }) => [name, reason]))).toEqual({
      Fresh: 'too_early',
      Unpriced: 'no_contract_value',
      Done: 'completed',
    });
  });

  test('active projects rank by likely profit, or else by net profit, and one heads over budget before any alert', async () => {
    const { projects, alerts } = await owner.get('/dashboard');
    expect(projects.map(({ name }) => name)).toEqual(['Unpriced', 'Good', 'Fresh', 'Bad', 'Done']);
    expect(projects[3]).toMatchObject({
      progressPct: 50,
      budgetUsedPct: 68.75,
      lastReportDate: '2025-05-05',
    });
    expect(projects.filter((each) => each.headingOverBudget).map(({ name }) => name)).toEqual(['Bad']);
    expect(alerts.map(({ projectName }) => projectName)).not.toContain('Bad');
  });

  test('one project’s overbilling does not hide another’s unbilled work', async () => {
    const { billing } = await owner.get('/dashboard');
    expect(billing).toEqual({
      billed: '70000.00',
      unbilled: '244000.00',
      overbilled: '10000.00',
      unpaid: '60000.00',
    });
  });

  test('the filter narrows everything, and an ended project keeps its own forecast', async () => {
    const dashboard = await owner.get(`/dashboard?projectId=${sites.Done.project.id}`);
    expect(dashboard).toMatchObject({
      totals: figures('100000.00', '150000.00', '-50000.00'),
      forecast: { profit: '-50000.00' },
      leftOut: [],
      billing: { unbilled: '100000.00', unpaid: '0.00' },
      projects: [{ name: 'Done' }],
      alerts: [{ stageName: 'Works', isClosed: true }],
    });
    expect(dashboard.periods.all.places).toMatchObject([{ name: 'Works', amount: '150000.00' }]);
  });
});

test('an alert shows at 80%, rises at 100%, closes with its stage and goes when spending falls', async () => {
  const { owner, project, stages, expense } = await buildFirm(server.url, {
    stages: [{ name: 'Roof', budget: '1000.00' }],
  });
  const alerts = async () => (await owner.get('/dashboard')).alerts;
  const { id } = await owner.post('/expenses', expense({ amount: '850.00' }));
  expect(await alerts()).toMatchObject([
    {
      projectId: project.id,
      stageId: stages[0].id,
      stageName: 'Roof',
      level: 80,
      spent: '850.00',
      isClosed: false,
    },
  ]);
  await owner.patch(`/expenses/${id}`, { amount: '799.99' });
  expect(await alerts()).toEqual([]);
  await owner.patch(`/expenses/${id}`, { amount: '1000.00' });
  expect(await alerts()).toMatchObject([{ level: 100, isClosed: false }]);
  await owner.post(`/stages/${stages[0].id}/finalize`, {});
  expect(await alerts()).toMatchObject([{ level: 100, isClosed: true }]);
});

test('a month whose only record was deleted leaves the history', async () => {
  const { owner, expense } = await buildFirm(server.url);
  const { id } = await owner.post('/expenses', expense({ date: '2003-04-05' }));
  await owner.delete(`/expenses/${id}`);
  expect((await owner.get('/dashboard')).history).toEqual([]);
});

test('it is refused to a field worker, for another company’s project, and for bad input', async () => {
  const { owner, worker, project, stages } = await buildFirm(server.url);
  const other = await buildFirm(server.url);
  const breakdown = `/dashboard/breakdown?month=2025-01`;
  const refusals = [
    [worker, '/dashboard', 403],
    [worker, `${breakdown}&projectId=${project.id}`, 403],
    [other.owner, `/dashboard?projectId=${project.id}`, 404],
    [other.owner, `${breakdown}&projectId=${project.id}&stageId=none`, 404],
    [other.owner, `${breakdown}&projectId=${other.project.id}&stageId=${stages[0].id}`, 404],
    [owner, '/dashboard?today=2025-02-30', 422],
    [owner, '/dashboard/breakdown', 422],
    [owner, `${breakdown}&stageId=${stages[0].id}`, 422],
  ];
  for (const [person, path, status] of refusals) {
    expect([path, (await person.send('GET', path)).status]).toEqual([path, status]);
  }
});
