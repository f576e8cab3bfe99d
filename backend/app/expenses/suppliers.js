/** Suppliers to suggest, and the invoices that have been entered from them. */
import { invoiceKey, LIMITS, searchKey } from '#rules';

import { latestByName } from '../costs/names.js';
import { ledgerItems, ledgerRows } from '../costs/reads.js';
import { rowsIn } from '../database/queries.js';

export async function listSuppliers(call) {
  return { items: (await latestByName(call, 'expense')).map((row) => ({ name: row.supplier })), next: null };
}

export async function listSameInvoice({ db, member, query }) {
  // The supplier is compared here and not in the query, or the database might walk through all of that supplier's rows.
  const numbered = await db
    .selectFrom('costs')
    .select(['id', 'nameKey'])
    .where('companyId', '=', member.companyId)
    .where('invoiceKey', '=', invoiceKey(query.invoiceNo))
    .execute();
  const ids = numbered.filter((row) => row.nameKey === searchKey(query.supplier)).map((row) => row.id);
  const rows = await rowsIn(ledgerRows(db), 'costs.id', ids.slice(0, LIMITS.pageSize));
  return { items: await ledgerItems(db, rows), next: null };
}
