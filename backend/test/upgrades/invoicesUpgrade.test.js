/** The invoices of release 1.0.0 keep their figures, and paid ones stay paid. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { afterAll, expect, test } from '@jest/globals';

import { findDrift } from '../../app/books/recompute.js';
import { withDatabaseAsItIs } from '../../backup/tables.js';
import { installFormat1 } from '../support/formatOne.js';
import { clientFor } from '../support/index.js';
import { removeInstallations } from '../support/installation.js';

const FORMAT = new URL('../formats/format-1/', import.meta.url);

afterAll(removeInstallations);

/** Beside its sent invoice of 1,000.00, a draft and a paid one of 250.50, as that release stored them. */
async function addDraftAndPaid(db) {
  const sent = await db.selectFrom('invoices').selectAll().executeTakeFirstOrThrow();
  const copy = (status) => ({
    ...sent,
    id: randomUUID(),
    number: status,
    numberKey: status,
    amount: 25_050,
    status,
  });
  await db.insertInto('invoices').values(['draft', 'paid'].map(copy)).execute();
  await db
    .updateTable('totals')
    .set((total) => ({ billed: total('billed', '+', 25_050) }))
    .where('billed', '>', 0)
    .execute();
}

test('each old invoice gets its line, a paid one its payment, and all can still be changed', async () => {
  const installation = await installFormat1(fileURLToPath(new URL('data.tar.gz', FORMAT)));
  await withDatabaseAsItIs(installation.settings, addDraftAndPaid);
  const { url } = await installation.start();
  const { signIn } = JSON.parse(readFileSync(new URL('answers.json', FORMAT), 'utf8'));
  const owner = clientFor(url, (await clientFor(url).post('/auth/login', signIn)).token);
  await owner.patch('/company', { vatPct: 21, paymentDays: 0 });

  const invoices = await owner.all('/invoices');
  const { draft, sent, paid } = Object.fromEntries(invoices.map((each) => [each.status, each]));
  expect(sent).toMatchObject({ amount: '1000.00', vat: '0.00', due: '1000.00', outstanding: '1000.00' });
  expect(sent.lines).toMatchObject([{ stageId: sent.stageId, amount: '1000.00' }]);
  expect(draft).toMatchObject({ due: '250.50', outstanding: '0.00', payments: [] });
  expect(paid).toMatchObject({ paid: '250.50', outstanding: '0.00', payments: [{ date: paid.date }] });
  expect(await owner.get('/dashboard?today=2099-01-01')).toMatchObject({
    billing: { billed: '1250.50', unpaid: '1000.00' },
    cash: { outstanding: '1000.00', overdue: '0.00' },
  });
  expect(await installation.withDatabase(findDrift)).toEqual([]);
  for (const { id } of invoices) expect((await owner.send('GET', `/invoices/${id}/pdf`)).status).toBe(200);

  expect(await owner.patch(`/invoices/${paid.id}`, { amount: 200 })).toMatchObject({
    status: 'paid',
    due: '200.00',
  });
  expect(await owner.patch(`/invoices/${paid.id}`, { status: 'sent' })).toMatchObject({
    outstanding: '200.00',
  });
  await owner.delete(`/invoices/${sent.id}`);
  expect(await installation.withDatabase(findDrift)).toEqual([]);
});
