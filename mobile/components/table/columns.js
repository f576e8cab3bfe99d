/**
 * What follows from a table's columns. A column is `{ title, width }` with one of:
 *   text(item)    words
 *   cents(item)   an amount, or null: right-aligned and totalled; with `profit`, red below zero
 *   draw(item)    anything else, with `sortBy(item)`, and perhaps `align` and a drawn `footer`
 * The one that `names` the record is bold, and `grows` shares out the spare room. In too little room the column with
 * the highest `spare` goes first, and one with none stays. `total` is the server's sum, in cents, of a paged list.
 */
import { sumOf } from '#rules';

export const AMOUNT_WIDTH = 128;

export const widthOf = (column) => column.width ?? AMOUNT_WIDTH;

export const alignOf = (column) => (column.cents ? 'right' : (column.align ?? 'left'));

export function columnsThatFit(columns, room) {
  const sparest = Math.max(...columns.map(({ spare = 0 }) => spare));
  if (sparest === 0 || sumOf(columns, widthOf) <= room) return columns;
  return columnsThatFit(
    columns.filter(({ spare }) => spare !== sparest),
    room,
  );
}

export function totalOf(column, items, isWhole) {
  if (!column.cents) return null;
  if (column.total !== undefined) return column.total;
  return isWhole ? sumOf(items, (item) => column.cents(item) ?? 0) : null;
}

/** Rows with nothing in the column come last, whichever way it is sorted. */
export function sortedBy(items, column, { isDescending, locale }) {
  const valueOf = column.sortBy ?? column.cents ?? column.text;
  const collator = new Intl.Collator(locale, { numeric: true });
  const compare = (a, b) => (typeof a === 'string' ? collator.compare(a, b) : a - b);
  const isBlank = (item) => (valueOf(item) ?? '') === '';
  const filled = items.filter((item) => !isBlank(item));
  filled.sort((a, b) => compare(valueOf(a), valueOf(b)) * (isDescending ? -1 : 1));
  return [...filled, ...items.filter(isBlank)];
}

/** A heading sorts one way, then the other, then gives the list its own order back. Amounts begin with the largest. */
export function nextSort(sort, column) {
  const first = { title: column.title, isDescending: Boolean(column.cents) };
  if (sort?.title !== column.title) return first;
  return sort.isDescending === first.isDescending ? { ...sort, isDescending: !sort.isDescending } : null;
}
