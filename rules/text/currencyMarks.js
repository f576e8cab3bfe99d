/** The symbols, codes and words by which people name a currency beside an amount. */

/** Written in lower case, without spaces, dots or accents. */
const DOLLAR = '$ dollar dollars dolar dolari dolares';
const MARKS = {
  USD: `${DOLLAR} usd us us$ $us u$s u$d`,
  EUR: '€ eur euro euros euri',
  GBP: '£ gbp gb gb£ £gb uk£ stg sterling pound pounds quid lira lire libra libras livre livres pfund',
  RON: 'ron lei leu',
  CAD: `${DOLLAR} cad ca ca$ $ca c$ $c can$ $can cdn cdn$`,
  AUD: `${DOLLAR} aud au au$ $au a$ $a`,
};
/** Halves of a mark, as in "$12 US", which mean nothing alone. */
const HALVES = ['us', 'gb', 'ca', 'au'];

/** Neighbours' and suppliers' currencies. Any other currency symbol is recognised by its Unicode class. */
const FOREIGN =
  /^(?:(?!¢)\p{Sc}|(?:[a-z]{2}|mex|r|s)\$|\$[a-z]{2}|aed|ars|bgn|brl|chf|clp|cny|cop|czk|dkk|fr|francs?|franken|ft|hkd|huf|inr|jpy|kc|kr|mad|mdl|mxn|nok|nzd|pen|pesos?|pln|rmb|rsd|rub|sek|sfr|sgd|try|uah|yen|zar|zl|zł)$/u;

const names = (currency, mark) => MARKS[currency].split(' ').includes(mark);

/** "USD $", "$CAD" and "US dollars" are two marks run together. */
const marksIn = (text) =>
  text
    .normalize('NFD')
    .replace(/[ .\u0300-\u036f]/g, '')
    .replace(/^(usd|eur|gbp|cad|aud)([$€£])$|^([$€£])(usd|eur|gbp|cad|aud)$/, '$1$3 $2$4')
    .replace(/^us(?=dol)/, 'us ')
    .split(' ')
    .filter(Boolean);

/** What is wrong with the texts that stand around a figure: `malformed`, `other_currency`, or nothing. */
export function faultInMarks(texts, currency) {
  const marks = texts.flatMap(marksIn);
  const isKnown = (mark) => FOREIGN.test(mark) || Object.keys(MARKS).some((code) => names(code, mark));
  if (!marks.every(isKnown) || (marks.length === 1 && HALVES.includes(marks[0]))) return 'malformed';
  return marks.every((mark) => names(currency, mark)) ? null : 'other_currency';
}
