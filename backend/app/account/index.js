/** The signed-in user's own account and sign-ins. */
import { claimSchema, fieldRules, identitySchema, profileChangesSchema } from '#rules';

import { listQuery } from '../http/paging.js';
import { answerClaim } from './claim.js';
import { deleteAccount } from './deletion.js';
import { requestOwnCode } from './identity.js';
import { changeAccount, readAccount } from './profile.js';
import { endOwnSignIn, listSignIns, signOutMember } from './signIns.js';

const { optional, record, text } = fieldRules;

const CONFIRMED = '`currentPassword` or `code`, unless this sign-in has just come by code';

export const accountRoutes = [
  {
    route: 'GET /me',
    summary: 'Read one’s user, company and role',
    permission: 'signedIn',
    read: readAccount,
  },
  {
    route: 'PATCH /me',
    summary: `Change one’s name, language, push token, address or password. The last two need ${CONFIRMED}; a new password ends other sign-ins`,
    permission: 'signedIn',
    body: profileChangesSchema,
    handle: changeAccount,
  },
  {
    route: 'DELETE /me',
    summary: `Delete one’s account, with ${CONFIRMED}. An owner must be the last member and give the company’s name, and deletes it too`,
    permission: 'signedIn',
    query: record({ confirmName: optional(text()) }),
    body: identitySchema,
    handle: deleteAccount,
  },
  {
    route: 'POST /me/code',
    summary: 'Mail a code to one’s own address, to confirm a change with',
    permission: 'signedIn',
    handle: requestOwnCode,
  },
  {
    route: 'POST /me/claim',
    summary: `Say whether an account that has \`needsClaim\` is one’s own. A no needs ${CONFIRMED}, and answers a new account’s token and user`,
    permission: 'signedIn',
    body: claimSchema,
    handle: answerClaim,
  },
  {
    route: 'GET /me/sessions',
    summary: 'List one’s sign-ins, newest first',
    permission: 'signedIn',
    query: listQuery(),
    read: listSignIns,
  },
  {
    route: 'DELETE /me/sessions/:id',
    summary: 'End one of one’s sign-ins',
    permission: 'signedIn',
    handle: endOwnSignIn,
  },
  {
    route: 'POST /members/:id/sign-out',
    summary: 'End all of a member’s sign-ins',
    permission: 'manageTeam',
    write: signOutMember,
  },
];
