/** The next invoice number in a firm's own pattern, which may hold a prefix, a count and part of the date. */
import { addMonthsToDay } from './calendar.js';

/** The ways in which a number spells its period, the most telling first. A dash is any separator, or none. */
const STAMPS = ['YYYY-MM-DD', 'YYYY-MM', 'MM-YYYY', 'YYYY', 'YY-MM', 'MM-YY', 'YY'];
const PLACES_IN_DAY = { YYYY: [0, 4], YY: [2, 4], MM: [5, 7], DD: [8, 10] };
const LAST_DIGITS = /\d+(?=\D*$)/;
/** What stands before a closing year, even when no invoice's day confirms it: "14/2025" and "014/25". */
const BEFORE_CLOSING_YEAR = /^(?!\D*20\d\d[/-]20\d\d$).*\d(?=[/-]20\d\d$)|^.*\b0\d\d+(?=\/[2-9]\d$)/s;

const partsOf = (stamp, day) => stamp.split('-').map((part) => day.slice(...PLACES_IN_DAY[part]));

/** As in "14/2026-27". It turns on a day that the number doesn't tell, so its count just runs on. Matches up to it. */
function financialYearIn(number) {
  const found = /^.*\d(?=[/-]20(\d\d)[/-](\d\d)$)/s.exec(number);
  return found && found[2] - found[1] === 1 ? found : null;
}

/** Cuts `number` around the place where it spells `day` as `stamp`, if a count stands beside that. */
function cutAtStamp(number, stamp, day) {
  const spelled = partsOf(stamp, day).join('([-/.]?)');
  const found = new RegExp(`^(.*\\D|)${spelled}((?:\\D.*|\\d{3,}\\D*)?)$`).exec(number);
  if (!found) return null;
  const [, before, ...separators] = found;
  const after = separators.pop();
  return /\d/.test(before + after) ? { before, separators, after, stamp, day } : null;
}

const raise = (text) =>
  text.replace(LAST_DIGITS, (count) => String(BigInt(count) + 1n).padStart(count.length, '0'));

/** Only leading zeros show that a count has a fixed width. */
const restart = (text) =>
  text.replace(LAST_DIGITS, (count) => '1'.padStart(count.length, count[0] === '0' ? '0' : ''));

function nextInPeriod({ before, separators, after, stamp, day }, date) {
  const parts = partsOf(stamp, date);
  const spelled = parts.map((part, index) => part + (separators[index] ?? '')).join('');
  const step = parts.join() === partsOf(stamp, day).join() ? raise : restart;
  if (!/\d/.test(after)) return step(before) + spelled + after;
  // A count that runs on from the year, as in 2026141, keeps its width.
  const width = /^\d/.test(after) ? after.length : 0;
  return before + spelled + step(after).padStart(width, '0');
}

/**
 * The number after `last`, whose invoice is dated `lastDate`, for one dated `date`. "001/27" gives "002/27",
 * and a new year or month starts the count again: "41/2026" gives "1/2027".
 */
export function invoiceNumberAfter(last = 'INV-0000', { date, lastDate = date } = {}) {
  // The first invoices of January often still carry December's series.
  const days = date ? [lastDate, date, addMonthsToDay(lastDate, -1)] : [];
  const cut = STAMPS.flatMap((stamp) => days.map((day) => cutAtStamp(last, stamp, day))).find(Boolean);
  const financialYear = financialYearIn(last);
  if (cut && !financialYear) return nextInPeriod(cut, date);

  const end = (financialYear ?? BEFORE_CLOSING_YEAR.exec(last))?.[0].length ?? last.length;
  return /\d/.test(last) ? raise(last.slice(0, end)) + last.slice(end) : `${last}-2`;
}
