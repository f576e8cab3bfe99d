/** Which of the server's own backups are kept, and which of the uploads that they share. */
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import uniqBy from 'lodash/uniqBy.js';

import { storageKeyOf } from '../app/media/storedFiles.js';
import { listBackups, readNotes, sharedUploadsIn, writeNotes } from './shelf.js';

const DAYS = 7;
const WEEKS = 5;
const WEEK_MS = 7 * 86_400_000;
const A_MONDAY = Date.parse('2001-01-01');

const dayOf = ({ madeAt }) => madeAt.slice(0, 10);
const weekOf = ({ madeAt }) => Math.floor((Date.parse(madeAt) - A_MONDAY) / WEEK_MS);

/** Only days and weeks that have a backup count, so a server that was off for months throws none away early. */
export function backupsToKeep(newestFirst, now) {
  const upgrades = newestFirst.filter(
    ({ before, madeAt }) => before && now - new Date(madeAt) < WEEKS * WEEK_MS,
  );
  return new Set([
    ...uniqBy(newestFirst, dayOf).slice(0, DAYS),
    ...uniqBy(newestFirst, weekOf).slice(0, WEEKS),
    // An upgrade that fails is tried again at each start, with a backup each time.
    ...uniqBy(upgrades, 'before'),
  ]);
}

/** Called after a backup that names the files in `needed`. An upload goes with the last backup that named it. */
export async function thinOut(folder, { needed, now }) {
  const backups = listBackups(folder);
  const kept = backupsToKeep(backups, now);
  for (const backup of backups) if (!kept.has(backup)) await rm(backup.file);

  // For each upload that the records no longer name: the newest backup that could have named it.
  const { namedUpTo: known } = readNotes(folder);
  const namedUpTo = {};
  const oldest = backups.findLast((backup) => kept.has(backup));
  for (const name of await readdir(sharedUploadsIn(folder))) {
    if (needed.has(name) || !storageKeyOf(name)) continue;
    const moment = known[name] ?? backups[0].madeAt;
    if (moment < oldest.madeAt) await rm(path.join(sharedUploadsIn(folder), name));
    else namedUpTo[name] = moment;
  }
  writeNotes(folder, { namedUpTo });
}
