/**
 * The changes that bring a report's stored progress, crew and cost lines to what was sent. Stored lines on a finalized
 * stage cannot change. New lines for a stage finalized or deleted meanwhile are dropped or moved, with a notice.
 */
import { randomUUID } from 'node:crypto';

import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';

import { COST_LINE, CREW_LINE, PROGRESS, searchKey } from '#rules';

import { refuseIfFinalized } from '../access/projects.js';
import { ratesFor } from '../crew/rates.js';
import { changesFrom, prepared, preparedRowsIn, rowsIn } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { withReceiptFiled } from './receipts.js';

const differs = (row, fields) => Object.keys(changesFrom(row, fields)).length > 0;

const selectStages = preparedRowsIn((db) => db.selectFrom('stages').selectAll(), 'id');
const selectProgress = prepared((db, $) =>
  db.selectFrom('progress').selectAll().where('reportId', '=', $.id),
);
const selectBooked = prepared((db, $) =>
  db.selectFrom('costs').selectAll().where('reportId', '=', $.id).orderBy('position'),
);

/** The stages that these lines name, by id. A deleted one has only its name, and an unknown one is missing. */
async function stagesNamed({ db, company }, projectIds, lines) {
  const ids = lines.map((line) => line.stageId).filter(Boolean);
  const stages = await selectStages(db, ids);
  if (stages.some((stage) => !projectIds.includes(stage.projectId))) throw new Refusal('unknown_stage');
  const byId = new Map(stages.map((stage) => [stage.id, stage]));
  const deletions = db.selectFrom('deletions').select(['id', 'name']).where('companyId', '=', company.id);
  const missing = ids.filter((id) => !byId.has(id));
  for (const deleted of await rowsIn(deletions, 'id', missing)) byId.set(deleted.id, deleted);
  return byId;
}

const noticeOf = (code, stageId, stages) => ({ code, stageId, stageName: stages.get(stageId)?.name ?? null });

function progressChanges({ report, stages, notices }, stored, sent) {
  const { id, date, createdAt } = report;
  const unmatched = new Map(stored.map((step) => [step.stageId, step]));
  const changes = [];

  for (const { lineId, stageId, newPct } of sent) {
    const stage = stages.get(stageId);
    const before = unmatched.get(stageId);
    unmatched.delete(stageId);
    if (!before && stage?.status !== 'open') {
      notices.push(noticeOf('progress_dropped', stageId, stages));
    } else if (!before || differs(before, { date, newPct })) {
      const line = { reportId: id, lineId: before?.lineId ?? lineId ?? randomUUID() };
      changes.push({ stage, before, values: { stageId, id, date, createdAt, newPct, ...line } });
    }
  }
  for (const before of unmatched.values()) changes.push({ stage: stages.get(before.stageId), before });
  for (const { stage } of changes) refuseIfFinalized(stage, 'progress');
  return changes.map((change) => ({ kind: PROGRESS, ...change }));
}

/** Pairs each sent line with the stored one that it stands for: by id, or else by the first of `likenesses` that fits. */
function pairLines(stored, sent, likenesses) {
  const unclaimed = stored.filter((row) => !sent.some((line) => line.id === row.id));
  const pairs = sent.map((line) => ({ line, before: stored.find((row) => row.id === line.id) }));
  for (const isAlike of likenesses) {
    for (const pair of pairs.filter(({ line, before }) => !line.id && !before)) {
      const index = unclaimed.findIndex((row) => isAlike(row, pair.line));
      if (index >= 0) [pair.before] = unclaimed.splice(index, 1);
    }
  }
  return { pairs, removed: unclaimed };
}

/** The change that books a line of `list` with this `content`. What is `beside` it is no figure of its stage. */
function bookedLine({ report, stages, notices }, list, { line, before, position }, content, beside) {
  const { id: reportId, companyId, projectId, createdBy, createdAt, date } = report;
  const { stageId } = line;
  const isClosed = stageId && stageId !== before?.stageId && stages.get(stageId)?.status !== 'open';
  if (isClosed)
    notices.push({ ...noticeOf('cost_moved_to_project', stageId, stages), ...(list === 'crew' && { list }) });

  const booked = { ...content, projectId, date, stageId: isClosed ? null : stageId };
  if (before && differs(before, booked)) refuseIfFinalized(stages.get(before.stageId), list);
  const id = before?.id ?? line.id ?? randomUUID();
  return {
    before,
    values: { ...booked, ...beside, id, position, reportId, companyId, createdBy, createdAt },
  };
}

function removedLine({ stages }, list, before) {
  refuseIfFinalized(stages.get(before.stageId), list);
  return { before };
}

const thatChange = (kind, changes) =>
  changes
    .filter(({ before, values }) => !before || !values || differs(before, values))
    .map((change) => ({ kind, ...change }));

/** A line that has become an expense keeps its words, amount and receipt, and still goes where its report goes. */
function convertedLineChange({ report, notices, onThisSite }, before, line) {
  const { id: lineId, description, amount } = before;
  const stageId = onThisSite(before.stageId);
  const receiptId = before.receiptId ?? line?.receiptId;
  if (!line || differs({ description, amount, stageId, receiptId }, pick(line, Object.keys(COST_LINE.sent))))
    notices.push({ code: 'cost_converted', lineId, description });
  return { before, values: { projectId: report.projectId, date: report.date, stageId, receiptId } };
}

const isSameCost = (row, line) => row.description === line.description && row.amount === line.amount;

function costChanges(context, stored, sent) {
  const { pairs, removed } = pairLines(stored, sent, [isSameCost]);
  const kept = pairs.map(({ line, before }, position) => {
    if (before?.expenseId) return convertedLineChange(context, before, line);
    const { description, amount, receiptId } = line;
    // A finalized stage's line can still be given the receipt that it lacks.
    const content = { description, amount, ...(before?.receiptId && { receiptId }) };
    return bookedLine(context, 'costs', { line, before, position }, content, { receiptId });
  });
  const gone = removed.map((before) =>
    before.expenseId && !context.isDeleted
      ? convertedLineChange(context, before)
      : removedLine(context, 'costs', before),
  );
  return thatChange(COST_LINE, [...kept, ...gone]);
}

const isSameName = (row, line) => row.nameKey === searchKey(line.workerName);
const isSameWork = (row, line) => isSameName(row, line) && row.stageId === line.stageId;

/** A line keeps its tax, and its rate for as long as it names the same person. */
async function crewChanges(call, context, stored, sent) {
  const { pairs, removed } = pairLines(stored, sent, [isSameWork, isSameName]);
  const needsRate = ({ line, before }) => !before || !isSameName(before, line);
  const rateOf = await ratesFor(
    call,
    pairs.filter(needsRate).map(({ line }) => line.workerName),
  );
  const kept = pairs.map(({ line, before }, position) => {
    const { workerName, hoursTenThousandths } = line;
    const person = needsRate({ line, before }) ? rateOf(workerName) : { workerName };
    const { taxHundredths } = before ?? call.company;
    return bookedLine(
      context,
      'crew',
      { line, before, position },
      { ...person, hoursTenThousandths, taxHundredths },
    );
  });
  return thatChange(CREW_LINE, [...kept, ...removed.map((before) => removedLine(context, 'crew', before))]);
}

/**
 * The `changes` to the lines of `report`, given as it is to be stored, and the `notices` that they raise. A list
 * that is not sent stays, and follows the report's date. A report that leaves the site that it was `stored` on
 * leaves that site's progress and stages behind.
 */
export async function lineChanges(call, { stored, report, progress, crew, costs, isDeleted }) {
  const storedProgress = stored ? await selectProgress(call.db, { id: report.id }) : [];
  const booked = stored ? await selectBooked(call.db, { id: report.id }) : [];
  const [storedCrew, storedCosts] = partition(booked, { kind: CREW_LINE.name });
  const [sentProgress, sentCrew, sentCosts] = [
    progress ?? storedProgress,
    crew ?? storedCrew,
    costs ?? storedCosts,
  ];

  const lines = [storedProgress, booked, sentProgress, sentCrew, sentCosts].flat();
  const stages = await stagesNamed(call, [report.projectId, stored?.projectId], lines);
  const isLeftBehind = (stageId) => (stages.get(stageId)?.projectId ?? report.projectId) !== report.projectId;
  const onThisSite = (stageId) => (isLeftBehind(stageId) ? null : stageId);
  const context = { report, stages, onThisSite, isDeleted, notices: [] };

  const progressHere = sentProgress.filter((line) => onThisSite(line.stageId));
  const here = (line) => ({ ...line, stageId: onThisSite(line.stageId) });
  const changes = [
    ...progressChanges(context, storedProgress, progressHere),
    ...(await crewChanges(call, context, storedCrew, sentCrew.map(here))),
  ];
  for (const change of costChanges(context, storedCosts, sentCosts.map(here)))
    changes.push(...(await withReceiptFiled(call, change)));
  return { changes, notices: context.notices };
}
