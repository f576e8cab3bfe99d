/**
 * Which jobs need the owner, and why. docs/dashboard.md gives each reason in words.
 *
 * A job is a project with its `projectFigures` and `outlook`, in cents. Its facts are `today`, and:
 *   lastMonthsOutlook   `{ profit, marginPct }` as the outlook stood when last month ended, if it has moved since
 *   recentProduction    the production value of the running month
 *   isUnmanned          the firm has field workers, and none is assigned to it
 *   isInvoicedHere      the firm writes its invoices in the app
 *   problems, overdue   its unseen problems, newest first, and what is overdue on its invoices
 */
import { isFarAheadOfWork, spentAheadOfWork } from './budgets.js';
import { daysBetween } from './calendar.js';
import { scaleHalfUp } from './exact.js';

const MARGIN_FALL_POINTS = 2;
const SILENT_DAYS = 7;
const MANNED_DAYS_AHEAD = 7;
/** A job starts slowly, so its pace says little before this share of its time has gone. */
const PACE_FROM_PCT = 25;
/** At its pace the job must take this much longer than planned. */
const PACE_SLACK_PCT = 15;
const SMALLEST_BILL_PCT = 1;

const isDone = ({ progressPct }) => progressPct >= 100;
const workLeft = ({ contractValue, productionValue }) => Math.max(0, contractValue - productionValue);

function cost({ outlook, contractValue, expenses, budget, progressPct }) {
  if (!outlook) return null;
  const overrun = outlook.headingOverBudget ? outlook.budgetDifference : 0;
  const loss = contractValue > 0 ? -outlook.profit : 0;
  if (loss > 0) return { reason: 'loss', atStake: Math.max(loss, overrun), loss, overrun };
  const isOver = budget > 0 && expenses > budget;
  if (overrun > 0) return { reason: isOver ? 'over_budget' : 'heading_over', atStake: overrun };
  const spending = { spent: expenses, budget, progressPct };
  return (
    isFarAheadOfWork(spending) && { reason: 'spent_ahead', atStake: spentAheadOfWork(spending), progressPct }
  );
}

/** Extra work at a thin margin lowers the percentage and loses nothing, so the profit must have fallen too. */
function marginFell({ outlook }, { lastMonthsOutlook: before }) {
  const [fromPct, toPct] = [before, outlook].map((each) => each?.marginPct ?? null);
  if (fromPct === null || toPct === null) return null;
  const atStake = before.profit - outlook.profit;
  const hasFallen = Math.round((fromPct - toPct) * 100) >= MARGIN_FALL_POINTS * 100;
  return hasFallen && atStake > 0 && { reason: 'margin_fell', atStake, fromPct, toPct };
}

const pendingChange = ({ outlook }) =>
  outlook?.pendingCost > 0 && { reason: 'pending_change', atStake: outlook.pendingCost };

function lateness(job, { today }) {
  const { startDate, plannedEnd, progressPct } = job;
  if (!plannedEnd || isDone(job)) return null;
  const days = daysBetween(plannedEnd, today);
  if (days > 0) return { reason: 'late', atStake: workLeft(job), days, progressPct };

  const timePct = Math.floor(
    (daysBetween(startDate, today) * 100) / (daysBetween(startDate, plannedEnd) + 1),
  );
  if (timePct < PACE_FROM_PCT || progressPct * (100 + PACE_SLACK_PCT) >= timePct * 100) return null;
  const atStake = job.contractValue - scaleHalfUp(job.productionValue, 100, timePct);
  return { reason: 'heading_late', atStake: Math.max(0, atStake), progressPct, timePct, date: plannedEnd };
}

function silence(job, { today }) {
  const days = daysBetween(job.lastReportDate ?? job.startDate, today);
  return days >= SILENT_DAYS && !isDone(job) && { reason: 'no_report', atStake: 0, days };
}

function nobodyAssigned(job, { today, isUnmanned }) {
  const isUnderWay = daysBetween(today, job.startDate) <= MANNED_DAYS_AHEAD && !isDone(job);
  return isUnmanned && isUnderWay && { reason: 'unassigned', atStake: 0 };
}

function problem(_job, { problems }) {
  if (problems.length === 0) return null;
  const [{ id: reportId, note, authorName, date }] = problems;
  return { reason: 'problem', atStake: 0, count: problems.length, reportId, note, authorName, date };
}

const unpriced = ({ unpricedHours }) =>
  unpricedHours > 0 && { reason: 'unpriced_hours', atStake: 0, unpricedHours };

/** Builders bill by the month, so the running month's work waits, unless the job is finished. */
function workToBill(job, { isInvoicedHere, recentProduction }) {
  if (!isInvoicedHere || job.status === 'archived') return null;
  const isFinished = job.status !== 'active' || isDone(job);
  const due = job.unbilled - (isFinished ? 0 : Math.max(0, recentProduction));
  const isWorthIt = isFinished || due * 100 >= job.contractValue * SMALLEST_BILL_PCT;
  return due > 0 && isWorthIt && { reason: 'to_bill', atStake: job.unbilled };
}

const overdueInvoices = (_job, { overdue }) => overdue > 0 && { reason: 'overdue', atStake: overdue };

// Where as much is at stake, the earlier one comes first.
const OF_ANY_JOB = [problem, overdueInvoices, workToBill, unpriced];
const OF_ACTIVE_JOB = [cost, pendingChange, marginFell, lateness, ...OF_ANY_JOB, nobodyAssigned, silence];

const byStake = (a, b) => b.atStake - a.atStake;
const hasProblem = ({ reasons }) => reasons.some(({ reason }) => reason === 'problem');

/** One row for each job that has a reason, the largest sum at stake first. Sums overlap, so a job's is its largest. */
export function needsAttention(jobs, factsOf) {
  const rows = jobs.flatMap((job) => {
    const checks = job.status === 'active' ? OF_ACTIVE_JOB : OF_ANY_JOB;
    const facts = factsOf(job);
    const reasons = checks
      .map((check) => check(job, facts))
      .filter(Boolean)
      .sort(byStake);
    return reasons.length > 0 ? [{ id: job.id, name: job.name, atStake: reasons[0].atStake, reasons }] : [];
  });
  return rows.sort((a, b) => byStake(a, b) || hasProblem(b) - hasProblem(a));
}
