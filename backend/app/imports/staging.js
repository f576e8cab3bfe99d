/** Stores an import's costs ahead of the commit that brings them into the books, as books/leftovers.js describes. */
import { randomUUID } from 'node:crypto';

import { findProject } from '../access/projects.js';
import { findRepeat } from '../access/records.js';
import { findLeftover, listAsLeftover, unlistLeftover } from '../books/leftovers.js';
import { store } from '../books/storing.js';
import { clearImport, ROWS_PER_TURN } from '../cleanup/leftovers.js';
import { batchesOf } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { writeInCompany } from '../http/mount.js';
import { oneAtATime } from '../turns.js';

// An import that is sent twice then meets itself only when it is whole.
const inImportTurn = oneAtATime();

export const leftoverOf = ({ companyId, id }) => ({ companyId, namedIn: 'importId', id });

async function attempt(call, leftover, expenses, finish) {
  const inTurn = (write) => writeInCompany(call, leftover.companyId, write);
  const whileOwn = (write) =>
    inTurn(async (turn) => {
      // Another process has been sent the same import, and has taken it over.
      if ((await findLeftover(turn.db, leftover))?.attemptId !== leftover.attemptId)
        throw new Refusal('server_error');
      return write(turn);
    });

  const earlier = await inTurn(
    async (turn) => (await findRepeat(turn, 'imports', leftover.id)) ?? listAsLeftover(turn, leftover),
  );
  if (earlier) return earlier;
  for (const batch of batchesOf(expenses, ROWS_PER_TURN))
    await whileOwn(async (turn) => {
      await findProject(turn, call.body.projectId, 'projectId');
      await store(turn.db, batch);
    });
  return whileOwn(async (turn) => {
    await unlistLeftover(turn.db, leftover);
    return finish(turn);
  });
}

/** Stores the rows of `expenses`, and answers with what `finish(call)` gives. If either fails, none of them stays. */
export const withStagedRows = (call, record, expenses, finish) =>
  inImportTurn(async () => {
    await clearImport(call, leftoverOf(record));
    const leftover = { ...leftoverOf(record), attemptId: randomUUID() };
    try {
      return await attempt(call, leftover, expenses, finish);
    } catch (error) {
      await clearImport(call, leftover).catch((failure) => call.request.log.error({ err: failure }));
      throw error;
    }
  });
