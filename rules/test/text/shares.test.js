/** Percentages that stand beside thresholds and amounts. */
import { expect, test } from '@jest/globals';

import { formatAmount, formatNumber, formatPercent, formatProgress, reachedPct } from '#rules';

test.each([
  [996, 1000, 99.6],
  [99_999_999_998, 99_999_999_999, 99.9],
  [79_999, 100_000, 79.9],
  [800, 1000, 80],
  [4999, 100_000, 4.9],
  [1000, 1000, 100],
  [100_001, 100_000, 100.1],
  [5, 0, null],
])('%d of %d reads %d', (part, whole, pct) => {
  expect(reachedPct(part, whole)).toBe(pct);
});

test('progress is rounded down', () => {
  const shown = [4.6, 4.96, 8.2, 99.99, 100].map((pct) => formatProgress(pct, { locale: 'en-US' }));
  expect(shown).toEqual(['4.6%', '4.9%', '8.2%', '99.9%', '100%']);
});

test.each(['en-DE', 'en-NL', 'en-RO', 'en-AT', 'fr-CH', 'de-AT', 'de-DE', 'en-US'])(
  'in %s, percentages and numbers have the decimal sign of amounts',
  (locale) => {
    const [, sign] = /(\D)09/.exec(formatAmount(1_159_509, { locale, currency: 'EUR' }));
    expect(formatPercent(6.9, { locale })).toContain(`6${sign}9`);
    expect(formatNumber(11_595.25, { locale })).toMatch(new RegExp(`^11[^${sign}]595[${sign}]25$`));
  },
);
