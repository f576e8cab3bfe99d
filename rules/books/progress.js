/**
 * The order of a stage's progress entries, `{ date, createdAt, id, newPct }`, which never depends on when they
 * arrived. `createdAt` is an instant as `toISOString` writes it, and `id` is the report's.
 */

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** Sorts entries from first to last: by date, then `createdAt`, then id. */
export function compareProgress(a, b) {
  return compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

/** A stage's progress at the end of `day`, or after all its entries when no day is given. */
export function progressOn(entries, day) {
  const upToDay = entries.filter((entry) => day === undefined || entry.date <= day);
  return upToDay.sort(compareProgress).pop()?.newPct ?? 0;
}

/** The entry of 100 that finalizing adds, moved as late as it takes to sort after the stage's `last` entry. */
export function finalizingEntry({ date, createdAt }, last) {
  if (!last || last.date < date) return { date, createdAt, newPct: 100 };
  const afterLast = Math.max(Date.parse(createdAt), Date.parse(last.createdAt) + 1);
  return { date: last.date, createdAt: new Date(afterLast).toISOString(), newPct: 100 };
}
