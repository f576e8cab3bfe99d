/** An installation that holds what release 1.0.0 stored, before this release's server has opened it. */
import { mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';

import * as tar from 'tar';

import { migrate } from '../../app/database/migrations.js';
import { readSettings } from '../../app/settings.js';
import { copyTables, tablesOf, withDatabaseAsItIs } from '../../backup/tables.js';
import { newInstallation } from './installation.js';

/** Copied table by table, so that on PostgreSQL too the migrations meet the old rows. */
export async function installFormat1(file) {
  const installation = await newInstallation();
  const { settings, folder } = installation;
  const old = readSettings({ DATA_DIR: path.join(folder, 'old') });
  for (const { dataDir } of [old, settings]) mkdirSync(dataDir);
  await tar.extract({ file, cwd: old.dataDir });
  renameSync(old.mediaDir, settings.mediaDir);
  await withDatabaseAsItIs(old, (from) =>
    withDatabaseAsItIs(settings, async (to) => {
      await migrate(to, { last: '001-records' });
      await copyTables(await tablesOf(from), { from, to });
    }),
  );
  return installation;
}
