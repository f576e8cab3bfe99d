/** The list of all sites' reports, narrowed by words, problems and days. */
import { beforeAll, expect, test } from '@jest/globals';

import { completeRow, REPORT } from '#rules';

import { insertRows } from '../../app/database/queries.js';
import { SEARCH_SLICE_REPORTS } from '../../app/reports/filters.js';
import { addSite, buildFirm, foundCompany } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

let firm;
let pump;
const datesOf = async (person, query) =>
  (await person.all(`/reports?${query}`)).map(({ date }) => date.slice(8));

beforeAll(async () => {
  firm = await buildFirm(server.url);
  const { owner, worker } = firm;
  const school = await addSite(owner, { name: 'Școala Veche' });
  const costs = [{ description: 'Rebar', amount: 10 }];
  pump = await worker.post(
    '/reports',
    firm.report({ date: '2026-03-01', notes: 'Pompa a întârziat', problem: true }),
  );
  await owner.post('/reports', firm.report({ date: '2026-03-02', notes: 'Slab 100% poured', costs }));
  await owner.post('/reports', school.report({ date: '2026-03-03', notes: 'POMPA is here' }));
  await owner.post('/reports', school.report({ date: '2026-03-04', notes: 'No crane', problem: true }));
});

test.each([
  ['', ['04', '03', '02', '01']],
  ['q=pompa', ['03', '01']],
  ['q=pompa&limit=1', ['03', '01']],
  ['q=intarziat', ['01']],
  ['q=scoala', ['04', '03']],
  ['q=pompa+will', ['01']],
  ['q=%25', ['02']],
  ['q=nowhere', []],
  ['problem=true', ['04', '01']],
  ['problem=true&q=pompa', ['01']],
  ['from=2026-03-02&to=2026-03-03', ['03', '02']],
])('"%s" lists the reports of the days %j', async (query, days) => {
  expect(await datesOf(firm.manager, query)).toEqual(days);
});

test('a field worker finds only their sites’ reports, and none by a colleague’s costs', async () => {
  expect(await datesOf(firm.worker, 'q=pompa')).toEqual(['01']);
  for (const q of ['scoala', 'rebar']) expect(await datesOf(firm.worker, `q=${q}`)).toEqual([]);
});

test('an edited report is found by its new words', async () => {
  await firm.worker.patch(`/reports/${pump.id}`, { notes: 'Mixer broke' });
  expect(await datesOf(firm.manager, 'q=mixer')).toEqual(['01']);
  expect(await datesOf(firm.manager, 'q=intarziat')).toEqual([]);
});

test('a search loses and repeats nothing where two slices meet', async () => {
  const owner = await foundCompany(server.url);
  const { project } = await addSite(owner, { stages: [] });
  const stamp = { companyId: owner.company.id, createdBy: owner.user.id, createdAt: project.createdAt };
  const rows = Array.from({ length: SEARCH_SLICE_REPORTS + 5 }, (_, index) =>
    completeRow(REPORT, {
      ...stamp,
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      projectId: project.id,
      date: '2026-01-01',
      notes: index < 10 ? 'Rare' : 'Usual',
      problem: 0,
      notices: '[]',
      revision: 1,
    }),
  );
  await insertRows(server.db, 'reports', rows);
  const found = await owner.all('/reports?q=rare&limit=3');
  expect(found.map(({ id }) => id).reverse()).toEqual(rows.slice(0, 10).map(({ id }) => id));
});
