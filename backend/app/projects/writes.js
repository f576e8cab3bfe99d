/** Creating, editing and deleting projects. */
import { sql } from 'kysely';

import { confirmsName, endsBeforeStart } from '#rules';

import { assignedUserIds, findProject } from '../access/projects.js';
import { createOnce, keepDeleted, newRecord } from '../access/records.js';
import { settleAlerts } from '../books/alerts.js';
import { lockCurrencyIfPriced } from '../books/currency.js';
import { removeProjectTotals } from '../books/totals.js';
import { insertRows, rowsIn, updateRow } from '../database/queries.js';
import { hintProject } from '../hints.js';
import { inCents } from '../http/amounts.js';
import { Refusal } from '../http/answers.js';
import { filesOfProject, releaseFiles } from '../media/claims.js';
import { forgetHiddenNotifications } from '../notifications/notify.js';
import { readProject } from './reads.js';

const RECORD_TABLES = ['stages', 'reports', 'costs', 'invoices'];

async function assign({ db, company }, projectId, userIds) {
  const members = db.selectFrom('memberships').select('userId').where('companyId', '=', company.id);
  const known = await rowsIn(members, 'userId', userIds);
  if (known.length < new Set(userIds).size) throw new Refusal('unknown_member', { field: 'assignedUserIds' });
  await db.deleteFrom('assignments').where('projectId', '=', projectId).execute();
  const assignments = known.map(({ userId }) => ({ projectId, userId }));
  await insertRows(db, 'assignments', assignments);
}

export function createProject(call) {
  return createOnce(call, {
    table: 'projects',
    repeat: ({ id }) => readProject(call, id),
    async create() {
      const { id, assignedUserIds: userIds, ...fields } = inCents(call.body, 'contractValue', 'budget');
      const project = { ...newRecord(call, id), ...fields, alertLevel: 0 };
      await insertRows(call.db, 'projects', [project]);
      await assign(call, project.id, userIds);
      await lockCurrencyIfPriced(call, project);
      await hintProject(call, project.id);
      return readProject(call, project.id);
    },
  });
}

export async function changeProject(call) {
  const project = await findProject(call, call.params.id);
  const { assignedUserIds: userIds, ...changes } = inCents(call.body, 'contractValue', 'budget');
  if (endsBeforeStart({ ...project, ...changes }))
    throw new Refusal('end_before_start', { field: 'plannedEnd' });

  // Those who lose the project must hear of it too.
  const formerIds = await assignedUserIds(call.db, project.id);
  await updateRow(call.db, 'projects', project.id, changes);
  if (userIds) await assign(call, project.id, userIds);
  await lockCurrencyIfPriced(call, changes);
  await settleAlerts(call, project.id);
  await hintProject(call, project.id, formerIds);
  return readProject(call, project.id);
}

async function keepRecordsDeleted(db, projectId) {
  for (const table of RECORD_TABLES) {
    const records = db.selectFrom(table).where('projectId', '=', projectId);
    await db
      .insertInto('deletions')
      .columns(['id', 'createdBy', 'companyId', 'arrived'])
      .expression(records.select(['id', 'createdBy', 'companyId', sql.lit(1).as('arrived')]))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function deleteProject(call) {
  const { db } = call;
  const project = await findProject(call, call.params.id);
  if (!confirmsName(call.query.confirmName, project.name))
    throw new Refusal('name_mismatch', { field: 'confirmName' });

  await hintProject(call, project.id);
  const mediaIds = await filesOfProject(db, project.id);
  await forgetHiddenNotifications(call, project.id);
  await keepRecordsDeleted(db, project.id);
  await keepDeleted(db, project);
  await removeProjectTotals(db, project);
  // The database removes the project's records with it.
  await db.deleteFrom('projects').where('id', '=', project.id).execute();
  await releaseFiles(call, mediaIds);
}
