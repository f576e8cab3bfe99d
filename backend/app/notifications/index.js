/** The feed of notifications, and marking them read. */
import { can, FEED, LIMITS, NOTIFICATION } from '#rules';

import { assignedProjects } from '../access/projects.js';
import { findRecord } from '../access/records.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { listQuery, pageOf } from '../http/paging.js';

const withFacts = ({ facts, ...row }) => ({ ...row, ...JSON.parse(facts) });

/**
 * Someone who was a manager, or was on a site, no longer sees what they were told then. A deleted project
 * takes its assignments with it, and what its workers were told stays.
 */
function feedOf(call) {
  const own = call.db.selectFrom('notifications').where('recipientId', '=', call.member.userId);
  if (can(call.member.role, 'seeMoney')) return own;
  const project = call.db
    .selectFrom('projects')
    .select('projects.id')
    .whereRef('projects.id', '=', 'notifications.projectId');
  return own
    .where('type', '=', 'stage_finalized')
    .where((where) =>
      where.or([where('projectId', 'in', assignedProjects(call)), where.not(where.exists(project))]),
    );
}

async function listNotifications(call) {
  const order = { keys: ['createdAt', 'id'] };
  const page = await pageOf(feedOf(call).selectAll(), call.query, order, (rows) => rows.map(withFacts));
  const unread = await feedOf(call)
    .select('readAt')
    .where('readAt', 'is', null)
    .limit(LIMITS.unreadCounted)
    .execute();
  return { ...page, unread: unread.length };
}

async function markRead(call) {
  const { id } = await findRecord(call, 'notifications', call.params.id);
  const row = await feedOf(call).selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refusal('forbidden');
  const readAt = row.readAt ?? call.now;
  await updateRow(call.db, 'notifications', id, { readAt });
  return withFacts({ ...row, readAt });
}

async function markAllRead({ db, member, now }) {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('recipientId', '=', member.userId)
    .where('readAt', 'is', null)
    .execute();
}

export const notificationRoutes = [
  {
    route: 'GET /notifications',
    summary: `List one's notifications, newest first, with the number unread (counted up to ${LIMITS.unreadCounted})`,
    permission: 'readNotifications',
    query: listQuery(),
    answer: FEED,
    read: listNotifications,
  },
  {
    route: 'POST /notifications/:id/read',
    summary: 'Mark a notification read',
    permission: 'readNotifications',
    answer: NOTIFICATION,
    write: markRead,
  },
  {
    route: 'POST /notifications/read-all',
    summary: 'Mark all notifications read',
    permission: 'readNotifications',
    write: markAllRead,
  },
];
