/** A report that is ticked as a problem, until a manager has seen it. */
import { expect, test } from '@jest/globals';

import { unseenProblemsOf } from '../../app/reports/problems.js';
import { buildFirm } from '../support/index.js';
import { notificationsOf, serverForTests } from '../support/suite.js';

const server = serverForTests();

test('managers are told its first line, and its author sees who has seen it', async () => {
  const { owner, manager, worker, company, project, report } = await buildFirm(server.url);
  const unseen = async () =>
    (await unseenProblemsOf(server.db, company.id))(project.id).map(({ note }) => note);
  const told = async () =>
    (await notificationsOf(manager, 'report_submitted'))
      .map(({ note }) => note)
      .filter(Boolean)
      .sort();
  const plain = await worker.post('/reports', report({ notes: 'Crane late' }));
  const { id } = await worker.post(
    '/reports',
    report({ problem: true, notes: '\nNo steel \r\nCalled twice' }),
  );
  expect([await told(), await unseen()]).toEqual([['No steel'], ['No steel']]);

  await manager.post(`/reports/${id}/seen`);
  await owner.post(`/reports/${id}/seen`);
  await worker.patch(`/reports/${id}`, { weather: 'rain', problem: true });
  expect(await worker.get(`/reports/${id}`)).toMatchObject({ problemSeenByName: 'Max Manager' });
  expect(await unseen()).toEqual([]);

  expect((await worker.patch(`/reports/${id}`, { notes: 'No steel all week' })).problemSeenAt).toBeNull();
  expect(await unseen()).toEqual(['No steel all week']);
  await worker.patch(`/reports/${id}`, { problem: false });
  await worker.patch(`/reports/${plain.id}`, { problem: true });
  expect([await told(), await unseen()]).toEqual([['Crane late', 'No steel'], ['Crane late']]);
});
