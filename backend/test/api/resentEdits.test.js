/** The requests of a device that may have sent them before: superseded edits, and work sent again after a restore. */
import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from '@jest/globals';

import { buildFirm, hire, startStandIn } from '../support/index.js';

let server, firm;
beforeAll(async () => {
  server = await startStandIn();
  firm = await buildFirm(server.url);
});
afterAll(() => server.close());

const LONG_AGO = '2026-01-01T00:00:00.000Z';

test('an edit that a create has superseded changes nothing', async () => {
  const editId = randomUUID();
  const { id } = await firm.owner.post('/expenses', firm.expense({ supersedes: [editId] }));
  const late = await firm.owner.patch(`/expenses/${id}`, {
    editId,
    before: { amount: '100.00' },
    amount: '1.00',
  });
  expect(late.amount).toBe('100.00');
});

test('an edit that is sent again spares what later ones touched, and keeps its time', async () => {
  const [sand, lime] = ['Sand', 'Lime'].map((description) => ({
    id: randomUUID(),
    description,
    amount: '10.00',
  }));
  const { id } = await firm.worker.post('/reports', firm.report({ costs: [sand, lime] }));
  await firm.owner.patch(`/reports/${id}`, { costs: [{ ...sand, amount: '12.00' }] });
  const edit = {
    editId: randomUUID(),
    resentFrom: LONG_AGO,
    before: { notes: '', costs: [sand, lime] },
    notes: 'Delivered',
    costs: [
      { ...sand, description: 'Sharp sand', amount: '11.00' },
      { ...lime, amount: '9.00' },
    ],
  };
  const merged = {
    notes: 'Delivered',
    costs: [{ description: 'Sharp sand', amount: '12.00' }],
    editedAt: LONG_AGO,
  };
  expect(await firm.worker.patch(`/reports/${id}`, edit)).toMatchObject(merged);
  expect(await firm.worker.patch(`/reports/${id}`, edit)).toMatchObject(merged);
});

test('an edit tells a deleted report from an unknown one, but only within the company', async () => {
  const { id } = await firm.worker.post('/reports', firm.report());
  await firm.owner.delete(`/reports/${id}`);
  const stranger = (await buildFirm(server.url)).owner;
  const statusOf = async (person, reportId) =>
    (await person.send('PATCH', `/reports/${reportId}`, { editId: randomUUID(), notes: 'Late' })).status;
  expect(await statusOf(firm.worker, id)).toBe(410);
  expect([await statusOf(firm.worker, randomUUID()), await statusOf(stranger, id)]).toEqual([404, 404]);
});

test('only someone who may delete an author’s report can keep it out before it arrives', async () => {
  const others = [await hire(firm.owner, 'field'), firm.manager, (await buildFirm(server.url)).owner];
  const statuses = [];
  for (const person of [...others, firm.owner]) {
    const report = firm.report();
    await person.delete(`/reports/${report.id}?author=${firm.worker.user.id}`);
    statuses.push((await firm.worker.send('POST', '/reports', report)).status);
  }
  expect(statuses).toEqual([201, 201, 201, 410]);
});
