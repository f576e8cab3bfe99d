/** The backups that the server makes itself, into BACKUP_DIR. */
import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { utcDay } from '#rules';

import { isWholeIn } from '../app/media/storedFiles.js';
import { flushNames } from '../app/storage/flush.js';
import { areOnSameDisk, hasRoom, needRoom, RESERVES, uploadsReserve } from '../app/storage/room.js';
import { packArchive, stagingIn } from './archive.js';
import { copyWhole, hold } from './copies.js';
import { withUpkeepLock } from './lock.js';
import { thinOut } from './retention.js';
import { inScratchFolder } from './scratch.js';
import { fileFor, listBackups, sharedUploadsIn, writeNotes } from './shelf.js';
import { takeSnapshot } from './snapshot.js';
import { withLiveDatabase } from './tables.js';

/**
 * A copy outlives damage to its original. On the records' own disk it must not take the room that new photos need,
 * so there a link does when room is short.
 */
async function share(part, folders, settings) {
  const { from, to } = folders;
  if (await isWholeIn(to, part)) return;
  const { size } = await stat(path.join(from, part.name));
  if (areOnSameDisk(from, to) && !(await hasRoom(to, (disk) => 2 * uploadsReserve(settings)(disk), size))) {
    await hold(part.name, folders);
  } else {
    await needRoom(to, RESERVES.backups, size);
    await copyWhole(part.name, folders);
  }
}

/** The caller holds the upkeep lock. Gives what `takeSnapshot` does, and the `file`. */
export async function backUpToShelf(db, settings, { before, report, clock = () => new Date() } = {}) {
  const { dataDir, mediaDir, backupDir } = settings;
  const shared = sharedUploadsIn(backupDir);
  await mkdir(shared, { recursive: true, mode: 0o700 });

  const saved = await inScratchFolder(dataDir, async (folder) => {
    const staging = stagingIn(folder);
    const snapshot = await inScratchFolder(backupDir, (scratch) => {
      const keep = (part) => share(part, { from: mediaDir, to: shared, scratch }, settings);
      return takeSnapshot(db, staging, { mediaDir, keep, report, clock });
    });
    await flushNames(shared);
    const file = fileFor(backupDir, { madeAt: snapshot.madeAt, before });
    await packArchive(staging, { ...snapshot, sharesUploads: true }, file, report);
    return { ...snapshot, file };
  });
  writeNotes(backupDir, { hasLostUploads: saved.lostFiles.length > 0 });
  await thinOut(backupDir, { needed: saved.names, now: clock() });
  return saved;
}

/** One a calendar day, so that the hour does not drift, and a backup dated by a wrong clock puts off no other. */
const isBackupDue = ({ backupDir }, now) =>
  !listBackups(backupDir).some(({ madeAt }) => madeAt.startsWith(utcDay(now)));

/** Gives nothing if there was no need, as when another process has just made today's. */
export const backUpIfDue = (settings, clock = () => new Date()) =>
  withUpkeepLock(settings, async () =>
    isBackupDue(settings, clock())
      ? withLiveDatabase(settings, (db) => backUpToShelf(db, settings, { clock }))
      : null,
  );
