/** Brings back lost uploads and leaves the records as they are. The server may keep running. */
import { pairWithDatabase } from '../app/cleanup/pairing.js';
import { hasTable } from '../app/database/migrations.js';
import { batchesOf } from '../app/database/queries.js';
import { readEpoch, startEpoch } from '../app/epoch.js';
import { openFileStore } from '../app/media/fileStore.js';
import { isWholeIn, partsOf } from '../app/media/storedFiles.js';
import { thumbnailOf } from '../app/media/thumbnail.js';
import { holdsUploads } from '../app/storage/startChecks.js';
import { stagingIn, unpackArchive } from './archive.js';
import { inScratchFolder } from './scratch.js';
import { sharedUploadsIn } from './shelf.js';
import { withRecords } from './tables.js';
import { putBackUploads } from './uploads.js';

/** Gives the rows whose original is lost. A thumbnail can be made again. */
async function remakeThumbnails(rows, settings) {
  const files = await openFileStore(settings);
  const lost = [];
  for (const row of rows) {
    if (await isWholeIn(files.folder, partsOf(row)[0])) {
      const thumbnail = await thumbnailOf(files.pathOf(row.storageKey), row.contentType);
      await files.write(row.storageKey, thumbnail, { thumbnail: true });
    } else lost.push(row);
  }
  return lost;
}

/** Their records then show them as not yet sent. It goes by key, so that one that has just been sent again stays. */
async function forget(db, rows) {
  for (const keys of batchesOf(rows.map((row) => row.storageKey))) {
    await db.deleteFrom('media').where('storageKey', 'in', keys).execute();
  }
}

/** Takes them from the daily backups, and first from `file` if it is given. Gives `{ putBack, lost }`. */
export const restoreUploads = (settings, { file, forgetLost }) =>
  withRecords(settings, (db) =>
    inScratchFolder(settings.dataDir, async (folder) => {
      const staging = stagingIn(folder);
      const manifest = file && (await unpackArchive(file, staging));
      const shared = manifest?.sharedUploads ?? sharedUploadsIn(settings.backupDir);
      // The whole data folder may have been lost, and with it the mark of whose uploads these are.
      if (!(await holdsUploads(settings.mediaDir))) await pairWithDatabase(db, settings);
      const found = await putBackUploads(db, settings, { unpacked: staging.mediaDir, shared });
      const lost = await remakeThumbnails(found.lost, settings);
      if (forgetLost) await forget(db, lost);
      // Phones then send their last days' photos again. Records of release 1.0.0 get an epoch with their upgrade.
      if (lost.length > 0 && (await hasTable(db, 'epoch')))
        await startEpoch(db, (await readEpoch(db)).restoredAt);
      return { putBack: found.putBack + found.lost.length - lost.length, lost };
    }),
  );
