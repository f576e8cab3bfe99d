/** The one formatter: the app's language, the device's region and the company's currency. */
import { useLocales } from 'expo-localization';
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatAmount,
  formatCompactAmount,
  formatDay,
  formatInstant,
  formatMonth,
  formatNumber,
  formatPercent,
  formatProgress,
  resolveLocale,
  toCents,
} from '#rules';

const FormatContext = createContext(null);

/** A number here would be cents in the wrong place, and show a hundred times too large. */
export function centsOf(decimal) {
  if (typeof decimal !== 'string') throw new TypeError('Expected an amount as a decimal string');
  return toCents(decimal);
}

function createFormat(locale, currency) {
  const inLocale = (format) => (value, options) => format(value, { locale, ...options });
  return {
    locale,
    currency,
    amount: (decimal, options) => formatAmount(centsOf(decimal), { locale, currency, ...options }),
    cents: (cents, options) => formatAmount(cents, { locale, currency, ...options }),
    compactAmount: inLocale(formatCompactAmount),
    number: inLocale(formatNumber),
    percent: inLocale(formatPercent),
    progress: inLocale(formatProgress),
    day: inLocale(formatDay),
    month: inLocale(formatMonth),
    instant: inLocale(formatInstant),
  };
}

export function FormatProvider({ currency, children }) {
  const locale = resolveLocale(useTranslation().i18n.language, useLocales());
  const format = useMemo(() => createFormat(locale, currency), [locale, currency]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

export const useFormat = () => use(FormatContext);
