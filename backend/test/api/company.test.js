/** The company, its currency, its invites and its members. */
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';

import { addSite, buildFirm, foundCompany, hire, signUp } from '../support/index.js';
import { expectRefusal, MINUTE_MS, notificationsOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
const UNPRICED = { contractValue: 0, budget: 0, stages: [{}] };
const invite = (owner, role = 'field') =>
  owner.post('/invites', { email: `${randomUUID()}@example.test`, role });

test('a user founds one company, and sending it again returns it', async () => {
  const person = await signUp(server.url);
  const body = {
    id: randomUUID(),
    name: 'Pop & Fiii',
    currency: 'RON',
    employerTaxPct: '2.25',
    language: 'ro',
  };
  const first = await person.send('POST', '/company', body);
  expect(first).toMatchObject({ status: 201, body: { employerTaxPct: 2.25, currencyLocked: false } });
  expect(await person.send('POST', '/company', body)).toMatchObject({ status: 200, body: first.body });
  expect(await person.get('/me')).toMatchObject({
    role: 'owner',
    user: { language: 'ro' },
    company: first.body,
  });
  await expectRefusal(person.post('/company', { ...body, id: randomUUID() }), 422, 'already_member');
  await expectRefusal(person.patch('/company', { employerTaxPct: 60.01 }), 422, 'out_of_range');
});

describe('the currency', () => {
  test.each([
    ['a project’s budget', ({ project }) => ['patch', `/projects/${project.id}`, { budget: '0.01' }]],
    ['a stage’s contract value', ({ stages }) => ['patch', `/stages/${stages[0].id}`, { contractValue: 1 }]],
    ['an expense', ({ expense }) => ['post', '/expenses', expense()]],
    ['a timesheet', ({ timesheet }) => ['post', '/timesheets', timesheet()]],
    ['an invoice', ({ invoice }) => ['post', '/invoices', invoice({ amount: 0, status: 'draft' })]],
    [
      'a cost line',
      ({ report }) => ['post', '/reports', report({ costs: [{ description: 'Nails', amount: 3 }] })],
    ],
  ])('locks at %s, and not before', async (_, moneyRecord) => {
    const owner = await foundCompany(server.url);
    const site = await addSite(owner, UNPRICED);
    await owner.post('/reports', site.report({ progress: [{ stageId: site.stages[0].id, newPct: 10 }] }));
    expect(await owner.patch('/company', { currency: 'GBP' })).toMatchObject({
      currency: 'GBP',
      employerTaxPct: 20,
    });

    const [method, path, body] = moneyRecord(site);
    await owner[method](path, body);
    await expectRefusal(owner.patch('/company', { currency: 'EUR' }), 422, 'currency_locked');
    expect(await owner.patch('/company', { currency: 'GBP', name: 'New' })).toMatchObject({
      currencyLocked: true,
    });
  });

  test('of a queued report matters only if it has cost lines', async () => {
    const { owner, worker, report } = await buildFirm(server.url, UNPRICED);
    await owner.patch('/company', { currency: 'RON' });
    const costs = [{ description: 'Cement', amount: '85.00' }];
    await expectRefusal(worker.post('/reports', report({ currency: 'EUR', costs })), 422, 'currency_changed');
    const { id } = await worker.post('/reports', report({ currency: 'EUR' }));
    await expectRefusal(worker.patch(`/reports/${id}`, { currency: 'EUR', costs }), 422, 'currency_changed');
    expect(await owner.get('/company')).toMatchObject({ currencyLocked: false });
  });
});

describe('an invite', () => {
  test('lets anyone in once, in either letter case, and the managers are told', async () => {
    const { owner, manager } = await buildFirm(server.url);
    const { code } = await invite(owner, 'manager');
    expect(code).toMatch(/^[^0O1IL]{6}$/);
    const joiner = await signUp(server.url, { displayName: 'Jo Joiner' });
    expect(await joiner.post('/invites/accept', { code: ` ${code.toLowerCase()}` })).toMatchObject({
      role: 'manager',
    });
    for (const person of [owner, manager]) {
      expect((await notificationsOf(person, 'member_joined'))[0]).toMatchObject({
        actorName: 'Jo Joiner',
        role: 'manager',
      });
    }
    expect(await joiner.all('/notifications')).toEqual([]);
    await expectRefusal((await signUp(server.url)).post('/invites/accept', { code }), 422, 'invite_invalid');
  });

  test('shows its code to the owner only, and stops working when revoked', async () => {
    const { owner, manager } = await buildFirm(server.url);
    const { code, ...open } = await invite(owner);
    expect(await manager.all('/invites?status=open')).toEqual([open]);
    await owner.delete(`/invites/${open.id}`);
    expect(await owner.all('/invites?status=open')).toEqual([]);
    await expectRefusal((await signUp(server.url)).post('/invites/accept', { code }), 422, 'invite_invalid');
    await expectRefusal(owner.post('/invites', open), 410, 'deleted');
  });

  test('is not used up by someone who has a company', async () => {
    const owner = await foundCompany(server.url);
    const { code } = await invite(owner);
    await expectRefusal(
      (await foundCompany(server.url)).post('/invites/accept', { code }),
      422,
      'already_member',
    );
    expect(await owner.all('/invites?status=open')).toHaveLength(1);
  });

  test('can be guessed at ten times', async () => {
    const { code } = await invite(await foundCompany(server.url));
    const guesser = await signUp(server.url);
    for (let tries = 0; tries < 10; tries++) {
      await expectRefusal(guesser.post('/invites/accept', { code: `00000${tries}` }), 422, 'invite_invalid');
    }
    await expectRefusal(guesser.post('/invites/accept', { code }), 429, 'too_many_guesses');
  });

  test('lasts seven days', async () => {
    const owner = await foundCompany(server.url);
    const [early, late] = [await invite(owner), await invite(owner)];
    server.advanceClock((7 * 24 * 60 - 1) * MINUTE_MS);
    await (await signUp(server.url)).post('/invites/accept', early);
    server.advanceClock(MINUTE_MS);
    await expectRefusal((await signUp(server.url)).post('/invites/accept', late), 422, 'invite_invalid');
    expect(await owner.all('/invites?status=open')).toEqual([]);
  });
});

describe('members', () => {
  test('the owner cannot be removed, demoted or doubled', async () => {
    const owner = await foundCompany(server.url);
    const [{ id }] = await owner.all('/members');
    const { memberId } = await hire(owner, 'manager');
    await expectRefusal(owner.delete(`/members/${id}`), 422, 'owner_stays');
    await expectRefusal(owner.patch(`/members/${id}`, { role: 'manager' }), 422, 'owner_stays');
    await expectRefusal(owner.patch(`/members/${memberId}`, { role: 'owner' }), 422, 'invalid');
  });

  test('a demotion counts from the next request, and hides what the manager was told', async () => {
    const { owner, manager, expense } = await buildFirm(server.url);
    const { id } = await manager.post('/expenses', expense({ amount: 8000 }));
    const [alert] = await notificationsOf(manager, 'budget_alert');
    await owner.patch(`/members/${manager.memberId}`, { role: 'field' });
    await expectRefusal(manager.get(`/expenses/${id}`), 403, 'forbidden');
    await expectRefusal(manager.post(`/notifications/${alert.id}/read`), 403, 'forbidden');
    expect(await manager.get('/notifications')).toEqual({ items: [], next: null, unread: 0 });
  });

  test('a removed member loses access, and their records stay with their name', async () => {
    const { owner, worker, project, report } = await buildFirm(server.url);
    const stored = await worker.post('/reports', report());
    await owner.delete(`/members/${worker.memberId}`);
    await expectRefusal(worker.post('/reports', report()), 403, 'no_company');
    expect(await owner.get(`/reports/${stored.id}`)).toEqual(stored);
    expect(await owner.get(`/projects/${project.id}`)).toMatchObject({ assignedUserIds: [] });

    await worker.post('/company', { name: 'Own Firm', currency: 'USD' });
    await expectRefusal(worker.post('/reports', stored), 404, 'not_found');
  });
});
