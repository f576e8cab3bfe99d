/** Where the read cache is kept in a browser. */
import { del, get, set } from 'idb-keyval';

const KEY = 'read-cache';

export const cacheFile = {
  read: () => get(KEY),
  write: (text) => set(KEY, text),
  remove: () => del(KEY),
};
