/** Changing the team. */
export const MEMBERS = { path: '/members', refreshes: ['/invites', '/projects'] };

export const INVITES = { path: '/invites', refreshes: [] };
