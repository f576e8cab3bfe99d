/** Requests that arrive at the same moment. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';

import { addSite, buildFirm, foundCompany, pdf, signUp, uploadForm } from '../support/index.js';
import { notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
const ROUNDS = 10;

const atOnce = (count, send) => Promise.all(Array.from({ length: count }, (_, index) => send(index)));
const statusesOf = (answers) => answers.map((answer) => answer.status).sort();
const repeated = (count, status) => Array(count).fill(status);

/** Starts two requests together, the one or the other first by turns. */
async function race(round, first, second) {
  return round % 2 ? (await Promise.all([second(), first()])).reverse() : Promise.all([first(), second()]);
}

test('invoices never pass the cap, and never share a number', async () => {
  const { owner, manager, invoice } = await buildFirm(server.url);
  const answers = await atOnce(20, (index) =>
    [owner, manager][index % 2].send('POST', '/invoices', invoice({ amount: 3000 })),
  );
  expect(statusesOf(answers)).toEqual([...repeated(3, 201), ...repeated(17, 422)]);
  expect(new Set((await owner.all('/invoices')).map((item) => item.number)).size).toBe(3);
});

test('a refused write takes none of those beside it along, and none of them counts twice', async () => {
  const firm = await buildFirm(server.url);
  const faulty = { attachmentIds: [randomUUID()] };
  const send = (index) =>
    firm.owner.send('POST', '/expenses', firm.expense({ id: null, ...(index % 4 === 3 && faulty) }));
  expect(statusesOf(await atOnce(40, send))).toEqual([...repeated(30, 201), ...repeated(10, 422)]);
  expect(await overviewOf(firm)).toMatchObject({ expenses: '3000.00' });
});

test('an expense lands before the finalizing or not at all', async () => {
  const { owner, manager, stages, expense } = await buildFirm(server.url, { stages: repeated(ROUNDS, {}) });
  for (const [round, { id }] of stages.entries()) {
    const [finalized, logged] = await race(
      round,
      () => owner.post(`/stages/${id}/finalize`),
      () => manager.send('POST', '/expenses', expense({ stageId: id })),
    );
    expect([
      [201, '100.00'],
      [422, '0.00'],
    ]).toContainEqual([logged.status, finalized.spent]);
    expect((await owner.get(`/stages/${id}`)).spent).toBe(finalized.spent);
  }
});

test('one report and one photo sent many times at once are stored once', async () => {
  const firm = await buildFirm(server.url);
  const report = firm.report({ costs: [{ description: 'Sand', amount: 100 }] });
  const upload = uploadForm(pdf());
  const once = [...repeated(7, 200), 201];
  expect(statusesOf(await atOnce(8, () => firm.worker.send('POST', '/reports', report)))).toEqual(once);
  expect(statusesOf(await atOnce(8, () => firm.worker.send('POST', '/media', ...upload)))).toEqual(once);
  expect(await overviewOf(firm)).toMatchObject({ expenses: '100.00' });
  expect(await notificationsOf(firm.owner, 'report_submitted')).toHaveLength(1);
});

test('a report and its delete end with no report', async () => {
  const { owner, worker, report } = await buildFirm(server.url);
  for (let round = 0; round < ROUNDS; round++) {
    const body = report({ costs: [{ description: 'Sand', amount: 100 }] });
    await race(
      round,
      () => worker.send('POST', '/reports', body),
      () => worker.delete(`/reports/${body.id}`),
    );
  }
  expect(await owner.all('/reports')).toEqual([]);
});

test('costs that cross a level together raise one alert', async () => {
  const { owner, manager, expense } = await buildFirm(server.url);
  await owner.post('/expenses', expense({ amount: 6350 }));
  await atOnce(10, (index) => [owner, manager][index % 2].post('/expenses', expense()));
  expect(await notificationsOf(owner, 'budget_alert')).toMatchObject([{ level: 80 }]);
});

test('a change of currency and the first cost line never both go through', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const owner = await foundCompany(server.url);
    const { report } = await addSite(owner, { contractValue: 0, budget: 0, stages: [] });
    const [changed, reported] = await race(
      round,
      () => owner.send('PATCH', '/company', { currency: 'USD' }),
      () =>
        owner.send(
          'POST',
          '/reports',
          report({ currency: 'EUR', costs: [{ description: 'Sand', amount: 1 }] }),
        ),
    );
    const { currency } = await owner.get('/company');
    expect([
      [200, 422, 'USD'],
      [422, 201, 'EUR'],
    ]).toContainEqual([changed.status, reported.status, currency]);
  }
});

test('one code lets one person in, and one person gets into one company', async () => {
  const owners = await atOnce(4, () => foundCompany(server.url));
  const people = await atOnce(4, () => signUp(server.url));
  const inviteFrom = (owner) => owner.post('/invites', { email: 'new@example.test', role: 'field' });
  const oneWinner = [200, ...repeated(3, 422)];

  const invite = await inviteFrom(owners[0]);
  expect(
    statusesOf(await atOnce(4, (index) => people[index].send('POST', '/invites/accept', invite))),
  ).toEqual(oneWinner);
  const [wanted, invites] = [await signUp(server.url), await Promise.all(owners.map(inviteFrom))];
  expect(
    statusesOf(await atOnce(4, (index) => wanted.send('POST', '/invites/accept', invites[index]))),
  ).toEqual(oneWinner);
});

test('one address gets one account', async () => {
  const email = `${randomUUID()}@example.test`;
  const outcomes = await atOnce(4, () =>
    signUp(server.url, { email }).then(
      () => 'created',
      (error) => error.code,
    ),
  );
  expect(outcomes.sort()).toEqual(['created', ...repeated(3, 'email_taken')]);
});
