/** The app's language: the user's choice on this device, or else the device's own. */
import './device/plurals';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '#rules';
import { bundled, fetchLabels } from '@/locales/load';
import { preferences } from './device/preferences';

const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(bundled).map(([language, translation]) => [language, { translation }]),
  ),
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws strings as text, so escaping would only show as "&amp;".
  interpolation: { escapeValue: false },
});

async function speak(language) {
  if (!i18next.hasResourceBundle(language, 'translation'))
    await fetchLabels(language).then(
      (labels) => i18next.addResourceBundle(language, 'translation', labels),
      () => {},
    );
  await i18next.changeLanguage(language);
}

export async function loadLanguage() {
  await speak((await preferences.read('language')) ?? deviceLanguage());
}

export async function chooseLanguage(language) {
  await speak(language);
  await preferences.write('language', language);
}

export { i18next };
