/** From the app's language and the device's settings to a locale, and from a region to its currency. */

const HOME_REGIONS = { en: 'US', ro: 'RO', es: 'ES', fr: 'FR', de: 'DE' };

const REGIONS_BY_CURRENCY = {
  USD: 'US AS BQ EC FM GU MH MP PA PR PW SV TC TL VG VI',
  EUR:
    'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK ' +
    'AD AX BL EA GF GP IC MC ME MF MQ PM RE SM VA XK YT',
  GBP: 'GB GG IM JE',
  RON: 'RO',
  CAD: 'CA',
  AUD: 'AU CC CX KI NF NR TV',
};

/**
 * The language with the device's region when the device speaks that language, and with its home region when
 * not. `deviceLocales` is the device's list of `{ languageCode, regionCode }`, most preferred first.
 */
export function resolveLocale(language, deviceLocales = []) {
  const spoken = deviceLocales.find(
    ({ languageCode, regionCode }) => languageCode === language && /^([A-Z]{2}|\d{3})$/.test(regionCode),
  );
  return `${language}-${spoken?.regionCode ?? HOME_REGIONS[language]}`;
}

/** The currency that a region pays in, or null when it is none of the six. */
export const currencyOfRegion = (regionCode) =>
  Object.keys(REGIONS_BY_CURRENCY).find((currency) =>
    REGIONS_BY_CURRENCY[currency].split(' ').includes(regionCode?.toUpperCase()),
  ) ?? null;
