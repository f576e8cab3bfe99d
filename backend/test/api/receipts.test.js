/** A cost line's receipt: who may know of it, and how it follows its line. */
import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test } from '@jest/globals';

import { buildFirm, hire, pdf } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();
let firm;
let colleague;
beforeAll(async () => {
  firm = await buildFirm(server.url);
  colleague = await hire(firm.owner, 'field');
  await firm.owner.patch(`/projects/${firm.project.id}`, {
    assignedUserIds: [firm.worker.user.id, colleague.user.id],
  });
});

const costLine = (fields) => ({
  id: randomUUID(),
  description: 'Cement',
  amount: '200.00',
  receiptId: randomUUID(),
  ...fields,
});
const upload = (line, person = firm.worker) => person.upload(pdf(), { id: line.receiptId });
const send = (costs, fields) => firm.worker.post('/reports', firm.report({ costs, ...fields }));
const statusOf = async (person, { receiptId }) => (await person.send('GET', `/media/${receiptId}`)).status;

test('only its line’s author and the managers can fetch it or know of it', async () => {
  const { worker, manager, report } = firm;
  const line = costLine();
  const sent = await send([line]);
  expect(sent.costs[0].receipt).toEqual({ uploadState: 'pending', contentType: null });
  await upload(line);
  const { costs, photos } = await manager.get(`/reports/${sent.id}`);
  expect([costs[0].receipt.fullUrl, photos]).toEqual([`/media/${line.receiptId}`, []]);
  expect((await manager.all('/costs')).find(({ id }) => id === line.id).receipt.uploadState).toBe('done');
  expect(JSON.stringify(await colleague.all('/reports'))).not.toContain(line.receiptId);

  // Naming it in a report of one's own does not make it one's own.
  await colleague.post('/reports', report({ costs: [costLine({ receiptId: line.receiptId })] }));
  await colleague.post('/reports', report({ photos: [{ id: line.receiptId }] }));
  expect(await Promise.all([worker, manager, colleague].map((each) => statusOf(each, line)))).toEqual([
    200, 200, 403,
  ]);
  await expectRefusal(
    worker.patch(`/reports/${sent.id}`, { photos: [{ id: line.receiptId }] }),
    422,
    'listed_twice',
  );
});

test('one that the owner adds is the author’s to see too', async () => {
  const line = costLine();
  const { id } = await send([{ ...line, receiptId: null }]);
  await firm.owner.patch(`/reports/${id}`, { costs: [line] });
  await upload(line, firm.owner);
  expect([await statusOf(firm.worker, line), await statusOf(colleague, line)]).toEqual([200, 403]);
});

test('it survives a swap between lines, and goes when it is taken off', async () => {
  const { worker } = firm;
  const [first, second] = [costLine(), costLine()];
  const { id } = await send([first, second]);
  await Promise.all([upload(first), upload(second)]);
  const swapped = [
    { ...first, receiptId: second.receiptId },
    { ...second, receiptId: first.receiptId },
  ];
  await worker.patch(`/reports/${id}`, { costs: swapped });
  expect([await statusOf(worker, first), await statusOf(worker, second)]).toEqual([200, 200]);
  await worker.patch(`/reports/${id}`, { costs: [{ ...first, receiptId: null }] });
  expect([await statusOf(worker, first), await statusOf(worker, second)]).toEqual([404, 404]);
});

test('an edit from release 1.0.0 keeps the receipts, the crew and the problem', async () => {
  const line = costLine();
  const sent = await send([line], { crew: [{ workerName: 'Ion', hours: 8 }], problem: true });
  await upload(line);
  const costs = [{ id: line.id, stageId: null, description: 'Cement', amount: '210.00' }];
  const body = { revision: 1, notes: 'More', progress: [], costs, photos: [] };
  expect(await firm.worker.patch(`/reports/${sent.id}`, body)).toMatchObject({
    problem: true,
    crew: sent.crew,
    costs: [{ amount: '210.00', receipt: { uploadState: 'done' } }],
  });
});

test('it follows its line into an expense, even before it has arrived, and back', async () => {
  const { manager, worker, expense } = firm;
  const line = costLine();
  const sent = await send([line]);
  const first = await manager.post('/expenses', expense({ costLineId: line.id }));
  await upload(line);
  expect((await manager.get(`/expenses/${first.id}`)).attachments).toMatchObject([
    { mediaId: line.receiptId },
  ]);
  await manager.delete(`/expenses/${first.id}`);
  expect((await worker.get(`/reports/${sent.id}`)).costs[0].receipt.uploadState).toBe('done');

  const second = await manager.post(
    '/expenses',
    expense({ costLineId: line.id, attachmentIds: [line.receiptId] }),
  );
  expect(second.attachmentIds).toEqual([line.receiptId]);
  await worker.delete(`/reports/${sent.id}`);
  expect(await statusOf(manager, line)).toBe(200);
});

test('one that comes late reaches the expense, or a finalized stage’s line', async () => {
  const { manager, worker, expense, stages } = firm;
  const lines = [costLine(), costLine({ stageId: stages[1].id })];
  const { id } = await send(lines.map((line) => ({ ...line, receiptId: undefined })));
  const made = await manager.post('/expenses', expense({ costLineId: lines[0].id }));
  await manager.post(`/stages/${stages[1].id}/finalize`, {});

  const edited = await worker.patch(`/reports/${id}`, { costs: lines });
  expect(edited).toMatchObject({ notices: [], costs: lines });
  expect((await manager.get(`/expenses/${made.id}`)).attachmentIds).toEqual([lines[0].receiptId]);
  const without = [lines[0], { ...lines[1], receiptId: null }];
  await expectRefusal(worker.patch(`/reports/${id}`, { costs: without }), 422, 'stage_finalized');
});

test('a line that an edit brings back awaits no deleted receipt, and takes a new one', async () => {
  const [kept, retaken] = [costLine(), costLine()];
  const { id } = await send([kept, retaken]);
  for (const line of [kept, retaken]) await upload(line);
  await firm.owner.patch(`/reports/${id}`, { costs: [] });

  const receiptId = randomUUID();
  const { costs } = await firm.worker.patch(`/reports/${id}`, {
    before: { costs: [kept, retaken] },
    costs: [
      { ...kept, amount: '210.00' },
      { ...retaken, receiptId },
    ],
  });
  expect(costs).toMatchObject([
    { amount: '210.00', receiptId: null },
    { receiptId, receipt: { uploadState: 'pending' } },
  ]);
  expect(costs[0].receipt).toBeFalsy();
});
