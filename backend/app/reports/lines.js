/**
 * The changes that bring a report's stored progress and cost lines to what was sent. Stored lines on a finalized
 * stage cannot change. New lines for a stage finalized or deleted meanwhile are dropped or moved, with a notice.
 */
import { randomUUID } from 'node:crypto';

import { COST_LINE, PROGRESS } from '#rules';

import { refuseIfFinalized } from '../access/projects.js';
import { changesFrom, rowsIn } from '../database/queries.js';
import { Refusal } from '../http/answers.js';

const differs = (row, fields) => Object.keys(changesFrom(row, fields)).length > 0;

/** The stages that these lines name, by id. A deleted one has only its name, and an unknown one is missing. */
async function stagesNamed({ db, company }, projectIds, lines) {
  const ids = lines.map((line) => line.stageId).filter(Boolean);
  const stages = await rowsIn(db.selectFrom('stages').selectAll(), 'id', ids);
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

/** Pairs each sent line with the stored one that it stands for: by id, or else by its words and amount. */
function pairCostLines(stored, sent) {
  const unclaimed = stored.filter((row) => !sent.some((line) => line.id === row.id));
  const pairs = sent.map((line) => {
    if (line.id) return { line, before: stored.find((row) => row.id === line.id) };
    const index = unclaimed.findIndex(
      (row) => row.description === line.description && row.amount === line.amount,
    );
    return { line, before: index < 0 ? undefined : unclaimed.splice(index, 1)[0] };
  });
  return { pairs, removed: unclaimed };
}

/** A line that has become an expense keeps its words and amount, and still goes where its report goes. */
function convertedLineChange({ report, notices, onThisSite }, before, line) {
  const { id: lineId, description, amount } = before;
  const stageId = onThisSite(before.stageId);
  if (!line || differs(line, { description, amount, stageId }))
    notices.push({ code: 'cost_converted', lineId, description });
  return { before, values: { projectId: report.projectId, date: report.date, stageId } };
}

function costChanges(context, stored, sent) {
  const { report, stages, notices, isDeleted } = context;
  const { id: reportId, companyId, projectId, createdBy, createdAt, date } = report;
  const { pairs, removed } = pairCostLines(stored, sent);
  const changes = [];

  for (const [position, { line, before }] of pairs.entries()) {
    if (before?.expenseId) {
      changes.push(convertedLineChange(context, before, line));
      continue;
    }
    const { stageId, description, amount } = line;
    const isClosed = stageId && stageId !== before?.stageId && stages.get(stageId)?.status !== 'open';
    if (isClosed) notices.push(noticeOf('cost_moved_to_project', stageId, stages));

    const content = { projectId, date, stageId: isClosed ? null : stageId, description, amount };
    if (before && differs(before, content)) refuseIfFinalized(stages.get(before.stageId), 'costs');
    const id = before?.id ?? line.id ?? randomUUID();
    changes.push({ before, values: { ...content, id, position, reportId, companyId, createdBy, createdAt } });
  }
  for (const before of removed) {
    const stays = before.expenseId && !isDeleted;
    if (!stays) refuseIfFinalized(stages.get(before.stageId), 'costs');
    changes.push(stays ? convertedLineChange(context, before) : { before });
  }
  return changes
    .filter(({ before, values }) => !before || !values || differs(before, values))
    .map((change) => ({ kind: COST_LINE, ...change }));
}

/**
 * The `changes` to the lines of `report`, given as it is to be stored, and the `notices` that they raise. A list
 * that is not sent stays, and follows the report's date. A report that leaves the site that it was `stored` on
 * leaves that site's progress and stages behind.
 */
export async function lineChanges(call, { stored, report, progress, costs, isDeleted }) {
  const storedIn = (table) => call.db.selectFrom(table).selectAll().where('reportId', '=', report.id);
  const storedProgress = stored ? await storedIn('progress').execute() : [];
  const storedCosts = stored ? await storedIn('costs').orderBy('position').execute() : [];
  const [sentProgress, sentCosts] = [progress ?? storedProgress, costs ?? storedCosts];

  const lines = [storedProgress, storedCosts, sentProgress, sentCosts].flat();
  const stages = await stagesNamed(call, [report.projectId, stored?.projectId], lines);
  const isLeftBehind = (stageId) => (stages.get(stageId)?.projectId ?? report.projectId) !== report.projectId;
  const onThisSite = (stageId) => (isLeftBehind(stageId) ? null : stageId);
  const context = { report, stages, onThisSite, isDeleted, notices: [] };

  const progressHere = sentProgress.filter((line) => onThisSite(line.stageId));
  const costsHere = sentCosts.map((line) => ({ ...line, stageId: onThisSite(line.stageId) }));
  const changes = [
    ...progressChanges(context, storedProgress, progressHere),
    ...costChanges(context, storedCosts, costsHere),
  ];
  return { changes, notices: context.notices };
}
