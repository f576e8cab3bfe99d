/**
 * Brings a report's stored progress and cost lines to what was sent. Stored lines on a finalized stage cannot
 * change. New lines for a stage finalized or deleted meanwhile are dropped or moved, with a notice.
 */
import { randomUUID } from 'node:crypto';

import { changeCosts } from '../books/costs.js';
import { changeProgress } from '../books/progress.js';
import { changesFrom, rowsIn } from '../database/queries.js';
import { inCents } from '../http/amounts.js';
import { Refusal } from '../http/answers.js';

const differs = (row, fields) => Object.keys(changesFrom(row, fields)).length > 0;
const notice = (code, stageId, stages) => ({ code, stageId, stageName: stages.get(stageId)?.name ?? null });

/** The stages that these lines name, by id. One that is missing from the map has been deleted. */
async function stagesNamed(db, report, lines) {
  const ids = lines.map((line) => line.stageId).filter(Boolean);
  const stages = await rowsIn(db.selectFrom('stages').selectAll(), 'id', ids);
  if (stages.some((stage) => stage.projectId !== report.projectId)) throw new Refusal('unknown_stage');
  return new Map(stages.map((stage) => [stage.id, stage]));
}

function refuseIfFinalized(stage, field) {
  if (stage?.status === 'finalized')
    throw new Refusal('stage_finalized', { field, details: { stageId: stage.id } });
}

function progressChanges({ report, stages, notices }, stored, sent) {
  const { id, date, createdAt } = report;
  const unmatched = new Map(stored.map((entry) => [entry.stageId, entry]));
  const changes = [];
  for (const { id: lineId, stageId, newPct } of sent) {
    const stage = stages.get(stageId);
    const before = unmatched.get(stageId);
    unmatched.delete(stageId);
    if (!before && stage?.status !== 'open') {
      notices.push(notice('progress_dropped', stageId, stages));
    } else if (!before || differs(before, { date, newPct })) {
      const line = { reportId: id, lineId: before?.lineId ?? lineId ?? randomUUID() };
      changes.push({ stage, before, after: { id, date, createdAt, newPct, ...line } });
    }
  }
  for (const before of unmatched.values()) changes.push({ stage: stages.get(before.stageId), before });
  for (const { stage } of changes) refuseIfFinalized(stage, 'progress');
  return changes;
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

function costChanges({ report, stages, notices, isDeleted }, stored, sent) {
  const { id: reportId, companyId, projectId, createdBy, createdAt, date } = report;
  const shared = {
    reportId,
    companyId,
    projectId,
    createdBy,
    createdAt,
    kind: 'cost_line',
    category: 'site',
  };
  const { pairs, removed } = pairCostLines(stored, sent);
  const changes = [];

  for (const [position, { line, before }] of pairs.entries()) {
    // A line that has become an expense stays as it was.
    if (before?.expenseId) continue;
    const { stageId, description, amount } = line;
    const isClosed = stageId && stageId !== before?.stageId && stages.get(stageId)?.status !== 'open';
    if (isClosed) notices.push(notice('cost_moved_to_project', stageId, stages));
    const content = { date, stageId: isClosed ? null : stageId, description, amount };
    if (before && differs(before, content)) refuseIfFinalized(stages.get(before.stageId), 'costs');
    if (!before || differs(before, { ...content, position })) {
      const id = before?.id ?? line.id ?? randomUUID();
      changes.push({ before, after: { ...shared, ...content, position, id } });
    }
  }
  for (const before of removed.filter((row) => isDeleted || !row.expenseId)) {
    refuseIfFinalized(stages.get(before.stageId), 'costs');
    changes.push({ before });
  }
  return changes;
}

/**
 * Saves the lines of `report`, given as it is to be stored. A list that is not sent stays, and follows the
 * report's date. Gives the notices that this has raised.
 */
export async function saveLines(call, report, { progress, costs, isDeleted }) {
  const storedIn = (table) => call.db.selectFrom(table).selectAll().where('reportId', '=', report.id);
  const storedProgress = await storedIn('progress').execute();
  const storedCosts = await storedIn('costs').orderBy('position').execute();
  const sentProgress = progress ?? storedProgress;
  const sentCosts = costs?.map((line) => inCents(line, 'amount')) ?? storedCosts;

  const lines = [storedProgress, storedCosts, sentProgress, sentCosts].flat();
  const context = { report, stages: await stagesNamed(call.db, report, lines), isDeleted, notices: [] };
  await changeProgress(call, progressChanges(context, storedProgress, sentProgress));
  await changeCosts(call, costChanges(context, storedCosts, sentCosts));
  return context.notices;
}
