/** Each language in its own words, so that people find theirs whatever the app is set to. */
export const LANGUAGE_NAMES = { en: 'English', ro: 'Română', es: 'Español', fr: 'Français', de: 'Deutsch' };

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));
