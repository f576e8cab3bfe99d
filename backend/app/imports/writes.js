/** Stores an import as one change to the books. */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import memoize from 'lodash/memoize.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import {
  EXPENSE,
  fromCents,
  IMPORT,
  LIMITS,
  OPENING_BILL,
  PROGRESS,
  PROJECT,
  projectSchema,
  STAGE,
  sumOf,
} from '#rules';

import { findOpenStageOf, findProject, findStageOf } from '../access/projects.js';
import { findRepeat, newRecord, rowById } from '../access/records.js';
import { changeBooks, withOutcome } from '../books/change.js';
import { refuseOtherCurrency } from '../books/currency.js';
import { valuesOf } from '../books/records.js';
import { batchesOf } from '../database/queries.js';
import { created, Refusal } from '../http/answers.js';
import { accepted } from '../http/accepting.js';
import { wordsIn } from '../words.js';
import { stageNamedIn, stagesOf } from './reads.js';
import { checkedRows } from './rows.js';
import { withStagedRows } from './staging.js';

/** Opening progress comes first on its day, so that the day's reports build on it. */
const BEFORE_ANY_REPORT = `${LIMITS.firstDay}T00:00:00.000Z`;

/** Ids that count up stand together in each index, which stores many rows several times faster than random ones. */
function idsInOrder() {
  const start = randomUUID().slice(0, -5);
  let count = 0;
  return () => start + (count += 1).toString(16).padStart(5, '0');
}

const signed = (cents) => ({ amount: Math.abs(cents), isRefund: Number(cents < 0) });

/** Worked out before the books are locked, a few rows at a time, since that lock holds other requests up. */
async function expensesOf(call, rows, stamp) {
  const { projectId, stageId: fallbackId } = call.body;
  await findProject(call, projectId, 'projectId');
  if (fallbackId) await findStageOf(call, call.body);
  const stageNamed = memoize(stageNamedIn(await stagesOf(call.db, projectId)));

  const changes = [];
  for (const batch of batchesOf(sortBy(rows, 'date'))) {
    for (const {
      stage,
      stageId = stageNamed(stage)?.id ?? fallbackId,
      amount,
      category = 'other',
      ...row
    } of batch) {
      if (!stageId) throw new Refusal('required', { field: 'stageId' });
      changes.push(
        withOutcome({
          kind: EXPENSE,
          values: Object.assign(stamp(), row, signed(amount), { stageId, category }),
          isStoredApart: true,
        }),
      );
    }
    await setImmediate();
  }
  return changes;
}

async function onOpenStages(call, changes) {
  for (const stageId of new Set(changes.map(({ after }) => after.stageId)))
    await findOpenStageOf(call, { projectId: call.body.projectId, stageId });
  return changes;
}

function openingChanges(stage, { progressPct, spent, billed }, { date, description, stamp }) {
  const { id: stageId, importId } = stage;
  const opening = { stageId, date, isOpening: 1 };
  const step = { ...opening, importId, id: randomUUID(), createdAt: BEFORE_ANY_REPORT, newPct: progressPct };
  return [
    progressPct && { kind: PROGRESS, stage, values: step },
    spent && {
      kind: EXPENSE,
      values: { ...stamp(), ...opening, ...signed(spent), category: 'other', description },
    },
    billed && { kind: OPENING_BILL, values: { ...stamp(), ...opening, amount: billed } },
  ].filter(Boolean);
}

async function stageChanges(call, rows, stamp) {
  const { db, body, member, today } = call;
  const existing = await stagesOf(db, body.projectId);
  const max = LIMITS.stagesPerProject;
  if (existing.length + rows.length > max) throw new Refusal('too_many_stages', { details: { max } });

  const { language } = await rowById(db, 'users', member.userId);
  const opening = { date: body.asOf ?? today, description: wordsIn(language)('imports.spentBefore'), stamp };
  const stages = rows.map(({ name, contractValue, budget = 0 }, index) => {
    const order = (existing.at(-1)?.order ?? 0) + index + 1;
    return { ...stamp(), name, contractValue, budget, order, progressPct: 0, status: 'open', alertLevel: 0 };
  });
  return [
    ...stages.map((values) => ({ kind: STAGE, values })),
    ...sortBy(
      stages.flatMap((stage, index) => openingChanges(stage, rows[index], opening)),
      'kind.name',
    ),
  ];
}

/** Stages that have no budgets leave the project's own alone. */
async function sumsOfStages({ db, body }, rows) {
  const stages = [...(await stagesOf(db, body.projectId)), ...rows];
  const [contractValue, budget] = ['contractValue', 'budget'].map((name) =>
    sumOf(stages, (stage) => stage[name] ?? 0),
  );
  if (Math.max(contractValue, budget) > LIMITS.amountCents)
    throw new Refusal('amount_too_large', {
      field: 'setProjectTotals',
      details: { max: fromCents(LIMITS.amountCents) },
    });
  return { contractValue, ...(budget > 0 && { budget }) };
}

async function projectOf(call) {
  const { projectId, newProjectName: name, asOf } = call.body;
  if (!name || (await findRepeat(call, 'projects', projectId)))
    return findProject(call, projectId, 'projectId');
  const fields = accepted(projectSchema, {
    name,
    startDate: asOf ?? call.today,
    contractValue: 0,
    budget: 0,
  });
  const values = { ...newRecord(call, projectId), ...valuesOf(PROJECT, fields), alertLevel: 0 };
  return (await changeBooks(call, [{ kind: PROJECT, values }]))[0];
}

async function store(call, { record, rows, stamp, expenses }) {
  const { projectId, kind, fileName, asOf, setProjectTotals } = call.body;
  refuseOtherCurrency(call, EXPENSE);
  const project = await projectOf(call);

  const isOfStages = kind === 'stages';
  const changes = await (isOfStages ? stageChanges(call, rows, stamp) : onOpenStages(call, expenses));
  const sums = isOfStages && setProjectTotals && (await sumsOfStages(call, rows));
  if (sums) changes.push({ kind: PROJECT, before: project, values: sums });
  const values = {
    ...record,
    projectId,
    kind,
    fileName,
    asOf: isOfStages ? (asOf ?? call.today) : null,
    rowCount: rows.length,
    total: sumOf(rows, (row) => row.contractValue ?? row.amount),
    projectFigures: sums ? JSON.stringify({ before: pick(project, Object.keys(sums)), after: sums }) : null,
  };
  const [stored] = await changeBooks(call, [{ kind: IMPORT, values }].concat(changes), {
    action: 'imported',
    isBulk: true,
  });
  return stored;
}

export async function createImport(call) {
  const { id, projectId, kind } = call.body;
  const earlier = id && (await findRepeat(call, 'imports', id));
  if (earlier) return earlier;

  const rows = await checkedRows(call);
  const record = newRecord(call, id);
  const nextId = idsInOrder();
  const stamp = () => Object.assign(newRecord(call, nextId()), { projectId, importId: record.id });
  const expenses = kind === 'costs' ? await expensesOf(call, rows, stamp) : [];
  return withStagedRows(call, record, expenses, async (write) =>
    created(await store(write, { record, rows, stamp, expenses })),
  );
}
