/** Putting the books right: edits that meet, records on the wrong project, late bills and mistaken finalizing. */
import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from '@jest/globals';

import { editBetween } from '#rules';

import { addSite, buildFirm, hire, pdf, picture } from '../support/index.js';
import { expectRefusal, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
let firm;
let other;
beforeEach(async () => {
  firm = await buildFirm(server.url);
  other = { owner: firm.owner, ...(await addSite(firm.owner, { assignedUserIds: [firm.worker.user.id] })) };
});
const spentOn = async (site) => (await overviewOf(site)).expenses;
const sand = (more) => ({
  id: randomUUID(),
  stageId: firm.stages[0].id,
  description: 'Sand',
  amount: '400.00',
  ...more,
});
const edit = (before, after) => ({ ...editBetween(before, after), editId: randomUUID() });

describe('an edit', () => {
  test('of a timesheet’s hours leaves the rate that the owner corrected meanwhile', async () => {
    const { owner, manager } = firm;
    const seen = await manager.post('/timesheets', firm.timesheet());
    await owner.patch(`/timesheets/${seen.id}`, { hourlyRate: 30 });
    const saved = await manager.patch(
      `/timesheets/${seen.id}`,
      edit(seen, { hours: 10, hourlyRate: '25.00' }),
    );
    expect(saved).toMatchObject({ hours: 10, hourlyRate: '30.00', cost: '360.00', replaced: [] });
  });

  test('says what it replaced, and sent again does not undo a later correction', async () => {
    const { owner, worker } = firm;
    const [first, second] = [sand(), sand()];
    const route = `/reports/${(await worker.post('/reports', firm.report({ costs: [first, second] }))).id}`;
    const correct = (amount) =>
      owner.patch(route, {
        costs: [
          { ...first, amount },
          { ...second, amount },
        ],
      });
    const body = edit({ costs: [first, second] }, { costs: [{ ...first, amount: '800.00' }, second] });

    await correct('40.00');
    const replaced = [{ field: 'costs.amount', line: { description: 'Sand' }, value: '40.00' }];
    expect(await worker.patch(route, body)).toMatchObject({
      costs: [{ amount: '800.00' }, { amount: '40.00' }],
      replaced,
    });
    await correct('85.00');
    expect(await worker.patch(route, body)).toMatchObject({ costs: [{ amount: '85.00' }, {}], replaced });
  });

  test('is refused when both people’s lines together are too many', async () => {
    const photos = (count) => Array.from({ length: count }, () => ({ id: randomUUID() }));
    const { id } = await firm.worker.post('/reports', firm.report({ photos: photos(6) }));
    await expectRefusal(
      firm.worker.patch(`/reports/${id}`, edit({}, { photos: photos(5) })),
      422,
      'too_many',
    );
  });
});

describe('a record on the wrong project', () => {
  test.each(['expense', 'timesheet'])('moves with its totals, if it is one %s', async (kind) => {
    const { id } = await firm.manager.post(`/${kind}s`, firm[kind]());
    const [route, projectId, cost] = [`/${kind}s/${id}`, other.project.id, await spentOn(firm)];
    await expectRefusal(firm.manager.patch(route, { projectId }), 422, 'unknown_stage');
    await firm.manager.patch(route, { projectId, stageId: other.stages[0].id });
    expect([await spentOn(firm), await spentOn(other)]).toEqual(['0.00', cost]);
  });

  test('stays, if it is an invoice', async () => {
    const { id } = await firm.manager.post('/invoices', firm.invoice());
    await expectRefusal(
      firm.manager.patch(`/invoices/${id}`, { projectId: other.project.id }),
      422,
      'project_fixed',
    );
  });

  test('takes its costs and photos along and leaves its progress, if it is a report', async () => {
    const { owner, worker, stages } = firm;
    const photo = await worker.upload(await picture());
    const lines = {
      progress: [{ stageId: stages[0].id, newPct: 30 }],
      costs: [sand()],
      photos: [{ id: photo.mediaId }],
    };
    const { id, date } = await worker.post('/reports', firm.report(lines));
    const unassigned = await addSite(owner);
    await expectRefusal(
      worker.patch(`/reports/${id}`, { projectId: unassigned.project.id }),
      403,
      'not_assigned',
    );

    const moved = await worker.patch(`/reports/${id}`, { projectId: other.project.id });
    expect(moved).toMatchObject({ progress: [], costs: [{ stageId: null }], notices: [] });
    expect(await overviewOf(firm)).toMatchObject({ expenses: '0.00', progressPct: 0, lastReportDate: null });
    expect(await overviewOf(other)).toMatchObject({ expenses: '400.00', lastReportDate: date });
    await owner.delete(`/projects/${firm.project.id}?confirmName=Mill Lane`);
    expect((await owner.send('GET', photo.fullUrl)).status).toBe(200);
  });
});

describe('a cost line that has become an expense', () => {
  let line;
  let route;
  let expense;
  beforeEach(async () => {
    line = sand();
    route = `/reports/${(await firm.worker.post('/reports', firm.report({ costs: [line] }))).id}`;
    const replacing = firm.expense({ costLineId: line.id, stageId: firm.stages[1].id, amount: 410 });
    expense = await firm.manager.post('/expenses', replacing);
  });

  test('takes no edit, says so to its author alone, and counts again when the expense is deleted', async () => {
    const colleague = await hire(firm.owner, 'field');
    await firm.owner.patch(`/projects/${firm.project.id}`, {
      assignedUserIds: [colleague.user.id, firm.worker.user.id],
    });
    const edited = await firm.worker.patch(route, { costs: [{ ...line, amount: 500 }] });
    expect(edited.notices).toEqual([{ code: 'cost_converted', lineId: line.id, description: 'Sand' }]);
    expect((await colleague.get(route)).notices).toEqual([]);

    await firm.manager.delete(`/expenses/${expense.id}`);
    expect(await spentOn(firm)).toBe('400.00');
    expect(await firm.worker.get(route)).toMatchObject({
      costs: [{ ...line, expenseId: null }],
      notices: [],
    });
  });

  test('counts again on the project if its stage has been finalized', async () => {
    await firm.manager.post(`/stages/${line.stageId}/finalize`);
    await firm.manager.delete(`/expenses/${expense.id}`);
    expect([await spentOn(firm), (await firm.owner.get(`/stages/${line.stageId}`)).spent]).toEqual([
      '400.00',
      '0.00',
    ]);
  });

  test('counts again when the expense goes with another project', async () => {
    await firm.manager.patch(`/expenses/${expense.id}`, {
      projectId: other.project.id,
      stageId: other.stages[0].id,
    });
    await firm.owner.delete(`/projects/${other.project.id}?confirmName=Mill Lane`);
    expect(await spentOn(firm)).toBe('400.00');
  });
});

describe('a finalized stage', () => {
  test('that is reopened as a mistake leaves no trace in any month, and can be deleted if untouched', async () => {
    const { owner, worker, stages } = firm;
    const report = (date, newPct) =>
      worker.post('/reports', firm.report({ date, progress: [{ stageId: stages[0].id, newPct }] }));
    await report('2026-01-10', 20);
    for (const { id } of stages) {
      await owner.post(`/stages/${id}/finalize`, { date: '2026-01-20' });
      for (let taps = 0; taps < 2; taps++) await owner.post(`/stages/${id}/reopen`, { mistake: true });
    }
    await report('2026-02-10', 30);

    expect((await owner.get('/dashboard')).history.map((month) => month.productionValue)).toEqual([
      '2000.00',
      '1000.00',
    ]);
    expect((await owner.get(`/stages/${stages[0].id}/months`)).items).toEqual([
      { month: '2026-01', progressPct: 20 },
      { month: '2026-02', progressPct: 30 },
    ]);
    expect(
      (await owner.all('/audit-log')).filter(({ action }) => action === 'reopened_as_mistake'),
    ).toHaveLength(2);
    await owner.delete(`/stages/${stages[1].id}`);
  });

  test.each(['expense', 'timesheet'])(
    'takes a late %s from the owner alone, in one logged step',
    async (kind) => {
      const { owner, manager, stages } = firm;
      const finalized = await manager.post(`/stages/${stages[0].id}/finalize`);
      await expectRefusal(owner.post(`/${kind}s`, firm[kind]()), 422, 'stage_finalized');
      await expectRefusal(manager.post(`/${kind}s`, firm[kind]({ reopenStage: true })), 403, 'forbidden');

      const { id } = await owner.post(`/${kind}s`, firm[kind]({ reopenStage: true }));
      const spent = await spentOn(firm);
      const { status, finalizedAt } = finalized;
      expect(await owner.get(`/stages/${stages[0].id}`)).toMatchObject({ status, finalizedAt, spent });
      expect(await owner.all(`/audit-log?recordId=${id}`)).toMatchObject([
        { action: 'booked_late', effects: { expenses: spent } },
      ]);
    },
  );
});

test('a notice names a stage that was deleted before its report came', async () => {
  const { id: stageId } = firm.stages[1];
  await firm.owner.delete(`/stages/${stageId}`);
  const { notices } = await firm.worker.post('/reports', firm.report({ progress: [{ stageId, newPct: 5 }] }));
  expect(notices).toEqual([{ code: 'progress_dropped', stageId, stageName: 'Walls' }]);
});

describe('a file', () => {
  const statusOf = async (person, { fullUrl }) => (await person.send('GET', fullUrl)).status;

  test('that an edit takes off its report or its expense is gone', async () => {
    const { manager, worker } = firm;
    const [photo, bill] = [await worker.upload(await picture()), await manager.upload(pdf())];
    const report = await worker.post('/reports', firm.report({ photos: [{ id: photo.mediaId }] }));
    const expense = await manager.post('/expenses', firm.expense({ attachmentIds: [bill.mediaId] }));
    await worker.patch(`/reports/${report.id}`, { photos: [] });
    await manager.patch(`/expenses/${expense.id}`, { attachmentIds: [] });
    expect([await statusOf(worker, photo), await statusOf(manager, bill)]).toEqual([404, 404]);
  });

  test('that a manager uploaded is closed to them once they are demoted, but for their site’s photos', async () => {
    const { owner, manager } = firm;
    const files = [
      await manager.upload(pdf()),
      await manager.upload(pdf()),
      await manager.upload(await picture()),
    ];
    await manager.post('/expenses', firm.expense({ attachmentIds: [files[0].mediaId] }));
    await manager.post('/reports', firm.report({ photos: [{ id: files[2].mediaId }] }));
    await owner.patch(`/members/${manager.memberId}`, { role: 'field' });
    await owner.patch(`/projects/${firm.project.id}`, { assignedUserIds: [manager.user.id] });
    expect(await Promise.all(files.map((file) => statusOf(manager, file)))).toEqual([403, 403, 200]);
  });

  test('may follow its expense, from that expense’s sender alone', async () => {
    const { owner, manager, worker } = firm;
    const attachmentIds = [randomUUID(), randomUUID()];
    const { id } = await manager.post('/expenses', firm.expense({ attachmentIds, filesFollow: true }));
    expect(await owner.patch(`/expenses/${id}`, { attachmentIds })).toMatchObject({
      attachmentIds,
      attachments: [],
    });
    const bill = await manager.upload(pdf(), { id: attachmentIds[0] });
    await worker.upload(pdf(), { id: attachmentIds[1] });
    expect(await owner.get(`/expenses/${id}`)).toMatchObject({ attachmentIds, attachments: [bill] });
  });
});
