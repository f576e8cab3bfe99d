/** What the clean-up removes and, above all, what it leaves. */
import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterEach, beforeEach, expect, test } from '@jest/globals';

import { LIMITS } from '#rules';

import { cleanUp } from '../../app/cleanup/index.js';
import { DAY_MS } from '../../app/cleanup/sweeps.js';
import { insertRows } from '../../app/database/queries.js';
import { buildFirm, pdf, picture, startStandIn } from '../support/index.js';

let server, firm, daysAhead;

beforeEach(async () => {
  daysAhead = 0;
  server = await startStandIn();
  firm = await buildFirm(server.url);
});
afterEach(() => server.close());

const storedNames = async () => (await readdir(server.app.services.files.folder)).sort();
const statusOf = async ({ fullUrl }) => (await firm.owner.send('GET', fullUrl)).status;

/** Only the clean-up's clock moves on, or the sign-ins would lapse. */
async function cleanUpAfter(days, services = server.app.services) {
  daysAhead += days;
  await cleanUp({ ...services, clock: () => new Date(Date.now() + daysAhead * DAY_MS) });
}

test('files that records claim stay for good', async () => {
  const photo = await firm.worker.upload(await picture());
  await firm.worker.post('/reports', firm.report({ photos: [{ id: photo.mediaId }] }));
  const bill = await firm.manager.upload(pdf());
  await firm.manager.post('/expenses', firm.expense({ attachmentIds: [bill.mediaId] }));

  await cleanUpAfter(3650);
  expect([await statusOf(photo), await statusOf(bill)]).toEqual([200, 200]);
  expect(await storedNames()).toHaveLength(3);
});

test('a photo waits for a report that comes most of a year later', async () => {
  const { mediaId } = await firm.worker.upload(await picture());
  await cleanUpAfter(LIMITS.unclaimedPictureDays - 1);
  const report = await firm.worker.post('/reports', firm.report({ photos: [{ id: mediaId }] }));
  await cleanUpAfter(10);
  expect(await statusOf(report.photos[0])).toBe(200);
});

test('uploads that nothing comes for go, with their thumbnails', async () => {
  const photo = await firm.worker.upload(await picture());
  const bill = await firm.manager.upload(pdf());

  await cleanUpAfter(LIMITS.unclaimedDocumentDays - 1);
  expect([await statusOf(photo), await statusOf(bill)]).toEqual([200, 200]);
  await cleanUpAfter(2);
  expect([await statusOf(photo), await statusOf(bill)]).toEqual([200, 404]);
  await cleanUpAfter(LIMITS.unclaimedPictureDays);
  expect(await statusOf(photo)).toBe(404);
  expect(await storedNames()).toEqual([]);
});

test('a sweep gets through more uploads than one step holds', async () => {
  await firm.manager.upload(pdf());
  const row = await server.db.selectFrom('media').selectAll().executeTakeFirst();
  const copies = Array.from({ length: 450 }, () => ({ ...row, id: randomUUID(), storageKey: randomUUID() }));
  await insertRows(server.db, 'media', copies);
  await cleanUpAfter(LIMITS.unclaimedDocumentDays + 1);
  expect(await server.db.selectFrom('media').select('id').execute()).toEqual([]);
});

test('what a crash left goes after a day, but not an upload under way or someone else’s file', async () => {
  const { files } = server.app.services;
  const storageKey = randomUUID();
  await files.write(storageKey, 'half a photo');
  await writeFile(path.join(files.folder, 'notes.txt'), 'Put here by hand');

  await cleanUpAfter(0.5);
  expect(await storedNames()).toEqual([storageKey, 'notes.txt']);
  await cleanUpAfter(1);
  expect(await storedNames()).toEqual(['notes.txt']);
});

test('a server started on the wrong database leaves the uploads alone', async () => {
  await firm.manager.upload(pdf());
  const other = await startStandIn();
  await cleanUpAfter(3650, { ...server.app.services, db: other.db }).finally(other.close);
  expect(await storedNames()).toHaveLength(1);
});
