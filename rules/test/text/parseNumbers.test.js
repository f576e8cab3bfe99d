import { describe, expect, test } from '@jest/globals';
import { parseHours, parsePercent } from '#rules';

const cases = (rows) => rows.flatMap(([result, ...texts]) => texts.map((text) => [text, result]));

describe('hours', () => {
  test.each(
    cases([
      [
        8,
        '8',
        '8 h',
        '8h',
        '8.',
        '8 Std.',
        '8 ore',
        '8 horas',
        '8 heures',
        '8 hrs',
        '08:00',
        '８',
        '\u200e8 ',
      ],
      [
        7.5,
        '7.5',
        '7,5',
        '7:30',
        '7h30',
        '7 h 30',
        '7H30',
        '7h 30m',
        '7 Std. 30 Min.',
        '7:30 h',
        '07:30:00',
        '7,5h',
        '7½',
        '7 1/2',
      ],
      [7.3, '7.30'],
      [7.3333, '7:20', '7.333333'],
      [7.6667, '7:40', '7,666666'],
      [7.0833, '7:05', '7h 5min'],
      [0.75, '45 min', '.75', '0:45', '¾', '3/4 h'],
      [1.234, '1,234'],
      [24, '24', '24:00'],
      ['empty', '', ' ', null],
      ['out_of_range', '0', '25', '730', '24:01', '0:00', '-3', '0.00001', '9'.repeat(5000)],
      [
        'malformed',
        '7:75',
        '8-17',
        '8:00-17:00',
        '7:5',
        '7h5',
        '7.5h30',
        '7,5,0',
        'h',
        '1e1',
        '8 days',
        '71/2',
      ],
    ]),
  )('%j gives %s', (text, result) => {
    expect(parseHours(text)).toEqual(typeof result === 'number' ? { hours: result } : { error: result });
  });
});

describe('a percentage up to 60', () => {
  test.each(
    cases([
      [20, '20', '20%', '20 %', '20\u00a0％', '%20', '20.', '20,000', '20 Prozent'],
      [2.25, '2.25', '2,25 %'],
      [0, '0'],
      [60, '60'],
      ['empty', ''],
      ['out_of_range', '60.01', '-1', '1000'],
      ['too_precise', '2.255'],
      ['malformed', '%', '20%%', '2 0', 'twenty', '20 €'],
    ]),
  )('%j gives %s', (text, result) => {
    const expected = typeof result === 'number' ? { percent: result } : { error: result };
    expect(parsePercent(text, { max: 60, decimals: 2 })).toEqual(expected);
  });
});

test('progress is a whole percentage', () => {
  const progress = { max: 100, decimals: 0 };
  expect(parsePercent('40,0 %', progress)).toEqual({ percent: 40 });
  expect(parsePercent('40.5', progress)).toEqual({ error: 'too_precise' });
});
