/** What the owner sees of the server's own backups, and of a restore from one. */
import { afterAll, expect, test } from '@jest/globals';
import { formatInstant } from '#rules';
import { backUpIfDue } from '../backend/backup/daily.js';
import { loseDatabase, signIn } from '../backend/test/support/disks.js';
import { newInstallation, removeInstallations } from '../backend/test/support/installation.js';
import { launchBrowser, openApp } from './support/browser.js';
import { buildFirm, see, seeNo, tap, text } from './support/index.js';

let browser;
afterAll(() => Promise.all([browser?.close(), removeInstallations()]));

test('after a restore the owner is told its date and led to the team, and Settings has the last backup', async () => {
  const site = await newInstallation();
  const first = await site.start();
  const { owner } = await buildFirm(first.url);
  const { file, madeAt } = await backUpIfDue(site.settings);
  await first.stop();
  await loseDatabase(site.settings);
  expect((await site.run('restore', file)).status).toBe(0);
  const { url } = await site.start({ env: { DAILY_BACKUPS: '' } });

  browser = await launchBrowser();
  const { token } = await signIn(url, owner);
  const timezoneId = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const page = await openApp(browser, url, { ...owner, token }, { timezoneId });
  const moment = new RegExp(formatInstant(madeAt, { locale: 'en-US' }).replace(/\s/g, '\\s'));
  const notice = /The records were restored/;
  expect(await text(page, notice).textContent()).toMatch(moment);
  await tap(page, 'Check the team');
  await see(page, 'Max Manager');
  await page.goBack();
  await tap(page, 'Dismiss');
  await seeNo(page, notice);

  await page.goto(`${url}/app/settings`);
  await see(page, moment);
  await see(page, 'On the same disk as the records');
  expect(page.faults).toEqual([]);
});
