import { describe, expect, test } from '@jest/globals';

import {
  changeBetween,
  compareByTrouble,
  countMonths,
  marginSoFarPct,
  monthWindow,
  periodSpans,
  runningMonths,
} from '../../books/periods.js';

const HISTORY = [
  { month: '2025-11', productionValue: 1000, expenses: 400 },
  { month: '2026-11', productionValue: -300, expenses: 100 },
  { month: '2027-02', productionValue: 0, expenses: 50 },
];

describe('a window of months', () => {
  test('keeps empty months, and sums what lies before and after it', () => {
    expect(monthWindow(HISTORY, '2027-01', 3)).toEqual({
      earlier: { productionValue: 1000, expenses: 400, netProfit: 600 },
      months: [
        { month: '2026-11', productionValue: -300, expenses: 100, netProfit: -400 },
        { month: '2026-12', productionValue: 0, expenses: 0, netProfit: 0 },
        { month: '2027-01', productionValue: 0, expenses: 0, netProfit: 0 },
      ],
      later: { productionValue: 0, expenses: 50, netProfit: -50 },
    });
  });

  test('added up, starts from what came before', () => {
    expect(runningMonths(monthWindow(HISTORY, '2026-11', 2)).map((month) => month.netProfit)).toEqual([
      600, 200,
    ]);
  });

  test('is counted across the new year', () => {
    expect([countMonths('2026-11', '2027-02'), countMonths('2027-02', '2027-02')]).toEqual([4, 1]);
  });
});

describe('a period is compared with the like part of the one before', () => {
  test('on an ordinary day', () => {
    expect(periodSpans('2027-03-06')).toEqual({
      year: { firstMonth: '2027-01', lastMonth: '2027-03', before: { from: '2026-01-01', to: '2026-03-06' } },
      lastMonth: {
        firstMonth: '2027-02',
        lastMonth: '2027-02',
        before: { from: '2027-01-01', to: '2027-01-31' },
      },
      twelveMonths: {
        firstMonth: '2026-04',
        lastMonth: '2027-03',
        before: { from: '2025-04-01', to: '2026-03-06' },
      },
      month: {
        firstMonth: '2027-03',
        lastMonth: '2027-03',
        before: { from: '2027-02-01', to: '2027-02-06' },
      },
    });
  });

  test('on a day that the earlier month lacks', () => {
    expect(periodSpans('2027-03-31').month.before.to).toBe('2027-02-28');
    expect(periodSpans('2028-02-29').year.before.to).toBe('2027-02-28');
  });

  test.each([
    [200, 250, { amount: 50, pct: 25 }],
    [200, 0, { amount: -200, pct: -100 }],
    [0, 250, { amount: 250, pct: null }],
    [20, 250, { amount: 230, pct: null }],
    [-200, -100, { amount: 100, pct: null }],
    [200, -100, { amount: -300, pct: null }],
  ])('from %d to %d', (before, now, change) => {
    expect(changeBetween(before, now)).toEqual(change);
  });
});

test('there is a margin only once work is done', () => {
  expect(marginSoFarPct({ productionValue: 5000, netProfit: -1000 })).toBe(-20);
  expect(marginSoFarPct({ productionValue: 0, netProfit: -1000 })).toBeNull();
  expect(marginSoFarPct({ productionValue: -500, netProfit: -1000 })).toBeNull();
});

test('the worst active project ranks first, and ended ones last', () => {
  const ranked = [
    { status: 'active', outlook: { profit: -5 }, netProfit: 50 },
    { status: 'active', outlook: null, netProfit: -2 },
    { status: 'active', outlook: { profit: 90 }, netProfit: -70 },
    { status: 'completed', outlook: { profit: -900 }, netProfit: -900 },
  ];
  expect(ranked.toReversed().sort(compareByTrouble)).toEqual(ranked);
});
