/**
 * A thread that turns the sheets it is given into an XLSX file, which the library does in one long go.
 * Text is stored as text, so nothing that a user typed can run as a formula or be taken for a number.
 */
import { parentPort, workerData } from 'node:worker_threads';

import writeExcelFile from 'write-excel-file/node';

const BOLD = { fontWeight: 'bold' };
const HEADING = { ...BOLD, wrap: true, alignVertical: 'center', backgroundColor: '#9BE8F0', height: 32 };
const TOTAL = { ...BOLD, topBorderStyle: 'thin' };
const WIDTHS = { text: 14, amount: 18, other: 13, most: 44 };

function storedText(text) {
  // The format reads _x0041_ as an escaped "A".
  const escaped = text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  // The library keeps its texts in a plain object, where "constructor" is taken. It drops the NUL as it writes.
  return escaped in Object.prototype ? `${escaped}\0` : escaped;
}

const CELLS = {
  text: (text) => ({ type: String, value: storedText(text), format: '@' }),
  // The nearest number to a whole count of cents prints as exactly those cents.
  amount: (cents) => ({ type: Number, value: cents / 100, format: '#,##0.00' }),
  day: (day) => ({ type: Date, value: new Date(day), format: 'yyyy-mm-dd', align: 'left' }),
  hours: (hours) => ({ type: Number, value: hours, format: '#,##0.00##' }),
  percent: (pct) => ({ type: Number, value: pct }),
};

function widthOf(type, index, rows) {
  if (type !== 'text') return WIDTHS[type] ?? WIDTHS.other;
  const longest = rows.reduce((most, row) => Math.max(most, row[index]?.length ?? 0), WIDTHS.text);
  return Math.min(longest + 2, WIDTHS.most);
}

function sheetOf({ name, caption, columns, rows, total }) {
  const cellsOf = (row) => row.map((value, at) => (value === null ? null : CELLS[columns[at].type](value)));
  const alignOf = (type) => (['text', 'day'].includes(type) ? 'left' : 'right');
  const head = [
    caption && [{ value: caption, ...BOLD }],
    columns.map(({ title, type }) => ({ value: title, align: alignOf(type), ...HEADING })),
  ].filter(Boolean);
  const foot = total ? [cellsOf(total).map((cell) => ({ ...cell, ...TOTAL }))] : [];
  return {
    sheet: name,
    data: [...head, ...rows.map(cellsOf), ...foot],
    columns: columns.map(({ type }, index) => ({ width: widthOf(type, index, rows) })),
    stickyRowsCount: head.length,
    orientation: 'landscape',
  };
}

parentPort.postMessage(await writeExcelFile(workerData.map(sheetOf)).toBuffer());
