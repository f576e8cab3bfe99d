/**
 * The records' epoch: an id that changes with each restore and with nothing else. Every answer carries it, so a
 * device can tell that what it sent before may be gone.
 */
import { randomUUID } from 'node:crypto';

const HEADER = 'x-records-epoch';

/** `{ id, restoredAt, wentBackTo }`, the last two null if these records have never been restored. */
export const readEpoch = (db) => db.selectFrom('epoch').selectAll().executeTakeFirstOrThrow();

export async function startEpoch(db, { restoredAt, wentBackTo }) {
  await db.updateTable('epoch').set({ id: randomUUID(), restoredAt, wentBackTo }).execute();
}

/** Gives the function that reads the epoch again. It is kept in memory, to spare each request a query. */
export async function announceEpoch(app, db) {
  let epoch = await readEpoch(db);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(HEADER, epoch.id);
    done();
  });
  return async () => {
    epoch = await readEpoch(db);
  };
}
