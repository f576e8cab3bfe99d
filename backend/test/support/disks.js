/** Ways in which a disk fails a data folder, and a firm to try them on. */
import { closeSync, openSync, readdirSync, rmSync, writeSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { withDatabaseAsItIs } from '../../backup/tables.js';
import { clientFor } from './client.js';
import { firmWithEveryRecord, readEveryRecord } from './everyRecord.js';
import { newInstallation } from './installation.js';

/** Resolves with the first truthy outcome of `look()`. The test's own timeout ends the wait. */
export async function until(look) {
  for (;;) {
    const found = await look();
    if (found) return found;
    await sleep(25);
  }
}

export const signIn = async (url, { email, password }) =>
  clientFor(url, (await clientFor(url).post('/auth/login', { email, password })).token);

/** An installation with its `server` running, its `firm`, and all that the owner `read` of it. */
export async function installationWithFirm(options) {
  const installation = await newInstallation(options);
  const server = await installation.start();
  const firm = await firmWithEveryRecord(server.url);
  return { ...installation, server, firm, read: await readEveryRecord(firm.owner) };
}

export const uploadsOf = ({ mediaDir }) =>
  readdirSync(mediaDir)
    .sort()
    .map((name) => path.join(mediaDir, name));

export async function loseDatabase(settings) {
  if (settings.databaseUrl) {
    await withDatabaseAsItIs(settings, (db) =>
      sql`drop schema public cascade; create schema public`.execute(db),
    );
  } else {
    for (const suffix of ['', '-wal', '-shm']) rmSync(settings.sqliteFile + suffix, { force: true });
  }
}

/** Zeroes the first page of a SQLite table or index. */
export async function zeroPageOf(name, settings) {
  const { page, size } = await withDatabaseAsItIs(settings, async (db) => {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
    const place = sql`select rootpage as page, page_size as size from sqlite_master, pragma_page_size where name = ${name}`;
    return (await place.execute(db)).rows[0];
  });
  const file = openSync(settings.sqliteFile, 'r+');
  writeSync(file, Buffer.alloc(size), 0, size, (page - 1) * size);
  closeSync(file);
}

/** The arguments of the command that an error message tells its reader to run. */
export const adviceIn = (message) => /cli\.js"? (.+)/.exec(message)[1].split(' ');
