/** What this release does with the database of release 1.0.0 before it changes it. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterEach, expect, jest, test } from '@jest/globals';
import * as tar from 'tar';

import { migrate, migrationsOf, sparingly } from '../../app/database/migrations.js';
import { readSettings } from '../../app/settings.js';
import { listBackups, sharedUploadsIn } from '../../backup/shelf.js';
import { copyTables, tablesOf, withDatabaseAsItIs } from '../../backup/tables.js';
import { signIn } from '../support/disks.js';
import { readEveryRecord } from '../support/everyRecord.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const FORMAT_1 = new URL('../formats/format-1/', import.meta.url);
const FIRST = '001-records';
const stored = JSON.parse(readFileSync(new URL('answers.json', FORMAT_1), 'utf8'));

afterEach(removeInstallations);

async function unpack(file, folder) {
  mkdirSync(folder);
  await tar.extract({ file, cwd: folder });
  return readSettings({ DATA_DIR: folder });
}

async function oldInstallation() {
  const site = await newInstallation();
  const unpacked = await unpack(fileURLToPath(new URL('data.tar.gz', FORMAT_1)), site.settings.dataDir);
  if (site.settings.databaseUrl) {
    await withDatabaseAsItIs(site.settings, async (to) => {
      await migrate(to, { last: FIRST });
      await withDatabaseAsItIs(unpacked, async (from) => copyTables(await tablesOf(from), { from, to }));
    });
  }
  return site;
}

const migrationsIn = async (settings) => (await withDatabaseAsItIs(settings, migrationsOf)).done;

async function expectOldFirmIn(file, folder) {
  expect(await migrationsIn(await unpack(file, path.join(folder, 'unpacked')))).toEqual([FIRST]);
  const target = await newInstallation();
  expect(await target.run('restore', file)).toMatchObject({ status: 0, stderr: '' });
  expect(await readEveryRecord(await signIn((await target.start()).url, stored.signIn))).toMatchObject(
    stored.answers,
  );
}

test('two servers that start together back it up once, as it was, and then share an epoch', async () => {
  const site = await oldInstallation();
  const servers = await Promise.all([site.start(), site.start()]);
  const epochs = await Promise.all(
    servers.map(async ({ url }) => (await fetch(`${url}/health`)).headers.get('x-records-epoch')),
  );
  expect(epochs).toEqual([expect.any(String), epochs[0]]);

  const backups = listBackups(site.settings.backupDir);
  expect(backups).toMatchObject([{ before: expect.stringMatching(/^002-/) }]);
  expect(servers.flatMap(({ output }) => output)).toContain(`Saved them to ${backups[0].file}`);
  await expectOldFirmIn(backups[0].file, site.folder);
});

test('it is not migrated when that backup cannot be made', async () => {
  const site = await oldInstallation();
  mkdirSync(site.settings.backupDir);
  writeFileSync(sharedUploadsIn(site.settings.backupDir), 'A file where the folder should be');
  expect(await site.run('serve')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no backup could be made in BACKUP_DIR'),
  });
  expect(await migrationsIn(site.settings)).toEqual([FIRST]);
});

test('no command migrates it behind the back of an older server', async () => {
  const site = await oldInstallation();
  const file = path.join(site.folder, 'firm.tar.gz');
  expect(await site.run('backup', file)).toMatchObject({ status: 0, stderr: '' });
  expect(await site.run('restore-uploads')).toMatchObject({ status: 0 });
  expect((await site.run('restore', file)).stderr).toContain('already holds records');
  expect((await site.run('reset-password', stored.signIn.email)).stderr).toContain('earlier release');
  expect(await migrationsIn(site.settings)).toEqual([FIRST]);
  await expectOldFirmIn(file, site.folder);
});

test('the records of a later release are refused', async () => {
  const site = await newInstallation();
  const row = { name: '999-later', timestamp: new Date().toISOString() };
  await site.withDatabase((db) => db.insertInto('kysely_migration').values(row).execute());
  expect(await site.run('serve')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('later release'),
  });
});

test('long work prints its progress once a second, and quick work prints none', () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  const printed = [];
  const report = sparingly((text) => printed.push(text));
  for (let ms = 0; ms <= 2500; ms += 250) {
    now.mockReturnValue(ms);
    report(ms);
  }
  now.mockRestore();
  expect(printed).toEqual([1000, 2000]);
});
