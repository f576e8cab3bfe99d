/** The groups of sockets that a hint can go to. */
export const rooms = {
  session: (sessionId) => `session:${sessionId}`,
  user: (userId) => `user:${userId}`,
  company: (companyId) => `company:${companyId}`,
  managers: (companyId) => `managers:${companyId}`,
};
