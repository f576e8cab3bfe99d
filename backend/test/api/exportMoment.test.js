/** An export shows the books of one moment, on a database on disk, while the server goes on writing. */
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { parse } from 'csv-parse/sync';

import { completeRow, EXPENSE, sumOf, toCents } from '#rules';

import { exportCosts } from '../../app/costs/csv.js';
import { insertRows } from '../../app/database/queries.js';
import { createApp } from '../../app/factory.js';
import { addSite, foundCompany } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const EXPENSES = 3000;

let app;
let owner;
let site;
beforeAll(async () => {
  app = await createApp((await newInstallation()).settings);
  owner = await foundCompany(await app.listen({ host: '127.0.0.1', port: 0 }));
  site = await addSite(owner);
  const stamp = { companyId: owner.company.id, createdBy: owner.user.id, createdAt: site.project.createdAt };
  const expense = () => site.expense({ ...stamp, date: '2026-02-01', amount: 100, isRefund: 0 });
  const rows = Array.from({ length: EXPENSES }, () => completeRow(EXPENSE, expense()));
  await insertRows(app.services.db, 'costs', rows);
});
afterAll(async () => {
  await app.close();
  await removeInstallations();
});

/** An export that has begun, and waits for its reader. A socket would take in the whole file at once. */
async function begunExport() {
  const member = { companyId: owner.company.id, userId: owner.user.id, role: 'owner' };
  const file = await exportCosts({ ...app.services, member, query: {}, reply: { headers() {} } });
  while (file.readableLength < file.readableHighWaterMark) await new Promise(setImmediate);
  return file;
}

test('a cost line that becomes an expense during an export is in it once, and a later cost is not', async () => {
  const costs = [{ description: 'Sand', amount: '85.00' }];
  const report = await owner.post('/reports', site.report({ date: '2026-01-05', costs }));

  const file = await begunExport();
  await owner.post('/expenses', site.expense({ amount: '85.00', costLineId: report.costs[0].id }));
  await owner.post('/expenses', site.expense({ date: '2026-01-01' }));

  const rows = parse(await text(file), { bom: true, columns: true });
  expect(rows.at(-1)).toMatchObject({ Description: 'Sand', Amount: '85.00' });
  expect(sumOf(rows, (row) => toCents(row.Amount))).toBe(EXPENSES * 100 + 8500);
});

test('exports that are broken off give their turn to the next', async () => {
  for (let count = 0; count < 9; count += 1) await once((await begunExport()).destroy(), 'close');
  expect(String(await owner.get('/costs.csv?q=nowhere'))).toMatch(/^\W*Date.*Entered by"\r\n$/);
});
