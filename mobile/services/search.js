/** Searching a list on the device, comparing text as the server's search does. */
import { searchKey } from '#rules';

/** The items whose text holds every word of `search`. */
export function searchIn(items, search, textOf) {
  const words = searchKey(search).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = searchKey(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
