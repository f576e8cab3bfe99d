/**
 * Invoice numbers, which are unique in a company whatever their letter case. One that has left draft may be with a
 * client, so it is remembered, and never suggested again.
 */
import { sql } from 'kysely';

import { invoiceNumberAfter, LIMITS, searchKey } from '#rules';

import { insertIfNew, prepared } from '../database/queries.js';
import { Refusal } from '../http/answers.js';

const TABLES = ['invoices', 'issuedNumbers'];

const numbersIn = (db, table, $) => db.selectFrom(table).selectAll().where('companyId', '=', $.companyId);
const inEachTable = (build) =>
  Object.fromEntries(TABLES.map((table) => [table, prepared((db, $) => build(numbersIn(db, table, $), $))]));

const selectNumbered = inEachTable((rows, $) => rows.where('numberKey', '=', $.numberKey));
// Not by the date itself, whose index would have all of those read and sorted.
const selectLatest = inEachTable((rows, $) =>
  rows
    .where(sql`substr(date, 1, 4)`, '<=', $.year)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1)),
);

async function rowNumbered({ db, member: { companyId } }, table, number) {
  return (await selectNumbered[table](db, { companyId, numberKey: searchKey(number) }))[0];
}

/** The columns that give an invoice this number. */
export async function takeNumber(call, number, invoiceId) {
  const holder = await rowNumbered(call, 'invoices', number);
  if (holder && holder.id !== invoiceId) throw new Refusal('invoice_number_taken', { field: 'number' });
  return { number, numberKey: searchKey(number) };
}

export async function rememberIfIssued(db, { companyId, number, numberKey, date, createdAt, status }) {
  if (status === 'draft') return;
  await insertIfNew(db, 'issuedNumbers', { companyId, number, numberKey, date, createdAt });
}

/** The number made last among those dated up to `year`. An invoice goes before the number that it once had. */
async function latestUpTo({ db, member: { companyId } }, year) {
  let latest;
  for (const table of TABLES) {
    const [row] = await selectLatest[table](db, { companyId, year });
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
