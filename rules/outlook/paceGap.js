/** Why the margin at this pace and the outlook's are far apart. */
import { sumOf } from '../books/index.js';
import { atPct, shareOf } from './shares.js';

/** Margins that are no more points apart than this need no word. */
const CLOSE_POINTS = 3;

/**
 * Each cause has the `amount` that its sentence names, and its `effect`: how far it puts the cost at this pace above
 * the outlook's. The pace stretches whatever is spent over the whole contract, and knows nothing else.
 */
function causesOf({ stages, plannedCost, reserve }, { contractValue, production, unstagedSpent }) {
  const stretched = (cents) => shareOf(cents, contractValue, production);
  const total = (isCounted, pick) => sumOf(stages.filter(isCounted), pick);
  const earnedOf = (stage) => stage.earned + atPct(stage.approvedCost, stage.progressPct);
  const aheadOf = (stage) => stage.spent + stage.cover - earnedOf(stage);
  const overOf = (stage) => stage.projected - stage.planned - stage.approvedCost;
  const effectOf = (stage) => stretched(aheadOf(stage)) - overOf(stage);

  /** Stages whose spending so far misleads the pace. */
  const spending = (reason, isCounted) => ({
    reason,
    amount: Math.abs(total(isCounted, aheadOf)),
    effect: total(isCounted, effectOf),
  });
  /** Stages of which the outlook knows more than their spending shows. */
  const known = (reason, isCounted) => ({
    reason,
    amount: Math.abs(total(isCounted, overOf)),
    effect: total(isCounted, effectOf),
  });
  const isOrdered = (stage) => stage.basis === 'orders' && overOf(stage) > 0;
  const isPlain = (stage) => !stage.unpaidAs && !isOrdered(stage) && stage.basis !== 'expected';
  const isAhead = (stage) => !stage.unpaidAs && aheadOf(stage) > 0 && effectOf(stage) > 0;
  const isBehind = (stage) => isPlain(stage) && aheadOf(stage) < 0;
  const pending = total(
    (stage) => !stage.unpaidAs,
    (stage) => stage.pendingCost,
  );
  const uncovered = unstagedSpent - sumOf(stages, (stage) => stage.cover);
  const mix = stretched(sumOf(stages, earnedOf)) + reserve - plannedCost;

  return [
    spending('not_begun', (stage) => isAhead(stage) && stage.progressPct === 0),
    spending('spent_ahead', (stage) => isAhead(stage) && stage.progressPct > 0 && stage.progressPct < 100),
    spending('overrun_so_far', (stage) => isAhead(stage) && stage.progressPct === 100),
    spending('bills_to_come', (stage) => isBehind(stage) && !stage.finalized),
    spending('saving_so_far', (stage) => isBehind(stage) && stage.finalized),
    known('orders', (stage) => !stage.unpaidAs && !isAhead(stage) && isOrdered(stage)),
    known('unpaid_changes', (stage) => stage.unpaidAs),
    known('expected', (stage) => !stage.unpaidAs && !isAhead(stage) && stage.basis === 'expected'),
    { reason: 'unpaid_changes', amount: pending, effect: -pending },
    { reason: 'no_stage', amount: uncovered, effect: uncovered > 0 ? stretched(uncovered) - reserve : 0 },
    { reason: 'reserve', amount: reserve, effect: uncovered > 0 ? 0 : -reserve },
    { reason: mix > 0 ? 'richer_work_left' : 'leaner_work_left', amount: Math.abs(mix), effect: mix },
  ];
}

/** The cause that does most to part the two, as `{ reason, amount }`, or null when they are close. */
export function paceGapOf(projection, project, pace) {
  const gap = pace ? pace.projectedCost - projection.projectedCost : 0;
  if (Math.abs(gap) * 100 <= project.contractValue * CLOSE_POINTS) return null;
  const side = Math.sign(gap);
  const [{ reason, amount }] = causesOf(projection, project).sort((a, b) => (b.effect - a.effect) * side);
  return { reason, amount };
}
