/** Removes the files that no record claims, daily, and the rows that are in nobody's books, every few minutes. */
import { holdsUploads } from '../storage/startChecks.js';
import { repeat } from '../timers.js';
import { sweepLeftovers } from './leftovers.js';
import { isPairedWith, pairWithDatabase } from './pairing.js';
import { DAY_MS, sweepStrayFiles, sweepUnclaimedUploads } from './sweeps.js';

const FIRST_SWEEP_MS = 600_000;
const LEFTOVERS = { firstMs: 5000, everyMs: 600_000 };

async function checkPairing({ db, files, settings }, log) {
  if (await isPairedWith(db, settings)) return;
  if (await holdsUploads(files.folder))
    log.warn(`The uploads in ${files.folder} belong to another database. Check DATABASE_URL and DATA_DIR.`);
  else await pairWithDatabase(db, settings);
}

export async function cleanUp(services, signal) {
  await sweepUnclaimedUploads(services, signal);
  await sweepStrayFiles(services, signal);
}

export function startCleanup(app) {
  app.addHook('onReady', () =>
    checkPairing(app.services, app.log).catch((error) => app.log.error({ err: error })),
  );
  repeat(app, { firstMs: FIRST_SWEEP_MS, everyMs: DAY_MS }, (signal) => cleanUp(app.services, signal));
  repeat(app, LEFTOVERS, () => sweepLeftovers(app.services));
}
