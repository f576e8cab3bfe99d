/**
 * Reads that take long and must still be of one moment, as an export is. Each has a connection of its own: a
 * transaction on SQLite's only one would hold up every other request, and a slow download would use up PostgreSQL's pool.
 */
import { Kysely } from 'kysely';

import { inSnapshot } from './transactions.js';

/** Gives a function that runs `read(db)` on a snapshot, while writes go on beside it. */
export const longReadsOn = (openReader) => async (read) => {
  const db = new Kysely({ dialect: openReader() });
  try {
    return await inSnapshot(db, read);
  } finally {
    await db.destroy();
  }
};
