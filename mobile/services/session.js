/** Who is signed in, and to which server. Readable outside React, for the background task. */
import { DEVICE_KEY_HEADER } from '#rules';
import { DEFAULT_SERVER } from '@/constants/server';
import { preferences } from './device/preferences';
import { whenStarted } from './device/start';
import { createClient } from './http';
import { createStore } from './store';
import { storedValue } from './storedValue';
import { deviceKeyFor } from './thisDevice';

/**
 * Null until `loadSession` has run, and then `{ server }` with:
 * - while signed in, `token`, `userId`, and `codeAt` (this device's time) if it was by a mailed code
 * - while signed out, `signedOutUserId` if the server ended the sign-in, and `awaitedCode` if one was asked for
 */
export const sessionStore = createStore(null);

const stored = storedValue('session', { server: DEFAULT_SERVER });

function publish(session) {
  if (JSON.stringify(session) !== JSON.stringify(sessionStore.get())) sessionStore.set(session);
  return sessionStore.get();
}

const update = async (next) => publish(await stored.update(next));

export const loadSession = async () => publish(await stored.read());

/** A token never follows the user to another server. */
export const chooseServer = (server) => update(() => ({ server }));

export const beginSession = ({ token, user }, { byCode = false } = {}) =>
  update(({ server }) => ({ server, token, userId: user.id, codeAt: byCode ? Date.now() : undefined }));

/** The server has refused `token`. A late 401 for an earlier sign-in must not end a newer one. */
export const endSession = (token) =>
  update((now) => (now.token === token ? { server: now.server, signedOutUserId: now.userId } : now));

/** The user has left of their own accord, which a 401 may have overtaken. */
export const forgetSession = (token) =>
  update((now) => (!now.token || now.token === token ? { server: now.server } : now));

export const rememberAwaitedCode = (awaitedCode) =>
  update((now) => (now.token ? now : { ...now, awaitedCode }));

export const clientFor = ({ server, token }) =>
  createClient({
    server,
    token,
    onSignedOut: () => token && endSession(token),
    async moreHeaders() {
      await whenStarted();
      return { [DEVICE_KEY_HEADER]: await deviceKeyFor(server) };
    },
  });

preferences.onOutsideChange(loadSession);
