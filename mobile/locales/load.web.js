/** A browser fetches only the language in use. English is always there, for when that fails. */
import en from './en.json';

const FILES = {
  ro: () => import('./ro.json'),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  de: () => import('./de.json'),
};

export const bundled = { en };

export const fetchLabels = async (language) => (await FILES[language]()).default;
