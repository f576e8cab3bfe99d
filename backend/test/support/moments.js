/** Puts a running stand-in back to an earlier moment, as a restore does, in a few milliseconds. */
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { insertRows } from '../../app/database/queries.js';
import { inSnapshot } from '../../app/database/transactions.js';
import { markRestored } from '../../backup/afterRestore.js';
import { tablesOf, withDatabase } from '../../backup/tables.js';

let knownTables;

async function readRows(db) {
  knownTables ??= await withDatabase({ sqliteFile: ':memory:' }, tablesOf);
  return inSnapshot(db, async (view) => {
    const rows = new Map();
    for (const table of knownTables) rows.set(table, await view.selectFrom(table).selectAll().execute());
    return rows;
  });
}

/**
 * Gives `goBack({ keepSignIns, keepUploads })`, which may be called any number of times. Without `keepUploads`, the
 * files stored since the moment are lost. Files deleted since then stay deleted.
 */
export async function saveMoment({ db, files, clock, rereadEpoch }) {
  const wentBackTo = clock().toISOString();
  const rows = await readRows(db);
  const names = new Set(await readdir(files.folder));

  return async function goBack({ keepSignIns = true, keepUploads = false } = {}) {
    const newer = keepUploads ? [] : (await readdir(files.folder)).filter((name) => !names.has(name));
    await db.transaction().execute(async (to) => {
      for (const table of knownTables.toReversed()) await to.deleteFrom(table).execute();
      for (const [table, saved] of rows) await insertRows(to, table, saved);
      await markRestored(to, { restoredAt: clock().toISOString(), wentBackTo, keepSignIns });
    });
    await rereadEpoch();
    for (const name of newer) await rm(path.join(files.folder, name), { force: true });
  };
}
