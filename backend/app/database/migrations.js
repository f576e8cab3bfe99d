/** Brings the tables up to date. A migration is `up(db, { report })`, and may `report(text)` as often as it likes. */
import { readdir } from 'node:fs/promises';

import { Migrator } from 'kysely';

const FOLDER = new URL('../../migrations/', import.meta.url);
const REPORT_EVERY_MS = 1000;

async function knownMigrations() {
  const files = (await readdir(FOLDER)).filter((name) => /^\d+-[\w-]+\.js$/.test(name));
  return files.map((file) => file.slice(0, -'.js'.length)).sort();
}

export async function hasTable(db, name) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  return tables.some((table) => table.name === name);
}

/** The names of the migrations that are `done` and `pending`. It changes nothing. */
export async function migrationsOf(db) {
  const known = await knownMigrations();
  const rows = (await hasTable(db, 'kysely_migration'))
    ? await db.selectFrom('kysely_migration').select('name').execute()
    : [];
  const done = rows.map((row) => row.name).sort();
  if (done.some((name) => !known.includes(name))) {
    throw new Error('These records were written by a later release. Install that release or a newer one.');
  }
  return { done, pending: known.filter((name) => !done.includes(name)) };
}

/** Passes on one line a second, so quick work prints nothing. It reads the time, since SQLite holds up timers. */
export function sparingly(print) {
  let printedAt = performance.now();
  return (text) => {
    if (performance.now() - printedAt < REPORT_EVERY_MS) return;
    printedAt = performance.now();
    print(text);
  };
}

/** Runs what is pending in one transaction, or only up to the migration named `last`. */
export async function migrate(db, { last, print = console.log } = {}) {
  const { done, pending } = await migrationsOf(db);
  if (pending.length === 0) return;
  const report = sparingly(print);

  async function load(name) {
    const { up } = await import(new URL(`${name}.js`, FOLDER).href);
    const tools = { report: (text) => report(`Updating the records (${name}): ${text}`) };
    return [name, { up: (transaction) => up(transaction, tools) }];
  }
  async function getMigrations() {
    const loaded = [];
    // One by one: Jest fails to link modules that are imported at once and share an import.
    for (const name of [...done, ...pending]) loaded.push(await load(name));
    return Object.fromEntries(loaded);
  }

  // The migrator takes a lock, so two processes can start at once.
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateTo(last ?? pending.at(-1));
  if (error) throw error;
}
