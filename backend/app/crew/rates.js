/** The rates at which crew lines are costed, and the hours that are waiting for one. */
import { sql } from 'kysely';

import { CREW_LINE, searchKey } from '#rules';

import { isInBooks } from '../books/leftovers.js';
import { withNames } from '../books/names.js';
import { rowsIn } from '../database/queries.js';

// Spelt out, since neither database uses a partial index for a parameter.
export const IS_UNPRICED = sql`"isUnpriced" = 1`;

/** The columns that cost a line at a member's rate, or at none. */
function rateOf({ hourlyRate = null, dayRate = null } = {}) {
  return { hourlyRate: hourlyRate ?? 0, dayRate, isUnpriced: Number((hourlyRate ?? dayRate) === null) };
}

/** Gives a function from one of these names to its line's `workerName` and rate. A former name becomes today's. */
export async function ratesFor({ db, company }, names) {
  const crew = db.selectFrom('crew').selectAll().where('companyId', '=', company.id);
  const keys = names.map(searchKey);
  const [listed, renamed] = [await rowsIn(crew, 'nameKey', keys), await rowsIn(crew, 'formerKey', keys)];
  return (workerName) => {
    const key = searchKey(workerName);
    const member = listed.find((each) => each.nameKey === key);
    const former = member ? undefined : renamed.find((each) => each.formerKey === key);
    return { workerName: former?.name ?? workerName, ...rateOf(member ?? former) };
  };
}

/**
 * The changes that give a member's name and rate to the hours waiting under any of these keys. A finalized stage's
 * figures must not move, so its hours are priced on the project, as those that arrive late are.
 */
export async function waitingHoursOf({ db, company }, member, keys) {
  const waiting = withNames(db, 'costs')
    .where('costs.companyId', '=', company.id)
    .where(IS_UNPRICED)
    .where(isInBooks('costs'));
  const rate = rateOf(member);
  const costsMoney = (rate.dayRate ?? rate.hourlyRate) > 0;
  return (await rowsIn(waiting, 'nameKey', keys))
    .filter((line) => !rate.isUnpriced || line.nameKey !== searchKey(member.name))
    .map((line) => {
      const stageId = costsMoney && line.stageStatus === 'finalized' ? null : line.stageId;
      return {
        kind: CREW_LINE,
        before: line,
        values: { ...rate, workerName: member.name, stageId },
        isUnlisted: true,
      };
    });
}
