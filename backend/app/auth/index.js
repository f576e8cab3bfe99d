/** Signing up, in and out. Each way in answers `{ token, user }`. */
import { codeRequestSchema, codeVerifySchema, signInSchema, signUpSchema } from '#rules';

import { endSessionsWhere } from '../access/sessions.js';
import { writeInAccount } from '../http/mount.js';
import { signInWithCode } from './codeSignIn.js';
import { requestCode } from './emailCodes.js';
import { signIn, signUp } from './passwords.js';

async function signOut(call) {
  await writeInAccount(call, (write) =>
    endSessionsWhere(write, (where) => where('id', '=', write.member.sessionId)),
  );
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
    handle: (call) => requestCode(call, call.body),
  },
  {
    route: 'POST /auth/code/verify',
    summary:
      'Sign in with a mailed code, creating the account if there is none, unless `createAccount` is false',
    permission: 'anyone',
    body: codeVerifySchema,
    handle: signInWithCode,
  },
  { route: 'POST /auth/logout', summary: 'End this sign-in', permission: 'signedIn', handle: signOut },
];
