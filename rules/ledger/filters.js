/** What the ledger can be narrowed by. */
import { readDecimal } from '../books/index.js';
import { COST_CATEGORIES, COST_KINDS, fieldRules, searchKey, validate } from '../records/index.js';

const { checked, choice, id, month, optional, text } = fieldRules;

/** In place of a stage's id: the cost lines that have no stage. */
export const NO_STAGE = 'none';

const stageOrNone = checked(
  text().transform((raw) => raw?.toLowerCase?.() ?? raw),
  (value) => value !== NO_STAGE && validate(id(), value).errors?.[0],
);

export const ledgerFilters = {
  projectId: optional(id()),
  stageId: optional(stageOrNone),
  month: optional(month()),
  category: optional(choice(COST_CATEGORIES)),
  kind: optional(choice(COST_KINDS)),
  q: optional(text()),
};

/** The words of a search, each of which must match. A word that is a plain number also finds that amount. */
export function searchTerms(search) {
  const centsOf = (word) =>
    /^\d{1,9}([.,]\d\d?)?$/.test(word) ? readDecimal(word.replace(',', '.'), 2).units : null;
  return searchKey(search)
    .split(' ')
    .filter(Boolean)
    .map((word) => ({ word, cents: centsOf(word) }));
}
