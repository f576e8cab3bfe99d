/** Errors for a disk that has lost something. Each gives the cause, and the command that mends it. */
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { listBackups } from '../../backup/shelf.js';

const NAME = 'construction-site-tracking';
const CLI_FILE = fileURLToPath(new URL('../../cli.js', import.meta.url));

const quoted = (word) => (/\s/.test(word) ? `"${word}"` : word);

/** On a line of its own, and as this installation would type it. */
function command({ dataDir }, ...words) {
  const program = path.basename(process.argv[1] ?? '') === NAME ? [NAME] : ['node', CLI_FILE];
  return `\n  ${[...program, ...words, '--data-dir', dataDir].map(quoted).join(' ')}`;
}

function restoreCommand(settings) {
  const [newest] = listBackups(settings.backupDir);
  const choice = newest ? `the last backup, of ${newest.madeAt}` : 'a backup';
  return `restore ${choice}. The uploads are kept:${command(settings, 'restore', newest?.file ?? 'FILE')}`;
}

export const placeOfRecords = (settings) =>
  settings.databaseUrl ? 'The PostgreSQL database' : `The database ${settings.sqliteFile}`;

export const recordsGone = (settings, sign) =>
  new Error(
    `${placeOfRecords(settings)} is missing or empty, but ${sign}.\n` +
      `Check DATA_DIR and DATABASE_URL. To begin with no records, choose empty folders for DATA_DIR and BACKUP_DIR.\n` +
      `If the records are lost, ${restoreCommand(settings)}`,
  );

export const recordsDamaged = (settings, cause) =>
  Object.assign(
    new Error(
      `${placeOfRecords(settings)} is damaged (${cause}).\nWith the server stopped, ${restoreCommand(settings)}`,
    ),
    { code: 'SQLITE_CORRUPT' },
  );

export const uploadsLost = (settings, cause) =>
  new Error(
    `${cause}\nCheck that ${settings.mediaDir} is in place. If uploads are lost, this brings them back from the ` +
      `daily backups, or from a backup FILE named after it:${command(settings, 'restore-uploads')}\n` +
      'Add --forget-lost to go on without those that no backup has.',
  );
