/** What has gone wrong for users of other field apps, each against the real routes. */
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';
import { wires } from './test/phone.js';
import { openFirm } from './test/site.js';

const HOUR = 3600;
let firm, site, phone;

beforeAll(async () => {
  firm = await openFirm();
});
afterAll(() => firm.close());
beforeEach(async () => {
  site = await firm.newSite();
  phone = site.phoneOf(firm.ana);
});

const sent = (method, url) =>
  phone.requests.filter((each) => each.method === method && each.url.startsWith(url));
const uploadsOf = ({ id }) => phone.requests.filter(({ photoId }) => photoId === id).length;

/** `wire` for the first `count` requests that match, and a working one otherwise. */
function failing(count, wire, matches = () => true) {
  let left = count;
  return (request, deliver) => (matches(request) && left-- > 0 ? wire : wires.working)(request, deliver);
}

/** Submits a report that the server stores while its answer is lost. */
async function submitUnanswered(fields) {
  phone.wire = wires.answerLost;
  const report = await site.submit(phone, fields);
  await phone.run();
  expect(await site.reports()).toHaveLength(1);
  return report;
}

async function syncAll() {
  phone.wire = wires.working;
  await phone.run(60);
}

describe('lost answers', () => {
  test('three lost answers give one report, two photos, 100.00 and one notification', async () => {
    phone.wire = failing(3, wires.answerLost);
    const { id } = await site.submit(phone, { costs: ['100.00'], photos: 2 });
    await phone.run(60);

    expect(sent('POST', '/reports')).toHaveLength(4);
    expect(phone.item(id).state).toBe('synced');
    const reports = await site.reports();
    expect(reports.map(({ photos }) => photos.map(({ uploadState }) => uploadState))).toEqual([
      ['done', 'done'],
    ]);
    expect(await site.expenses()).toBe('100.00');
    expect(await firm.notificationsAbout([id])).toEqual([id]);
    expect(phone.disk.photos.size).toBe(0);
  });

  test('an edit made before any answer came reaches the server', async () => {
    const { id, costs, photos } = await submitUnanswered({ costs: ['100.00'], photos: 2 });
    await site.edit(phone, id, {
      notes: 'Corrected',
      costs: [{ ...costs[0], amount: '10.00' }],
      photos: [photos[1]],
    });
    await syncAll();

    expect(await site.reports()).toMatchObject([
      { notes: 'Corrected', photos: [{ id: photos[1].id, uploadState: 'done' }] },
    ]);
    expect(await site.expenses()).toBe('10.00');
    expect(uploadsOf(photos[0])).toBe(0);
  });

  test('a discard made before any answer came reaches the server', async () => {
    const { id } = await submitUnanswered({ costs: ['100.00'], photos: 1, pct: 40 });
    await phone.outbox.discard(id);
    await syncAll();

    expect(await site.reports()).toEqual([]);
    expect([await site.expenses(), await site.progress()]).toEqual(['0.00', 0]);
    expect([phone.items(), phone.disk.photos.size]).toEqual([[], 0]);
  });

  test('an edit made while the report is on the wire is not taken as sent', async () => {
    phone.wire = failing(1, async (request, deliver) => {
      await site.edit(phone, JSON.parse(request.payload).id, { notes: 'Second thoughts' });
      return deliver(request);
    });
    await site.submit(phone);
    await phone.run();
    expect(await site.reports()).toMatchObject([{ notes: 'Second thoughts' }]);
  });

  test('discarding an edit whose answer was lost puts the report back', async () => {
    const { id } = await site.submit(phone, { notes: 'First' });
    await phone.run();
    phone.wire = wires.answerLost;
    await site.edit(phone, id, { notes: 'Second', photos: [site.takePhoto(phone)] });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ notes: 'Second' }]);

    await phone.outbox.discard(id);
    await syncAll();
    expect(await site.reports()).toMatchObject([{ notes: 'First', photos: [] }]);
    expect(phone.disk.photos.size).toBe(0);
  });
});

describe('requests that linger on the way', () => {
  function holdBack() {
    const held = [];
    phone.wire = failing(1, (request, deliver) => wires.noRoute(held.push(() => deliver(request))));
    return () => held[0]();
  }

  test('an old edit that arrives after a newer one changes nothing', async () => {
    const { id } = await site.submit(phone);
    await phone.run();
    const arrive = holdBack();
    await site.edit(phone, id, { notes: 'Old' });
    await phone.run();
    await site.edit(phone, id, { notes: 'New' });
    await phone.run(60);

    expect((await arrive()).statusCode).toBe(409);
    expect(await site.reports()).toMatchObject([{ notes: 'New' }]);
  });

  test('a report that arrives after its own deletion stays deleted', async () => {
    const arrive = holdBack();
    const { id } = await site.submit(phone);
    await phone.run();
    await phone.outbox.discard(id);
    await phone.run(60);

    expect((await arrive()).statusCode).toBe(410);
    expect(await site.reports()).toEqual([]);
  });

  test('an offline edit leaves alone what the owner changed meanwhile', async () => {
    const { id } = await site.submit(phone);
    await phone.run();
    await firm.owner.patch(`/reports/${id}`, { weather: 'snow' });
    await site.edit(phone, id, { notes: 'From the site' });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ weather: 'snow', notes: 'From the site' }]);
  });
});

describe('photos', () => {
  test('a report is not synced until its second photo lands, and the first is sent once', async () => {
    let isBroken = true;
    phone.wire = (request, deliver) =>
      (isBroken && sent('POST', '/media').length > 1 ? wires.serverError : wires.working)(request, deliver);
    const { id, photos } = await site.submit(phone, { photos: 2 });
    await phone.run(5);
    expect(phone.item(id)).toMatchObject({ state: 'queued', unsentPhotoIds: [photos[1].id] });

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

    expect(phone.item(id)).toMatchObject({ state: 'synced', lostPhotoCount: 1 });
    expect(await site.reports()).toMatchObject([{ photos: [{ id: photos[1].id, uploadState: 'done' }] }]);
  });

  test('a file that goes missing after it arrived is not lost', async () => {
    phone.wire = failing(1, wires.answerLost, ({ photoId }) => photoId);
    const { id } = await site.submit(phone, { photos: 1 });
    await phone.run();
    phone.disk.photos.clear();
    await phone.run(60);

    expect(phone.item(id)).toMatchObject({ state: 'synced', lostPhotoCount: 0 });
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
      { state: 'queued', unsentPhotoIds: [first.photos[0].id] },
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
    expect(phone.item(id)).toMatchObject({ state: 'synced', lostPhotoCount: 0 });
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
      expect(phone.item(id)).toMatchObject({ state: 'queued', attempts: 0, revision: null });
      expect(phone.requests.length).toBeLessThan(130);

      await syncAll();
      expect(phone.item(id).state).toBe('synced');
    },
  );

  test.each(['portal', 'jsonPortal'])('a %s cannot confirm a photo or a deletion', async (wire) => {
    phone.wire = failing(Infinity, wires[wire], ({ url }) => url !== '/reports');
    const { id } = await site.submit(phone, { photos: 1 });
    await phone.run(60);
    expect(phone.item(id).unsentPhotoIds).toHaveLength(1);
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
    const isBad = ({ payload }) => payload.includes(bad.id) && triedAt.push(phone.clock.elapsed);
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

test('work queued at a 401 waits for its author, whoever signs in meanwhile', async () => {
  phone.wire = wires.tokenExpired;
  const { id } = await site.submit(phone, { photos: 1 });
  await phone.run(HOUR);
  expect([phone.isSignedOut, phone.requests.length]).toEqual([true, 1]);

  phone.wire = wires.working;
  await phone.start(firm.bo).run(HOUR);
  expect([phone.items(), await site.reports()]).toEqual([[], []]);

  await phone.start(firm.ana).run();
  expect(await site.reports()).toMatchObject([{ id, authorId: firm.ana.id }]);
});

describe('progress', () => {
  test.each([
    ['the later day', { date: '2026-03-02' }, { date: '2026-03-03' }, 60],
    ['on one day, the later report', {}, {}, 60],
    ['the later day, though it was written first', { date: '2026-03-03' }, { date: '2026-03-02' }, 40],
  ])('two phones agree on %s, in either order', async (_which, first, second, expected) => {
    for (const order of [
      [0, 1],
      [1, 0],
    ]) {
      site = await firm.newSite();
      const phones = [site.phoneOf(firm.ana), site.phoneOf(firm.bo)];
      phones.forEach((each) => each.say(false));
      phones[0].clock.skewMs = -60_000;
      await site.submit(phones[0], { ...first, pct: 40 });
      await site.submit(phones[1], { ...second, pct: 60 });
      for (const index of order) await phones[index].run(30);
      expect([(await site.reports()).length, await site.progress()]).toEqual([2, expected]);
    }
  });

  test('a clock that is set back does not let the earlier report win', async () => {
    phone.say(false);
    await site.submit(phone, { pct: 40 });
    phone.clock.skewMs = -HOUR * 1000;
    await site.submit(phone, { pct: 60 });
    await phone.run(30);
    expect(await site.progress()).toBe(60);
  });
});

describe('what changed in the office meanwhile', () => {
  async function queueThen(change, worker = firm.ana) {
    phone = site.phoneOf(worker);
    phone.say(false);
    const report = await site.submit(phone, { notes: 'Poured', pct: 40, costs: ['85.00'], photos: 1 });
    await change();
    phone.say(true);
    await phone.run(HOUR);
    return report;
  }

  test.each([
    ['finalized', () => firm.owner.post(`/stages/${site.stageIds[0]}/finalize`, {})],
    ['deleted', () => firm.owner.delete(`/stages/${site.stageIds[0]}`)],
  ])('a stage that was %s drops the progress and moves the cost, with notices', async (_how, change) => {
    const { id } = await queueThen(change);
    expect(phone.item(id).state).toBe('synced');
    expect(phone.item(id).notices.map(({ code }) => code)).toEqual([
      'progress_dropped',
      'cost_moved_to_project',
    ]);
    expect(await site.reports()).toMatchObject([
      {
        notes: 'Poured',
        progress: [],
        costs: [{ stageId: null, amount: '85.00' }],
        photos: [{ uploadState: 'done' }],
      },
    ]);
  });

  test('an edit that crosses the finalizing still reaches the server', async () => {
    const { id, progress, costs } = await submitUnanswered({ pct: 40, costs: ['85.00'] });
    await firm.owner.post(`/stages/${site.stageIds[0]}/finalize`, {});
    const extra = { ...costs[0], id: randomUUID(), amount: '15.00' };
    const other = { id: randomUUID(), stageId: site.stageIds[1], newPct: 10 };
    await site.edit(phone, id, { notes: 'More', progress: [...progress, other], costs: [...costs, extra] });
    await syncAll();

    expect(phone.item(id)).toMatchObject({ state: 'synced', notices: [{ code: 'cost_moved_to_project' }] });
    expect(await site.reports()).toMatchObject([
      { notes: 'More', progress: [{ newPct: 40 }, { newPct: 10 }] },
    ]);
    expect(await site.expenses()).toBe('100.00');
  });

  test('an edit gives up only what a finalized stage no longer takes', async () => {
    const { id, date, progress, costs } = await submitUnanswered({ pct: 40, costs: ['85.00'] });
    await firm.owner.post(`/stages/${site.stageIds[0]}/finalize`, {});
    const changes = { progress: [{ ...progress[0], newPct: 50 }], costs: [{ ...costs[0], amount: '1.00' }] };
    await site.edit(phone, id, { ...changes, date: '2026-03-01', notes: 'More' });
    await syncAll();

    expect(phone.item(id)).toMatchObject({ state: 'synced', lockedStageIds: [site.stageIds[0]] });
    expect(await site.reports()).toMatchObject([{ notes: 'More', date, progress, costs }]);
  });

  test('a removed worker keeps the refused report and its photo until they discard it', async () => {
    const leaver = await firm.hire();
    await site.assign([leaver]);
    const { id } = await queueThen(() => firm.dismiss(leaver), leaver);
    await phone.start().run(HOUR);
    expect(phone.item(id)).toMatchObject({ state: 'refused', reason: { code: 'no_company' } });
    expect([phone.requests.length, phone.disk.photos.size]).toEqual([1, 1]);

    await phone.outbox.discard(id);
    await phone.run();
    expect([phone.items(), phone.disk.photos.size]).toEqual([[], 0]);
  });

  test('a report for a deleted project is refused, and can be sent to another', async () => {
    const { id } = await queueThen(site.remove);
    expect(phone.item(id).state).toBe('refused');

    const other = await firm.newSite();
    await site.edit(phone, id, { projectId: other.id, progress: [], costs: [] });
    await phone.run();
    expect(await other.reports()).toMatchObject([{ notes: 'Poured', photos: [{ uploadState: 'done' }] }]);
  });

  test('a report that the owner deleted is refused, and correcting it sends it anew', async () => {
    const { id } = await submitUnanswered({ costs: ['85.00'], photos: 1 });
    await firm.owner.delete(`/reports/${id}`);
    await syncAll();
    expect(phone.item(id)).toMatchObject({ state: 'refused', reason: { status: 410 } });

    await site.edit(phone, id, { notes: 'Again' });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ notes: 'Again', photos: [{ uploadState: 'done' }] }]);
    expect(await site.expenses()).toBe('85.00');
  });

  test('costs typed in another currency are refused, never relabelled', async () => {
    const { id } = await site.submit(phone, { currency: 'RON', costs: ['85.00'] });
    await phone.run();
    expect(phone.item(id)).toMatchObject({ state: 'refused', reason: { code: 'currency_changed' } });
    expect(await site.reports()).toEqual([]);
  });
});

test('only the last five synced reports stay on the phone', async () => {
  for (let count = 0; count < 8; count++) await site.submit(phone);
  await phone.run();
  expect([phone.disk.items.size, (await site.reports()).length]).toEqual([5, 8]);
});

test('an item of a later format is neither sent nor removed', async () => {
  phone.disk.items.set('later', JSON.stringify({ format: 2, id: 'later' }));
  await phone.start().run(HOUR);
  expect([phone.items(), phone.requests, phone.disk.items.size]).toEqual([[], [], 1]);
});
