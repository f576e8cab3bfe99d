/** Searching a list on the device, as people type: any letter case, with or without accents. */
const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The items whose text holds every word of `search`. */
export function searchIn(items, search, textOf) {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = fold(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
