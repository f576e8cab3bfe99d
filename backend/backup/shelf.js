/**
 * The folder of the backups that the server makes itself. Each is an archive of the records, named after its moment.
 * They share a folder with one copy of every upload that any of them names.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const NAME = /^backup-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z(?:-before-([\w-]+))?\.tar\.gz$/;
const NO_NOTES = { hasLostUploads: false, namedUpTo: {} };

/** Not `media`, which would be the uploads themselves if BACKUP_DIR named a data folder. */
export const sharedUploadsIn = (folder) => path.join(folder, 'shared-uploads');

/** `before` names the migration that the backup goes ahead of. */
export function fileFor(folder, { madeAt, before }) {
  const moment = `${madeAt.slice(0, 19).replaceAll(':', '')}Z`;
  return path.join(folder, `backup-${moment}${before ? `-before-${before}` : ''}.tar.gz`);
}

/** A backup disk that has failed must not stop the server. The next backup reports it. */
function namesIn(folder) {
  try {
    return readdirSync(folder);
  } catch {
    return [];
  }
}

/** `{ file, madeAt, before }` for each, the newest first. Files of other names are someone else's. */
export function listBackups(folder) {
  return namesIn(folder)
    .filter((name) => NAME.test(name))
    .sort()
    .reverse()
    .map((name) => {
      const [, day, hours, minutes, seconds, before] = NAME.exec(name);
      return { file: path.join(folder, name), madeAt: `${day}T${hours}:${minutes}:${seconds}.000Z`, before };
    });
}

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
