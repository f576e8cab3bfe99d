/** Money as people enter it and look for it: repeats, invoice numbers, searches, the currency and the largest totals. */
import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from '@jest/globals';

import { addSite, buildFirm, foundCompany, today } from '../support/index.js';
import { expectRefusal, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();

describe('a search', () => {
  let firm;
  beforeAll(async () => {
    firm = await buildFirm(server.url);
    const expenses = [
      { supplier: 'O’Hara', amount: '4312.50' },
      { supplier: 'Łódź Stal', amount: '85.55', isRefund: true },
      { supplier: 'Gros Œuvre', amount: '85.55' },
      { supplier: 'Depot 4', description: '312 bricks', amount: '1.00' },
    ];
    for (const expense of expenses) await firm.owner.post('/expenses', firm.expense(expense));
  });

  test.each([
    ...[
      '4312.5',
      '4,312.50',
      '€4,312.50',
      '4.312,50',
      '4.312,50 €',
      '4\u202f312,50\u00a0€',
      'EUR 4’312.50',
    ].map((q) => [q, ['O’Hara']]),
    ["o'hara 4 312,50", ['O’Hara']],
    ...['-85.55', '−€85.55', '€-85,55', '-85,55 €', 'lodz'].map((q) => [q, ['Łódź Stal']]),
    ['85.55', ['Gros Œuvre', 'Łódź Stal']],
    ['oeuvre', ['Gros Œuvre']],
    ['4 312', ['Depot 4']],
    ['$4,312.50', []],
  ])('for %s finds %j', async (q, titles) => {
    const found = await firm.owner.all(`/costs?q=${encodeURIComponent(q)}`);
    expect(found.map((cost) => cost.title).sort()).toEqual(titles);
  });
});

test('a name is confirmed with either apostrophe', async () => {
  const { owner, project } = await buildFirm(server.url, { name: 'O’Hara' });
  expect((await owner.send('DELETE', `/projects/${project.id}?confirmName=O'Hara`)).status).toBe(204);
});

describe('asked to', () => {
  test('the server questions a supplier’s invoice that is there already, but never a repeat of itself', async () => {
    const { manager, expense } = await buildFirm(server.url);
    const first = expense({ supplier: 'O’Hara', invoiceNo: 'FV 12', askIfRepeated: true });
    for (let tries = 0; tries < 2; tries++) await manager.post('/expenses', first);
    await manager.patch(`/expenses/${first.id}`, { ...first, amount: 90 });

    const second = expense({ supplier: "o'hara", invoiceNo: 'fv12' });
    await expectRefusal(
      manager.post('/expenses', { ...second, askIfRepeated: true }),
      409,
      'invoice_repeated',
      {
        details: {
          supplier: 'O’Hara',
          invoiceNo: 'FV 12',
          date: today(),
          amount: '90.00',
          projectName: 'Mill Lane',
        },
      },
    );
    await manager.post('/expenses', second);
    expect(await manager.all('/expenses')).toHaveLength(2);
  });

  test('the server questions a name that has hours that day, but not a correction of them', async () => {
    const { manager, timesheet } = await buildFirm(server.url);
    const crew = () => ({
      ...timesheet({ askIfRepeated: true }),
      workers: [timesheet({ hours: 5 }), timesheet({ hours: 3 })],
    });
    const sheet = crew();
    for (let tries = 0; tries < 2; tries++) await manager.post('/timesheets/crew', sheet);
    await expectRefusal(manager.post('/timesheets/crew', crew()), 409, 'hours_repeated', {
      details: { items: [{ workerName: 'Ion Mason', booked: 8, total: 16 }] },
    });

    const correct = (hours) =>
      manager.patch(`/timesheets/${sheet.workers[0].id}`, { hours, askIfRepeated: true });
    await correct(6);
    await expectRefusal(correct(22), 409, 'hours_repeated');
  });
});

describe('an invoice', () => {
  test('can be lowered whatever its stage is now worth, and is for 0.00 only as a draft', async () => {
    const { owner, stages, invoice } = await buildFirm(server.url);
    const route = `/invoices/${(await owner.post('/invoices', invoice({ amount: 9000 }))).id}`;
    await owner.patch(`/stages/${stages[0].id}`, { contractValue: 100 });
    await owner.patch(route, { amount: 8000, number: 'A-7' });
    await expectRefusal(owner.patch(route, { amount: 8001 }), 422, 'invoice_over_contract');
    await expectRefusal(owner.patch(route, { amount: 0 }), 422, 'invoice_empty');
    await owner.patch(route, { amount: 0, status: 'draft' });
    await expectRefusal(owner.patch(route, { status: 'sent' }), 422, 'invoice_empty');
  });

  test('that has left draft never has its number offered again, and the count follows the year', async () => {
    const { owner, invoice } = await buildFirm(server.url);
    const nextOn = async (date) => (await owner.get(`/invoices/next-number?date=${date}`)).number;
    const makeAndDelete = async (fields) =>
      owner.delete(
        `/invoices/${(await owner.post('/invoices', invoice({ date: '2026-12-20', ...fields }))).id}`,
      );
    await makeAndDelete({ number: '40/2026' });
    await makeAndDelete({ status: 'draft' });
    expect(await nextOn('2026-12-21')).toBe('41/2026');
    await makeAndDelete({ status: 'paid' });
    expect((await owner.post('/invoices', invoice({ date: '2027-01-04' }))).number).toBe('1/2027');
    expect([await nextOn('2027-01-05'), await nextOn('2026-12-30')]).toEqual(['2/2027', '42/2026']);
  });
});

describe('the currency', () => {
  const UNPRICED = { contractValue: 0, budget: 0, stages: [{}] };
  const isLocked = async (owner) => (await owner.get('/company')).currencyLocked;

  test('unlocks with the last amount, however that goes', async () => {
    const owner = await foundCompany(server.url);
    const { project, stages, expense } = await addSite(owner, UNPRICED);
    const { id } = await owner.post('/expenses', expense());
    await owner.patch(`/stages/${stages[0].id}`, { budget: 5 });
    await owner.delete(`/expenses/${id}`);
    expect(await isLocked(owner)).toBe(true);
    await owner.patch(`/stages/${stages[0].id}`, { budget: 0 });
    expect(await isLocked(owner)).toBe(false);

    await owner.post('/expenses', expense());
    await owner.delete(`/projects/${project.id}?confirmName=Mill Lane`);
    await owner.patch('/company', { currency: 'RON' });
    expect((await owner.all('/audit-log'))[0]).toMatchObject({
      currency: 'EUR',
      effects: { expenses: '-100.00' },
    });
  });

  test('in which an amount was typed must still be the company’s', async () => {
    const owner = await foundCompany(server.url, { currency: 'RON' });
    const { project, expense, timesheet } = await addSite(owner, UNPRICED);
    const currency = 'EUR';
    await expectRefusal(owner.post('/expenses', expense({ currency })), 422, 'currency_changed');
    await expectRefusal(
      owner.post('/timesheets/crew', { ...timesheet({ currency }), workers: [timesheet()] }),
      422,
      'currency_changed',
    );
    await expectRefusal(
      owner.patch(`/projects/${project.id}`, { currency, budget: 10_000 }),
      422,
      'currency_changed',
    );
    await owner.patch(`/projects/${project.id}`, { currency, name: 'No amount' });
  });
});

test('a write that would take a total too far to stay exact is refused whole', async () => {
  const firm = await buildFirm(server.url);
  const shift = () => ({ id: randomUUID(), workerName: 'Ion', hours: 24, hourlyRate: '999999999.99' });
  const book = () =>
    firm.owner.post('/timesheets/crew', { ...firm.timesheet(), workers: Array.from({ length: 20 }, shift) });
  await book();
  await expectRefusal(book(), 422, 'totals_too_large', { details: { max: '999999999999.99' } });
  expect((await overviewOf(firm)).expenses).toBe('575999999994.20');
});
