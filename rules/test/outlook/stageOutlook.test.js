import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { stageOutlook } from '#rules';

const sum = (stages, field) => stages.reduce((total, each) => total + each[field], 0);
const stage = (id, budget, spent, progressPct, more) => ({
  id,
  contractValue: budget * 1.25,
  budget,
  spent,
  progressPct,
  finalized: false,
  ...more,
});
const outlookOf = (stages, more) =>
  stageOutlook({
    contractValue: sum(stages, 'contractValue'),
    budget: sum(stages, 'budget'),
    unstagedSpent: 0,
    stages,
    ...more,
  });

describe('the outlook', () => {
  test('needs a budget, or else 5% progress and a contract value', () => {
    expect(outlookOf([stage('walls', 100_000, 0, 0)]).projectedCost).toBe(100_000);
    expect(outlookOf([stage('walls', 0, 4_000, 4, { contractValue: 100_000 })])).toBeNull();
    expect(outlookOf([stage('walls', 0, 5_000, 5, { contractValue: 100_000 })])).not.toBeNull();
    expect(outlookOf([stage('walls', 0, 5_000, 50)])).toBeNull();
  });

  test('a project on plan ends on its budget', () => {
    expect(outlookOf([stage('walls', 80_000, 40_000, 50), stage('roof', 20_000, 0, 0)])).toMatchObject({
      projectedCost: 100_000,
      low: 92_000,
      high: 108_000,
      marginPct: 20,
      budgetDifference: 0,
      headingOverBudget: false,
      drivers: [],
      missingCosts: [],
    });
  });

  test('material delivered early barely moves it', () => {
    const outlook = outlookOf([stage('walls', 50_000, 30_000, 10), stage('roof', 50_000, 0, 0)]);
    expect(outlook.projectedCost).toBeGreaterThan(100_000);
    expect(outlook.projectedCost).toBeLessThan(106_000);
  });

  test('an overrun on finished work carries over to stages not begun, and warns at a third of the budget', () => {
    const outlook = outlookOf([
      stage('base', 30_000, 36_000, 100, { finalized: true }),
      stage('roof', 70_000, 0, 0),
    ]);
    expect(outlook).toMatchObject({
      projectedCost: 116_500,
      budgetDifference: 16_500,
      headingOverBudget: true,
    });
    expect(outlook.drivers).toEqual([
      { stageId: null, reason: 'not_begun', difference: 10_500 },
      { stageId: 'base', reason: 'finalized', difference: 6_000 },
    ]);
  });

  test('an open stage with little booked has costs to come, until it is finalized', () => {
    const roof = stage('roof', 50_000, 0, 0);
    expect(outlookOf([stage('walls', 50_000, 10_000, 100), roof])).toMatchObject({
      projectedCost: 92_000,
      missingCosts: [{ stageId: 'walls', amount: 32_000 }],
    });
    expect(outlookOf([stage('walls', 50_000, 10_000, 100, { finalized: true })])).toMatchObject({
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

  test('other costs with no stage come on top', () => {
    const outlook = outlookOf([stage('walls', 100_000, 50_000, 50)], { unstagedSpent: 4_000 });
    expect(outlook.drivers).toEqual([{ stageId: null, reason: 'no_stage', difference: 5_000 }]);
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
    const walls = stage('walls', 40_000, 40_000, 100, { finalized: true });
    expect(outlookOf([walls], { contractValue: 100_000, budget: 80_000 }).projectedCost).toBe(80_000);
  });

  test('for any project, the figures are whole cents with spent ≤ low ≤ projected ≤ high', () => {
    const amount = fc.oneof(fc.constant(0), fc.nat(1_000_000), fc.nat(99_999_999_999));
    const spent = fc.oneof(amount, fc.integer({ min: -100_000, max: 0 }));
    const stages = fc.array(
      fc.record({
        contractValue: amount,
        budget: amount,
        spent,
        progressPct: fc.nat(100),
        finalized: fc.boolean(),
      }),
      { maxLength: 8 },
    );
    const property = fc.property(stages, amount, spent, (drawn, budget, unstagedSpent) => {
      const settled = drawn.map((each) => (each.finalized ? { ...each, progressPct: 100 } : each));
      const outlook = outlookOf(settled, { budget, unstagedSpent });
      fc.pre(outlook !== null);
      const rising = [sum(drawn, 'spent') + unstagedSpent, outlook.low, outlook.projectedCost, outlook.high];
      expect(rising.every(Number.isInteger)).toBe(true);
      expect(rising).toEqual([...rising].sort((a, b) => a - b));
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
  });
});
