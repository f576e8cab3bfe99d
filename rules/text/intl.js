/**
 * The only door to Intl. A phone's engine has `format` and little else, so whatever we need to know of a
 * locale is read off formatted samples.
 */

/** Building a formatter costs far more than using one. */
function cached(Formatter) {
  const formatters = new Map();
  return (locale, options) => {
    const key = `${locale} ${JSON.stringify(options)}`;
    if (!formatters.has(key)) formatters.set(key, new Intl[Formatter](locale, options));
    return formatters.get(key);
  };
}

export const numberFormat = cached('NumberFormat');
export const dateFormat = cached('DateTimeFormat');

export const currencyFormat = (locale, currency, currencyDisplay = 'symbol') =>
  numberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

/** A formatter's decimal and grouping signs, and whether it groups by twos above the thousands, as India does. */
export function signsOf(formatter) {
  const sample = formatter.format(1234567.5);
  const [, group, decimal] = /4(\D?)567(\D)5/.exec(sample);
  return { decimal, group, byTwos: /2\D3/.test(sample) };
}

/** `figure` dressed as the formatter dresses a number: its symbol, spacing and sign, each in its place. */
export function dress(formatter, figure, sign = '') {
  const sample = formatter.format(sign ? -1 : 1);
  return (sign === '+' ? sample.replace(/[-\u2212]/, '+') : sample).replace(/\d(.*\d)?/, figure);
}

/** The sign to show for a value that is already rounded. Zero never has one. */
export function signOf(value, signed) {
  if (value < 0) return '-';
  return signed && value > 0 ? '+' : '';
}

export const languageOf = (locale) => locale.slice(0, 2);
