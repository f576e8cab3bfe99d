/** The backup and restore commands, on real processes. */
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import * as tar from 'tar';

import { findDrift } from '../../app/books/recompute.js';
import { restore } from '../../backup/restore.js';
import { countRows } from '../../backup/tables.js';
import { firmWithEveryRecord, readEveryRecord } from '../support/everyRecord.js';
import { addSite, clientFor, pdf } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

let source, firm, atBackup, backupFile;

beforeAll(async () => {
  source = await newInstallation();
  firm = await firmWithEveryRecord((await source.start()).url);
  atBackup = await readEveryRecord(firm.owner);
  backupFile = path.join(source.folder, 'firm.tar.gz');
  expect(await source.run('backup', backupFile)).toMatchObject({ status: 0, stderr: '' });
});
afterAll(removeInstallations);

async function restored(file) {
  const target = await newInstallation();
  expect(await target.run('restore', file, '--keep-sign-ins')).toMatchObject({ status: 0, stderr: '' });
  expect(await target.withDatabase(findDrift)).toEqual([]);
  const { url } = await target.start();
  return { target, url, owner: clientFor(url, firm.owner.token) };
}

test('a moved server has every record and file, keeps its sign-ins, and is not restored over', async () => {
  const { target, url, owner } = await restored(backupFile);
  expect(await readEveryRecord(owner)).toEqual(atBackup);
  expect(statSync(target.settings.dataDir).mode & 0o077).toBe(0);
  expect(Object.keys(atBackup.files)).toHaveLength(3);
  const resent = await clientFor(url, firm.manager.token).send('POST', '/expenses', firm.deleted);
  expect(resent.status).toBe(410);

  const again = await target.run('restore', backupFile);
  expect(again).toMatchObject({ status: 1, stderr: expect.stringContaining('already holds records') });
  expect(await readEveryRecord(owner)).toEqual(atBackup);
});

test('a backup made while files come and go has the file of every record in it', async () => {
  const { manager } = firm;
  const { expense } = await addSite(manager);
  let isWriting = true;
  const kept = [];
  async function write() {
    for (let count = 0; isWriting; count += 1) {
      const { mediaId } = await manager.upload(pdf(`Bill ${count}`));
      const { id } = await manager.post('/expenses', expense({ attachmentIds: [mediaId] }));
      if (count % 2 === 1) await manager.delete(`/expenses/${id}`);
      else kept.push(id);
    }
  }
  const writing = write();
  const outcome = await source.run('backup', 'busy.tar.gz');
  isWriting = false;
  await writing;
  expect(outcome).toMatchObject({ status: 0, stderr: '' });

  // Reading them all fails on a missing file.
  const { expenses } = await readEveryRecord((await restored(path.join(source.folder, 'busy.tar.gz'))).owner);
  expect(expenses.map(({ id }) => id)).toContain(kept[0]);
});

test('a backup is private, replaces no file, and leaves nothing else behind', async () => {
  expect(statSync(backupFile).mode & 0o077).toBe(0);
  expect(await source.run('backup', backupFile)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already exists'),
  });
  const names = [source.folder, source.settings.dataDir].flatMap((folder) => readdirSync(folder));
  expect(names.filter((name) => name.includes('unfinished'))).toEqual([]);
});

test('a file that the disk has lost is named and fails the command, and the rest is saved', async () => {
  const thumbnail = readdirSync(source.settings.mediaDir).find((name) => name.endsWith('.thumb'));
  rmSync(path.join(source.settings.mediaDir, thumbnail));
  const outcome = await source.run('backup', 'short.tar.gz');
  expect(outcome).toMatchObject({ status: 1, stderr: expect.stringContaining(thumbnail) });
  expect(outcome.stderr).toContain('restore-uploads');

  const target = await newInstallation();
  expect(await target.run('restore', path.join(source.folder, 'short.tar.gz'))).toMatchObject({ status: 0 });
  expect(await target.withDatabase((db) => countRows(db, 'users'))).toBe(3);
});

test('with the wrong settings there is no backup, rather than an empty one', async () => {
  const elsewhere = await source.run('backup', 'wrong.tar.gz', '--data-dir', 'elsewhere');
  expect(elsewhere).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('same settings as the server'),
  });
  expect(existsSync(path.join(source.folder, 'wrong.tar.gz'))).toBe(false);
});

describe('a restore leaves nothing behind when given', () => {
  async function withManifest(folder, manifest) {
    writeFileSync(path.join(folder, 'manifest.json'), JSON.stringify(manifest));
    return Buffer.concat(await tar.create({ cwd: folder, gzip: true }, ['manifest.json']).collect());
  }
  // The bit is changed in the contents, since one in the packed bytes can unpack to the same run of zeros.
  function withChangedBit(whole) {
    const contents = gunzipSync(whole);
    contents[contents.indexOf('SQLite format 3') + 5000] ^= 1;
    const checksumAt = -8;
    return Buffer.concat([gzipSync(contents).subarray(0, checksumAt), whole.subarray(checksumAt)]);
  }
  const later = { product: 'construction-site-tracking', format: 2, version: '9.0.0' };

  test.each([
    ['half a backup', (whole) => whole.subarray(0, whole.length / 2), /cut short/],
    ['all but its last byte', (whole) => whole.subarray(0, -1), /cut short/],
    ['one changed bit', withChangedBit, /damaged, cut short/],
    ['an empty file', () => '', /not a backup/],
    ['another archive', (_, folder) => withManifest(folder, { name: 'Holiday' }), /not a backup/],
    ['a later format', (_, folder) => withManifest(folder, later), /release 9\.0\.0/],
  ])('%s', async (_, spoil, message) => {
    const target = await newInstallation();
    const file = path.join(target.folder, 'spoilt.tar.gz');
    writeFileSync(file, await spoil(readFileSync(backupFile), target.folder));

    await expect(restore(target.settings, file)).rejects.toThrow(message);
    expect(readdirSync(target.settings.dataDir)).toEqual([]);
    expect(await target.withDatabase((db) => countRows(db, 'users'))).toBe(0);
    // The tables now exist, as they do once a server has been started.
    await restore(target.settings, backupFile);
    expect(await target.withDatabase((db) => countRows(db, 'users'))).toBe(3);
  });
});
