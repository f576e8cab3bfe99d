/** A phone set to American English, unless a test changes `getLocales`. */
export const getLocales = jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }]);
export const useLocales = () => getLocales();
