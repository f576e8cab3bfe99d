/** Gathers what the rule for attention needs beyond a project's figures. */
import { monthOf, needsAttention, sumOf } from '#rules';

import { monthOfLastChange } from '../books/outlookMonths.js';
import { overdueByProject } from '../cash/reads.js';
import { prepared } from '../database/queries.js';
import { unseenProblemsOf } from '../reports/problems.js';
import { totalsOf } from './figures.js';

const selectManning = prepared((db, $) =>
  db
    .selectFrom('memberships')
    .leftJoin('assignments', 'assignments.userId', 'memberships.userId')
    .select(['projectId', 'role'])
    .distinct()
    .where('companyId', '=', $.companyId),
);

/** Gives a function that says of a project's id whether the firm has field workers and none is assigned to it. */
async function unmannedIn(db, companyId) {
  const rows = await selectManning(db, { companyId });
  const hasWorkers = rows.some(({ role }) => role === 'field');
  const manned = new Set(rows.map(({ projectId }) => projectId));
  return (projectId) => hasWorkers && !manned.has(projectId);
}

export async function readAttention(call, jobs, today) {
  const { db, member } = call;
  const month = monthOf(today);
  const isUnmanned = await unmannedIn(db, member.companyId);
  const problemsOf = await unseenProblemsOf(db, member.companyId);
  const overdue = await overdueByProject(call, today);
  const [firm] = await totalsOf(db, member.companyId, 'all');

  const factsOf = (job) => ({
    today,
    lastMonthsOutlook: monthOfLastChange(job) >= month && job.said.findLast((said) => said.month < month),
    recentProduction: sumOf(job.months, ({ period, production }) => (period >= month ? production : 0)),
    problems: problemsOf(job.id),
    overdue: overdue.get(job.id),
    isUnmanned: isUnmanned(job.id),
    isInvoicedHere: firm?.billed > 0,
  });
  return needsAttention(jobs, factsOf);
}
