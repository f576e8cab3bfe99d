/** Sends mail through SMTP_URL. Without one, each message is written to the data folder. */
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Well inside the 20 seconds that the app waits for an answer.
const SMTP_TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15_000 };

const createTransport = async (options) => (await import('nodemailer')).default.createTransport(options);

export function openMail({ smtpUrl, mailFrom, mailDir }) {
  const smtp = () => createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS });
  return {
    isSent: Boolean(smtpUrl),

    /** Signs in to the mail server and sends nothing. */
    async reach() {
      if (smtpUrl) await (await smtp()).verify();
    },

    async send({ to, subject, text }) {
      const mail = { from: { name: 'Construction Site Tracking', address: mailFrom }, to, subject, text };
      if (smtpUrl) {
        await (await smtp()).sendMail(mail);
        return;
      }
      const composer = await createTransport({ streamTransport: true, buffer: true });
      const { message } = await composer.sendMail(mail);
      await mkdir(mailDir, { recursive: true, mode: 0o700 });
      await writeFile(path.join(mailDir, `${Date.now()}-${randomUUID()}.eml`), message);
    },
  };
}
