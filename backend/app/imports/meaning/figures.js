/** A sheet's cells as figures. `parseAmount` reads each; here its sign, its further decimals and the sheet's notation are added. */
import { CURRENCIES, divideHalfUp, LIMITS, numberSigns, parseAmount, scaleHalfUp } from '#rules';

/** Stands for a formula whose result the file does not hold. */
export const UNCALCULATED = '#FORMULA';

/** Quantities and rates have more decimals than cents, so figures are held in millionths. */
const ONE = 1_000_000;
const PER_CENT = ONE / 100;
const LOCALE_OF_SIGN = { '.': 'en-US', ',': 'de-DE' };
const OTHER_SIGN = { '.': ',', ',': '.' };

const FIGURE =
  /^[^\p{L}\d]*(?:\p{L}{1,3}[^\p{L}\d]+)?(\d(?:[\d.,'’\s]*\d)?)[^\p{L}\d]*(?:\p{L}{1,4}[^\p{L}\d]*)?$/u;
const NOTHING = /^[\s\p{Sc}]*(?:(?:[-–—−]+|nil)[\s\p{Sc}]*(?:lei|ron|eur)?)?$/iu;
const PAST_THE_CENTS = { '.': /(\.\d\d)(\d+)(?=\D*$)/, ',': /(,\d\d)(\d+)(?=\D*$)/ };
const MINUS = /[-\u2010-\u2015\u2212]/;

const figureIn = (cell) =>
  typeof cell === 'string' && cell.length < 40 ? FIGURE.exec(cell)?.[1] : undefined;

export const looksLikeFigure = (cell) => typeof cell === 'number' || figureIn(cell) !== undefined;

/** What one cell shows: a `decimal` sign, or that its lone separator is `unclear`, as in 1.650. */
function evidenceIn(cell) {
  const figure = figureIn(cell) ?? '';
  const [, whole, sign, rest] = /^(.*)([.,])(\d+)$/.exec(figure) ?? [];
  if (!sign) return {};
  if (whole.includes(sign)) return rest.length === 3 ? { decimal: OTHER_SIGN[sign] } : {};
  const isUnclear = rest.length === 3 && /^[1-9]\d{0,2}$/.test(whole);
  return isUnclear ? { unclear: sign, cell } : { decimal: sign, isLong: rest.length > 2 };
}

/**
 * The sheet's decimal `sign`, from its `amounts` and its `measures` (quantities and rates), or else from the locale.
 * With `unclear`, that cell could be a thousand times more or less, and the user must say.
 */
export function notationOf({ amounts, measures, locale }) {
  const [ofAmounts, ofMeasures] = [amounts, measures].map((cells) => cells.map(evidenceIn));
  const shown = new Set([...ofAmounts, ...ofMeasures].map(({ decimal }) => decimal).filter(Boolean));
  const { decimal, group } = numberSigns(locale);
  const sign = shown.size === 1 ? [...shown][0] : decimal;

  const isGrouping = ({ unclear }) =>
    shown.size === 0 ? unclear === group : shown.size === 1 && unclear !== sign;
  const hasLongAmounts = shown.size === 1 && ofAmounts.some(({ isLong }) => isLong);
  const doubtful = (evidence, mayBeDecimal) =>
    evidence.find((each) => each.unclear && !isGrouping(each) && !mayBeDecimal);
  const unclear =
    doubtful(ofAmounts, hasLongAmounts) ?? (amounts.length === 0 && doubtful(ofMeasures, shown.size === 1));
  return { sign, unclear: unclear?.cell };
}

function readText(text, sign, currency) {
  const [, credit] = /(?<!\p{L})(?:(cr)|dr)\.?$/iu.exec(text) ?? [];
  let further = '';
  const inCents = text.replace(/(?<!\p{L})[cd]r\.?$/iu, '').replace(PAST_THE_CENTS[sign], (_, kept, rest) => {
    further = rest;
    return kept;
  });
  const parse = (typed, code) => parseAmount(typed, { locale: LOCALE_OF_SIGN[sign], currency: code });

  let read;
  const named = [currency, ...CURRENCIES].find(
    (code) => (read = parse(inCents, code)).error !== 'other_currency',
  );
  const isNegative = read.error === 'negative';
  if (isNegative)
    read = parse(inCents.includes('(') ? inCents.replace(/[()]/g, '') : inCents.replace(MINUS, ''), named);
  if (read.error) return { isUnreadable: true };
  const size = read.cents * PER_CENT + Number(further.slice(0, 4).padEnd(4, '0'));
  return { units: isNegative || credit ? 0 - size : size, currency: named };
}

/** A reader of cells. It gives `{ units, currency }`, or `{}` for an empty cell, `{ isText }` or `{ isUnreadable }`. */
export const figureReader = (sign, currency) => (cell) => {
  if (cell === null || cell === undefined) return {};
  if (typeof cell === 'number')
    return Math.abs(cell) * 100 > LIMITS.amountCents
      ? { isUnreadable: true }
      : { units: Math.round(cell * ONE) };
  if (typeof cell !== 'string' || /^(#|=|err:|nan$|[-+]?inf(inity)?$)/i.test(cell))
    return { isUnreadable: true };
  if (NOTHING.test(cell)) return {};
  return /\p{Nd}/u.test(cell) ? readText(cell, sign, currency) : { isText: true };
};

export const centsOf = ({ units }) => (units === undefined ? undefined : divideHalfUp(units, PER_CENT));

export const numberOf = ({ units }) => (units === undefined ? undefined : units / ONE);

/** Quantity times rate in cents, if both are figures. */
export const productOf = (quantity, rate) =>
  quantity.units === undefined || rate.units === undefined
    ? undefined
    : scaleHalfUp(quantity.units, rate.units, ONE * PER_CENT);

/** A sheet adds up unrounded lines, so its sums may be this many cents off ours. */
const ROUNDING = [0, 1, -1, 2, -2, 3, -3];

export const isAbout = (a, b) => ROUNDING.includes(a - b);

/** What a Map holds under a sum, give or take its rounding. */
export const heldAbout = (map, cents) => map.get(cents + ROUNDING.find((off) => map.has(cents + off)));
