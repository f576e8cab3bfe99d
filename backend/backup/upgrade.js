/** Gets the records ready for a server: checks them, and backs them up before their tables are changed. */
import { migrate, migrationsOf, sparingly } from '../app/database/migrations.js';
import { checkNothingIsLeft, checkStorage, hasDatabase, holdsRecords } from '../app/storage/startChecks.js';
import { removeAbandonedScratch } from './scratch.js';
import { withLiveDatabase } from './tables.js';

async function backUpAndMigrate(db, settings) {
  const [before] = (await migrationsOf(db)).pending;
  // Another process has done it meanwhile.
  if (!before) return;
  const { backUpToShelf } = await import('./daily.js');
  console.log('Backing up the records before they are updated for this release…');
  const { file } = await backUpToShelf(db, settings, { before, report: sparingly(console.log) }).catch(
    (error) => {
      error.message = `The records were left as they are, since no backup could be made in BACKUP_DIR. ${error.message}`;
      throw error;
    },
  );
  console.log(`Saved them to ${file}`);
  await migrate(db);
}

export async function prepareRecords(settings) {
  removeAbandonedScratch(settings.dataDir);
  if (!hasDatabase(settings)) return checkNothingIsLeft(settings);
  return withLiveDatabase(settings, async (db) => {
    const { pending } = await migrationsOf(db);
    await checkStorage(db, settings);
    if (pending.length === 0 || !(await holdsRecords(db))) return;
    const { withUpkeepLock } = await import('./lock.js');
    await withUpkeepLock(settings, () => backUpAndMigrate(db, settings));
  });
}
