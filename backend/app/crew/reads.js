/** The crew list, the names that wait for a rate, and who was last on a site. */
import { sql } from 'kysely';

import { CREW_MEMBER, LIMITS } from '#rules';

import { findProject } from '../access/projects.js';
import { isInBooks } from '../books/leftovers.js';
import { findOfKind } from '../books/records.js';
import { pageOf } from '../http/paging.js';
import { IS_UNPRICED } from './rates.js';

/** Today's and the day's before, whichever the form asks about. */
const DAYS_OF_CREW = 2;

export const readMember = (call, id) => findOfKind(call, CREW_MEMBER, id);

export function listCrew({ db, member, query }) {
  const crew = db.selectFrom('crew').selectAll().where('companyId', '=', member.companyId);
  return pageOf(crew, query, { keys: ['nameKey', 'id'], direction: 'asc' });
}

export function listUnpriced({ db, member, query }) {
  const names = db
    .selectFrom('costs')
    .select(['nameKey', sql`min("workerName")`.as('name'), sql`min(date)`.as('since')])
    .select(sql`cast(sum("hoursTenThousandths") as bigint)`.as('hours'))
    .where('companyId', '=', member.companyId)
    .where(IS_UNPRICED)
    .where(isInBooks('costs'))
    .groupBy('nameKey');
  return pageOf(names, query, { keys: ['nameKey'], direction: 'asc' });
}

/** The timesheets of a site's last days that have any, from its reports and from the office alike. */
export async function listSiteHours(call) {
  const { id } = await findProject(call, call.params.id);
  const timesheets = call.db
    .selectFrom('costs')
    .where((where) => where.and({ projectId: id, category: 'labour', kind: 'timesheet' }));
  const items = [];
  let earlier = timesheets;
  for (let days = 0; days < DAYS_OF_CREW; days += 1) {
    const last = await earlier.select('date').orderBy('date', 'desc').limit(1).executeTakeFirst();
    if (!last) break;
    const thatDay = timesheets.selectAll().where('date', '=', last.date).limit(LIMITS.crewLinesPerReport);
    items.push(...(await thatDay.orderBy('createdAt').orderBy('position').orderBy('nameKey').execute()));
    earlier = timesheets.where('date', '<', last.date);
  }
  return { items, next: null };
}
