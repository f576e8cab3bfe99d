/** Why a figure looks impossible. Both functions take a project as the Overview or the dashboard answers it. */
import { toCents } from '../books/index.js';

function costOddity(cents) {
  if (cents < 0) return 'refunds_exceed';
  return cents === 0 && 'no_costs';
}

/** The causes that the outlook's own figures need beside them. */
export function outlookOddities({ outlook, contractValue, productionValue, expenses, committed }) {
  const cost = toCents(outlook.projectedCost);
  const isStatedFree = cost === 0 && !outlook.isResult && outlook.budgetDifference !== null;
  const hasCosts = toCents(expenses) !== 0;
  const ofResult = [
    toCents(productionValue) < toCents(contractValue) && 'not_all_done',
    toCents(committed) > 0 && 'orders_open',
  ];
  return [
    toCents(outlook.profit) > 0 && (isStatedFree && !hasCosts ? 'stated_free' : costOddity(cost)),
    !outlook.isResult && toCents(contractValue) === 0 && 'no_contract_value',
    ...(outlook.isResult ? ofResult : []),
  ].filter(Boolean);
}

/** The same for the forecast at this pace. */
export const paceOddities = ({ expenses, progressPct }) =>
  [costOddity(toCents(expenses)), progressPct > 100 && 'past_contract'].filter(Boolean);
