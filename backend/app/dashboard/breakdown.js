/** The drill-down. Every level is read from the same totals, so it adds up to the one above to the cent. */
import { sql } from 'kysely';
import orderBy from 'lodash/orderBy.js';

import { firstDayOf, lastDayOf, NO_STAGE } from '#rules';

import { findProject, findStageOf } from '../access/projects.js';
import { prepared } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { figuresOf, figuresWithNoStage, hasFigures, placesIn, totalsOf } from './figures.js';

const figuresInMonth = async (db, scopeId, month) =>
  figuresOf((await totalsOf(db, scopeId, 'month', { from: month, to: month }))[0]);

/** A bill and its refund add up to nothing, and are still there to be seen. So are progress and its correction. */
function holdsRecords({ firstDay, lastDay, projectId }) {
  const inMonth = sql`record.date between ${firstDay} and ${lastDay} and record."isOpening" = 0`;
  const [ofCost, ofStage] = projectId
    ? ['record.stageId', 'stages.id']
    : ['record.projectId', 'stages.projectId'];
  return sql`case when totals.production <> 0 or totals.expenses <> 0
    or exists (select 1 from costs as record where ${sql.ref(ofCost)} = place.id and ${inMonth})
    or exists (select 1 from stages join progress as record on record."stageId" = stages.id
      where ${sql.ref(ofStage)} = place.id and "progressDate" >= ${firstDay} and ${inMonth} and "fromPct" <> "newPct")
    then 1 else 0 end`;
}

const selectParts = prepared((db, $) =>
  placesIn(db, $)
    .leftJoin('totals', (join) =>
      join.onRef('scopeId', '=', 'place.id').on('span', '=', 'month').on('period', '=', $.month),
    )
    .select(['place.id', 'place.name', 'totals.production', 'totals.expenses'])
    .select(holdsRecords($).as('hasRecords'))
    .orderBy('place.id'),
);

const selectCostWithNoStage = prepared((db, $) =>
  db
    .selectFrom('costs')
    .select('id')
    .where('projectId', '=', $.projectId)
    .where((where) => where.between('date', $.firstDay, $.lastDay))
    .where('stageId', 'is', null)
    .limit(sql.lit(1)),
);

/** The projects or stages with records in the month, worst first. Costs with no stage are a part with no id. */
async function partsOf({ db, member: { companyId } }, { month, projectId }, totals) {
  const filter = { companyId, projectId, month, firstDay: firstDayOf(month), lastDay: lastDayOf(month) };
  const parts = (await selectParts(db, filter)).map((row) => Object.assign(row, figuresOf(row)));
  const hasRecords = projectId && (await selectCostWithNoStage(db, filter)).length > 0;
  return [...parts, { id: null, name: null, hasRecords, ...figuresWithNoStage(totals, parts) }]
    .filter((part) => part.hasRecords || hasFigures(part))
    .sort((a, b) => a.netProfit - b.netProfit);
}

/** The steps in a stage's progress that fell in the month, latest first. */
const selectProgress = prepared((db, $) =>
  db
    .selectFrom('progress')
    .leftJoin('reports', 'reports.id', 'progress.reportId')
    .leftJoin('users', 'users.id', 'reports.createdBy')
    .select(['progress.id', 'progress.date', 'reportId', 'fromPct', 'newPct', 'production', 'notes'])
    .select('users.displayName as authorName')
    .where('stageId', '=', $.stageId)
    .where('progress.date', '>=', $.firstDay)
    .where('progress.date', '<=', $.lastDay)
    .where('progress.isOpening', '=', 0)
    .whereRef('fromPct', '!=', 'newPct')
    .orderBy('progress.date', 'desc')
    .orderBy('progress.createdAt', 'desc')
    .orderBy('progress.id', 'desc'),
);

/** The change orders that were approved in the month on work already done. */
const selectApprovals = prepared((db, $) =>
  db
    .selectFrom('changeOrders')
    .select(['id', 'approvedOn as date', 'title as changeTitle', 'production'])
    .where('stageId', '=', $.stageId)
    .where((where) => where.between('approvedOn', $.firstDay, $.lastDay))
    .where('production', '!=', 0)
    .orderBy('id'),
);

/** A stage's costs are in `GET /costs`, under the same month, project and stage. */
export async function readBreakdown(call) {
  const { db, member, query } = call;
  const { month, projectId, stageId } = query;
  if (projectId) await findProject(call, projectId);
  else if (stageId) throw new Refusal('required', { field: 'projectId' });

  if (stageId && stageId !== NO_STAGE) {
    await findStageOf(call, query);
    const totals = await figuresInMonth(db, stageId, month);
    const place = { stageId, firstDay: firstDayOf(month), lastDay: lastDayOf(month) };
    const steps = [...(await selectProgress(db, place)), ...(await selectApprovals(db, place))];
    return { month, totals, progress: orderBy(steps, 'date', 'desc') };
  }
  const totals = await figuresInMonth(db, projectId ?? member.companyId, month);
  const parts = await partsOf(call, query, totals);
  if (!stageId) return { month, totals, parts };
  const stages = parts.filter((part) => part.id);
  return { month, totals: figuresWithNoStage(totals, stages), progress: [] };
}
