/** Items as release 1.0.0 left them, in each state, opened and sent to the real routes. */
import { expect, test } from '@jest/globals';
import { readFileSync } from 'node:fs';
import { wires } from './support/phone.js';
import { firm, phone, sent, setUpScene, site, syncAll } from './support/scene.js';

setUpScene();

const FIXTURE = '../fixtures/outbox-format-1/items/00000000-0000-4000-8000-000000000013.json';
const NEW = { ...JSON.parse(readFileSync(new URL(FIXTURE, import.meta.url))), state: 'queued', reason: null };

async function openWith(report, fields) {
  const photoIds = report.photos.map(({ id }) => id);
  const item = {
    ...NEW,
    id: report.id,
    report,
    unsentPhotoIds: photoIds,
    localPhotoIds: photoIds,
    ...fields,
  };
  phone.disk.items.set(item.id, JSON.stringify(item));
  await phone.start().run();
  return phone.item(item.id);
}

async function onServer(fields) {
  const report = site.draft(phone, { costs: ['850.00', '20.00'], pct: 40, ...fields });
  await firm.ana.post('/reports', report);
  return report;
}
const editOf = (original, changedFields) => ({
  intent: 'edit',
  original,
  changedFields,
  revision: 1,
  version: 2,
  sentVersion: 1,
});
const withAmounts = (report, ...amounts) => ({
  ...report,
  costs: report.costs.map((line, index) => ({ ...line, amount: amounts[index] })),
});

test.each([
  ['queued', {}],
  ['failed', { state: 'failed', attempts: 5, reason: { status: 502, code: 'busy' } }],
])('a %s report is stored in format 2 and sent whole', async (_state, fields) => {
  const report = site.draft(phone, { costs: ['85.00'], pct: 40, photos: 1 });
  expect(await openWith(report, fields)).toMatchObject({ state: 'synced' });
  expect(JSON.parse(phone.disk.items.get(report.id)).format).toBe(2);
  expect(await site.reports()).toMatchObject([report]);
  expect(await site.reports()).toMatchObject([{ photos: [{ uploadState: 'done' }] }]);
});

test('a report that was edited after it arrived unanswered ends as edited', async () => {
  const report = await onServer();
  await openWith({ ...report, costs: report.costs.slice(1) }, { version: 2, changedFields: ['costs'] });
  expect(await site.expenses()).toBe('20.00');
});

test.each([
  ['waited', {}],
  ['was refused by a proxy', { state: 'refused', reason: { status: 413, code: 'too_large' } }],
])('a photo that %s follows its report', async (_how, fields) => {
  await openWith(await onServer({ photos: 1 }), { revision: 1, sentVersion: 1, ...fields });
  expect(await site.reports()).toMatchObject([{ photos: [{ uploadState: 'done' }] }]);
});

test('an edit sends the line that it changed, once', async () => {
  const report = await onServer();
  await firm.owner.patch(`/reports/${report.id}`, withAmounts(report, '85.00', '20.00'));
  phone.wire = wires.answerLost;
  await openWith(withAmounts(report, '850.00', '25.00'), editOf(report, ['costs']));
  phone.wire = (request, deliver) =>
    request.method === 'GET' ? deliver(request) : wires.answerLost(request, deliver);
  await phone.run(60);
  expect(await site.expenses()).toBe('110.00');

  await firm.owner.patch(`/reports/${report.id}`, withAmounts(report, '85.00', '2.50'));
  phone.start();
  await syncAll();
  expect([await site.expenses(), phone.unsent()]).toEqual(['87.50', []]);
});

test('an edit that takes back one which had arrived sends its fields whole', async () => {
  const report = await onServer();
  await firm.ana.patch(`/reports/${report.id}`, { costs: [] });
  await openWith(report, { ...editOf(report, ['costs']), version: 3 });
  expect(await site.expenses()).toBe('870.00');
});

test('a discarded edit sends nothing', async () => {
  const report = await onServer();
  await openWith(report, { ...editOf(report, ['costs']), version: 3, dropIfRefused: true });
  expect([sent('PATCH', '/reports'), phone.unsent()]).toEqual([[], []]);
});

test('a deletion is made, and one that was refused says that it was not', async () => {
  const [first, second] = [await onServer(), await onServer()];
  const deletion = (report) => ({ ...editOf(report, []), intent: 'delete' });
  await openWith(first, deletion(first));
  await firm.owner.post(`/stages/${site.stageIds[0]}/finalize`, {});
  const refusal = { state: 'refused', reason: { status: 422, code: 'stage_finalized' } };
  expect(await openWith(second, { ...deletion(second), ...refusal })).toMatchObject({
    state: 'synced',
    news: [{ code: 'not_deleted' }],
  });
  expect(await site.reports()).toMatchObject([{ id: second.id }]);
});

test('a refused report keeps its reason, and goes on Retry', async () => {
  const refusal = { state: 'refused', reason: { status: 403, code: 'not_assigned' } };
  const report = site.draft(phone, { photos: 1 });
  expect(await openWith(report, refusal)).toMatchObject({ ...refusal, record: report });
  await phone.outbox.retry(report.id);
  await phone.run();
  expect(await site.reports()).toMatchObject([report]);
});

test('a synced report keeps what its author has yet to read', async () => {
  const notices = [{ code: 'progress_dropped', stageId: site.stageIds[0] }];
  const done = { state: 'synced', revision: 1, sentVersion: 1, syncedAt: 1, notices };
  const item = await openWith(await onServer(), {
    ...done,
    lockedStageIds: [site.stageIds[1]],
    lostPhotoCount: 2,
  });
  expect(item).toMatchObject({ state: 'synced', notices, requests: [] });
  expect(item.news.map(({ code }) => code)).toEqual(['edit_dropped', 'file_lost', 'file_lost']);
});
