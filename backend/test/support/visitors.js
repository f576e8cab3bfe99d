/** People who are not signed in yet, each on a device and a network of their own choosing. */
import { randomUUID } from 'node:crypto';

import { DEVICE_KEY_HEADER } from '#rules';

import { clientFor } from './client.js';
import { PASSWORD } from './firm.js';
import { mailedCode } from './mail.js';

export const newAddress = () => `${randomUUID()}@example.test`;

/** With `key: null` it is a program that names no device. The server must trust its proxy for `from` to count. */
export function visitorOf(server, { key = randomUUID(), from } = {}) {
  const headers = { ...(key && { [DEVICE_KEY_HEADER]: key }), ...(from && { 'x-forwarded-for': from }) };
  const post = (path, body) => clientFor(server.url).post(path, body, headers);
  const signedIn = ({ token, user }) => ({ ...clientFor(server.url, token), user, email: user.email });

  async function askForCode(email) {
    await post('/auth/code/request', { email });
    return mailedCode(server.dataDir, email);
  }
  const verify = async (email, code, more) =>
    signedIn(await post('/auth/code/verify', { email, code, ...more }));

  return {
    headers,
    post,
    askForCode,
    verify,
    signIn: async (email, password = PASSWORD) => signedIn(await post('/auth/login', { email, password })),
    signInByCode: async (email) => verify(email, await askForCode(email)),
  };
}
