/**
 * Calendar days ("2027-01-06") and months ("2027-01") as text, which no time zone can shift.
 * date-fns is imported function by function, since its index would all end up in the web bundle.
 */
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** The day on which a Date falls in UTC. */
export const utcDay = (date) => date.toISOString().slice(0, 10);

/** The day on which a Date falls in this device's time zone. */
export const localDay = (date) => formatISO(date, { representation: 'date' });

/** A day as a Date in this device's time zone, at noon, which no change of the clocks skips. */
export function dayToDate(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const monthOf = (day) => day.slice(0, 7);

export const firstDayOf = (month) => `${month}-01`;

const daysInMonth = (month) => getDaysInMonth(dayToDate(firstDayOf(month)));

export const lastDayOf = (month) => `${month}-${daysInMonth(month)}`;

export const isMonth = (text) => typeof text === 'string' && /^\d{4}-(0[1-9]|1[0-2])$/.test(text);

export function isDay(text) {
  if (typeof text !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(text) || !isMonth(monthOf(text))) return false;
  return text >= firstDayOf(monthOf(text)) && text <= lastDayOf(monthOf(text));
}

export const addDays = (day, count) => localDay(addDaysToDate(dayToDate(day), count));

/** How many days `to` lies after `from`. A bare day is parsed as UTC, where every day is as long. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** The same day of the month `count` months on, or that month's last day if it is shorter. */
export const addMonthsToDay = (day, count) => localDay(addMonthsToDate(dayToDate(day), count));

export const addMonths = (month, count) => monthOf(addMonthsToDay(firstDayOf(month), count));

/** The `count` months that end with `month`, oldest first. */
export function monthsEndingWith(month, count) {
  return Array.from({ length: count }, (_, index) => addMonths(month, index + 1 - count));
}
