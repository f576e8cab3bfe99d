/** A disk that is filling up or losing files. Only the size of the disk is made up. */
import { randomUUID } from 'node:crypto';
import * as realFs from 'node:fs';
import * as realPromises from 'node:fs/promises';
import path from 'node:path';

import { afterEach, expect, jest, test } from '@jest/globals';
import { sql } from 'kysely';

const MIB = 2 ** 20;
const DISK_BYTES = 400 * MIB;
const KEPT_FROM_UPLOADS = DISK_BYTES / 4;

let freeBytes = () => DISK_BYTES;
jest.unstable_mockModule('node:fs/promises', () => ({
  ...realPromises,
  statfs: async () => ({ bsize: 1, blocks: DISK_BYTES, bavail: freeBytes() }),
}));
const { backUpIfDue } = await import('../../backup/daily.js');
const { listBackups, sharedUploadsIn } = await import('../../backup/shelf.js');
const { onCluster } = await import('../support/database.js');
const { installationWithFirm, until, uploadsOf } = await import('../support/disks.js');
const { buildFirm, clientFor, pdf, picture, uploadForm } = await import('../support/index.js');
const { removeInstallations } = await import('../support/installation.js');
const { expectRefusal, serverForTests } = await import('../support/suite.js');

const server = serverForTests({ env: { LOG_LEVEL: 'silent' } });

const uploads = () => uploadsOf(server.app.services.settings);
const uploadedBytes = () =>
  uploads().reduce((sum, file) => sum + (realFs.statSync(file, { throwIfNoEntry: false })?.size ?? 0), 0);
const healthStatus = async () => (await clientFor(server.url).send('GET', '/health')).status;

afterEach(async () => {
  freeBytes = () => DISK_BYTES;
  await removeInstallations();
});

test('uploads are refused while records still have room, and taken once there is more', async () => {
  const { owner, worker, report } = await buildFirm(server.url);
  const [photo, id, before] = [await picture(), randomUUID(), uploads()];
  freeBytes = () => KEPT_FROM_UPLOADS;

  await worker.post('/reports', report({ photos: [{ id }] }));
  await expectRefusal(worker.upload(photo, { id }), 507, 'storage_full');
  expect(uploads()).toEqual(before);
  expect(await owner.get('/health')).toMatchObject({ status: 'ok', takesUploads: false });
  expect(await owner.get('/storage')).toMatchObject({ takesUploads: false });

  freeBytes = () => DISK_BYTES;
  await worker.upload(photo, { id });
  expect(await owner.all('/reports')).toMatchObject([{ photos: [{ uploadState: 'done' }] }]);
});

test('uploads that would each fit, but not together, stop at the records’ room', async () => {
  const { manager } = await buildFirm(server.url);
  const limit = uploadedBytes() + 5 * MIB;
  let least = Infinity;
  freeBytes = () => {
    const free = KEPT_FROM_UPLOADS + limit - uploadedBytes();
    least = Math.min(least, free);
    return free;
  };
  const bill = Buffer.concat([pdf()], 4 * MIB);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => manager.send('POST', '/media', ...uploadForm(bill))),
  );
  expect(answers.filter(({ status }) => status === 507).length).toBeGreaterThanOrEqual(7);
  expect(least).toBeGreaterThanOrEqual(KEPT_FROM_UPLOADS - 2 * MIB);
});

test('a backup links the uploads when room is short, and is not made when it would take the last', async () => {
  const { settings } = await installationWithFirm();
  freeBytes = () => DISK_BYTES / 16;
  await expect(backUpIfDue(settings)).rejects.toThrow('too little room');
  expect(listBackups(settings.backupDir)).toEqual([]);

  freeBytes = () => KEPT_FROM_UPLOADS;
  await backUpIfDue(settings);
  const fileIds = (folder) =>
    realFs
      .readdirSync(folder)
      .map((name) => realFs.statSync(path.join(folder, name)).ino)
      .sort();
  expect(fileIds(sharedUploadsIn(settings.backupDir))).toEqual(fileIds(settings.mediaDir));
});

test.each([
  ['gone', realFs.rmSync],
  ['emptied', (file) => realFs.truncateSync(file)],
])('a photo whose file is %s is not served, and is stored when it is sent again', async (_, lose) => {
  const { worker } = await buildFirm(server.url);
  const [photo, before] = [await picture(), uploads()];
  const { mediaId: id, fullUrl, thumbUrl } = await worker.upload(photo);
  for (const file of uploads().filter((name) => !before.includes(name))) lose(file);
  for (const url of [fullUrl, thumbUrl]) await expectRefusal(worker.get(url), 500, 'server_error');

  await worker.upload(photo, { id });
  expect(await worker.get(fullUrl)).toEqual(photo);
  expect((await worker.get(thumbUrl)).length).toBeGreaterThan(0);
  expect(uploads()).toHaveLength(before.length + 2);
});

/** SQLite is let grow no further, as on a full disk. PostgreSQL turns read-only, as a hosted one does when full. */
async function setFull(isFull) {
  if (!server.database)
    return sql.raw(`pragma max_page_count = ${isFull ? 1 : 1_000_000}`).execute(server.db);
  const { name } = server.database;
  await onCluster(`alter database ${name} set default_transaction_read_only = ${isFull}`);
  return onCluster(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
}

test('the health check fails as soon as writes do, though reads work, and recovers with them', async () => {
  const { worker, report } = await buildFirm(server.url);
  expect(await healthStatus()).toBe(200);
  await setFull(true);
  await until(
    async () => (await worker.send('POST', '/reports', report({ notes: 'x'.repeat(9000) }))).status === 500,
  );
  await until(async () => (await worker.send('GET', '/projects')).status === 200);
  await expectRefusal(worker.get('/health'), 503, 'storage_failing');

  await setFull(false);
  await until(async () => (await healthStatus()) === 200);
  await worker.post('/reports', report());
});

test('the health check fails when the folder of uploads has gone', async () => {
  const { worker } = await buildFirm(server.url);
  const { mediaDir } = server.app.services.settings;
  realFs.renameSync(mediaDir, `${mediaDir}-away`);
  expect((await worker.send('POST', '/media', ...uploadForm(pdf()))).status).toBe(500);
  expect(await healthStatus()).toBe(503);
  realFs.renameSync(`${mediaDir}-away`, mediaDir);
  expect(await healthStatus()).toBe(200);
});
