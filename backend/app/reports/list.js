/** A page of reports. A search finds its ids first, outside the snapshot, so that other requests can run meanwhile. */
import { inScope, scopeOfList } from '../access/projects.js';
import { inSnapshot } from '../database/transactions.js';
import { newestFirst, pageOf, preparedPages } from '../http/paging.js';
import { ofProblems, searchReports, withinDays } from './filters.js';
import { withLines } from './reads.js';

const order = newestFirst('reports');

const listed = (db, filter) =>
  db
    .selectFrom('reports')
    .where(inScope('reports', filter))
    .where(withinDays(filter))
    .where(ofProblems(filter));

const pageOfReports = preparedPages((db, $) => listed(db, $).selectAll(), order);

export async function listReports(call) {
  const { query } = call;
  const filter = {
    ...(await scopeOfList(call)),
    from: query.from,
    to: query.to,
    problem: Boolean(query.problem),
  };
  const ids = query.q && (await searchReports(call, listed(call.db, filter)));
  if (ids?.length === 0) return { items: [], next: null };
  return inSnapshot(call.db, (db) => {
    const present = (rows) => withLines({ ...call, db }, rows);
    return ids
      ? pageOf(listed(db, filter).where('id', 'in', ids).selectAll(), query, order, present)
      : pageOfReports({ db, query }, filter, present);
  });
}
