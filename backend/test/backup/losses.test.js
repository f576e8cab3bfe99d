/** A server on a disk that has lost something stops or fails with the cause, and the command that it gives mends it. */
import { existsSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterEach, describe, expect, test } from '@jest/globals';
import { sql } from 'kysely';

import { isPairedWith } from '../../app/cleanup/pairing.js';
import { backUpIfDue } from '../../backup/daily.js';
import { withUpkeepLock } from '../../backup/lock.js';
import { listBackups } from '../../backup/shelf.js';
import { withDatabaseAsItIs } from '../../backup/tables.js';
import { prepareRecords } from '../../backup/upgrade.js';
import {
  adviceIn,
  installationWithFirm,
  loseDatabase,
  signIn,
  until,
  uploadsOf,
  zeroPageOf,
} from '../support/disks.js';
import { readEveryRecord } from '../support/everyRecord.js';
import { clientFor } from '../support/index.js';
import { removeInstallations } from '../support/installation.js';

afterEach(removeInstallations);

const SQLITE = { postgres: false };
const statusOf = async (client, ...request) => (await client.send(...request)).status;

async function stoppedAfterBackup(options) {
  const site = await installationWithFirm(options);
  await backUpIfDue(site.settings);
  await site.server.stop();
  return site;
}

async function expectMendedAsAdvised(site, cause) {
  const refused = await site.run('serve');
  expect(refused).toMatchObject({ status: 1, stderr: expect.stringMatching(cause) });
  const mended = await site.run(...adviceIn(refused.stderr));
  expect(mended).toMatchObject({ status: 0, stderr: '' });
  const { url } = await site.start();
  expect(await readEveryRecord(await signIn(url, site.firm.owner))).toEqual(site.read);
  return mended.stdout;
}

describe('the server does not start', () => {
  test('with its database gone', async () => {
    const site = await stoppedAfterBackup();
    await loseDatabase(site.settings);
    await expectMendedAsAdvised(site, /is missing or empty, but .* holds a firm’s uploads/);
  });

  test('on an emptied file, on tables with no accounts, or with only the backups left', async () => {
    const site = await stoppedAfterBackup(SQLITE);
    const { settings } = site;
    truncateSync(settings.sqliteFile);
    await expect(prepareRecords(settings)).rejects.toThrow('holds a firm’s uploads');
    await site.withDatabase(() => {});
    await expect(prepareRecords(settings)).rejects.toThrow('holds a firm’s uploads');
    rmSync(settings.mediaDir, { recursive: true });
    await expectMendedAsAdvised(site, /holds a firm’s backups/);
  });

  test.each([
    ['a zeroed page', (settings) => zeroPageOf('invoices', settings)],
    ['a file that is no database', ({ sqliteFile }) => writeFileSync(sqliteFile, Buffer.alloc(8192))],
  ])('on %s, which the restore keeps', async (_, damage) => {
    const site = await stoppedAfterBackup(SQLITE);
    await damage(site.settings);
    const damaged = readFileSync(site.settings.sqliteFile);
    const printed = await expectMendedAsAdvised(site, /records\.sqlite is damaged/);
    expect(readFileSync(/is kept as (.+)/.exec(printed)[1]).equals(damaged)).toBe(true);
  });

  test('with its uploads gone', async () => {
    const site = await stoppedAfterBackup();
    rmSync(site.settings.mediaDir, { recursive: true });
    rmSync(path.join(site.settings.dataDir, 'media-belongs-to'));
    await expectMendedAsAdvised(site, /The uploads that the records name are gone/);
    expect(await site.withDatabase((db) => isPairedWith(db, site.settings))).toBe(true);
  });
});

describe('a running server takes no more writes', () => {
  test('once it has met a zeroed page, and is not restored under', async () => {
    const site = await installationWithFirm(SQLITE);
    const { owner, worker, report } = site.firm;
    await backUpIfDue(site.settings);
    await zeroPageOf('invoices', site.settings);
    expect(await site.run('backup', 'damaged.tar.gz')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('is damaged'),
    });

    expect(await statusOf(owner, 'GET', '/invoices')).toBe(500);
    expect(await statusOf(worker, 'POST', '/reports', report())).toBe(500);
    expect(await statusOf(owner, 'GET', '/health')).toBe(503);
    expect(await statusOf(owner, 'GET', '/reports')).toBe(200);

    const logged = JSON.parse(
      await until(() => site.server.output.find((line) => line.includes('is damaged'))),
    );
    expect(await site.run(...adviceIn(logged.msg))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Stop the server first'),
    });
  });

  test('once the daily backup has found damage that no request has met', async () => {
    const { settings, server, firm, start } = await installationWithFirm(SQLITE);
    await server.stop();
    // The lock holds the backup up until the server has checked the file and started.
    const { url, output } = await withUpkeepLock(settings, async () => {
      const started = await start({ env: { DAILY_BACKUPS: '' } });
      await zeroPageOf('sqlite_autoindex_invoices_1', settings);
      return started;
    });
    await until(() => output.some((line) => line.includes('The daily backup into')));
    expect(await statusOf(clientFor(url, firm.worker.token), 'POST', '/reports', firm.report())).toBe(500);
    expect(listBackups(settings.backupDir)).toEqual([]);
  });

  test('once its database file has been deleted', async () => {
    const { settings, server, firm } = await installationWithFirm(SQLITE);
    await loseDatabase(settings);
    await until(async () => (await statusOf(clientFor(server.url), 'GET', '/health')) === 503);
    expect(await statusOf(firm.worker, 'POST', '/reports', firm.report())).toBe(500);
  });
});

test('emptied uploads fail the backup by name, and come back from an earlier one', async () => {
  const site = await installationWithFirm();
  await site.run('backup', 'whole.tar.gz');
  const uploads = uploadsOf(site.settings);
  for (const file of uploads) truncateSync(file);

  const failed = await site.run('backup', 'short.tar.gz');
  expect(failed.status).toBe(1);
  for (const file of uploads) expect(failed.stderr).toContain(file);
  expect(await site.run(...adviceIn(failed.stderr), 'whole.tar.gz')).toMatchObject({
    status: 0,
    stdout: 'Uploads brought back: 2\n',
  });
  expect(await readEveryRecord(site.firm.owner)).toEqual(site.read);
});

test('with no backup, a thumbnail is made again, and an original is given up only when asked', async () => {
  const site = await installationWithFirm();
  const epoch = () => site.withDatabase((db) => db.selectFrom('epoch').select('id').execute());
  const before = await epoch();
  const thumbnail = uploadsOf(site.settings).find((file) => file.endsWith('.thumb'));
  const bill = uploadsOf(site.settings).find((file) => !thumbnail.startsWith(file));
  for (const file of [thumbnail, bill]) rmSync(file);

  expect(await site.run('restore-uploads')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(bill),
  });
  expect(existsSync(thumbnail)).toBe(true);
  // Phones may still have what is lost.
  expect(await epoch()).not.toEqual(before);
  expect((await site.run('restore-uploads', '--forget-lost')).status).toBe(0);
  expect(await site.run('backup', 'rest.tar.gz')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1 uploads'),
  });
  expect(await site.firm.owner.all('/expenses')).toHaveLength(site.read.expenses.length);
});

/** A log's pages count only while they carry its header's salt. Here the second one no longer does. */
function holdsOnePage(log) {
  const bytes = readFileSync(log);
  const secondPageAt = 32 + 24 + bytes.readUInt32BE(8);
  return !bytes.subarray(16, 24).equals(bytes.subarray(secondPageAt + 8, secondPageAt + 16));
}

function withBadBit(log) {
  const bytes = readFileSync(log);
  bytes[bytes.length >> 1] ^= 1;
  writeFileSync(log, bytes);
}

test.each([
  ['a bad bit in it', withBadBit],
  ['its loss', rmSync],
])('an idle server empties its log, so that %s costs nothing after a crash', async (_, spoil) => {
  const site = await installationWithFirm(SQLITE);
  const log = `${site.settings.sqliteFile}-wal`;
  await until(() => holdsOnePage(log));
  await site.server.stop('SIGKILL');
  spoil(log);
  const { url } = await site.start();
  expect(await readEveryRecord(clientFor(url, site.firm.owner.token))).toEqual(site.read);
});

test('SQLite is told to flush the drive’s own cache', async () => {
  const pragmas = await withDatabaseAsItIs({ sqliteFile: ':memory:' }, (db) =>
    sql`pragma fullfsync`.execute(db),
  );
  expect(pragmas.rows).toEqual([{ fullfsync: 1 }]);
});
