/** Closes the invites that would be a second way in. */

const revokeOpen = ({ db, company }) =>
  db
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('companyId', '=', company.id)
    .where('status', '=', 'open');

export const revokeInvitesTo = (call, email) => revokeOpen(call).where('email', '=', email).execute();

/** A code works for whoever enters it, so someone may have been invited at another address than their account's. */
export function revokeInvitesOf(call, userId) {
  const { db, company } = call;
  const own = db.selectFrom('users').select('email').where('id', '=', userId);
  const invitedAt = db
    .selectFrom('invites')
    .select('email')
    .where('companyId', '=', company.id)
    .where('usedBy', '=', userId);
  return revokeOpen(call)
    .where((where) => where('email', 'in', own).or('email', 'in', invitedAt))
    .execute();
}
