/** An expense that names a commitment draws it down, and a refund does the reverse. */
import { COMMITMENT, EXPENSE } from '#rules';

import { rowById } from '../access/records.js';

/** The changes to commitments that follow from these changes to expenses. One that they delete is left alone. */
export async function commitmentsDrawnBy(db, changes) {
  const drawn = new Map();
  const draw = ({ commitmentId, counted }, sign) =>
    commitmentId && drawn.set(commitmentId, (drawn.get(commitmentId) ?? 0) + sign * counted);
  for (const { kind, before, after } of changes) {
    if (kind === EXPENSE && before) draw(before, -1);
    if (kind === EXPENSE && after) draw(after, 1);
  }
  for (const { kind, before, after } of changes) if (kind === COMMITMENT && !after) drawn.delete(before.id);

  const following = [];
  for (const [id, cents] of drawn) {
    const before = await rowById(db, 'commitments', id);
    following.push({ kind: COMMITMENT, before, values: { billed: before.billed + cents } });
  }
  return following;
}
