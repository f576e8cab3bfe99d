/** Raises notifications. They hold facts for the reader's app to word, and never an amount. */
import { randomUUID } from 'node:crypto';

import { PERMISSIONS } from '#rules';

import { assignedUserIds } from '../access/projects.js';
import { insertRows, prepared } from '../database/queries.js';

const NOT_TOLD_TO_THE_ACTOR = ['report_submitted', 'member_joined'];

const selectManagers = prepared((db, $) =>
  db
    .selectFrom('memberships')
    .select('userId')
    .where('companyId', '=', $.companyId)
    .where('role', 'in', PERMISSIONS.seeMoney),
);

async function recipientsOf({ db, company, member }, type, project) {
  const managers = await selectManagers(db, { companyId: company.id });
  const workerIds = type === 'stage_finalized' ? await assignedUserIds(db, project.id) : [];
  const userIds = new Set([...managers.map((manager) => manager.userId), ...workerIds]);
  if (NOT_TOLD_TO_THE_ACTOR.includes(type)) userIds.delete(member.userId);
  return [...userIds];
}

/** Call before deleting a project, or its notifications would come back to those who were taken off it. */
export async function forgetHiddenNotifications(call, projectId) {
  const { db, company } = call;
  const readerIds = await recipientsOf(call, 'stage_finalized', { id: projectId });
  const members = db.selectFrom('memberships').select('userId').where('companyId', '=', company.id);
  await db
    .deleteFrom('notifications')
    .where('recipientId', 'in', members.where('userId', 'not in', readerIds))
    .where('projectId', '=', projectId)
    .execute();
}

/** The names are copied in, so that a notification still reads well when its record is gone. */
export async function notify(call, { type, targetId, project, stage, facts }) {
  const notification = {
    companyId: call.company.id,
    type,
    targetId,
    projectId: project?.id ?? null,
    createdAt: call.now,
    facts: JSON.stringify({
      projectName: project?.name ?? null,
      stageId: stage?.id ?? null,
      stageName: stage?.name ?? null,
      actorName: call.member.displayName,
      ...facts,
    }),
  };
  const recipientIds = await recipientsOf(call, type, project);
  const rows = recipientIds.map((recipientId) => ({ id: randomUUID(), recipientId, ...notification }));
  await insertRows(call.db, 'notifications', rows);
}
