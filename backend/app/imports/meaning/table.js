/** A sheet as a table: its rows, each with the columns of the header above it. Titles and headers are set aside. */
import maxBy from 'lodash/maxBy.js';

import { IMPORT_COLUMNS } from '#rules';

import { chooseColumns } from './columns.js';
import { headersIn } from './headers.js';
import { textOf } from './reading.js';

const MOST_COLUMNS = 200;
/** A later row with fewer known headings than this is a row of the table, whatever its words. */
const CERTAIN_HEADER = 3;

/** Spreadsheets guard text with `="007"`, and exports keep it from running as a formula with an apostrophe. */
function tidy(cell) {
  if (typeof cell === 'boolean') return String(cell);
  if (typeof cell !== 'string') return cell;
  return (
    cell
      .trim()
      .replace(/^="(.*)"$/, '$1')
      .replace(/^'(?=[-=+@\d])/, '') || null
  );
}

/** Romanian forms number their columns on a row of its own: 0, 1, 2, 3, 4 = 2 x 3. */
function numbersColumns(cells) {
  const numbers = cells
    .filter((cell) => cell !== null)
    .map((cell) => Number(/^\(?(\d+)\)?( ?=.*)?$/.exec(cell)?.[1]));
  return numbers.length > 3 && numbers[0] <= 1 && numbers.every((number, at) => number === numbers[0] + at);
}

function headersOf(grid, { kind, choices }) {
  const found = headersIn(grid, kind);
  const main = maxBy(found, 'strength');
  if (choices.headerLine === undefined) {
    const isHeader = (each) =>
      each.index <= main.index || each.strength >= Math.min(CERTAIN_HEADER, main.strength);
    return { main, headers: found.filter(isHeader) };
  }
  const index = choices.headerLine - 1;
  const chosen = found.find((each) => each.index === index) ?? {
    index,
    height: 1,
    titles: grid[index] ?? [],
    roles: [],
  };
  return index < 0
    ? { headers: [] }
    : {
        main: chosen,
        headers: [chosen, ...found.filter((each) => each.index > index && each.strength >= CERTAIN_HEADER)],
      };
}

const layoutOf = ({ roles }) =>
  roles
    .map((each) => each?.role ?? '')
    .join()
    .replace(/,+$/, '');

/** Gives `{ rows, columns, titles, headerLine }`. A row is `{ line, cells, untidied, columns }`. */
export function tableOf(reading) {
  const { sheet, kind } = reading;
  const grid = sheet.rows.map((row) => row.slice(0, MOST_COLUMNS).map(tidy));
  const { main = { index: -1, height: 1, titles: [], roles: [] }, headers } = headersOf(grid, reading);
  const starts = new Map(headers.map((header) => [header.index, header]));

  // A sheet may repeat its header on each page, or hold a summary and a bill with columns of their own.
  const bodies = new Map([[layoutOf(main), { header: main, rows: [] }]]);
  const rows = [];
  let header = headers.length > 0 ? undefined : main;
  grid.forEach((cells, index) => {
    header = starts.get(index) ?? header;
    if (cells.every((cell) => cell === null)) return;
    const row = { line: index + 1, cells, untidied: sheet.rows[index] };
    if (!header) return reading.skip(row, 'title');
    const afterHeader = index - header.index - header.height;
    if (afterHeader < 0 || (afterHeader === 0 && numbersColumns(cells)))
      return header !== main && reading.skip(row, 'header');
    if (!bodies.has(layoutOf(header))) bodies.set(layoutOf(header), { header, rows: [] });
    // An amount such as 1,250.00 that lost its quotes spills into the next cell.
    row.isSpilt =
      sheet.delimiter === ',' &&
      header.index >= 0 &&
      cells.length > header.titles.length &&
      /^\d/.test(cells.findLast((cell) => cell !== null)) &&
      cells.slice(header.titles.length).some(Boolean);
    bodies.get(layoutOf(header)).rows.push(row);
    return rows.push(row);
  });

  for (const body of bodies.values()) {
    body.columns = chooseColumns(reading, body, { isMain: body.header === main });
    for (const row of body.rows) row.columns = body.columns;
  }
  const { columns } = bodies.get(layoutOf(main));
  const width = grid.reduce(
    (most, cells) => Math.max(most, cells.findLastIndex((cell) => cell !== null) + 1),
    0,
  );
  return {
    rows,
    columns,
    headerLine: main.index + 1,
    chosen: Object.fromEntries(IMPORT_COLUMNS[kind].map((role) => [role, columns[role] ?? null])),
    titles: Array.from({ length: width }, (_, at) => ({
      title: textOf(main.titles[at]).slice(0, 60),
      sample: textOf(rows.find(({ cells }) => (cells[at] ?? null) !== null)?.cells[at]).slice(0, 60),
    })),
  };
}

/** A row's cell in the column that has this role. */
export const cellOf = ({ cells, columns }, role) => cells[columns[role]] ?? null;

export const indentOf = ({ untidied, columns }, role) => /^\s*/.exec(untidied[columns[role]] ?? '')[0].length;

export const cellsOf = (rows, ...roles) =>
  roles.flatMap((role) => rows.map((row) => cellOf(row, role)).filter((cell) => cell !== null));
