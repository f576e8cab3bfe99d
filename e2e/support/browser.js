/** The system's Chromium, and the app opened in it as a person on their own device. */
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };
export const DESK = { width: 1280, height: 800 };

const PATIENCE_MS = 20_000;
// The server's fixtures are dated in UTC.
const DEVICE = { viewport: PHONE, locale: 'en-US', timezoneId: 'UTC' };

export const chromiumPath = () =>
  process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const launching = (args = []) => ({
  executablePath: chromiumPath(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});

export const launchBrowser = (args) => chromium.launch(launching(args));

/** A browser whose storage and caches lie in `folder`, and so outlive it. */
export const launchProfile = (folder) =>
  chromium.launchPersistentContext(folder, { ...launching(), ...DEVICE });

/** What the app stores of a sign-in. */
export const storedSession = (url, { token, user }) =>
  JSON.stringify({ server: url, token, userId: user.id });

/** A new page, whose `faults` collects the crashes and policy violations of its whole context. */
export async function watchedPage(context) {
  context.setDefaultTimeout(PATIENCE_MS);

  const faults = [];
  context.on('weberror', (failure) => faults.push(failure.error().stack));
  context.on(
    'console',
    (line) => line.text().includes('Content Security Policy') && faults.push(line.text()),
  );

  return Object.assign(await context.newPage(), { faults });
}

/**
 * Opens `path` of the app in a browser profile of its own, signed in as `person` (`{ token, user }`) if one is
 * given. Other options are Playwright's for a context.
 */
export async function openApp(browser, url, person, { path = '', ...options } = {}) {
  const localStorage = person ? [{ name: 'session', value: storedSession(url, person) }] : [];
  const context = await browser.newContext({
    ...DEVICE,
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  const page = await watchedPage(context);
  await page.goto(`${url}/app/${path}`);
  return page;
}
