/** Hints on sockets, and the feed of notifications. */
import { expect, test } from '@jest/globals';

import { buildFirm, foundCompany, hire, signUp } from '../support/index.js';
import { expectRefusal, listen, serverForTests } from '../support/suite.js';

const server = serverForTests();

test('a socket needs a live token', async () => {
  for (const token of [undefined, 'made-up', { not: 'text' }]) {
    await expect(listen({ url: server.url, token })).rejects.toThrow('not_signed_in');
  }
});

test('a report is hinted to the site’s people, a cost to managers, and neither to anyone else', async () => {
  const { owner, manager, worker, project, report, expense } = await buildFirm(server.url);
  const people = [manager, worker, await hire(owner, 'field'), await foundCompany(server.url)];
  const sockets = await Promise.all(people.map(listen));
  await owner.post('/expenses', expense());
  await owner.post('/reports', report());
  await expectRefusal(
    owner.post('/reports', report({ currency: 'USD', costs: [{ description: 'Sand', amount: 1 }] })),
    422,
    'currency_changed',
  );

  // Signing out closes each socket after all that was sent to it.
  for (const person of people) await person.post('/auth/logout');
  await Promise.all(sockets.map((socket) => socket.closed));
  const hintsOf = ({ events }) => events.filter(([, hint]) => hint.projectId);
  const hint = ['changed', { projectId: project.id }];
  expect(sockets.map(hintsOf)).toEqual([[hint, hint], [hint], [], []]);
});

test.each([
  ['a removal', ({ owner, manager }) => owner.delete(`/members/${manager.memberId}`)],
  [
    'a change of role',
    ({ owner, manager }) => owner.patch(`/members/${manager.memberId}`, { role: 'field' }),
  ],
  ['deleting the account', ({ manager }) => manager.delete('/me', { currentPassword: manager.password })],
])('%s closes the socket after a hint', async (_, act) => {
  const firm = await buildFirm(server.url);
  const socket = await listen(firm.manager);
  await act(firm);
  expect(await socket.closed).toBe('io server disconnect');
  expect(socket.events).toContainEqual(['changed', {}]);
});

test('a worker hears of losing a project', async () => {
  const { owner, worker, project } = await buildFirm(server.url);
  const hint = (await listen(worker)).next();
  await owner.patch(`/projects/${project.id}`, { assignedUserIds: [] });
  expect(await hint).toEqual({ projectId: project.id });
});

test('a socket opened before joining hears the company afterwards', async () => {
  const { owner, project, expense } = await buildFirm(server.url);
  const joiner = await signUp(server.url);
  const socket = await listen(joiner);
  await joiner.post(
    '/invites/accept',
    await owner.post('/invites', { email: joiner.email, role: 'manager' }),
  );
  await owner.post('/expenses', expense());
  while (!socket.events.some(([, hint]) => hint.projectId)) await socket.next();
  expect(socket.events.at(-1)).toEqual(['changed', { projectId: project.id }]);
});

test('the feed is newest first, and counts what is unread', async () => {
  const { owner, manager, worker, report } = await buildFirm(server.url);
  await worker.post('/reports', report());
  const { items, unread } = await owner.get('/notifications');
  expect([unread, items.map((item) => item.type)]).toEqual([
    3,
    ['report_submitted', 'member_joined', 'member_joined'],
  ]);

  const route = `/notifications/${items[0].id}/read`;
  await expectRefusal(manager.post(route), 403, 'forbidden');
  const read = await owner.post(route);
  expect((await owner.get('/notifications')).unread).toBe(2);
  await owner.post('/notifications/read-all');
  expect(await owner.get('/notifications?limit=1')).toMatchObject({ unread: 0, items: [read] });
  expect((await manager.get('/notifications')).unread).toBe(2);
});
