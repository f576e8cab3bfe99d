/** The app stops an invoice at the stage's unbilled work; the server only at its contract value. */
import { invoiceCapProblem, invoiceShare, toCents } from '#rules';

/** Marking an invoice as paid must work even when the stage's progress has been lowered since it was sent. */
export const billsAnew = (wanted, stored) =>
  wanted.amount !== stored?.amount ||
  wanted.stageId !== stored.stageId ||
  (stored.status === 'draft' && wanted.status !== 'draft');

/** Why the invoice can't be saved as `wanted`, or null. `stored` is how it stands now, unless it is new. */
export function capProblemOf(wanted, stages, stored) {
  const stage = stages.find(({ id }) => id === wanted.stageId);
  if (!stage || !billsAnew(wanted, stored)) return null;
  const own = stored?.stageId === stage.id && invoiceShare({ ...stored, amount: toCents(stored.amount) });
  return invoiceCapProblem({
    amount: toCents(wanted.amount),
    contractValue: toCents(stage.contractValue),
    productionValue: toCents(stage.productionValue),
    billed: toCents(stage.billed) - (own ? own.billed : 0),
  });
}
