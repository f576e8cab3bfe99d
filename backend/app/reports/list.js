/** A page of reports. A search finds its ids first, outside the snapshot, so that other requests can run meanwhile. */
import { listScope } from '../access/projects.js';
import { inSnapshot } from '../database/transactions.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { ofProblems, searchReports, withinDays } from './filters.js';
import { withLines } from './reads.js';

export async function listReports(call) {
  const { query } = call;
  const conditions = [await listScope(call, 'reports'), withinDays(query), ofProblems(query)];
  const listedIn = (db) =>
    conditions.reduce((reports, condition) => reports.where(condition), db.selectFrom('reports'));
  const ids = query.q && (await searchReports(call, listedIn(call.db)));
  if (ids?.length === 0) return { items: [], next: null };
  return inSnapshot(call.db, (db) => {
    const reports = ids ? listedIn(db).where('id', 'in', ids) : listedIn(db);
    return pageOf(reports.selectAll(), query, newestFirst('reports'), (rows) =>
      withLines({ ...call, db }, rows),
    );
  });
}
