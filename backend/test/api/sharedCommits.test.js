/** Writes that share a commit each meet what the one before has left. */
import { expect, test } from '@jest/globals';

import { findMember } from '../../app/access/sessions.js';
import { updateCompany } from '../../app/database/transactions.js';
import { writeInCompany } from '../../app/http/mount.js';
import { endMembership } from '../../app/team/members.js';
import { buildFirm } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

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
