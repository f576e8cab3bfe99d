/** What a restore changes in the records that it brings back. */
import { insertRows } from '../app/database/queries.js';
import { startEpoch } from '../app/epoch.js';

/** The backup knows nothing of who was removed or signed out after it, nor of the codes used or revoked since. */
async function endAccess(db) {
  for (const table of ['sessions', 'emailCodes']) await db.deleteFrom(table).execute();
  await db.updateTable('invites').set({ status: 'revoked' }).where('status', '=', 'open').execute();
}

export async function markRestored(db, { restoredAt, wentBackTo, keepSignIns }) {
  await startEpoch(db, restoredAt);
  if (!keepSignIns) await endAccess(db);

  const companies = await db.selectFrom('companies').select('id').execute();
  await db.deleteFrom('restoreNotices').execute();
  await insertRows(
    db,
    'restoreNotices',
    companies.map(({ id }) => ({ companyId: id, wentBackTo })),
  );
}
