/** Kysely's PostgreSQL dialect, answering with numbers as SQLite does and surviving lost connections. */
import { PostgresDialect, PostgresDriver } from 'kysely';
import memoize from 'lodash/memoize.js';
import pg from 'pg';

import { statementNames } from './queries.js';
import { rowMaker } from './rows.js';

const { INT8, NUMERIC } = pg.types.builtins;
const CONNECT_TIMEOUT_MS = 15_000;

const types = {
  getTypeParser: (type, format) =>
    [INT8, NUMERIC].includes(type) ? Number : pg.types.getTypeParser(type, format),
};

const statementOf = memoize((name, text) => ({ name, text, rowMode: 'array', rowsOf: rowMaker() }));

class Client extends pg.Client {
  query(text, values, ...more) {
    const name = statementNames.get(text);
    return name ? this.#runPrepared(statementOf(name, text), values) : super.query(text, values, ...more);
  }

  async #runPrepared(statement, values) {
    // The driver copies a query's own properties one by one, slowly, and leaves those that it inherits.
    const { command, rowCount, rows, fields } = await super.query(Object.create(statement), values);
    return { command, rowCount, rows: statement.rowsOf(rows, () => fields.map((field) => field.name)) };
  }
}

/** A snapshot's start travels with its first query, and nobody waits for its end. */
class Driver extends PostgresDriver {
  #snapshots = new WeakMap();

  async beginTransaction(connection, settings) {
    const begun = super.beginTransaction(connection, settings);
    if (settings.accessMode !== 'read only') return begun;
    this.#snapshots.set(connection, begun);
    begun.catch(() => {});
  }

  async commitTransaction(connection) {
    const begun = this.#snapshots.get(connection);
    if (!begun) return super.commitTransaction(connection);
    // What was read counts only if the snapshot did begin.
    await begun;
    // Whoever gets the connection next queues behind this. If it is lost, the pool hears of it.
    super.commitTransaction(connection).catch(() => {});
  }

  async releaseConnection(connection) {
    this.#snapshots.delete(connection);
    await super.releaseConnection(connection);
  }
}

export function openPostgres(connectionString, logError) {
  const pool = new pg.Pool({
    Client,
    connectionString,
    types,
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', logError);
  pool.on('connect', (client) => {
    // The pool hears only idle clients. An unheard error on one in use would end the process.
    client.on('error', logError);
  });
  class Dialect extends PostgresDialect {
    createDriver = () => new Driver({ pool });
  }
  const openReader = () => openPostgres(connectionString, logError).dialect;
  return { dialect: new Dialect({ pool }), pool, openReader };
}
