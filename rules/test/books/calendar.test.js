/** Calendar days stay the days that they are, in any time zone. */
import { execFileSync } from 'node:child_process';

import { expect, test } from '@jest/globals';

import { addMonthsToDay, isDay, lastDayOf, monthsEndingWith } from '#rules';

test('a day must be on the calendar', () => {
  expect(['2028-02-29', '2027-12-31'].map(isDay)).toEqual([true, true]);
  const wrong = [
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-01-00',
    '2027-1-6',
    '2027-01-06T00:00Z',
    20_270_106,
  ];
  expect(wrong.filter(isDay)).toEqual([]);
});

test('months run across years, and a long month’s end falls on a short one’s', () => {
  expect(monthsEndingWith('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
  expect([lastDayOf('2028-02'), addMonthsToDay('2027-03-31', -1)]).toEqual(['2028-02-29', '2027-02-28']);
});

test.each([
  ['Australia/Sydney', '2027-01-31T20:00:00Z', '2027-02-01'],
  ['America/Denver', '2027-02-01T06:30:00Z', '2027-01-31'],
])('in %s, %s is on %s, and a change of the clocks loses no day', (TZ, instant, day) => {
  const script = `
    import { addDays, daysBetween, localDay } from '${new URL('../../books/calendar.js', import.meta.url)}';
    console.log(localDay(new Date('${instant}')), addDays('2027-03-01', 61), daysBetween('2027-03-01', '2027-05-01'));`;
  const options = { env: { ...process.env, TZ, FORCE_COLOR: '0' }, encoding: 'utf8' };
  expect(execFileSync(process.execPath, ['--input-type=module', '-e', script], options).trim()).toBe(
    `${day} 2027-05-01 61`,
  );
});
