/** Writes the rows of a change to the books. Like changes that follow one another share their statements. */
import memoize from 'lodash/memoize.js';
import zipObject from 'lodash/zipObject.js';

import { PROJECT } from '#rules';

import { batchesOf, changesFrom, isPostgres, prepared, rowsIn } from '../database/queries.js';

/** PostgreSQL gains by fewer round trips. SQLite would write a journal for each statement of several rows. */
const rowsPerInsertion = (db) => (isPostgres(db) ? 100 : 1);

/** Takes the values of its rows as one list. */
const insertionInto = memoize(({ table, columns }) =>
  prepared((db, $) =>
    db.insertInto(table).values(batchesOf($, columns.length).map((row) => zipObject(columns, row))),
  ),
);

const goesById = ({ kind, after }) => !after && kind !== PROJECT && kind.key.length === 1;
const isLike = (a, b) =>
  a.kind === b.kind &&
  a.isStoredApart === b.isStoredApart &&
  ((!a.before && !b.before) || (goesById(a) && goesById(b)));

/** The changes in their order, as runs of additions of one kind, runs of its deletions, and single others. */
export function runsOf(changes) {
  const runs = [];
  for (const change of changes) {
    if (runs.length > 0 && isLike(runs.at(-1)[0], change)) runs.at(-1).push(change);
    else runs.push([change]);
  }
  return runs;
}

export const idsIn = (run) => run.map(({ before }) => before.id);

async function insert(db, kind, run) {
  for (const batch of batchesOf(run, rowsPerInsertion(db))) {
    const values = [];
    for (const { after } of batch) for (const column of kind.columns) values.push(after[column]);
    await insertionInto(kind)(db, values);
  }
}

export async function store(db, run) {
  const [{ kind, before, after }] = run;
  if (!before) return insert(db, kind, run);
  if (goesById(run[0])) return rowsIn(db.deleteFrom(kind.table), 'id', idsIn(run));
  const isRow = (where) => where.and(kind.key.map((column) => where(column, '=', before[column])));
  // A project has been set aside by now, and goes last of all its rows.
  if (!after && kind === PROJECT) return undefined;
  if (!after) return db.deleteFrom(kind.table).where(isRow).execute();
  const changed = changesFrom(before, after);
  return Object.keys(changed).length > 0 && db.updateTable(kind.table).set(changed).where(isRow).execute();
}

/** Those of a run whose attachments may have to change. */
export async function touchingFiles(db, run) {
  const [{ kind, before, after }] = run;
  if (!kind.files) return [];
  if (!before) return run.filter(({ files }) => files);
  if (after || run.length === 1) return run;
  const attached = await rowsIn(db.selectFrom('attachments').select('ownerId'), 'ownerId', idsIn(run));
  const ownerIds = new Set(attached.map(({ ownerId }) => ownerId));
  return run.filter((change) => change.files || ownerIds.has(change.before.id));
}
