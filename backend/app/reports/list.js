/** A page of reports. A search finds its ids first, outside the snapshot, so that other requests can run meanwhile. */
import { LIMITS, sumOf } from '#rules';

import { inScope, scopeOfList } from '../access/projects.js';
import { batchesOf, isPostgres } from '../database/queries.js';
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

const pageOfReports = preparedPages((db, { workerId, ...filter }, paged) => {
  if (!workerId || !isPostgres(db)) return listed(db, { workerId, ...filter }).selectAll();
  // SQLite finds this way by itself: a page from each of the worker's sites, and not all their reports.
  const ofSite = listed(db, filter).whereRef('reports.projectId', '=', 'assignments.projectId').selectAll();
  return db
    .selectFrom('assignments')
    .innerJoinLateral(paged(ofSite).as('reports'), (join) => join.onTrue())
    .where('userId', '=', workerId)
    .selectAll('reports');
}, order);

/** A page of the usual size is always whole. A longer one ends early once it holds many lines. */
async function withTheirLines(call, rows) {
  const reports = [];
  for (const batch of batchesOf(rows, LIMITS.pageSize)) {
    reports.push(...(await withLines(call, batch)));
    const lineCount = sumOf(
      reports,
      ({ progress, crew, costs }) => progress.length + crew.length + costs.length,
    );
    if (lineCount >= LIMITS.linesPerPage) break;
  }
  return reports;
}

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
    const present = (rows) => withTheirLines({ ...call, db }, rows);
    return ids
      ? pageOf(listed(db, filter).where('id', 'in', ids).selectAll(), query, order, present)
      : pageOfReports({ db, query }, filter, present);
  });
}
