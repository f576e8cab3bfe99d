/** What a browser test needs. */
import { afterAll, afterEach, beforeAll, expect } from '@jest/globals';
import { launchBrowser, openApp } from './browser.js';
import { startServer } from './server.js';

export * from '../../backend/test/support/files.js';
export * from '../../backend/test/support/firm.js';
export * from '../../backend/test/support/mail.js';
export * from './actions.js';
export { DESK, PHONE, TABLET } from './browser.js';

/**
 * Call once in a test file. Gives `{ url, dataDir, open(person?, options?) }`, ready when the tests start.
 * A crash on any page fails its test.
 */
export function setUpProduct(settings) {
  let server;
  let browser;
  const pages = [];
  const product = {
    async open(person, options) {
      const page = await openApp(browser, server.url, person, options);
      pages.push(page);
      return page;
    },
  };

  beforeAll(async () => {
    [server, browser] = await Promise.all([startServer(settings), launchBrowser()]);
    Object.assign(product, { url: server.url, dataDir: server.dataDir });
  });
  afterEach(async () => {
    const opened = pages.splice(0);
    await Promise.all(opened.map((page) => page.context().close()));
    expect(opened.flatMap((page) => page.faults)).toEqual([]);
  });
  afterAll(() => Promise.all([browser?.close(), server?.close()]));
  return product;
}
