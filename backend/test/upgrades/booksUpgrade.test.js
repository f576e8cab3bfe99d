/** The upgrade mends the books that release 1.0.0 could leave. That release made the fixture, through its API. */
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, expect, test } from '@jest/globals';

import { findDrift } from '../../app/books/recompute.js';
import { installFormat1 } from '../support/formatOne.js';
import { clientFor, PASSWORD } from '../support/index.js';
import { removeInstallations } from '../support/installation.js';

const FIXTURE = fileURLToPath(new URL('../fixtures/format-1-with-flaws.tar.gz', import.meta.url));
const EMAILS = {
  owner: '64d18d1f-8b01-47d9-a6ce-142d8535bdf4@example.test',
  demoted: '50bc166b-bf0a-4d16-ae5d-78f79c7f3242@example.test',
  ownerOfNothing: '8e93c717-a165-4e63-b249-0171309a5a61@example.test',
};

const people = {};
let installation;
beforeAll(async () => {
  installation = await installFormat1(FIXTURE);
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
