/** Published worked examples of the forecast and of a labour cost. Amounts are cents. */
import { expect, test } from '@jest/globals';
import { crewCost, projectFigures } from '#rules';

const figuresOf = (contractValue, progressPct, expenses) =>
  projectFigures({ contractValue, budget: 0, expenses, billed: 0, stages: [{ contractValue, progressPct }] });

test('15,000,000 at 60% with 7,200,000 spent gives a profit of 1,800,000 and a margin of 20%', () => {
  expect(figuresOf(15_000_000_00, 60, 7_200_000_00)).toMatchObject({
    netProfit: 1_800_000_00,
    forecast: { marginPct: 20 },
  });
});

test('500,000 at 30% with 162,000 spent projects exactly 540,000', () => {
  expect(figuresOf(500_000_00, 30, 162_000_00).forecast).toMatchObject({
    projectedCost: 540_000_00,
    marginPct: -8,
  });
});

test('7.5 h at 16.15 with no tax costs 121.13, and a crew adds up its rounded costs', () => {
  const worker = { hours: 7.5, hourlyRate: '16.15' };
  expect(crewCost([worker], 0)).toEqual({ wage: 121_13, tax: 0, cost: 121_13 });
  const halfTyped = [
    { hours: null, hourlyRate: '9.00' },
    { hours: 8, hourlyRate: { typed: '1.2.' } },
  ];
  expect(crewCost([worker, worker, ...halfTyped], 0).cost).toBe(242_26);
});
