/** Tells a monitor that the server works, and the sign-in page whether email codes can reach anyone. */
import { Refusal } from './http/answers.js';

export const healthRoutes = [
  {
    route: 'GET /health',
    summary: 'Check that the server can store records, and whether it takes uploads and sends mail',
    permission: 'anyone',
    unlimited: true,
    async handle({ storage, files, mail, request }) {
      await storage.checkWrites().catch((error) => {
        request.log.error({ err: error });
        throw new Refusal('storage_failing');
      });
      return { status: 'ok', sendsMail: mail.isSent, takesUploads: await files.hasRoom() };
    },
  },
];
