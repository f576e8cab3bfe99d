/** Going back to a backup after the database is lost, in the folder where the uploads have survived. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from '@jest/globals';

import { cleanUp } from '../../app/cleanup/index.js';
import { DAY_MS } from '../../app/cleanup/sweeps.js';
import { openFileStore } from '../../app/media/fileStore.js';
import { backUp } from '../../backup/backUp.js';
import { restore } from '../../backup/restore.js';
import { installationWithFirm, loseDatabase, signIn, uploadsOf } from '../support/disks.js';
import { clientFor, foundCompany, pdf, picture, signUp } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';
import { expectRefusal } from '../support/suite.js';

let site, file, madeAt, invite, bill, later, survivors, oldEpoch, url;

const epochAt = async (address) =>
  (await clientFor(address).send('GET', '/health')).headers['x-records-epoch'];

beforeAll(async () => {
  site = await installationWithFirm();
  const { owner, manager, worker, report } = site.firm;
  invite = await owner.post('/invites', { email: 'late@example.test', role: 'manager' });
  bill = await manager.upload(pdf('To be attached'));
  file = path.join(site.folder, 'firm.tar.gz');
  ({ madeAt } = await backUp(site.settings, file));

  const photo = await picture();
  const { mediaId: id } = await worker.upload(photo);
  later = { photo, id, report: report({ photos: [{ id }] }) };
  await worker.post('/reports', later.report);
  await owner.delete(`/invites/${invite.id}`);
  await owner.delete(`/members/${manager.memberId}`);
  oldEpoch = await epochAt(site.server.url);
  survivors = uploadsOf(site.settings);

  await site.server.stop();
  await loseDatabase(site.settings);
  const outcome = await site.run('restore', file);
  expect(outcome).toMatchObject({ status: 0, stderr: '', stdout: expect.stringContaining('Check the team') });
  ({ url } = await site.start());
});
afterAll(removeInstallations);

test('every sign-in has ended, and an invite that was revoked since does not work again', async () => {
  for (const { token } of [site.firm.owner, site.firm.manager, site.firm.worker]) {
    await expectRefusal(clientFor(url, token).get('/me'), 401, 'not_signed_in');
  }
  const guest = await signUp(url, { email: invite.email });
  await expectRefusal(guest.post('/invites/accept', { code: invite.code }), 422, 'invite_invalid');
});

test('the owner is told the moment that it went back to, until they dismiss it; a later firm is not', async () => {
  const owner = await signIn(url, site.firm.owner);
  const newcomer = await foundCompany(url);
  await newcomer.delete('/storage/restore-notice');
  expect(await newcomer.get('/storage')).toMatchObject({ wentBackTo: null });
  expect(await owner.get('/storage')).toMatchObject({ wentBackTo: madeAt });
  await owner.delete('/storage/restore-notice');
  expect(await owner.get('/storage')).toMatchObject({ wentBackTo: null });
});

test('each restore of one backup has an epoch of its own, which a restart keeps', async () => {
  const other = await newInstallation();
  await restore(other.settings, file);
  const first = await other.start();
  const epoch = await epochAt(first.url);
  expect(new Set([oldEpoch, await epochAt(url), epoch]).size).toBe(3);
  await first.stop();
  expect(await epochAt((await other.start()).url)).toBe(epoch);
});

test('the clean-up spares the uploads that survived, and still removes what a later crash leaves', async () => {
  const files = await openFileStore(site.settings);
  const stray = files.pathOf('00000000-0000-4000-8000-000000000000');
  writeFileSync(stray, 'half a photo');
  const cleanUpAfter = (days) =>
    site.withDatabase((db) =>
      cleanUp({ db, files, settings: site.settings, clock: () => new Date(Date.now() + days * DAY_MS) }),
    );
  // As in a backup that is months old: the expense that claimed this bill was lost with the database.
  await site.withDatabase((db) =>
    db
      .updateTable('media')
      .set({ createdAt: '2020-01-01T00:00:00.000Z' })
      .where('id', '=', bill.mediaId)
      .execute(),
  );

  await cleanUpAfter(2);
  expect(existsSync(stray)).toBe(false);
  expect(uploadsOf(site.settings)).toEqual(survivors);
  await cleanUpAfter(3650);
  const gone = survivors.filter((name) => !existsSync(name));
  expect(gone).toHaveLength(1);
  expect(uploadsOf(site.settings).filter((name) => readFileSync(name).includes('To be attached'))).toEqual(
    [],
  );
});

test('a report from after the backup is taken again with its photo', async () => {
  const worker = await signIn(url, site.firm.worker);
  expect((await worker.send('POST', '/reports', later.report)).status).toBe(201);
  const { fullUrl } = await worker.upload(later.photo, { id: later.id });
  expect(await worker.get(fullUrl)).toEqual(later.photo);
  expect(await worker.all('/reports')).toHaveLength(site.read.reports.length + 1);
});
