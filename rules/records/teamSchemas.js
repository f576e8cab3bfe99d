/** The request bodies about members and invites. */
import { INVITABLE_ROLES } from './choices.js';
import { checked, choice, code, email, id, list, optional, record, text } from './fieldRules.js';
import { LIMITS } from './limits.js';

const ORIGIN = /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?$/i;

/** `serverUrl` is where the caller reaches this server, for the link in the mail. */
export const inviteSchema = record(
  {
    id: optional(id()),
    email: email(),
    role: choice(INVITABLE_ROLES),
    projectIds: list(id(), LIMITS.sitesPerInvite, (projectId) => projectId),
    serverUrl: optional(checked(text(), (address) => !ORIGIN.test(address) && { code: 'invalid' })),
  },
  { projectIds: [] },
);
export const inviteAcceptSchema = record({ code: code() });
export const memberChangesSchema = record({ role: choice(INVITABLE_ROLES) });
