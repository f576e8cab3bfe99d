/** Suppliers to suggest, and the invoices that have been entered from them. */
import { fromCents, invoiceKey, LIMITS, searchKey } from '#rules';

import { isInBooks } from '../books/leftovers.js';
import { latestByName } from '../costs/names.js';
import { costItems, costRows } from '../costs/reads.js';
import { prepared, rowsIn } from '../database/queries.js';
import { Refusal } from '../http/answers.js';

export async function listSuppliers(call) {
  return { items: (await latestByName(call, 'expense')).map((row) => ({ name: row.supplier })), next: null };
}

// The supplier is not compared in the query, or the database might walk through all of that supplier's rows.
const selectNumbered = prepared((db, $) =>
  db
    .selectFrom('costs')
    .select(['id', 'nameKey'])
    .where((where) => where.and($))
    .where(isInBooks('costs')),
);

async function expensesOfInvoice({ db, member }, { supplier, invoiceNo }) {
  const numbered = await selectNumbered(db, {
    companyId: member.companyId,
    invoiceKey: invoiceKey(invoiceNo),
  });
  const ids = numbered.filter((row) => row.nameKey === searchKey(supplier)).map((row) => row.id);
  return rowsIn(costRows(db), 'costs.id', ids.slice(0, LIMITS.pageSize));
}

export async function listSameInvoice(call) {
  return { items: await costItems(call.db, await expensesOfInvoice(call, call.query)), next: null };
}

/** With `askIfRepeated`, an expense that takes another's supplier and invoice number is answered with a question. */
export async function askIfInvoiceRepeats(call, expense) {
  if (!call.body.askIfRepeated || !expense.supplier || !expense.invoiceNo) return;
  const same = await expensesOfInvoice(call, expense);
  if (same.length === 0 || same.some(({ id }) => id === expense.id)) return;
  const [{ supplier, invoiceNo, date, counted, projectName }] = same;
  throw new Refusal('invoice_repeated', {
    details: { supplier, invoiceNo, date, amount: fromCents(counted), projectName },
  });
}
