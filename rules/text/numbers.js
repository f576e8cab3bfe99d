/** Plain numbers, percentages and hours, written the locale's way. */
import { HOUR_DECIMALS, TAX_DECIMALS } from '../books/labour.js';
import { dress, numberFormat, signOf, signsOf } from './intl.js';

const decimalFormat = (locale, maximumFractionDigits) => numberFormat(locale, { maximumFractionDigits });

/** Engines disagree on halves, so a value is rounded, half away from zero, before Intl sees it. */
function rounded(value, decimals) {
  const steps = Math.round(Number((Math.abs(value) * 10 ** decimals).toPrecision(15)));
  return steps === 0 ? 0 : (Math.sign(value) * steps) / 10 ** decimals;
}

export function numberSigns(locale) {
  const { decimal, group } = signsOf(decimalFormat(locale, 2));
  return { decimal, group };
}

export const formatNumber = (value, { locale, maxDecimals = 2 }) =>
  decimalFormat(locale, maxDecimals).format(rounded(value, maxDecimals));

/** `pct` is in percent: 20 gives "20%". `signed` puts a plus before a gain. */
export function formatPercent(pct, { locale, maxDecimals = 1, signed = false }) {
  const shown = rounded(pct, maxDecimals);
  const figure = formatNumber(Math.abs(shown), { locale, maxDecimals });
  return dress(numberFormat(locale, { style: 'percent' }), figure, signOf(shown, signed));
}

/** Hours as a field holds them for editing, with every stored decimal. */
export const hoursToText = (hours, { locale }) => formatNumber(hours, { locale, maxDecimals: HOUR_DECIMALS });

/** A percentage as a field holds it for editing, with every stored decimal. */
export const percentToText = (pct, { locale }) => formatNumber(pct, { locale, maxDecimals: TAX_DECIMALS });
