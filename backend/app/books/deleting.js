/** What stands in the way of deleting a record, and what goes with it. Both follow from the declared kinds. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { KINDS, PROJECT, STAGE } from '#rules';

import { keepDeleted } from '../access/records.js';
import { batchesOf, FEW_ROWS, rowsIn, updateRow } from '../database/queries.js';
import { anyRowOf, canBeLeftOver, listAsLeftover, NO_OWNER } from './leftovers.js';
import { idsIn } from './storing.js';

const BLANK_COMPANY = { name: '', currency: '', currencyLocked: 0, taxHundredths: 0, ownerId: NO_OWNER };

const tablesOf = (isWanted) => [...new Set(KINDS.filter(isWanted).map((kind) => kind.table))];

export const TABLES_OF_PROJECT = tablesOf((kind) => kind.columns.includes('projectId'));

const hasRowOnStage = anyRowOf(
  tablesOf((kind) => kind.columns.includes('stageId')),
  (where, $) => where('stageId', '=', $.stageId),
);

export const stageHasRecords = (db, stageId) => hasRowOnStage(db, { stageId });

const hasOthersRow = anyRowOf(
  tablesOf((kind) => kind.isAuthored),
  (where, $) => where('projectId', '=', $.projectId).and('createdBy', '!=', $.userId),
);

export const projectHasOthersRecords = ({ db, member: { userId } }, projectId) =>
  hasOthersRow(db, { projectId, userId });

/** Remembers the ids of these records, so that a create that is sent again cannot bring one back. */
export function keepAllDeleted(db, records) {
  return db
    .insertInto('deletions')
    .columns(['id', 'createdBy', 'companyId', 'arrived'])
    .expression(records.select(['id', 'createdBy', 'companyId', sql.lit(1).as('arrived')]))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Moves a project to a company of its own that has no owner. Its costs and reports are too many to move, and are left over. */
async function setProjectAside(call, tally, project) {
  const { db, company } = call;
  const companyId = randomUUID();
  await db
    .insertInto('companies')
    .values({ ...BLANK_COMPANY, id: companyId, createdAt: call.now })
    .execute();
  await updateRow(db, 'projects', project.id, { companyId });
  const isOfProject = (where) => where('projectId', '=', project.id);
  for (const table of TABLES_OF_PROJECT.filter((each) => !canBeLeftOver(each))) {
    await keepAllDeleted(db, db.selectFrom(table).where(isOfProject));
    await db.updateTable(table).set({ companyId }).where(isOfProject).execute();
  }
  for (const table of ['assignments', 'inviteSites']) await db.deleteFrom(table).where(isOfProject).execute();
  await listAsLeftover(call, { companyId: company.id, namedIn: 'projectId', id: project.id });

  const totals = await db.deleteFrom('totals').where('scopeId', '=', project.id).returningAll().execute();
  for (const row of totals) tally.addToRow({ ...row, scopeId: company.id }, row, -1);
}

/** Comes just before a run of rows is deleted. A stage's name is kept for the reports that are still to arrive. */
export async function clearAway(call, tally, run) {
  const { db } = call;
  const [{ kind, before }] = run;
  if (kind === STAGE) {
    await rowsIn(db.deleteFrom('totals'), 'scopeId', idsIn(run));
    tally.forget(idsIn(run));
  }
  if (kind.isLine) return;
  if (kind === STAGE || run.length <= FEW_ROWS) {
    for (const { before: row } of run) await keepDeleted(db, row, { name: kind === STAGE ? row.name : null });
  } else {
    for (const ids of batchesOf(idsIn(run)))
      await keepAllDeleted(db, db.selectFrom(kind.table).where('id', 'in', ids));
  }
  if (kind === PROJECT) await setProjectAside(call, tally, before);
}
