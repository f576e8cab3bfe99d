/** A search and an export read the cost list in slices, and lose or repeat nothing where two slices meet. */
import { beforeAll, expect, test } from '@jest/globals';

import { completeRow, EXPENSE, fromCents, sumOf } from '#rules';

import { recomputeTotals } from '../../app/books/recompute.js';
import { insertRows } from '../../app/database/queries.js';
import { addSite, foundCompany } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();
// Two of an export's slices. A search takes a month at a time.
const ROWS_PER_MONTH = 5000;
const COUNT = 2 * ROWS_PER_MONTH;

// Record n has an amount of n cents, and the cost list lists them from 1 up.
const numbers = Array.from({ length: COUNT }, (_, index) => index + 1);
const nearEdges = numbers.filter((number) => (number + 2) % ROWS_PER_MONTH < 5);
let owner;
beforeAll(async () => {
  owner = await foundCompany(server.url);
  const { project, stages } = await addSite(owner, { budget: 0, stages: [{}] });
  const rows = numbers.map((amount) =>
    completeRow(EXPENSE, {
      id: `00000000-0000-4000-8000-${String(COUNT - amount).padStart(12, '0')}`,
      companyId: owner.company.id,
      projectId: project.id,
      stageId: stages[0].id,
      createdBy: owner.user.id,
      category: 'other',
      date: amount <= ROWS_PER_MONTH ? '2026-02-01' : '2026-01-31',
      createdAt: project.createdAt,
      amount,
      isRefund: 0,
      supplier: nearEdges.includes(amount) ? 'Rare depot' : 'Usual depot',
    }),
  );
  await insertRows(server.db, 'costs', rows);
  await (await recomputeTotals(server.db, owner.company.id)).save(server.db);
});
const totalOf = (amounts) => fromCents(sumOf(amounts, (amount) => amount));

test.each([3, 4, 50])('a search in pages of %i finds each match once, and totals them all', async (limit) => {
  const found = await owner.all(`/costs?q=rare&limit=${limit}`);
  expect(found.map((item) => item.amount)).toEqual(nearEdges.map(fromCents));
  expect((await owner.get(`/costs?q=rare&limit=${limit}`)).total).toBe(totalOf(nearEdges));
});

test('a search that matches everything totals everything, and one that matches nothing is empty', async () => {
  expect((await owner.get('/costs?q=depot')).total).toBe(totalOf(numbers));
  expect(await owner.get('/costs?q=timber')).toEqual({ items: [], next: null, total: '0.00' });
});

test.each([
  ['', numbers],
  ['rare', nearEdges],
])('the export of "%s" holds each match once, in order', async (q, amounts) => {
  const text = String(await owner.get(`/costs.csv?locale=en&q=${q}`));
  expect(text.match(/\d+\.\d\d(?=,"EUR")/g)).toEqual(amounts.map(fromCents));
});
