/** Creating, editing and deleting projects. */
import { can, confirmsName, endsBeforeStart, PROJECT, projectChangesSchema } from '#rules';

import { findProject } from '../access/projects.js';
import { newRecord } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { projectHasOthersRecords } from '../books/deleting.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, valuesOf } from '../books/records.js';
import { refuseBelowApproved } from '../changeOrders/approval.js';
import { clearProject } from '../cleanup/leftovers.js';
import { insertRows, rowsIn } from '../database/queries.js';
import { linesCountedAgain } from '../expenses/costLines.js';
import { hintProject } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { forgetHiddenNotifications } from '../notifications/notify.js';
import { readProject } from './reads.js';

/** Those who lose the project hear of it from the change to the books, and those who gain it from here. */
async function assign(call, projectId, userIds) {
  const { db, company } = call;
  const members = db.selectFrom('memberships').select('userId').where('companyId', '=', company.id);
  const known = await rowsIn(members, 'userId', userIds);
  if (known.length < new Set(userIds).size) throw new Refusal('unknown_member', { field: 'assignedUserIds' });
  await db.deleteFrom('assignments').where('projectId', '=', projectId).execute();
  const assignments = known.map(({ userId }) => ({ projectId, userId }));
  await insertRows(db, 'assignments', assignments);
  await hintProject(call, projectId);
}

async function create(call) {
  const values = { ...newRecord(call, call.body.id), ...valuesOf(PROJECT, call.body), alertLevel: 0 };
  await changeBooks(call, [{ kind: PROJECT, values }]);
  await assign(call, values.id, call.body.assignedUserIds);
  return readProject(call, values.id);
}

export const createProject = (call) => createOfKind(call, PROJECT, { create, read: readProject });

async function change(call, fields) {
  const before = await findProject(call, call.params.id);
  const values = valuesOf(PROJECT, fields);
  if (endsBeforeStart({ ...before, ...values }))
    throw new Refusal('end_before_start', { field: 'plannedEnd' });
  await refuseBelowApproved(call.db, { projectId: before.id }, values);
  await changeBooks(call, [{ kind: PROJECT, before, values }]);
  if (fields.assignedUserIds) await assign(call, before.id, fields.assignedUserIds);
}

export const changeProject = (call) =>
  editOnce(call, PROJECT, { schema: projectChangesSchema, change, read: readProject });

export async function deleteProject(call) {
  const before = await findProject(call, call.params.id);
  if (!can(call.member.role, 'changeOthersRecords') && (await projectHasOthersRecords(call, before.id)))
    throw new Refusal('others_records');
  if (!confirmsName(call.query.confirmName, before.name))
    throw new Refusal('name_mismatch', { field: 'confirmName' });
  const linesElsewhere = await linesCountedAgain(call, (where) =>
    where('expense.projectId', '=', before.id).and('line.projectId', '!=', before.id),
  );
  await forgetHiddenNotifications(call, before.id);
  await changeBooks(call, [{ kind: PROJECT, before }, ...linesElsewhere]);
  call.afterCommit((committed) => clearProject(committed, before.companyId, before.id));
}
