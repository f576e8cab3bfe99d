/**
 * Invoice numbers, which are unique in a company whatever their letter case. One that has left draft may be with a
 * client, so it is remembered, and never suggested again.
 */
import { sql } from 'kysely';

import { invoiceNumberAfter, LIMITS, searchKey } from '#rules';

import { Refusal } from '../http/answers.js';

const TABLES = ['invoices', 'issuedNumbers'];

const numbersIn = ({ db, member }, table) =>
  db.selectFrom(table).selectAll().where('companyId', '=', member.companyId);

const rowNumbered = (call, table, number) =>
  numbersIn(call, table).where('numberKey', '=', searchKey(number)).executeTakeFirst();

/** The columns that give an invoice this number. */
export async function takeNumber(call, number, invoiceId) {
  const holder = await rowNumbered(call, 'invoices', number);
  if (holder && holder.id !== invoiceId) throw new Refusal('invoice_number_taken', { field: 'number' });
  return { number, numberKey: searchKey(number) };
}

export async function rememberIfIssued(db, { companyId, number, numberKey, date, createdAt, status }) {
  if (status === 'draft') return;
  await db
    .insertInto('issuedNumbers')
    .values({ companyId, number, numberKey, date, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The number made last among those dated up to `year`. An invoice goes before the number that it once had. */
async function latestUpTo(call, year) {
  // Not by the date itself, whose index would have all of those read and sorted.
  const yearOfDate = sql`substr(date, 1, 4)`;
  let latest;
  for (const table of TABLES) {
    const rows = numbersIn(call, table).where(yearOfDate, '<=', year).orderBy('createdAt', 'desc');
    const row = await rows.limit(1).executeTakeFirst();
    if (row && (!latest || row.createdAt > latest.createdAt)) latest = row;
  }
  return latest;
}

async function isUsed(call, number) {
  for (const table of TABLES) if (await rowNumbered(call, table, number)) return true;
  return false;
}

/** The first free number for an invoice of `date`. A back-dated one goes on from its own year's numbers. */
export async function suggestNumber(call, date) {
  const latest =
    (await latestUpTo(call, date.slice(0, 4))) ?? (await latestUpTo(call, LIMITS.lastDay.slice(0, 4)));
  let number = invoiceNumberAfter(latest?.number, { lastDate: latest?.date, date });
  while (await isUsed(call, number)) number = invoiceNumberAfter(number, { date });
  return number;
}
