/** Reads what the outlook needs beyond the running totals, and puts a project in the form that it takes. */
import { sql } from 'kysely';

import { sumOf } from '#rules';
import { isInBooks } from '../books/leftovers.js';
import { prepared } from '../database/queries.js';

/**
 * Work on a change has begun once its stage has progress, a cost or an order. A stage of the contract has those
 * anyway, so there they count only from the change's day.
 */
const SINCE = sql`case when "hasOwnStage" = 1 then '' else "changeOrders".date end`;
const hasRecords = (table) =>
  sql`exists (select 1 from ${sql.table(table)} as record
    where record."stageId" = "changeOrders"."stageId" and record.date >= ${SINCE} and ${isInBooks(table, 'record')})`;
const HAS_PROGRESS = sql`exists (select 1 from stages
  where stages.id = "changeOrders"."stageId" and "progressPct" > 0 and "progressDate" >= ${SINCE})`;
const IS_BEGUN = sql`case when status <> 'pending' then 0
  when ${HAS_PROGRESS} or ${hasRecords('costs')} or ${hasRecords('commitments')} then 1 else 0 end`;

const selectChanges = prepared((db, $) =>
  db
    .selectFrom('changeOrders')
    .select(['projectId', 'stageId', 'price', 'cost', 'status', 'hasOwnStage', IS_BEGUN.as('isBegun')])
    .where((where) => where.and($)),
);

/** The change orders whose `column`, the company's or the project's, is `id`. */
export const changesOf = (db, column, id) => selectChanges(db, { [column]: id });

const stageOf = (row) => ({
  id: row.id,
  contractValue: row.contractValue,
  budget: row.budget,
  spent: row.spent,
  committed: row.committed,
  drawn: row.drawn,
  expectedCost: row.expectedCost,
  progressPct: row.progressPct,
  finalized: row.status === 'finalized',
});

/** The project and its stages are rows of `withTotals`, and `changes` its rows of `changesOf`. */
export const forOutlook = ({ status, contractValue, budget, spent }, stages, changes) => ({
  status,
  contractValue,
  budget,
  unstagedSpent: spent - sumOf(stages, (stage) => stage.spent),
  stages: stages.map(stageOf),
  changes,
});
