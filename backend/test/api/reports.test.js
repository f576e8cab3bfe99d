/** Reports: sent once or often, in any order, and for stages that have changed meanwhile. */
import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';

import { addDays } from '#rules';

import { addSite, buildFirm, hire, today } from '../support/index.js';
import { expectRefusal, notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
const progress = (stage, newPct) => ({ progress: [{ stageId: stage.id, newPct }] });
const cement = (fields) => ({ id: randomUUID(), description: 'Cement', amount: '85.00', ...fields });
const pctOf = async ({ owner, stages }) => (await owner.get(`/stages/${stages[0].id}`)).progressPct;

describe('sending', () => {
  test('a report whose answer was lost is stored once, and the managers are told once', async () => {
    const firm = await buildFirm(server.url);
    const { owner, manager, worker } = firm;
    const report = firm.report({
      ...progress(firm.stages[0], 40),
      costs: [cement()],
      lat: 46.77,
      lng: 23.59,
    });
    server.setFault({ dropAnswer: true, only: 'POST /reports', times: 3 });
    for (let lost = 0; lost < 3; lost++)
      await expect(worker.post('/reports', report)).rejects.toMatchObject({ code: 'ECONNRESET' });

    expect(await worker.send('POST', '/reports', report)).toMatchObject({ status: 200, body: report });
    expect(await overviewOf(firm)).toMatchObject({ productionValue: '4000.00', expenses: '85.00' });
    await manager.post('/reports', firm.report());
    expect(await notificationsOf(manager, 'report_submitted')).toMatchObject([
      { targetId: report.id, actorName: 'Will Worker' },
    ]);
    expect(await notificationsOf(owner, 'report_submitted')).toHaveLength(2);
  });

  test.each(['report', 'expense', 'timesheet', 'invoice'])(
    'the id of one %s is its author’s for good',
    async (kind) => {
      const firm = await buildFirm(server.url);
      const { owner, manager } = firm;
      const [body, route] = [firm[kind](), `/${kind}s`];
      expect((await manager.send('POST', route, body)).status).toBe(201);
      const edited = await manager.patch(`${route}/${body.id}`, { date: '2026-05-05' });
      expect(await manager.send('POST', route, body)).toMatchObject({ status: 200, body: edited });
      await expectRefusal(owner.post(route, body), 403, 'id_taken');

      await manager.delete(`${route}/${body.id}`);
      await expectRefusal(manager.post(route, body), 410, 'deleted');
      await expectRefusal(owner.post(route, body), 403, 'id_taken');
      expect(await owner.all(route)).toEqual([]);
    },
  );

  test('a delete that overtakes its report keeps it out, and nobody else’s delete does', async () => {
    const { manager, worker, report } = await buildFirm(server.url);
    const [discarded, wanted] = [report(), report()];
    for (let times = 0; times < 2; times++)
      expect((await worker.send('DELETE', `/reports/${discarded.id}`)).status).toBe(204);
    await expectRefusal(worker.post('/reports', discarded), 410, 'deleted');
    await manager.delete(`/reports/${wanted.id}`);
    expect((await worker.send('POST', '/reports', wanted)).status).toBe(201);
  });

  test('tomorrow is accepted, a later day is not, and a clock that runs ahead is set back', async () => {
    const { worker, report } = await buildFirm(server.url);
    const stored = await worker.post(
      '/reports',
      report({ date: addDays(today(), 1), createdAt: '2098-01-01T00:00:00Z' }),
    );
    expect(stored.createdAt <= new Date().toISOString()).toBe(true);
    await expectRefusal(
      worker.post('/reports', report({ date: addDays(today(), 3) })),
      422,
      'date_in_future',
    );
  });

  test('a cost line cannot take over another record’s id', async () => {
    const firm = await buildFirm(server.url);
    const { id } = await firm.owner.post('/expenses', firm.expense());
    await expectRefusal(
      firm.worker.post('/reports', firm.report({ costs: [cement({ id })] })),
      403,
      'id_taken',
    );
    expect(await firm.owner.all('/reports')).toEqual([]);
    expect(await overviewOf(firm)).toMatchObject({ expenses: '100.00' });
  });
});

describe('progress', () => {
  const ENTRIES = [
    { date: '2026-03-01', createdAt: '2026-03-09T12:00:00Z', idStart: 'f', newPct: 10 },
    { date: '2026-03-02', createdAt: '2026-03-02T13:00:00+03:00', idStart: 'f', newPct: 20 },
    { date: '2026-03-02', createdAt: '2026-03-02T11:00:00Z', idStart: '1', newPct: 100 },
    { date: '2026-03-02', createdAt: '2026-03-02T11:00:00Z', idStart: 'a', newPct: 40 },
  ];

  test.each(['0123', '3210', '2031'])(
    'goes by date, time and id when reports arrive as %s',
    async (arrival) => {
      const firm = await buildFirm(server.url);
      for (const { idStart, newPct, ...when } of [...arrival].map((index) => ENTRIES[index])) {
        const id = idStart + randomUUID().slice(1);
        await firm.worker.post('/reports', firm.report({ id, ...when, ...progress(firm.stages[0], newPct) }));
      }
      const steps = (await firm.worker.all('/reports?limit=3')).map(
        ({ progress: [line] }) => `${line.fromPct}>${line.newPct}`,
      );
      expect(steps).toEqual(['100>40', '20>100', '10>20', '0>10']);
      expect(await firm.owner.get(`/stages/${firm.stages[0].id}`)).toMatchObject({
        progressPct: 40,
        status: 'open',
      });
    },
  );

  test('is settled again by an edit, which keeps its createdAt, and by a delete', async () => {
    const firm = await buildFirm(server.url);
    const { worker, stages, report } = firm;
    const first = await worker.post('/reports', report({ date: '2026-03-01', ...progress(stages[0], 30) }));
    await worker.post('/reports', report({ date: '2026-03-02', ...progress(stages[0], 50) }));
    const edited = await worker.patch(`/reports/${first.id}`, {
      date: '2026-03-03',
      createdAt: '2026-01-01T00:00:00Z',
    });
    expect([edited.createdAt, await pctOf(firm)]).toEqual([first.createdAt, 30]);
    await worker.delete(`/reports/${first.id}`);
    expect(await pctOf(firm)).toBe(50);
    expect(await overviewOf(firm)).toMatchObject({ lastReportDate: '2026-03-02' });
  });
});

describe('a stage that is closed', () => {
  test('before the report arrives loses its progress and hands its costs to the project', async () => {
    const firm = await buildFirm(server.url, { stages: [{}, {}, {}] });
    const { owner, worker, stages } = firm;
    const [finalized, deleted, open] = stages.map((stage) => stage.id);
    await owner.post(`/stages/${finalized}/finalize`);
    await owner.delete(`/stages/${deleted}`);
    const report = firm.report({
      notes: 'Poured the slab',
      progress: stages.map(({ id }) => ({ stageId: id, newPct: 70 })),
      costs: stages.map(({ id }) => cement({ stageId: id })),
    });
    const expected = {
      notes: 'Poured the slab',
      progress: [{ stageId: open }],
      costs: [{ stageId: null }, { stageId: null }, { stageId: open }],
      notices: ['progress_dropped', 'cost_moved_to_project'].flatMap((code) =>
        [finalized, deleted].map((stageId) => ({ code, stageId })),
      ),
    };
    const stored = await worker.post('/reports', report);
    expect(stored).toMatchObject(expected);
    const edited = await worker.patch(`/reports/${report.id}`, report);
    expect([edited.costs, new Set(edited.notices)]).toEqual([stored.costs, new Set(stored.notices)]);
    expect([(await overviewOf(firm)).expenses, await pctOf(firm)]).toEqual(['255.00', 100]);
  });

  test('afterwards freezes the report’s lines, but not its notes and photos', async () => {
    const { owner, worker, stages, report } = await buildFirm(server.url);
    const line = cement({ stageId: stages[0].id });
    const sent = report({ ...progress(stages[0], 60), costs: [line] });
    const route = `/reports/${(await worker.post('/reports', sent)).id}`;
    await owner.post(`/stages/${stages[0].id}/finalize`);

    const frozen = [
      progress(stages[0], 61),
      { progress: [] },
      { costs: [] },
      { costs: [{ ...line, amount: 1 }] },
      { date: '2026-01-01' },
    ];
    for (const changes of frozen) await expectRefusal(worker.patch(route, changes), 422, 'stage_finalized');
    await expectRefusal(worker.delete(route), 422, 'stage_finalized');
    const changes = { notes: 'Cured well', photos: [{ id: randomUUID() }] };
    expect(await worker.patch(route, { ...sent, ...changes })).toMatchObject({ ...sent, ...changes });
  });
});

describe('others', () => {
  test('on the site read a report without its cost lines', async () => {
    const { owner, worker } = await buildFirm(server.url);
    const colleague = await hire(owner, 'field');
    const { report } = await addSite(owner, { assignedUserIds: [worker.user.id, colleague.user.id] });
    const { costs, ...shared } = await worker.post('/reports', report({ costs: [cement()] }));
    expect(await colleague.all('/reports')).toEqual([shared]);
    expect((await owner.get(`/reports/${shared.id}`)).costs).toEqual(costs);
  });

  test.each(['report', 'expense', 'timesheet', 'invoice'])(
    'change one %s only as the owner, which is logged',
    async (kind) => {
      const firm = await buildFirm(server.url);
      const { owner, manager } = firm;
      const author = await hire(owner, 'manager', { displayName: 'Ada Author' });
      const route = `/${kind}s/${(await author.post(`/${kind}s`, firm[kind]())).id}`;
      await author.patch(route, {});
      await expectRefusal(manager.patch(route, { date: '2026-05-05' }), 403, 'not_author');
      await expectRefusal(manager.delete(route), 403, 'not_author');

      await owner.patch(route, { date: '2026-05-05' });
      await owner.delete(route);
      const logged = { recordType: kind, actorName: 'Olga Owner', authorName: 'Ada Author' };
      expect(await manager.all(`/audit-log?projectId=${firm.project.id}`)).toMatchObject([
        { ...logged, action: 'deleted' },
        { ...logged, action: 'edited' },
      ]);
    },
  );
});
