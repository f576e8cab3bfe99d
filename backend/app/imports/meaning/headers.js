/** Finding the rows that head a table, of one line or two, below whatever titles stand above them. */
import maxBy from 'lodash/maxBy.js';

import { looksLikeFigure } from './figures.js';
import { roleOf } from './headings.js';

/** A cover page and general terms may come first. */
export const ROWS_SEARCHED = 300;
const MONEY_ROLES = ['value', 'price', 'cost', 'rate', 'budget', 'part', 'amount', 'gross', 'debit'];

const isFilled = (cell) => cell !== null && cell !== undefined && cell !== '';
const holdsData = (row) => row.some((cell) => cell instanceof Date || looksLikeFigure(cell));

function headerOf(index, height, titles, roles) {
  const known = new Set(roles.map((each) => each?.role).filter(Boolean));
  const isHeader = known.size >= 2 && MONEY_ROLES.some((role) => known.has(role));
  return isHeader ? { index, height, titles, roles, strength: known.size } : undefined;
}

/** A heading that spans columns stands in the first of them. */
function joinedHeader(index, upper, lower, kind) {
  let spanning = '';
  const titles = Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    if (isFilled(upper[at]) || !isFilled(lower[at])) spanning = upper[at] ?? '';
    return [spanning, lower[at]].filter(isFilled).join(' ');
  });
  const roles = titles.map(
    (title, at) => roleOf(title, kind) ?? roleOf(lower[at], kind) ?? roleOf(upper[at], kind),
  );
  return headerOf(index, 2, titles, roles);
}

function singleHeader(index, row, kind) {
  const roles = row.map((cell) => roleOf(cell, kind));
  const header = headerOf(index, 1, row, roles);
  // A year or a rate of tax may head a column, among enough others.
  return holdsData(row) && !(header?.strength > 3) ? undefined : header;
}

/** The header that begins at this row, as `{ index, height, titles, roles, strength }`, if there is one. */
export function headerAt(rows, index, kind) {
  const [row, next = []] = [rows[index], rows[index + 1]];
  if (row.filter(isFilled).length < 2 || (index >= ROWS_SEARCHED && holdsData(row))) return undefined;
  const single = singleHeader(index, row, kind);
  if (holdsData(row) || holdsData(next)) return single;

  const joined = joinedHeader(index, row, next, kind);
  if (!joined) return single;
  if (singleHeader(index + 1, next, kind)?.strength >= joined.strength) return undefined;
  const namesColumns = next.filter((cell) => roleOf(cell, kind)).length >= 2;
  return namesColumns || joined.strength > (single?.strength ?? 0) ? joined : single;
}

export function headersIn(rows, kind) {
  const headers = [];
  for (let index = 0; index < rows.length; index += 1) {
    const header = headerAt(rows, index, kind);
    if (!header) continue;
    headers.push(header);
    index += header.height - 1;
  }
  return headers;
}

/** How many kinds of column the best header among these rows names. */
export const headerStrength = (rows, kind) => maxBy(headersIn(rows, kind), 'strength')?.strength ?? 0;
