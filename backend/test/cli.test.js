/** The command's help, its refusals, and where it takes its settings from. */
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterEach, beforeEach, expect, test } from '@jest/globals';

import { VERSION } from '../app/version.js';
import { clientFor } from './support/index.js';
import { newInstallation, removeInstallations } from './support/installation.js';

let installation;

beforeEach(async () => {
  installation = await newInstallation();
});
afterEach(removeInstallations);

test('--help and --version answer, and write nothing', async () => {
  expect(await installation.run('--version')).toEqual({ status: 0, stdout: `${VERSION}\n`, stderr: '' });
  expect(await installation.run('backup', '--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('restore FILE'),
  });
  expect(existsSync(installation.settings.dataDir)).toBe(false);
});

test.each([
  [['serv'], 2, 'There is no command "serv".'],
  [['--prot', '80'], 2, "Unknown option '--prot'"],
  [['backup'], 2, '"backup" takes the name of one file.'],
  [['backup', 'a.tar.gz', '--keep-sign-ins'], 2, '"backup" does not take --keep-sign-ins.'],
  [['restore-uploads'], 1, 'There are no records in'],
  [['--port', 'eighty'], 1, 'PORT must be a whole number'],
  [['restore', 'missing.tar.gz'], 1, 'Nothing was restored: There is no file missing.tar.gz.'],
])('%j is refused with its cause', async (args, status, message) => {
  expect(await installation.run(...args)).toEqual({
    status,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('an option beats the environment, which beats .env', async () => {
  writeFileSync(path.join(installation.folder, '.env'), 'PORT=not-read\r\nRATE_LIMIT_PER_MINUTE=1\r\n');
  const { url } = await installation.start({
    args: ['--data-dir', 'chosen'],
    env: { RATE_LIMIT_PER_MINUTE: undefined },
  });

  expect(existsSync(path.join(installation.folder, 'chosen', 'media'))).toBe(true);
  await clientFor(url).get('/openapi.json');
  expect((await clientFor(url).send('GET', '/openapi.json')).status).toBe(429);
});
