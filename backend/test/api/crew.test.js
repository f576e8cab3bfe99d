/** The crew list, and a report's crew lines through their whole life. */
import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from '@jest/globals';

import { editBetween } from '#rules';

import { addSite, buildFirm, foundCompany } from '../support/index.js';
import { expectRefusal, notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
let firm;
beforeAll(async () => {
  firm = await buildFirm(server.url);
});

/** A site of its own, with makers of names that no other test uses and of reports with a crew. */
async function newSite() {
  const site = await addSite(firm.owner, { assignedUserIds: [firm.worker.user.id] });
  const line = (workerName, fields) => ({
    id: randomUUID(),
    workerName,
    stageId: site.stages[0].id,
    hours: 8,
    ...fields,
  });
  return {
    ...firm,
    ...site,
    line,
    send: (crew, fields) => firm.worker.post('/reports', site.report({ crew, ...fields })),
    overview: () => overviewOf({ ...firm, ...site }),
  };
}
const newName = () => `Ștefan ${randomUUID()}`;
const listed = (rate) => firm.manager.post('/crew', { name: newName(), ...rate });
const timesheetOf = ({ id }) => firm.owner.get(`/timesheets/${id}`);
const edit = (person, report, fields) =>
  person.patch(`/reports/${report.id}`, { ...editBetween(report, fields), editId: randomUUID() });

describe('the crew list', () => {
  test('a name is listed once, whatever its case, accents or spacing, with one rate', async () => {
    const { manager, worker } = firm;
    const { id, name } = await listed({ hourlyRate: 20 });
    const sloppy = name.replace('Ștefan ', ' STEFAN   ');
    await expectRefusal(manager.post('/crew', { name: sloppy }), 422, 'name_taken', { field: 'name' });
    await expectRefusal(listed({ hourlyRate: 20, dayRate: 175 }), 422, 'two_rates');
    expect(await manager.patch(`/crew/${id}`, { dayRate: 175 })).toMatchObject({
      hourlyRate: null,
      dayRate: '175.00',
    });
    expect(await worker.all('/crew')).toContainEqual({ id, name });

    const { items } = await manager.get(`/audit-log?recordId=${id}`);
    expect(items).toMatchObject([
      { recordType: 'crew_member', label: name, projectId: null, projectName: null },
    ]);
  });

  test('a rate locks the currency for as long as it is stored', async () => {
    const owner = await foundCompany(server.url);
    const isLocked = async () => (await owner.get('/company')).currencyLocked;
    const { id } = await owner.post('/crew', { name: 'Ion' });
    expect(await isLocked()).toBe(false);
    await expectRefusal(
      owner.patch(`/crew/${id}`, { dayRate: 175, currency: 'GBP' }),
      422,
      'currency_changed',
    );
    await owner.patch(`/crew/${id}`, { dayRate: 175 });
    expect(await isLocked()).toBe(true);
    await owner.delete(`/crew/${id}`);
    expect(await isLocked()).toBe(false);
  });
});

describe('a crew line', () => {
  test('is a timesheet at once and only once, and a day rate is exact', async () => {
    const { line, worker, owner, report, overview } = await newSite();
    const [hourly, daily, half] = [
      await listed({ hourlyRate: '15.25' }),
      await listed({ dayRate: 175 }),
      await listed({ dayRate: 175 }),
    ];
    const crew = [
      line(hourly.name.toUpperCase(), { hours: 7.25 }),
      line(daily.name),
      line(half.name, { hours: 4, stageId: null }),
    ];
    const body = report({ crew });
    const sent = await worker.post('/reports', body);
    await worker.post('/reports', body);

    expect(await Promise.all(crew.map(timesheetOf))).toMatchObject([
      { cost: '132.68', reportId: sent.id, date: sent.date, taxPct: 20 },
      { wage: '175.00', cost: '210.00', dayRate: '175.00' },
      { wage: '87.50', cost: '105.00', stageId: null },
    ]);
    expect(await overview()).toMatchObject({ expenses: '447.68', unpricedHours: 0 });
    expect(await owner.get(`/reports/${sent.id}`)).toMatchObject({ crewCost: '447.68', costs: [] });
    expect(sent.crew).toMatchObject(crew);
    expect(JSON.stringify(sent)).not.toMatch(/rate|cost"|tax|priced|\d\.\d\d"/i);
    const unstaged = await owner.get(`/costs?projectId=${sent.projectId}&stageId=none`);
    expect(unstaged).toMatchObject({ items: [{ id: crew[2].id }], total: '105.00' });

    await worker.delete(`/reports/${sent.id}`);
    expect((await overview()).expenses).toBe('0.00');
  });

  test('keeps its rate and tax through edits, until it names someone else', async () => {
    const { line, send, worker, owner } = await newSite();
    const [ion, dan] = [await listed({ hourlyRate: 20 }), await listed({ hourlyRate: 30 })];
    const sent = await send([line(ion.name)]);
    await owner.patch(`/crew/${ion.id}`, { hourlyRate: 50 });
    await owner.patch('/company', { employerTaxPct: 50 });
    const [first] = sent.crew;

    await worker.patch(`/reports/${sent.id}`, { crew: [{ workerName: ion.name.toLowerCase(), hours: 10 }] });
    expect(await timesheetOf(first)).toMatchObject({ hourlyRate: '20.00', cost: '240.00' });
    await edit(worker, sent, { crew: [{ ...first, workerName: dan.name }] });
    expect(await timesheetOf(first)).toMatchObject({ hourlyRate: '30.00', taxPct: 20, cost: '360.00' });
    await owner.patch('/company', { employerTaxPct: 20 });
  });

  test('goes with its report to another day and site', async () => {
    const [here, there] = [await newSite(), await newSite()];
    const sent = await here.send([here.line((await listed({ dayRate: 100 })).name), here.line(newName())]);
    await edit(here.worker, sent, { projectId: there.project.id, date: '2026-03-02' });
    expect(await timesheetOf(sent.crew[0])).toMatchObject({ date: '2026-03-02', stageId: null });
    expect(await here.overview()).toMatchObject({ expenses: '0.00', unpricedHours: 0 });
    expect(await there.overview()).toMatchObject({ expenses: '120.00', unpricedHours: 8 });
  });

  test('is frozen on a finalized stage, and arrives late on the project', async () => {
    const { line, send, worker, owner, stages, overview } = await newSite();
    const { name } = await listed({ dayRate: 100 });
    const early = await send([line(name)]);
    await owner.post(`/stages/${stages[0].id}/finalize`, {});
    await owner.delete(`/stages/${stages[1].id}`);

    for (const fields of [{ crew: [] }, { crew: [{ ...early.crew[0], hours: 9 }] }, { date: '2026-03-02' }])
      await expectRefusal(edit(worker, early, fields), 422, 'stage_finalized', { field: 'crew' });
    await expectRefusal(worker.delete(`/reports/${early.id}`), 422, 'stage_finalized');
    await worker.patch(`/reports/${early.id}`, { notes: 'Still mine to write', crew: early.crew });

    const late = await send([line(name), line(name, { stageId: stages[1].id })]);
    expect(late.crew).toMatchObject([{ stageId: null }, { stageId: null }]);
    expect(late.notices).toMatchObject(
      stages.map((stage) => ({ code: 'cost_moved_to_project', stageName: stage.name })),
    );
    expect((await overview()).expenses).toBe('360.00');
    expect((await owner.get(`/stages/${stages[0].id}`)).spent).toBe('120.00');
  });

  test('is changed and deleted as a timesheet by the owner, and its report follows', async () => {
    const { line, send, worker, owner, manager } = await newSite();
    const sent = await send([
      line((await listed({ dayRate: 175 })).name, { stageId: null }),
      line(newName()),
    ]);
    const [paid, waiting] = sent.crew.map(({ id }) => `/timesheets/${id}`);
    const firstSent = new Date(Date.now() - 1000).toISOString();

    await expectRefusal(manager.patch(paid, { hours: 4 }), 403, 'not_author');
    await expectRefusal(owner.patch(paid, { date: '2026-03-02' }), 422, 'follows_report', { field: 'date' });
    // A form that knows of no day rate sends back the hourly one that it was shown.
    const whole = { hours: 4, hourlyRate: '21.88', date: sent.date, projectId: sent.projectId };
    expect((await owner.patch(paid, whole)).wage).toBe('87.50');
    expect(await owner.patch(paid, { hourlyRate: 25 })).toMatchObject({ wage: '100.00', dayRate: null });
    expect(await owner.patch(waiting, { hourlyRate: 10 })).toMatchObject({
      isUnpriced: false,
      wage: '80.00',
    });
    await owner.delete(waiting);

    const longer = editBetween(sent, { crew: sent.crew.map((each) => ({ ...each, hours: 9 })) });
    const resent = await worker.patch(`/reports/${sent.id}`, { ...longer, resentFrom: firstSent });
    expect(resent.crew).toMatchObject([{ hours: 4 }]);
    const met = await worker.patch(`/reports/${sent.id}`, longer);
    expect(met.replaced).toMatchObject([
      { field: 'crew.hours', value: 4 },
      { field: 'crew', value: null },
    ]);
    expect(JSON.stringify(met)).not.toMatch(/rate|tax|priced|\d\.\d\d"/i);
  });

  test('points out to managers a name that has hours elsewhere that day', async () => {
    const [here, there] = [await newSite(), await newSite()];
    const name = newName();
    await here.manager.post('/timesheets', there.timesheet({ workerName: name, hours: 6 }));
    const split = [here.line(name, { hours: 4 }), here.line(name, { hours: 4, stageId: here.stages[1].id })];
    const { id } = await here.send([...split, here.line(newName())]);

    const { crew } = await here.manager.get(`/reports/${id}`);
    expect(crew.map((each) => each.hoursElsewhere)).toEqual([6, 6, 0]);
    const told = await notificationsOf(here.manager, 'report_submitted');
    expect(told.find(({ targetId }) => targetId === id).repeatedNames).toEqual([name]);
  });

  test('the site’s last two days are offered again, the office’s sheets included', async () => {
    const { line, send, worker, manager, project, timesheet } = await newSite();
    await send([line('Old')], { date: '2026-03-01' });
    await manager.post('/timesheets', timesheet({ workerName: 'Office', date: '2026-03-02' }));
    await send([line('Zoe'), line('Abe')], { date: '2026-03-05' });
    const { items } = await worker.get(`/projects/${project.id}/crew`);
    expect(items.map(({ workerName }) => workerName)).toEqual(['Zoe', 'Abe', 'Office']);
  });
});

describe('hours with no rate', () => {
  test('cost nothing until a rate prices them on every site, as one logged step', async () => {
    const [here, there] = [await newSite(), await newSite()];
    const { manager } = firm;
    const name = newName();
    await here.send([here.line(name, { hours: 7.5 })], { date: '2026-03-02' });
    await there.send([there.line(name.toLowerCase())]);
    await manager.post(`/stages/${there.stages[0].id}/finalize`, {});
    expect(await here.overview()).toMatchObject({ expenses: '0.00', unpricedHours: 7.5 });
    expect(await manager.all('/crew/unpriced')).toContainEqual({ name, hours: 15.5, since: '2026-03-02' });

    const { id } = await manager.post('/crew', { name, hourlyRate: 10 });
    await manager.patch(`/crew/${id}`, { hourlyRate: 99 });
    expect(await here.overview()).toMatchObject({ expenses: '90.00', unpricedHours: 0 });
    expect(await there.overview()).toMatchObject({ expenses: '96.00', unpricedHours: 0 });
    expect((await manager.get(`/stages/${there.stages[0].id}`)).spent).toBe('0.00');

    const pricing = async (query) =>
      (await manager.all(`/audit-log?${query}`)).filter(({ action }) => action === 'priced');
    expect(await pricing(`recordId=${id}`)).toMatchObject([{ label: name, effects: { expenses: '186.00' } }]);
    expect(await pricing(`projectId=${here.project.id}`)).toMatchObject([{ effects: { expenses: '90.00' } }]);
  });

  test('follow a renaming, and a report that still has the former name is priced', async () => {
    const { line, send, manager, overview } = await newSite();
    const [member, name] = [await listed(), newName()];
    const before = await send([line(member.name)]);
    await manager.patch(`/crew/${member.id}`, { name });
    expect(await timesheetOf(before.crew[0])).toMatchObject({ workerName: name, isUnpriced: true });
    await manager.patch(`/crew/${member.id}`, { dayRate: 100 });
    expect((await send([line(member.name)])).crew).toMatchObject([{ workerName: name }]);
    expect(await overview()).toMatchObject({ expenses: '240.00', unpricedHours: 0 });
  });

  test('a rate of 0 is a rate', async () => {
    const { line, send, overview } = await newSite();
    await send([line((await listed({ hourlyRate: 0 })).name)]);
    expect((await overview()).unpricedHours).toBe(0);
  });
});

test('the office books a day rate too, and needs a rate and a stage', async () => {
  const { manager, timesheet } = await newSite();
  const { id, projectId, stageId, date } = timesheet();
  const workers = [{ id, workerName: newName(), hours: 4, dayRate: 175 }];
  const { items } = await manager.post('/timesheets/crew', { projectId, stageId, date, workers });
  expect(items).toMatchObject([{ wage: '87.50', hourlyRate: '21.88', isUnpriced: false }]);
  await expectRefusal(manager.post('/timesheets', timesheet({ hourlyRate: null })), 422, 'required', {
    field: 'hourlyRate',
  });
  await expectRefusal(manager.patch(`/timesheets/${id}`, { stageId: null }), 422, 'required', {
    field: 'stageId',
  });
});
