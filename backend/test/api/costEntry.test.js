import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, test } from '@jest/globals';

import { findDrift } from '../../app/books/recompute.js';
import { addSite, buildFirm, startStandIn } from '../support/index.js';

let server, firm, manager;
beforeAll(async () => (server = await startStandIn()));
beforeEach(async () => {
  firm = await buildFirm(server.url);
  manager = firm.manager;
});
afterAll(async () => {
  const drift = await findDrift(server.db);
  await server.close();
  expect(drift).toEqual([]);
});

const spent = async () => (await manager.get(`/projects/${firm.project.id}/overview`)).expenses;

describe('suppliers', () => {
  test('are suggested once each, the latest first, and forgotten with their last expense', async () => {
    const entered = [];
    for (const [day, supplier] of ['beton srl', 'Holz Müller', 'Beton SRL', 'Typo', null].entries()) {
      entered.push(await manager.post('/expenses', firm.expense({ supplier, date: `2025-01-0${day + 1}` })));
    }
    await manager.post('/timesheets', firm.timesheet());
    await manager.delete(`/expenses/${entered[3].id}`);
    expect((await manager.get('/suppliers')).items).toEqual([{ name: 'Beton SRL' }, { name: 'Holz Müller' }]);
    expect((await manager.get('/suppliers?q=MULL')).items).toEqual([{ name: 'Holz Müller' }]);
  });

  test('an invoice is found again on any project, however it is typed', async () => {
    const other = await addSite(manager, { name: 'Quarry Road' });
    await manager.post('/expenses', other.expense({ supplier: 'Holz Müller', invoiceNo: 'RE 2025/7' }));
    const twins = async (supplier, invoiceNo) =>
      (await manager.get(`/expenses/same-invoice?${new URLSearchParams({ supplier, invoiceNo })}`)).items;
    expect(await twins(' holz  muller', 're2025/7')).toMatchObject([
      { projectName: 'Quarry Road', amount: '100.00' },
    ]);
    expect(await twins('Beton SRL', 'RE 2025/7')).toEqual([]);
    expect(await twins('Holz Müller', 'RE 2025/70')).toEqual([]);
  });
});

describe('a cost line turned into an expense', () => {
  let report, line;
  beforeEach(async () => {
    line = { id: randomUUID(), stageId: firm.stages[1].id, description: 'Cement', amount: '85.00' };
    report = firm.report({ costs: [line] });
    await firm.worker.post('/reports', report);
  });

  test('counts once, whatever is sent again or edited afterwards', async () => {
    const expense = firm.expense({ costLineId: line.id, amount: '90.00' });
    expect((await manager.send('POST', '/expenses', expense)).status).toBe(201);
    expect((await manager.send('POST', '/expenses', expense)).status).toBe(200);
    await firm.worker.post('/reports', report);
    await firm.worker.patch(`/reports/${report.id}`, { costs: [{ ...line, amount: '86.00' }] });
    await expect(manager.post('/expenses', firm.expense({ costLineId: line.id }))).rejects.toMatchObject({
      code: 'already_converted',
    });
    expect(await manager.get('/costs')).toMatchObject({ items: [{ id: expense.id }], total: '90.00' });
    expect((await manager.get(`/reports/${report.id}`)).costs).toMatchObject([
      { amount: '85.00', expenseId: expense.id },
    ]);
  });

  test('stays in its project, and is left alone on a finalized stage', async () => {
    const other = await addSite(manager);
    const codeOf = async (expense) => (await manager.send('POST', '/expenses', expense)).body.error.code;
    expect(await codeOf(other.expense({ costLineId: line.id }))).toBe('project_fixed');
    expect(await codeOf(firm.expense({ costLineId: randomUUID() }))).toBe('not_found');
    await manager.post(`/stages/${line.stageId}/finalize`, {});
    expect(await codeOf(firm.expense({ costLineId: line.id }))).toBe('stage_finalized');
    expect(await spent()).toBe('85.00');
  });
});

describe('a crew', () => {
  const worker = (workerName, hours = 8, more) => ({
    id: randomUUID(),
    workerName,
    hours,
    hourlyRate: '25.00',
    ...more,
  });
  const crew = (date, ...workers) => ({
    projectId: firm.project.id,
    stageId: firm.stages[0].id,
    date,
    workers,
  });
  const lastCrew = (before) =>
    manager.get(`/timesheets/last-crew?projectId=${firm.project.id}&before=${before}`);

  test('is costed worker by worker, and stored once when sent twice', async () => {
    const sheet = crew('2025-03-03', worker('Ana'), worker('Dan', 7.25, { hourlyRate: '15.25' }));
    const first = await manager.send('POST', '/timesheets/crew', sheet);
    expect(first).toMatchObject({ status: 201, body: { items: [{ cost: '240.00' }, { cost: '132.68' }] } });
    expect(await manager.send('POST', '/timesheets/crew', sheet)).toMatchObject({
      status: 200,
      body: first.body,
    });
    expect(await spent()).toBe('372.68');
  });

  test('is saved all or nothing', async () => {
    await manager.post(`/stages/${firm.stages[1].id}/finalize`, {});
    const errorOf = async (...workers) =>
      (await manager.send('POST', '/timesheets/crew', crew('2025-03-03', ...workers))).body.error;
    expect(await errorOf(worker('Ana'), worker('Dan', 25))).toMatchObject({ field: 'workers[1].hours' });
    expect(await errorOf(worker('Ana'), worker('Dan', 8, { stageId: firm.stages[1].id }))).toMatchObject({
      code: 'stage_finalized',
      field: 'workers[1].stageId',
    });
    expect(await errorOf()).toMatchObject({ code: 'required', field: 'workers' });
    expect(await errorOf(...Array.from({ length: 101 }, () => worker('Ana')))).toMatchObject({
      code: 'too_many',
    });
    expect(await spent()).toBe('0.00');
  });

  test('the last one comes back with each worker’s stage, and names keep their last rate', async () => {
    expect((await lastCrew('2025-03-05')).workers).toEqual([]);
    const [foundations, walls] = firm.stages.map((stage) => stage.id);
    await manager.post(
      '/timesheets/crew',
      crew('2025-03-04', worker('Ana', 6, { hourlyRate: '27.00', stageId: walls })),
    );
    server.advanceClock(1000);
    await manager.post('/timesheets/crew', crew('2025-03-04', worker('Dan')));
    await manager.post('/timesheets/crew', crew('2025-03-05', worker('Eva')));
    await manager.post('/timesheets/crew', crew('2025-03-01', worker('ANA')));

    expect(await lastCrew('2025-03-05')).toEqual({
      date: '2025-03-04',
      stageId: foundations,
      workers: [
        { workerName: 'Ana', hours: 6, hourlyRate: '27.00', stageId: walls },
        { workerName: 'Dan', hours: 8, hourlyRate: '25.00', stageId: null },
      ],
    });
    expect((await manager.get('/workers?q=an')).items).toEqual([
      { name: 'Dan', hourlyRate: '25.00' },
      { name: 'Ana', hourlyRate: '27.00' },
    ]);
    await manager.post(`/stages/${foundations}/finalize`, {});
    expect(await lastCrew('2025-01-01')).toMatchObject({ date: '2025-03-05', stageId: null });
  });

  test('more than 24 hours for a name in a day is pointed out, across projects and within the sheet', async () => {
    const other = await addSite(manager);
    const stored = await manager.post(
      '/timesheets',
      other.timesheet({ date: '2025-03-03', workerName: 'Ștefan', hours: 16 }),
    );
    const longDays = async (...sheet) => (await manager.post('/timesheets/long-days', crew(...sheet))).items;
    expect(await longDays('2025-03-03', worker('stefan', 8))).toEqual([]);
    expect(await longDays('2025-03-04', worker('stefan', 9))).toEqual([]);
    expect(await longDays('2025-03-03', worker('Ștefan', 20, { id: stored.id }))).toEqual([]);
    expect(
      await longDays('2025-03-03', worker('stefan', 8.1), worker('Ana', 12.1), worker('Ana', 12.2)),
    ).toEqual([
      { workerName: 'stefan', hours: 24.1 },
      { workerName: 'Ana', hours: 24.3 },
    ]);
    expect(await spent()).toBe('0.00');
  });
});
