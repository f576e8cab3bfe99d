/** The two kinds of file that no record claims. Both sweeps go in small steps, so that requests get their turn. */
import { opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { LIMITS, THUMBNAIL_TYPES } from '#rules';

import { inCompanyTurn } from '../database/transactions.js';
import { readEpoch } from '../epoch.js';
import { isUnclaimed } from '../media/claims.js';
import { storageKeyOf } from '../media/storedFiles.js';
import { isPairedWith } from './pairing.js';

export const DAY_MS = 86_400_000;
const STEP_ROWS = 200;

/**
 * Uploads that no report or expense has come for. A picture may have gone ahead of a report that is waiting on a
 * phone in a drawer, so it stays far longer than a document, which only an open expense form can be about to claim.
 */
export async function sweepUnclaimedUploads({ db, files, clock }, signal) {
  const { restoredAt } = await readEpoch(db);
  function daysAgo(days) {
    const instant = new Date(clock() - days * DAY_MS).toISOString();
    // A restore may have taken back the record that claimed it, so the wait begins again.
    return restoredAt > instant ? '' : instant;
  }
  const isAbandoned = (where) =>
    where.and([
      where('createdAt', '<', daysAgo(LIMITS.unclaimedDocumentDays)),
      where('contentType', 'not in', THUMBNAIL_TYPES).or(
        'createdAt',
        '<',
        daysAgo(LIMITS.unclaimedPictureDays),
      ),
      isUnclaimed(where),
    ]);

  for (let after = ''; after !== undefined && !signal?.aborted; await nextTurn()) {
    const rows = await db
      .selectFrom('media')
      .select((select) => ['id', 'companyId', isAbandoned(select).as('isAbandoned')])
      .where('id', '>', after)
      .orderBy('id')
      .limit(STEP_ROWS)
      .execute();
    for (const { id, companyId } of rows.filter((row) => row.isAbandoned)) {
      // Judged again under the company's lock, since its report may have arrived just now.
      const removed = await inCompanyTurn(db, companyId, (turn) =>
        turn.deleteFrom('media').where('id', '=', id).where(isAbandoned).returning('storageKey').execute(),
      );
      for (const { storageKey } of removed) await files.remove(storageKey);
    }
    after = rows.at(-1)?.id;
  }
}

/** Files with no row at all, which a crash in the middle of an upload or a deletion leaves behind. */
export async function sweepStrayFiles({ db, files, clock, settings }, signal) {
  if (!(await isPairedWith(db, settings))) return;
  // A file from before a restore may be the last copy of a photo that is newer than the backup.
  const sparedUpTo = new Date((await readEpoch(db)).restoredAt ?? 0);
  for await (const { name } of await opendir(files.folder)) {
    if (signal?.aborted) return;
    const storageKey = storageKeyOf(name);
    const known = db.selectFrom('media').select('id').where('storageKey', '=', storageKey);
    if (!storageKey || (await known.executeTakeFirst())) continue;

    // An upload under way, here or in another process, has no row yet.
    const file = path.join(files.folder, name);
    const written = await stat(file).catch(() => null);
    if (written?.mtime > sparedUpTo && clock() - written.mtime > DAY_MS) await rm(file, { force: true });
  }
}
