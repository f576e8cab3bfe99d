/** The command for a forgotten password, on a server that is running. */
import { existsSync } from 'node:fs';

import { afterEach, expect, test } from '@jest/globals';

import { foundCompany } from './support/index.js';
import { newInstallation, removeInstallations } from './support/installation.js';
import { expectRefusal } from './support/suite.js';
import { visitorOf } from './support/visitors.js';

afterEach(removeInstallations);

test('reset-password prints a password that works at once, and ends the account’s sign-ins', async () => {
  const installation = await newInstallation();
  const server = await installation.start();
  const owner = await foundCompany(server.url);
  const desk = visitorOf(server);
  for (let tries = 0; tries < 10; tries++)
    await expectRefusal(desk.signIn(owner.email, 'forgotten'), 401, 'wrong_password');

  const { status, stdout } = await installation.run('reset-password', owner.email.toUpperCase());
  expect(status).toBe(0);
  await expectRefusal(owner.get('/me'), 401, 'not_signed_in');
  await expectRefusal(desk.signIn(owner.email), 401, 'wrong_password');
  const back = await desk.signIn(owner.email, /password: (\S+)/.exec(stdout)[1]);
  expect((await back.get('/me')).company.id).toBe(owner.company.id);

  expect(await installation.run('reset-password', 'nobody@example.test')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.test'),
  });
});

test('reset-password in the wrong folder says so, and makes no database there', async () => {
  const installation = await newInstallation({ postgres: false });
  const { status, stderr } = await installation.run('reset-password', 'owner@example.test');
  expect([status, stderr]).toEqual([
    1,
    expect.stringContaining(`no records in ${installation.settings.dataDir}`),
  ]);
  expect(existsSync(installation.settings.sqliteFile)).toBe(false);
});
