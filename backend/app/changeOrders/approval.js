/** What approving a change order, or undoing that, does to its stage and its project. */
import { approvedPartOf, fromCents, LIMITS, PROJECT, STAGE, sumOf } from '#rules';

import { refuseIfFinalized } from '../access/projects.js';
import { withTotals } from '../books/totals.js';
import { Refusal } from '../http/answers.js';

/** The field of a change order that moves each figure. */
const FIELD_OF = { contractValue: 'price', budget: 'cost' };

function repriced(kind, row, moved) {
  const values = {};
  for (const [figure, field] of Object.entries(FIELD_OF)) {
    values[figure] = row[figure] + moved[figure];
    if (values[figure] < 0) throw new Refusal('change_below_zero', { field });
    if (values[figure] > LIMITS.amountCents)
      throw new Refusal('amount_too_large', { field, details: { max: fromCents(LIMITS.amountCents) } });
  }
  if (kind === STAGE && moved.contractValue < 0 && values.contractValue < row.billed)
    throw new Refusal('change_below_billed', { field: 'price', details: { billed: fromCents(row.billed) } });
  return { kind, before: row, values };
}

/** The changes that follow when a change order goes from `before` to `after`, either of which may be missing. */
export async function repricings(db, before, after) {
  const [was, is] = [before, after].map(approvedPartOf);
  const moved = { contractValue: is.contractValue - was.contractValue, budget: is.budget - was.budget };
  const movesDay = is.contractValue !== 0 && before?.approvedOn !== after.approvedOn;
  if (!moved.contractValue && !moved.budget && !movesDay) return [];

  const { stageId, projectId } = after ?? before;
  const rowOf = (table, id) => withTotals(db, table).where('id', '=', id).executeTakeFirstOrThrow();
  const stage = await rowOf('stages', stageId);
  refuseIfFinalized(stage, 'status');
  return [repriced(STAGE, stage, moved), repriced(PROJECT, await rowOf('projects', projectId), moved)];
}

/** A figure that is typed in includes the approved changes. Below them, no approval could be taken back. */
export async function refuseBelowApproved(db, place, values) {
  const figures = Object.keys(FIELD_OF).filter((figure) => values[figure] !== undefined);
  if (figures.length === 0) return;
  const approved = await db
    .selectFrom('changeOrders')
    .select(['price', 'cost'])
    .where((where) => where.and({ ...place, status: 'approved' }))
    .execute();
  const field = figures.find((figure) => values[figure] < sumOf(approved, (row) => row[FIELD_OF[figure]]));
  if (field) throw new Refusal('change_below_zero', { field });
}
