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
    'Construcții Mureș Factura CM-0042 Data 9 mar. 2026 Beneficiar Primăria Țăndărei Proiect Școala din Reșița ' +
      'Adresa șantierului Str. Înfrățirii 7 Etapă Sumă Șarpantă și învelitoare 1.234.567,89 RON ' +
      'Total fără TVA 1.234.567,89 RON',
  );
});

test.each([
  ['en', /Invoice \S+ Draft .* Total without VAT RON 1,000\.00$/],
  ['es', /Factura \S+ Borrador .* Total sin IVA 1\.?000,00 RON$/],
  ['fr', /Facture \S+ Brouillon .* Total hors TVA 1 ?000,00 RON$/],
  ['de', /Rechnung \S+ Entwurf .* Summe ohne Umsatzsteuer 1\.000,00 RON$/],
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
  expect(text.match(/W/g)).toHaveLength(6 * name.length);
  expect(text).toMatch(/Total without VAT EUR 999,999,999\.99$/);
});

test('a language that the app lacks gets English words and its own number format', async () => {
  const { text } = await printed(firm.manager, firm.invoice({ amount: '12345.60' }), '?locale=it-IT');
  expect(text).toMatch(/Total without VAT 12\.345,60 RON$/);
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
