/** A currency's name in the user's language, with its code. */
import { useTranslation } from 'react-i18next';

/** Returns `nameOf(currency)`: "Euro (EUR)". */
export function useCurrencyName() {
  const { t } = useTranslation();
  return (currency) => `${t(`currencies.${currency}`)} (${currency})`;
}
