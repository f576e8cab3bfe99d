/** The words of exports, PDFs and mail. They stand in the app's catalogue, under its tests. */
import { createRequire } from 'node:module';

import i18next from 'i18next';

import { LANGUAGES } from '#rules';

import { rowById } from './access/records.js';

const require = createRequire(import.meta.url);
const catalogue = i18next.createInstance();

await catalogue.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: require(`#words/${language}.json`) }]),
  ),
  fallbackLng: 'en',
  // None of these is a page, so escaping would only show as "&amp;".
  interpolation: { escapeValue: false },
});

/** i18next's `t` for a language or a locale. One that the app lacks gets English. */
export const wordsIn = (locale) => catalogue.getFixedT(new Intl.Locale(locale).language);

/** The locale that a request for a file names, or else the caller's language. */
export const readersLocale = async ({ db, member, query }) =>
  query.locale ?? (await rowById(db, 'users', member.userId)).language;
