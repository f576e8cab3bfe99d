/**
 * The records' epoch: an id that changes with each restore and with nothing else. Every answer carries it, so a
 * device can tell that what it sent before may be gone.
 */
import { randomUUID } from 'node:crypto';

import { repeat } from './timers.js';

const HEADER = 'x-records-epoch';
const REREAD_EVERY_MS = 10_000;

/** `{ id, restoredAt }`, the last null if these records have never been restored. */
export const readEpoch = (db) => db.selectFrom('epoch').selectAll().executeTakeFirstOrThrow();

export async function startEpoch(db, restoredAt) {
  await db.updateTable('epoch').set({ id: randomUUID(), restoredAt }).execute();
}

/** Gives the function that reads the epoch again. It is kept in memory, to spare each request a query. */
export async function announceEpoch(app, db) {
  let epoch = await readEpoch(db);
  async function reread() {
    epoch = await readEpoch(db);
  }
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(HEADER, epoch.id);
    done();
  });
  // Uploads can be restored beside a running server.
  repeat(app, { everyMs: REREAD_EVERY_MS }, reread);
  return reread;
}
