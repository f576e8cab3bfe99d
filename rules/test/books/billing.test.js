/** An invoice's caps, statuses and numbers. */
import { describe, expect, test } from '@jest/globals';

import { billsMore, invoiceCapProblem, invoiceNumberAfter, takesStatusBack } from '../../books/index.js';

describe('an invoice’s caps', () => {
  const stage = { contractValue: 1_000_000, billed: 250_050, productionValue: 600_000 };

  test.each([
    [349_950, null],
    [349_951, { code: 'invoice_over_unbilled', details: { max: '3499.50' } }],
    [749_950, { code: 'invoice_over_unbilled', details: { max: '3499.50' } }],
    [800_000, { code: 'invoice_over_both', details: { max: '3499.50', contractMax: '7499.50' } }],
  ])('at %d cents name the lower one, and the contract’s once that is passed too', (amount, problem) => {
    expect(invoiceCapProblem({ amount, ...stage })).toEqual(problem && { field: 'amount', ...problem });
  });

  test.each([1_000_000, undefined])('are the contract’s alone with a production of %s', (productionValue) => {
    expect(invoiceCapProblem({ ...stage, productionValue, amount: 800_000 })).toEqual({
      field: 'amount',
      code: 'invoice_over_contract',
      details: { max: '7499.50' },
    });
  });

  test.each([
    [{ amount: 501 }, 'sent', true],
    [{ amount: 499 }, 'sent', false],
    [{ amount: 499 }, 'draft', false],
    [{ status: 'paid' }, 'sent', false],
    [{ status: 'draft' }, 'paid', false],
    [{ status: 'sent', amount: 499 }, 'draft', true],
    [{ stageId: 'roof', amount: 499 }, 'sent', true],
  ])('on changing %j of a %s invoice apply: %s', (changes, status, expected) => {
    const stored = { stageId: 'walls', amount: 500, status };
    expect(billsMore({ ...stored, ...changes }, stored)).toBe(expected);
    expect(billsMore({ ...stored, ...changes })).toBe(true);
  });
});

test('a status is taken back only towards draft', () => {
  const statuses = ['draft', 'sent', 'paid'];
  const back = statuses.map((from) => statuses.filter((to) => takesStatusBack(from, to)));
  expect(back).toEqual([[], ['draft'], ['draft', 'sent']]);
});

describe('the next invoice number', () => {
  test.each([
    [undefined, 'INV-0001'],
    ['F-2027/009', 'F-2027/010'],
    ['99', '100'],
    ['14/2027', '15/2027'],
    ['001/27', '002/27'],
    ['2027-2015', '2027-2016'],
    ['RE 7b', 'RE 8b'],
    ['Deposit', 'Deposit-2'],
    ['99999999999999999999', '100000000000000000000'],
  ])('after %s is %s, with or without days', (last, next) => {
    expect(invoiceNumberAfter(last)).toBe(next);
    expect(invoiceNumberAfter(last, { lastDate: '2027-01-04', date: '2027-03-06' })).toBe(next);
  });

  test.each([
    ['41/2026', '42/2026', '1/2027'],
    ['12/2026', '13/2026', '1/2027'],
    ['26/2026', '27/2026', '1/2027'],
    ['041/26', '042/26', '001/27'],
    ['9/26', '10/26', '1/27'],
    ['26/26', '27/26', '1/27'],
    ['RE-26-007', 'RE-26-008', 'RE-27-001'],
    ['F2026/0141', 'F2026/0142', 'F2027/0001'],
    ['B2-2026-17 a', 'B2-2026-18 a', 'B2-2027-1 a'],
    ['RE2026141', 'RE2026142', 'RE2027001'],
    ['B2-2026-45', 'B2-2026-46', 'B2-2027-1'],
    ['26041', '26042', '27001'],
    ['2026-12-003', '2026-12-004', '2027-01-001'],
    ['FA202612-09', 'FA202612-10', 'FA202701-01'],
    ['3/12/2026', '4/12/2026', '1/01/2027'],
    ['2612.05', '2612.06', '2701.01'],
    ['20261218-2', '20261230-1', '20270105-1'],
    ['14/2026-27', '15/2026-27', '15/2026-27'],
    ['INV-0026', 'INV-0027', 'INV-0027'],
    ['INV-26', 'INV-27', 'INV-27'],
    ['2026', '2027', '2027'],
    ['7-113', '7-114', '7-114'],
  ])('after December’s %s is %s, and in January %s', (last, inDecember, inJanuary) => {
    const on = (date) => invoiceNumberAfter(last, { lastDate: '2026-12-18', date });
    expect([on('2026-12-30'), on('2027-01-05')]).toEqual([inDecember, inJanuary]);
  });

  test.each([
    ['2027-01-008', '2027-01-29', '2027-02-01', '2027-02-001'],
    ['42/2026', '2027-01-02', '2027-01-05', '1/2027'],
    ['1/2027', '2026-12-30', '2027-01-05', '2/2027'],
    ['14/2024', '2027-01-02', '2027-01-05', '15/2024'],
  ])('after %s of %s, on %s, is %s', (last, lastDate, date, next) => {
    expect(invoiceNumberAfter(last, { lastDate, date })).toBe(next);
  });
});
