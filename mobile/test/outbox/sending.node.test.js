/** Sending through bad links, server errors and a full disk, against the real routes. */
import { describe, expect, test } from '@jest/globals';
import { wires } from './support/phone.js';
import { failing, HOUR, phone, sent, setUpScene, site, syncAll, uploadsOf } from './support/scene.js';

setUpScene();

describe('photos', () => {
  test('a report is not synced until its second photo lands, and the first is sent once', async () => {
    let isBroken = true;
    phone.wire = (request, deliver) =>
      (isBroken && sent('POST', '/media').length > 1 ? wires.serverError : wires.working)(request, deliver);
    const { id, photos } = await site.submit(phone, { photos: 2 });
    await phone.run(5);
    expect(phone.item(id)).toMatchObject({ state: 'queued', unsentFileIds: [photos[1].id] });

    isBroken = false;
    await phone.start().run();
    expect(phone.item(id).state).toBe('synced');
    expect(uploadsOf(photos[0])).toBe(1);
  });

  test('when a file is truly gone, the rest syncs and the item says so', async () => {
    phone.say(false);
    const { id, photos } = await site.submit(phone, { photos: 2 });
    phone.disk.photos.delete(photos[0].id);
    phone.say(true);
    await phone.run();

    expect(phone.item(id)).toMatchObject({ state: 'synced', news: [{ code: 'file_lost' }] });
    expect(await site.reports()).toMatchObject([{ photos: [{ id: photos[1].id, uploadState: 'done' }] }]);
  });

  test('a file that goes missing after it arrived is not lost', async () => {
    phone.wire = failing(1, wires.answerLost, ({ photoId }) => photoId);
    const { id } = await site.submit(phone, { photos: 1 });
    await phone.run();
    phone.disk.photos.clear();
    await phone.run(60);

    expect(phone.item(id)).toMatchObject({ state: 'synced', news: [] });
    expect(await site.reports()).toMatchObject([{ photos: [{ uploadState: 'done' }] }]);
  });

  test('texts go first and in order, and a photo that never gets through holds up nothing', async () => {
    phone.say(false);
    const first = await site.submit(phone, { photos: 2 });
    const second = await site.submit(phone, { photos: 1 });
    phone.wire = failing(Infinity, wires.noRoute, ({ photoId }) => photoId === first.photos[0].id);
    phone.say(true);
    await phone.run(60);

    expect(phone.requests.slice(0, 2).map(({ payload }) => JSON.parse(payload).id)).toEqual([
      first.id,
      second.id,
    ]);
    expect(phone.items()).toMatchObject([
      { state: 'queued', unsentFileIds: [first.photos[0].id] },
      { state: 'synced' },
    ]);
  });
});

describe('a full disk', () => {
  test('Submit fails, and nothing claims to be queued', async () => {
    phone.isFull = true;
    await expect(site.submit(phone)).rejects.toThrow('No space left');
    await phone.run(60);
    expect([phone.items(), phone.requests]).toEqual([[], []]);
  });

  test('what was queued before still goes, and frees its space', async () => {
    phone.say(false);
    const { id } = await site.submit(phone, { photos: 2 });
    phone.isFull = true;
    phone.say(true);
    await phone.run();
    expect([phone.item(id).state, phone.disk.photos.size]).toEqual(['synced', 0]);

    phone.isFull = false;
    await phone.start().run();
    expect(phone.item(id)).toMatchObject({ state: 'synced', news: [] });
    expect(await site.reports()).toMatchObject([
      { photos: [{ uploadState: 'done' }, { uploadState: 'done' }] },
    ]);
  });
});

describe('a connection that is not what it seems', () => {
  test.each(['noRoute', 'portal', 'jsonPortal'])(
    'an hour of %s uses no attempts, and then it syncs unaided',
    async (wire) => {
      phone.wire = wires[wire];
      const { id } = await site.submit(phone, { photos: 1 });
      await phone.run(HOUR);
      expect(phone.item(id)).toMatchObject({ state: 'queued', attempts: 0, isStored: false });
      expect(phone.requests.length).toBeLessThan(130);

      await syncAll();
      expect(phone.item(id).state).toBe('synced');
    },
  );

  test.each(['portal', 'jsonPortal'])('a %s cannot confirm a photo or a deletion', async (wire) => {
    phone.wire = failing(Infinity, wires[wire], ({ url }) => url !== '/reports');
    const { id } = await site.submit(phone, { photos: 1 });
    await phone.run(60);
    expect(phone.item(id).unsentFileIds).toHaveLength(1);
    await phone.outbox.discard(id);
    await phone.run(60);
    expect(phone.item(id)).toMatchObject({ state: 'queued', intent: 'delete' });
  });

  test('Retry works while the device is stuck on offline', async () => {
    phone.say(false);
    const { id } = await site.submit(phone, { photos: 2 });
    await phone.run();
    expect(phone.requests).toEqual([]);

    await phone.outbox.retry(id);
    await phone.run();
    expect(phone.item(id).state).toBe('synced');
  });

  test('with no Retry, it finds the signal within half a minute', async () => {
    phone.say(false);
    const { id } = await site.submit(phone);
    await phone.run(30);
    expect(phone.item(id).state).toBe('synced');
  });
});

describe('server errors', () => {
  async function failOne() {
    phone.say(false);
    const bad = await site.submit(phone);
    const later = await site.submit(phone);
    const triedAt = [];
    const isBad = ({ payload }) => payload?.includes(bad.id) && triedAt.push(phone.clock.elapsed);
    phone.wire = failing(Infinity, wires.serverError, isBad);
    phone.say(true);
    await phone.run(HOUR);
    return { bad, later, triedAt };
  }

  test('five of them, further and further apart, fail the report while later ones go', async () => {
    const { bad, later, triedAt } = await failOne();
    expect(triedAt).toEqual([0, 2000, 6000, 14_000, 30_000]);
    expect([phone.item(bad.id).state, phone.item(later.id).state]).toEqual(['failed', 'synced']);
    expect(phone.errors).toMatchObject([{ status: 502 }]);
  });

  test.each([
    ['on Retry', (id) => phone.outbox.retry(id)],
    ['at the next start', () => phone.start()],
    ['on reconnection', () => [false, true].forEach(phone.say)],
  ])('a failed report is tried again %s', async (_when, prompt) => {
    const { bad } = await failOne();
    phone.wire = wires.working;
    await prompt(bad.id);
    await phone.run();
    expect(phone.item(bad.id).state).toBe('synced');
  });
});

test('only the last five synced reports stay on the phone', async () => {
  for (let count = 0; count < 8; count++) await site.submit(phone);
  await phone.run();
  expect([phone.disk.items.size, (await site.reports()).length]).toEqual([5, 8]);
});

test('an item of a later format is neither sent nor removed', async () => {
  phone.disk.items.set('later', JSON.stringify({ format: 3, id: 'later' }));
  await phone.start().run(HOUR);
  expect([phone.items(), phone.requests, phone.disk.items.size]).toEqual([[], [], 1]);
});
