/** Amounts, hours, percentages and dates as text: how people type them, and how each locale writes them. */
export { formatDay, formatInstant, formatMonth } from './dates.js';
export { amountToText, currencySymbol, formatAmount, formatCompactAmount } from './formatAmount.js';
export { currencyOfRegion, resolveLocale } from './locales.js';
export {
  formatNumber,
  formatPercent,
  formatProgress,
  hoursToText,
  numberSigns,
  percentToText,
} from './numbers.js';
export { parseAmount } from './parseAmount.js';
export { parseHours } from './parseHours.js';
export { parsePercent } from './parsePercent.js';
