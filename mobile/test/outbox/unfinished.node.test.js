/** Work that gets only part of the way: a deletion that is not made, and photos with no report or no way in. */
import { describe, expect, test } from '@jest/globals';
import { wires } from './support/phone.js';
import { failing, firm, HOUR, phone, setUpScene, site, syncAll, uploadsOf } from './support/scene.js';

setUpScene();

async function submitWithPhotoWaiting(fields) {
  phone.wire = failing(Infinity, wires.noRoute, ({ photoId }) => photoId);
  const report = await site.submit(phone, { photos: 1, ...fields });
  await phone.run();
  return report;
}

test('a deletion that crosses a finalizing is not made, and the report still gets its photo', async () => {
  const { id } = await submitWithPhotoWaiting({ pct: 40 });
  await phone.outbox.remove(await site.seen(id));
  await firm.owner.post(`/stages/${site.stageIds[0]}/finalize`, {});
  await syncAll();

  const reason = { code: 'stage_finalized', details: { stageName: 'Foundations' } };
  expect(phone.item(id)).toMatchObject({ state: 'synced', news: [{ code: 'not_deleted', reason }] });
  expect(await site.reports()).toMatchObject([{ id, photos: [{ uploadState: 'done' }] }]);
});

test('a report that the office deleted while its photo waited does not end as synced', async () => {
  const { id } = await submitWithPhotoWaiting();
  await firm.owner.delete(`/reports/${id}`);
  await syncAll();
  expect(phone.item(id)).toMatchObject({ state: 'refused', reason: { status: 404 } });

  await site.edit(phone, id, {});
  await phone.run();
  expect(await site.reports()).toMatchObject([{ photos: [{ uploadState: 'done' }] }]);
});

describe('a photo that a proxy refuses as too large', () => {
  async function submitPastProxy() {
    phone.say(false);
    const report = await site.submit(phone, { photos: 2 });
    const tooLarge = async () => ({
      statusCode: 413,
      headers: { 'content-type': 'text/html' },
      body: '<h1>413</h1>',
    });
    phone.wire = failing(Infinity, tooLarge, ({ photoId }) => photoId === report.photos[0].id);
    await phone.run(HOUR);
    return report;
  }

  test('holds back neither the report nor the other photo, and goes on Retry', async () => {
    const { id, photos } = await submitPastProxy();
    expect(phone.item(id)).toMatchObject({
      state: 'incomplete',
      reason: null,
      refusedFiles: [{ id: photos[0].id }],
    });
    expect(await site.reports()).toMatchObject([
      { photos: [{ uploadState: 'pending' }, { uploadState: 'done' }] },
    ]);

    phone.wire = wires.working;
    await phone.outbox.retry(id);
    await phone.run();
    expect([phone.item(id).state, photos.map(uploadsOf)]).toEqual(['synced', [2, 1]]);
  });

  test('can be left out', async () => {
    const { id, photos } = await submitPastProxy();
    await phone.outbox.leaveOutRefusedFiles(id);
    await phone.run();
    expect([phone.item(id).state, [...phone.disk.photos.keys()]]).toEqual(['synced', [photos[1].id]]);
    expect(await site.reports()).toMatchObject([{ photos: [{ id: photos[1].id }] }]);
  });
});
