/**
 * Installs the package outside the checkout, from `npm pack`'s tarball and from a git URL, and tries the command.
 * The git URL is a copy of the working tree's files, so what is not committed yet is tested too.
 * One is installed into a folder and the other globally; `--all` also tries each the other way.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import * as tar from 'tar';

import { VERSION } from '../backend/app/version.js';
import { buildFirm, clientFor, picture } from '../backend/test/support/index.js';
import { ROOT } from './expo.js';
import { childEnv, startServerProcess } from './serverProcess.js';

const NAME = 'construction-site-tracking';
const scratch = mkdtempSync(path.join(tmpdir(), 'site-tracking-install-'));

// `npm run` hands its own settings down, and a user's shell has none of them.
const env = Object.fromEntries(Object.entries(childEnv()).filter(([name]) => !/^(npm_|INIT_CWD)/.test(name)));

function run(cwd, program, ...args) {
  return execFileSync(program, args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

function newFolder(name) {
  mkdirSync(path.join(scratch, name));
  return path.join(scratch, name);
}

/**
 * SQLite's driver installs by downloading a prebuilt binary, or else compiles for minutes. Its installer looks in
 * a local folder first, so the binary that this checkout already has is offered there.
 */
function offerPrebuiltDriver() {
  const driver = path.join(ROOT, 'node_modules', 'better-sqlite3');
  const { version } = JSON.parse(readFileSync(path.join(driver, 'package.json'), 'utf8'));
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}.tar.gz`;
  const folder = newFolder('prebuilt');
  tar.create({ cwd: driver, file: path.join(folder, name), gzip: true, sync: true }, [
    'build/Release/better_sqlite3.node',
  ]);
  env.npm_config_better_sqlite3_local_prebuilds = folder;
}

function gitUrlOfWorkingTree() {
  const copy = newFolder('repository');
  for (const file of run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard').split(
    '\0',
  )) {
    if (file && existsSync(path.join(ROOT, file))) cpSync(path.join(ROOT, file), path.join(copy, file));
  }
  run(copy, 'git', 'init', '--quiet');
  run(copy, 'git', 'add', '--all');
  run(
    copy,
    'git',
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.test',
    'commit',
    '--quiet',
    '-m',
    'Copy',
  );
  return `git+${pathToFileURL(copy)}`;
}

/** Gives the path of the installed command. */
function install(source, { name, global }) {
  const folder = newFolder(name);
  if (!global) writeFileSync(path.join(folder, 'package.json'), '{}');
  run(
    folder,
    'npm',
    'install',
    '--prefer-offline',
    source,
    ...(global ? ['--global', '--prefix', folder] : []),
  );
  return path.join(folder, global ? 'bin' : 'node_modules/.bin', NAME);
}

async function whileServing(command, cwd, work) {
  const server = await startServerProcess({}, { command, cwd });
  return work(server).finally(server.stop);
}

async function checkWebApp(url) {
  const page = await (await fetch(`${url}/app/projects`)).text();
  const script = await fetch(url + /<script src="([^"]+\/index-[^"]+)"/.exec(page)[1]);
  assert.equal(script.status, 200);
  assert.match(script.headers.get('content-encoding'), /br|gzip/);
  // A language is a file of its own, which the main script names.
  const [german] = /\/app\/[^"]+\/de-\w+\.js/.exec(await script.text());
  assert.match(await (await fetch(url + german)).text(), /Tagesbericht/);
}

async function checkCommand(command, cwd) {
  assert.equal(run(cwd, command, '--version'), VERSION);
  assert.match(run(cwd, command, '--help'), /restore FILE/);

  const { token, paths } = await whileServing([command], cwd, async ({ url }) => {
    await checkWebApp(url);
    const { owner, invoice } = await buildFirm(url);
    const { thumbUrl } = await owner.upload(await picture());
    const { id } = await owner.post('/invoices', invoice());
    run(cwd, command, 'backup', 'firm.tar.gz');
    return { token: owner.token, paths: [thumbUrl, `/invoices/${id}/pdf`, '/dashboard', '/costs.csv'] };
  });

  run(cwd, command, 'restore', 'firm.tar.gz', '--keep-sign-ins', '--data-dir', 'restored');
  await whileServing([command, '--data-dir', 'restored'], cwd, async ({ url }) => {
    for (const path of paths) await clientFor(url, token).get(path);
  });
}

function checkDemo(command, cwd) {
  return whileServing([command, 'demo'], cwd, async ({ url, output }) => {
    for (const role of ['owner', 'manager', 'field']) {
      const [, email, password] = new RegExp(`${role} +(\\S+@\\S+) +password: (\\S+)`).exec(
        output.join('\n'),
      );
      const { token } = await clientFor(url).post('/auth/login', { email, password });
      assert.equal((await clientFor(url, token).get('/me')).role, role);
    }
  });
}

const WAYS = [
  { from: 'tarball', global: false },
  { from: 'git URL', global: true },
  { from: 'tarball', global: true },
  { from: 'git URL', global: false },
];

try {
  offerPrebuiltDriver();
  const sources = {
    tarball: path.join(scratch, run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', scratch)),
    'git URL': gitUrlOfWorkingTree(),
  };
  const ways = process.argv.includes('--all') ? WAYS : WAYS.slice(0, 2);
  for (const [index, { from, global }] of ways.entries()) {
    const command = install(sources[from], { name: `install-${index}`, global });
    await checkCommand(command, newFolder(`firm-${index}`));
    if (index === 0) await checkDemo(command, newFolder('demo'));
    console.log(`Installed ${global ? 'globally' : 'into a folder'} from a ${from}, the command works.`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
