/** One open invite for an address, and the sites that it names. */
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';

import { addSite, buildFirm, foundCompany, hire, PASSWORD, signUp } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();
const newAddress = () => `${randomUUID()}@example.test`;
const invite = (owner, email, fields) => owner.post('/invites', { email, role: 'field', ...fields });
const openInvites = (owner) => owner.all('/invites?status=open');
const expectDead = (person, { code }) =>
  expectRefusal(person.post('/invites/accept', { code }), 422, 'invite_invalid');

async function remove(owner, person) {
  const { id } = (await owner.all('/members')).find(({ userId }) => userId === person.user.id);
  await owner.delete(`/members/${id}`);
}

describe('an address has one open invite', () => {
  test('a second takes the first one’s place, in that company alone', async () => {
    const [owner, other, person] = [
      await foundCompany(server.url),
      await foundCompany(server.url),
      await signUp(server.url),
    ];
    const elsewhere = await invite(other, person.email);
    const first = await invite(owner, person.email, { role: 'manager' });
    const second = await invite(owner, ` ${person.email.toUpperCase()}`);
    expect(await openInvites(owner)).toEqual([second]);
    expect(await openInvites(other)).toEqual([elsewhere]);
    await expectDead(person, first);
    await expectRefusal(owner.post('/invites', first), 410, 'deleted');
    expect(await person.post('/invites/accept', second)).toMatchObject({ role: 'field' });
  });

  test('also when several are made at once, or one is sent again', async () => {
    const [owner, email] = [await foundCompany(server.url), newAddress()];
    await Promise.all([1, 2, 3, 4].map(() => invite(owner, email)));
    const open = await openInvites(owner);
    expect(open).toHaveLength(1);
    expect(await owner.send('POST', '/invites', open[0])).toMatchObject({ status: 200, body: open[0] });
    expect(await openInvites(owner)).toEqual(open);
  });

  test('which ends when its holder joins by another', async () => {
    const [owner, person] = [await foundCompany(server.url), await signUp(server.url)];
    await invite(owner, person.email, { role: 'manager' });
    await person.post('/invites/accept', await invite(owner, newAddress()));
    expect(await openInvites(owner)).toEqual([]);
  });
});

describe('removing a member', () => {
  test('revokes an invite to them and no other, and they can be invited anew', async () => {
    const owner = await foundCompany(server.url);
    const person = await hire(owner, 'manager');
    const spare = await invite(owner, person.email, { role: 'manager' });
    const colleagues = await invite(owner, newAddress());
    await remove(owner, person);
    await expectDead(person, spare);
    expect(await openInvites(owner)).toEqual([colleagues]);
    await person.post('/invites/accept', await invite(owner, person.email));
  });

  test('revokes one to the address at which they were invited, if their account has another', async () => {
    const [owner, person, atWork] = [await foundCompany(server.url), await signUp(server.url), newAddress()];
    await person.post('/invites/accept', await invite(owner, atWork));
    const spare = await invite(owner, atWork);
    await remove(owner, person);
    await expectDead(person, spare);
  });
});

test('a deleted account leaves no address in the invites, nor a way back', async () => {
  const [owner, person] = [await foundCompany(server.url), await signUp(server.url)];
  await person.post('/invites/accept', await invite(owner, newAddress()));
  await invite(owner, person.email);
  await person.delete('/me', { currentPassword: PASSWORD });
  expect(await owner.all('/invites')).toMatchObject([
    { email: '', status: 'revoked' },
    { email: '', status: 'used' },
  ]);
});

describe('an invite’s sites', () => {
  test('are the worker’s on joining, but for one deleted meanwhile', async () => {
    const { owner, worker, project, report } = await buildFirm(server.url);
    const [gone] = [(await addSite(owner)).project, await addSite(owner)];
    const person = await signUp(server.url);
    const sent = await invite(owner, person.email, { projectIds: [project.id, gone.id] });
    expect(sent.projectIds).toEqual([project.id, gone.id].sort());
    await owner.delete(`/projects/${gone.id}?confirmName=${encodeURIComponent(gone.name)}`);

    await person.post('/invites/accept', sent);
    expect(await person.all('/projects')).toMatchObject([{ id: project.id }]);
    expect(await person.post('/reports', report())).toMatchObject({ authorId: person.user.id });
    expect((await owner.get(`/projects/${project.id}`)).assignedUserIds.sort()).toEqual(
      [worker.user.id, person.user.id].sort(),
    );
  });

  test('must be the company’s own, and a refusal leaves the earlier invite open', async () => {
    const [owner, other, email] = [await foundCompany(server.url), await buildFirm(server.url), newAddress()];
    const earlier = await invite(owner, email);
    await expectRefusal(invite(owner, email, { projectIds: [other.project.id] }), 404, 'not_found', {
      field: 'projectIds',
    });
    expect(await openInvites(owner)).toEqual([earlier]);
  });
});
