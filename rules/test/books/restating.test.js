/** What a corrected contract value does to past months. */
import { expect, test } from '@jest/globals';

import { restatedMonths } from '../../books/index.js';

test('each month is restated by the change in its own progress, and the months add up to the cent', () => {
  const history = [
    { month: '2026-09', progressPct: 0 },
    { month: '2026-10', progressPct: 50 },
    { month: '2026-12', progressPct: 25 },
    { month: '2027-01', progressPct: 100 },
  ];
  expect(restatedMonths(history, 1000, 1001)).toEqual([
    { month: '2026-10', before: 500, after: 501 },
    { month: '2026-12', before: -250, after: -251 },
    { month: '2027-01', before: 750, after: 751 },
  ]);
});
