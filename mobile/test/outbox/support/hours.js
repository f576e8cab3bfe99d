/** That a site's hours are each booked once, at the right cost. */
import { expect } from '@jest/globals';

const TAX = 1.2;

/** In cents, by plain arithmetic, so that it can disagree with the server's. Hours here have two decimals. */
function costOf(hours, { hourlyRate = 0, dayRate } = {}) {
  const centsPerDay = Math.round(100 * (dayRate ?? 8 * hourlyRate));
  return Math.round((Math.round(hours * 100) * centsPerDay * Math.round(TAX * 10)) / 8000);
}

/** Gives what the crews of these `reports`, which are all of the site's, cost at these `rates`. */
export async function judgeHours(site, reports, rates) {
  const lines = reports.flatMap(({ crew, date }) => crew.map((line) => ({ ...line, date })));
  const asBooked = (sheets) =>
    sheets.map(({ id, reportId, date, hours }) => [id, reportId, date, hours]).sort();
  expect(asBooked(await site.timesheets())).toEqual(asBooked(lines));
  return lines.reduce((sum, { workerName, hours }) => sum + costOf(hours, rates[workerName]), 0);
}
