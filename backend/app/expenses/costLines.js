/** A report's cost line that has been turned into an expense. It stays, and is not counted while that expense exists. */
import { COST_LINE } from '#rules';

import { findOpenStageOf } from '../access/projects.js';
import { isInBooks } from '../books/leftovers.js';
import { findOfKind } from '../books/records.js';
import { Refusal } from '../http/answers.js';

export async function lineReplacedBy(call, costLineId, expense) {
  const line = await findOfKind(call, COST_LINE, costLineId, 'costLineId');
  if (line.projectId !== expense.projectId) throw new Refusal('project_fixed', { field: 'projectId' });
  if (line.expenseId) throw new Refusal('already_converted', { field: 'costLineId' });
  if (line.stageId && !call.body.reopenStage) await findOpenStageOf(call, line);
  return { kind: COST_LINE, before: line, values: { expenseId: expense.id } };
}

/**
 * The changes by which lines count again when the expenses that meet `condition` go. A finalized stage's figures
 * must not move, so its line counts on the project, as one that arrives late does.
 */
export async function linesCountedAgain({ db, company }, condition) {
  const lines = await db
    .selectFrom('costs as line')
    .innerJoin('costs as expense', 'expense.id', 'line.expenseId')
    .leftJoin('stages', 'stages.id', 'line.stageId')
    .selectAll('line')
    .select('stages.status as stageStatus')
    .where('line.companyId', '=', company.id)
    .where('line.expenseId', 'is not', null)
    .where(isInBooks('costs', 'line'))
    .where(condition)
    .execute();
  return lines.map((line) => ({
    kind: COST_LINE,
    before: line,
    values: { expenseId: null, stageId: line.stageStatus === 'open' ? line.stageId : null },
  }));
}
