/** The web app on a phone's home screen: installing it, and opening it with the server gone. */
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { afterAll, afterEach, beforeAll, describe, expect, test } from '@jest/globals';
import sharp from 'sharp';
import { launchBrowser, openApp } from './support/browser.js';
import { buildFirm, eventually, see, seeNo, setUpProduct, tap, text } from './support/index.js';
import { startServer } from './support/server.js';
import { cacheHolds } from './support/storedCache.js';

const ANDROID = { hasTouch: true, isMobile: true };
const IPHONE = {
  ...ANDROID,
  userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) Safari/604.1',
};

test('no script has a lookbehind or a static block, on which Safari before 16.4 shows a blank page', () => {
  const folder = new URL('../mobile/dist/_expo/static/js/web/', import.meta.url);
  const scripts = readdirSync(folder).filter((name) => name.endsWith('.js'));
  expect(scripts).not.toEqual([]);
  for (const name of scripts)
    expect(readFileSync(new URL(name, folder), 'utf8').match(/(\(\?<[=!]|\bstatic\{).{0,40}/g)).toBeNull();
});

describe('in a browser', () => {
  const product = setUpProduct();

  async function openForm(options) {
    const { worker } = await buildFirm(product.url);
    const page = await product.open(worker, options);
    await see(page, 'Foundations');
    return page;
  }

  test('the app has a manifest that the browser accepts, and icons of the sizes that they claim', async () => {
    const page = await product.open();
    const { url, errors, data } = await (
      await page.context().newCDPSession(page)
    ).send('Page.getAppManifest');
    const manifest = JSON.parse(data);
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ display: 'standalone', start_url: '/app/' });

    const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
    for (const { src, sizes } of [...manifest.icons, { src: apple, sizes: '180x180' }]) {
      const icon = await page.request.get(new URL(src, url).href);
      const { width, height, hasAlpha } = await sharp(await icon.body()).metadata();
      expect([`${width}x${height}`, hasAlpha]).toEqual([sizes, false]);
    }
  });

  test('a phone is told how to install it, until the hint is dismissed, and a desk is not', async () => {
    const page = await openForm(ANDROID);
    await see(page, /Add to Home screen/);
    await tap(page, 'Dismiss');
    await page.reload();
    await see(page, 'Foundations');
    expect(await text(page, /Add to Home screen/).count()).toBe(0);
    await tap(page, 'Settings', 'tab');
    await see(page, /Add to Home screen/);

    expect(await text(await openForm(), /home screen|not secure/i).count()).toBe(0);
  });

  test('an iPhone is not sent to the home screen while a report waits in Safari', async () => {
    const page = await openForm(IPHONE);
    await see(page, /tap Share, then “Add to Home Screen”/);
    await page.context().setOffline(true);
    await tap(page, 'Foundations: +5%');
    await tap(page, 'Submit report');
    await see(page, /Keep using this page until everything is sent/);
    await seeNo(page, /tap Share/);
    await page.context().setOffline(false);
    await see(page, /tap Share/);
  });

  test('lasting storage is asked for as the outbox opens, before anything is in it', async () => {
    const page = await openForm();
    await page.addInitScript(() => {
      navigator.storage.persist = async () => (window.wasAsked = true);
    });
    await page.reload();
    await see(page, 'Foundations');
    expect(await page.evaluate(() => window.wasAsked)).toBe(true);
  });

  test('the header and the tabs stay clear of a notch and a home bar', async () => {
    const page = await openForm(IPHONE);
    const insets = { top: 47, bottom: 34 };
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await eventually(async () => {
      const title = await page.getByRole('heading', { level: 1 }).boundingBox();
      const tabs = await page.getByRole('tablist').boundingBox();
      expect(title.y).toBeGreaterThanOrEqual(insets.top);
      expect(tabs.y + tabs.height).toBeLessThanOrEqual(page.viewportSize().height - insets.bottom);
    });
  });
});

describe('with a server of its own', () => {
  // Any name but localhost is insecure over plain HTTP.
  const OFFICE_HOST = 'office.test';
  const FIRST_RELEASE = fileURLToPath(new URL('fixtures/web-1.0.0', import.meta.url));
  let browser;
  let server;
  beforeAll(async () => {
    browser = await launchBrowser([`--host-resolver-rules=MAP ${OFFICE_HOST} 127.0.0.1`]);
  });
  afterEach(() => server.close());
  afterAll(() => browser.close());

  const scopesOf = (page) =>
    page.evaluate(async () =>
      (await navigator.serviceWorker.getRegistrations())
        .filter(({ active }) => active?.state === 'activated')
        .map(({ scope }) => new URL(scope).pathname),
    );
  const workersAre = (page, scopes) => eventually(async () => expect(await scopesOf(page)).toEqual(scopes));

  async function opensAtEachAddress(page, words) {
    for (const address of ['/', '/app', '/app/']) {
      await page.goto(server.url + address);
      await see(page, words);
    }
    expect(page.faults).toEqual([]);
  }

  test('/ and /app open with the server stopped, and the API’s addresses are left to the server', async () => {
    server = await startServer();
    const { worker } = await buildFirm(server.url);
    const page = await openApp(browser, server.url, worker, { serviceWorkers: 'allow' });
    await workersAre(page, ['/']);
    await cacheHolds(page, 'Foundations');
    const health = await page.goto(`${server.url}/health`);
    expect([health.ok(), health.fromServiceWorker()]).toEqual([true, false]);

    await server.close();
    await opensAtEachAddress(page, 'Foundations');
    await expect(page.goto(`${server.url}/health`)).rejects.toThrow('ERR_CONNECTION_REFUSED');
  });

  test('a browser that holds the first release’s service worker ends with the new one alone', async () => {
    server = await startServer({ WEB_DIR: FIRST_RELEASE });
    const page = await openApp(browser, server.url, null, { serviceWorkers: 'allow' });
    await see(page, 'The first release');
    await workersAre(page, ['/app/']);
    await server.close();

    server = await startServer({ PORT: new URL(server.url).port });
    // The first visit is still answered by the old worker, which the browser then replaces.
    await page.addInitScript(() => {
      window.replaced = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    });
    await page.reload();
    await page.evaluate(() => window.replaced);
    await page.reload();
    await workersAre(page, ['/']);
    await server.close();
    await opensAtEachAddress(page, 'Sign in');
  });

  test('over plain HTTP the form says what will not work, and a report still arrives', async () => {
    server = await startServer();
    const { worker } = await buildFirm(server.url);
    const page = await openApp(browser, server.url.replace('127.0.0.1', OFFICE_HOST), worker);
    await see(page, /won’t reopen without a signal, and reports get no location/);
    await tap(page, 'Foundations: +5%');
    await tap(page, 'Submit report');
    await see(page, 'Synced');
    expect(page.faults).toEqual([]);
  });
});
