/** What stands in the way of deleting a record, and what goes with it. Both follow from the declared kinds. */
import { sql } from 'kysely';

import { KINDS, PROJECT, STAGE } from '#rules';

import { keepDeleted } from '../access/records.js';
import { detachAllOf } from '../media/attachments.js';
import { releaseFiles } from '../media/claims.js';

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

/** The database removes the project's records with it. */
async function clearProject(call, tally, { id: projectId }) {
  const { db } = call;
  for (const table of tablesOf((kind) => kind.columns.includes('projectId'))) {
    const records = db.selectFrom(table).where('projectId', '=', projectId);
    await db
      .insertInto('deletions')
      .columns(['id', 'createdBy', 'companyId', 'arrived'])
      .expression(records.select(['id', 'createdBy', 'companyId', sql.lit(1).as('arrived')]))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await releaseFiles(call, await detachAllOf(call, 'projectId', projectId));

  const totals = await db.deleteFrom('totals').where('scopeId', '=', projectId).returningAll().execute();
  for (const row of totals) tally.addToRow({ ...row, scopeId: call.company.id }, row, -1);
  const stageIds = db.selectFrom('stages').select('id').where('projectId', '=', projectId);
  await db.deleteFrom('totals').where('scopeId', 'in', stageIds).execute();
}

/** Comes just before the row itself is deleted. A stage's name is kept for the reports that are still to arrive. */
export async function clearAway(call, tally, { kind, before }) {
  if (kind === PROJECT) await clearProject(call, tally, before);
  if (kind === STAGE) await call.db.deleteFrom('totals').where('scopeId', '=', before.id).execute();
  if (!kind.isLine) await keepDeleted(call.db, before, { name: kind === STAGE ? before.name : null });
}
