/** What the reading of one sheet has to tell or ask, and the user's answers so far. */
import memoize from 'lodash/memoize.js';

import { CURRENCIES, fromCents } from '#rules';

import { figureReader, notationOf } from './figures.js';
import { wordsOf } from './words.js';

const LONGEST_QUOTE = 120;

export const textOf = (cell) =>
  cell instanceof Date
    ? (cell.toJSON()?.slice(0, 10) ?? '')
    : String(cell ?? '')
        .replace(/\s+/g, ' ')
        .trim();

const quoteOf = ({ cells }) =>
  cells.map(textOf).filter(Boolean).join(' · ').slice(0, LONGEST_QUOTE).toWellFormed();

/** The currency that a heading names, as in "Valoare (lei)". The company's is tried first, for the sake of "$". */
function currencyNamedIn(title, own) {
  const marks = [
    ...textOf(title).matchAll(/[£€$]/g),
    ...wordsOf(textOf(title)).matchAll(/\b(?:eur|euros?|lei|ron|usd|gbp|cad|aud)\b/g),
  ];
  return marks.length > 0 ? figureReader('.', own)(`1 ${marks.at(-1)[0]}`).currency : undefined;
}

export class Reading {
  questions = [];
  skipped = [];
  warnings = [];

  /** `options` are the preview's `kind`, `locale`, `currency`, `today` and `choices`. */
  constructor(sheet, options) {
    Object.assign(this, options, { sheet });
  }

  #placeOf = (row) => ({
    ...(this.sheet.name && { sheet: this.sheet.name }),
    line: row.line,
    text: quoteOf(row),
  });

  /** The user's answer, or nothing while the question is open. */
  ask(id, options, facts) {
    if (options.includes(this.choices[id])) return this.choices[id];
    this.questions.push({ id, code: id, options, ...facts });
    return undefined;
  }

  /** A question on one row. An answer under its `code` stands for all the rows with that question. */
  askAbout(row, code, options, cents) {
    const id = `${code}:${this.sheet.index}:${row.line}`;
    if (!(id in this.choices) && options.includes(this.choices[code])) return this.choices[code];
    return this.ask(id, options, {
      code,
      ...this.#placeOf(row),
      ...(cents !== undefined && { amount: fromCents(cents) }),
    });
  }

  skip(row, reason) {
    this.skipped.push({ ...this.#placeOf(row), reason });
  }

  /** A row that cannot be read is left out only once the user has agreed. */
  skipIfAgreed(row, code) {
    if (this.askAbout(row, code, ['skip'])) this.skip(row, code);
  }

  /** Each warning is given once, with the first row that it concerns. */
  warn(code, row, facts) {
    if (!this.warnings.some((warning) => warning.code === code))
      this.warnings.push({ code, ...(row && { line: row.line }), ...facts });
  }

  /** Settles the sheet's notation from these cells, and gives the reader of its figures. */
  figuresFor({ amounts, measures = [] }) {
    const { sign, unclear } = notationOf({ amounts, measures, locale: this.locale });
    const chosen = unclear && this.ask('decimalSign', ['.', ','], { text: unclear });
    return memoize(figureReader(chosen || sign, this.currency));
  }

  /**
   * Of `items`, each with its `currency` if it names one, those to count. Amounts are never converted: a sheet that is
   * all in another currency is pointed out, and in a mixed one the others' rows are left out.
   */
  inOneCurrency(items, title) {
    const ofColumn = currencyNamedIn(title, this.currency);
    const named = new Set(items.map(({ currency }) => currency ?? ofColumn ?? this.currency));
    const [only] = named;
    if (named.size === 1) {
      if (only !== this.currency)
        this.warn('other_currency', null, { currency: CURRENCIES.includes(only) ? only : only.slice(0, 10) });
      return items;
    }
    const isOwn = ({ currency }) => (currency ?? ofColumn ?? this.currency) === this.currency;
    for (const item of items) if (!isOwn(item)) this.skipIfAgreed(item, 'other_currency');
    return items.filter(isOwn);
  }
}
