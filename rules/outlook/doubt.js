/** How sure the outlook is: its likely range, and whether it warns. */
import { sumOf } from '../books/index.js';
import { atPct } from './shares.js';

const WORK_LEFT_DOUBT_PCT = 10;
const OPEN_COST_DOUBT_PCT = 2;
const WARNING_SLACK_PCT = 2;

/** `floor` is what is spent and committed. */
export function likelyRange({ stages, unstagedWork, projectedCost }, floor) {
  const settled = sumOf(stages, (stage) => (stage.finalized ? stage.spent : 0));
  const workLeft = unstagedWork + sumOf(stages, (stage) => stage.planned - stage.earned);
  const doubt =
    atPct(workLeft, WORK_LEFT_DOUBT_PCT) + atPct(Math.abs(projectedCost - settled), OPEN_COST_DOUBT_PCT);
  return {
    low: Math.max(floor, projectedCost - doubt - sumOf(stages, (stage) => stage.toCome)),
    high: projectedCost + doubt + sumOf(stages, (stage) => stage.gap - stage.toCome),
  };
}

/** An estimate must pass the budget by some slack. An overrun that is spent or signed for needs none. */
export function isHeadingOver({ stages, hasBudget, plannedCost, projectedCost }, floor) {
  if (!hasBudget || projectedCost <= plannedCost) return false;
  const isSignedFor = stages.some(
    (stage) => stage.basis === 'orders' && stage.projected > stage.planned + stage.approvedCost,
  );
  return floor > plannedCost || isSignedFor || projectedCost > atPct(plannedCost, 100 + WARNING_SLACK_PCT);
}
