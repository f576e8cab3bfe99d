/** Month end: its figures, what may not move them, and its workbook. */
import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from '@jest/globals';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { sumOf, toCents } from '#rules';

import { addSite, buildFirm, foundCompany } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

const server = serverForTests();
const FORMULA = '=HYPERLINK("http://example.test","x")';

let firm;
let small;
const monthEnd = (month = '2026-03') => firm.manager.get(`/month-end?month=${month}`);

beforeAll(async () => {
  const priced = { contractValue: '3200000.00', budget: '2800000.00' };
  firm = await buildFirm(server.url, {
    ...priced,
    client: 'constructor',
    stages: [{ name: 'Shell', ...priced }],
  });
  const { owner, stages } = firm;
  const progress = (site, date, newPct, more) =>
    owner.post(
      '/reports',
      site.report({ date, progress: [{ stageId: site.stages[0].id, newPct }], ...more }),
    );

  await progress(firm, '2026-02-28', 50);
  await progress(firm, '2026-03-31', 70, {
    costs: [{ description: 'Sand_x0041_', amount: '0.10' }],
    crew: [{ workerName: 'Newcomer', stageId: stages[0].id, hours: 4 }],
  });
  const bill = (date, number, amount, more) =>
    owner.post('/invoices', firm.invoice({ date, number, amount, ...more }));
  const { id: invoiceId } = await bill('2026-02-10', '0041', '1000500.00');
  await bill('2026-03-05', 'C1', '500.00', { kind: 'credit', creditsInvoiceId: invoiceId });
  await bill('2026-03-06', 'D1', '9000.00', { kind: 'deposit', stageId: null, vatPct: 20 });
  for (const date of ['2026-02-20', '2026-03-20'])
    await owner.post('/payments', { invoiceId, date, amount: '700.00' });
  await owner.post('/invoices', firm.invoice({ date: '2026-03-31', number: '0042', amount: '1400000.00' }));
  await owner.post('/invoices', firm.invoice({ date: '2026-03-15', number: '0043', status: 'draft' }));
  await owner.post('/expenses', firm.expense({ date: '2026-02-01', amount: '900000.00' }));
  await owner.post(
    '/expenses',
    firm.expense({ date: '2026-03-01', amount: '1234.56', supplier: FORMULA, invoiceNo: '007' }),
  );
  await owner.post('/expenses', firm.expense({ date: '2026-03-02', amount: '34.56', isRefund: true }));

  small = await addSite(owner, { name: 'Porch' });
  await progress(small, '2026-03-10', 50);
  for (const [site, date, workerName, hours] of [
    [firm, '2026-03-03', 'Ștefan Pop', 8],
    [small, '2026-03-04', 'stefan  pop', 2.5],
    [small, '2026-02-27', 'Ștefan Pop', 8],
  ])
    await owner.post('/timesheets', site.timesheet({ date, workerName, hours }));
});

test('a job of 3,200,000 at 70% with 2,400,000 billed has 2,240,000 done and is 160,000 overbilled', async () => {
  const { projects, totals } = await monthEnd();
  expect(projects[0]).toEqual({
    id: firm.project.id,
    name: 'Mill Lane',
    client: 'constructor',
    contractValue: '3200000.00',
    productionValue: '2240000.00',
    expenses: '901440.10',
    billed: '2400000.00',
    unbilled: '0.00',
    overbilled: '160000.00',
    inMonth: { productionValue: '640000.00', expenses: '1440.10', billed: '1399500.00' },
  });
  // One job's overbilling hides none of another's unbilled work.
  expect(totals).toMatchObject({ contractValue: '3300000.00', unbilled: '5000.00', overbilled: '160000.00' });
});

test('each person’s hours in the month are one line, however the name was typed', async () => {
  expect(await monthEnd()).toMatchObject({
    hours: [
      { workerName: 'Newcomer', hours: 4, unpricedHours: 4, cost: '0.00' },
      { workerName: 'Ștefan Pop', hours: 10.5, unpricedHours: 0, cost: '315.00' },
    ],
    hoursTotal: { hours: 14.5, unpricedHours: 4, cost: '315.00' },
  });
});

test('a month before any job is empty, and one that is no month is refused', async () => {
  expect(await monthEnd('2024-12')).toMatchObject({ projects: [], hours: [], totals: { expenses: '0.00' } });
  await expectRefusal(monthEnd('2026-13'), 422, 'date_invalid', { field: 'month' });
  await expectRefusal(firm.manager.get('/month-end.xlsx'), 422, 'required', { field: 'month' });
});

describe('the workbook', () => {
  let bytes;
  let sheets;
  const recordsOf = ([head, ...rows]) =>
    rows.map((row) => Object.fromEntries(head.map((title, at) => [title, row[at]])));
  const centsIn = (records, title) => sumOf(records, (record) => toCents(record[title]));
  beforeAll(async () => {
    bytes = await firm.manager.get('/month-end.xlsx?month=2026-03');
    sheets = Object.fromEntries((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));
  });

  test('adds up to the dashboard’s figures', async () => {
    const { totals, months, billing } = await firm.manager.get('/dashboard?today=2026-03-31');
    const projects = recordsOf(sheets.Projects.slice(1));
    const total = projects.pop();
    for (const [title, amount] of Object.entries({
      'Production value': totals.productionValue,
      Expenses: totals.expenses,
      Billed: billing.billed,
      Unbilled: billing.unbilled,
      Overbilled: billing.overbilled,
      'Production value in the month': months.at(-1).productionValue,
      'Expenses in the month': months.at(-1).expenses,
    }))
      expect([title, centsIn(projects, title), total[title]]).toEqual([
        title,
        toCents(amount),
        Number(amount),
      ]);
    expect(centsIn(recordsOf(sheets.Costs), 'Amount')).toBe(toCents(months.at(-1).expenses));
    expect(sheets.Hours.at(-1)).toEqual(['Total', 14.5, 315, 4]);
  });

  test('lists the month’s invoices, credit notes and payments, and no draft', () => {
    const invoices = recordsOf(sheets.Invoices);
    expect(invoices).toMatchObject([
      {
        'Invoice number': 'C1',
        Type: 'Credit note',
        'Corrects invoice': '0041',
        Billed: -500,
        'Amount due': -500,
      },
      {
        'Invoice number': 'D1',
        Type: 'Deposit',
        Billed: 0,
        'Without VAT': 9000,
        VAT: 1800,
        'Amount due': 10_800,
      },
      { 'Invoice number': '0042', Type: 'Invoice', Date: new Date('2026-03-31'), Billed: 1_400_000 },
    ]);
    expect(sheets.Payments.slice(1)).toEqual([
      [new Date('2026-03-20'), '0041', 'Mill Lane', 'constructor', 700, 'EUR'],
    ]);
  });

  test('holds numbers as numbers, days as dates, and whatever was typed as that text', () => {
    const costs = recordsOf(sheets.Costs);
    expect(costs.slice(0, 2)).toMatchObject([
      {
        Date: new Date('2026-03-01'),
        Amount: 1234.56,
        'Supplier or worker': FORMULA,
        'Invoice number': '007',
      },
      { Amount: -34.56 },
    ]);
    expect(sheets.Projects[2].slice(0, 3)).toEqual(['Mill Lane', 'constructor', 3_200_000]);
    const xml = Object.values(unzipSync(bytes))
      .map((part) => strFromU8(part))
      .join();
    expect(xml).toContain('Sand_x005F_x0041_');
    expect(xml).not.toMatch(/<f[ >]/);
  });
});

test('opening figures count from their day, and in no month’s own figures or costs', async () => {
  const owner = await foundCompany(server.url);
  const { project } = await addSite(owner, { stages: [] });
  const rows = [{ name: 'Shell', contractValue: 1000, progressPct: 50, spent: 400, billed: 300 }];
  await owner.post('/imports', {
    id: randomUUID(),
    projectId: project.id,
    kind: 'stages',
    rows,
    asOf: '2026-03-31',
  });

  const none = { productionValue: '0.00', expenses: '0.00', billed: '0.00' };
  expect((await owner.get('/month-end?month=2026-02')).totals).toMatchObject(none);
  expect((await owner.get('/month-end?month=2026-03')).totals).toMatchObject({
    productionValue: '500.00',
    expenses: '400.00',
    billed: '300.00',
    inMonth: none,
  });
  const sheets = await readExcelFile(await owner.get('/month-end.xlsx?month=2026-03'));
  expect(sheets.find(({ sheet }) => sheet === 'Costs').data).toHaveLength(1);
});

test('later months’ records move nothing in it', async () => {
  const { owner, stages } = firm;
  const before = await monthEnd();
  const later = { date: '2026-04-01' };
  await owner.post('/reports', firm.report({ ...later, progress: [{ stageId: stages[0].id, newPct: 90 }] }));
  await owner.post('/expenses', firm.expense(later));
  await owner.post('/timesheets', firm.timesheet({ ...later, workerName: 'STEFAN POP' }));
  await owner.post('/invoices', firm.invoice(later));
  for (const stageId of [stages[0].id, null])
    await owner.post(
      '/change-orders',
      firm.changeOrder({ date: '2026-03-20', stageId, status: 'approved', approvedOn: '2026-04-01' }),
    );
  await owner.post(`/stages/${small.stages[0].id}/finalize`, later);
  await owner.patch(`/projects/${small.project.id}`, { status: 'archived' });
  await addSite(owner, { startDate: '2026-04-01' });

  expect(await monthEnd()).toEqual(before);
  expect((await monthEnd('2026-04')).projects.map((project) => project.contractValue)).toEqual([
    '3216000.00',
    '100000.00',
    '100000.00',
  ]);
});
