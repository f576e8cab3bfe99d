/** The locales that the tests walk: each language at home, and the regions that write numbers differently. */
export const HOME_LOCALES = ['en-US', 'ro-RO', 'es-ES', 'fr-FR', 'de-DE'];
export const ALL_LOCALES = [
  ...HOME_LOCALES,
  ...'en-GB en-CA en-AU en-IE en-IN en-ZA en-DE en-CH en-SE ro-MD es-MX es-US es-AR es-419'.split(' '),
  ...'fr-CA fr-CH fr-BE fr-LU de-CH de-AT'.split(' '),
];

/** Intl's no-break spaces as plain ones, so that expected text can be read. */
export const plain = (text) => text.replace(/[\u00a0\u202f]/g, ' ');

export const SEEDED = { seed: 20_270_106, numRuns: 50 };
