/** The read cache as the browser has stored it. */
import { expect } from '@jest/globals';
import { eventually } from './actions.js';

export const storedCache = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
          const read = database.transaction('keyval').objectStore('keyval').get('read-cache');
          read.onsuccess = () => resolve(read.result ?? '');
        };
      }),
  );

export const cacheHolds = (page, words) =>
  eventually(async () => expect(await storedCache(page)).toContain(words));
export const cacheLacks = (page, words) =>
  eventually(async () => expect(await storedCache(page)).not.toContain(words));
