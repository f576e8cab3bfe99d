/** The cost list as a CSV file that a spreadsheet in the reader's locale opens with numbers as numbers. */
import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { fromCents, numberSigns } from '#rules';

import { rowById } from '../access/records.js';
import { newestFirst, slicesOf, sortedBy } from '../http/paging.js';
import { wordsIn } from '../words.js';
import { exportColumns, EXPORTED_COLUMNS } from './columns.js';
import { costRows } from './reads.js';
import { costScope } from './selection.js';

const SLICE_ROWS = 500;

function formatFor(locale) {
  const { decimal } = numberSigns(locale);
  // Swiss spreadsheets have a decimal point, and semicolons all the same.
  const hasSemicolons = decimal === ',' || ['CH', 'LI'].includes(new Intl.Locale(locale).region);
  return {
    delimiter: hasSemicolons ? ';' : ',',
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    // Cents travel as BigInt, so that a refund's minus is not taken for the start of a formula.
    cast: {
      bigint: (cents) => fromCents(Number(cents)).replace('.', decimal),
      number: (number) => String(number).replace('.', decimal),
    },
  };
}

function cellOf(row, { type, of }) {
  const value = of(row);
  return type === 'amount' && value !== null ? BigInt(value) : value;
}

/** Reads a slice at a time, as the client takes it, and holds no transaction in between. */
async function* csvText(db, { scope, candidates }, { locale, currency }) {
  const columns = exportColumns(wordsIn(locale), currency);
  const format = formatFor(locale);
  const order = newestFirst('costs');
  const rows = sortedBy(costRows(db).clearSelect().select(EXPORTED_COLUMNS).where(scope), order);
  // Without the byte order mark, Excel reads UTF-8 as a legacy code page.
  yield stringify([columns.map(({ title }) => title)], { ...format, bom: true });
  for await (const slice of slicesOf(candidates, order, { size: SLICE_ROWS })) {
    const records = (await rows.where(slice).execute()).map((row) =>
      columns.map((column) => cellOf(row, column)),
    );
    if (records.length > 0) yield stringify(records, format);
  }
}

export async function exportCosts(call) {
  const { db, member, query, reply } = call;
  const selection = await costScope(call);
  const { currency } = await rowById(db, 'companies', member.companyId);
  const locale = query.locale ?? (await rowById(db, 'users', member.userId)).language;
  reply.headers({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="costs-${query.month ?? call.today}-${currency}.csv"`,
  });
  return Readable.from(csvText(db, selection, { locale, currency }), { objectMode: false });
}
