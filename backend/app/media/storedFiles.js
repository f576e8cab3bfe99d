/** The files on disk that make up an upload, and whether they are still there. */
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { hasThumbnail } from '#rules';

export const storedName = (storageKey, { thumbnail } = {}) =>
  thumbnail ? `${storageKey}.thumb` : storageKey;

/** Nothing for a file that the server did not put there. */
export const storageKeyOf = (name) => /^([0-9a-f-]{36})(\.thumb)?$/.exec(name)?.[1];

/** A `media` row's original and, if it has one, its thumbnail, as `{ name, bytes }`. Only the first has a known size. */
export function partsOf({ storageKey, contentType, bytes }) {
  const thumbnail = { name: storedName(storageKey, { thumbnail: true }) };
  return [{ name: storageKey, bytes }, ...(hasThumbnail(contentType) ? [thumbnail] : [])];
}

/** False for a file that is gone, emptied or cut short. */
export async function isWholeIn(folder, { name, bytes = 1 }) {
  try {
    return (await stat(path.join(folder, name))).size >= bytes;
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    return false;
  }
}

export async function lostPartsOf(row, folder) {
  const lost = [];
  for (const part of partsOf(row)) if (!(await isWholeIn(folder, part))) lost.push(part);
  return lost;
}
