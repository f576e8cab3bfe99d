/** The arithmetic of the books, by worked examples and against whole-number arithmetic. */
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import {
  budgetLevel,
  companyFigures,
  compareProgress,
  divideHalfUp,
  finalizingEntry,
  forecast,
  fromCents,
  labourCost,
  LIMITS,
  productionValue,
  progressOn,
  projectFigures,
  toCents,
} from '#rules';

const SEEDED = { seed: 20_270_106, numRuns: 1000 };
const amounts = fc.integer({ min: 0, max: LIMITS.amountCents });

/** Whether `result` is the whole number nearest to `top / bottom`, a half going up. */
const isNearest = (result, top, bottom) =>
  (2n * BigInt(result) - 1n) * bottom <= 2n * top && 2n * top < (2n * BigInt(result) + 1n) * bottom;

describe('cents', () => {
  test.each([
    [0, '0.00'],
    [-0, '0.00'],
    [5, '0.05'],
    [-1550, '-15.50'],
    [LIMITS.amountCents, '999999999.99'],
  ])('%d goes out as %s', (cents, text) => expect(fromCents(cents)).toBe(text));

  test('come back the same from a string and from a JSON number', () => {
    const signed = fc.integer({ min: -LIMITS.amountCents, max: LIMITS.amountCents });
    const survives = (cents) =>
      toCents(fromCents(cents)) === cents && toCents(Number(fromCents(cents))) === cents;
    fc.assert(fc.property(signed, survives), SEEDED);
  });

  test('are never made up from something else', () => {
    for (const text of ['', '12,50', '1e3', null, NaN]) expect(() => toCents(text)).toThrow();
    expect(() => fromCents(0.5)).toThrow();
  });

  test('round a half away from zero', () => {
    expect([5, -5, 4, -4, 15].map((tenths) => divideHalfUp(tenths, 10))).toEqual([1, -1, 0, 0, 2]);
  });
});

describe('labour', () => {
  test.each([
    [8, '25.00', 20, '240.00'],
    [7.25, '15.25', 20, '132.68'],
    [7.5, '16.15', 0, '121.13'],
    [24, '999999999.99', 60, '38399999999.62'],
  ])('%d h at %s with %d%% tax costs %s', (hours, rate, taxPct, cost) => {
    expect(fromCents(labourCost({ hours, hourlyRate: toCents(rate), taxPct }).cost)).toBe(cost);
  });

  test('is rounded once, and its wage and tax add up to it', () => {
    const entries = [fc.integer({ min: 1, max: 240_000 }), amounts, fc.nat(6000)];
    const property = fc.property(...entries, (hours, hourlyRate, tax) => {
      const result = labourCost({ hours: hours / 10_000, hourlyRate, taxPct: tax / 100 });
      const wage = BigInt(hours) * BigInt(hourlyRate);
      expect(isNearest(result.wage, wage, 10_000n)).toBe(true);
      expect(isNearest(result.cost, wage * BigInt(10_000 + tax), 100_000_000n)).toBe(true);
      expect([result.wage + result.tax, result.tax >= 0]).toEqual([result.cost, true]);
    });
    fc.assert(property, SEEDED);
  });
});

describe('a project', () => {
  function figuresOf(contract, progressPct, spent) {
    const [contractValue, expenses] = [toCents(contract), toCents(spent)];
    return projectFigures({
      contractValue,
      budget: 0,
      expenses,
      billed: 0,
      stages: [{ contractValue, progressPct }],
    });
  }

  test('of 15,000,000 at 60% with 7,200,000 spent has made 1,800,000 and is heading for 20%', () => {
    expect(figuresOf(15_000_000, 60, 7_200_000)).toMatchObject({
      netProfit: toCents(1_800_000),
      forecast: { marginPct: 20 },
    });
  });

  test('of 500,000 at 30% with 162,000 spent will cost exactly 540,000', () => {
    expect(figuresOf(500_000, 30, 162_000).forecast).toEqual({
      projectedCost: toCents(540_000),
      profit: toCents(-40_000),
      marginPct: -8,
    });
  });

  test('has a forecast from exactly 5%, however the percentage would be rounded', () => {
    const at = (produced) =>
      forecast({ contractValue: 10_000_000, productionValue: produced, expenses: 100 });
    expect([at(499_999), at(500_000)]).toMatchObject([null, { projectedCost: 2000 }]);
  });

  test('adds up its stages’ rounded production values', () => {
    const stages = Array(3).fill({ contractValue: 101, progressPct: 50 });
    expect(projectFigures({ contractValue: 300, budget: 0, expenses: 0, billed: 0, stages })).toMatchObject({
      productionValue: 153,
      progressPct: 51,
      unallocated: -3,
    });
  });

  test('is projected from exact cents, up to the largest amount', () => {
    const contracts = fc.integer({ min: 100, max: LIMITS.amountCents });
    const property = fc.property(
      contracts,
      fc.integer({ min: 6, max: 100 }),
      amounts,
      (contractValue, progressPct, expenses) => {
        const produced = productionValue({ contractValue, progressPct });
        const { projectedCost } = forecast({ contractValue, productionValue: produced, expenses });
        expect(isNearest(produced, BigInt(contractValue) * BigInt(progressPct), 100n)).toBe(true);
        expect(isNearest(projectedCost, BigInt(expenses) * BigInt(contractValue), BigInt(produced))).toBe(
          true,
        );
      },
    );
    fc.assert(property, SEEDED);
  });

  test('counts in the company’s forecast by its contract value, if it is active and has one', () => {
    const project = (id, status, contract, ...state) => ({
      id,
      status,
      contractValue: toCents(contract),
      ...figuresOf(contract, ...state),
    });
    const projects = [
      project('large', 'active', 900, 50, 405),
      project('small', 'active', 100, 50, 25),
      project('new', 'active', 500, 1, 50),
      project('done', 'completed', 500, 100, 100),
    ];
    expect(companyFigures(projects)).toMatchObject({
      expenses: toCents(580),
      forecast: { profit: toCents(140), marginPct: 14 },
      leftOutIds: ['new', 'done'],
    });
    expect(companyFigures([])).toMatchObject({ netProfit: 0, forecast: null });
  });
});

test('a budget’s levels are reached at exactly 80% and 100%, and a budget of 0 has none', () => {
  const levels = [-5, 79_999, 80_000, 99_999, 100_000].map((spent) =>
    budgetLevel({ spent, budget: 100_000 }),
  );
  expect([...levels, budgetLevel({ spent: 5, budget: 0 })]).toEqual([0, 0, 80, 80, 100, 0]);
});

describe('progress', () => {
  const moments = fc.record({
    date: fc.constantFrom('2026-01-01', '2026-01-02', '2026-01-03'),
    createdAt: fc.constantFrom('2026-01-03T08:00:00.000Z', '2026-01-03T09:00:00.000Z'),
  });

  test('on a day is the last entry up to that day', () => {
    const entry = (date, newPct) => ({ date, newPct, createdAt: '2026-02-01T00:00:00.000Z', id: 'a' });
    const entries = [entry('2026-01-20', 30), entry('2026-01-10', 50)];
    expect(['2026-01-09', '2026-01-10', '2026-01-20'].map((day) => progressOn(entries, day))).toEqual([
      0, 50, 30,
    ]);
  });

  test('of finalizing sorts after the last entry, and no earlier than it was asked for', () => {
    const property = fc.property(moments, moments, (wanted, last) => {
      const entry = { ...finalizingEntry(wanted, last), id: 'a' };
      return (
        compareProgress(entry, { ...last, id: 'z' }) > 0 && entry.date === [wanted.date, last.date].sort()[1]
      );
    });
    fc.assert(property, SEEDED);
  });
});
