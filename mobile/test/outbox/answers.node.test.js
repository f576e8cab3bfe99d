/** Answers that are lost and requests that linger, against the real routes. */
import { describe, expect, test } from '@jest/globals';
import { wires } from './support/phone.js';
import {
  failing,
  firm,
  holdBack,
  phone,
  sent,
  setUpScene,
  site,
  submitUnanswered,
  syncAll,
  uploadsOf,
} from './support/scene.js';

setUpScene();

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
    expect(sent('POST', '/media')).toHaveLength(2);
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
    expect([phone.unsent(), phone.disk.photos.size]).toEqual([[], 0]);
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

  test('discarding an edit whose answer was lost sends nothing more, and frees its photo', async () => {
    const { id } = await site.submit(phone, { notes: 'First' });
    await phone.run();
    phone.wire = wires.answerLost;
    await site.edit(phone, id, { notes: 'Second', photos: [site.takePhoto(phone)] });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ notes: 'Second' }]);

    await phone.outbox.discard(id);
    await syncAll();
    expect([sent('PATCH', '/reports').length, sent('POST', '/media').length]).toEqual([1, 0]);
    expect([phone.items(), phone.disk.photos.size]).toEqual([[], 0]);
  });
});

describe('requests that linger on the way', () => {
  test('an old edit that arrives after a newer one changes nothing', async () => {
    const { id } = await site.submit(phone);
    await phone.run();
    const arrive = holdBack();
    await site.edit(phone, id, { notes: 'Old' });
    await phone.run();
    await site.edit(phone, id, { notes: 'New' });
    await phone.run(60);

    expect((await arrive()).json()).toMatchObject({ notes: 'New' });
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
