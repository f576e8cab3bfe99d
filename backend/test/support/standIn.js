/** The stand-in for tests: the real routes on an in-memory database, on a free port, behind a fault switch. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from '../../app/factory.js';
import { readSettings } from '../../app/settings.js';
import { CLUSTER_URL, createTestDatabase } from './database.js';
import { addFaultSwitch } from './faults.js';
import { saveMoment } from './moments.js';

/**
 * Gives `{ url, app, db, dataDir, setFault, advanceClock, saveMoment, close }`. `env` holds settings, as the server
 * reads them. With TEST_DATABASE_URL it runs on a PostgreSQL database of its own, which is then given as `database`.
 */
export async function startStandIn({ env = {}, logStream, deadlines } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'site-tracking-'));
  const database = CLUSTER_URL ? await createTestDatabase() : null;
  const own = { DATA_DIR: dataDir, DATABASE_URL: database?.url };
  const settings = readSettings({ PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...env, ...own });

  let aheadMs = 0;
  const clock = () => new Date(Date.now() + aheadMs);
  const app = await createApp({ ...settings, sqliteFile: ':memory:' }, { clock, logStream, deadlines });
  const setFault = addFaultSwitch(app.server);
  const url = await app.listen({ host: '127.0.0.1', port: settings.port });

  return {
    url,
    app,
    db: app.services.db,
    dataDir,
    database,
    setFault,
    advanceClock: (ms) => (aheadMs += ms),
    saveMoment: () => saveMoment(app.services),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
