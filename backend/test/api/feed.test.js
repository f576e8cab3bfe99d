/** Whose feed keeps the notifications of a deleted project. */
import { expect, test } from '@jest/globals';

import { buildFirm, hire } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

test('a deleted project’s notifications stay with its workers, and don’t return to one taken off it', async () => {
  const { owner, worker, project, stages } = await buildFirm(server.url);
  const former = await hire(owner, 'field');
  const path = `/projects/${project.id}`;
  await owner.patch(path, { assignedUserIds: [worker.user.id, former.user.id] });
  await owner.post(`/stages/${stages[0].id}/finalize`, {});
  await owner.patch(path, { assignedUserIds: [worker.user.id] });
  await owner.delete(`${path}?confirmName=Mill Lane`);

  const finalized = { type: 'stage_finalized', projectName: 'Mill Lane', stageName: 'Foundations' };
  const feed = await worker.get('/notifications');
  expect(feed).toMatchObject({ items: [finalized], unread: 1 });
  expect(await owner.all('/notifications')).toContainEqual(expect.objectContaining(finalized));
  expect(await former.get('/notifications')).toMatchObject({ items: [], unread: 0 });

  await worker.post(`/notifications/${feed.items[0].id}/read`, {});
  expect(await worker.get('/notifications')).toMatchObject({ unread: 0 });
});
