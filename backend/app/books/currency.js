/** A company's currency is locked while any amount is stored in it. */
import { amountColumnsOf, hasAmounts, KINDS } from '#rules';

import { updateCompany } from '../database/transactions.js';
import { hintManagers } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { anyRowOf } from './leftovers.js';

const holdsMoney = (kind, row) =>
  Boolean(row) && (kind.isMoney || amountColumnsOf(kind).some((column) => row[column] > 0));

const PRICED_KINDS = KINDS.filter((kind) => amountColumnsOf(kind).length > 0);

const isAnyAmountStored = anyRowOf(
  [...new Set(PRICED_KINDS.map(({ table }) => table))],
  (where, $, table) => {
    const kind = PRICED_KINDS.find((each) => each.table === table);
    const isOwn = where('companyId', '=', $.companyId);
    return kind.isMoney
      ? isOwn
      : isOwn.and(where.or(amountColumnsOf(kind).map((name) => where(name, '>', 0))));
  },
);

async function isLockedAfter({ db, company }, changes) {
  if (changes.some(({ kind, after }) => holdsMoney(kind, after))) return true;
  // A project that has no amount of its own takes those of its records with it.
  const mayHaveGone = ({ kind, before, after }) => holdsMoney(kind, before) || !after;
  return changes.some(mayHaveGone)
    ? isAnyAmountStored(db, { companyId: company.id })
    : Boolean(company.currencyLocked);
}

export async function settleCurrency(call, changes) {
  const currencyLocked = Number(await isLockedAfter(call, changes));
  if (currencyLocked === call.company.currencyLocked) return;
  await updateCompany(call, { currencyLocked });
  hintManagers(call);
}

/** Amounts typed in another currency are refused, never relabelled. A request with no amount has no currency. */
export function refuseOtherCurrency({ body, company }, kind) {
  if (body.currency && body.currency !== company.currency && (kind.isMoney || hasAmounts(kind, body)))
    throw new Refusal('currency_changed', { field: 'currency', details: { currency: company.currency } });
}
