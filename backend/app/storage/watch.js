/** Looks after the records while the server runs, and knows whether they can be written. */
import { randomBytes, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { access, constants } from 'node:fs/promises';

import { idleCheckpoints } from '../database/checkpoints.js';
import { isDamage, refuseWrites } from '../database/damage.js';
import { Refusal } from '../http/answers.js';
import { repeat } from '../timers.js';
import { recordsDamaged, uploadsLost } from './advice.js';

const LOOK_EVERY_MS = 1000;
const TRUST_A_PROBE_MS = 1000;
// More than fits into pages that are already in use, so it needs new room as a report does.
const PROBE_BYTES = 8 * 1024;

async function probe(db, settings) {
  await access(settings.mediaDir, constants.W_OK).catch((error) => {
    throw uploadsLost(settings, `The folder of uploads cannot be written (${error.code}).`);
  });
  const row = { id: randomUUID(), filler: randomBytes(PROBE_BYTES).toString('hex') };
  await db.insertInto('writeProbes').values(row).execute();
  await db.deleteFrom('writeProbes').execute();
}

function watchSqliteFile(app, { db, settings: { sqliteFile }, noteDamage, isDamaged }) {
  const fileId = () => statSync(sqliteFile, { bigint: true, throwIfNoEntry: false })?.ino;
  const opened = fileId();
  const checkpoint = idleCheckpoints(db);
  repeat(app, { everyMs: LOOK_EVERY_MS }, async () => {
    // SQLite would go on writing to a file that no longer has a name.
    if (fileId() !== opened) await noteDamage('it was deleted or replaced while in use');
    if (!isDamaged()) await checkpoint();
  });
}

/**
 * Gives `checkWrites()`, which fails if a write would, `noteDamage(cause)`, which ends all writing, and
 * `backups`, which the daily backup keeps up to date.
 */
export function watchStorage(app, { db, settings }) {
  let isDamaged = false;
  let probing = null;
  let trustedUntil = 0;

  async function noteDamage(cause) {
    if (isDamaged) return;
    isDamaged = true;
    trustedUntil = 0;
    app.log.fatal(`Writes are refused from now on. ${recordsDamaged(settings, cause).message}`);
    await refuseWrites(db);
  }

  /** Anyone may ask, and as often as they like, so those who ask together share one write. */
  async function checkWrites() {
    if (performance.now() < trustedUntil) return;
    probing ??= probe(db, settings).finally(() => (probing = null));
    await probing;
    trustedUntil = performance.now() + TRUST_A_PROBE_MS;
  }

  app.addHook('onError', async (_request, _reply, error) => {
    if (!(error instanceof Refusal)) trustedUntil = 0;
    if (isDamage(error)) await noteDamage(error.message);
  });
  if (!settings.databaseUrl && settings.sqliteFile !== ':memory:') {
    watchSqliteFile(app, { db, settings, noteDamage, isDamaged: () => isDamaged });
  }
  const backups = { lastBackupAt: null, isOnSameDisk: null, isBackupFailing: false, hasLostUploads: false };
  return { checkWrites, noteDamage, backups };
}
