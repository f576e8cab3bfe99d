/** Signing up, in and out. Each way in answers `{ token, user }`. */
import { codeRequestSchema, codeVerifySchema, signInSchema, signUpSchema } from '#rules';

import { rooms } from '../live.js';
import { requestCode, verifyCode } from './emailCodes.js';
import { signIn, signUp } from './passwords.js';

async function signOut({ db, member, live }) {
  await db.deleteFrom('sessions').where('id', '=', member.sessionId).execute();
  live.drop(rooms.session(member.sessionId));
}

export const authRoutes = [
  {
    route: 'POST /auth/signup',
    summary: 'Create an account with a password',
    permission: 'anyone',
    body: signUpSchema,
    handle: signUp,
  },
  {
    route: 'POST /auth/login',
    summary: 'Sign in with a password',
    permission: 'anyone',
    body: signInSchema,
    handle: signIn,
  },
  {
    route: 'POST /auth/code/request',
    summary: 'Mail a sign-in code; the answer is the same for any address',
    permission: 'anyone',
    body: codeRequestSchema,
    handle: requestCode,
  },
  {
    route: 'POST /auth/code/verify',
    summary: 'Sign in with a mailed code, creating the account if there is none',
    permission: 'anyone',
    body: codeVerifySchema,
    handle: verifyCode,
  },
  { route: 'POST /auth/logout', summary: 'End this sign-in', permission: 'signedIn', handle: signOut },
];
