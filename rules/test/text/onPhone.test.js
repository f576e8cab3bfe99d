/** Every test of this folder once more, with only the Intl that a phone has. */
import '../support/phoneIntl.js';
import './exactness.test.js';
import './format.test.js';
import './parseAmount.test.js';
import './parseNumbers.test.js';
import './roundTrip.test.js';
import { expect, test } from '@jest/globals';

test('the features that a phone lacks are really gone', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(new Intl.NumberFormat('en').formatToParts).toBeUndefined();
  expect(() => new Intl.NumberFormat('en').format(1n)).toThrow('bigint');
  expect(() => new Intl.NumberFormat('en', { notation: 'compact' })).toThrow('notation');
});
