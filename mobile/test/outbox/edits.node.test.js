/** Edits that meet a colleague's, and reports that move, against the real routes. */
import { describe, expect, test } from '@jest/globals';
import { reportOfItem, withQueuedReports } from '../../services/outbox/views.js';
import { wires } from './support/phone.js';
import {
  firm,
  holdBack,
  phone,
  sent,
  setUpScene,
  site,
  submitSynced,
  submitUnanswered,
  syncAll,
} from './support/scene.js';

setUpScene();

const withAmount = (costs, amount) => ({ costs: [{ ...costs[0], amount }, ...costs.slice(1)] });
const correct = (id, changes) => firm.owner.patch(`/reports/${id}`, changes);

describe('an edit', () => {
  test('carries only the line that its author changed', async () => {
    const progress = site.stageIds.map((stageId, index) => ({ stageId, newPct: [80, 10][index] }));
    const { id } = await submitSynced({ progress });
    const seen = await site.seen(id);
    const [walls, roof] = seen.record.progress;
    await correct(id, { progress: [{ ...walls, newPct: 8 }, roof] });
    await phone.outbox.edit(seen, { progress: [walls, { ...roof, newPct: 15 }] });
    await phone.run();

    expect(await site.reports()).toMatchObject([{ progress: [{ newPct: 8 }, { newPct: 15 }] }]);
    expect(sent('PATCH', '/reports').map(({ payload }) => JSON.parse(payload))).toEqual([
      { editId: expect.any(String), before: { progress: [roof] }, progress: [{ ...roof, newPct: 15 }] },
    ]);
    expect(phone.item(id)).toMatchObject({ state: 'synced', news: [] });
  });

  test('that changes nothing queues nothing', async () => {
    const { id, notes } = await submitSynced();
    await phone.outbox.edit(await site.seen(id), { notes });
    expect(phone.unsent()).toEqual([]);
  });

  test('tells its author what it replaced, also when the first answer was lost', async () => {
    const { id, costs } = await submitSynced({ costs: ['850.00'] });
    await correct(id, withAmount(costs, '85.00'));
    phone.wire = wires.answerLost;
    await site.edit(phone, id, withAmount(costs, '800.00'));
    await phone.run();
    await syncAll();

    expect(await site.expenses()).toBe('800.00');
    expect(phone.item(id).news).toMatchObject([{ code: 'replaced', field: 'costs.amount', value: '85.00' }]);
  });

  test.each([
    ['by itself', submitSynced],
    ['worked into a queued report', (fields) => (phone.say(false), site.submit(phone, fields))],
  ])('that arrived %s is not applied again over a later correction', async (_how, submit) => {
    const { id, costs } = await submit({ costs: ['850.00'] });
    phone.wire = wires.answerLost;
    await site.edit(phone, id, withAmount(costs, '800.00'));
    await phone.run(30);
    expect(await site.expenses()).toBe('800.00');

    await correct(id, withAmount(costs, '85.00'));
    await syncAll();
    expect([await site.expenses(), phone.item(id).state]).toEqual(['85.00', 'synced']);
  });

  test('that takes back one whose answer was lost is sent too', async () => {
    const { id, notes } = await submitSynced();
    phone.wire = wires.answerLost;
    await site.edit(phone, id, { notes: 'Second thoughts' });
    await phone.run();
    await site.edit(phone, id, { notes });
    await syncAll();
    expect(await site.reports()).toMatchObject([{ notes }]);
  });

  test('that was refused goes once a further edit mends it', async () => {
    const { id } = await submitSynced();
    await site.edit(phone, id, { date: '2099-01-01', notes: 'Kept' });
    await phone.run();
    expect(phone.item(id)).toMatchObject({ state: 'refused', reason: { code: 'date_in_future' } });

    await correct(id, { weather: 'snow' });
    await site.edit(phone, id, { date: '2026-03-02' });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ date: '2026-03-02', notes: 'Kept', weather: 'snow' }]);
  });

  test('that corrects a date in the future gets through a lost answer', async () => {
    const { id } = await site.submit(phone, { date: '2099-01-01' });
    await phone.run();
    phone.wire = wires.answerLost;
    await site.edit(phone, id, { date: '2026-03-02' });
    await phone.run();
    await syncAll();
    expect([phone.unsent(), await site.reports()]).toMatchObject([[], [{ date: '2026-03-02' }]]);
  });

  test('is shown on top of the server’s fresh copy while it waits', async () => {
    const { id, costs } = await submitSynced({ costs: ['850.00', '20.00'] });
    phone.say(false);
    await site.edit(phone, id, { costs: [costs[0], { ...costs[1], amount: '25.00' }] });
    const fresh = await correct(id, { ...withAmount(costs, '85.00'), notes: 'Checked' });

    const shown = {
      notes: 'Checked',
      costs: [{ amount: '85.00', stageName: 'Foundations' }, { amount: '25.00' }],
    };
    expect(reportOfItem(phone.item(id), fresh)).toMatchObject(shown);
    expect(withQueuedReports([fresh], phone.items(), { projectId: site.id, readAt: 0 })).toMatchObject([
      shown,
    ]);
  });

  test('waits while the server is of a release that would take one line for the whole list', async () => {
    const { id, costs } = await submitSynced({ costs: ['850.00', '20.00'] });
    phone.wire = async (request, deliver) => {
      const { statusCode, headers, body } = await deliver(request);
      return { statusCode, body, headers: { 'content-type': headers['content-type'] } };
    };
    await phone.start().run();
    await site.edit(phone, id, withAmount(costs, '800.00'));
    await phone.run(60);
    expect([phone.item(id).reason.code, sent('PATCH', '/reports')]).toEqual(['server_outdated', []]);

    // Such a server would also drop a crew without a word.
    const withCrew = await site.submit(phone, { crew: [{ workerName: 'Ion', hours: 8 }] });
    await phone.run(60);
    expect(phone.item(withCrew.id)).toMatchObject({ isStored: false, reason: { code: 'server_outdated' } });
  });
});

describe('a discarded edit', () => {
  test('sends nothing, so the owner’s correction stands', async () => {
    const { id, costs } = await submitSynced({ costs: ['850.00'] });
    phone.wire = wires.noRoute;
    await site.edit(phone, id, withAmount(costs, '800.00'));
    await phone.run(60);
    await phone.outbox.discard(id);
    expect(phone.items()).toEqual([]);

    await correct(id, withAmount(costs, '85.00'));
    phone.requests.length = 0;
    await syncAll();
    await phone.start().run(60);
    expect(await site.expenses()).toBe('85.00');
    expect(phone.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  });

  test('that lingers on the way cannot undo the next one', async () => {
    const { id } = await submitSynced();
    const arrive = holdBack();
    await site.edit(phone, id, { notes: 'Discarded' });
    await phone.run();
    await phone.outbox.discard(id);
    await phone.start().outbox.edit(await site.seen(id), { notes: 'Meant' });
    await phone.run(60);

    await arrive();
    expect(await site.reports()).toMatchObject([{ notes: 'Meant' }]);
  });

  test('whose text has arrived leaves no photo awaited', async () => {
    const { id } = await submitSynced();
    phone.wire = (request, deliver) => (request.photoId ? wires.noRoute() : deliver(request));
    await site.edit(phone, id, { photos: [site.takePhoto(phone)] });
    await phone.run();
    await phone.outbox.discard(id);
    await syncAll();
    expect([await site.reports(), phone.disk.photos.size]).toMatchObject([[{ photos: [] }], 0]);
  });
});

describe('moving to another site', () => {
  const content = { pct: 30, costs: ['500.00'], photos: 1 };
  const moveTo = (other, { costs }) => ({
    projectId: other.id,
    progress: [{ stageId: other.stageIds[0], newPct: 20 }],
    costs: [{ ...costs[0], stageId: null }],
  });

  test.each([
    ['queued', () => (phone.say(false), site.submit(phone, content))],
    ['sent with no answer', () => submitUnanswered(content)],
    ['synced', () => submitSynced(content)],
  ])('a report that is %s takes its cost and photo along', async (_state, submit) => {
    const other = await firm.newSite();
    const report = await submit();
    const listed = await site.reports();
    await site.edit(phone, report.id, moveTo(other, report));
    const shownOn = ({ id }, reports) =>
      withQueuedReports(reports, phone.items(), { projectId: id, readAt: 0 });
    expect([shownOn(site, listed), shownOn(other, [])]).toMatchObject([[], [{ id: report.id }]]);

    await syncAll();
    expect([await site.reports(), await site.expenses(), await site.progress()]).toEqual([[], '0.00', 0]);
    expect([await other.expenses(), await other.progress()]).toEqual(['500.00', 20]);
    expect(await other.reports()).toMatchObject([{ id: report.id, photos: [{ uploadState: 'done' }] }]);
  });

  test('a queued report never touches the wrong site', async () => {
    const other = await firm.newSite();
    phone.say(false);
    const report = await site.submit(phone, content);
    await site.edit(phone, report.id, moveTo(other, report));
    await syncAll();
    expect(phone.requests.filter(({ payload }) => String(payload).includes(site.id))).toEqual([]);
  });

  test('a report with a finalized stage stays, and says why', async () => {
    const other = await firm.newSite();
    const report = await submitSynced(content);
    await firm.owner.post(`/stages/${site.stageIds[0]}/finalize`, {});
    await site.edit(phone, report.id, moveTo(other, report));
    await phone.run();
    expect(phone.item(report.id)).toMatchObject({ state: 'refused', reason: { code: 'stage_finalized' } });
    expect(await site.expenses()).toBe('500.00');
  });

  test('a move to a site that was deleted meanwhile is refused, and the report is not doubled', async () => {
    const other = await firm.newSite();
    const report = await submitSynced(content);
    await other.remove();
    await site.edit(phone, report.id, moveTo(other, report));
    await phone.run();
    expect(phone.item(report.id).state).toBe('refused');

    await site.edit(phone, report.id, { ...report, notes: 'Back' });
    await phone.run();
    expect(await site.reports()).toMatchObject([{ ...report, notes: 'Back' }]);
  });

  test('an edit that crosses the move gives up only the old site’s stages', async () => {
    const other = await firm.newSite();
    const { id, progress, costs } = await submitSynced(content);
    await correct(id, { projectId: other.id });
    await site.edit(phone, id, { progress: [{ ...progress[0], newPct: 35 }], ...withAmount(costs, '50.00') });
    await phone.run();
    expect(phone.item(id)).toMatchObject({ state: 'synced', news: [{ code: 'moved_meanwhile' }] });
    expect(await other.reports()).toMatchObject([{ progress: [], costs: [{ amount: '50.00' }] }]);
  });
});
