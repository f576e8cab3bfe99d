/** Deleting an account. A member's records stay in the company's books; an owner takes the company along. */
import { confirmsName } from '#rules';

import { endSessions } from '../access/sessions.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { writeInCompany } from '../http/mount.js';
import { rooms } from '../live.js';
import { removeFiles } from '../media/claims.js';
import { endMembership } from '../team/members.js';

async function closeAccount(db, userId) {
  await updateRow(db, 'users', userId, { email: null, passwordHash: null, pushToken: null });
  await endSessions(db, userId);
}

async function deleteCompany(call) {
  const { db, company, member } = call;
  const ofCompany = (table) => db.selectFrom(table).select('id').where('companyId', '=', company.id);
  if (await ofCompany('memberships').where('userId', '!=', member.userId).executeTakeFirst()) {
    throw new Refusal('members_remain');
  }
  if (!confirmsName(call.query.confirmName, company.name))
    throw new Refusal('name_mismatch', { field: 'confirmName' });

  await removeFiles(call, (where) => where('companyId', '=', company.id));
  for (const scopeIds of [ofCompany('stages'), ofCompany('projects'), [company.id]]) {
    await db.deleteFrom('totals').where('scopeId', 'in', scopeIds).execute();
  }
  await db.deleteFrom('companies').where('id', '=', company.id).execute();
}

export async function deleteAccount(call) {
  const { userId, companyId, role } = call.member;
  if (companyId) {
    await writeInCompany(call, companyId, async (write) => {
      await (role === 'owner' ? deleteCompany(write) : endMembership(write, userId));
      await closeAccount(write.db, userId);
    });
  } else {
    await call.db.transaction().execute((db) => closeAccount(db, userId));
  }
  call.live.drop(rooms.user(userId));
}
