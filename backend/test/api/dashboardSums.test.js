/** The dashboard against a plain recomputation, which uses none of the product's own arithmetic. */
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { addSite, foundCompany, startStandIn } from '../support/index.js';

let server;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.close());

const TODAY = '2026-03-15';
const MONTHS = [
  '2024-03',
  '2024-04',
  '2025-01',
  '2025-03',
  '2025-04',
  '2026-01',
  '2026-02',
  '2026-03',
  '2026-04',
];
/** Each period's days, and those that it is compared with. */
const PERIODS = {
  year: ['2026-01-01', '2026-03-31', '2025-01-01', '2025-03-15'],
  twelveMonths: ['2025-04-01', '2026-03-31', '2024-04-01', '2025-03-15'],
  month: ['2026-03-01', '2026-03-31', '2026-02-01', '2026-02-15'],
};

const cents = (text) => Number(text.replace('.', ''));
const decimal = (amount) => (amount / 100).toFixed(2);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const read = (figures) => [figures.productionValue, figures.expenses, figures.netProfit].map(cents);
const addUp = (parts) => [0, 1, 2].map((at) => sum(parts.map((part) => read(part)[at])));

const anyAmount = fc.integer({ min: 1, max: 9_999_999 });
const anyAct = fc.record({
  kind: fc.constantFrom('progress', 'progress', 'material', 'other', 'refund', 'siteCost', 'looseCost'),
  stage: fc.nat(3),
  date: fc
    .tuple(fc.constantFrom(...MONTHS), fc.constantFrom('01', '15', '16', '28'))
    .map((parts) => parts.join('-')),
  amount: anyAmount,
  pct: fc.nat(100),
  fate: fc.constantFrom('kept', 'kept', 'kept', 'deleted', 'moved'),
});
const anyFirm = fc.record({
  acts: fc.array(anyAct, { minLength: 15, maxLength: 30 }),
  contractValues: fc.array(anyAmount, { minLength: 4, maxLength: 4 }),
});

function requestFor({ kind, date, amount, pct }, { id: stageId, site }, second) {
  const createdAt = new Date(Date.UTC(2026, 0, 1, 0, 0, second)).toISOString();
  if (kind === 'progress')
    return ['/reports', site.report({ date, createdAt, progress: [{ stageId, newPct: pct }] })];
  const line = {
    stageId: kind === 'looseCost' ? null : stageId,
    description: 'Sand',
    amount: decimal(amount),
  };
  if (kind.endsWith('Cost')) return ['/reports', site.report({ date, costs: [line] })];
  const isRefund = kind === 'refund';
  return ['/expenses', site.expense({ ...line, date, isRefund, category: isRefund ? 'material' : kind })];
}

/** Enters the acts on two projects of two stages, and gives what is left of them. */
async function enter(owner, { acts, contractValues }) {
  const sites = [await addSite(owner), await addSite(owner)];
  const stages = sites.flatMap((site) => site.stages.map((stage) => ({ ...stage, site })));
  const facts = [];
  for (const [second, act] of acts.entries()) {
    const stage = stages[act.stage];
    const [path, body] = requestFor(
      { ...act, date: act.fate === 'moved' ? '2025-08-08' : act.date },
      stage,
      second,
    );
    await owner.post(path, body);
    if (act.fate === 'moved') await owner.patch(`${path}/${body.id}`, { date: act.date });
    if (act.fate === 'deleted') await owner.delete(`${path}/${body.id}`);
    else
      facts.push({
        ...act,
        projectId: stage.projectId,
        stageId: act.kind === 'looseCost' ? 'none' : stage.id,
      });
  }
  for (const [at, stage] of stages.entries()) {
    stage.value = contractValues[at];
    await owner.patch(`/stages/${stage.id}`, { contractValue: decimal(stage.value) });
  }
  return { stages, facts: facts.toSorted((a, b) => a.date.localeCompare(b.date)) };
}

/** `[production, expenses, profit]` of a place between two days. */
function recompute({ stages, facts }, { projectId, stageId, isWanted = () => true }, from, to) {
  const isHere = (project, stage) => (projectId ?? project) === project && (stageId ?? stage) === stage;
  const worth = (stage, isDue) => {
    const last = facts.findLast(
      (fact) => fact.kind === 'progress' && fact.stageId === stage.id && isDue(fact.date),
    );
    return Math.floor((stage.value * (last?.pct ?? 0) + 50) / 100);
  };
  const production = sum(
    stages
      .filter((stage) => isHere(stage.projectId, stage.id))
      .map((stage) => worth(stage, (date) => date <= to) - worth(stage, (date) => date < from)),
  );
  const expenses = sum(
    facts
      .filter((fact) => fact.kind !== 'progress' && isHere(fact.projectId, fact.stageId) && isWanted(fact))
      .filter(({ date }) => date >= from && date <= to)
      .map(({ kind, amount }) => (kind === 'refund' ? -amount : amount)),
  );
  return [production, expenses, production - expenses];
}

const KINDS_OF = { material: ['material', 'refund'], other: ['other'], site: ['siteCost', 'looseCost'] };
const queryOf = (fields) => new URLSearchParams(Object.entries(fields).filter(([, value]) => value));
const below = (place, id) =>
  place.projectId ? { ...place, stageId: id ?? 'none' } : { ...place, projectId: id };

async function checkDashboard(owner, books, place) {
  const dashboard = await owner.get(`/dashboard?${queryOf({ ...place, today: TODAY })}`);
  expect(read(dashboard.totals)).toEqual(recompute(books, place, '2000', '2100'));
  expect(addUp([dashboard.earlier, ...dashboard.months, dashboard.later])).toEqual(read(dashboard.totals));
  for (const each of [...dashboard.months, ...dashboard.history]) {
    expect(read(each)).toEqual(recompute(books, place, `${each.month}-01`, `${each.month}-31`));
  }
  for (const [name, [from, to, beforeFrom, beforeTo]] of Object.entries({
    ...PERIODS,
    all: ['2000', '2100'],
  })) {
    const period = dashboard.periods[name];
    expect(read(period)).toEqual(recompute(books, place, from, to));
    if (beforeFrom) expect(read(period.before)).toEqual(recompute(books, place, beforeFrom, beforeTo));
    for (const shares of [period.categories, period.places]) {
      expect(sum(shares.map(({ amount }) => cents(amount)))).toBe(cents(period.expenses));
      for (const { category, id, amount } of shares) {
        const share = category
          ? { ...place, isWanted: ({ kind }) => KINDS_OF[category].includes(kind) }
          : below(place, id);
        expect(cents(amount)).toBe(recompute(books, share, from, to)[1]);
      }
    }
  }
}

async function checkDrillDown(owner, books, place) {
  const { totals, parts, progress } = await owner.get(`/dashboard/breakdown?${queryOf(place)}`);
  expect(read(totals)).toEqual(recompute(books, place, `${place.month}-01`, `${place.month}-31`));
  if (parts) {
    expect(addUp(parts)).toEqual(read(totals));
    for (const part of parts)
      expect(await checkDrillDown(owner, books, below(place, part.id))).toEqual(read(part));
  } else {
    const costs = await owner.all(`/costs?${queryOf(place)}`);
    expect(sum(progress.map((entry) => cents(entry.productionValue)))).toBe(cents(totals.productionValue));
    expect(sum(costs.map((cost) => cents(cost.amount)))).toBe(cents(totals.expenses));
  }
  return read(totals);
}

test('months, periods and every level of the drill-down equal a recomputation from the records', async () => {
  const holds = fc.asyncProperty(anyFirm, async (firm) => {
    const owner = await foundCompany(server.url);
    const books = await enter(owner, firm);
    await checkDashboard(owner, books, {});
    await checkDashboard(owner, books, { projectId: books.stages[0].projectId });
    for (const month of MONTHS) await checkDrillDown(owner, books, { month });
  });
  await fc.assert(holds, { seed: 20_270_106, numRuns: 12, endOnFailure: true });
});
