/** Which cost rows a cost list filter selects, and what they add up to. */
import { sql } from 'kysely';
import memoize from 'lodash/memoize.js';

import { firstDayOf, lastDayOf, NO_STAGE, searchTerms } from '#rules';

import { inPlace, inScope, listInScope } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { prepared } from '../database/queries.js';

/** The one category in which each of these kinds counts. */
const CATEGORY_OF_KIND = { timesheet: 'labour', cost_line: 'site' };

/** Whether a column of search keys holds `word`, in which % and _ are ordinary characters. */
export const containsWord = (column, word) =>
  sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

/** A negative amount is a refund's; any other is found with either sign. */
function matches(where, { amounts, word, parts }) {
  return where.or([
    word ? containsWord('costs.searchText', word) : where.and(parts.map((part) => matches(where, part))),
    ...amounts.map((cents) => where(cents < 0 ? 'costs.counted' : 'costs.amount', '=', cents)),
  ]);
}

/** Runs `list(filter)` with the call's query as values for `ofCosts`. Refuses a project or stage that is not the company's. */
export function withCostFilter(call, list) {
  const { projectId, stageId, month, category, kind, cursor } = call.query;
  const hasNoStage = stageId === NO_STAGE;
  const filter = {
    hasNoStage,
    kind,
    category,
    // A category that follows from the rest of the filter is spelt out, because it has an index.
    categoryOfKind: CATEGORY_OF_KIND[kind],
    firstDay: month && firstDayOf(month),
    lastDay: month && lastDayOf(month),
    isLaterPage: Boolean(cursor),
  };
  const place = { projectId, stageId: hasNoStage ? undefined : stageId };
  return listInScope({ ...call, query: place }, (scope) => list({ ...scope, ...filter }));
}

function withinDays({ firstDay, lastDay, isLaterPage }) {
  // With a cursor the month's end must not be where the index is entered, or later pages take up to 8× as long.
  const dateUpTo = isLaterPage ? sql`costs.date || ''` : 'costs.date';
  return (where) =>
    where.and(firstDay ? [where('costs.date', '>=', firstDay), where(dateUpTo, '<=', lastDay)] : []);
}

/** The condition for the costs that a filter selects. */
export const ofCosts = (filter) => (where) => {
  const { companyId, hasNoStage, kind, firstDay } = filter;
  // Else the database would walk all of a company's costs in search of the few with no stage: 1 s for a million.
  const byNoIndex = hasNoStage && companyId;
  const conditions = [
    byNoIndex && sql`costs."companyId" || '' = ${companyId}`,
    inScope('costs', byNoIndex ? {} : filter)(where),
    // A cost line that has become an expense is listed as that expense.
    where('costs.expenseId', 'is', null),
    hasNoStage && where('costs.stageId', 'is', null),
    hasNoStage && where('costs.category', 'in', Object.values(CATEGORY_OF_KIND)),
    kind && where('costs.kind', '=', kind),
    firstDay && withinDays(filter)(where),
    firstDay && where('costs.isOpening', '=', 0),
    ...[filter.category, filter.categoryOfKind].map((each) => each && where('costs.category', '=', each)),
  ];
  return where.and(conditions.filter(Boolean));
};

/** Gives `scope`, the condition for the call's query, and `candidates`, a query for the rows that an index alone cannot rule out. */
export async function costScope(call) {
  const { db, member, query } = call;
  const filter = await withCostFilter(call, (each) => each);
  const terms = query.q
    ? searchTerms(query.q, (await rowById(db, 'companies', member.companyId)).currency)
    : [];
  const scope = (where) => where.and([ofCosts(filter)(where), ...terms.map((term) => matches(where, term))]);
  const indexed =
    filter.hasNoStage && filter.companyId
      ? (where) => where('costs.stageId', 'is', null)
      : inPlace('costs', filter);
  return { scope, candidates: db.selectFrom('costs').where(indexed).where(withinDays(filter)) };
}

/** What the running totals of one scope hold for a kind and a category, either of which may be left open. */
function measureOf({ kind, category }) {
  const column = (name) => sql.ref(`totals.${name}`);
  const all = column(category ?? 'expenses');
  const ofKind = (name, measure) =>
    !category || category === CATEGORY_OF_KIND[name] ? column(measure) : sql`0`;
  const [timesheets, lines] = [ofKind('timesheet', 'timesheets'), ofKind('cost_line', 'site')];
  return (
    { timesheet: timesheets, cost_line: lines, expense: sql`${all} - ${timesheets} - ${lines}` }[kind] ?? all
  );
}

export async function sumUp(query, expression) {
  return Number((await query.select(sql`coalesce(sum(${expression}), 0)`.as('sum')).executeTakeFirst()).sum);
}

const totalOfScope = memoize(
  (filter) =>
    prepared((db, $) =>
      db
        .selectFrom('totals')
        .select(sql`${measureOf(filter)}`.as('total'))
        .where((where) => where.and({ scopeId: $.scopeId, span: $.span, period: $.period })),
    ),
  ({ kind, category }) => `${kind} ${category}`,
);

/** The total of any filter but a search, in cents, from the running totals. */
export async function costTotal({ db, member, query }) {
  const { projectId, stageId, month, kind, category } = query;
  const inPeriod = { span: month ? 'month' : 'all', period: month ?? '' };
  const totalOf = async (scopeId) =>
    (await totalOfScope({ kind, category })(db, { scopeId, ...inPeriod }))[0]?.total ?? 0;
  if (!stageId) return totalOf(projectId ?? member.companyId);

  const stages = db
    .selectFrom('stages')
    .select('id')
    .where(projectId ? 'projectId' : 'companyId', '=', projectId ?? member.companyId);
  const totals = db.selectFrom('totals').where((where) => where.and(inPeriod));
  const totalOn = (scopeIds) => sumUp(totals.where('scopeId', 'in', scopeIds), measureOf(query));
  if (stageId !== NO_STAGE) return totalOn(stages.where('id', '=', stageId));
  return (await totalOf(projectId ?? member.companyId)) - (await totalOn(stages));
}
