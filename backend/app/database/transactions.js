/** The two kinds of transaction. Inside one, use only the handle that it gives: on SQLite the outer one hangs. */
import { setImmediate } from 'node:timers/promises';

import { prepared, updateRow } from './queries.js';
import { pipelined } from './together.js';

const WRITES_PER_COMMIT = 32;
const queuesByDatabase = new WeakMap();

const lockCompany = prepared((db, $) =>
  db
    .updateTable('companies')
    .set((row) => ({ currencyLocked: row.ref('currencyLocked') }))
    .where('id', '=', $.companyId)
    .returningAll(),
);

/** Writes that share a commit share the company's row too, so the next must find it changed. */
export async function updateCompany({ db, company }, changes) {
  await updateRow(db, 'companies', company.id, changes);
  Object.assign(company, changes);
}

/** Runs `read(db)` on one unchanging view of the records, so that its figures add up. */
export function inSnapshot(db, read) {
  const snapshot = db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read');
  return snapshot.execute((transaction) => pipelined(transaction, read));
}

async function writeInTurns(db, companyId, turns) {
  const [company] = await lockCompany(db, { companyId });
  const results = [];
  for (const { write } of turns) results.push(await write(db, company));
  return results;
}

/** Commits one company's writes together, or else each alone, and settles them. */
async function commitTogether(db, companyId, turns) {
  let isWriting = false;
  try {
    const results = await db.transaction().execute(async (transaction) => {
      isWriting = true;
      const done = await pipelined(transaction, () => writeInTurns(transaction, companyId, turns));
      isWriting = false;
      return done;
    });
    turns.forEach((turn, index) => turn.resolve(results[index]));
  } catch (error) {
    // One refusal must not fail the others. A failed commit may have gone through, so it is never run again.
    if (isWriting && turns.length > 1) for (const turn of turns) await commitTogether(db, companyId, [turn]);
    else turns.forEach((turn) => turn.reject(error));
  }
}

async function drain(db, companyId, queues) {
  const waiting = queues.get(companyId);
  while (waiting.length > 0) {
    // Lets the requests that have already arrived join in, and other companies' have their turn.
    await setImmediate();
    await commitTogether(db, companyId, waiting.splice(0, WRITES_PER_COMMIT));
  }
  queues.delete(companyId);
}

/**
 * Runs `write(db, company)` holding the company's row, so one company's writes take turns across all processes
 * and each sees what the last one left. `company` is undefined if it has been deleted. Change it with `updateCompany`.
 *
 * Writes that are waiting share a commit, and with it the wait for the disk; none resolves before that commit.
 * A write may be rolled back and run again, so it must change nothing outside the database.
 */
export function inCompanyTurn(db, companyId, write) {
  if (!queuesByDatabase.has(db)) queuesByDatabase.set(db, new Map());
  const queues = queuesByDatabase.get(db);
  return new Promise((resolve, reject) => {
    const isDraining = queues.has(companyId);
    if (!isDraining) queues.set(companyId, []);
    queues.get(companyId).push({ write, resolve, reject });
    if (!isDraining) drain(db, companyId, queues);
  });
}
