/** A throwaway PostgreSQL cluster on loopback. Its programs are taken from Debian's place for them, or else from PATH. */
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_FOLDER = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
const programs = versions.length > 0 ? path.join(DEBIAN_FOLDER, String(Math.max(...versions)), 'bin') : '';

// PostgreSQL refuses to run as root.
const idOfPostgres = (flag) => Number(execFileSync('id', [flag, 'postgres']));

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Gives `{ url, remove }`. Durability against a power cut is of no use to it, unless that `isDurable` is to be timed. */
export async function startCluster({ isDurable = false } = {}) {
  if (spawnSync(path.join(programs, 'initdb'), ['--version']).error)
    throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');

  const account = process.getuid?.() === 0 ? { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') } : {};
  const folder = mkdtempSync(path.join(tmpdir(), 'site-tracking-postgres-'));
  if (account.uid) chownSync(folder, account.uid, account.gid);
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ['--pgdata', 'cluster', ...args], {
      ...account,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

  function remove() {
    if (existsSync(path.join(folder, 'cluster', 'postmaster.pid'))) run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true, force: true });
  }

  const password = randomUUID();
  const port = await freePort();
  try {
    writeFileSync(path.join(folder, 'password'), password);
    const signIn = ['--username=test', '--auth=scram-sha-256', '--pwfile=password'];
    run('initdb', ...signIn, '--encoding=UTF8', '--no-locale', '--no-sync');
    const options = `-h 127.0.0.1 -p ${port} -k "" -c fsync=${isDurable ? 'on' : 'off'} -c max_connections=300`;
    run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
  } catch (error) {
    remove();
    throw error;
  }
  return { url: `postgres://test:${password}@127.0.0.1:${port}/postgres`, remove };
}
