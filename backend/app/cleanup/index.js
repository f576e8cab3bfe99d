/** Removes the files that no record claims: ten minutes after the server starts, then daily. */
import { opendir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { isPairedWith, pairWithDatabase } from './pairing.js';
import { DAY_MS, sweepStrayFiles, sweepUnclaimedUploads } from './sweeps.js';

const FIRST_SWEEP_MS = 600_000;

async function isEmpty(folder) {
  const entries = await opendir(folder);
  return !(await entries.read().finally(() => entries.close()));
}

async function checkPairing({ db, files, settings }, log) {
  if (await isPairedWith(db, settings)) return;
  if (await isEmpty(files.folder)) await pairWithDatabase(db, settings);
  else
    log.warn(`The uploads in ${files.folder} belong to another database. Check DATABASE_URL and DATA_DIR.`);
}

export async function cleanUp(services, signal) {
  await sweepUnclaimedUploads(services, signal);
  await sweepStrayFiles(services, signal);
}

export function startCleanup(app) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const logError = (error) => signal.aborted || app.log.error({ err: error });

  async function sweepDaily() {
    for (let wait = FIRST_SWEEP_MS; ; wait = DAY_MS) {
      await sleep(wait, null, { signal, ref: false });
      await cleanUp(app.services, signal).catch(logError);
    }
  }

  app.addHook('onReady', async () => {
    await checkPairing(app.services, app.log).catch(logError);
    sweepDaily().catch(logError);
  });
  app.addHook('preClose', async () => stopping.abort());
}
