/** The real server, as a process with a database on disk that goes when it closes. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess } from '../../scripts/serverProcess.js';

export async function startServer(settings) {
  const dataDir = await mkdtemp(join(tmpdir(), 'site-tracking-e2e-'));
  // Every test signs its people up from the same address.
  const { url, stop } = await startServerProcess({
    DATA_DIR: dataDir,
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...settings,
  });
  return {
    url,
    dataDir,
    async close() {
      await stop('SIGKILL');
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
