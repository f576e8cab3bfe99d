/** The invoice PDF, read back with Poppler's pdftotext. It stands here because the other suites need only Node. */
import { execFileSync } from 'node:child_process';

import { afterAll, beforeAll, expect, test } from '@jest/globals';

import { addSite, buildFirm, foundCompany, startStandIn } from '../backend/test/support/index.js';

let server, firm;

beforeAll(async () => {
  server = await startStandIn();
  firm = await buildFirm(server.url, {
    company: { name: 'Construcții Mureș', currency: 'RON' },
    name: 'Școala din Reșița',
    client: 'Primăria Țăndărei',
    siteAddress: 'Str. Înfrățirii 7',
    stages: [{ name: 'Șarpantă și învelitoare', contractValue: '999999999.99', budget: 0 }],
  });
});
afterAll(() => server.close());

async function printed(client, body, query = '') {
  const { id } = await client.post('/invoices', body);
  const answer = await client.send('GET', `/invoices/${id}/pdf${query}`);
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: answer.body, encoding: 'utf8' });
  return { ...answer, text: text.replace(/\s+/g, ' ').trim() };
}

test('it prints ș and ț, and names the currency by its code', async () => {
  const invoice = firm.invoice({ number: 'CM-0042', date: '2026-03-09', amount: '1234567.89' });
  const { headers, text } = await printed(firm.manager, invoice, '?locale=ro-RO');
  expect(headers['content-type']).toBe('application/pdf');
  expect(text).toBe(
    'Factura CM-0042 Furnizor Beneficiar Construcții Mureș Primăria Țăndărei Data 9 mar. 2026 ' +
      'Proiect Școala din Reșița Adresa șantierului Str. Înfrățirii 7 ' +
      'Etapă Valoare Executat Facturat anterior Factura curentă ' +
      'Șarpantă și învelitoare 999.999.999,99 RON 0% 0,00 RON 1.234.567,89 RON ' +
      'Total fără TVA 1.234.567,89 RON Total de plată 1.234.567,89 RON',
  );
});

test.each([
  ['en', /Invoice \S+ Draft .* Amount due RON 1,000\.00$/],
  ['es', /Factura \S+ Borrador .* Total a pagar 1\.?000,00 RON$/],
  ['fr', /Facture \S+ Brouillon .* Net à payer 1 ?000,00 RON$/],
  ['de', /Rechnung \S+ Entwurf .* Zahlbetrag 1\.000,00 RON$/],
])('with no locale given, a draft is marked as one in the user’s language: %s', async (language, wording) => {
  await firm.owner.patch('/me', { language });
  expect((await printed(firm.owner, firm.invoice({ status: 'draft' }))).text).toMatch(wording);
});

test('a number stays text, on the page and in the header', async () => {
  const number = '") Tj ET \\\r\nSet-Cookie: ș=../1';
  const { headers, text } = await printed(firm.manager, firm.invoice({ number }), '?locale=en');
  expect(text).toContain('Invoice ") Tj ET \\ Set-Cookie: ș=../1');
  expect(headers['content-disposition']).toBe('attachment; filename="invoice--Tj-ET-Set-Cookie-1.pdf"');
  expect(headers['set-cookie']).toBeUndefined();
});

test('the longest names and the largest amount are printed whole', async () => {
  const name = 'W'.repeat(200);
  const owner = await foundCompany(server.url, { name });
  const stages = [{ name, contractValue: '999999999.99' }];
  const site = await addSite(owner, { name, client: name, siteAddress: name, stages });
  const { text } = await printed(
    owner,
    site.invoice({ number: name, amount: '999999999.99', status: 'paid' }),
  );
  // Six names, and the number again at the foot of both pages.
  expect(text.match(/W/g)).toHaveLength(8 * name.length);
  expect(text).toMatch(/Amount due EUR 999,999,999\.99 /);
});

test('a language that the app lacks gets English words and its own number format', async () => {
  const { text } = await printed(firm.manager, firm.invoice({ amount: '12345.60' }), '?locale=it-IT');
  expect(text).toMatch(/Amount due 12\.345,60 RON$/);
});

const TERMS = {
  address: '1 Yard Road\nLeeds',
  taxNumber: 'GB123',
  bankDetails: 'Sort code 12-34-56',
  vatPct: 20,
  paymentDays: 30,
};

test('a client can pay from it, and it stays as it was issued', async () => {
  const owner = await foundCompany(server.url, TERMS);
  const site = await addSite(owner, {
    client: 'Acme',
    clientAddress: '2 High St',
    clientTaxNumber: 'GB987',
    retentionPct: 5,
  });
  const stageId = site.stages[0].id;
  await owner.post('/reports', site.report({ progress: [{ stageId, newPct: 80 }] }));
  await owner.post('/invoices', site.invoice({ kind: 'deposit' }));
  await owner.post('/invoices', site.invoice({ amount: 2000 }));
  const invoice = site.invoice({ number: 'V-2', date: '2026-03-31', amount: 6000, depositRecovered: 700 });
  const { text } = await printed(owner, invoice);
  expect(text).toBe(
    'Invoice V-2 From Client Test Builders Acme 1 Yard Road 2 High St Leeds Tax number: GB987 Tax number: GB123 ' +
      'Date Mar 31, 2026 Due date Apr 30, 2026 Project Mill Lane Stage Value Done Billed before This invoice ' +
      'Foundations €10,000.00 80% €2,000.00 €6,000.00 Total without VAT €6,000.00 Retention, 5% -€300.00 ' +
      'Deposit recovered -€700.00 Taxable amount €5,000.00 VAT, 20% €1,000.00 Amount due EUR 6,000.00 ' +
      'Please pay to Sort code 12-34-56 Payment reference V-2',
  );

  await owner.patch('/company', { name: 'New', bankDetails: 'Other', vatPct: 5, vatName: 'GST' });
  await owner.patch(`/projects/${site.project.id}`, { client: 'Buyer', reverseCharge: true });
  await owner.patch(`/stages/${stageId}`, { name: 'Footings', contractValue: 20_000 });
  const later = await printed(owner, site.invoice());
  expect((await printed(owner, invoice)).text).toBe(text);
  expect(later.text).toMatch(
    /Amount due EUR 950\.00 Reverse charge: the customer accounts for the GST, at 5%/,
  );
  const credit = await printed(
    owner,
    site.invoice({ kind: 'credit', creditsInvoiceId: invoice.id, amount: 100 }),
  );
  expect(credit.text).toMatch(
    /^Credit note .* Corrects Invoice V-2 of Mar 31, 2026 .* Amount credited EUR 114\.00$/,
  );
  expect((await printed(owner, invoice)).text).toContain('Credit notes -€114.00 Still to pay EUR 5,886.00');
});

test('sixty lines go on under the same head, on numbered pages', async () => {
  const owner = await foundCompany(server.url, TERMS);
  const stages = Array.from({ length: 60 }, (_, index) => ({
    name: `Flat ${index + 1}`,
    contractValue: 100,
  }));
  const site = await addSite(owner, { stages });
  const lines = site.stages.map(({ id }) => ({ stageId: id, amount: 10 }));
  const { text } = await printed(owner, site.invoice({ lines }));
  expect(text.match(/Flat \d+/g)).toEqual(stages.map(({ name }) => name));
  expect(text.match(/Billed before|Page \d of \d/g)).toEqual([
    'Billed before',
    'Page 1 of 2',
    'Billed before',
    'Page 2 of 2',
  ]);
  expect(text).toContain('Amount due EUR 720.00');
});

test('it is refused to a field worker, to another company, and for a locale that is none', async () => {
  const { id } = await firm.manager.post('/invoices', firm.invoice());
  const path = `/invoices/${id}/pdf`;
  await expect(firm.worker.get(path)).rejects.toMatchObject({ status: 403 });
  await expect((await foundCompany(server.url)).get(path)).rejects.toMatchObject({ status: 404 });
  await expect(firm.manager.get(`${path}?locale=12!`)).rejects.toMatchObject({
    status: 422,
    field: 'locale',
  });
});
