/** The cost list as a CSV file that a spreadsheet in the reader's locale opens with numbers as numbers. */
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify/sync';

import { fromCents, numberSigns } from '#rules';

import { rowById } from '../access/records.js';
import { readersLocale, wordsIn } from '../words.js';
import { exportColumns } from './columns.js';
import { exportedCosts, inOneMoment } from './exporting.js';
import { costScope } from './selection.js';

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

/** Reads a slice at a time, as the client takes it. */
async function* csvText(call, { locale, currency }) {
  const columns = exportColumns(wordsIn(locale), currency);
  const format = formatFor(locale);
  // Without the byte order mark, Excel reads UTF-8 as a legacy code page.
  yield stringify([columns.map(({ title }) => title)], { ...format, bom: true });
  for await (const rows of exportedCosts(call)) {
    const records = rows.map((row) => columns.map((column) => cellOf(row, column)));
    yield stringify(records, format);
  }
}

export async function exportCosts(call) {
  const { db, member, query, reply } = call;
  // A filter must be refused before the file begins.
  await costScope(call);
  const { currency } = await rowById(db, 'companies', member.companyId);
  const locale = await readersLocale(call);
  reply.headers({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="costs-${query.month ?? call.today}-${currency}.csv"`,
  });
  const file = new PassThrough();
  inOneMoment(call, (moment) => pipeline(csvText(moment, { locale, currency }), file)).catch((error) =>
    file.destroy(error),
  );
  return file;
}
