/** Kysely's SQLite dialect, made durable, with write locks taken up front and statements prepared once. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

import { rowMaker } from './rows.js';

const CACHED_STATEMENTS = 400;
// Longer statements are bulk writes, whose text rarely comes again.
const CACHED_STATEMENT_LENGTH = 4000;

function withQuickRows(statement) {
  if (!statement.reader) return statement;
  const rowsOf = rowMaker();
  const namesOf = () => statement.columns().map(({ name }) => name);
  return {
    reader: true,
    all: (parameters) => rowsOf(statement.raw(true).all(parameters), namesOf),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

class CachingDatabase extends Database {
  #statements = new Map();

  prepare(text) {
    // The columns that kept statements know are about to change.
    const isRebuilding = /^(alter|drop) /.test(text);
    if (isRebuilding) this.#statements.clear();
    if (isRebuilding || text.length > CACHED_STATEMENT_LENGTH) return withQuickRows(super.prepare(text));
    if (!this.#statements.has(text)) {
      if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear();
      this.#statements.set(text, withQuickRows(super.prepare(text)));
    }
    return this.#statements.get(text);
  }
}

function openFile(file) {
  if (file !== ':memory:') mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new CachingDatabase(file);
  try {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    // On macOS a plain fsync leaves the data in the drive's own cache.
    database.pragma('fullfsync = ON');
    // Under load the log is folded in every 40 MB, not 4, which writes busy pages out far less often.
    database.pragma('wal_autocheckpoint = 10000');
    // What a migration or a long read has added beyond that is given back.
    database.pragma('journal_size_limit = 48000000');
    // The pages that a large firm's writes keep returning to need about twice the default 16 MB.
    database.pragma('cache_size = -32000');
    database.pragma('foreign_keys = ON');
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

export function openSqlite(file) {
  const database = openFile(file);

  class Driver extends SqliteDriver {
    // A write that began as a read could not wait its turn behind another process.
    async beginTransaction(connection, { accessMode }) {
      await connection.executeQuery(
        CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
      );
    }

    // On a full disk SQLite has already rolled back, and a second rollback would hide the cause.
    async rollbackTransaction(connection) {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  class Adapter extends SqliteAdapter {
    get supportsTransactionalDdl() {
      return true;
    }
  }

  class Dialect extends SqliteDialect {
    createDriver = () => new Driver({ database });
    createAdapter = () => new Adapter();
  }

  // No second connection can reach a database in memory, so its reader gets a copy.
  const openReader = () =>
    new SqliteDialect({
      database: new CachingDatabase(database.memory ? database.serialize() : file, { readonly: true }),
    });

  return { dialect: new Dialect({ database }), openReader };
}
