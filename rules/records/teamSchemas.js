/** The request bodies about members and invites. */
import { choice, code, email, id, optional, record } from './fieldRules.js';
import { INVITABLE_ROLES } from './kinds.js';

export const inviteSchema = record({ id: optional(id()), email: email(), role: choice(INVITABLE_ROLES) });
export const inviteAcceptSchema = record({ code: code() });
export const memberChangesSchema = record({ role: choice(INVITABLE_ROLES) });
