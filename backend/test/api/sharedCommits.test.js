/** Writes that share a commit each meet what the one before has left. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@jest/globals';

import { LIMITS } from '#rules';

import { findMember } from '../../app/access/sessions.js';
import { rowById } from '../../app/access/records.js';
import { Tally } from '../../app/books/totals.js';
import { insertRows, isDuplicateKey, updateRow } from '../../app/database/queries.js';
import { updateCompany } from '../../app/database/transactions.js';
import { writeInCompany } from '../../app/http/mount.js';
import { endMembership } from '../../app/team/members.js';
import { buildFirm } from '../support/index.js';
import { notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();

/** Gives a function that queues a write at once, as a route with this permission does for this person. */
async function writerFor({ token }, permission) {
  const { services } = server.app;
  const member = await findMember({ ...services, now: new Date().toISOString() }, token);
  const request = { routeOptions: { config: { permission } } };
  return (write) => writeInCompany({ ...services, request, member }, member.companyId, write);
}

test('a manager who is removed between two of their costs is refused the second', async () => {
  const { owner, manager } = await buildFirm(server.url);
  const [asManager, asOwner] = [await writerFor(manager, 'logCosts'), await writerFor(owner, 'manageTeam')];
  const outcomes = await Promise.allSettled([
    asManager(() => 'stored'),
    asOwner((call) => endMembership(call, manager.user.id)),
    asManager(() => 'stored'),
  ]);
  expect(outcomes.map(({ value, reason }) => reason?.code ?? value)).toEqual([
    'stored',
    undefined,
    'no_company',
  ]);
});

test('a cost finds the employer tax that was set just before it', async () => {
  const { owner } = await buildFirm(server.url);
  const [logCost, editCompany] = [await writerFor(owner, 'logCosts'), await writerFor(owner, 'editCompany')];
  const taxOf = ({ company }) => company.taxHundredths;
  const taxes = await Promise.all([
    logCost(taxOf),
    editCompany((call) => updateCompany(call, { taxHundredths: 500 })),
    logCost(taxOf),
  ]);
  expect(taxes).toEqual([2000, undefined, 500]);
});

test('a write that fails after it was sent ahead fails alone, with its own error', async () => {
  const { owner, project } = await buildFirm(server.url);
  const write = await writerFor(owner, 'editProjects');
  const stored = () => rowById(server.db, 'projects', project.id);
  const rename = (changes) => (call) => updateRow(call.db, 'projects', project.id, changes);
  const copy = await stored();

  const [first, repeated, tooLarge, last] = await Promise.allSettled([
    write(rename({ name: 'First' })),
    write(async (call) => {
      await insertRows(call.db, 'projects', [copy]);
      return rowById(call.db, 'projects', project.id);
    }),
    write(async (call) => {
      await rename({ siteAddress: 'Never' })(call);
      const tally = new Tally(call.company.id);
      tally.add({ projectId: randomUUID(), date: '2026-01-01' }, { other: LIMITS.totalCents + 1 });
      await tally.save(call.db);
    }),
    write(rename({ client: 'Last' })),
  ]);
  expect([first.status, last.status]).toEqual(['fulfilled', 'fulfilled']);
  expect([isDuplicateKey(repeated.reason), tooLarge.reason.code]).toEqual([true, 'totals_too_large']);
  expect(await stored()).toMatchObject({ name: 'First', client: 'Last', siteAddress: copy.siteAddress });
});

test('costs that arrive together each find what the others spent, so each level is told once', async () => {
  const stages = [1, 2].map((number) => ({ name: `Floor ${number}`, contractValue: 200, budget: 100 }));
  const firm = await buildFirm(server.url, { contractValue: 9000, budget: 5000, stages });
  await Promise.all(
    Array.from({ length: 24 }, () => firm.manager.post('/expenses', firm.expense({ amount: '5.00' }))),
  );
  const alerts = await notificationsOf(firm.owner, 'budget_alert');
  expect(alerts.map(({ level }) => level).sort()).toEqual([100, 80]);
  expect((await overviewOf(firm)).expenses).toBe('120.00');
});
