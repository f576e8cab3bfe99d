/** What follows from a declaration, whatever the kind. */
import { expect, test } from '@jest/globals';

import { completeRow, declare, EXPENSE, fieldTypes, KINDS, toRow, toWire } from '#rules';

const { AMOUNT, HOURS, TEXT } = fieldTypes;
const SHIFT = declare({
  sent: { name: TEXT, note: TEXT, hours: { ...HOURS, column: 'units' }, rate: AMOUNT },
  hidden: ['createdBy'],
  seenByWorkers: ['name'],
  seenByAuthor: ['hours'],
});
const sent = { name: 'Ion', note: 'Late', hours: 7.25, rate: '15.25' };
const row = { ...toRow(SHIFT, sent), createdBy: 'author', stray: 1 };

test('a record is stored in whole units, and answered as it was sent', () => {
  expect(toRow(SHIFT, sent)).toEqual({ name: 'Ion', note: 'Late', units: 72_500, rate: 1525 });
  expect(toWire(SHIFT, row, { role: 'manager' })).toEqual(sent);
});

test('a field worker gets no field that is not declared for them', () => {
  expect(toWire(SHIFT, row, { role: 'field', userId: 'other' })).toEqual({ name: 'Ion' });
  expect(toWire(SHIFT, row, { role: 'field', userId: 'author' })).toEqual({ name: 'Ion', hours: 7.25 });
});

test('no kind shows an amount to every field worker', () => {
  const amountsSeen = ({ fields, seenByWorkers }) =>
    seenByWorkers.flatMap((name) => {
      const type = fields[name].item ?? fields[name];
      if (type.fields) return amountsSeen(type);
      return type.type === 'amount' ? [name] : [];
    });
  expect(KINDS.flatMap(amountsSeen)).toEqual([]);
  expect(amountsSeen({ ...SHIFT, seenByWorkers: ['rate'] })).toEqual(['rate']);
});

test('an undeclared field is an error', () => {
  expect(() => completeRow(EXPENSE, { amount: 100, colour: 'red' })).toThrow('colour');
  expect(() => declare({ sent: { name: TEXT }, seenByWorkers: ['nmae'] })).toThrow('nmae');
});
