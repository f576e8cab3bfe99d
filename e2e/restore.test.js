/** A real backup and restore, and a browser that sends its work again once its user has signed in. */
import { rm } from 'node:fs/promises';
import { afterAll, expect, test } from '@jest/globals';
import { clientFor } from '../backend/test/support/client.js';
import { newInstallation, removeInstallations } from '../backend/test/support/installation.js';
import { launchBrowser, openApp } from './support/browser.js';
import { buildFirm, eventually, picture, see, tap, type } from './support/index.js';

let browser;
afterAll(() => Promise.all([browser?.close(), removeInstallations()]));

test('a report and its photo that a restore took are back after the worker signs in again', async () => {
  const place = await newInstallation();
  const { url, stop } = await place.start();
  const { worker, owner } = await buildFirm(url);
  expect(await place.run('backup', 'before.tar.gz')).toMatchObject({ status: 0 });

  browser = await launchBrowser();
  const page = await openApp(browser, url, worker);
  await tap(page, 'Foundations: +5%');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')]);
  await chooser.setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await see(page, '1 of 10');
  await tap(page, 'Submit report');
  await see(page, 'Synced');
  const before = await owner.all('/reports');

  await stop('SIGKILL');
  await rm(place.settings.dataDir, { recursive: true });
  expect(await place.run('restore', 'before.tar.gz')).toMatchObject({ status: 0 });
  await place.start({ env: { PORT: new URL(url).port } });
  await page.reload();
  await type(page, 'Email', worker.email);
  await type(page, 'Password', worker.password);
  await tap(page, 'Sign in');
  await see(page, /This device is sending your recent work again/);

  const { token } = await clientFor(url).post('/auth/login', {
    email: owner.email,
    password: owner.password,
  });
  const office = clientFor(url, token);
  await eventually(async () => expect(await office.all('/reports')).toEqual(before));
  expect((await office.send('GET', before[0].photos[0].fullUrl)).status).toBe(200);
  expect(page.faults).toEqual([]);
});
