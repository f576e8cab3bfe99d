/** The queue knows no kinds: given adapters for an expense and a crew sheet, it carries them to the real routes. */
import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { today } from '../../../backend/test/support/index.js';
import { KINDS } from '../../services/outbox/kinds/index.js';
import { wires } from './support/phone.js';
import { firm, phone, setUpScene, site, syncAll } from './support/scene.js';

setUpScene();

beforeAll(() => {
  KINDS.expense ??= {
    path: '/expenses',
    recordOf: ({ id, amount, invoiceNo, attachmentIds }) => ({ id, amount, invoiceNo, attachmentIds }),
    filesOf: ({ attachmentIds }) => attachmentIds.map((id) => ({ id, mimeType: 'image/jpeg' })),
    withoutFiles: ({ attachmentIds }, ids) => ({
      attachmentIds: attachmentIds.filter((id) => !ids.includes(id)),
    }),
    filesGoFirst: true,
    questions: ['invoice_repeated'],
  };
  KINDS.crew ??= {
    path: '/timesheets/crew',
    partsOf: ({ workers }) => workers.map(({ id }) => `/timesheets/${id}`),
    questions: ['hours_repeated'],
  };
});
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

test('files can go before their record, which is edited and sent again after a restore', async () => {
  const restore = await firm.server.saveMoment();
  const attachmentIds = [site.takePhoto(phone).id];
  const { id } = await submit('expense', bill({ attachmentIds }));
  await site.edit(phone, id, { amount: '90.00' });
  await phone.run();
  await restore();
  await phone.start().run();
  expect(await firm.owner.get(`/expenses/${id}`)).toMatchObject({ amount: '90.00', attachmentIds });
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
  const { id } = await submit('crew', { workers });
  expect(await site.expenses()).toBe('24.00');
  await phone.outbox.discard(id);
  await syncAll();
  expect([phone.unsent(), await site.expenses()]).toEqual([[], '0.00']);

  const again = await submit('crew', { workers: [{ ...workers[0], id: randomUUID() }] });
  expect([phone.item(again.id).state, await site.expenses()]).toEqual(['synced', '12.00']);
});
