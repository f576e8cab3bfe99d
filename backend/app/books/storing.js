/** Writes the rows of a change to the books. Like changes that follow one another share their statements. */
import map from 'lodash/map.js';
import memoize from 'lodash/memoize.js';
import zipObject from 'lodash/zipObject.js';

import { PROJECT } from '#rules';

import {
  batchesOf,
  changesFrom,
  FEW_ROWS,
  isPostgres,
  preparedWrite,
  rowsIn,
  updateRow,
} from '../database/queries.js';

/** PostgreSQL gains by fewer round trips. SQLite would write a journal for each statement of several rows. */
const rowsPerStatement = (db) => (isPostgres(db) ? 100 : 1);

/** Takes the values of its rows as one list. */
const insertionInto = memoize(({ table, columns }) =>
  preparedWrite((db, $) =>
    db.insertInto(table).values(batchesOf($, columns.length).map((row) => zipObject(columns, row))),
  ),
);

/** Takes the keys of its rows as one list. */
const deletionFrom = memoize(({ table, key }) =>
  preparedWrite((db, $) =>
    db
      .deleteFrom(table)
      .where((where) => where.or(batchesOf($, key.length).map((row) => where.and(zipObject(key, row))))),
  ),
);

/** An edit can move such a row's key, so the row is taken out and put in again. */
const hasLongKey = (kind) => kind.key.length > 1;
const goesById = ({ kind, after }) => !after && kind !== PROJECT;
const isLike = (a, b) =>
  a.kind === b.kind &&
  a.isStoredApart === b.isStoredApart &&
  (hasLongKey(a.kind) || (!a.before && !b.before) || (goesById(a) && goesById(b)));

/** The changes in their order, as runs of one kind that can share statements, and single others. */
export function runsOf(changes) {
  const runs = [];
  for (const change of changes) {
    if (runs.length > 0 && isLike(runs.at(-1)[0], change)) runs.at(-1).push(change);
    else runs.push([change]);
  }
  return runs;
}

export const idsIn = (run) => run.map(({ before }) => before.id);

async function runOn(db, statement, rows, columns) {
  for (const batch of batchesOf(rows.filter(Boolean), rowsPerStatement(db))) {
    const values = [];
    for (const row of batch) for (const column of columns) values.push(row[column]);
    await statement(db, values);
  }
}

export async function store(db, run) {
  const [{ kind, before, after }] = run;
  if (!before || hasLongKey(kind)) {
    await runOn(db, deletionFrom(kind), map(run, 'before'), kind.key);
    await runOn(db, insertionInto(kind), map(run, 'after'), kind.columns);
  } else if (after) {
    await updateRow(db, kind.table, before.id, changesFrom(before, after));
  } else if (goesById(run[0])) {
    // A project has been set aside instead, and goes last of all its rows.
    if (run.length > FEW_ROWS) await rowsIn(db.deleteFrom(kind.table), 'id', idsIn(run));
    else await runOn(db, deletionFrom(kind), map(run, 'before'), kind.key);
  }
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
