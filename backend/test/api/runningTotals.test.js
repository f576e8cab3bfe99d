/** After any mix of writes, the running totals equal a plain recomputation, whatever the order of arrival. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import {
  CHANGE_STATUSES,
  COST_CATEGORIES,
  EXPENSE_CATEGORIES,
  fromCents,
  INVOICE_STATUSES,
  lastDayOf,
  productionValue,
  progressOn,
  sumOf,
  toCents,
} from '#rules';

import { findDrift } from '../../app/books/recompute.js';
import { addSite, foundCompany, hire, startStandIn } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();
const SEED = 20_270_106;
const MONTHS = ['2025-12', '2026-01', '2026-02'];
const STAGES = [
  { contractValue: '3333.33', budget: 900 },
  { contractValue: '10000.01', budget: 0 },
];

const date = fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-15', '2026-01-31', '2026-02-28');
const amount = fc.integer({ min: 0, max: 150_000 }).map(fromCents);
const signedAmount = fc.integer({ min: -40_000, max: 150_000 }).map(fromCents);
const stage = fc.nat(STAGES.length - 1);
const report = fc.record({
  date,
  createdAt: fc.constantFrom('2026-03-01T08:00:00.000Z', '2026-03-01T09:00:00.000Z'),
  progress: fc.uniqueArray(fc.record({ stage, newPct: fc.nat(100) }), {
    selector: (line) => line.stage,
    maxLength: 2,
  }),
  costs: fc.array(fc.record({ stage: fc.option(stage), amount, description: fc.constant('Sand') }), {
    maxLength: 2,
  }),
});
const CONTENTS = {
  reports: report,
  expenses: fc.record({
    stage,
    date,
    amount,
    category: fc.constantFrom(...EXPENSE_CATEGORIES),
    isRefund: fc.boolean(),
    order: fc.nat(2),
  }),
  timesheets: fc.record({
    stage,
    date,
    workerName: fc.constant('Ion'),
    hours: fc.constantFrom(0.3333, 7.25),
    hourlyRate: fc.constantFrom('15.25', '16.15'),
  }),
  commitments: fc.record({
    stage,
    date,
    amount,
    supplier: fc.constant('Stone'),
    status: fc.constantFrom('open', 'open', 'closed'),
  }),
  'change-orders': fc.record({
    stage: fc.option(stage),
    date,
    title: fc.constant('Porch'),
    price: signedAmount,
    cost: signedAmount,
    status: fc.constantFrom('approved', ...CHANGE_STATUSES),
    approvedOn: date,
  }),
  invoices: fc.record({ stage, date, amount, status: fc.constantFrom(...INVOICE_STATUSES) }),
};
const step = (act, kind, content = fc.constant(undefined)) =>
  fc.record({ act: fc.constant(act), kind: fc.constant(kind), site: fc.nat(1), pick: fc.nat(), content });
const steps = fc.array(
  fc.oneof(
    ...Object.entries(CONTENTS).flatMap(([kind, content]) => [
      { arbitrary: step('create', kind, content), weight: kind === 'reports' ? 10 : 3 },
      { arbitrary: step('edit', kind, content), weight: kind === 'reports' ? 4 : 2 },
      step('delete', kind),
    ]),
    { arbitrary: step('edit', 'stages', fc.record({ contractValue: amount, budget: amount })), weight: 3 },
    step('edit', 'stages', fc.record({ expectedCost: fc.option(amount) })),
    step('finalize', 'stages'),
    step('reopen', 'stages'),
  ),
  { minLength: 35, maxLength: 55 },
);

/** A generated body, with real ids in place of the stages' numbers. */
function bodyFor({ project, stages, commitments = [] }, content) {
  const placed = ({ stage: index, ...fields }) => ({ ...fields, stageId: stages[index]?.id });
  return {
    ...placed(content),
    projectId: project.id,
    commitmentId: commitments.filter(({ stageId }) => stageId === stages[content.stage]?.id)[content.order]
      ?.id,
    progress: content.progress?.map(placed),
    costs: content.costs?.map(placed),
  };
}

const REFUSALS = [
  'stage_finalized',
  'stage_fixed',
  'invoice_over_contract',
  'invoice_empty',
  'unknown_commitment',
  'commitment_has_bills',
  'change_below_zero',
  'change_below_billed',
];

async function play(owner, site, { act, kind, pick, content }) {
  const { id } = site[kind][pick % site[kind].length] ?? {};
  if (act !== 'create' && !id) return;
  const [method, path] = { create: ['POST', ''], edit: ['PATCH', `/${id}`], delete: ['DELETE', `/${id}`] }[
    act
  ] ?? ['POST', `/${id}/${act}`];
  const body = content && { id: randomUUID(), ...bodyFor(site, content) };
  const answer = await owner.send(method, `/${kind}${path}`, body);
  if (answer.status >= 400) expect(REFUSALS).toContain(answer.body.error.code);
  else if (act === 'create') site[kind].push(body);
  else if (act === 'delete') site[kind] = site[kind].filter((record) => record.id !== id);
}

/** Each month's figures from the definitions alone: the value at its end less the value at the last one's. */
async function monthsByDefinition(owner) {
  const [stages, expenses, timesheets, reports, changes] = await Promise.all(
    ['/stages', '/expenses', '/timesheets', '/reports', '/change-orders'].map((path) => owner.all(path)),
  );
  const entries = await server.db.selectFrom('progress').selectAll().execute();
  const worthOn = (day) =>
    sumOf(stages, ({ id, contractValue }) => {
      const progressPct = progressOn(
        entries.filter((entry) => entry.stageId === id),
        day,
      );
      const later = changes.filter(({ stageId, approvedOn }) => stageId === id && approvedOn > day);
      const valueThen = toCents(contractValue) - sumOf(later, ({ price }) => toCents(price));
      return productionValue({ contractValue: valueThen, progressPct });
    });
  const costs = [
    ...expenses.map((expense) => [expense.date, toCents(expense.amount) * (expense.isRefund ? -1 : 1)]),
    ...timesheets.map((timesheet) => [timesheet.date, toCents(timesheet.cost)]),
    ...reports.flatMap((item) => item.costs.map((line) => [item.date, toCents(line.amount)])),
  ];
  return MONTHS.map((month, index) => ({
    production: worthOn(lastDayOf(month)) - (index ? worthOn(lastDayOf(MONTHS[index - 1])) : 0),
    expenses: sumOf(costs, ([day, cents]) => (day.startsWith(month) ? cents : 0)),
  }));
}

async function storedMonths(scopeId) {
  const rows = await server.db.selectFrom('totals').selectAll().where('scopeId', '=', scopeId).execute();
  for (const row of rows) expect(sumOf(COST_CATEGORIES, (category) => row[category])).toBe(row.expenses);
  return MONTHS.map((month) => {
    const { production = 0, expenses = 0 } = rows.find((row) => row.period === month) ?? {};
    return { production, expenses };
  });
}

async function expectSoundOutlook(owner, { id }) {
  const { expenses, committed, outlook } = await owner.get(`/projects/${id}/overview`);
  expect(toCents(outlook.low)).toBeGreaterThanOrEqual(toCents(expenses) + toCents(committed));
  expect(toCents(outlook.projectedCost)).toBeGreaterThanOrEqual(toCents(outlook.low));
  expect(sumOf(outlook.drivers, ({ difference }) => toCents(difference))).toBe(
    toCents(outlook.budgetDifference),
  );
  expect(outlook).toMatchObject((await owner.get(`/dashboard?projectId=${id}`)).projects[0].outlook);
}

/** Every amount goes out as a decimal string, and the worker has entered none. */
async function expectNoMoneyFor(worker) {
  expect((await worker.all('/stages')).length).toBeGreaterThanOrEqual(STAGES.length);
  for (const path of ['/projects', '/stages', '/reports', '/notifications'])
    expect(JSON.stringify(await worker.all(path))).not.toMatch(/"-?\d+\.\d\d"|committed|expected|outlook/);
}

test('back-dated, edited and deleted records, orders, approvals and reversals leave the totals right', async () => {
  const owner = await foundCompany(server.url);
  const worker = await hire(owner, 'field');
  const property = fc.asyncProperty(steps, async (script) => {
    const sites = [];
    for (let count = 0; count < 2; count++) {
      const site = await addSite(owner, { budget: 2000, stages: STAGES, assignedUserIds: [worker.user.id] });
      sites.push({
        ...site,
        reports: [],
        expenses: [],
        timesheets: [],
        commitments: [],
        'change-orders': [],
        invoices: [],
      });
    }
    try {
      for (const next of script) await play(owner, sites[next.site], next);
      expect(await findDrift(server.db)).toEqual([]);
      expect(await storedMonths(owner.company.id)).toEqual(await monthsByDefinition(owner));
      for (const { project } of sites) await expectSoundOutlook(owner, project);
      await expectNoMoneyFor(worker);
    } finally {
      for (const { project } of sites)
        await owner.delete(`/projects/${project.id}?confirmName=${project.name}`);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: Number(process.env.TOTALS_RUNS ?? 25) });
});

test('the order in which reports arrive changes no figure', async () => {
  const owner = await foundCompany(server.url);
  const arrivals = fc.array(report, { minLength: 2, maxLength: 8 }).chain((reports) => {
    const numbered = reports.map((content, number) => ({ content, number }));
    return fc.tuple(fc.constant(numbered), fc.shuffledSubarray(numbered, { minLength: reports.length }));
  });
  async function figuresAfter(arrival) {
    const site = await addSite(owner, { stages: STAGES });
    for (const { content, number } of arrival) {
      await owner.post('/reports', { id: number + randomUUID().slice(1), ...bodyFor(site, content) });
    }
    const stages = await owner.all(`/stages?projectId=${site.project.id}`);
    return [stages.map((item) => item.progressPct), await storedMonths(site.project.id)];
  }
  const property = fc.asyncProperty(arrivals, async ([first, second]) => {
    expect(await figuresAfter(second)).toEqual(await figuresAfter(first));
  });
  await fc.assert(property, { seed: SEED, numRuns: 15 });
});

test('the recomputation notices a total that is one cent off', async () => {
  const { url, db, close } = await startStandIn();
  const owner = await foundCompany(url);
  const { stages, expense } = await addSite(owner);
  await owner.post('/expenses', expense());
  await db
    .updateTable('totals')
    .set({ material: 10_001 })
    .where('scopeId', '=', stages[0].id)
    .where('span', '=', 'all')
    .execute();
  expect(await findDrift(db).finally(close)).toMatchObject([{ scopeId: stages[0].id, material: -1 }]);
});
