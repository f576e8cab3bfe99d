/** A company's currency is locked while any amount is stored in it. */
import { amountColumnsOf, hasAmounts, KINDS } from '#rules';

import { updateCompany } from '../database/transactions.js';
import { hintManagers } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { isInBooks } from './leftovers.js';

const holdsMoney = (kind, row) =>
  Boolean(row) && (kind.isMoney || amountColumnsOf(kind).some((column) => row[column] > 0));

async function isAnyAmountStored(db, companyId) {
  for (const kind of KINDS.filter((each) => amountColumnsOf(each).length > 0)) {
    const rows = db
      .selectFrom(kind.table)
      .select('id')
      .where('companyId', '=', companyId)
      .where(isInBooks(kind.table))
      .limit(1);
    const isPriced = (where) => where.or(amountColumnsOf(kind).map((column) => where(column, '>', 0)));
    if (await (kind.isMoney ? rows : rows.where(isPriced)).executeTakeFirst()) return true;
  }
  return false;
}

async function isLockedAfter({ db, company }, changes) {
  if (changes.some(({ kind, after }) => holdsMoney(kind, after))) return true;
  // A project that has no amount of its own takes those of its records with it.
  const mayHaveGone = ({ kind, before, after }) => holdsMoney(kind, before) || !after;
  return changes.some(mayHaveGone) ? isAnyAmountStored(db, company.id) : Boolean(company.currencyLocked);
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
