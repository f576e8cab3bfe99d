/** Projects, their stages, finalizing, and the Overview's figures. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, test } from '@jest/globals';

import { addSite, buildFirm, hire, pdf, picture, today } from '../support/index.js';
import { expectRefusal, notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
const progress = (stage, newPct) => ({ progress: [{ stageId: stage.id, newPct }] });

describe('a project', () => {
  test('is edited by any manager, keeping what the edit leaves out', async () => {
    const { manager, project } = await buildFirm(server.url, {
      client: 'Town hall',
      plannedEnd: '2026-01-01',
    });
    const edit = (changes) => manager.patch(`/projects/${project.id}`, changes);
    expect(await edit({ budget: 5 })).toEqual({ ...project, budget: '5.00', stageCount: 2 });
    await expectRefusal(edit({ startDate: '2026-02-01' }), 422, 'end_before_start');
    expect(await edit({ plannedEnd: null, client: '' })).toMatchObject({ plannedEnd: null, client: '' });
  });

  test('is listed for a worker only when assigned, and with no amounts', async () => {
    const { owner, worker, project, stages } = await buildFirm(server.url);
    const other = await addSite(owner);
    const { contractValue, budget, clientAddress, clientTaxNumber, retentionPct, reverseCharge, ...visible } =
      await owner.get(`/projects/${project.id}`);
    expect(await worker.all('/projects')).toEqual([visible]);
    expect((await worker.all('/stages')).map((stage) => stage.id)).toEqual(stages.map((stage) => stage.id));
    await expectRefusal(worker.post('/reports', other.report()), 403, 'not_assigned');
  });

  test('that is archived is filtered by status, and still takes a queued report', async () => {
    const firm = await buildFirm(server.url, { status: 'archived' });
    await firm.worker.post('/reports', firm.report(progress(firm.stages[0], 40)));
    expect(await firm.owner.all('/projects?status=active')).toEqual([]);
    expect(await firm.owner.all('/projects?status=archived')).toMatchObject([
      { progressPct: 4, lastReportDate: today() },
    ]);
  });

  test('is deleted by its name, with its records and files, for good', async () => {
    const { owner, worker, project, stages, ...make } = await buildFirm(server.url);
    const [photo, bill, sharedBill] = [
      await worker.upload(await picture()),
      await owner.upload(pdf()),
      await owner.upload(pdf()),
    ];
    const report = make.report({ ...progress(stages[0], 50), photos: [{ id: photo.mediaId }] });
    const expense = make.expense({ attachmentIds: [bill.mediaId, sharedBill.mediaId] });
    await worker.post('/reports', report);
    await owner.post('/expenses', expense);
    await owner.post('/invoices', make.invoice());
    const kept = await owner.post(
      '/expenses',
      (await addSite(owner)).expense({ attachmentIds: [sharedBill.mediaId] }),
    );

    for (const query of ['', '?confirmName=Mill']) {
      await expectRefusal(owner.delete(`/projects/${project.id}${query}`), 422, 'name_mismatch');
    }
    await owner.delete(`/projects/${project.id}?confirmName=Mill Lane`);
    expect([await owner.all('/reports'), await owner.all('/invoices'), await owner.all('/expenses')]).toEqual(
      [[], [], [kept]],
    );
    expect(await readdir(path.join(server.dataDir, 'media'))).toHaveLength(1);
    await expectRefusal(worker.post('/reports', report), 410, 'deleted');
    await expectRefusal(owner.post('/expenses', expense), 410, 'deleted');
    await expectRefusal(owner.post('/projects', project), 410, 'deleted');
    await expectRefusal(worker.post('/reports', make.report()), 404, 'not_found');
  });
});

describe('a stage', () => {
  test('takes the place that it is given, and the others make room', async () => {
    const { owner, project, stages } = await buildFirm(server.url, {
      stages: [...'ABC'].map((name) => ({ name })),
    });
    const order = async () =>
      (await owner.all('/stages?limit=2')).map((stage) => stage.order + stage.name).join(' ');
    await owner.patch(`/stages/${stages[0].id}`, { order: 3 });
    expect(await order()).toBe('1B 2C 3A');
    await owner.patch(`/stages/${stages[2].id}`, { order: 1 });
    await owner.post('/stages', { projectId: project.id, name: 'D', order: 2, contractValue: 0, budget: 0 });
    expect(await order()).toBe('1C 2D 3B 4A');
    await owner.delete(`/stages/${stages[1].id}`);
    expect(await order()).toBe('1C 2D 3A');
  });

  test('cannot be deleted while it has records', async () => {
    const { owner, stages, ...make } = await buildFirm(server.url);
    const records = {
      expenses: make.expense(),
      invoices: make.invoice(),
      reports: make.report(progress(stages[0], 5)),
    };
    for (const [kind, record] of Object.entries(records)) {
      await owner.post(`/${kind}`, record);
      await expectRefusal(owner.delete(`/stages/${stages[0].id}`), 422, 'stage_has_records');
      await owner.delete(`/${kind}/${record.id}`);
    }
    await owner.delete(`/stages/${stages[0].id}`);
    await expectRefusal(owner.post('/stages', stages[0]), 410, 'deleted');
  });

  test('that is finalized is at 100% and locked, can be invoiced, and its people are told once', async () => {
    const { owner, manager, worker, stages, ...make } = await buildFirm(server.url);
    const [stage, nextStage] = stages;
    const idle = await hire(owner, 'field');
    await worker.post('/reports', make.report(progress(stage, 60)));
    const [expense, timesheet] = [
      await owner.post('/expenses', make.expense()),
      await owner.post('/timesheets', make.timesheet()),
    ];
    const elsewhere = await owner.post('/expenses', make.expense({ stageId: nextStage.id }));

    const finalized = await manager.post(`/stages/${stage.id}/finalize`);
    expect(finalized).toMatchObject({
      status: 'finalized',
      progressPct: 100,
      finalizedByName: 'Max Manager',
    });
    expect(await manager.post(`/stages/${stage.id}/finalize`)).toEqual(finalized);
    for (const [method, route, body] of [
      ['post', '/expenses', make.expense()],
      ['post', '/timesheets', make.timesheet()],
      ['patch', `/expenses/${expense.id}`, { stageId: nextStage.id }],
      ['patch', `/expenses/${elsewhere.id}`, { stageId: stage.id }],
      ['delete', `/timesheets/${timesheet.id}`],
      ['patch', `/stages/${stage.id}`, { budget: 1 }],
    ]) {
      await expectRefusal(owner[method](route, body), 422, 'stage_finalized');
    }
    await owner.patch(`/stages/${stage.id}`, { ...stage, name: 'Footings' });
    await owner.post('/invoices', make.invoice());
    const told = await Promise.all(
      [owner, manager, worker, idle].map((person) => notificationsOf(person, 'stage_finalized')),
    );
    expect(told.map((items) => items.length)).toEqual([1, 1, 1, 0]);
  });

  test('is finalized after its last entry, and stays at 100% on reopening until a later report', async () => {
    const { owner, manager, worker, stages, report } = await buildFirm(server.url);
    const route = `/stages/${stages[0].id}`;
    await worker.post('/reports', report({ date: '2026-03-10', ...progress(stages[0], 60) }));
    expect(await owner.post(`${route}/finalize`, { date: '2026-03-01' })).toMatchObject({
      progressPct: 100,
      progressDate: '2026-03-10',
    });

    await expectRefusal(manager.post(`${route}/reopen`), 403, 'forbidden');
    expect(await owner.post(`${route}/reopen`)).toMatchObject({
      status: 'open',
      progressPct: 100,
      finalizedAt: null,
    });
    expect(await manager.all('/audit-log')).toMatchObject([
      { action: 'reopened', label: 'Foundations', actorName: 'Olga Owner' },
      { action: 'finalized', label: 'Foundations', effects: { productionValue: '4000.00' } },
    ]);
    await worker.post('/reports', report({ date: '2026-03-09', ...progress(stages[0], 50) }));
    expect(await owner.get(route)).toMatchObject({ progressPct: 100 });
    await worker.post('/reports', report({ date: '2026-03-11', ...progress(stages[0], 90) }));
    expect(await owner.get(route)).toMatchObject({ progressPct: 90, productionValue: '9000.00' });
  });
});

describe('the Overview', () => {
  test('forecasts 20% at half the work and 40,000 spent of 100,000, and nothing under 5% progress', async () => {
    const firm = await buildFirm(server.url);
    const { owner, stages, report, expense } = firm;
    await owner.post('/expenses', expense({ amount: 40_000, date: '2026-02-01' }));
    await owner.post('/reports', report({ date: '2026-01-01', ...progress(stages[0], 49) }));
    expect(await overviewOf(firm)).toMatchObject({
      progressPct: 4.9,
      netProfit: '-35100.00',
      forecast: null,
      outlook: { isResult: false, paceGap: null },
    });

    await owner.post(
      '/reports',
      report({ date: '2026-03-01', progress: stages.map(({ id }) => ({ stageId: id, newPct: 50 })) }),
    );
    expect(await overviewOf(firm)).toMatchObject({
      progressPct: 50,
      productionValue: '50000.00',
      expenses: '40000.00',
      netProfit: '10000.00',
      budgetUsedPct: 50,
      unallocated: '0.00',
      lastProgressDate: '2026-03-01',
      lastCostDate: '2026-02-01',
      forecast: { projectedCost: '80000.00', marginPct: 20 },
      outlook: { projectedCost: expect.stringMatching(/^\d+\.\d\d$/) },
    });
  });

  test('with no contract value gives the stages’ mean, no forecast, and names the difference', async () => {
    const firm = await buildFirm(server.url, { contractValue: 0, budget: 0 });
    await firm.owner.post('/reports', firm.report(progress(firm.stages[0], 25)));
    expect(await overviewOf(firm)).toMatchObject({
      progressPct: 12.5,
      forecast: null,
      budgetUsedPct: null,
      unallocated: '-100000.00',
    });
  });
});
