/** Sorts a stage's spending into what says something about its pace, and what has a known cause. */
import { sumOf } from '../books/index.js';
import { atPct, shareOf, within } from './shares.js';

/** An open stage with less than this share of the budget for its work done booked is waiting for bills. */
const MISSING_BELOW_PCT = 50;

/**
 * Spending ahead of the work is first put down to the stage's extras and to bills on its orders, whose price is
 * known. Spending that lags is first put down to open orders. So a bill within its order's price changes nothing.
 */
function bookedOf({ spent, committed, drawn, approvedCost, pendingCost, finalized, earned }) {
  const lowest = spent - approvedCost - pendingCost - (finalized ? 0 : drawn);
  return within(earned, lowest, spent + committed);
}

const gapOf = ({ finalized, earned, booked }) =>
  !finalized && earned > 0 && booked * 100 < earned * MISSING_BELOW_PCT ? earned - booked : 0;

/**
 * Adds to each stage what it has `earned` (the plan for its work done), what is `booked` against that, and the `gap`
 * between them where bills look missing. Costs with no stage are first taken to be those bills, so that they are not
 * counted twice: each stage gets its `cover`, and the answer is the part of them that is left.
 */
export function weighEvidence(stages, unstagedSpent) {
  for (const stage of stages) {
    stage.earned = atPct(stage.planned, stage.progressPct);
    stage.booked = bookedOf(stage);
    stage.gap = gapOf(stage);
  }
  let gapsLeft = sumOf(stages, (stage) => stage.gap);
  let coverLeft = within(unstagedSpent, 0, gapsLeft);
  const uncovered = unstagedSpent - coverLeft;
  for (const stage of stages) {
    stage.cover = shareOf(coverLeft, stage.gap, gapsLeft);
    gapsLeft -= stage.gap;
    coverLeft -= stage.cover;
    stage.booked += stage.cover;
    stage.gap = gapOf(stage);
  }
  return uncovered;
}
