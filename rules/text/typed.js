/** What keyboards and clipboards produce, brought to plain lower-case characters before it is read. */
import { toUnits } from '../books/exact.js';

/** Longer than any real amount, with its currency spelt out. */
const MAX_LENGTH = 100;

// Unicode's own folding (NFKC) would read "12²" as 122, so each kind of character is named here.
const FOLDS = [
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, ''], // direction marks, zero widths
  [/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0)],
  [/\uffe1/g, '£'],
  [/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16)], // Arabic and Persian keypads
  [/[ \u00a0\u2000-\u200a\u202f\u205f\u3000]+/g, ' '],
  [/[`\u00b4\u02bc\u2018\u2019\u2032]/g, "'"],
  [/[\u2010-\u2015\u2212\ufe63]/g, '-'],
];

/**
 * Hands the cleaned text to `read`. Blank text is `empty`. Text too long to be a number is refused unread,
 * with the error `tooLarge` when it starts with a run of digits.
 */
export function readTyped(typed, tooLarge, read) {
  const raw = String(typed ?? '').trim();
  if (raw.length > MAX_LENGTH)
    return { error: /^[1-9][\d., ]+$/.test(raw.slice(0, MAX_LENGTH)) ? tooLarge : 'malformed' };
  const text = FOLDS.reduce((folded, [kind, plain]) => folded.replace(kind, plain), raw).trim();
  return text === '' ? { error: 'empty' } : read(text.toLowerCase());
}

/** The digits of a small number with either decimal sign and no grouping, or null. */
export function readDigits(text) {
  const [, whole, fraction = ''] = /^(\d*)(?:[.,\u066b](\d*))?$/.exec(text) ?? [];
  return whole || fraction ? { whole, fraction } : null;
}

/** Digits as a whole number of 10^-decimals, rounded half up. */
export const toSteps = ({ whole, fraction }, decimals) => toUnits(`0${whole}.${fraction}0`, decimals);
