/**
 * Has the daily backup made when it is due, by a process of its own: SQLite copies in one long call, and BACKUP_DIR
 * may be on a network drive that hangs. The server itself keeps only what that process tells it.
 */
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { utcDay } from '#rules';

import { isDamage } from '../app/database/damage.js';
import { uploadsLost } from '../app/storage/advice.js';
import { holdsRecords } from '../app/storage/startChecks.js';
import { repeat } from '../app/timers.js';
import { removeAbandonedScratch } from './scratch.js';

const LOOK_EVERY_MS = 600_000;
const LONGEST_BACKUP_MS = 12 * 3_600_000;

/** Keeps `status` up to date, and gives the failure if there is one. */
async function backUpApart(settings, status, signal) {
  // It could not hear a gentler signal in the middle of that long call.
  const killSignal = 'SIGKILL';
  const child = fork(new URL('dailyProcess.js', import.meta.url), {
    execArgv: [],
    timeout: LONGEST_BACKUP_MS,
    killSignal,
  });
  const kill = () => child.kill(killSignal);
  signal.addEventListener('abort', kill);

  let failure = { message: 'Its process was ended.' };
  child.on('message', (message) => {
    Object.assign(status, message.status);
    if ('failure' in message) ({ failure } = message);
  });
  child.send(settings);
  await once(child, 'close').finally(() => signal.removeEventListener('abort', kill));
  removeAbandonedScratch(settings.dataDir);
  return failure;
}

export function scheduleBackups(app) {
  const { db, settings, storage, clock } = app.services;
  let doneOn;
  repeat(app, { firstMs: 0, everyMs: LOOK_EVERY_MS }, async (signal) => {
    const today = utcDay(clock());
    if (doneOn === today || !(await holdsRecords(db)) || signal.aborted) return;
    const failure = await backUpApart(settings, storage.backups, signal);
    storage.backups.isBackupFailing = Boolean(failure);
    if (failure && isDamage(failure)) await storage.noteDamage('the daily backup could not read it');
    if (failure) throw new Error(`The daily backup into ${settings.backupDir} failed. ${failure.message}`);
    doneOn = today;
    if (storage.backups.hasLostUploads)
      throw uploadsLost(settings, 'The daily backup found uploads missing.');
  });
}
