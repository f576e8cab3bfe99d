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
  resolveLocale,
  toCents,
} from '#rules';

const FormatContext = createContext(null);

/** Amounts come as the server's decimal strings or as whole cents. */
export const centsOf = (amount) => (typeof amount === 'string' ? toCents(amount) : amount);

function createFormat(locale, currency) {
  const inLocale = (format) => (value, options) => format(value, { locale, ...options });
  return {
    locale,
    currency,
    amount: (amount, options) => formatAmount(centsOf(amount), { locale, currency, ...options }),
    compactAmount: (amount, options) => formatCompactAmount(centsOf(amount), { locale, ...options }),
    number: inLocale(formatNumber),
    percent: inLocale(formatPercent),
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
