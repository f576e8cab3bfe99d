/**
 * Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL cluster on loopback, and then removes it.
 * PostgreSQL's programs are taken from Debian's place for them, or else from PATH.
 */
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

if (spawnSync(path.join(programs, 'initdb'), ['--version']).error) {
  console.error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  process.exit(1);
}

const account = process.getuid?.() === 0 ? { uid: idOfPostgres('-u'), gid: idOfPostgres('-g') } : {};
const folder = mkdtempSync(path.join(tmpdir(), 'site-tracking-postgres-'));
if (account.uid) chownSync(folder, account.uid, account.gid);
const run = (program, ...args) =>
  execFileSync(path.join(programs, program), ['--pgdata', 'cluster', ...args], {
    ...account,
    cwd: folder,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const [command, ...args] = process.argv.slice(2);
const password = randomUUID();
const port = await freePort();

// Ctrl-C ends the command, and this process stays to stop the cluster.
process.on('SIGINT', () => {});
try {
  writeFileSync(path.join(folder, 'password'), password);
  run(
    'initdb',
    '--username=test',
    '--auth=scram-sha-256',
    '--pwfile=password',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  // Durability against a power cut is of no use to a cluster that is thrown away.
  const options = `-h 127.0.0.1 -p ${port} -k "" -c fsync=off -c max_connections=300`;
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
  const env = { ...process.env, TEST_DATABASE_URL: `postgres://test:${password}@127.0.0.1:${port}/postgres` };
  process.exitCode = spawnSync(command, args, { env, stdio: 'inherit' }).status ?? 1;
} finally {
  if (existsSync(path.join(folder, 'cluster', 'postmaster.pid'))) run('pg_ctl', 'stop', '--mode=immediate');
  rmSync(folder, { recursive: true, force: true });
}
