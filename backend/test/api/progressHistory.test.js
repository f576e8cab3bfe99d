/** The progress entries that a device keeps, so that its form can start from any recent day. */
import { expect, test } from '@jest/globals';

import { addDays, LIMITS } from '#rules';

import { addSite, buildFirm } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();

const historyOf = async (person, { id }, date) =>
  (await person.get(`/progress?projectId=${id}${date ? `&date=${date}` : ''}`)).stages;

test('an assigned worker gets the open stages’ entries in their order, with no amount', async () => {
  const { owner, worker, project, stages, report } = await buildFirm(server.url, {
    stages: [{ name: 'Walls', contractValue: 9000 }, { name: 'Roof' }, { name: 'Floors' }],
  });
  const [walls, roof] = stages.map(({ id }) => id);
  const send = (date, stageId, newPct) =>
    owner.post('/reports', report({ date, progress: [{ stageId, newPct }] }));
  const later = await send('2026-03-02', walls, 50);
  const earlier = await send('2026-03-01', walls, 20);
  await send('2026-03-01', roof, 10);
  await owner.post(`/stages/${roof}/finalize`, {});

  const entryOf = ({ id, date, createdAt, progress }) => ({
    id,
    date,
    createdAt,
    newPct: progress[0].newPct,
  });
  expect(await historyOf(worker, project)).toEqual([
    { stageId: walls, entries: [earlier, later].map(entryOf), hasEarlier: false, hasLater: false },
  ]);
  await expectRefusal(historyOf(worker, (await addSite(owner)).project), 403, 'not_assigned');
  await expectRefusal(worker.get('/progress'), 422, 'required');
});

test('a long history is cut to its newest entries and says so, and a date moves the cut', async () => {
  const { owner, project, stages, report } = await buildFirm(server.url, {
    stages: Array.from({ length: 20 }, () => ({})),
  });
  for (let day = 1; day <= 30; day++) {
    const progress = stages.map(({ id }) => ({ stageId: id, newPct: day }));
    await owner.post('/reports', report({ date: addDays('2026-02-28', day), progress }));
  }
  const summary = ([{ entries, hasEarlier, hasLater }]) => [
    entries[0].newPct,
    entries.at(-1).newPct,
    hasEarlier,
    hasLater,
  ];

  const recent = await historyOf(owner, project);
  expect(recent.flatMap(({ entries }) => entries)).toHaveLength(400);
  expect(summary(recent)).toEqual([11, 30, true, false]);
  expect(summary(await historyOf(owner, project, '2026-03-05'))).toEqual([1, 8, false, true]);
});

test('a long page of reports with many lines ends early, and the next goes on from there', async () => {
  const { owner, project, report } = await buildFirm(server.url, { stages: [] });
  const rows = Array.from({ length: LIMITS.linesPerPage / LIMITS.pageSize }, (_, at) => ({
    name: `Stage ${at}`,
    contractValue: 0,
  }));
  await owner.post('/imports', { projectId: project.id, kind: 'stages', rows });
  const progress = (await owner.all('/stages')).map(({ id }) => ({ stageId: id, newPct: 0 }));
  const ids = [];
  for (let day = 0; day <= LIMITS.pageSize; day += 1)
    ids.push((await owner.post('/reports', report({ date: addDays('2026-03-01', -day), progress }))).id);

  const first = await owner.get('/reports?limit=200');
  const second = await owner.get(`/reports?limit=200&cursor=${first.next}`);
  expect([first.items.length, second.next]).toEqual([LIMITS.pageSize, null]);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
});
