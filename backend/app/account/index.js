/** The signed-in user's own account. */
import { fieldRules, profileChangesSchema } from '#rules';

import { rowById } from '../access/records.js';
import { endSessions } from '../access/sessions.js';
import { hashPassword } from '../auth/passwords.js';
import { userAnswer } from '../auth/users.js';
import { companyAnswer } from '../company/answer.js';
import { updateRow } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { rooms } from '../live.js';
import { deleteAccount } from './deletion.js';

const { optional, record, text } = fieldRules;

async function readAccount({ db, member }) {
  const user = await rowById(db, 'users', member.userId);
  const company = member.companyId && (await rowById(db, 'companies', member.companyId));
  return {
    user: userAnswer(user),
    company: company ? companyAnswer(company, member.role) : null,
    role: member.role,
  };
}

async function changeAccount(call) {
  const { userId, sessionId } = call.member;
  const { password, ...changes } = call.body;
  if (password) changes.passwordHash = await hashPassword(password);
  const endedIds = await call.db.transaction().execute(async (db) => {
    await updateRow(db, 'users', userId, changes);
    // A code sign-in may have shut this session out while the password was being hashed.
    if (!(await rowById(db, 'sessions', sessionId))) throw new Refusal('not_signed_in');
    return password ? endSessions(db, userId, sessionId) : [];
  });
  for (const id of endedIds) call.live.drop(rooms.session(id));
  return readAccount(call);
}

export const accountRoutes = [
  {
    route: 'GET /me',
    summary: 'Read one’s user, company and role',
    permission: 'signedIn',
    read: readAccount,
  },
  {
    route: 'PATCH /me',
    summary: 'Change one’s name, language, push token or password; a new password ends other sign-ins',
    permission: 'signedIn',
    body: profileChangesSchema,
    handle: changeAccount,
  },
  {
    route: 'DELETE /me',
    summary:
      'Delete one’s account; an owner must be the last member and give the company’s name, and deletes it too',
    permission: 'signedIn',
    query: record({ confirmName: optional(text()) }),
    handle: deleteAccount,
  },
];
