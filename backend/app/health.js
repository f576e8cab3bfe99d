/** Tells a monitor that the server works, and the sign-in page whether email codes can reach anyone. */

export const healthRoutes = [
  {
    route: 'GET /health',
    summary: 'Check that the server and its database are ready, and whether it sends mail',
    permission: 'anyone',
    unlimited: true,
    async handle({ db, mail }) {
      await db.selectFrom('companies').select('id').limit(1).execute();
      return { status: 'ok', sendsMail: mail.isSent };
    },
  },
];
