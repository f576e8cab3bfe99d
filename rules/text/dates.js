/** Days, months and instants, written the locale's way. Months are named, as 01/02 means two different days. */
import { dateFormat } from './intl.js';

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
};

/** A calendar day is the same everywhere, so it is built and read in UTC. */
const onCalendar = (day, locale, options) =>
  dateFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }).format(
    new Date(`${day}T12:00:00Z`),
  );

/** 'YYYY-MM-DD' as "Jan 6" (short), "Jan 6, 2027" (medium) or "Wednesday, January 6, 2027" (long). */
export const formatDay = (day, { locale, style = 'medium' }) => onCalendar(day, locale, DAY_STYLES[style]);

/** 'YYYY-MM' as "January" (long), "Jan" (short) or "J" (narrow). */
export const formatMonth = (month, { locale, style = 'long', withYear = false }) =>
  onCalendar(`${month}-15`, locale, { month: style, ...(withYear && { year: 'numeric' }) });

/** An ISO instant as the day and time on the device's clock. */
export function formatInstant(iso, { locale }) {
  const instant = new Date(iso);
  // A formatter keeps the zone that it was built in, and a phone can travel: shift the instant instead.
  const onLocalClock = new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000);
  const options = { ...DAY_STYLES.medium, hour: 'numeric', minute: '2-digit' };
  return dateFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }).format(onLocalClock);
}
