/** The commands that back up and restore, and what they print. One that leaves files missing ends with status 1. */
import path from 'node:path';

import { uploadsLost } from '../app/storage/advice.js';
import { backUp } from './backUp.js';
import { restore } from './restore.js';
import { restoreUploads } from './restoreUploads.js';

const tally = ({ records, files }) => `${records} records and ${files} uploads`;

/** An interrupted command must still run its exit hooks, which remove what is half done. */
function exitOnInterrupt() {
  process.on('SIGINT', () => process.exit(130));
  process.on('SIGTERM', () => process.exit(143));
}

function listLost(settings, names) {
  for (const name of names) console.error(`Gone or cut short: ${path.join(settings.mediaDir, name)}`);
}

function failFor(settings, cause) {
  console.error(uploadsLost(settings, cause).message);
  process.exitCode = 1;
}

export async function backupCommand(settings, file) {
  exitOnInterrupt();
  const saved = await backUp(settings, file);
  console.log(`Saved ${tally(saved)} to ${file}`);
  listLost(settings, saved.lostFiles);
  if (saved.lostFiles.length > 0)
    failFor(settings, `The backup lacks ${saved.lostFiles.length} of the files.`);
}

export async function restoreCommand(settings, file, { keepSignIns }) {
  exitOnInterrupt();
  const restored = await restore(settings, file, { keepSignIns });
  const { madeAt, setAside, lost, lostCount, sharedUploads } = restored;
  console.log(`Restored ${tally(restored)}, as they were at ${madeAt}`);
  if (setAside) console.log(`The damaged database is kept as ${setAside}`);
  if (!keepSignIns) console.log('Everyone must sign in again, and open invites have ended.');
  console.log('Check the team: anyone who was removed since then is a member again.');

  listLost(
    settings,
    lost.map((row) => row.storageKey),
  );
  // Those that were lost before the backup was made are no fault of the restore's.
  if (sharedUploads && lost.length > lostCount) {
    failFor(
      settings,
      `${lost.length} of the uploads are missing. This backup keeps them in ${sharedUploads}.`,
    );
  }
}

export async function restoreUploadsCommand(settings, file, { forgetLost }) {
  exitOnInterrupt();
  const { putBack, lost } = await restoreUploads(settings, { file, forgetLost });
  console.log(`Uploads brought back: ${putBack}`);
  if (lost.length === 0) return;
  listLost(
    settings,
    lost.map((row) => row.storageKey),
  );
  if (forgetLost)
    console.log(`Uploads given up: ${lost.length}. Phones send again those that they still have.`);
  else failFor(settings, `${lost.length} of the uploads are still missing.`);
}
