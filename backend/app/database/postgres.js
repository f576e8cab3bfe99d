/** Kysely's PostgreSQL dialect, answering with numbers as SQLite does and surviving lost connections. */
import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { statementNames } from './queries.js';

const { INT8, NUMERIC } = pg.types.builtins;
const CONNECT_TIMEOUT_MS = 15_000;

const types = {
  getTypeParser: (type, format) =>
    [INT8, NUMERIC].includes(type) ? Number : pg.types.getTypeParser(type, format),
};

class Client extends pg.Client {
  query(text, values, ...more) {
    const name = statementNames.get(text);
    return name ? super.query({ name, text, values }) : super.query(text, values, ...more);
  }
}

export function openPostgres(connectionString, logError) {
  const pool = new pg.Pool({
    Client,
    connectionString,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', logError);
  pool.on('connect', (client) => {
    // The pool hears only idle clients. An unheard error on one in use would end the process.
    client.on('error', logError);
  });
  const openReader = () => openPostgres(connectionString, logError).dialect;
  return { dialect: new PostgresDialect({ pool }), pool, openReader };
}
