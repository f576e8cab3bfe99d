/**
 * Statements that need not wait for each other's answers, since a round trip to PostgreSQL takes longer than most of
 * them do. Kysely sends a transaction's one at a time, so `prepared` queries go to its connection directly.
 *
 * On SQLite everything waits its turn: a full disk ends the transaction there, and the next write would commit by itself.
 */
import { PostgresAdapter } from 'kysely';

/** By transaction, its `connection`, the writes that were `sentAhead`, and the values `gathered` for its last ones. */
const open = new WeakMap();

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** What runs a compiled query for `db`, at once. */
export const runnerOf = (db) => open.get(db)?.connection ?? db;

/** Like `Promise.all`, but with nothing left running, and with the error of the earliest in the list. */
async function allOf(promises) {
  const outcomes = await Promise.allSettled(promises);
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return outcomes.map(({ value }) => value);
}

/** Runs `work(db)` in the transaction `db`, where it may use what follows. */
export async function pipelined(db, work) {
  const [sentAhead, gathered] = [[], new Map()];
  const connection = await db.getExecutor().provideConnection(async (held) => held);
  open.set(db, { connection, sentAhead, gathered });
  try {
    const result = await work(db);
    for (const [write, values] of gathered) await write(db, [...values]);
    return result;
  } finally {
    open.delete(db);
    // A failure here is the cause of any that came after it.
    await allOf(sentAhead);
  }
}

/** Runs steps of which none needs another's outcome, and gives their results. */
export async function together(db, ...steps) {
  if (isPostgres(db)) return allOf(steps.map(async (step) => step()));
  const results = [];
  for (const step of steps) results.push(await step());
  return results;
}

/** Await this in place of a write that has been sent. Later statements see its effect, and its failure stops the commit. */
export function sendAhead(db, written) {
  if (!open.has(db) || !isPostgres(db)) return written;
  open.get(db).sentAhead.push(written);
  written.catch(() => {});
  return undefined;
}

/** For a write that nothing in its transaction reads. `write(db, values)` runs last, once for all who share the commit. */
export function writeLast(db, write, value) {
  const { gathered } = open.get(db) ?? {};
  if (!gathered) return write(db, [value]);
  gathered.set(write, (gathered.get(write) ?? new Set()).add(value));
  return undefined;
}
