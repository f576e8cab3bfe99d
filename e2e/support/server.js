/** The real server, as a process on a free port with a database on disk. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('../../backend/server.js', import.meta.url));

export async function startServer() {
  const dataDir = await mkdtemp(join(tmpdir(), 'site-tracking-e2e-'));
  // Every test signs its people up from the same address.
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, RATE_LIMIT_PER_MINUTE: '1000000' };
  const child = spawn(process.execPath, [ENTRY], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const [greeting] = await once(child.stdout, 'data');
  child.stdout.pipe(process.stdout, { end: false });
  return {
    url: /http:\/\/[\d.:]+/.exec(greeting)[0],
    dataDir,
    async close() {
      child.kill('SIGKILL');
      await once(child, 'exit');
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
