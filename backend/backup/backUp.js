/** Makes a backup that is one file, with all the uploads inside. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import { packArchive, stagingIn } from './archive.js';
import { hold } from './copies.js';
import { inScratchFolder } from './scratch.js';
import { takeSnapshot } from './snapshot.js';
import { withRecords } from './tables.js';

/** Gives `{ madeAt, records, files, lostFiles }`. */
export async function backUp(settings, file) {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const { dataDir, mediaDir } = settings;
  return withRecords(settings, (db) => {
    // With the wrong data folder, PostgreSQL's records would pass for those of a firm that has lost its uploads.
    if (!existsSync(dataDir))
      throw new Error(`There is no folder ${dataDir}. Use the same settings as the server.`);
    return inScratchFolder(dataDir, async (folder) => {
      const staging = stagingIn(folder);
      const keep = ({ name }) => hold(name, { from: mediaDir, to: staging.mediaDir });
      const snapshot = await takeSnapshot(db, staging, { mediaDir, keep });
      await packArchive(staging, snapshot, path.resolve(file));
      return snapshot;
    });
  });
}
