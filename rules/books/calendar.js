/** Calendar days ("2027-01-06") and months ("2027-01") as text, which no time zone can shift. */

const DAY_MS = 86_400_000;

const twoDigits = (number) => String(number).padStart(2, '0');
const startOf = (day) => Date.parse(`${day}T00:00:00.000Z`);

/** The day on which a Date falls in UTC. */
export const utcDay = (date) => date.toISOString().slice(0, 10);

/** The day on which a Date falls in this device's time zone. */
export function localDay(date) {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Noon of a day in this device's time zone, for pickers and formatters that want a Date. */
export function dayToDate(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const isMonth = (text) => typeof text === 'string' && /^\d{4}-(0[1-9]|1[0-2])$/.test(text);

export function isDay(text) {
  if (typeof text !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(text) || !isMonth(monthOf(text))) return false;
  const date = Number(text.slice(8));
  return date >= 1 && date <= daysInMonth(monthOf(text));
}

export const addDays = (day, count) => utcDay(new Date(startOf(day) + count * DAY_MS));

/** How many days `to` lies after `from`. */
export const daysBetween = (from, to) => (startOf(to) - startOf(from)) / DAY_MS;

export const monthOf = (day) => day.slice(0, 7);

export function addMonths(month, count) {
  const [year, number] = month.split('-').map(Number);
  return monthOf(utcDay(new Date(Date.UTC(year, number - 1 + count))));
}

export function daysInMonth(month) {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number, 0)).getUTCDate();
}

export const firstDayOf = (month) => `${month}-01`;

export const lastDayOf = (month) => `${month}-${daysInMonth(month)}`;

/** The same day of the month `count` months on, or that month's last day if it is shorter. */
export function addMonthsToDay(day, count) {
  const month = addMonths(monthOf(day), count);
  return `${month}-${twoDigits(Math.min(Number(day.slice(8)), daysInMonth(month)))}`;
}

/** The `count` months that end with `month`, oldest first. */
export function monthsEndingWith(month, count) {
  return Array.from({ length: count }, (_, index) => addMonths(month, index + 1 - count));
}
