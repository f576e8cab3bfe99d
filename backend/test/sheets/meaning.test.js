/** What the rows of bills and ledgers are taken to mean, and when the user is asked. */
import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { BILLS } from './bills.js';
import { LEDGERS } from './ledgers.js';
import { codesOf, pasted, preview } from './reading.js';

const fileNamed = (name) => readFileSync(new URL(`files/${name}`, import.meta.url));
const asWire = (amount) => amount?.toFixed(2) ?? null;

async function answered({ sheet, locale, asks = [], answers }, kind) {
  const first = await preview(pasted(sheet), kind, locale);
  expect([codesOf(first.questions), first.total === null]).toEqual([asks, asks.length > 0]);
  const settled = await preview(pasted(sheet), kind, locale, answers);
  expect(settled.questions).toEqual([]);
  return settled;
}

test.each(JSON.parse(fileNamed('expected.json')))('$file in $locale', async (sample) => {
  const { rows, total, statedTotal, questions } = await preview(
    fileNamed(sample.file),
    sample.kind,
    sample.locale,
  );
  expect([total, codesOf(questions)]).toEqual(sample.total ? [sample.total, []] : [null, ['dateOrder']]);
  expect(rows).toHaveLength(sample.rows ?? 2);
  expect(statedTotal ?? total).toBe(sample.statedTotal ?? total);
});

describe('stages', () => {
  test.each(Object.entries(BILLS))('%s', async (_, bill) => {
    const { rows, statedTotal } = await answered(bill, 'stages');
    expect(rows.map(({ name, contractValue }) => [name, Number(contractValue)])).toEqual(
      Object.entries(bill.stages),
    );
    expect(statedTotal).toBe(asWire(bill.stated));
  });

  test('a running job has its budget, progress, spending and billing', async () => {
    const { rows } = await preview(fileNamed('running-job.tsv'), 'stages', 'en-GB');
    expect(rows.slice(1)).toEqual([
      {
        line: 3,
        name: 'Brickwork',
        contractValue: '42000.00',
        budget: '35500.00',
        progressPct: 60,
        spent: '20112.75',
        billed: '21000.00',
      },
      {
        line: 4,
        name: 'Roof',
        contractValue: '27250.50',
        budget: '22000.00',
        progressPct: 0,
        spent: '0.00',
        billed: '0.00',
      },
    ]);
  });

  test.each([
    ['ro-RO', 'Etapă|Valoare contract|Buget|% realizat|Cheltuit|Facturat'],
    ['es-ES', 'Fase|Valor del contrato|Presupuesto|% ejecutado|Gastado|Facturado'],
    ['fr-FR', 'Lot|Montant du marché|Budget|Avancement|Dépensé|Facturé'],
    ['de-DE', 'Bauabschnitt|Auftragswert|Budget|Fortschritt in %|Ausgegeben|Abgerechnet'],
    ['en-US', 'Phase|Price|Estimated cost|Percent complete|Cost to date|Billed to date'],
  ])('a running job in %s', async (locale, header) => {
    const { rows } = await preview(pasted(`${header}\nA roof|900|700|0,5|300|400`), 'stages', locale);
    expect(rows).toMatchObject([
      {
        name: 'A roof',
        contractValue: '900.00',
        budget: '700.00',
        progressPct: 50,
        spent: '300.00',
        billed: '400.00',
      },
    ]);
  });

  test('a bill can be taken line by line, with one margin for all', async () => {
    const choices = { level: 'lines', marginPct: 12.5 };
    const { rows, total } = await preview(fileNamed('deviz-ro.csv'), 'stages', 'ro-RO', choices);
    expect([rows.length, total]).toEqual([4, '37680.00']);
    expect(rows[0]).toMatchObject({ name: 'Săpătură mecanică', contractValue: '4260.00', budget: '3727.50' });
  });

  test('each row that is left out has its reason', async () => {
    const { skipped } = await preview(fileNamed('dpgf-fr.xlsx'), 'stages', 'fr-FR');
    expect(skipped.map(({ line, reason }) => `${line} ${reason}`).join()).toBe(
      '2 title,8 heading,10 no_amount,11 subtotal,12 heading,15 subtotal,16 subtotal,17 tax,18 tax',
    );
  });

  test('the user’s own columns stand', async () => {
    const choices = { columns: { value: 2, budget: null } };
    const { total, rows } = await preview(fileNamed('running-job.tsv'), 'stages', 'en-GB', choices);
    expect([total, rows[0].budget]).toEqual(['72700.00', undefined]);
  });
});

describe('costs', () => {
  test.each(Object.entries(LEDGERS))('%s', async (_, ledger) => {
    const { rows, statedTotal } = await answered(ledger, 'costs');
    expect(rows.map(({ date, amount }) => [date, Number(amount)])).toEqual(ledger.costs);
    expect(statedTotal).toBe(asWire(ledger.stated));
  });

  test('an invoice number keeps its zeros, and a file in another currency is pointed out', async () => {
    const { rows } = await preview(fileNamed('costs-uk.csv'), 'costs', 'en-GB');
    expect(rows[0]).toMatchObject({ date: '2026-03-14', supplier: 'Sample Timber', invoiceNo: '007' });
    const dollars = await preview(fileNamed('ledger-us.csv'), 'costs', 'en-GB');
    expect(dollars.rows[0]).toMatchObject({ date: '2026-03-04', category: 'material' });
    expect(dollars.warnings).toEqual([{ code: 'other_currency', currency: 'USD' }]);
  });

  test('an amount that has lost its quotes is not read in part', async () => {
    const { questions } = await preview('Date,Supplier,Amount\n2026-03-14,Yard,1,250.00', 'costs', 'en-GB');
    expect(codesOf(questions)).toEqual(['unreadable_amount']);
  });
});
