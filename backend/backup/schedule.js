/** Has the daily backup made when it is due. SQLite copies in one long call, so that takes a process of its own. */
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { isDamage } from '../app/database/damage.js';
import { uploadsLost } from '../app/storage/advice.js';
import { holdsRecords } from '../app/storage/startChecks.js';
import { repeat } from '../app/timers.js';
import { removeAbandonedScratch } from './scratch.js';
import { isBackupDue } from './shelf.js';

const LOOK_EVERY_MS = 600_000;

async function backUpApart(settings, signal) {
  const child = fork(new URL('dailyProcess.js', import.meta.url), { execArgv: [] });
  // It could not hear a gentler signal in the middle of that call.
  const kill = () => child.kill('SIGKILL');
  signal.addEventListener('abort', kill);
  let outcome = { failure: { message: 'Its process was ended.' } };
  child.once('message', (message) => (outcome = message));
  child.send(settings);
  await once(child, 'close').finally(() => signal.removeEventListener('abort', kill));
  removeAbandonedScratch(settings.dataDir, settings.backupDir);
  return outcome;
}

export function scheduleBackups(app) {
  const { db, settings, storage, clock } = app.services;
  repeat(app, { firstMs: 0, everyMs: LOOK_EVERY_MS }, async (signal) => {
    if (!isBackupDue(settings, clock()) || !(await holdsRecords(db)) || signal.aborted) return;
    const { failure, lostFiles } = await backUpApart(settings, signal);
    storage.hasBackupFailed = Boolean(failure);
    if (failure && isDamage(failure)) await storage.noteDamage('the daily backup could not read it');
    if (failure) throw new Error(`The daily backup into ${settings.backupDir} failed. ${failure.message}`);
    if (lostFiles.length > 0)
      throw uploadsLost(settings, `The daily backup missed ${lostFiles.length} files.`);
  });
}
