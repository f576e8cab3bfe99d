/** Expenses and crew sheets in the outbox, against the real routes. */
import { beforeEach, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { today } from '../../../backend/test/support/index.js';
import { wires } from './support/phone.js';
import { firm, phone, setUpScene, site, syncAll } from './support/scene.js';

setUpScene();

beforeEach(() => void phone.start(firm.owner));

async function submit(kind, fields) {
  const record = {
    id: randomUUID(),
    projectId: site.id,
    stageId: site.stageIds[0],
    date: today(),
    ...fields,
  };
  await phone.outbox.submit({ kind, record, labels: site.labels });
  await phone.run();
  return record;
}
const bill = (fields) => ({ category: 'material', amount: '100.00', attachmentIds: [], ...fields });

test('an expense with its photo is edited, and sent again after a restore', async () => {
  const restore = await firm.server.saveMoment();
  const attachmentIds = [site.takePhoto(phone).id];
  const { id } = await submit('expense', bill({ attachmentIds }));
  await site.edit(phone, id, { amount: '90.00' });
  await phone.run();
  await restore();
  await phone.start().run();
  expect(await firm.owner.get(`/expenses/${id}`)).toMatchObject({
    amount: '90.00',
    attachments: [{ mediaId: attachmentIds[0] }],
  });
});

test('a question waits in the outbox for its answer', async () => {
  const repeated = bill({ supplier: 'Brickworks', invoiceNo: 'B-17' });
  await submit('expense', repeated);
  const { id } = await submit('expense', repeated);
  await phone.start().run(60);
  expect(phone.item(id)).toMatchObject({ state: 'asking', reason: { code: 'invoice_repeated' } });
  expect(await site.expenses()).toBe('100.00');

  await phone.outbox.insist(id);
  await phone.run();
  expect([phone.item(id).state, await site.expenses()]).toEqual(['synced', '200.00']);
});

test('one request can make several records, and discarding it deletes them all', async () => {
  const workers = ['Ion', 'Dan'].map((workerName) => ({
    id: randomUUID(),
    workerName,
    hours: 1,
    hourlyRate: '10.00',
  }));
  phone.wire = wires.answerLost;
  const { id } = await submit('crewSheet', { workers });
  expect(await site.expenses()).toBe('24.00');
  await phone.outbox.discard(id);
  await syncAll();
  expect([phone.unsent(), await site.expenses()]).toEqual([[], '0.00']);

  const again = await submit('crewSheet', { workers: [{ ...workers[0], id: randomUUID() }] });
  expect([phone.item(again.id).state, await site.expenses()]).toEqual(['synced', '12.00']);
});

test('what a manager has sent of the costs leaves the device with their role, and reports stay', async () => {
  await submit('expense', bill({ amount: '4321.09', attachmentIds: [site.takePhoto(phone).id] }));
  const report = await site.submit(phone, { pct: 10 });
  await phone.run();
  const onDisk = () => [...phone.disk.items.values(), ...phone.disk.sent.values()].join();
  expect(onDisk()).toContain('4321.09');

  await phone.outbox.dropSentCosts();
  expect(onDisk()).not.toContain('4321.09');
  expect([onDisk(), phone.disk.photos.size]).toEqual([expect.stringContaining(report.id), 0]);
});
