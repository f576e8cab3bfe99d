import { describe, expect, test } from '@jest/globals';
import { parseAmount } from '#rules';

/** By locale and currency: what is typed, and the cents or the error that it must give. */
const TYPED = {
  'en-US USD': [
    [
      123456,
      '1234.56',
      '1,234.56',
      '1.234,56',
      '1 234,56',
      "1'234.56",
      '1’234.56',
      '1\u2009234.56',
      '１，２３４．５６',
    ],
    [123400, '1,234', '1,234.', '1 234', '1,234.-'],
    [
      1200,
      '$12',
      '12.',
      '12$',
      '+12',
      '012',
      'US$12',
      'US $12',
      '$12 US',
      'USD 12',
      'USD $12',
      '$12 USD',
      '$USD12',
    ],
    [
      1200,
      '12 dollars',
      '12 US dollars',
      '\u200e$12.00\u200f',
      '\u202a12\u202c',
      '\ufeff12\r\n',
      '\t12\t',
      '＄１２',
    ],
    [1250, '١٢٫٥', '۱۲٫۵۰'],
    [50, '.5', ',5', '$.50', '0.5'],
    [750, '7,5'],
    [0, '0', '0.00', '$0'],
    [123456700, ' 1,234,567 ', '1.234.567'],
    [99999999999, '999,999,999.99'],
    ['ambiguous', '1.234', '$12.500', '999.999'],
    ['empty', '', '   ', '\u200b', '\u00a0', null, undefined],
    ['negative', '-5', '(5)', '($5.00)', '−5', '–5', '5-', '5.50-', '-$5', '$-5', '- 5', '-1.234'],
    [
      'malformed',
      '1e3',
      '1e30',
      '12k',
      '1,23,4',
      '12\t34',
      '12\n34',
      '12 34',
      '1,234,',
      '1.2.3',
      '1,234 567',
      '1,23,456',
    ],
    [
      'malformed',
      '$',
      '.',
      '-',
      'abc',
      '12 us',
      '12²',
      '7½',
      '50¢',
      '0x10',
      'Infinity',
      '5+5',
      '5-6',
      '--5',
      '(5',
      '12%',
      '12..',
      '..5',
    ],
    ['too_precise', '1,234.567', '0.001', '1234.567', '1,0000', '12.3456', '1 234,567'],
    ['too_large', '1,000,000,000', '1000000000.00', '9'.repeat(40)],
    [
      'other_currency',
      '€12',
      '12 EUR',
      'CA$12',
      'A$12',
      '$12 CAD',
      'MX$12',
      'R$ 12',
      '¥12',
      '₹12',
      '12 zł',
      '12 kr.',
      '12€50',
    ],
  ],
  'en-GB GBP': [
    [125000, '£1,250.00', '1250 pounds', 'GBP1250', '￡1250', '1250 quid'],
    ['other_currency', '$12'],
    ['malformed', '50p'],
  ],
  'en-CA CAD': [
    [1200, 'CA$12', '$12', 'C$12', '12 cad', '$12 CDN'],
    ['other_currency', 'US$12', '$12 US', '12 US dollars'],
  ],
  'en-AU AUD': [
    [1200, '12 aud', 'A$12', 'AU$12', '$12'],
    ['other_currency', 'NZ$12', 'USD 12'],
  ],
  'en-IN USD': [[123456700, '12,34,567', '1,234,567']],
  'de-DE EUR': [
    [12300, '123,00'],
    [1538, '15.38'],
    [123400, '1.234', '1.234,-', '1.234 Euro'],
    [123456, '1.234,56 €', '€ 1.234,56', 'EUR 1.234,56'],
    [1200, '12,-', '12,--', '12,–', '12.-', '12,- €', '€ 12,-'],
    ['ambiguous', '1,234'],
    ['too_precise', '0.125', '1234.567'],
    ['negative', '12,50-', '12 €-', '-12,-'],
    ['malformed', '12 Tsd.', '12 k€', '12 T€', '1,5 Mio. €', '12,50,-'],
    ['other_currency', 'CHF 12.-', 'Fr. 12.50', 'Fr.50'],
  ],
  'de-AT EUR': [[123400, '1.234', '1 234', '€ 1.234,00']],
  'de-CH EUR': [
    [123456, "1'234.56", '1’234.56', '1´234.56'],
    ['ambiguous', '1.234', '1,234'],
    ['malformed', "1'23"],
  ],
  'fr-FR EUR': [
    [123456, '1\u202f234,56\u00a0€', '1,234.56', '1 234€56', '1.234€56'],
    [123400, '1 234', '1234 euros'],
    [1250, '12€50', '12 € 50', '12 euros 50'],
    ['ambiguous', '1.234', '1,234'],
    ['malformed', '12€5', '12€500', '12,5€50'],
  ],
  'fr-CA CAD': [
    [123456, '1 234,56 $', '1 234,56 $ CA', '1234$56'],
    ['other_currency', '12 $ US'],
  ],
  'ro-RO RON': [
    [123456, '1.234,56 lei', '1234 lei 56'],
    [1200, '12 RON', '12lei', '12 Lei.'],
    [123400, '1.234'],
    [100, '1 leu'],
  ],
  'ro-RO EUR': [['other_currency', '12 lei', '12 dolari']],
  'es-ES EUR': [
    [123456, '1234,56', "1.234'56", "1234'56 €"],
    [123400, '1.234'],
  ],
  'es-MX USD': [
    [123400, '1,234', '1,234 dólares'],
    ['ambiguous', '1.234'],
    ['other_currency', '12 pesos', 'MXN 12'],
  ],
};

describe.each(Object.entries(TYPED))('an amount typed in %s', (place, rows) => {
  const [locale, currency] = place.split(' ');
  test.each(rows.flatMap(([result, ...texts]) => texts.map((text) => [text, result])))(
    '%j gives %s',
    (text, result) => {
      const { readings, ...parsed } = parseAmount(text, { locale, currency });
      expect(parsed).toEqual(typeof result === 'number' ? { cents: result } : { error: result });
    },
  );
});

test.each([
  ['en-US', '1.500', { grouped: '1500', decimal: '1.50' }, [150000, 150]],
  ['de-DE', '12,345 €', { grouped: '12345', decimal: '12,35' }, [1234500, 1235]],
  ['fr-FR', '2.000', { grouped: '2000', decimal: '2' }, [200000, 200]],
])('in %s, %s comes with a clear way to write each meaning', (locale, text, readings, cents) => {
  const options = { locale, currency: 'EUR' };
  expect(parseAmount(text, options)).toEqual({ error: 'ambiguous', readings });
  expect(Object.values(readings).map((reading) => parseAmount(reading, options).cents)).toEqual(cents);
});

test('a pasted megabyte is refused', () => {
  const options = { locale: 'en-US', currency: 'USD' };
  expect(parseAmount('1'.repeat(1_000_000), options)).toEqual({ error: 'too_large' });
  expect(parseAmount('$ ,'.repeat(300_000), options)).toEqual({ error: 'malformed' });
});
