/** A server's place on disk, as a firm has one: a data folder and a database, real processes and the command. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { childEnv, startServerProcess } from '../../../scripts/serverProcess.js';
import { readSettings } from '../../app/settings.js';
import { withDatabase } from '../../backup/tables.js';
import { CLUSTER_URL, createTestDatabase } from './database.js';

export const CLI_FILE = fileURLToPath(new URL('../../cli.js', import.meta.url));

const undo = [];

/** Stops and removes all that this module has made. Call it after each test. */
export async function removeInstallations() {
  while (undo.length > 0) await undo.pop()();
}

/** On PostgreSQL when TEST_DATABASE_URL is set, unless `postgres` is false. Commands run in `folder`. */
export async function newInstallation({ postgres = Boolean(CLUSTER_URL) } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'site-tracking-'));
  undo.push(() => rm(folder, { recursive: true, force: true }));
  const database = postgres ? await createTestDatabase() : null;
  if (database) undo.push(database.drop);
  const env = {
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: database?.url,
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const settings = readSettings(env);

  return {
    folder,
    settings,
    withDatabase: (work) => withDatabase(settings, work),

    async start({ args = [], env: overrides } = {}) {
      const command = [process.execPath, CLI_FILE, ...args];
      const server = await startServerProcess({ ...env, ...overrides }, { command, cwd: folder });
      undo.push(() => server.stop('SIGKILL'));
      return server;
    },

    /** Runs the command to its end, and gives `{ status, stdout, stderr }`. */
    run: (...args) =>
      new Promise((resolve) => {
        const options = { cwd: folder, env: childEnv(env) };
        execFile(process.execPath, [CLI_FILE, ...args], options, (error, stdout, stderr) =>
          resolve({ status: error?.code ?? 0, stdout, stderr }),
        );
      }),
  };
}
