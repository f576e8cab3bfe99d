/** A firm on release 1.0.0, with browsers that keep their profiles on disk, and the changelog's upgrade of its server. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkOutRelease } from '../../bench/support/firstRelease.js';
import { ROOT } from '../../scripts/expo.js';
import { startServerProcess } from '../../scripts/serverProcess.js';
import { launchProfile, watchedPage } from '../support/browser.js';
import { buildFirm, tap, type } from '../support/index.js';

export function buildFirstRelease(parent) {
  const folder = checkOutRelease(parent);
  execFileSync(process.execPath, ['scripts/build-web.js'], { cwd: folder, stdio: 'inherit' });
  return folder;
}

export async function firmOnFirstRelease(release) {
  const home = mkdtempSync(path.join(tmpdir(), 'site-tracking-upgrade-'));
  // As a firm runs it: the command, with its default data folder and its daily backups.
  const serve = (checkout, PORT) =>
    startServerProcess(
      { PORT, DAILY_BACKUPS: '' },
      { command: [process.execPath, path.join(checkout, 'backend/cli.js')], cwd: home },
    );
  let server = await serve(release, '0');
  const { url } = server;
  const pages = [];

  async function startBrowser(person) {
    const page = await watchedPage(await launchProfile(path.join(home, person.user.id)));
    pages.push(page);
    return page;
  }

  return {
    ...(await buildFirm(url)),
    url,
    backupDir: path.join(home, 'data/backups'),
    startBrowser,
    async signIn(person) {
      const page = await startBrowser(person);
      await page.goto(`${url}/app/sign-in`);
      await type(page, 'Email', person.email);
      await type(page, 'Password', person.password);
      await tap(page, 'Sign in');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      return page;
    },
    stopServer: () => server.stop(),
    async startNewServer() {
      server = await serve(ROOT, new URL(url).port);
    },
    serverWarnings: () => server.output.filter((line) => line.startsWith('{')),
    faults: () => pages.flatMap((page) => page.faults),
    async remove() {
      await Promise.all([server.stop(), ...pages.map((page) => page.context().close())]);
      rmSync(home, { recursive: true, force: true });
    },
  };
}
