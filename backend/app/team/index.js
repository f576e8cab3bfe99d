/** The company's members, and the invites by which they join. */
import { fieldRules, inviteAcceptSchema, inviteSchema, memberChangesSchema } from '#rules';

import { listQuery } from '../http/paging.js';
import { acceptInvite, createInvite, listInvites, revokeInvite } from './invites.js';
import { changeRole, listMembers, removeMember } from './members.js';

export const teamRoutes = [
  {
    route: 'GET /members',
    summary: 'List the members',
    permission: 'seeTeam',
    query: listQuery(),
    read: listMembers,
  },
  {
    route: 'PATCH /members/:id',
    summary: 'Change a member’s role',
    permission: 'manageTeam',
    body: memberChangesSchema,
    write: changeRole,
  },
  {
    route: 'DELETE /members/:id',
    summary: 'Remove a member and revoke any invite to them; their records stay',
    permission: 'manageTeam',
    write: removeMember,
  },
  {
    route: 'POST /invites',
    summary:
      'Create an invite, good for one use within seven days, in place of any open one to its address; mail it if the server has SMTP',
    permission: 'manageTeam',
    body: inviteSchema,
    handle: createInvite,
  },
  {
    route: 'GET /invites',
    summary: 'List invites, newest first; only the owner gets their codes',
    permission: 'seeTeam',
    query: listQuery({ status: fieldRules.choice(['open', 'used', 'revoked']) }),
    read: listInvites,
  },
  {
    route: 'DELETE /invites/:id',
    summary: 'Revoke an invite',
    permission: 'manageTeam',
    write: revokeInvite,
  },
  {
    route: 'POST /invites/accept',
    summary: 'Join a company with an invite code',
    permission: 'signedIn',
    body: inviteAcceptSchema,
    handle: acceptInvite,
  },
];
