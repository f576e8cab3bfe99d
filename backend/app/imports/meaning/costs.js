/** Reads a sheet of costs: a purchase ledger, an account's listing, a bank statement or our own export. */
import memoize from 'lodash/memoize.js';

import { addDays, LIMITS, sumOf } from '#rules';

import { orderOf, readingsOf } from './days.js';
import { centsOf, heldAbout, isAbout } from './figures.js';
import { BALANCE, labelOf } from './labels.js';
import { textOf } from './reading.js';
import { cellOf, cellsOf } from './table.js';
import { any, only, wordsOf } from './words.js';

const CREDIT = any(
  'credit(?! card)|refund|return|^pc$|^cn$|storno|retur|abono|rectificativa|devolucion|avoir|\\w*gutschrift',
);
const CREDIT_SIDE = only('h|c|cr|haben|haber|credit');
const PAYMENT = any('payment|pmt|^pp$|plata|pago|reglement|paiement|zahlung');
const VOID = any(
  'void(?:ed)?|deleted|cancell?ed|draft|anulat[a]?|anulad[oa]|annulee?|brouillon|storniert|entwurf',
);
const CATEGORIES = Object.entries({
  supplier_invoice: any(
    'supplier invoice|factura furnizor|factura de proveedor|facture fournisseur|lieferantenrechnung|sub ?contr\\w*|subantrepr\\w*|sous trait\\w*|nachunternehm\\w*|subunternehm\\w*|fremdleistung\\w*',
  ),
  labour: any('labou?r|wages|payroll|manopera|salarii|mano de obra|main d oeuvre|salaires|lohn\\w*'),
  material: any('materi(?:al\\w*|aux)|supplies|fournitures|baustoffe?'),
});

const NO_COSTS = { rows: [], statedTotal: null, itemCount: 0 };

const textIn = (row, role) => textOf(cellOf(row, role)) || undefined;
const cachedWords = memoize((text = '') => wordsOf(text));
const cachedLabel = memoize((text) => labelOf(cachedWords(text)));
const textsOf = (row) => row.cells.filter((cell) => typeof cell === 'string' && /\p{L}{3}/u.test(cell));

/** `dateOrder` is given when the locale or the user settled it, so that it can be changed. */
function dayReader(reading, rows) {
  const read = memoize(readingsOf);
  const cells = cellsOf(rows, 'date');
  const found = orderOf(cells.map(read), reading.locale);
  let { order } = found;
  if (found.unclear !== undefined) {
    const text = textOf(cells[found.unclear]);
    order = order && !reading.choices.dateOrder ? order : reading.ask('dateOrder', ['dmy', 'mdy'], { text });
  }
  const dayOf = (cell) => read(cell)[order] ?? read(cell).dmy ?? read(cell).mdy;
  return { dayOf, dateOrder: found.unclear === undefined ? undefined : order };
}

/** Whether tax is to come off the amount. A plain "Amount" beside a tax, and no other column, may be either. */
function holdsTax(reading, { rows, columns }, read) {
  const hasTax = rows.some((row) => read(cellOf(row, 'tax')).units);
  if (columns.isGross && !hasTax && columns.saysGross) reading.warn('gross');
  if (!hasTax || columns.isNet || columns.amount === undefined) return false;
  // A column of rates is no column of amounts.
  const isRates =
    rows.length > 1 && cellsOf(rows, 'tax').every((cell) => /^(0|4|5|5[.,]5|7|9|10|11|19|20|21)$/.test(cell));
  if (isRates && columns.isGross) reading.warn('gross');
  if (isRates) return false;
  if (columns.isGross || columns.gross !== undefined) return columns.isGross;
  return reading.ask('taxIncluded', ['no', 'yes']) === 'yes';
}

function amountOf(row, read, takesTaxOff) {
  const hasSides = row.columns.amount === undefined;
  const [plus, minus] = (hasSides ? ['debit', 'credit'] : ['amount', takesTaxOff && 'tax']).map((role) =>
    read(cellOf(row, role)),
  );
  const [given, taken] = [centsOf(plus), Math.abs(centsOf(minus) ?? 0)];
  const isUnreadable =
    row.isSpilt || plus.isUnreadable || minus.isUnreadable || (plus.isText && cellOf(row, 'date') !== null);
  if (given === undefined && !(hasSides && taken))
    return { isUnreadable, isNetMissing: !hasSides && Boolean(read(cellOf(row, 'gross')).units) };
  const cents = (given ?? 0) - (given < 0 && !hasSides ? -taken : taken);
  // In German, "Valuta" is a date.
  const named = /^\D+$/.exec(textIn(row, 'currency') ?? '')?.[0];
  const currency = named ? (read(`1 ${named}`).currency ?? named) : (plus.currency ?? minus.currency);
  return { cents, isUnreadable, currency, debit: hasSides ? (given ?? 0) : undefined };
}

const isCredit = (row) =>
  CREDIT.test(cachedWords(textIn(row, 'type'))) || CREDIT_SIDE.test(cachedWords(textIn(row, 'side')));

/** Sorts the rows into costs and the rest, holding each possible total against the running sum. */
function sortOut(lines, reading) {
  const costs = [];
  const totals = [];
  const sums = new Map([[0, 0]]);
  let [sum, heading] = [0, undefined];
  for (const line of lines) {
    const texts = textsOf(line);
    const labels = texts.map(cachedLabel).filter(Boolean);
    const label = labels.find(({ kind }) => kind !== 'maybeTotal') ?? labels[0];
    const covered = line.cents
      ? costs.length - (isAbout(sum, line.cents) ? 0 : (heldAbout(sums, sum - line.cents) ?? costs.length))
      : 0;
    const isBalance =
      texts.some((text) => BALANCE.test(cachedWords(text))) &&
      !textIn(line, 'invoiceNo') &&
      !(line.date && textIn(line, 'supplier') && textIn(line, 'description'));
    const isBare = texts.length === 0 && !textIn(line, 'invoiceNo');
    let reason;

    if (
      !line.date &&
      (label
        ? label.kind !== 'maybeTotal' ||
          covered > 0 ||
          (/^total/.test(cachedWords(texts[0])) && texts.length === 1)
        : isBare && covered > 0)
    ) {
      reason =
        { tax: 'tax', carried: 'carried' }[label?.kind] ??
        (label?.isGross && !line.columns.isGross ? 'tax' : 'subtotal');
      if (
        reason === 'subtotal' &&
        line.cents !== undefined &&
        (covered === costs.length || (!label?.of && covered === 0))
      )
        totals.push({ ...line, after: costs.length });
    } else if (isBalance && !line.date) reason = 'balance';
    else if (line.isUnreadable || (line.isNetMissing && line.date))
      reason =
        line.date || line.cents !== undefined || texts.length > 1 || isBare || cellOf(line, 'date')
          ? 'unreadable_amount'
          : 'heading';
    else if (!line.cents) reason = line.date ? 'no_amount' : 'heading';
    else if (line.date && line.isOutOfRange) reason = 'unreadable_date';
    else if (!line.date && (cellOf(line, 'date') !== null || costs.length === 0)) reason = 'unreadable_date';
    else {
      // "Total" is also a fuel company, so on a dated row the word alone proves nothing.
      const doubt =
        (!line.date && 'no_date') ||
        ((isBalance || (label?.kind === 'total' && (covered > 0 || label.of || label.isSubtotal))) &&
          'maybe_total') ||
        (PAYMENT.test(cachedWords(textIn(line, 'type'))) && 'payment') ||
        (VOID.test(cachedWords(textIn(line, 'status'))) && 'voided');
      if (doubt && reading.askAbout(line, doubt, ['count', 'skip'], line.cents) !== 'count')
        reason = doubt === 'maybe_total' ? 'subtotal' : doubt;
    }

    if (reason === 'no_amount' && line.cents === undefined) reading.warn('no_amount', line);
    if (reason === 'heading') heading = texts[0];
    if (reason?.startsWith('unreadable')) reading.skipIfAgreed(line, reason);
    else if (reason) reading.skip(line, reason);
    else
      sums.set((sum += line.cents), costs.push({ ...line, date: line.date ?? costs.at(-1).date, heading }));
  }
  return { costs, stated: totals.findLast(({ after }) => after === costs.length || after === 0) };
}

/** A bank statement shows spending as negative, a supplier's account as credits, and a journal has each sum twice. */
function signOf(costs, reading) {
  const total = sumOf(costs, ({ cents }) => cents);
  const negatives = costs.filter(({ cents }) => cents < 0).length;
  if (
    costs.length === 0 ||
    (total > 0 && negatives * 2 <= costs.length) ||
    costs.every((cost) => cost.cents > 0 || isCredit(cost))
  )
    return 'asWritten';
  return reading.ask('signs', ['reversed', 'negativeOnly', 'positiveOnly', 'asWritten']) ?? 'asWritten';
}

function ofChosenProject(costs, reading) {
  const projects = [...new Set(costs.map((cost) => textIn(cost, 'project')).filter(Boolean))];
  const chosen = projects.includes(reading.choices.project) && reading.choices.project;
  if (projects.length > 1 && !chosen) reading.warn('several_projects');
  const isWanted = (cost) => !chosen || textIn(cost, 'project') === chosen;
  for (const cost of costs) if (!isWanted(cost)) reading.skip(cost, 'other_project');
  return { projects, wanted: costs.filter(isWanted) };
}

function categoryOf(cost) {
  const words = cachedWords(textIn(cost, 'category') ?? cost.heading);
  return (
    CATEGORIES.find(([, pattern]) => pattern.test(words))?.[0] ??
    (!cellOf(cost, 'category') && cellOf(cost, 'invoiceNo') ? 'supplier_invoice' : 'other')
  );
}

export function readCosts(reading, table) {
  const { rows, columns } = table;
  if (rows.length === 0) return NO_COSTS;
  if (columns.date === undefined) {
    columns.date = reading.ask(
      'dateColumn',
      table.titles.map((_, at) => at).filter((at) => at !== columns.amount),
    );
    if (columns.date === undefined) return NO_COSTS;
  }
  const read = reading.figuresFor({ amounts: cellsOf(rows, 'amount', 'debit', 'credit', 'gross', 'tax') });
  const { dayOf, dateOrder } = dayReader(reading, rows);
  const takesTaxOff = holdsTax(reading, table, read);
  const lastDay = addDays(reading.today, LIMITS.daysAhead);
  const lines = rows.map((row) => {
    const date = dayOf(cellOf(row, 'date'));
    return {
      ...row,
      ...amountOf(row, read, takesTaxOff),
      date,
      isOutOfRange: date < LIMITS.firstDay || date > lastDay,
    };
  });
  // Where credits are written like costs, their type tells them apart.
  if (!lines.some((line) => line.cents < 0 && isCredit(line)) && columns.amount !== undefined)
    for (const line of lines) if (line.cents > 0 && isCredit(line)) line.cents = -line.cents;

  const { costs, stated } = sortOut(lines, reading);
  const { projects, wanted } = ofChosenProject(costs, reading);
  const counted = reading.inOneCurrency(wanted, table.titles[columns.amount ?? columns.debit]?.title);
  const signs = signOf(counted, reading);
  const sign = ['reversed', 'negativeOnly'].includes(signs) ? -1 : 1;
  const isKept = (cost) => !signs.endsWith('Only') || sign * cost.cents > 0;
  for (const cost of counted) if (!isKept(cost)) reading.skip(cost, 'other_side');

  const kept = counted.filter(isKept);
  return {
    rows: kept.map((cost) => ({
      line: cost.line,
      date: cost.date,
      amount: sign * cost.cents,
      category: categoryOf(cost),
      ...Object.fromEntries(
        ['supplier', 'invoiceNo', 'description', 'stage'].map((role) => [role, textIn(cost, role)]),
      ),
    })),
    statedTotal: stated && kept.length === costs.length ? sign * stated.cents : null,
    itemCount: kept.length,
    projects,
    dateOrder,
  };
}
