/** The outlook, as orders, change orders and a manager's own figure move it. */
import { beforeEach, describe, expect, test } from '@jest/globals';

import { sumOf, toCents } from '#rules';

import { addSite, foundCompany } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();
let owner;
beforeEach(async () => {
  owner = await foundCompany(server.url);
});

/** A job whose stages, each `[contractValue, budget]`, add up to it. Its first stage is done, on budget. */
async function openJob(name, amounts) {
  const stages = amounts.map(([contractValue, budget], at) => ({
    name: `Stage ${at}`,
    contractValue,
    budget,
  }));
  const total = (figure) => sumOf(stages, (stage) => stage[figure]);
  const site = await addSite(owner, {
    name,
    contractValue: total('contractValue'),
    budget: total('budget'),
    stages,
  });
  const job = {
    ...site,
    overview: () => owner.get(`/projects/${site.project.id}/overview`),
    outlook: async () => (await job.overview()).outlook,
    reach: (stageId, newPct, date) =>
      owner.post('/reports', site.report({ ...(date && { date }), progress: [{ stageId, newPct }] })),
    spend: (stageId, amount, more) => owner.post('/expenses', site.expense({ stageId, amount, ...more })),
    order: (stageId, amount) => owner.post('/commitments', site.commitment({ stageId, amount })),
    change: (more) => owner.post('/change-orders', site.changeOrder(more)),
  };
  await job.reach(site.stages[0].id, 100, '2025-03-10');
  await job.spend(site.stages[0].id, stages[0].budget, { date: '2025-03-10' });
  return job;
}

const TWO_STAGES = [
  [50_000, 40_000],
  [150_000, 120_000],
];

test('orders above budget count on their day, their bill adds nothing, and early deliveries keep the margin', async () => {
  const subcontracted = await openJob('Subcontracted', [
    [194_140, 154_140],
    [60_000, 50_000],
    [45_860, 35_860],
  ]);
  const [, roof, services] = subcontracted.stages;
  expect(await subcontracted.outlook()).toMatchObject({ projectedCost: '240000.00', profit: '60000.00' });

  const order = await subcontracted.order(roof.id, 90_000);
  await subcontracted.order(services.id, 63_000);
  const ordered = { projectedCost: '307140.00', profit: '-7140.00', headingOverBudget: true };
  expect(await subcontracted.overview()).toMatchObject({
    committed: '153000.00',
    outlook: {
      ...ordered,
      paceGap: { reason: 'orders', amount: '67140.00' },
      bridge: { tenderedProfit: '60000.00', steps: [{ step: 'orders', amount: '-67140.00' }] },
    },
  });
  await subcontracted.reach(roof.id, 10);
  await subcontracted.spend(roof.id, 15_600, { commitmentId: order.id });
  expect(await subcontracted.overview()).toMatchObject({ committed: '137400.00', outlook: ordered });

  const delivered = await openJob('Delivered early', TWO_STAGES);
  await delivered.spend(delivered.stages[1].id, 25_000);
  expect(await delivered.overview()).toMatchObject({
    forecast: { marginPct: -30 },
    outlook: {
      marginPct: 20,
      headingOverBudget: false,
      paceGap: { reason: 'not_begun', amount: '25000.00' },
    },
  });

  expect(await owner.get('/dashboard')).toMatchObject({
    projects: [
      { name: 'Subcontracted', outlook: ordered },
      { name: 'Delivered early', outlook: { profit: '40000.00' } },
    ],
    outlook: { contractValue: '500000.00', profit: '32860.00', marginPct: 6.57, projectCount: 2 },
  });
});

test('a job that runs exactly to plan has its budget as its outlook, from its first day to its last', async () => {
  const site = await addSite(owner, {
    stages: [
      { contractValue: 70_000, budget: 50_000 },
      { contractValue: 30_000, budget: 30_000 },
    ],
  });
  const onPlan = { projectedCost: '80000.00', headingOverBudget: false, drivers: [] };
  const outlook = async () => (await owner.get(`/projects/${site.project.id}/overview`)).outlook;
  expect(await outlook()).toMatchObject(onPlan);
  for (const { id: stageId, budget } of site.stages) {
    for (const newPct of [50, 100]) {
      await owner.post('/reports', site.report({ progress: [{ stageId, newPct }] }));
      await owner.post('/expenses', site.expense({ stageId, amount: budget / 2 }));
      expect(await outlook()).toMatchObject(onPlan);
    }
    await owner.post(`/stages/${stageId}/finalize`);
  }
  expect(await outlook()).toMatchObject({ ...onPlan, low: '80000.00', high: '80000.00' });
});

describe('a change order', () => {
  const EXTRA = { price: 14_000, cost: 11_000 };

  test('that is approved adds to the contract and the budget, and moves no earlier month', async () => {
    const job = await openJob('Hall', [
      [1_000_000, 850_000],
      [4_000_000, 3_400_000],
    ]);
    const { history } = await owner.get('/dashboard');
    await job.change({ stageId: job.stages[0].id, price: 150_000, cost: 120_000, status: 'approved' });
    expect(await job.overview()).toMatchObject({
      contractValue: '5150000.00',
      budget: '4370000.00',
      originalContractValue: '5000000.00',
      approvedChanges: { price: '150000.00', cost: '120000.00' },
      outlook: {
        projectedCost: '4370000.00',
        bridge: { tenderedProfit: '750000.00', steps: [{ step: 'changes', amount: '30000.00' }] },
      },
    });
    expect((await owner.get('/dashboard')).history.slice(0, -1)).toEqual(history);
  });

  test.each([
    ['progress', (job, stageId) => job.reach(stageId, 30)],
    ['a cost', (job, stageId) => job.spend(stageId, 2000)],
    ['an order', (job, stageId) => job.order(stageId, 5000)],
  ])(
    'that is pending costs its whole cost once it has %s, and approval adds its whole price',
    async (_, begin) => {
      const job = await openJob('Running over', TWO_STAGES);
      await job.spend(job.stages[0].id, 3333.33);
      const profit = async () => toCents((await job.outlook()).profit);
      const before = await profit();

      const { id, stageId } = await job.change(EXTRA);
      expect((await job.overview()).pendingChanges).toEqual({ price: '14000.00', cost: '11000.00' });
      expect(await profit()).toBe(before);
      await begin(job, stageId);
      expect(await profit()).toBe(before - 1_100_000);
      expect((await owner.get('/dashboard')).projects[0].outlook.pendingCost).toBe('11000.00');
      await owner.patch(`/change-orders/${id}`, { status: 'approved' });
      expect(await profit()).toBe(before + 300_000);
    },
  );

  test('that is rejected costs what it has cost', async () => {
    const job = await openJob('Refused', TWO_STAGES);
    const { id, stageId } = await job.change(EXTRA);
    await job.reach(stageId, 30);
    await job.spend(stageId, 2500);
    await owner.patch(`/change-orders/${id}`, { status: 'rejected' });
    expect(await job.outlook()).toMatchObject({
      profit: '37500.00',
      pendingCost: '0.00',
      drivers: [{ stageName: 'Porch', reason: 'rejected_change', difference: '2500.00' }],
    });
  });

  test('to a stage of the contract has begun only with work from its own day on, and is not counted twice', async () => {
    const job = await openJob('Repriced', TWO_STAGES);
    const stageId = job.stages[0].id;
    await job.change({ ...EXTRA, stageId });
    expect((await job.outlook()).profit).toBe('40000.00');
    await job.spend(stageId, 9000);
    expect(await job.outlook()).toMatchObject({
      profit: '29000.00',
      drivers: [{ reason: 'pending_change', difference: '11000.00' }],
    });
  });
});

test('a manager’s figure replaces the estimate, but never what is spent and committed', async () => {
  const job = await openJob('Known better', TWO_STAGES);
  const { id } = job.stages[1];
  await owner.patch(`/stages/${id}`, { expectedCost: 100_000 });
  expect(await job.outlook()).toMatchObject({
    projectedCost: '140000.00',
    drivers: [{ stageId: id, reason: 'expected', difference: '-20000.00' }],
  });
  await job.spend(id, 30_000);
  await job.order(id, 80_000);
  expect(await job.outlook()).toMatchObject({ projectedCost: '150000.00', low: '150000.00' });
});

test.each(['completed', 'archived'])(
  'a %s job has its result, and is not in the firm’s outlook',
  async (status) => {
    const job = await openJob('Ended', TWO_STAGES);
    await job.order(job.stages[1].id, 170_000);
    await owner.patch(`/projects/${job.project.id}`, { status });
    expect(await job.outlook()).toMatchObject({
      isResult: true,
      projectedCost: '210000.00',
      profit: '-160000.00',
      headingOverBudget: false,
      paceGap: null,
    });
    expect((await owner.get('/dashboard')).outlook).toMatchObject({
      profit: '0.00',
      projectCount: 0,
      leftOut: [],
    });
  },
);
