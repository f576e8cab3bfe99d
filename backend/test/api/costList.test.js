import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { parse } from 'csv-parse/sync';

import { COST_CATEGORIES, COST_KINDS, sumOf, toCents } from '#rules';

import { findDrift } from '../../app/books/recompute.js';
import { addSite, buildFirm, foundCompany, startStandIn } from '../support/index.js';

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

const queryOf = (filter) => new URLSearchParams(Object.entries(filter).filter(([, value]) => value));
const sumOfItems = (items) => sumOf(items, (item) => toCents(item.amount));

describe('the cost list', () => {
  let firm;
  const costs = (filter) => firm.manager.get(`/costs?${queryOf({ projectId: firm.project.id, ...filter })}`);
  const titles = async (filter) => (await costs(filter)).items.map((item) => item.title);

  beforeAll(async () => {
    firm = await buildFirm(server.url);
    const { manager, worker, stages, expense, timesheet, report } = firm;
    const walls = stages[1].id;
    const expenses = [
      { date: '2025-01-31', supplier: 'Țiglă & Söhne', invoiceNo: 'FV 12', amount: '850.50' },
      { date: '2025-02-01', supplier: 'Returns', amount: '50.25', isRefund: true, stageId: walls },
      { date: '2025-02-02', description: '100% agency', category: 'labour', amount: '300.00' },
    ];
    for (const fields of expenses) await manager.post('/expenses', expense(fields));
    await manager.post('/timesheets', timesheet({ date: '2025-02-03', stageId: walls }));
    await worker.post(
      '/reports',
      report({ date: '2025-02-04', costs: [{ description: 'Diesel', amount: '40.00' }] }),
    );
    const nails = { description: 'Nails', amount: '9.99', stageId: walls };
    await worker.post('/reports', report({ date: '2025-03-01', costs: [nails] }));
    const other = await addSite(manager, { name: 'Quarry Road' });
    await manager.post('/timesheets', other.timesheet({ date: '2025-02-10' }));
    await manager.post('/reports', other.report({ costs: [{ description: 'Skip', amount: '70.00' }] }));
  });

  test('lists all three kinds, newest first and signed, with the Overview’s total', async () => {
    const { items, total } = await costs();
    expect(items.map(({ kind, category, title, amount }) => [kind, category, title, amount])).toEqual([
      ['cost_line', 'site', 'Nails', '9.99'],
      ['cost_line', 'site', 'Diesel', '40.00'],
      ['timesheet', 'labour', 'Ion Mason', '240.00'],
      ['expense', 'labour', '100% agency', '300.00'],
      ['expense', 'material', 'Returns', '-50.25'],
      ['expense', 'material', 'Țiglă & Söhne', '850.50'],
    ]);
    expect(items[0]).toMatchObject({
      projectName: 'Mill Lane',
      stageName: 'Walls',
      authorName: 'Will Worker',
    });
    expect(total).toBe('1390.24');
    expect((await firm.manager.get(`/projects/${firm.project.id}/overview`)).expenses).toBe(total);
  });

  test('under every mix of filters, it lists just what matches, and that adds up to its total', async () => {
    const all = await firm.manager.all('/costs?limit=3');
    expect(all).toHaveLength(8);
    const places = [{}, { projectId: firm.project.id }].flatMap((project) =>
      [null, 'none', firm.stages[1].id].map((stageId) => ({ ...project, stageId })),
    );
    const filters = places
      .flatMap((filter) => [null, '2025-02'].map((month) => ({ ...filter, month })))
      .flatMap((filter) => [null, ...COST_KINDS].map((kind) => ({ ...filter, kind })))
      .flatMap((filter) => [null, ...COST_CATEGORIES].map((category) => ({ ...filter, category })));
    for (const filter of filters) {
      const facetsOf = (item) => ({ ...item, stageId: item.stageId ?? 'none', month: item.date.slice(0, 7) });
      const wanted = all.filter((item) =>
        [...queryOf(filter)].every(([name, value]) => facetsOf(item)[name] === value),
      );
      const { items, total } = await firm.manager.get(`/costs?${queryOf(filter)}`);
      expect({ filter, items, total: toCents(total) }).toEqual({
        filter,
        items: wanted,
        total: sumOfItems(wanted),
      });
    }
    expect(await findDrift(server.db)).toEqual([]);
  });

  test.each([
    ['TIGLA sohne', ['Țiglă & Söhne']],
    ['fv 12', ['Țiglă & Söhne']],
    ['850,5', ['Țiglă & Söhne']],
    ['mason', ['Ion Mason']],
    ['%', ['100% agency']],
    ['_', []],
    ["'; --", []],
  ])('a search for %s', async (q, found) => expect(await titles({ q })).toEqual(found));

  test('a search has a total too, and the months with costs are offered', async () => {
    expect((await costs({ q: 'ret' })).total).toBe('-50.25');
    expect(await costs({ q: 'l', limit: 1 })).toMatchObject({ items: [{ title: 'Nails' }], total: '900.49' });
    const months = await firm.manager.get(`/costs/months?projectId=${firm.project.id}`);
    expect(months.items).toEqual(['2025-03', '2025-02', '2025-01']);
  });

  test.each(['month=2025-13', 'category=tools', 'stageId=walls', 'locale=%3Cb%3E'])(
    'refuses %s',
    async (query) => {
      await expect(firm.manager.get(`/costs.csv?${query}`)).rejects.toMatchObject({
        status: 422,
        field: query.split('=')[0],
      });
    },
  );

  test('is closed to field workers and to other companies', async () => {
    const stranger = await foundCompany(server.url);
    for (const path of ['/costs', '/costs.csv']) {
      expect((await firm.worker.send('GET', path)).status).toBe(403);
      expect((await stranger.send('GET', `${path}?projectId=${firm.project.id}`)).status).toBe(404);
      expect((await stranger.send('GET', `${path}?stageId=${firm.stages[0].id}`)).status).toBe(404);
    }
    expect(await stranger.get('/costs?stageId=none')).toEqual({ items: [], next: null, total: '0.00' });
  });
});

describe('the export', () => {
  let firm;
  const csvOf = async (filter) => (await firm.manager.get(`/costs.csv?${queryOf(filter)}`)).toString();

  beforeAll(async () => {
    firm = await buildFirm(server.url, { company: { currency: 'RON' } });
    const hostile = {
      supplier: '=HYPERLINK("x";"y")',
      invoiceNo: '-1+2',
      description: '@Ștefan,\n"two"; lines',
    };
    await firm.manager.post(
      '/expenses',
      firm.expense({ ...hostile, date: '2025-01-02', amount: '1234.50', isRefund: true }),
    );
    await firm.manager.post(
      '/timesheets',
      firm.timesheet({ date: '2025-02-01', hours: 7.25, hourlyRate: '15.25' }),
    );
  });

  test.each([
    ['en-US', ',', 'Amount', '7.25', '-1234.50'],
    ['de', ';', 'Betrag', '7,25', '-1234,50'],
    ['de-CH', ';', 'Betrag', '7.25', '-1234.50'],
    ['es-MX', ',', 'Importe', '7.25', '-1234.50'],
    ['fr-CA', ';', 'Montant', '7,25', '-1234,50'],
    ['de_DE', ';', 'Betrag', '7,25', '-1234,50'],
    ['it-IT', ';', 'Amount', '7,25', '-1234,50'],
    ['ro-RO', ';', 'Sumă', '7,25', '-1234,50'],
  ])('in %s has that locale’s separators and words', async (locale, delimiter, heading, hours, refund) => {
    const text = await csvOf({ locale });
    const [headings, timesheet, expense] = parse(text, { delimiter, bom: true });
    expect(text[0]).toBe('\uFEFF');
    expect([headings[11], timesheet[8], expense[11], expense[12]]).toEqual([heading, hours, refund, 'RON']);
  });

  test('keeps users’ text as text, and follows the filter', async () => {
    const rows = parse(await csvOf({ month: '2025-01' }), { bom: true, columns: true });
    expect(rows).toMatchObject([
      {
        Date: '2025-01-02',
        'Supplier or worker': `'=HYPERLINK("x";"y")`,
        'Invoice number': "'-1+2",
        Description: `'@Ștefan,\n"two"; lines`,
      },
    ]);
  });

  test('holds every row once, however many pages that takes', async () => {
    const { project, report } = await addSite(firm.manager);
    const lines = (batch) =>
      Array.from({ length: 100 }, (_, at) => ({ description: `${batch}.${at}`, amount: '1.01' }));
    for (const batch of 'abcde') await firm.manager.post('/reports', report({ costs: lines(batch) }));
    const rows = parse(await csvOf({ projectId: project.id }), { bom: true, columns: true });
    expect([rows.length, new Set(rows.map((row) => row.Description)).size]).toEqual([500, 500]);
  });
});
