/** How the built web app is served. */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync, gunzipSync, gzipSync } from 'node:zlib';

import { afterAll, expect, test } from '@jest/globals';

import { clientFor } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `_expo/static/js/web/index-${HASH}.js`;
const FONT = `assets/_node_modules/@fonts/Inter.${HASH}.ttf`;

const folder = mkdtempSync(path.join(tmpdir(), 'site-tracking-web-'));
const FILES = {
  'index.html': '<p>page</p>',
  'sw.js': 'worker()',
  [SCRIPT]: 'start()',
  [`${SCRIPT}.gz`]: gzipSync('start()'),
  [`${SCRIPT}.br`]: brotliCompressSync('start()'),
  [FONT]: 'font',
  '../secret.txt': 'secret',
};
for (const [name, content] of Object.entries(FILES)) {
  const file = path.join(folder, 'dist', name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}
afterAll(() => rmSync(folder, { recursive: true }));

const server = serverForTests({ env: { WEB_DIR: path.join(folder, 'dist') } });
const get = (route, headers) => clientFor(server.url).send('GET', route, undefined, headers);

test('the root leads to the app, whose own paths all give its page', async () => {
  expect(await get('/')).toMatchObject({ status: 302, headers: { location: '/app/' } });
  for (const route of ['/app/', '/app/projects/1/stages']) {
    const { body, headers } = await get(route, { 'accept-encoding': 'br, gzip' });
    expect([String(body), headers['cache-control']]).toEqual(['<p>page</p>', 'no-cache']);
  }
});

test('hashed files are compressed and kept for good, and the service worker is not', async () => {
  const { body, headers } = await get(`/app/${SCRIPT}`, { 'accept-encoding': 'gzip' });
  expect(String(gunzipSync(body))).toBe('start()');
  expect(headers).toMatchObject({
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: 'accept-encoding',
  });
  expect((await get(`/app/${SCRIPT}`, { 'accept-encoding': 'gzip, br' })).headers['content-encoding']).toBe(
    'br',
  );
  expect((await get(`/app/${FONT}`)).headers['cache-control']).toContain('immutable');
  expect((await get('/app/sw.js')).headers['cache-control']).toBe('no-cache');
});

test('the service worker alone may take the whole server as its scope', async () => {
  expect((await get('/app/sw.js')).headers['service-worker-allowed']).toBe('/');
  expect((await get(`/app/${SCRIPT}`)).headers['service-worker-allowed']).toBeUndefined();
});

test('the page runs only its own scripts, also on plain HTTP', async () => {
  const policy = (await get('/app/')).headers['content-security-policy'].split(';');
  expect(policy).toEqual(expect.arrayContaining(["default-src 'self'", "script-src 'self'"]));
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test.each(['/app/missing.js', '/app/..%2fsecret.txt', '/app/a%00.js'])('%s is not served', async (route) => {
  expect([404, 422]).toContain((await get(route)).status);
});
