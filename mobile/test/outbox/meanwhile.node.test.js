/** What others did while a report waited, against the real routes. */
import { describe, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { wires } from './support/phone.js';
import { firm, HOUR, phone, sent, setUpScene, site, submitUnanswered, syncAll } from './support/scene.js';

setUpScene();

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
      const shared = await firm.newSite();
      const phones = [firm.ana, firm.bo].map(shared.phoneOf);
      phones.forEach((each) => each.say(false));
      phones[0].clock.skewMs = -60_000;
      await shared.submit(phones[0], { ...first, pct: 40 });
      await shared.submit(phones[1], { ...second, pct: 60 });
      for (const index of order) await phones[index].run(30);
      expect([(await shared.reports()).length, await shared.progress()]).toEqual([2, expected]);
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
    phone.start(worker);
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

    expect(phone.item(id)).toMatchObject({
      state: 'synced',
      news: [{ code: 'edit_dropped', stageId: site.stageIds[0] }],
    });
    expect(await site.reports()).toMatchObject([{ notes: 'More', date, progress, costs }]);
  });

  test('a removed worker keeps the refused report and its photo until they discard it', async () => {
    const leaver = await firm.hire();
    await site.assign([leaver]);
    const { id } = await queueThen(() => firm.dismiss(leaver), leaver);
    await phone.start().run(HOUR);
    expect(phone.item(id)).toMatchObject({ state: 'refused', reason: { code: 'no_company' } });
    expect([sent('POST', '/').length, phone.disk.photos.size]).toEqual([1, 1]);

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
