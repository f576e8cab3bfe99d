/** Plain numbers, percentages and hours, written the locale's way. */
import memoize from 'lodash/memoize.js';

import { HOUR_DECIMALS, TAX_DECIMALS } from '../books/labour.js';
import { currencyFormat, dress, numberFormat, signOf, signsOf } from './intl.js';

const decimalFormat = (locale, maximumFractionDigits) => numberFormat(locale, { maximumFractionDigits });

/** Engines disagree on halves, so a value is rounded, half away from zero, before Intl sees it. */
function rounded(value, decimals) {
  const steps = Math.round(Number((Math.abs(value) * 10 ** decimals).toPrecision(15)));
  return steps === 0 ? 0 : (Math.sign(value) * steps) / 10 ** decimals;
}

/** Some locales, such as English in Germany, give amounts another decimal sign than numbers. The amounts' wins. */
export const numberSigns = memoize((locale) => {
  const [ofNumbers, ofAmounts] = [decimalFormat(locale, 2), currencyFormat(locale, 'EUR')].map(signsOf);
  const { decimal, group } = ofNumbers.decimal === ofAmounts.decimal ? ofNumbers : ofAmounts;
  return { decimal, group };
});

export function formatNumber(value, { locale, maxDecimals = 2 }) {
  const own = signsOf(decimalFormat(locale, 2));
  const { decimal, group } = numberSigns(locale);
  const text = decimalFormat(locale, maxDecimals).format(rounded(value, maxDecimals));
  return text.replace(
    /(\d)(\D)(?=\d)/g,
    (_, digit, sign) => digit + (sign === own.decimal ? decimal : group),
  );
}

/** `pct` is in percent: 20 gives "20%". `signed` puts a plus before a gain. */
export function formatPercent(pct, { locale, maxDecimals = 1, signed = false }) {
  const shown = rounded(pct, maxDecimals);
  const figure = formatNumber(Math.abs(shown), { locale, maxDecimals });
  return dress(numberFormat(locale, { style: 'percent' }), figure, signOf(shown, signed));
}

/** A share that thresholds hang on, rounded down: 4.96 has not reached 5, nor 99.96 the end. */
export const formatProgress = (pct, { locale }) =>
  formatPercent(Math.floor(Math.round(pct * 100) / 10) / 10, { locale });

/** Hours as a field holds them for editing, with every stored decimal. */
export const hoursToText = (hours, { locale }) => formatNumber(hours, { locale, maxDecimals: HOUR_DECIMALS });

/** A percentage as a field holds it for editing, with every stored decimal. */
export const percentToText = (pct, { locale }) => formatNumber(pct, { locale, maxDecimals: TAX_DECIMALS });
