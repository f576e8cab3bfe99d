/** A company's currency is final from its first money record on. */
import { updateRow } from '../database/queries.js';
import { hintManagers } from '../hints.js';

export async function lockCurrency(call) {
  if (call.company.currencyLocked) return;
  call.company.currencyLocked = 1;
  await updateRow(call.db, 'companies', call.company.id, { currencyLocked: 1 });
  hintManagers(call);
}

/** A project or a stage is a money record once it has a contract value or a budget. */
export async function lockCurrencyIfPriced(call, { contractValue, budget }) {
  if (contractValue > 0 || budget > 0) await lockCurrency(call);
}
