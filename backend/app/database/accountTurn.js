/** The transaction for a change to one account. */

/**
 * Runs `write(db, user)` holding the user's row, and that of their company if they have one. The company's comes
 * first, as in the company's own writes, so that the two kinds never wait on each other.
 */
export function inAccountTurn(outer, userId, write) {
  return outer.transaction().execute(async (db) => {
    await db
      .updateTable('companies')
      .set((row) => ({ ownerId: row.ref('ownerId') }))
      .where('id', 'in', db.selectFrom('memberships').select('companyId').where('userId', '=', userId))
      .execute();
    const user = await db
      .updateTable('users')
      .set((row) => ({ language: row.ref('language') }))
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return write(db, user);
  });
}
