/** A stage's budget, spending and open orders in cents, as the rules take them. */
import { toCents } from '#rules';

// A stage that an earlier release cached has no `committed`.
export const spendingOf = ({ budget, spent, committed = '0.00' }) => ({
  budget: toCents(budget),
  spent: toCents(spent),
  committed: toCents(committed),
});
