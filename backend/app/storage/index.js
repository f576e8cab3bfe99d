/** What the owner is told of the server's backups, its disk and a restore. */
import { hintManagers } from '../hints.js';

async function readStorage({ db, member, settings, files, storage }) {
  const notice = await db
    .selectFrom('restoreNotices')
    .select('wentBackTo')
    .where('companyId', '=', member.companyId)
    .executeTakeFirst();
  return {
    dailyBackups: settings.dailyBackups,
    ...storage.backups,
    takesUploads: await files.hasRoom(),
    wentBackTo: notice?.wentBackTo ?? null,
  };
}

async function dismissNotice(call) {
  await call.db.deleteFrom('restoreNotices').where('companyId', '=', call.company.id).execute();
  hintManagers(call);
}

export const storageRoutes = [
  {
    route: 'GET /storage',
    summary: 'Read when the last backup was made, whether the disk has room, and what a restore went back to',
    permission: 'editCompany',
    handle: readStorage,
  },
  {
    route: 'DELETE /storage/restore-notice',
    summary: 'Take note of a restore, so that `wentBackTo` is null again',
    permission: 'editCompany',
    write: dismissNotice,
  },
];
