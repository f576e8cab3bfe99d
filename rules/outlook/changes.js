/** Change orders, as the outlook counts them. Each is `{ stageId, price, cost, status, hasOwnStage, isBegun }`. */
import { sumOf } from '../books/index.js';

function totalOf(changes, status) {
  const counted = changes.filter((change) => change.status === status);
  return { price: sumOf(counted, ({ price }) => price), cost: sumOf(counted, ({ cost }) => cost) };
}

/** `contractValue` is the project's, which holds the approved changes. */
export function changeFigures(contractValue, changes) {
  const approvedChanges = totalOf(changes, 'approved');
  return {
    originalContractValue: contractValue - approvedChanges.price,
    approvedChanges,
    pendingChanges: totalOf(changes, 'pending'),
  };
}

export const NO_EXTRAS = { price: 0, approvedCost: 0, pendingCost: 0, unpaidAs: null };

/**
 * By stage id, the work that changes add. A reduction is no extra: once approved it is simply a smaller stage, and
 * until then it saves nothing. `unpaidAs` is the status of a stage's own change while that is not approved.
 */
export function extrasByStage(changes) {
  const byStage = new Map();
  for (const { stageId, price, cost, status, hasOwnStage, isBegun } of changes) {
    const extras = byStage.get(stageId) ?? { ...NO_EXTRAS };
    if (status === 'approved') {
      extras.price += Math.max(0, price);
      extras.approvedCost += Math.max(0, cost);
    } else if (hasOwnStage) extras.unpaidAs = status;
    if (status === 'pending' && isBegun) extras.pendingCost += Math.max(0, cost);
    byStage.set(stageId, extras);
  }
  return byStage;
}
