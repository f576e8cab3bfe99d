/** A server that goes back to a backup, and phones that send their recent work again. */
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { PASSWORD } from '../../../backend/test/support/firm.js';
import { wires } from './support/phone.js';
import { firm, HOUR, phone, sent, setUpScene, site, submitSynced, uploadsOf } from './support/scene.js';

setUpScene();

let restore;
const backUp = async () => (restore = await firm.server.saveMoment());
beforeEach(backUp);

const reopen = async (...phones) => {
  for (const each of phones) await each.start().run(120);
};
const writes = () => phone.requests.filter(({ method }) => !['GET', 'HEAD'].includes(method));

async function change(device, id, changes) {
  await device.outbox.edit(await site.seen(id), changes);
  await device.run();
}

test('nine reports and their photos are sent again after signing in, and only once', async () => {
  const reports = [];
  for (let pct = 1; pct <= 9; pct++) reports.push(await submitSynced({ pct, costs: ['10.00'], photos: 1 }));
  const stored = await site.reports();
  const asBefore = await firm.server.saveMoment();
  await restore({ keepSignIns: false });
  await reopen(phone);
  expect(phone.isSignedOut).toBe(true);

  const { token } = await firm.ana.post('/auth/login', { email: firm.ana.email, password: PASSWORD });
  phone.requests.length = 0;
  await phone.start({ ...firm.ana, token }).run(120);
  await reopen(phone);
  expect([sent('POST', '/reports').length, sent('POST', '/media').length, phone.unsent()]).toEqual([
    9,
    9,
    [],
  ]);
  const headers = { authorization: `Bearer ${token}` };
  expect(
    (await firm.server.app.inject({ url: `/reports?projectId=${site.id}`, headers })).json().items,
  ).toEqual(stored);
  // The other tests need their sign-ins back.
  await asBefore();
});

test.each([
  ['at the next start', () => phone.start()],
  ['on reconnection', () => [false, true].forEach(phone.say)],
  ['from another request of the app', () => phone.outbox.hear('another epoch')],
  ['from the answer to new work', () => site.submit(phone, { date: '2026-03-02' })],
])('a restore is noticed %s', async (_when, prompt) => {
  const { id } = await submitSynced();
  await restore();
  await prompt();
  await phone.run();
  expect((await site.reports())[0]).toMatchObject({ id });
});

test('a restore is noticed though the app died before it could note the first epoch', async () => {
  const { id } = await submitSynced();
  phone.disk.sent.delete('epoch');
  await restore();
  await reopen(phone);
  expect(await site.reports()).toMatchObject([{ id }]);
});

test('what the backup holds is neither changed nor uploaded again', async () => {
  const { id, photos } = await submitSynced({ photos: 1 });
  await change(phone, id, { notes: 'Mine' });
  await firm.owner.patch(`/reports/${id}`, { notes: 'The owner’s' });
  const { id: deletedId } = await submitSynced();
  await firm.owner.delete(`/reports/${deletedId}`);
  const stored = await site.reports();
  await backUp();
  await restore();
  await reopen(phone);

  expect(await site.reports()).toEqual(stored);
  expect([uploadsOf(photos[0]), phone.unsent(), phone.item(id).news]).toEqual([1, [], []]);
});

test('a photo that the backup lists, but whose file the server has lost, is uploaded again', async () => {
  const { photos } = await submitSynced({ photos: 1 });
  await backUp();
  const { folder } = firm.server.app.services.files;
  for (const name of readdirSync(folder)) rmSync(join(folder, name));
  await restore();
  await reopen(phone);
  expect((await firm.owner.send('GET', `/media/${photos[0].id}`)).status).toBe(200);
});

test('a report sent from a full disk comes back without its photo, and says so', async () => {
  phone.say(false);
  const { id } = await site.submit(phone, { photos: 1 });
  phone.isFull = true;
  phone.say(true);
  await phone.run(60);
  phone.isFull = false;
  await change(phone, id, { notes: 'Room again' });
  await restore();
  await reopen(phone);
  expect(await site.reports()).toMatchObject([{ notes: 'Room again', photos: [] }]);
  expect(phone.item(id)).toMatchObject({ state: 'synced', news: [{ code: 'file_lost' }] });
});

test('edits and deletions are sent again, also after a second restore', async () => {
  const [kept, mistake] = [await submitSynced({ photos: 1 }), await submitSynced()];
  await backUp();
  await change(phone, kept.id, { notes: 'Corrected', photos: [site.takePhoto(phone)] });
  await phone.outbox.remove(await site.seen(mistake.id));
  await phone.run();
  const [{ photos }] = await site.reports();
  for (let round = 0; round < 2; round++) {
    await restore();
    await reopen(phone);
    expect(await site.reports()).toMatchObject([{ notes: 'Corrected', photos }]);
  }
});

describe('work that is sent again', () => {
  test('leaves alone a value that was changed since the restore, and brings back the rest', async () => {
    const { id } = await submitSynced();
    await backUp();
    await change(phone, id, { notes: 'Before the restore', weather: 'rain' });
    await restore();
    await firm.owner.patch(`/reports/${id}`, { notes: 'Since the restore' });
    await reopen(phone);
    expect(await site.reports()).toMatchObject([{ notes: 'Since the restore', weather: 'rain' }]);
  });

  test('does not delete a report that was changed since the restore, and says so', async () => {
    const { id } = await submitSynced();
    await backUp();
    await phone.outbox.remove(await site.seen(id));
    await phone.run();
    await restore();
    firm.server.advanceClock(5000);
    await firm.owner.patch(`/reports/${id}`, { notes: 'Needed after all' });
    firm.server.advanceClock(-5000);
    await reopen(phone);
    expect(await site.reports()).toMatchObject([{ notes: 'Needed after all' }]);
    expect(phone.item(id)).toMatchObject({ state: 'synced', news: [{ code: 'not_deleted' }] });
  });

  describe.each([
    ['its author', (office) => [phone, office]],
    ['the owner', (office) => [office, phone]],
  ])('when %s comes back first', (_who, inTurn) => {
    let office;
    beforeEach(() => (office = site.phoneOf(firm.owner)) && undefined);

    async function restoreAndResend() {
      await restore();
      await reopen(...inTurn(office));
      await office.run(120);
      expect([phone.unsent(), office.unsent()]).toEqual([[], []]);
    }

    test('ends with the last of two people’s corrections', async () => {
      const { id, costs } = await submitSynced({ costs: ['850.00'] });
      const amount = (value) => ({ costs: [{ ...costs[0], amount: value }] });
      await change(office, id, { notes: 'The owner’s' });
      await change(phone, id, { ...amount('800.00'), notes: 'The author’s' });
      await change(office, id, amount('85.00'));
      await restoreAndResend();
      expect(await site.reports()).toMatchObject([{ notes: 'The author’s', costs: [{ amount: '85.00' }] }]);
    });

    test('keeps deleted a report that the owner deleted', async () => {
      const { id } = await submitSynced({ photos: 1 });
      await office.outbox.remove(await site.seen(id));
      await office.run();
      await restoreAndResend();
      expect(await site.reports()).toEqual([]);
    });

    test('takes the owner’s edit that was still queued', async () => {
      const { id } = await submitSynced();
      office.say(false);
      await office.outbox.edit(await site.seen(id), { notes: 'Queued' });
      await restoreAndResend();
      expect(await site.reports()).toMatchObject([{ id, notes: 'Queued' }]);
    });
  });

  test('is refused in plain view when the backup lacks its site, and can go to another', async () => {
    const newer = await firm.newSite();
    const { id } = await newer.submit(phone, { photos: 1 });
    await phone.run();
    await restore();
    await reopen(phone);
    expect(phone.item(id)).toMatchObject({ state: 'refused', isResent: true, reason: { status: 404 } });

    await site.edit(phone, id, { projectId: site.id });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ id, photos: [{ uploadState: 'done' }] }]);
  });
});

describe('sent work', () => {
  async function reopenAfter(days) {
    const date = new Date(Date.now() + days * 24 * HOUR * 1000).toUTCString();
    phone.wire = async (request, deliver) => {
      const { statusCode, headers, body } = await deliver(request);
      return { statusCode, body, headers: { ...headers, date } };
    };
    await reopen(phone);
    phone.wire = wires.working;
  }

  test('is kept for 14 days by the server’s clock, whatever the phone’s says', async () => {
    const { id } = await submitSynced({ photos: 1 });
    phone.clock.skewMs = 400 * 24 * HOUR * 1000;
    await reopenAfter(13);
    expect([phone.disk.sent.has(id), phone.disk.photos.size]).toEqual([true, 1]);
    await reopenAfter(15);
    expect([phone.disk.sent.has(id), phone.disk.photos.size, writes().length]).toEqual([false, 0, 2]);
  });

  test('outlasts the 14 days on a phone that has not heard from the server', async () => {
    const { id } = await submitSynced();
    await restore();
    await reopenAfter(30);
    expect(await site.reports()).toMatchObject([{ id }]);
  });

  test('is not read through to open the outbox, submit or drain', async () => {
    for (let count = 0; count < 8; count++) await submitSynced();
    await reopen(phone);
    const listing = jest.spyOn(phone.disk.sent, 'keys');
    await reopen(phone);
    await submitSynced({ photos: 1 });
    expect(listing).not.toHaveBeenCalled();
    expect([phone.disk.items.size, [...phone.disk.sent.keys()].length]).toEqual([5, 10]);
  });
});
