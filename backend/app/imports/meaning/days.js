/** A sheet's cells as calendar days. */
import { isDay, LANGUAGES, utcDay } from '#rules';

import { wordsOf } from './words.js';

const DAY_MS = 86_400_000;
/** Spreadsheets count days from the end of 1899. These are 2000 to 2099. */
const SERIALS = { first: 36_526, last: 73_050, ofUnixEpoch: 25_569 };
const TIME = /(?:[T, ]+(?:at )?\d{1,2}:\d\d.*)$/;
const IN_DIGITS = /^(?:\p{L}{2,10}\.?,? )?(\d{1,4}) ?([-./ ]) ?(\d{1,2}) ?\2 ?(\d{1,4})\.?$/u;

const MONTH_NAMES = LANGUAGES.flatMap((language) =>
  Array.from({ length: 12 }, (_, index) => {
    const name = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' }).format(
      Date.UTC(2000, index),
    );
    return [wordsOf(name), index + 1];
  }),
).concat([
  ['mrz', 3],
  ['janner', 1],
  ['noiembrie', 11],
  ['setiembre', 9],
]);

/** A month's name may be cut short anywhere after three letters. French "jui" is two months, and so none. */
function monthNamed(word) {
  const months = new Set(MONTH_NAMES.filter(([name]) => name.startsWith(word)).map(([, month]) => month));
  return word.length >= 3 && months.size === 1 ? [...months][0] : undefined;
}

function dayOf(year, month, day) {
  const two = (number) => String(number).padStart(2, '0');
  const text = `${String(year).length === 2 ? `20${year}` : year}-${two(month)}-${two(day)}`;
  return isDay(text) ? text : undefined;
}

function dayInWords(text) {
  const parts = wordsOf(text).match(/[a-z]+|\d+/g) ?? [];
  // The last, since Tuesday is "mar." in three of the languages.
  const month = parts.map(monthNamed).findLast(Boolean);
  const numbers = parts.filter((part) => /\d/.test(part));
  if (!month || numbers.length !== 2) return undefined;
  const [day, year] = numbers[0].length === 4 ? numbers.toReversed() : numbers;
  return dayOf(year, month, day);
}

function dayOfNumber(number) {
  if (number >= SERIALS.first && number <= SERIALS.last)
    return utcDay(new Date((Math.floor(number) - SERIALS.ofUnixEpoch) * DAY_MS));
  const [, year, month, day] = /^(20\d\d)(\d\d)(\d\d)$/.exec(number) ?? [];
  return year && dayOf(year, month, day);
}

/** The day that a cell means with the day first and with the month first, as `{ dmy, mdy }`. Either may be missing. */
export function readingsOf(cell) {
  const either = (day) => ({ dmy: day, mdy: day });
  // A time just short of midnight is the next day, stored inexactly.
  if (cell instanceof Date)
    return either(Number.isNaN(cell.getTime()) ? undefined : utcDay(new Date(cell.getTime() + 500)));
  if (typeof cell === 'number') return either(dayOfNumber(cell));
  if (typeof cell !== 'string' || cell.length > 50) return {};
  const text = cell.replace(TIME, '');
  if (/^\d{5,8}([.,]\d+)?$/.test(text)) return either(dayOfNumber(Number(text.replace(',', '.'))));
  const [, first, separator, second, third] = IN_DIGITS.exec(text) ?? [];
  if (!first) return either(dayInWords(text));
  if (first.length === 4) return either(dayOf(first, second, third));
  return { dmy: dayOf(third, second, first), mdy: dayOf(third, first, second), isDotted: separator === '.' };
}

/** Canada writes both ways, and so may any English that names no region. */
function orderOfLocale(locale) {
  const { language, region } = new Intl.Locale(locale);
  if (region === 'CA' || (language === 'en' && !region) || (language !== 'en' && region === 'US'))
    return undefined;
  const parts = new Intl.DateTimeFormat(locale).formatToParts(0).filter(({ type }) => type !== 'literal');
  return { day: 'dmy', month: 'mdy' }[parts[0].type];
}

/**
 * Whether the day or the month comes first in a column's `readings`. Gives `{ order, unclear }`, where `unclear` is the
 * index of a cell that can be read both ways when the column itself does not tell. `order` is then the locale's, if it has one.
 */
export function orderOf(readings, locale) {
  const shown = ['dmy', 'mdy'].filter((order) =>
    readings.some((each) => each[order] && !(each.dmy && each.mdy)),
  );
  const unclear = readings.findIndex(({ dmy, mdy }) => dmy && mdy && dmy !== mdy);
  if (shown.length === 1) return { order: shown[0] };
  if (unclear < 0) return {};
  if (shown.length === 2) return { unclear };
  const order = orderOfLocale(locale);
  if (readings[unclear].isDotted) return order === 'mdy' ? { unclear } : { order: 'dmy' };
  return { order, unclear };
}
