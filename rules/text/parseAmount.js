/** Reads an amount as people type or paste it. Where it could mean two things, it says so and never guesses. */
import { LIMITS } from '../records/limits.js';
import { faultInMarks } from './currencyMarks.js';
import { amountToText } from './formatAmount.js';
import { currencyFormat, languageOf, signsOf } from './intl.js';
import { readTyped, toSteps } from './typed.js';

/** Text before, the figure, text after. The dot of "Fr.50" belongs to the word, and "12,-" is a whole figure. */
const AROUND_FIGURE = /^(\D*?(?:fr\.)?)([.,]?\d(?:[\d.,' ]*\d)?(?:[.,](?: ?-+)?)?)(\D*)$/;
/** A currency in the decimal sign's place: "12€50". */
const MARK_AS_DECIMAL = /^([-+]?)(\d(?:[\d.,' ]*\d)?) ?([^\d\s.,'()+-]+) ?(\d\d)$/;

/** Splits off the currency marks and the sign. */
function takeApart(text) {
  const inside = MARK_AS_DECIMAL.exec(text);
  if (inside) {
    const [, sign, whole, mark, fraction] = inside;
    return { figure: whole + (whole.includes(',') ? '.' : ',') + fraction, marks: [mark], sign };
  }
  const [, before, figure, after] = AROUND_FIGURE.exec(text) ?? [];
  if (!figure) return null;
  const sign = `${before}#${after}`.replace(/[^-+()#]/g, '');
  const marks = [before, after].map((side) => side.replace(/[-+()]/g, ''));
  // A stray dot or a tab is a slip, or a second cell of a pasted row.
  if (!/^([-+]?#|#-|\(#\))$/.test(sign) || marks.some((mark) => /(^|[^a-z])\./.test(mark))) return null;
  return { figure: figure.replace(/ ?-+$/, '00'), marks, sign: sign.replace('#', '') };
}

/** The digits of a whole number whose groups are all in place, or null. */
function ungroup(whole, { byTwos }) {
  const isGrouped =
    /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/.test(whole) || (byTwos && /^[1-9]\d?(,\d\d)+,\d{3}$/.test(whole));
  return isGrouped || /^\d*$/.test(whole) ? whole.replace(/\D/g, '') : null;
}

/** The figure's `whole` and `fraction` digits, marked `isAmbiguous` when its one separator may be grouping. */
function readFigure(figure, signs) {
  const [, whole, separator, fraction] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  const asWhole = ungroup(figure, signs);
  if (asWhole !== null) {
    const isLone = separator && !whole.includes(separator);
    return isLone && separator !== signs.group
      ? { whole, fraction, isAmbiguous: true }
      : { whole: asWhole, fraction: '' };
  }
  const digits = separator && !whole.includes(separator) ? ungroup(whole, signs) : null;
  return digits === null ? null : { whole: digits, fraction };
}

/**
 * `{ cents }`, or `{ error }`: empty, malformed, other_currency, negative, ambiguous, too_precise or too_large.
 * With `ambiguous` come `readings`, the way to write each meaning: `{ grouped: '1500', decimal: '1.50' }`.
 */
export const parseAmount = (typed, { locale, currency }) =>
  readTyped(typed, 'too_large', (text) => {
    const signs = signsOf(currencyFormat(locale, currency));
    let plain = text.replace('\u066b', signs.decimal);
    // Spain also writes its decimal comma raised: 12'50.
    if (languageOf(locale) === 'es') plain = plain.replace(/'(?=\d\d?\D*$)/, ',');

    const parts = takeApart(plain);
    const digits = parts && readFigure(parts.figure, signs);
    const fault = digits ? faultInMarks(parts.marks, currency) : 'malformed';
    if (fault) return { error: fault };
    if (/[-(]/.test(parts.sign)) return { error: 'negative' };

    const cents = toSteps(digits, 2);
    if (digits.isAmbiguous) {
      const readings = { grouped: digits.whole + digits.fraction, decimal: amountToText(cents, { locale }) };
      return { error: 'ambiguous', readings };
    }
    if (digits.fraction.length > 2) return { error: 'too_precise' };
    return cents > LIMITS.amountCents ? { error: 'too_large' } : { cents };
  });
