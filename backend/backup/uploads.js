/** Puts the files that records name back into the folder of uploads. Nothing that is there is ever removed. */
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { isWholeIn, lostPartsOf } from '../app/media/storedFiles.js';
import { flushNames } from '../app/storage/flush.js';
import { copyWhole } from './copies.js';
import { inScratchFolder } from './scratch.js';

const STEP_ROWS = 1000;

async function* uploadsIn(db) {
  for (let after = ''; after !== undefined;) {
    const rows = await db
      .selectFrom('media')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(STEP_ROWS)
      .execute();
    yield* rows;
    after = rows.at(-1)?.id;
  }
}

/**
 * Takes each lost file from `unpacked`, a scratch folder that gives it up, or else from `shared`.
 * Gives how many were `putBack`, and the `media` rows that are still `lost`.
 */
export async function putBackUploads(db, { mediaDir }, { unpacked, shared }) {
  await mkdir(mediaDir, { recursive: true, mode: 0o700 });
  const outcome = { putBack: 0, lost: [] };
  await inScratchFolder(mediaDir, async (scratch) => {
    async function putBack(part) {
      for (const from of [unpacked, shared].filter(Boolean)) {
        if (!(await isWholeIn(from, part))) continue;
        await copyWhole(part.name, { from, to: mediaDir, scratch });
        // So that a large backup does not need its room twice.
        if (from === unpacked) await rm(path.join(from, part.name));
        return true;
      }
      return false;
    }
    for await (const row of uploadsIn(db)) {
      const found = [];
      for (const part of await lostPartsOf(row, mediaDir)) found.push(await putBack(part));
      if (found.includes(false)) outcome.lost.push(row);
      else if (found.length > 0) outcome.putBack += 1;
    }
  });
  await flushNames(mediaDir);
  return outcome;
}
