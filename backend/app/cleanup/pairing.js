/**
 * Which database the uploads in a data folder belong to. A server started on the wrong database knows none of
 * them, and must not take them for strays.
 */
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const markerIn = (dataDir) => path.join(dataDir, 'media-belongs-to');

/** A database is known by the instant of its first migration. */
async function identityOf(db) {
  const first = await db
    .selectFrom('kysely_migration')
    .select('timestamp')
    .orderBy('name')
    .executeTakeFirst();
  return `the database created at ${first.timestamp}\n`;
}

export async function pairWithDatabase(db, { dataDir }) {
  await writeFile(markerIn(dataDir), await identityOf(db), { flush: true });
}

export async function isPairedWith(db, { dataDir }) {
  return (
    existsSync(markerIn(dataDir)) && (await readFile(markerIn(dataDir), 'utf8')) === (await identityOf(db))
  );
}
