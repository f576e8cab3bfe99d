/** The ledger as a CSV file that a spreadsheet in the reader's locale opens with numbers as numbers. */
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import { stringify } from 'csv-stringify/sync';

import { fromCents, LIMITS, numberSigns } from '#rules';

import { rowById } from '../access/records.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { labourOf } from '../timesheets/reads.js';
import { CSV_WORDS } from './csvWords.js';
import { ledgerRows } from './reads.js';
import { ledgerScope } from './selection.js';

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

function cellsOf(row, words, currency) {
  const labour = row.kind === 'timesheet' ? labourOf(row) : null;
  return [
    ...[row.date, row.projectName, row.stageName, words.kinds[row.kind], words.categories[row.category]],
    ...[row.supplier ?? row.workerName, row.invoiceNo, row.description],
    ...(labour ? [labour.hours, BigInt(labour.hourlyRate), labour.taxPct] : [null, null, null]),
    ...[BigInt(row.counted), currency, row.authorName],
  ];
}

/** Reads a page at a time, as the client takes it, and holds no transaction in between. */
async function* csvText(rows, { locale, currency }) {
  const words = CSV_WORDS[new Intl.Locale(locale).language];
  const format = formatFor(locale);
  // Without the byte order mark, Excel reads UTF-8 as a legacy code page.
  yield stringify([words.columns], { ...format, bom: true });
  let cursor;
  do {
    const page = await pageOf(rows, { limit: LIMITS.maxPageSize, cursor }, newestFirst('costs'));
    yield stringify(
      page.items.map((row) => cellsOf(row, words, currency)),
      format,
    );
    cursor = page.next;
    await letOthersRun();
  } while (cursor);
}

export async function exportCosts(call) {
  const { db, member, query, reply } = call;
  const rows = ledgerRows(db).where(await ledgerScope(call));
  const { currency } = await rowById(db, 'companies', member.companyId);
  const locale = query.locale ?? (await rowById(db, 'users', member.userId)).language;
  reply.headers({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="costs-${query.month ?? call.today}-${currency}.csv"`,
  });
  return Readable.from(csvText(rows, { locale, currency }), { objectMode: false });
}
