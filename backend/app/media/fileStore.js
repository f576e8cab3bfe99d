/** The folder of uploaded files. Each is named by a random key, never by anything that a client sent. */
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LIMITS } from '#rules';

import { Refusal } from '../http/answers.js';
import { uploadsLost } from '../storage/advice.js';
import { flushNames } from '../storage/flush.js';
import { hasRoom, isOutOfRoom, uploadsReserve, whileRoomLasts } from '../storage/room.js';
import { isWholeIn, lostPartsOf, partsOf, storedName } from './storedFiles.js';

export async function openFileStore(settings) {
  const folder = settings.mediaDir;
  const reserve = uploadsReserve(settings);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (storageKey, options) => path.join(folder, storedName(storageKey, options));

  return {
    folder,
    pathOf,
    hasRoom: () => hasRoom(folder, reserve, LIMITS.fileBytes),
    flushNames: () => flushNames(folder),

    /** Writes a buffer or a stream through to the disk, unless that would take the room that records need. */
    async write(storageKey, content, options) {
      const chunks = whileRoomLasts(content.pipe ? content : [content], folder, reserve);
      await writeFile(pathOf(storageKey, options), chunks, { flush: true }).catch((error) => {
        throw isOutOfRoom(error) ? new Refusal('storage_full') : error;
      });
    },

    /** Whether the disk still has all of a `media` row's files. */
    has: async (row) => (await lostPartsOf(row, folder)).length === 0,

    /** Gives the handle of a `media` row's file. What is left of a damaged one is not served as if it were whole. */
    async open(row, { thumbnail } = {}) {
      const part = partsOf(row)[thumbnail ? 1 : 0];
      if (!(await isWholeIn(folder, part)))
        throw uploadsLost(settings, `The upload ${part.name} is gone or cut short.`);
      return open(path.join(folder, part.name));
    },

    async remove(storageKey) {
      for (const thumbnail of [false, true]) await rm(pathOf(storageKey, { thumbnail }), { force: true });
    },
  };
}
