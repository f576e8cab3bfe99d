/**
 * The folder of the backups that the server makes itself. Each is an archive of the records, named after its moment.
 * They share `media/`, which has one copy of every upload that any of them names.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { utcDay } from '#rules';

const NAME = /^backup-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z(?:-before-([\w-]+))?\.tar\.gz$/;
const NO_NOTES = { hasLostUploads: false, namedUpTo: {} };

export const sharedUploadsIn = (folder) => path.join(folder, 'media');

/** `before` names the migration that the backup goes ahead of. */
export function fileFor(folder, { madeAt, before }) {
  const moment = `${madeAt.slice(0, 19).replaceAll(':', '')}Z`;
  return path.join(folder, `backup-${moment}${before ? `-before-${before}` : ''}.tar.gz`);
}

/** `{ file, madeAt, before }` for each, the newest first. Files of other names are someone else's. */
export function listBackups(folder) {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => NAME.test(name)) : [];
  return names
    .sort()
    .reverse()
    .map((name) => {
      const [, day, hours, minutes, seconds, before] = NAME.exec(name);
      return { file: path.join(folder, name), madeAt: `${day}T${hours}:${minutes}:${seconds}.000Z`, before };
    });
}

/** One a calendar day, so that the hour does not drift, and a backup dated by a wrong clock puts off no other. */
export const isBackupDue = ({ backupDir }, now) =>
  !listBackups(backupDir).some(({ madeAt }) => madeAt.startsWith(utcDay(now)));

/** What the last backup found. Without the notes nothing is lost: unneeded uploads are only kept for longer. */
export function readNotes(folder) {
  try {
    return { ...NO_NOTES, ...JSON.parse(readFileSync(path.join(folder, 'notes.json'), 'utf8')) };
  } catch {
    return NO_NOTES;
  }
}

export function writeNotes(folder, changes) {
  writeFileSync(path.join(folder, 'notes.json'), JSON.stringify({ ...readNotes(folder), ...changes }));
}
