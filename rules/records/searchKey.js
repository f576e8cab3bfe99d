/** Comparing text as people type it. */

const singleSpaced = (text) => text.replace(/\s+/g, ' ').trim();

/** Text as it is compared in a search or a duplicate check: no case, no accents, single spaces. */
export function searchKey(text) {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return singleSpaced(plain.toLowerCase().replace(/ß/g, 'ss'));
}

/** Whether what was typed to confirm a deletion is the name, as far as the eye can tell. */
export function confirmsName(typed, name) {
  return singleSpaced((typed ?? '').normalize()) === singleSpaced(name.normalize());
}
