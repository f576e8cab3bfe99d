/** Reads the mail of a server that writes it to its data folder. */
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

export const codeIn = (mail) => /^(\d{6})\r?$/m.exec(mail)[1];

/** The code in the latest mail to an address. */
export async function mailedCode(dataDir, email) {
  const folder = path.join(dataDir, 'mail');
  for (const name of (await readdir(folder)).sort().reverse()) {
    const mail = await readFile(path.join(folder, name), 'utf8');
    if (mail.includes(email)) return codeIn(mail);
  }
  throw new Error(`No mail went to ${email}.`);
}
