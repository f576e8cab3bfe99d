/** The feed of notifications, and marking them read. */
import { sql } from 'kysely';

import { can, FEED, LIMITS, NOTIFICATION } from '#rules';

import { assignedProjects } from '../access/projects.js';
import { findRecord } from '../access/records.js';
import { prepared, updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { listQuery, preparedPages } from '../http/paging.js';

const withFacts = (row) => Object.assign(row, JSON.parse(row.facts));

/**
 * Someone who was a manager, or was on a site, no longer sees what they were told then. A deleted project
 * takes its assignments with it, and what its workers were told stays.
 */
function feedOf(db, { userId, seesAll }) {
  const own = db.selectFrom('notifications').where('recipientId', '=', userId);
  if (seesAll) return own;
  const project = db
    .selectFrom('projects')
    .select('projects.id')
    .whereRef('projects.id', '=', 'notifications.projectId');
  return own
    .where('type', '=', 'stage_finalized')
    .where((where) =>
      where.or([where('projectId', 'in', assignedProjects(db, userId)), where.not(where.exists(project))]),
    );
}

const readerOf = ({ member }) => ({ userId: member.userId, seesAll: can(member.role, 'seeMoney') });

const pageOfFeed = preparedPages((db, $) => feedOf(db, $).selectAll(), { keys: ['createdAt', 'id'] });
const countUnread = prepared((db, $) => {
  const unread = feedOf(db, $)
    .select('readAt')
    .where('readAt', 'is', null)
    .limit(sql.lit(LIMITS.unreadCounted));
  return db.selectFrom(unread.as('unread')).select(db.fn.countAll().as('count'));
});

async function listNotifications(call) {
  const page = await pageOfFeed(call, readerOf(call), (rows) => rows.map(withFacts));
  const [{ count }] = await countUnread(call.db, readerOf(call));
  return { ...page, unread: count };
}

async function markRead(call) {
  const { id } = await findRecord(call, 'notifications', call.params.id);
  const row = await feedOf(call.db, readerOf(call)).selectAll().where('id', '=', id).executeTakeFirst();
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
