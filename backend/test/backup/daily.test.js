/** The backups that the server makes itself: when, how many stay, and that each one restores. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterEach, expect, test } from '@jest/globals';
import * as tar from 'tar';

import { DAY_MS } from '../../app/cleanup/sweeps.js';
import { backUpIfDue } from '../../backup/daily.js';
import { withUpkeepLock } from '../../backup/lock.js';
import { restore } from '../../backup/restore.js';
import { backupsToKeep } from '../../backup/retention.js';
import { inScratchFolder } from '../../backup/scratch.js';
import { listBackups, sharedUploadsIn } from '../../backup/shelf.js';
import { prepareRecords } from '../../backup/upgrade.js';
import { installationWithFirm, until, uploadsOf } from '../support/disks.js';
import { readEveryRecord } from '../support/everyRecord.js';
import { clientFor } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

afterEach(removeInstallations);

const DAILY = { env: { DAILY_BACKUPS: '' } };
const A_MONDAY = Date.parse('2027-03-01T02:00:00Z');
const onDay = (day) => new Date(A_MONDAY + day * DAY_MS);
const sharedOf = ({ backupDir }) => readdirSync(sharedUploadsIn(backupDir)).sort();
const scratchIn = (folder) => readdirSync(folder).filter((name) => name.startsWith('.unfinished'));

test('a server makes one at start, the owner sees it, and it restores on another machine', async () => {
  const site = await installationWithFirm();
  expect(await site.firm.owner.get('/storage')).toMatchObject({ dailyBackups: false, lastBackupAt: null });
  await site.server.stop();

  const owner = clientFor((await site.start(DAILY)).url, site.firm.owner.token);
  await until(async () => (await owner.get('/storage')).lastBackupAt);
  const [{ file, madeAt }] = listBackups(site.settings.backupDir);
  expect(await owner.get('/storage')).toMatchObject({
    lastBackupAt: madeAt,
    isOnSameDisk: true,
    isBackupFailing: false,
    hasLostUploads: false,
  });
  for (const name of [file, site.settings.backupDir]) expect(statSync(name).mode & 0o077).toBe(0);

  const target = await newInstallation();
  expect(await target.run('restore', file, '--keep-sign-ins')).toMatchObject({ status: 0, stderr: '' });
  expect(await readEveryRecord(clientFor((await target.start()).url, owner.token))).toEqual(site.read);

  // Carried off without the uploads beside it, it does not pass for a whole one.
  const short = await newInstallation();
  copyFileSync(file, path.join(short.folder, 'alone.tar.gz'));
  expect(await short.run('restore', 'alone.tar.gz')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('2 of the uploads are missing'),
  });
});

test('one that fails is logged and shown to the owner, and the server carries on', async () => {
  const site = await installationWithFirm();
  writeFileSync(site.settings.backupDir, 'A file where the folder should be');
  await site.server.stop();
  const server = await site.start(DAILY);
  await until(() => server.output.some((line) => line.includes('The daily backup into')));
  const owner = clientFor(server.url, site.firm.owner.token);
  expect(await owner.get('/storage')).toMatchObject({ lastBackupAt: null, isBackupFailing: true });
  await owner.post('/reports', site.firm.report());
});

test('of several that are due at once only one is made, and a server that waits its turn still stops', async () => {
  const site = await installationWithFirm();
  await site.server.stop();
  await withUpkeepLock(site.settings, async () => {
    const server = await site.start(DAILY);
    await clientFor(server.url).get('/health');
    await server.stop();
  });
  expect(listBackups(site.settings.backupDir)).toEqual([]);

  const made = await Promise.all([0, 0.1, 0.2].map((day) => backUpIfDue(site.settings, () => onDay(day))));
  expect(made.filter(Boolean)).toHaveLength(1);
  expect(listBackups(site.settings.backupDir)).toHaveLength(1);
});

test('an upload is stored once, and stays for as long as a backup names it', async () => {
  const { settings, firm, read } = await installationWithFirm();
  const backUpOn = (day) => backUpIfDue(settings, () => onDay(day));
  const first = await backUpOn(0);
  const everyUpload = uploadsOf(settings).map((file) => path.basename(file));
  const copyOf = (name) => statSync(path.join(sharedUploadsIn(settings.backupDir), name));
  const copies = everyUpload.map(copyOf);
  const someonesOwn = path.join(settings.backupDir, 'before-the-audit.tar.gz');
  writeFileSync(someonesOwn, '');

  await firm.owner.delete(`/reports/${read.reports[0].id}`);
  for (const week of [1, 2, 3, 4, 5, 6]) await backUpOn(7 * week);
  expect(everyUpload.map((name) => copyOf(name).ctimeMs)).toEqual(copies.map((copy) => copy.ctimeMs));
  const entries = [];
  await tar.list({ file: first.file, onReadEntry: (entry) => entries.push(entry.path) });
  expect(entries).toEqual(['manifest.json', 'records.sqlite', 'media/']);
  expect(await restore((await newInstallation()).settings, first.file)).toMatchObject({ files: 2, lost: [] });

  for (const week of [7, 8]) await backUpOn(7 * week);
  expect([first.file, someonesOwn].map(existsSync)).toEqual([false, true]);
  expect(sharedOf(settings)).toEqual(readdirSync(settings.mediaDir));
  expect(sharedOf(settings)).toHaveLength(1);
});

test('an upload that the disk loses is logged and shown to the owner, and its copy is kept', async () => {
  const { settings, firm, server: first, start } = await installationWithFirm();
  await backUpIfDue(settings, () => new Date(Date.now() - DAY_MS));
  const copies = sharedOf(settings);
  await first.stop();
  rmSync(uploadsOf(settings)[0]);

  const server = await start(DAILY);
  await until(() => server.output.some((line) => line.includes('restore-uploads')));
  expect(await clientFor(server.url, firm.owner.token).get('/storage')).toMatchObject({
    hasLostUploads: true,
    isBackupFailing: false,
  });
  expect(listBackups(settings.backupDir)).toHaveLength(2);
  expect(sharedOf(settings)).toEqual(copies);
});

test('a week of days and five weeks are kept, with the last backup before each upgrade', () => {
  const backup = (day, before) => ({ day, before, madeAt: onDay(day).toISOString() });
  let shelf = [];
  function add(made) {
    const all = [made, ...shelf];
    shelf = all.filter((one) => backupsToKeep(all, onDay(made.day)).has(one));
  }
  for (let day = 0; day <= 100; day += 1) {
    add(backup(day));
    if (day === 10) add(backup(10.1, 'older'));
    if (day === 85) for (const part of [0.1, 0.2, 0.3]) add(backup(day + part, 'newer'));
  }
  expect(shelf.map(({ day }) => day)).toEqual([100, 99, 98, 97, 96, 95, 94, 90, 85.3, 83, 76]);
  add(backup(400));
  expect(shelf.map(({ day }) => day)).toEqual([400, 100, 99, 98, 97, 96, 95, 90, 83]);
});

test('the scratch folder of a killed backup goes at the next start, and that of a running one stays', async () => {
  const { settings } = await newInstallation();
  const script = `import { inScratchFolder } from '${new URL('../../backup/scratch.js', import.meta.url)}';
    await inScratchFolder(process.argv[1], () => process.kill(process.pid, 'SIGKILL'));`;
  await inScratchFolder(settings.dataDir, async (running) => {
    await once(spawn(process.execPath, ['--input-type=module', '-e', script, settings.dataDir]), 'exit');
    expect(scratchIn(settings.dataDir)).toHaveLength(2);
    await prepareRecords(settings);
    expect(scratchIn(settings.dataDir)).toEqual([path.basename(running)]);
  });
});
