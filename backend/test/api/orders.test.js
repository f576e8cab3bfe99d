/** Orders and subcontracts, change orders, and a manager's own figure for a stage. */
import { beforeEach, describe, expect, test } from '@jest/globals';

import { buildFirm, pdf, today } from '../support/index.js';
import { expectRefusal, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();
let firm;
let owner;
let manager;
let footings;
beforeEach(async () => {
  firm = await buildFirm(server.url);
  ({ owner, manager } = firm);
  footings = `/stages/${firm.stages[0].id}`;
});
const report = (date, stageId, newPct) =>
  firm.worker.post('/reports', firm.report({ date, progress: [{ stageId, newPct }] }));

describe('an order', () => {
  let order;
  let route;
  const bill = (amount, more) =>
    manager.post('/expenses', firm.expense({ amount, commitmentId: order.id, ...more }));
  const standing = async () => {
    const [{ billed, open }, { committed }] = [await owner.get(route), await owner.get(footings)];
    expect([committed, (await overviewOf(firm)).committed]).toEqual([open, open]);
    return [billed, open];
  };
  beforeEach(async () => {
    const quote = await manager.upload(pdf());
    order = await manager.post(
      '/commitments',
      firm.commitment({ amount: 9000, attachmentIds: [quote.mediaId] }),
    );
    route = `/commitments/${order.id}`;
  });

  test('is no expense and raises no alert, and its quote is for managers', async () => {
    expect(await owner.get('/dashboard')).toMatchObject({ totals: { expenses: '0.00' }, alerts: [] });
    expect(await standing()).toEqual(['0.00', '9000.00']);
    await expectRefusal(firm.worker.get(order.attachments[0].fullUrl), 403, 'forbidden');
  });

  test('is drawn down by its bills, to no less than 0, and up again by refunds, edits and deletions', async () => {
    const first = await bill(4000);
    const second = await bill(6000);
    expect(await standing()).toEqual(['10000.00', '0.00']);
    await bill(1500, { isRefund: true });
    expect(await standing()).toEqual(['8500.00', '500.00']);
    await manager.patch(`/expenses/${first.id}`, { stageId: firm.stages[1].id });
    await manager.delete(`/expenses/${second.id}`);
    expect(await standing()).toEqual(['-1500.00', '10500.00']);
    expect(await owner.all(`/expenses?commitmentId=${order.id}`)).toMatchObject([{ isRefund: true }]);
  });

  test('takes bills of its own stage only, and keeps that stage while it has any', async () => {
    const stageId = firm.stages[1].id;
    await expectRefusal(bill(1, { stageId }), 422, 'unknown_commitment');
    const { id } = await bill(1);
    await expectRefusal(manager.patch(route, { stageId }), 422, 'commitment_has_bills');
    await manager.delete(route);
    expect(await owner.get(`/expenses/${id}`)).toMatchObject({ commitmentId: null, amount: '1.00' });
    expect((await overviewOf(firm)).committed).toBe('0.00');
  });

  test('is closed by any manager, but repriced only by its author or the owner', async () => {
    const owners = `/commitments/${(await owner.post('/commitments', firm.commitment())).id}`;
    await expectRefusal(manager.patch(owners, { amount: 1 }), 403, 'not_author');
    expect(await manager.patch(owners, { status: 'closed' })).toMatchObject({ open: '0.00' });
    expect(await owner.all('/audit-log')).toMatchObject([
      { recordType: 'commitment', effects: { committed: '-5000.00' } },
    ]);
  });

  test('is closed by finalizing its stage, and open again if that was a mistake', async () => {
    await manager.post('/commitments', firm.commitment({ status: 'closed' }));
    await manager.post(`${footings}/finalize`);
    expect(await standing()).toEqual(['0.00', '0.00']);
    await expectRefusal(manager.patch(route, { status: 'open' }), 422, 'stage_finalized');
    await owner.post(`${footings}/reopen`, { mistake: true });
    expect(await standing()).toEqual(['0.00', '9000.00']);
    await expectRefusal(owner.delete(footings), 422, 'stage_has_records');
  });
});

describe('a change order', () => {
  const contractOf = async (path) => {
    const { contractValue, budget } = await owner.get(path);
    return [contractValue, budget];
  };
  const months = async () =>
    (await owner.get('/dashboard')).history.map(({ month, productionValue }) => [month, productionValue]);

  test('for extra work gets a stage with no value, which its approval prices from that day on', async () => {
    const project = `/projects/${firm.project.id}`;
    const { id, stageId } = await manager.post('/change-orders', firm.changeOrder({ date: '2026-01-05' }));
    expect(await firm.worker.get(`/stages/${stageId}`)).toMatchObject({
      name: 'Porch',
      order: 3,
      progressPct: 0,
    });
    await report('2026-01-10', stageId, 50);
    expect([await months(), await contractOf(project)]).toEqual([[], ['100000.00', '80000.00']]);

    for (let taps = 0; taps < 2; taps++)
      await owner.patch(`/change-orders/${id}`, { status: 'approved', approvedOn: '2026-02-03' });
    await report('2026-03-10', stageId, 75);
    expect(await months()).toEqual([
      ['2026-02', '4000.00'],
      ['2026-03', '2000.00'],
    ]);
    expect([await contractOf(project), await contractOf(`/stages/${stageId}`)]).toEqual([
      ['108000.00', '86000.00'],
      ['8000.00', '6000.00'],
    ]);
    const february = await owner.get(
      `/dashboard/breakdown?month=2026-02&projectId=${firm.project.id}&stageId=${stageId}`,
    );
    expect(february.progress).toMatchObject([{ changeTitle: 'Porch', productionValue: '4000.00' }]);

    expect(await manager.patch(`/change-orders/${id}`, { status: 'pending' })).toMatchObject({
      approvedOn: null,
    });
    expect([await months(), await contractOf(project)]).toEqual([[], ['100000.00', '80000.00']]);
    expect((await owner.all('/audit-log')).map(({ effects }) => effects)).toEqual([
      { productionValue: '-6000.00', contractValue: '-8000.00', budget: '-6000.00' },
      { productionValue: '4000.00', contractValue: '8000.00', budget: '6000.00' },
    ]);
  });

  test('that reprices a stage moves no earlier month, and deleting it undoes exactly that', async () => {
    const stageId = firm.stages[0].id;
    await report('2025-11-10', stageId, 40);
    const order = await manager.post(
      '/change-orders',
      firm.changeOrder({ stageId, price: -2000, cost: -1000, status: 'approved' }),
    );
    expect(order).toMatchObject({ price: '-2000.00', approvedOn: today(), hasOwnStage: false });
    expect(await months()).toEqual([
      ['2025-11', '4000.00'],
      [today().slice(0, 7), '-800.00'],
    ]);
    expect(await owner.all('/audit-log')).toMatchObject([
      { action: 'approved', effects: { productionValue: '-800.00' } },
    ]);

    await manager.delete(`/change-orders/${order.id}`);
    expect([await months(), await contractOf(footings)]).toEqual([
      [['2025-11', '4000.00']],
      ['10000.00', '8000.00'],
    ]);
  });

  test('never takes a stage below 0 on any day, or below what is billed, or moves a finalized one', async () => {
    const approve = (fields) =>
      manager.post(
        '/change-orders',
        firm.changeOrder({ stageId: firm.stages[0].id, status: 'approved', ...fields }),
      );
    await expectRefusal(approve({ price: '-10000.01' }), 422, 'change_below_zero', { field: 'price' });
    await expectRefusal(approve({ cost: '-8000.01' }), 422, 'change_below_zero', { field: 'cost' });
    const route = `/change-orders/${(await approve()).id}`;
    await expectRefusal(approve({ price: -12_000, approvedOn: '2026-01-01' }), 422, 'change_below_zero');
    await expectRefusal(manager.patch(footings, { contractValue: 7000 }), 422, 'change_below_zero');

    await manager.post('/invoices', firm.invoice({ amount: 15_000 }));
    await expectRefusal(manager.delete(route), 422, 'change_below_billed', {
      details: { billed: '15000.00' },
    });
    await manager.post(`${footings}/finalize`);
    for (const changes of [{ price: 9000 }, { approvedOn: '2026-01-01' }])
      await expectRefusal(manager.patch(route, changes), 422, 'stage_finalized');
    await manager.patch(route, { title: 'Wider footings' });
  });

  test('keeps a typed budget or contract value from falling below what it added', async () => {
    const { stageId } = await manager.post('/change-orders', firm.changeOrder({ status: 'approved' }));
    for (const path of [`/stages/${stageId}`, `/projects/${firm.project.id}`]) {
      for (const [field, least] of Object.entries({ contractValue: 8000, budget: 6000 })) {
        await expectRefusal(manager.patch(path, { [field]: least - 1 }), 422, 'change_below_zero', { field });
        await manager.patch(path, { [field]: least });
      }
    }
  });

  test('has each change of its status logged, once', async () => {
    const { id } = await manager.post('/change-orders', firm.changeOrder());
    for (const status of ['rejected', 'rejected', 'approved', 'pending'])
      await manager.patch(`/change-orders/${id}`, { status });
    const actions = (await owner.all('/audit-log')).map(({ action }) => action);
    expect(actions).toEqual(['reopened', 'approved', 'rejected']);
  });

  test('names its own stage, and takes it along unless something is on it', async () => {
    const stageNames = async () => (await owner.all('/stages')).map(({ name }) => name).slice(2);
    const orders = [];
    for (const title of ['Porch', 'Patio'])
      orders.push(await manager.post('/change-orders', firm.changeOrder({ title, status: 'approved' })));
    await manager.patch(`/change-orders/${orders[1].id}`, { title: 'Terrace' });
    await manager.post('/expenses', firm.expense({ stageId: orders[1].stageId }));
    for (const { id } of orders) await manager.delete(`/change-orders/${id}`);
    expect(await stageNames()).toEqual(['Terrace']);
  });
});

test('a manager’s own figure for an open stage carries their name and day, until it is cleared', async () => {
  const given = { expectedCost: '9500.00', expectedByName: 'Max Manager', expectedOn: today() };
  await manager.patch(footings, { expectedCost: 9500 });
  expect(await owner.patch(footings, { name: 'Footings' })).toMatchObject(given);
  expect(await owner.patch(footings, { expectedCost: 9500 })).toMatchObject({ expectedByName: 'Olga Owner' });
  expect(await owner.patch(footings, { expectedCost: null })).toMatchObject({
    expectedByName: null,
    expectedOn: null,
  });
  await owner.post(`${footings}/finalize`);
  await expectRefusal(manager.patch(footings, { expectedCost: 1 }), 422, 'stage_finalized');
});
