/** Stores an import as one change to the books. */
import { randomUUID } from 'node:crypto';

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

import { findProject, findStageOf, refuseIfFinalized } from '../access/projects.js';
import { createOnce, findRepeat, newRecord, rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { refuseOtherCurrency } from '../books/currency.js';
import { valuesOf } from '../books/records.js';
import { Refusal } from '../http/answers.js';
import { accepted, writeInCompany } from '../http/mount.js';
import { wordsIn } from '../words.js';
import { stageNamedIn, stagesOf } from './reads.js';
import { checkedRows } from './rows.js';

/** Opening progress comes first on its day, so that the day's reports build on it. */
const BEFORE_ANY_REPORT = `${LIMITS.firstDay}T00:00:00.000Z`;

/** Ids that count up stand together in each index, which stores many rows several times faster than random ones. */
function idsInOrder() {
  const start = randomUUID().slice(0, -5);
  let count = 0;
  return () => start + (count += 1).toString(16).padStart(5, '0');
}

const signed = (cents) => ({ amount: Math.abs(cents), isRefund: Number(cents < 0) });

async function costChanges(call, rows, stamp) {
  const { projectId, stageId } = call.body;
  const stages = await stagesOf(call.db, projectId);
  const stageNamed = memoize(stageNamedIn(stages));
  const stageWithId = memoize((id) => stages.find((stage) => stage.id === id));
  const fallback = stageId && (await findStageOf(call, call.body));

  const placed = rows.map((row, index) => {
    const stage = row.stageId ? stageWithId(row.stageId) : (stageNamed(row.stage) ?? fallback);
    if (!stage && row.stageId) throw new Refusal('unknown_stage', { field: `rows[${index}].stageId` });
    if (!stage) throw new Refusal('required', { field: 'stageId' });
    refuseIfFinalized(stage, 'stageId');
    return Object.assign(row, { stageId: stage.id });
  });
  return sortBy(placed, 'date').map(
    ({ stageId: id, date, amount, category = 'other', supplier, invoiceNo, description }) => ({
      kind: EXPENSE,
      values: Object.assign(stamp(), signed(amount), {
        stageId: id,
        date,
        category,
        supplier,
        invoiceNo,
        description,
      }),
    }),
  );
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

async function store(call, rows) {
  const { id, projectId, kind, fileName, asOf, setProjectTotals } = call.body;
  refuseOtherCurrency(call, EXPENSE);
  const project = await projectOf(call);
  const record = newRecord(call, id);
  const nextId = idsInOrder();
  const stamp = () => Object.assign(newRecord(call, nextId()), { projectId, importId: record.id });

  const isOfStages = kind === 'stages';
  const changes = await (isOfStages ? stageChanges : costChanges)(call, rows, stamp);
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
  const rows = await checkedRows(call);
  return writeInCompany(call, call.member.companyId, (write) =>
    createOnce(write, { table: 'imports', create: () => store(write, rows), repeat: (stored) => stored }),
  );
}
