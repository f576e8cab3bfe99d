/** Why the margin at this pace and the outlook's are far apart. */
import maxBy from 'lodash/maxBy.js';

import { sumOf } from '../books/index.js';
import { atPct, shareOf } from './shares.js';

/** Margins that are no more points apart than this need no word. */
const CLOSE_POINTS = 3;

const budgetOf = (stage) => stage.planned + stage.approvedCost;
const earnedOf = (stage) => stage.earned + atPct(stage.approvedCost, stage.progressPct);
const aheadOf = (stage) => stage.spent + stage.cover - earnedOf(stage);
const overOf = (stage) => stage.projected - budgetOf(stage);

/** What a stage does to part the two, as a reason and the amount that its sentence names. */
function reasonOf(stage, effect) {
  const [ahead, over] = [aheadOf(stage), overOf(stage)];
  if (stage.unpaidAs) return ['unpaid_changes', over];
  if (effect > 0 && ahead > 0) {
    if (stage.progressPct === 0) return ['not_begun', ahead];
    return [stage.progressPct === 100 ? 'overrun_so_far' : 'spent_ahead', ahead];
  }
  if (effect < 0 && stage.basis === 'orders' && over > 0) return ['orders', over];
  if (stage.expectedCost !== null && !stage.finalized) return ['expected', over];
  if (effect < 0 && stage.pendingCost > 0) return ['unpaid_changes', stage.pendingCost];
  if (effect < 0 && ahead < 0) return [stage.finalized ? 'saving_so_far' : 'bills_to_come', ahead];
  return [null, 0];
}

/**
 * Each cause's `effect` is how far it puts the cost at this pace above the outlook's. The pace stretches whatever is
 * spent over the whole contract, and knows nothing else.
 */
function causesOf(
  { stages, reserve, unstagedWork, unstagedCost },
  { contractValue, production, unstagedSpent },
) {
  const stretched = (cents) => shareOf(cents, contractValue, production);
  const causes = new Map();
  function add(reason, amount, effect) {
    const cause = causes.get(reason) ?? { reason, amount: 0, effect: 0 };
    causes.set(reason, { reason, amount: cause.amount + amount, effect: cause.effect + effect });
  }

  for (const stage of stages) {
    const effect = stretched(aheadOf(stage)) - overOf(stage);
    add(...reasonOf(stage, effect), effect);
  }
  const uncovered = unstagedSpent - sumOf(stages, (stage) => stage.cover);
  const unstagedEffect = stretched(uncovered) - unstagedCost;
  if (unstagedEffect < 0 && reserve > 0) add('reserve', reserve, unstagedEffect);
  else add('no_stage', uncovered, unstagedEffect);

  const mix = stretched(sumOf(stages, earnedOf)) - sumOf(stages, budgetOf) - unstagedWork;
  const isPastContract = sumOf(stages, (stage) => stage.contractValue + stage.price) > contractValue;
  if (mix < 0 && isPastContract) add('past_contract', mix, mix);
  else add(mix > 0 ? 'richer_work_left' : 'leaner_work_left', mix, mix);
  return [...causes.values()];
}

/** The cause that does most to part the two, as `{ reason, amount }`, or null when they are close. */
export function paceGapOf(projection, project, pace) {
  const gap = pace ? pace.projectedCost - projection.projectedCost : 0;
  if (Math.abs(gap) * 100 <= project.contractValue * CLOSE_POINTS) return null;
  const causes = causesOf(projection, project).filter(
    ({ amount, effect }) => amount !== 0 && effect * gap > 0,
  );
  const { reason, amount } = maxBy(causes, ({ effect }) => Math.abs(effect)) ?? {
    reason: 'by_stage',
    amount: gap,
  };
  return { reason, amount: Math.abs(amount) };
}
