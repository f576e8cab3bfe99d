/**
 * Empties SQLite's log into the database file when the server is idle. After a crash the log is read only as far as
 * its first bad bit, so each commit that is still in it is at risk from all those before.
 */
import { sql } from 'kysely';

const pragma = async (db, name) => Object.values((await sql.raw(`pragma ${name}`).execute(db)).rows[0])[0];

/** Resolves to whether it could. The file keeps its length, since a commit that has to grow it takes half as long again. */
const emptyLog = (db) =>
  db.connection().execute(async (connection) => {
    const timeout = await pragma(connection, 'busy_timeout');
    // A backup may be reading, and waiting for it would stop the whole process. The next turn tries again.
    await pragma(connection, 'busy_timeout = 0');
    try {
      if (await pragma(connection, 'wal_checkpoint(restart)')) return false;
      // A log that was only copied could be replayed, in part, over newer pages. The next write voids it, so make one.
      const version = await pragma(connection, 'user_version');
      await sql`pragma user_version = ${sql.lit(version)}`.execute(connection);
      return true;
    } finally {
      await pragma(connection, `busy_timeout = ${timeout}`);
    }
  });

/** Gives a function to call at intervals. It acts when nothing has been written since the call before. */
export function idleCheckpoints(db) {
  let [lastSeen, emptiedAt] = [];
  return async () => {
    const writes = sql`select total_changes() || ' ' || data_version as seen from pragma_data_version`;
    const { seen } = (await writes.execute(db)).rows[0];
    if (seen === lastSeen && seen !== emptiedAt && (await emptyLog(db))) emptiedAt = seen;
    lastSeen = seen;
  };
}
