/** Comparing text as people type it. */
import deburr from 'lodash/deburr.js';

/** Keyboards choose the shape of an apostrophe, a quote or a dash by themselves. */
const asTheEyeReads = (text) =>
  text
    .replace(/[`´ʼ‘’‚′]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * Text as it is compared in a search or a duplicate check: no case, no accents, single spaces. The database holds
 * such keys, so a change here needs a migration. Romanian's ș and ț are plain only once they are decomposed.
 */
export const searchKey = (text) => asTheEyeReads(deburr(text.toLowerCase().normalize('NFD')));

export const searchWords = (text) => searchKey(text).split(' ').filter(Boolean);

/** An invoice number as it is compared: "FV 12/3" and "fv12/3" are one invoice. */
export const invoiceKey = (invoiceNo) => searchKey(invoiceNo).replaceAll(' ', '');

/** Whether what was typed to confirm a deletion is the name, as far as the eye can tell. */
export function confirmsName(typed, name) {
  return asTheEyeReads((typed ?? '').normalize()) === asTheEyeReads(name.normalize());
}
