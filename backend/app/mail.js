/** Sends mail through SMTP_URL. Without one, each message is written to the data folder. */
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Well inside the 20 seconds that the app waits for an answer.
const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15_000 };

export function openMail({ smtpUrl, mailFrom, mailDir }) {
  return {
    isSent: Boolean(smtpUrl),

    async send({ to, subject, text }) {
      const { createTransport } = (await import('nodemailer')).default;
      const mail = { from: { name: 'Construction Site Tracking', address: mailFrom }, to, subject, text };
      if (smtpUrl) {
        await createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }).sendMail(mail);
        return;
      }
      const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(mail);
      await mkdir(mailDir, { recursive: true, mode: 0o700 });
      await writeFile(path.join(mailDir, `${Date.now()}-${randomUUID()}.eml`), message);
    },
  };
}
