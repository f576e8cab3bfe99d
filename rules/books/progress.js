/**
 * The order of a stage's progress entries, `{ date, createdAt, id, newPct }`, which never depends on when they
 * arrived. `createdAt` is an instant as `toISOString` writes it, and `id` is the report's.
 */

/** Sorts after any day or instant. */
const AFTER_ALL = '9';

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Sorts entries from first to last: by date, then `createdAt`, then id. */
export function compareProgress(a, b) {
  return compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

/**
 * The entries on either side of `place`, in order, as `{ earlier, later }`. A place is a report's `{ date, createdAt,
 * id }`, whose own entry is on neither side, or `{ date }` for that day's end, or `{}` for after every entry.
 */
export function entriesAround(entries, { date = AFTER_ALL, createdAt = AFTER_ALL, id }) {
  const others = entries.filter((entry) => id === undefined || entry.id !== id).sort(compareProgress);
  const isEarlier = (entry) => compareProgress(entry, { date, createdAt, id }) < 0;
  return { earlier: others.filter(isEarlier), later: others.filter((entry) => !isEarlier(entry)) };
}

/** A stage's progress at the end of `day`, or after all its entries when no day is given. */
export const progressOn = (entries, day) => entriesAround(entries, { date: day }).earlier.at(-1)?.newPct ?? 0;

/** The entry of 100 that finalizing adds, moved as late as it takes to sort after the stage's `last` entry. */
export function finalizingEntry({ date, createdAt }, last) {
  if (!last || last.date < date) return { date, createdAt, newPct: 100 };
  const afterLast = Math.max(Date.parse(createdAt), Date.parse(last.createdAt) + 1);
  return { date: last.date, createdAt: new Date(afterLast).toISOString(), newPct: 100 };
}
