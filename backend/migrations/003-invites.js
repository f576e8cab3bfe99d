/** An invite names its sites, who used it and how its mail went. Spare ones are closed, and deleted accounts' addresses go. */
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

/** Nothing says which invites were those of deleted accounts, so it is all used ones whose address has no account. */
function eraseDeletedAddresses(db) {
  const users = db.selectFrom('users');
  return db
    .updateTable('invites')
    .set({ email: '' })
    .where('status', '!=', 'open')
    .where(
      'email',
      'in',
      db.selectFrom('invites as used').select('used.email').where('used.status', '=', 'used'),
    )
    .where('email', 'not in', users.select('users.email').where('users.email', 'is not', null))
    .where(({ exists }) => exists(users.select('users.id').where('users.email', 'is', null)))
    .execute();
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
  await eraseDeletedAddresses(db);
}
