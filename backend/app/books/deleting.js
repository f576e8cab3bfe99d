/** What stands in the way of deleting a record, and what goes with it. Both follow from the declared kinds. */
import { sql } from 'kysely';

import { KINDS, PROJECT, STAGE } from '#rules';

import { batchesOf, rowsIn } from '../database/queries.js';
import { detachAllOf } from '../media/attachments.js';
import { releaseFiles } from '../media/claims.js';
import { idsIn } from './storing.js';

const tablesOf = (isWanted) => [...new Set(KINDS.filter(isWanted).map((kind) => kind.table))];

async function hasRowIn(db, tables, condition) {
  for (const table of tables) {
    if (await db.selectFrom(table).select('id').where(condition).limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export const stageHasRecords = (db, stageId) =>
  hasRowIn(
    db,
    tablesOf((kind) => kind.columns.includes('stageId')),
    (where) => where('stageId', '=', stageId),
  );

export const projectHasOthersRecords = ({ db, member }, projectId) =>
  hasRowIn(
    db,
    tablesOf((kind) => kind.isAuthored),
    (where) => where('projectId', '=', projectId).and('createdBy', '!=', member.userId),
  );

/** Remembers the ids of these records, so that a create that is sent again cannot bring one back. */
function keepAllDeleted(db, records, name = sql.lit(null).as('name')) {
  return db
    .insertInto('deletions')
    .columns(['id', 'createdBy', 'companyId', 'arrived', 'name'])
    .expression(records.select(['id', 'createdBy', 'companyId', sql.lit(1).as('arrived'), name]))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The database removes the project's records with it. */
async function clearProject(call, tally, { id: projectId }) {
  const { db } = call;
  for (const table of tablesOf((kind) => kind.columns.includes('projectId'))) {
    await keepAllDeleted(db, db.selectFrom(table).where('projectId', '=', projectId));
  }
  await releaseFiles(call, await detachAllOf(call, 'projectId', projectId));

  const totals = await db.deleteFrom('totals').where('scopeId', '=', projectId).returningAll().execute();
  for (const row of totals) tally.addToRow({ ...row, scopeId: call.company.id }, row, -1);
  const stageIds = db.selectFrom('stages').select('id').where('projectId', '=', projectId);
  await db.deleteFrom('totals').where('scopeId', 'in', stageIds).execute();
}

/** Comes just before a run of rows is deleted. A stage's name is kept for the reports that are still to arrive. */
export async function clearAway(call, tally, run) {
  const { db } = call;
  const [{ kind, before }] = run;
  if (kind === PROJECT) await clearProject(call, tally, before);
  if (kind === STAGE) {
    await rowsIn(db.deleteFrom('totals'), 'scopeId', idsIn(run));
    tally.forget(idsIn(run));
  }
  if (kind.isLine) return;
  for (const ids of batchesOf(idsIn(run)))
    await keepAllDeleted(
      db,
      db.selectFrom(kind.table).where('id', 'in', ids),
      kind === STAGE ? 'name' : undefined,
    );
}
