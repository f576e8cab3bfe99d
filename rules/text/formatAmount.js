/** Amounts as they are shown. Intl lays out the whole units and the cents go in as digits, so none is lost. */
import { currencyFormat, dress, languageOf, numberFormat, signOf } from './intl.js';
import { formatNumber, numberSigns } from './numbers.js';

/** Thousands, millions, billions and trillions. Our own table, as iPhones have no compact notation. */
const SUFFIXES = {
  en: ['K', 'M', 'B', 'T'],
  ro: [' K', ' mil.', ' mld.', ' tril.'],
  es: [' mil', ' M', ' mil M', ' B'],
  fr: [' k', ' M', ' Md', ' Bn'],
  de: [' Tsd.', ' Mio.', ' Mrd.', ' Bio.'],
};
const COMPACT_DIGITS = 3;

function split(cents) {
  if (!Number.isSafeInteger(cents) && typeof cents !== 'bigint') {
    throw new TypeError('An amount must be a whole number of cents');
  }
  const digits = String(cents).replace('-', '').padStart(3, '0');
  return { units: digits.slice(0, -2), hundredths: digits.slice(-2) };
}

/** The exact amount. `withCode` names the currency by its ISO code; `signed` puts a plus before a gain. */
export function formatAmount(cents, { locale, currency, withCode = false, signed = false }) {
  const formatter = currencyFormat(locale, currency, withCode ? 'code' : 'symbol');
  const { units, hundredths } = split(cents);
  const [unitsAndDecimalSign] = /\d.*(?=00)/.exec(formatter.format(Number(units)));
  return dress(formatter, unitsAndDecimalSign + hundredths, signOf(cents, signed));
}

/** An amount cut to three digits for a chart's axis: "1.25M", "12,5 Tsd. €". */
export function formatCompactAmount(cents, { locale, currency }) {
  const size = Math.abs(cents);
  const step = 10 ** Math.max(0, String(size).length - COMPACT_DIGITS);
  const shown = Math.round(size / step) * step;
  const suffixes = ['', ...(SUFFIXES[languageOf(locale)] ?? SUFFIXES.en)];
  const scale = Math.max(0, Math.floor((String(shown).length - 3) / 3));
  const figure =
    formatNumber(shown / 100 / 1000 ** scale, { locale }) + suffixes[scale].replace(/ /g, '\u00a0');
  return dress(currency ? currencyFormat(locale, currency) : numberFormat(locale), figure, signOf(cents));
}

/** An amount as a field holds it for editing. It has no grouping, which a deleted digit would turn into decimals. */
export function amountToText(cents, { locale }) {
  const { units, hundredths } = split(cents);
  return signOf(cents) + units + (hundredths === '00' ? '' : numberSigns(locale).decimal + hundredths);
}

/** The currency's symbol in this locale, and whether it stands before the figure. */
export function currencySymbol({ locale, currency }) {
  const [before, after] = dress(currencyFormat(locale, currency), '#').split('#');
  return { symbol: (before + after).trim(), before: before !== '' };
}
