/** Removes the rows that are in nobody's books, a few in each commit. It can stop anywhere and be run again. */
import { sql } from 'kysely';

import { PROGRESS } from '#rules';

import { keepAllDeleted, TABLES_OF_PROJECT } from '../books/deleting.js';
import { findLeftover, isLeftover, liveCompanies, NO_OWNER, unlistLeftover } from '../books/leftovers.js';
import { inCompanyTurn } from '../database/transactions.js';
import { detachAllOf } from '../media/attachments.js';
import { releaseFiles, removeFiles } from '../media/claims.js';

export const ROWS_PER_TURN = 500;
const OWNERS_PER_TURN = 20;

/** An import that has been adding rows for this long was cut short. */
const ATTEMPT_MS = 600_000;

/** The tables of a company that grow with its work, with their keys. The database removes the others with it. */
const GROWING = {
  notifications: ['id'],
  auditLog: ['id'],
  edits: ['id', 'createdBy'],
  deletions: ['id', 'createdBy'],
};

/** Runs `step(call)` in turns of its own for as long as it finds something to do. */
async function repeatInTurns(services, companyId, step) {
  for (let hasMore = true; hasMore;) {
    let pending;
    hasMore = await inCompanyTurn(services.db, companyId, (db) => {
      pending = [];
      return step({ files: services.files, db, afterCommit: (task) => pending.push(task) });
    });
    for (const task of pending) await task();
  }
}

async function deleteSome(db, table, key, condition) {
  const some = db.selectFrom(table).select(key).where(condition).limit(ROWS_PER_TURN);
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where(sql`(${sql.join(key.map((column) => sql.ref(column)))})`, 'in', some)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

async function idsOfSome(db, table, condition) {
  const rows = await db.selectFrom(table).select('id').where(condition).limit(ROWS_PER_TURN).execute();
  return rows.map(({ id }) => id);
}

async function deleteSomeRecords(db, table, condition) {
  const ids = await idsOfSome(db, table, condition);
  if (ids.length === 0) return false;
  const isOfLiveCompany = (where) =>
    where.exists(liveCompanies(db).select('id').whereRef('companies.id', '=', `${table}.companyId`));
  await keepAllDeleted(db, db.selectFrom(table).where('id', 'in', ids).where(isOfLiveCompany));
  await db.deleteFrom(table).where('id', 'in', ids).execute();
  return true;
}

async function detachSome(call, projectId) {
  const attachments = call.db.selectFrom('attachments').select('ownerId').where('projectId', '=', projectId);
  const owners = await attachments.limit(OWNERS_PER_TURN).execute();
  for (const { ownerId } of owners) await releaseFiles(call, await detachAllOf(call, ownerId));
  return owners.length > 0;
}

/** Removes a project that has been set aside. The empty company in which it stood is left to the sweep. */
export async function clearProject(services, companyId, id) {
  const inTurns = (step) => repeatInTurns(services, companyId, step);
  const isOfProject = (where) => where('projectId', '=', id);
  const isOfItsStages = (column) => (where) =>
    where(column, 'in', where.selectFrom('stages').select('id').where(isOfProject));

  await inTurns((call) => detachSome(call, id));
  await inTurns(({ db }) => deleteSome(db, 'progress', PROGRESS.key, isOfItsStages('stageId')));
  await inTurns(({ db }) =>
    deleteSome(db, 'totals', ['scopeId', 'span', 'period'], isOfItsStages('scopeId')),
  );
  // Lines go before the records that would take them along.
  for (const table of TABLES_OF_PROJECT.toReversed())
    await inTurns(({ db }) => deleteSomeRecords(db, table, isOfProject));
  await inCompanyTurn(services.db, companyId, async (db) => {
    await db.deleteFrom('totals').where('scopeId', '=', id).execute();
    await db.deleteFrom('projects').where('id', '=', id).execute();
    await unlistLeftover(db, { companyId, namedIn: 'projectId', id });
  });
}

/** Empties a company that has no owner, and removes it. */
export async function clearCompany(services, id) {
  const projects = await services.db
    .selectFrom('projects')
    .leftJoin('leftovers', (join) =>
      join.onRef('leftovers.id', '=', 'projects.id').on('namedIn', '=', 'projectId'),
    )
    .select(['projects.id', 'leftovers.companyId as formerCompanyId'])
    .where('projects.companyId', '=', id)
    .execute();
  for (const project of projects) await clearProject(services, project.formerCompanyId ?? id, project.id);

  const isOfCompany = (where) => where('companyId', '=', id);
  await repeatInTurns(services, id, async (call) => {
    const ids = await idsOfSome(call.db, 'media', isOfCompany);
    if (ids.length > 0) await removeFiles(call, (where) => where('id', 'in', ids));
    return ids.length > 0;
  });
  for (const [table, key] of Object.entries(GROWING))
    await repeatInTurns(services, id, ({ db }) => deleteSome(db, table, key, isOfCompany));
  await inCompanyTurn(services.db, id, async (db) => {
    await db.deleteFrom('totals').where('scopeId', '=', id).execute();
    await db.deleteFrom('companies').where('id', '=', id).execute();
  });
}

/** Removes an import's rows if they are left over. With an `attemptId`, only if they are that attempt's. */
export async function clearImport(services, { attemptId, ...leftover }) {
  const { companyId, id } = leftover;
  const listed = await inCompanyTurn(services.db, companyId, (db) => {
    const ending = db.updateTable('leftovers').set({ attemptId: null }).where(isLeftover(leftover));
    return (attemptId ? ending.where('attemptId', '=', attemptId) : ending).returning('id').execute();
  });
  if (listed.length === 0) return;

  const isOfImport = (where) => where.and({ importId: id, companyId });
  await repeatInTurns(services, companyId, async ({ db }) => {
    // Another process may have finished this, and even begun the import anew.
    if ((await findLeftover(db, leftover))?.attemptId !== null) return false;
    if (await deleteSomeRecords(db, 'costs', isOfImport)) return true;
    await unlistLeftover(db, leftover);
    return false;
  });
}

/** Finishes what a crash or a full disk cut short. */
export async function sweepLeftovers(services) {
  const { db, clock } = services;
  const begunBefore = new Date(clock() - ATTEMPT_MS).toISOString();
  const imports = db
    .selectFrom('leftovers')
    .selectAll()
    .where('namedIn', '=', 'importId')
    .where((where) => where('attemptId', 'is', null).or('createdAt', '<', begunBefore));
  for (const leftover of await imports.execute()) await clearImport(services, leftover);
  const deleted = db.selectFrom('companies').select('id').where('ownerId', '=', NO_OWNER);
  for (const { id } of await deleted.execute()) await clearCompany(services, id);
}
