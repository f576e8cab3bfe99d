/** What a search of the costs looks for: words, and amounts as the list prints them or a field would read them. */
import { searchWords } from '../records/index.js';
import { parseAmount } from '../text/index.js';

/** Between them these have both decimal signs. The searcher's own is not known. */
const LOCALES = ['en', 'es'];
/** "- 1 234 567,00 €" */
const MOST_WORDS = 5;

function amountsIn(text, currency) {
  const unsigned = text.replace(/^(\D*)-/, '$1').replace(/^\((.*)\)$/, '$1');
  const readings = LOCALES.map((locale) => parseAmount(unsigned, { locale, currency }).cents);
  return [...new Set(readings.filter((cents) => cents !== undefined))].map((cents) =>
    unsigned === text ? cents : 0 - cents,
  );
}

/**
 * The terms of a search, each of which must match: by one of its `amounts`, in cents, or else by its `word`.
 * Neighbouring words that read as one amount, such as "4 312,50 €", are one term, which also matches if all its
 * `parts` do.
 */
export function searchTerms(search, currency) {
  const words = searchWords(search);
  const termOf = (run) => ({
    amounts: amountsIn(run.join(' '), currency),
    ...(run.length === 1 ? { word: run[0] } : { parts: run.map((word) => termOf([word])) }),
  });
  const terms = [];
  while (words.length > 0) {
    let length = Math.min(words.length, MOST_WORDS);
    while (length > 1 && termOf(words.slice(0, length)).amounts.length === 0) length -= 1;
    terms.push(termOf(words.splice(0, length)));
  }
  return terms;
}
