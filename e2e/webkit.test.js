/** The core job in WebKit, which opens a picker only inside a tap and keeps files in its own way. */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from '@jest/globals';
import sharp from 'sharp';
import { buildFirm, eventually, pdf, picture } from './support/index.js';
import { startServer } from './support/server.js';
import { launchWebKit } from './support/webkit.js';

const folder = mkdtempSync(join(tmpdir(), 'site-tracking-webkit-'));
const settings = { DATA_DIR: join(folder, 'data') };
let server;
let phone;

afterAll(async () => {
  await Promise.all([phone?.close(), server?.close()]);
  rmSync(folder, { recursive: true, force: true });
});

function onDisk(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

/** Runs in the page: whether both the app and what it has read would outlast the server. */
async function isReadyForOffline() {
  const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  await navigator.serviceWorker.ready;
  const database = await settled(indexedDB.open('keyval-store'));
  const cache = await settled(database.transaction('keyval').objectStore('keyval').get('read-cache'));
  return cache?.includes('Foundations');
}

async function reportFromSite() {
  const sideways = onDisk('wall.jpg', await picture({ width: 4000, height: 3000, orientation: 6 }));
  await phone.tap('Foundations: +5%');
  await phone.choose('Camera', sideways);
  await phone.see('1 of 10');
  await phone.choose('Gallery', sideways);
  await phone.see('2 of 10');
  await phone.type('Notes', 'Footings poured');
  // This picker never answers, like one that is closed in Safari before 16.4.
  await phone.tap('Gallery');
  await phone.tap('Submit report');
}

async function bookInvoice(project) {
  await phone.driver.get(`${server.url}/app/projects/${project.id}/expenses`);
  await phone.tap('Add expense');
  await phone.type('Amount', '120');
  await phone.tap('Stage');
  await phone.tap('Foundations', 'radio');
  await phone.choose('File', onDisk('invoice.pdf', pdf()));
  await phone.see('invoice.pdf');
  await phone.tap('Save');
  await phone.see('€120.00');
}

test('a report with photos is made with the server gone, outlasts a restart, and moves the profit', async () => {
  server = await startServer(settings);
  const { owner, worker, project } = await buildFirm(server.url);
  phone = await launchWebKit(server.url);
  await phone.signIn(worker);
  await phone.see('Foundations');
  await eventually(async () => expect(await phone.driver.executeScript(isReadyForOffline)).toBe(true));

  await server.close();
  await reportFromSite();
  await phone.see('Queued');
  await phone.driver.get(server.url);
  await phone.tap('1 to send');
  await phone.see('Queued');

  server = await startServer({ ...settings, PORT: new URL(server.url).port });
  await phone.driver.navigate().refresh();
  await phone.see('Synced');
  const [report] = await owner.all('/reports');
  expect(report).toMatchObject({ notes: 'Footings poured', photos: [{}, {}] });
  for (const { fullUrl } of report.photos)
    expect(await sharp(await owner.get(fullUrl)).metadata()).toMatchObject({ width: 1440, height: 1920 });

  await phone.driver.executeScript(() => localStorage.clear());
  await phone.signIn(owner);
  await phone.see('€500.00');
  await bookInvoice(project);
  await phone.tap('Overview', 'tab');
  await phone.see('€380.00');
  expect(await owner.all('/expenses')).toMatchObject([{ attachmentIds: [expect.any(String)] }]);
});
