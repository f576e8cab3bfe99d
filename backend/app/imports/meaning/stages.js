/** Reads a sheet of stages: a plain list, a running job's figures, or a priced bill of quantities. */
import { divideHalfUp, LIMITS, sumOf } from '#rules';

import { sortOutBill } from './bill.js';
import { linesOf } from './billLines.js';
import { chaptersOf } from './chapters.js';
import { centsOf } from './figures.js';

/** Some programs print an item's text first, and its figures on a later row. */
function nameFromAbove(lines) {
  let above;
  for (const line of lines) {
    if (
      line.is === 'item' &&
      (!line.name || (line.label && line.isMeasured && line.label.kind === 'total')) &&
      above
    ) {
      Object.assign(line, { name: above.name, code: above.code });
      above.is = 'no_amount';
    }
    if (line.is === 'item') above = undefined;
    else if (
      ['heading', 'no_amount'].includes(line.is) &&
      line.name &&
      (line.code.length > 0 || !above?.code.length)
    )
      above = line;
  }
}

function checkItem(line, reading) {
  const isFaulty = ([role, { isUnreadable, units }]) => isUnreadable || (units < 0 && role !== 'spent');
  const faulty = Object.entries(line.sides).filter(isFaulty);
  if (faulty.length > 0 || Number.isNaN(line.progressPct))
    reading.askAbout(line, 'unreadable_figure', ['ignore']);
  for (const [role] of faulty) line.sides[role] = {};
  line.progressPct ||= 0;
  const isOff = line.product && Math.abs(line.product - line.cents) > 100 + Math.abs(line.cents) / 100;
  if (isOff) reading.warn('product_differs', line);
}

/** A chapter's progress is that of its items, weighted by their value. Progress is kept in whole percent. */
function stageOf({ name, items }, columns, reading) {
  const contractValue = sumOf(items, ({ cents }) => cents);
  const stage = { line: items[0].line, name: name || `#${items[0].line}`, contractValue };
  for (const role of Object.keys(items[0].sides))
    if (columns[role] !== undefined) stage[role] = sumOf(items, ({ sides }) => centsOf(sides[role]) ?? 0);
  if (columns.progress === undefined) return stage;

  const hundredths = (item) => BigInt(Math.round(item.progressPct * 100));
  const done = items.reduce((sum, item) => sum + BigInt(item.cents) * hundredths(item), 0n);
  const pct = contractValue > 0 ? divideHalfUp(done, contractValue * 100) : Math.round(items[0].progressPct);
  if (contractValue > 0 && BigInt(pct) * BigInt(contractValue) * 100n !== done)
    reading.warn('progress_rounded', items[0]);
  return { ...stage, progressPct: Math.min(100, Math.max(0, pct)) };
}

export function readStages(reading, table) {
  const { columns } = table;
  const lines = linesOf(reading, table);
  const statedTotal = sortOutBill(lines, reading);
  nameFromAbove(lines);

  const priced = lines.filter((line) => line.is === 'item');
  const kept = new Set(reading.inOneCurrency(priced, table.titles[columns.value ?? columns.rate]?.title));
  for (const line of lines) {
    if (line.lacksAmount) reading.warn('no_amount', line);
    if (line.is === 'unreadable_amount') reading.skipIfAgreed(line, line.is);
    else if (line.is !== 'item') reading.skip(line, line.is);
    else if (kept.has(line)) checkItem(line, reading);
    else line.is = 'other_currency';
  }
  if (columns.isGross) reading.warn('gross');

  const items = [...kept];
  const isBill = items.some((item) => item.isMeasured);
  // In a workbook that has a sheet for each trade, a sheet with no chapters is one.
  const chapters =
    chaptersOf(lines) ??
    (reading.isOneOfSeveral && isBill ? [{ name: reading.sheet.name, items }] : undefined);
  const isRunningList =
    columns.progress !== undefined &&
    !isBill &&
    columns.chapter === undefined &&
    items.length <= LIMITS.stagesPerProject;
  const level = chapters && (reading.choices.level ?? (isRunningList ? 'lines' : 'chapters'));
  const groups = level === 'chapters' ? chapters : items.map((item) => ({ name: item.name, items: [item] }));
  return {
    rows: groups.map((group) => stageOf(group, columns, reading)),
    statedTotal,
    level,
    itemCount: items.length,
  };
}
