import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { CHANGE_STATUSES, forecast, productionValue, stageOutlook, sumOf } from '#rules';

const SEEDED = { seed: 6, numRuns: Number(process.env.RUNS ?? 200) };

const sum = (items, field) => sumOf(items, (item) => item[field] ?? 0);
const stage = (id, budget, spent, progressPct, more) => ({
  id,
  contractValue: budget * 1.25,
  budget,
  spent,
  progressPct,
  finalized: false,
  ...more,
});
const finalized = (id, budget, spent) => stage(id, budget, spent, 100, { finalized: true });
const notBegun = (count, budget) =>
  Array.from({ length: count }, (_, at) => stage(`later ${at}`, budget, 0, 0));
const projectOf = (stages, more) => ({
  contractValue: sum(stages, 'contractValue'),
  budget: sum(stages, 'budget'),
  unstagedSpent: 0,
  stages,
  ...more,
});
const outlookOf = (stages, more) => stageOutlook(projectOf(stages, more));
const halfFinalizedAt = (costs) =>
  outlookOf([...costs.map((cost, at) => finalized(at, 10_000, cost)), ...notBegun(5, 10_000)]);

describe('the estimate', () => {
  test('needs a budget, or else 5% progress and a contract value', () => {
    expect(outlookOf([stage('walls', 100_000, 0, 0)]).projectedCost).toBe(100_000);
    expect(outlookOf([stage('walls', 100_000, 0, 0)], { budget: 0 }).budgetDifference).toBe(0);
    expect(outlookOf([], { contractValue: 9000, budget: 7000 }).profit).toBe(2000);
    expect(outlookOf([stage('walls', 0, 4_000, 4, { contractValue: 100_000 })])).toBeNull();
    expect(outlookOf([stage('walls', 0, 5_000, 5, { contractValue: 100_000 })])).not.toBeNull();
    expect(outlookOf([stage('walls', 0, 5_000, 50)])).toBeNull();
  });

  test('a project on plan ends on its budget', () => {
    expect(outlookOf([stage('walls', 80_000, 40_000, 50), stage('roof', 20_000, 0, 0)])).toEqual({
      isResult: false,
      projectedCost: 100_000,
      low: 95_600,
      high: 104_400,
      profit: 25_000,
      marginPct: 20,
      budgetDifference: 0,
      headingOverBudget: false,
      pendingCost: 0,
      drivers: [],
      bridge: { tenderedProfit: 25_000, steps: [] },
      paceGap: null,
      missingCosts: [],
    });
  });

  test('material delivered early barely moves it', () => {
    const outlook = outlookOf([stage('walls', 50_000, 30_000, 10), stage('roof', 50_000, 0, 0)]);
    expect(outlook.projectedCost).toBeGreaterThan(100_000);
    expect(outlook.projectedCost).toBeLessThan(100_500);
  });

  test('an overrun on finished work carries over to stages not begun, and warns at a third of the budget', () => {
    const outlook = outlookOf([finalized('base', 30_000, 33_000), stage('roof', 70_000, 0, 0)]);
    expect(outlook).toMatchObject({
      projectedCost: 109_000,
      budgetDifference: 9000,
      headingOverBudget: true,
    });
    expect(outlook.drivers).toEqual([
      { stageId: null, reason: 'not_begun', difference: 6000 },
      { stageId: 'base', reason: 'finalized', difference: 3000 },
    ]);
  });

  test.each([[[19_000, 19_000, 19_000, 19_000, 19_000]], [[17_500, 20_500, 18_500, 19_500, 19_000]]])(
    'a steady overrun of 1.9 times the budget is believed, and lies in the range: %j',
    (costs) => {
      const { projectedCost, low, high } = halfFinalizedAt(costs);
      expect(projectedCost).toBeGreaterThan(182_000);
      expect([low < 190_000, high > 190_000]).toEqual([true, true]);
    },
  );

  test('the same overrun on one stage alone is a one-off', () => {
    expect(halfFinalizedAt([10_000, 10_000, 55_000, 10_000, 10_000]).projectedCost).toBeLessThan(147_000);
  });

  test('the range widens when the finished stages disagree', () => {
    const agreed = halfFinalizedAt([10_000, 10_000, 10_000, 10_000, 10_000]);
    const scattered = halfFinalizedAt([6000, 14_000, 10_000, 6000, 14_000]);
    expect(scattered.projectedCost).toBe(agreed.projectedCost);
    expect(scattered.high - scattered.low).toBeGreaterThan(2 * (agreed.high - agreed.low));
  });

  test('an open stage with little booked has costs to come, until it is finalized', () => {
    const roof = stage('roof', 50_000, 0, 0);
    expect(outlookOf([stage('walls', 50_000, 0, 100), roof]).projectedCost).toBe(100_000);
    expect(outlookOf([stage('walls', 50_000, 10_000, 100), roof])).toMatchObject({
      projectedCost: 90_000,
      missingCosts: [{ stageId: 'walls', amount: 30_000 }],
    });
    expect(outlookOf([finalized('walls', 50_000, 10_000)])).toMatchObject({
      projectedCost: 10_000,
      low: 10_000,
      high: 10_000,
      missingCosts: [],
    });
  });

  test('costs booked with no stage stand in for the missing ones', () => {
    const outlook = outlookOf([stage('walls', 60_000, 0, 50), stage('roof', 40_000, 0, 25)], {
      unstagedSpent: 40_000,
    });
    expect(outlook).toMatchObject({ projectedCost: 100_000, headingOverBudget: false, missingCosts: [] });
  });

  test('other costs with no stage use up the reserve, and then come on top', () => {
    const stages = [stage('walls', 100_000, 50_000, 50)];
    expect(outlookOf(stages, { unstagedSpent: 4000, budget: 108_000 }).projectedCost).toBe(108_000);
    expect(outlookOf(stages, { unstagedSpent: 4000 }).drivers).toEqual([
      { stageId: null, reason: 'no_stage', difference: 5_000 },
    ]);
  });

  test('stages with no budget share what is left of the project’s', () => {
    const stages = [stage('walls', 40_000, 20_000, 50), stage('roof', 0, 0, 0, { contractValue: 50_000 })];
    expect(outlookOf(stages, { budget: 75_000 }).projectedCost).toBe(75_000);
    expect(outlookOf(stages, { budget: 40_000 })).toMatchObject({
      projectedCost: 60_000,
      drivers: [{ stageId: null, reason: 'stage_budgets', difference: 20_000 }],
    });
  });

  test('with no budget at all it follows the spending, and never warns', () => {
    expect(outlookOf([stage('all', 0, 40_000, 50, { contractValue: 100_000 })])).toMatchObject({
      projectedCost: 80_000,
      budgetDifference: null,
      headingOverBudget: false,
    });
  });

  test('work that is in no stage yet keeps its share of the budget', () => {
    const walls = finalized('walls', 40_000, 40_000);
    expect(outlookOf([walls], { contractValue: 100_000, budget: 80_000 }).projectedCost).toBe(80_000);
  });
});

describe('the warning', () => {
  const warns = (walls) => outlookOf([walls, stage('roof', 900_000, 0, 0)]).headingOverBudget;

  test('waits for some slack on an estimate, and for none on an order', () => {
    expect(warns(stage('walls', 100_000, 101_000, 100))).toBe(false);
    expect(warns(stage('walls', 100_000, 0, 0, { committed: 100_000 }))).toBe(false);
    expect(warns(stage('walls', 100_000, 0, 0, { committed: 100_001 }))).toBe(true);
  });

  test('comes with the first cent spent past the budget', () => {
    expect(outlookOf([stage('all', 100_000, 100_000, 100)]).headingOverBudget).toBe(false);
    expect(outlookOf([stage('all', 100_000, 100_001, 100)]).headingOverBudget).toBe(true);
  });
});

describe('the reason for a gap from the pace', () => {
  const onPlan = stage('base', 40_000, 40_000, 100);
  const roof = (spent, progressPct, more) => stage('roof', 60_000, spent, progressPct, more);
  const extra = {
    stageId: 'porch',
    price: 14_000,
    cost: 11_000,
    status: 'pending',
    hasOwnStage: 1,
    isBegun: 1,
  };

  test.each(
    [
      ['not_begun', 25_000, [onPlan, roof(25_000, 0)]],
      ['spent_ahead', 24_000, [onPlan, roof(30_000, 10)]],
      ['overrun_so_far', 20_000, [finalized('base', 40_000, 60_000), roof(0, 0)]],
      ['bills_to_come', 30_000, [onPlan, roof(0, 50)]],
      ['saving_so_far', 15_000, [finalized('base', 40_000, 25_000), roof(0, 0)]],
      ['orders', 20_000, [onPlan, roof(0, 0, { committed: 80_000 })]],
      ['not_begun', 40_000, [onPlan, roof(40_000, 0, { committed: 22_000, drawn: 40_000 })]],
      ['expected', 15_000, [onPlan, roof(0, 0, { expectedCost: 75_000 })]],
      ['unpaid_changes', 11_000, [onPlan, roof(0, 0), stage('porch', 0, 0, 10)], { changes: [extra] }],
      ['no_stage', 10_000, [onPlan, roof(0, 0)], { unstagedSpent: 10_000 }],
      ['reserve', 10_000, [onPlan, roof(0, 0)], { budget: 110_000 }],
      ['leaner_work_left', 10_000, [onPlan, roof(0, 0, { contractValue: 62_500 })]],
      ['richer_work_left', 12_000, [onPlan, roof(0, 0, { contractValue: 90_000 })]],
    ].map(([reason, amount, stages, more = {}]) => [reason, amount, stages, more]),
  )('%s', (reason, amount, stages, more) => {
    expect(outlookOf(stages, more).paceGap).toEqual({ reason, amount });
  });

  test('is given only over three points', () => {
    expect(outlookOf([onPlan, roof(0, 0, { committed: 63_750 })]).paceGap).toBeNull();
    expect(outlookOf([onPlan, roof(0, 0, { committed: 63_751 })]).paceGap.reason).toBe('orders');
  });
});

describe('for any project', () => {
  const amount = fc.oneof(fc.constant(0), fc.nat(1_000_000), fc.nat(99_999_999_999));
  const signed = fc.oneof(amount, fc.integer({ min: -100_000, max: 0 }));
  const anyStage = fc.record({
    contractValue: amount,
    budget: amount,
    spent: signed,
    committed: amount,
    drawn: amount,
    expectedCost: fc.oneof(fc.constant(null), fc.constant(null), amount),
    progressPct: fc.oneof(fc.constantFrom(0, 100), fc.nat(100)),
    finalized: fc.boolean(),
  });
  const anyChange = fc.record({
    stageId: fc.nat(7),
    price: signed,
    cost: signed,
    status: fc.constantFrom(...CHANGE_STATUSES),
    hasOwnStage: fc.nat(1),
    isBegun: fc.nat(1),
  });
  const anyProject = fc
    .record({
      stages: fc.array(anyStage, { maxLength: 8 }),
      changes: fc.array(anyChange, { maxLength: 3 }),
      contractValue: amount,
      budget: amount,
      unstagedSpent: signed,
      status: fc.constantFrom('active', 'active', 'active', 'completed'),
    })
    .map((project) => ({
      ...project,
      stages: project.stages.map((each, id) => ({
        ...each,
        id,
        ...(each.finalized && { progressPct: 100 }),
      })),
    }));
  const check = (holds) =>
    fc.assert(
      fc.property(anyProject, (project) => {
        const outlook = stageOutlook(project);
        fc.pre(outlook !== null);
        holds(outlook, project);
      }),
      SEEDED,
    );

  test('the figures are whole cents, with spent + committed ≤ low ≤ projected ≤ high', () => {
    check((outlook, { stages, unstagedSpent }) => {
      const floor = sum(stages, 'spent') + sum(stages, 'committed') + unstagedSpent;
      const rising = [floor, outlook.low, outlook.projectedCost, outlook.high];
      expect(rising.every(Number.isInteger)).toBe(true);
      expect(rising).toEqual([...rising].sort((a, b) => a - b));
    });
  });

  test('the drivers add up to the difference from the budget, and the bridge to the profit', () => {
    check(({ drivers, bridge, budgetDifference, profit }) => {
      fc.pre(budgetDifference !== null);
      expect(sum(drivers, 'difference') - budgetDifference).toBe(0);
      expect(bridge.tenderedProfit + sum(bridge.steps, 'amount') - profit).toBe(0);
    });
  });

  test('a gap of over three points from the pace has a reason', () => {
    check((outlook, { contractValue, stages, unstagedSpent }) => {
      const expenses = sum(stages, 'spent') + unstagedSpent;
      const pace = forecast({ contractValue, productionValue: sumOf(stages, productionValue), expenses });
      const isApart =
        pace && !outlook.isResult && Math.abs(pace.profit - outlook.profit) * 100 > contractValue * 3;
      expect(outlook.paceGap !== null).toBe(Boolean(isApart));
    });
  });

  test('a bill within its order’s price leaves the cost as it was', () => {
    check((outlook, project) => {
      fc.pre(outlook.budgetDifference !== null);
      const billed = (each) =>
        each.finalized
          ? each
          : { ...each, spent: each.spent + each.committed, drawn: each.drawn + each.committed, committed: 0 };
      const after = stageOutlook({ ...project, stages: project.stages.map(billed) });
      expect(after.projectedCost).toBe(outlook.projectedCost);
    });
  });

  test('running exactly to plan gives the budget, with no warning', () => {
    const plannedStage = fc.record({ hundreds: fc.nat(1e9), price: amount, progressPct: fc.nat(100) });
    const property = fc.property(fc.array(plannedStage, { minLength: 1 }), (drawn) => {
      const stages = drawn.map(({ hundreds, price, progressPct }, id) =>
        stage(id, (hundreds + 1) * 100, (hundreds + 1) * progressPct, progressPct, { contractValue: price }),
      );
      expect(outlookOf(stages)).toMatchObject({
        projectedCost: sum(stages, 'budget'),
        headingOverBudget: false,
      });
    });
    fc.assert(property, SEEDED);
  });
});
