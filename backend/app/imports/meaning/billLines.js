/** The rows of a bill or a list of stages, each read by itself: its number, its name, its figures and its label. */
import { parsePercent, sumOf } from '#rules';

import { centsOf, looksLikeFigure, numberOf, productOf, UNCALCULATED } from './figures.js';
import { IS_CHAPTER, labelOf, NAMES_CHAPTER } from './labels.js';
import { textOf } from './reading.js';
import { cellOf, cellsOf, indentOf } from './table.js';
import { wordsOf } from './words.js';

const LEADING_CODE = /^((?:\d{1,3}\.)+\d{0,4}|\d\d?\)?)\s+(?:[-–]\s+)?(?=\p{Lu})/u;
const SIDE_AMOUNTS = ['budget', 'spent', 'billed'];

/** "1. 10." gives ['1', '10'], and "2.00" gives ['2']. */
function partsOfCode(code) {
  const parts = code
    .toLowerCase()
    .split(/[^a-z\d]+/)
    .filter(Boolean);
  while (parts.length > 1 && /^0+$/.test(parts.at(-1))) parts.pop();
  return parts;
}

/** Whether a line is numbered as a part of another: 2.1 of 2, or E02AM of E02. */
export function isUnder({ code }, { code: above }) {
  if (above.length === 0) return false;
  const same = (a, b) => a.replace(/^0+/, '') === b.replace(/^0+/, '');
  if (code.length > above.length) return above.every((part, at) => same(part, code[at]));
  return (
    code.length === 1 &&
    above.length === 1 &&
    /^(0\d|[a-z]+\d\d)/.test(above[0]) &&
    code[0].length > above[0].length + 1 &&
    code[0].startsWith(above[0])
  );
}

/** A spreadsheet keeps 60% as 0.6, so a column of bare figures that are all that small holds fractions. */
function percentReader(cells, read) {
  const bare = cells.filter((cell) => !String(cell).includes('%')).map((cell) => numberOf(read(cell)) ?? 0);
  const scale = bare.every((number) => number < 2) ? 100 : 1;
  return (cell) => {
    if (String(cell).includes('%')) return parsePercent(cell, { decimals: 12 }).percent ?? NaN;
    const figure = read(cell);
    const percent = figure.isText || figure.isUnreadable ? NaN : (numberOf(figure) ?? 0) * scale;
    return percent >= 0 && percent <= 100 ? percent : NaN;
  };
}

function amountOf(row, read) {
  const { value, parts, pence } = row.columns;
  if (value === undefined && parts) {
    const figures = parts.map((at) => read(row.cells[at]));
    const given = figures.filter(({ units }) => units !== undefined);
    return (
      figures.find(({ isUnreadable }) => isUnreadable) ??
      (given.length > 0 ? { units: sumOf(given, ({ units }) => units) } : {})
    );
  }
  const figure = read(cellOf(row, 'value'));
  const inPence = pence === value + 1 && read(row.cells[pence]).units;
  return inPence ? { ...figure, units: (figure.units ?? 0) + Math.round(inPence / 100) } : figure;
}

function namesOf(row) {
  const { unit, value, chapter, nature } = row.columns;
  const isText = (cell) => typeof cell === 'string' && /\p{L}{2}/u.test(cell) && !looksLikeFigure(cell);
  const texts = row.cells.filter((cell, at) => at !== value && at !== nature && isText(cell));
  // A heading often stands in a merged cell that begins left of the names.
  const stray = row.cells.find((cell, at) => ![unit, value, chapter, nature].includes(at) && isText(cell));
  const inUnit = cellOf(row, 'quantity') === null ? cellOf(row, 'unit') : null;
  const written = textOf(
    cellOf(row, 'name') ??
      stray ??
      inUnit ??
      (labelOf(wordsOf(textOf(row.cells[chapter]))) && row.cells[chapter]),
  );
  const [leading, inName] = LEADING_CODE.exec(written) ?? [];
  const ownCode = cellOf(row, 'code') === stray ? '' : textOf(cellOf(row, 'code'));
  return {
    name: written,
    words: wordsOf(written.slice(leading?.length)),
    code: partsOfCode(ownCode || inName || ''),
    texts,
  };
}

export function linesOf(reading, { rows }) {
  const read = reading.figuresFor({
    amounts: cellsOf(rows, 'value', ...SIDE_AMOUNTS).concat(
      rows.flatMap(({ cells, columns }) => (columns.parts ?? []).map((at) => cells[at])),
    ),
    measures: cellsOf(rows, 'quantity', 'rate'),
  });
  const percentOf = percentReader(cellsOf(rows, 'progress'), read);
  const amounts = rows.map((row) => amountOf(row, read));
  const hasAmounts = new Set(rows.filter((_, at) => amounts[at].units).map(({ columns }) => columns));

  return rows.map((row, at) => {
    const [quantity, rate] = ['quantity', 'rate'].map((role) => read(cellOf(row, role)));
    const product = productOf(quantity, rate);
    const written = amounts[at];
    const isWorkedOut =
      product !== undefined &&
      (cellOf(row, 'value') === UNCALCULATED || !(hasAmounts.has(row.columns) || written.isText));
    const { texts, ...names } = namesOf(row);
    const unit = textOf(cellOf(row, 'unit'));
    const isMeasured = quantity.units !== undefined || (unit !== '' && !labelOf(wordsOf(unit)));
    const hasOnlyMeasures = row.columns.value === undefined && !row.columns.parts;
    // Beside a quantity, "sum" is a unit.
    const labels = (isMeasured ? [names.name, cellOf(row, 'code') ?? ''] : [names.name, ...texts]).map(
      (text) => labelOf(wordsOf(textOf(text))),
    );
    const isLumpSum = /^sum$/i.test(unit) && !labels[0];
    return {
      ...row,
      ...names,
      cents: isWorkedOut ? product : centsOf(written),
      product,
      quantity: numberOf(quantity),
      // With no column of amounts, a lump sum and a total stand in that of the rates.
      loneRate: quantity.units === undefined ? centsOf(rate) : undefined,
      hasOnlyMeasures,
      currency: written.currency ?? rate.currency,
      isUnreadable:
        row.isSpilt ||
        (!isWorkedOut &&
          (written.isUnreadable || (hasOnlyMeasures && (quantity.isUnreadable || rate.isUnreadable)))),
      hasTextForAmount: written.isText,
      isMeasured: isMeasured || isLumpSum,
      label: isLumpSum
        ? undefined
        : (labels.find((label) => label && label.kind !== 'maybeTotal') ?? labels[0]),
      chapterWord:
        NAMES_CHAPTER.exec(wordsOf(`${textOf(cellOf(row, 'code'))} ${names.name}`))?.[1] ??
        NAMES_CHAPTER.exec(names.words)?.[1] ??
        IS_CHAPTER.exec(wordsOf(textOf(cellOf(row, 'nature'))))?.[0],
      isInCapitals: /\p{Lu}{4}/u.test(names.name) && !/\p{Ll}/u.test(names.name),
      indent: indentOf(row, 'name'),
      sides: Object.fromEntries(SIDE_AMOUNTS.map((role) => [role, read(cellOf(row, role))])),
      progressPct: percentOf(cellOf(row, 'progress')),
    };
  });
}
