/** Expenses, timesheets, budget alerts and invoices. */
import { describe, expect, test } from '@jest/globals';

import { addSite, buildFirm } from '../support/index.js';
import { expectRefusal, notificationsOf, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();

describe('costs', () => {
  test('add up the rounded records, less refunds', async () => {
    const firm = await buildFirm(server.url);
    const { owner, expense, timesheet } = firm;
    for (let days = 0; days < 2; days++) {
      const saved = await owner.post(
        '/timesheets',
        timesheet({ hours: '7.25', hourlyRate: 15.25, cost: '1.00', taxPct: 0 }),
      );
      expect(saved).toMatchObject({ hours: 7.25, taxPct: 20, wage: '110.56', tax: '22.12', cost: '132.68' });
    }
    await owner.post('/expenses', expense({ amount: 0.1 }));
    const refund = await owner.post('/expenses', expense({ amount: '300', isRefund: true }));
    expect(await overviewOf(firm)).toMatchObject({ expenses: '-34.54', netProfit: '34.54' });
    expect(await owner.patch(`/expenses/${refund.id}`, { supplier: 'Depot' })).toEqual({
      ...refund,
      supplier: 'Depot',
    });
    await expectRefusal(owner.post('/expenses', expense({ amount: -5 })), 422, 'amount_negative', {
      field: 'amount',
    });
  });

  test('of a timesheet keep the tax rate it was first saved with', async () => {
    const { owner, timesheet } = await buildFirm(server.url);
    const { id, cost } = await owner.post('/timesheets', timesheet());
    await owner.patch('/company', { employerTaxPct: 50 });
    const edited = await owner.patch(`/timesheets/${id}`, { hours: 22 / 3 });
    expect([cost, edited]).toMatchObject(['240.00', { hours: 7.3333, taxPct: 20, cost: '220.00' }]);
    expect(await owner.post('/timesheets', timesheet())).toMatchObject({ taxPct: 50, cost: '300.00' });
  });

  test('are listed by kind, project and stage, newest first, with none missed between pages', async () => {
    const { owner, project, stages, expense, timesheet } = await buildFirm(server.url);
    const dates = ['2026-01-02', '2026-01-03', '2026-01-02', '2026-01-01', '2026-01-02'];
    for (const date of dates) await owner.post('/expenses', expense({ date, category: 'labour' }));
    const { id } = await owner.post('/timesheets', timesheet());
    await owner.post('/expenses', (await addSite(owner)).expense());

    const listed = await owner.all(`/expenses?projectId=${project.id}&limit=2`);
    expect(listed.map((item) => item.date)).toEqual(dates.sort().reverse());
    expect(new Set(listed.map((item) => item.id)).size).toBe(5);
    expect(await owner.all('/timesheets')).toMatchObject([{ id }]);
    expect(await owner.all(`/expenses?stageId=${stages[1].id}`)).toEqual([]);
    await expectRefusal(owner.delete(`/expenses/${id}`), 404, 'not_found');
  });
});

describe('a budget alert', () => {
  const SITE = { budget: 0, stages: [{ budget: 1000 }, { budget: 0 }] };
  const levelsOf = async (person) =>
    (await notificationsOf(person, 'budget_alert')).map((alert) => alert.level).reverse();

  test('fires once on reaching 80% and once on 100%, for every manager and with no amount', async () => {
    const { owner, manager, worker, stages, expense, report } = await buildFirm(server.url, SITE);
    await owner.post('/expenses', expense({ amount: '799.99' }));
    await owner.post('/expenses', expense({ amount: 5000, stageId: stages[1].id }));
    expect(await levelsOf(owner)).toEqual([]);
    await worker.post(
      '/reports',
      report({ costs: [{ stageId: stages[0].id, description: 'Nail', amount: '0.01' }] }),
    );
    for (const amount of [100, 100, 100]) await owner.post('/expenses', expense({ amount }));

    expect([await levelsOf(owner), await levelsOf(manager), await levelsOf(worker)]).toEqual([
      [80, 100],
      [80, 100],
      [],
    ]);
    const [alert] = await notificationsOf(owner, 'budget_alert');
    expect(alert).toMatchObject({ targetId: stages[0].id, stageId: stages[0].id, projectName: 'Mill Lane' });
    expect(JSON.stringify(alert)).not.toMatch(/\d\.\d\d"/);
  });

  test('past both levels at once is one, and is cleared and armed again below a level', async () => {
    const { owner, stages, expense } = await buildFirm(server.url, SITE);
    const { id } = await owner.post('/expenses', expense({ amount: 1200 }));
    const active = [];
    for (const amount of [900, 1000, 100, 850]) {
      await owner.patch(`/expenses/${id}`, { amount });
      active.push((await owner.get(`/stages/${stages[0].id}`)).alertLevel);
    }
    expect(active).toEqual([80, 100, 0, 80]);
    expect(await levelsOf(owner)).toEqual([100, 100, 80]);
  });

  test('follows a budget edit, and stays quiet when a cost only moves within the project', async () => {
    const { owner, project, stages, expense } = await buildFirm(server.url, SITE);
    const { id } = await owner.post('/expenses', expense({ amount: 500 }));
    await owner.patch(`/stages/${stages[0].id}`, { budget: 500 });
    await owner.patch(`/projects/${project.id}`, { budget: 600 });
    await owner.patch(`/expenses/${id}`, { stageId: stages[1].id });
    expect(await notificationsOf(owner, 'budget_alert')).toMatchObject([
      { level: 80, targetId: project.id, stageId: null },
      { level: 100, targetId: stages[0].id },
    ]);
  });
});

describe('an invoice', () => {
  const SITE = { stages: [{ contractValue: 5000 }, { contractValue: 5000 }] };
  const overCap = (request, max) =>
    expectRefusal(request, 422, 'invoice_over_contract', { field: 'amount', details: { max } });

  test('is capped on create, on edit and on leaving draft, and a draft reserves nothing', async () => {
    const { owner, stages, invoice } = await buildFirm(server.url, SITE);
    const draft = await owner.post('/invoices', invoice({ amount: 4000, status: 'draft' }));
    const sent = await owner.post('/invoices', invoice({ amount: 3000 }));
    await overCap(owner.post('/invoices', invoice({ amount: 2500 })), '2000.00');
    await overCap(owner.patch(`/invoices/${draft.id}`, { status: 'sent' }), '2000.00');
    await overCap(owner.patch(`/invoices/${sent.id}`, { amount: '5000.01' }), '5000.00');

    await owner.post('/invoices', invoice({ amount: 2500, stageId: stages[1].id }));
    await overCap(owner.patch(`/invoices/${sent.id}`, { stageId: stages[1].id }), '2500.00');
    await owner.patch(`/invoices/${sent.id}`, { amount: 5000 });
    expect(await owner.get(`/stages/${stages[0].id}`)).toMatchObject({ billed: '5000.00' });
  });

  test('can be marked paid by any manager, even after the contract value has fallen', async () => {
    const firm = await buildFirm(server.url, SITE);
    const sent = await firm.owner.post('/invoices', firm.invoice());
    await firm.owner.patch(`/stages/${sent.stageId}`, { contractValue: 10 });
    expect(await overviewOf(firm)).toMatchObject({ billed: '1000.00', unpaid: '1000.00' });
    await firm.manager.patch(`/invoices/${sent.id}`, { ...sent, status: 'paid' });
    expect(await overviewOf(firm)).toMatchObject({ billed: '1000.00', unpaid: '0.00' });
  });

  test('has a number that is unique in its company, and the next follows its pattern', async () => {
    const [{ owner, invoice }, neighbour] = [await buildFirm(server.url), await buildFirm(server.url)];
    for (const number of ['F-010', 'F-009']) await owner.post('/invoices', invoice({ number }));
    await expectRefusal(owner.post('/invoices', invoice({ number: ' f-009' })), 422, 'invoice_number_taken');
    await neighbour.owner.post('/invoices', neighbour.invoice({ number: 'F-009' }));
    expect(await owner.post('/invoices', invoice())).toMatchObject({ number: 'F-011' });
  });

  test('ahead of the work is floored per stage and per project', async () => {
    const firm = await buildFirm(server.url, SITE);
    const { owner, stages } = firm;
    await owner.post('/reports', firm.report({ progress: [{ stageId: stages[1].id, newPct: 60 }] }));
    await owner.post('/invoices', firm.invoice());
    expect(await owner.all('/stages')).toMatchObject([
      { unbilled: '0.00', overbilled: '1000.00' },
      { unbilled: '3000.00', overbilled: '0.00' },
    ]);
    expect(await overviewOf(firm)).toMatchObject({ unbilled: '2000.00', overbilled: '0.00' });
  });
});
