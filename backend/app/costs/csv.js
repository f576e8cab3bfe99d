/** The ledger as a CSV file that a spreadsheet in the reader's locale opens with numbers as numbers. */
import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

import { fromCents, numberSigns, TIMESHEET, toWire } from '#rules';

import { rowById } from '../access/records.js';
import { newestFirst, slicesOf, sortedBy } from '../http/paging.js';
import { CSV_WORDS } from './csvWords.js';
import { costRows } from './reads.js';
import { ledgerScope } from './selection.js';

const SLICE_ROWS = 500;
// Only what a line shows, since building the rows is much of the export's time.
const COLUMNS = [
  ...['date', 'kind', 'category', 'supplier', 'workerName', 'invoiceNo', 'description', 'counted'],
  ...['hoursTenThousandths', 'hourlyRate', 'taxHundredths'],
  ...['projects.name as projectName', 'stages.name as stageName', 'users.displayName as authorName'],
];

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
  const labour = row.kind === 'timesheet' ? toWire(TIMESHEET, row, { role: 'owner' }) : null;
  return [
    ...[row.date, row.projectName, row.stageName, words.kinds[row.kind], words.categories[row.category]],
    ...[row.supplier ?? row.workerName, row.invoiceNo, row.description],
    ...(labour ? [labour.hours, BigInt(row.hourlyRate), labour.taxPct] : [null, null, null]),
    ...[BigInt(row.counted), currency, row.authorName],
  ];
}

/** Reads a slice at a time, as the client takes it, and holds no transaction in between. */
async function* csvText(db, { scope, candidates }, { locale, currency }) {
  const words = CSV_WORDS[new Intl.Locale(locale).language] ?? CSV_WORDS.en;
  const format = formatFor(locale);
  const order = newestFirst('costs');
  const rows = sortedBy(costRows(db).clearSelect().select(COLUMNS).where(scope), order);
  // Without the byte order mark, Excel reads UTF-8 as a legacy code page.
  yield stringify([words.columns], { ...format, bom: true });
  for await (const slice of slicesOf(candidates, order, { size: SLICE_ROWS })) {
    const records = (await rows.where(slice).execute()).map((row) => cellsOf(row, words, currency));
    if (records.length > 0) yield stringify(records, format);
  }
}

export async function exportCosts(call) {
  const { db, member, query, reply } = call;
  const selection = await ledgerScope(call);
  const { currency } = await rowById(db, 'companies', member.companyId);
  const locale = query.locale ?? (await rowById(db, 'users', member.userId)).language;
  reply.headers({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="costs-${query.month ?? call.today}-${currency}.csv"`,
  });
  return Readable.from(csvText(db, selection, { locale, currency }), { objectMode: false });
}
