/** Money in and out. Sums come from the running totals; only what is overdue is read from the open records' index. */
import { billingPosition, productionValue, sumOf } from '#rules';

import { findProject, listScope } from '../access/projects.js';
import { withNames } from '../books/names.js';
import { withTotals } from '../books/totals.js';
import { costItems } from '../costs/reads.js';
import { groupedBy, prepared } from '../database/queries.js';
import { pageOf } from '../http/paging.js';
import { withTheirParts } from '../invoices/reads.js';

/** The company's rows that are in the sparse index on `column`, which holds the day on which each falls due. */
const openIn = (query, companyId, table, column) =>
  query.where(`${table}.companyId`, '=', companyId).where(column, 'is not', null);

/** Gives `(call, today)`, which gives cents by project id. */
function pastDueByProject({ table, column, amount }) {
  const select = prepared((db, $) =>
    openIn(db.selectFrom(table), $.companyId, table, column)
      .where(column, '<', $.today)
      .where('dueDate', 'is not', null)
      .select(['projectId', db.fn.sum(amount).as('cents')])
      .groupBy('projectId'),
  );
  return async ({ db, member: { companyId } }, today) =>
    new Map((await select(db, { companyId, today })).map(({ projectId, cents }) => [projectId, cents]));
}

/** An invoice with no due date is never overdue. */
export const overdueByProject = pastDueByProject({
  table: 'invoices',
  column: 'owedOn',
  amount: 'outstanding',
});

const billsOverdueByProject = pastDueByProject({ table: 'costs', column: 'payableOn', amount: 'counted' });

function positionsOf(projects, stages) {
  const stagesOf = groupedBy(stages, 'projectId');
  return projects.map((project) => ({
    ...project,
    ...billingPosition({ ...project, productionValue: sumOf(stagesOf(project.id), productionValue) }),
  }));
}

/** The dashboard's `cash` over these projects, which are rows of `withTotals`, each with its `billingPosition`. */
export async function readCash(call, { projects, today }) {
  const total = (figure) => sumOf(projects, (project) => project[figure]);
  const totalIn = (byProject) => sumOf(projects, ({ id }) => byProject.get(id) ?? 0);
  return {
    unbilled: total('unbilled'),
    overbilled: total('overbilled'),
    outstanding: total('unpaid'),
    overdue: totalIn(await overdueByProject(call, today)),
    retentionHeld: total('retentionHeld'),
    billsDue: total('payable'),
    billsOverdue: totalIn(await billsOverdueByProject(call, today)),
    committed: total('committed'),
  };
}

/** The projects that have any of this figure, the largest first, all on one page. */
export async function listShares(call, figure) {
  const { db, member, query } = call;
  if (query.projectId) await findProject(call, query.projectId);
  const all = withTotals(db, 'projects').where('companyId', '=', member.companyId).orderBy('createdAt');
  const projects = await (query.projectId ? all.where('id', '=', query.projectId) : all).execute();
  const stages = await db
    .selectFrom('stages')
    .select(['projectId', 'contractValue', 'progressPct'])
    .where('companyId', '=', member.companyId)
    .execute();
  const shares = positionsOf(projects, stages).map((project) => ({ ...project, amount: project[figure] }));
  return { items: shares.filter(({ amount }) => amount > 0).sort((a, b) => b.amount - a.amount), next: null };
}

async function soonestFirst(call, { table, column }, present) {
  const open = openIn(withNames(call.db, table), call.member.companyId, table, column).where(
    await listScope(call, table),
  );
  const order = { keys: [`${table}.${column}`, `${table}.id`], direction: 'asc' };
  return pageOf(open, call.query, order, (rows) => present(call.db, rows));
}

export const listOwed = (call) => soonestFirst(call, { table: 'invoices', column: 'owedOn' }, withTheirParts);

export const listBillsDue = (call) => soonestFirst(call, { table: 'costs', column: 'payableOn' }, costItems);
