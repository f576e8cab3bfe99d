/** The upgrade mends the books that release 1.0.0 could leave. That release made the fixture, through its API. */
import { mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, expect, test } from '@jest/globals';
import * as tar from 'tar';

import { findDrift } from '../../app/books/recompute.js';
import { migrate } from '../../app/database/migrations.js';
import { readSettings } from '../../app/settings.js';
import { copyTables, tablesOf, withDatabaseAsItIs } from '../../backup/tables.js';
import { clientFor, PASSWORD } from '../support/index.js';
import { newInstallation, removeInstallations } from '../support/installation.js';

const FIXTURE = fileURLToPath(new URL('../fixtures/format-1-with-flaws.tar.gz', import.meta.url));
const EMAILS = {
  owner: '64d18d1f-8b01-47d9-a6ce-142d8535bdf4@example.test',
  demoted: '50bc166b-bf0a-4d16-ae5d-78f79c7f3242@example.test',
  ownerOfNothing: '8e93c717-a165-4e63-b249-0171309a5a61@example.test',
};

/** Copied table by table, so that on PostgreSQL too the migrations meet the old rows. */
async function installFormat1() {
  const installation = await newInstallation();
  const { settings, folder } = installation;
  const old = readSettings({ DATA_DIR: path.join(folder, 'old') });
  for (const { dataDir } of [old, settings]) mkdirSync(dataDir);
  await tar.extract({ file: FIXTURE, cwd: old.dataDir });
  renameSync(old.mediaDir, settings.mediaDir);
  await withDatabaseAsItIs(old, (from) =>
    withDatabaseAsItIs(settings, async (to) => {
      await migrate(to, { last: '001-records' });
      await copyTables(await tablesOf(from), { from, to });
    }),
  );
  return installation;
}

const people = {};
let installation;
beforeAll(async () => {
  installation = await installFormat1();
  const { url } = await installation.start();
  for (const [name, email] of Object.entries(EMAILS))
    people[name] = clientFor(
      url,
      (await clientFor(url).post('/auth/login', { email, password: PASSWORD })).token,
    );
});
afterAll(removeInstallations);

test('a cost line whose expense was deleted counts again, in its month, and that is logged', async () => {
  const { totals, history, alerts } = await people.owner.get('/dashboard');
  expect([totals.expenses, history[0]]).toMatchObject(['421.00', { month: '2026-11', expenses: '400.00' }]);
  expect(alerts).toMatchObject([{ stageName: 'Walls', level: 80 }]);
  expect(await people.owner.all('/audit-log')).toMatchObject([
    {
      action: 'restored',
      actorName: null,
      label: 'Sand',
      projectName: 'Mill Lane',
      effects: { expenses: '400.00' },
    },
  ]);
  expect(await installation.withDatabase(findDrift)).toEqual([]);
});

test('old names and numbers are found as they are typed now', async () => {
  const { owner } = people;
  expect(await owner.all("/costs?q=o'hara%20lodz")).toHaveLength(1);
  expect(await owner.all("/expenses/same-invoice?supplier=O'Hara%20Lodz&invoiceNo=fv-12")).toHaveLength(1);
  const invoices = await owner.all('/invoices');
  for (const { id } of invoices) await owner.patch(`/invoices/${id}`, { status: 'paid' });
  for (const { id } of invoices) await owner.delete(`/invoices/${id}`);
  expect(await owner.get('/invoices/next-number')).toEqual({ number: 'OE-2' });
});

test('a bill stays attached, and is closed to the former manager who uploaded it', async () => {
  const [{ attachments }] = await people.owner.all('/expenses');
  const statusFor = async (person) => (await person.send('GET', attachments[0].fullUrl)).status;
  expect([await statusFor(people.owner), await statusFor(people.demoted)]).toEqual([200, 403]);
});

test('the currency is unlocked only where no amount is left', async () => {
  const isLocked = async (person) => (await person.get('/company')).currencyLocked;
  expect([await isLocked(people.owner), await isLocked(people.ownerOfNothing)]).toEqual([true, false]);
});
