/** What the list of reports can be narrowed by: days, problems, and words. */
import { sql } from 'kysely';

import { DAY_RANGE, fieldRules, LIMITS, searchKey, searchWords } from '#rules';

import { containsWord } from '../costs/selection.js';
import { newestFirst, slicesOf, sortedBy } from '../http/paging.js';

const { choice, optional, text } = fieldRules;

export const SEARCH_SLICE_REPORTS = 2000;

export const reportFilters = { ...DAY_RANGE, problem: optional(choice(['true'])), q: optional(text()) };

export const withinDays =
  ({ from, to }) =>
  (where) =>
    where.and(
      [from && where('reports.date', '>=', from), to && where('reports.date', '<=', to)].filter(Boolean),
    );

/** Only a condition that is spelt out is matched with the index of problems. */
export const ofProblems =
  ({ problem }) =>
  (where) =>
    where.and(problem ? [where('problem', '=', sql.lit(1))] : []);

/** Each word must be in the report's own text, or in the name of its site or its author. */
async function hasWords({ db, member, query }) {
  const sites = await db
    .selectFrom('projects')
    .select(['id', 'name'])
    .where('companyId', '=', member.companyId)
    .execute();
  const authors = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName as name'])
    .where('companyId', '=', member.companyId)
    .execute();
  const named = (column, rows, word) => {
    const ids = rows.filter(({ name }) => searchKey(name).includes(word)).map(({ id }) => sql.lit(id));
    return ids.length > 0 ? [sql`${sql.ref(column)} in (${sql.join(ids)})`] : [];
  };
  const matches = searchWords(query.q).map((word) => [
    containsWord('reports.searchText', word),
    ...named('reports.projectId', sites, word),
    ...named('reports.createdBy', authors, word),
  ]);
  return (where) => where.and(matches.map((ways) => where.or(ways)));
}

/** The ids of a page of `reports` that match the search, and of one more. It takes them a slice at a time. */
export async function searchReports(call, reports) {
  const { limit, cursor } = call.query;
  const order = newestFirst('reports');
  const matches = sortedBy(reports.select('id').where(await hasWords(call)), order);
  const wanted = (limit ?? LIMITS.pageSize) + 1;
  const ids = [];
  for await (const slice of slicesOf(reports, order, { size: SEARCH_SLICE_REPORTS, cursor })) {
    const found = await matches
      .where(slice)
      .limit(wanted - ids.length)
      .execute();
    if (ids.push(...found.map(({ id }) => id)) === wanted) break;
  }
  return ids;
}
