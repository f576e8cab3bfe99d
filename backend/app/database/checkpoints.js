/**
 * Empties SQLite's log into the database file when the server is idle. After a crash the log is read only as far as
 * its first bad bit, so each commit that is still in it is at risk from all those before.
 */
import { stat } from 'node:fs/promises';

import { sql } from 'kysely';

/** Only truncating will do: a log that was copied but kept could be replayed, in part, over newer pages. */
const emptyLog = (db) =>
  db.connection().execute(async (connection) => {
    const { timeout } = (await sql`pragma busy_timeout`.execute(connection)).rows[0];
    // A backup may be reading, and waiting for it would stop the whole process. The next turn tries again.
    await sql`pragma busy_timeout = 0`.execute(connection);
    await sql`pragma wal_checkpoint(truncate)`
      .execute(connection)
      .finally(() => sql`pragma busy_timeout = ${sql.lit(timeout)}`.execute(connection));
  });

/** Gives a function to call at intervals. It acts when nothing has been written since the call before. */
export function idleCheckpoints(db, sqliteFile) {
  let lastCount;
  return async () => {
    const { count } = (await sql`select total_changes() as count`.execute(db)).rows[0];
    if (count === lastCount && (await stat(`${sqliteFile}-wal`)).size > 0) await emptyLog(db);
    lastCount = count;
  };
}
