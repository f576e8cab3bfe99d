/** An invite names its sites, who used it and how its mail went. Spare invites are closed. */
import { addColumns, addIndexes, createTable } from '../app/database/schema.js';

/** An open invite is spare beside a later open one to its address, or once that address has used one. */
function isSpare({ exists, selectFrom }) {
  const isLater = ({ eb, refTuple }) =>
    eb(refTuple('other.createdAt', 'other.id'), '>', refTuple('invites.createdAt', 'invites.id'));
  const toSameAddress = selectFrom('invites as other')
    .select('other.id')
    .whereRef('other.companyId', '=', 'invites.companyId')
    .whereRef('other.email', '=', 'invites.email');
  const member = selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('users.id')
    .whereRef('memberships.companyId', '=', 'invites.companyId')
    .whereRef('users.email', '=', 'invites.email');
  return exists(toSameAddress.where('other.status', '=', 'used'))
    .or(exists(toSameAddress.where('other.status', '=', 'open').where(isLater)))
    .or(exists(member));
}

export async function up(db) {
  await addColumns(db, 'invites', { usedBy: 'key?', mailStatus: 'text?' });
  await addIndexes(db, 'invites', { indexes: [['email', 'companyId'], ['usedBy']] });
  await createTable(db, 'inviteSites', {
    columns: { inviteId: 'key', projectId: 'key' },
    key: ['inviteId', 'projectId'],
    parents: { inviteId: 'invites', projectId: 'projects' },
    indexes: [['projectId']],
  });
  await db
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('status', '=', 'open')
    .where(isSpare)
    .execute();
}
