/** Invoice numbers, which are unique in a company whatever their letter case. */
import { invoiceNumberAfter, searchKey } from '#rules';

const invoicesOf = ({ db, member }) =>
  db.selectFrom('invoices').select(['id', 'number']).where('companyId', '=', member.companyId);

export const invoiceNumbered = (call, number) =>
  invoicesOf(call).where('numberKey', '=', searchKey(number)).executeTakeFirst();

/** The first free number after that of the latest invoice. */
export async function suggestNumber(call) {
  const latest = await invoicesOf(call).orderBy('createdAt', 'desc').limit(1).executeTakeFirst();
  let number = invoiceNumberAfter(latest?.number);
  while (await invoiceNumbered(call, number)) number = invoiceNumberAfter(number);
  return number;
}
