/** What each sheet of the month-end workbook holds. A column is `{ title, type, of(row) }`, with amounts in cents. */
import {
  formatDay,
  formatMonth,
  HOUR_DECIMALS,
  fromUnits,
  invoiceSign,
  lastDayOf,
  MONTH_END_FIGURES,
  MONTHLY_FIGURES,
  signedAmount,
} from '#rules';

import { rowById } from '../access/records.js';
import { exportColumns } from '../costs/columns.js';
import { exportedCosts } from '../costs/exporting.js';
import { wordsIn } from '../words.js';
import { invoicesOf, paymentsOf, readMonthEnd } from './reads.js';

const column = (title, type, of) => ({ title, type, of: typeof of === 'string' ? (row) => row[of] : of });

function projectColumns(t) {
  const withinMonth = (figure) =>
    column(
      t('monthEnd.columns.inMonth', { figure: t(`terms.${figure}`) }),
      'amount',
      (row) => row.inMonth[figure],
    );
  return [
    column(t('terms.project'), 'text', 'name'),
    column(t('invoicePdf.client'), 'text', 'client'),
    ...MONTH_END_FIGURES.map((figure) => column(t(`terms.${figure}`), 'amount', figure)),
    ...MONTHLY_FIGURES.map(withinMonth),
  ];
}

function hourColumns(t, total) {
  const hours = (title, name) => column(title, 'hours', (row) => fromUnits(row[name], HOUR_DECIMALS));
  return [
    column(t('monthEnd.columns.worker'), 'text', 'workerName'),
    hours(t('export.columns.hours'), 'hours'),
    column(t('monthEnd.columns.cost'), 'amount', 'cost'),
    total.unpricedHours > 0 && hours(t('monthEnd.columns.unpricedHours'), 'unpricedHours'),
  ].filter(Boolean);
}

const billColumns = (t) => [
  column(t('terms.date'), 'day', 'date'),
  column(t('export.columns.invoiceNo'), 'text', 'number'),
  column(t('terms.project'), 'text', 'projectName'),
  column(t('invoicePdf.client'), 'text', 'client'),
];

/** A credit note is negative. No column says what has been paid, which later months would change. */
function invoiceColumns(t, { currency, vatName }) {
  const kindOf = ({ kind }) => t([`monthEnd.kinds.${kind}`, `invoices.about.${kind}`]);
  const signed = (title, name) => column(title, 'amount', (row) => invoiceSign(row) * row[name]);
  return [
    ...billColumns(t),
    column(t('export.columns.kind'), 'text', kindOf),
    column(t('monthEnd.columns.corrects'), 'text', 'correctedNumber'),
    column(t('terms.billed'), 'amount', 'billed'),
    signed(t('monthEnd.columns.net'), 'amount'),
    signed(t('monthEnd.columns.retention'), 'retention'),
    signed(t('invoices.sums.depositRecovered'), 'depositRecovered'),
    signed(vatName || t('invoices.vat'), 'vat'),
    signed(t('invoices.sums.due'), 'due'),
    column(t('export.columns.currency'), 'text', () => currency),
    column(t('invoices.dueDate'), 'day', 'dueDate'),
  ];
}

const paymentColumns = (t, { currency }) => [
  ...billColumns(t),
  column(t('terms.amount'), 'amount', signedAmount),
  column(t('export.columns.currency'), 'text', () => currency),
];

const valuesOf = (columns, row) => columns.map(({ of }) => of(row) ?? null);

/**
 * Each sheet as `{ name, caption?, columns, rows, total? }`, with its rows as lists of values. A list of records has
 * no caption and no total, so that it can be sorted, filtered and read by a program.
 */
export async function monthEndSheets(call, locale) {
  const t = wordsIn(locale);
  const { month, currency, projects, totals, hours, hoursTotal } = await readMonthEnd(call);
  const company = await rowById(call.db, 'companies', call.member.companyId);
  const caption = (when) => [t('monthEnd.title'), when, t('monthEnd.netOfVat', { currency })].join(' · ');
  const sheet = (name, columns, rows, { total, ...more } = {}) => ({
    name: t(`monthEnd.sheets.${name}`),
    columns: columns.map(({ title, type }) => ({ title, type })),
    rows: rows.map((row) => valuesOf(columns, row)),
    total: total && valuesOf(columns, total).with(0, t('terms.total')),
    ...more,
  });

  const costColumns = exportColumns(t, currency);
  const costs = sheet('costs', costColumns, []);
  for await (const rows of exportedCosts(call))
    costs.rows.push(...rows.map((row) => valuesOf(costColumns, row)));
  costs.rows.reverse();

  return [
    sheet('projects', projectColumns(t), projects, {
      caption: caption(formatDay(lastDayOf(month), { locale })),
      total: totals,
    }),
    sheet('hours', hourColumns(t, hoursTotal), hours, {
      caption: caption(formatMonth(month, { locale, withYear: true })),
      total: hoursTotal,
    }),
    costs,
    sheet('invoices', invoiceColumns(t, company), await invoicesOf(call)),
    sheet('payments', paymentColumns(t, company), await paymentsOf(call)),
  ];
}
