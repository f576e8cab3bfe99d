/** Who is signed in, and to which server. Readable outside React, for the background task. */
import { DEFAULT_SERVER } from '@/constants/server';
import { preferences } from './device/preferences';
import { createClient } from './http';
import { createStore } from './store';

/** `{ server, token?, userId? }`, or null until `loadSession` has run. */
export const sessionStore = createStore(null);

const readStored = async () => JSON.parse(await preferences.read('session')) ?? { server: DEFAULT_SERVER };

export async function loadSession() {
  const stored = await readStored();
  if (JSON.stringify(stored) !== JSON.stringify(sessionStore.get())) sessionStore.set(stored);
  return sessionStore.get();
}

async function save(session) {
  await preferences.write('session', JSON.stringify(session));
  sessionStore.set(session);
}

/** A token never follows the user to another server. */
export const chooseServer = (server) => save({ server });

export const beginSession = ({ token, user }) =>
  save({ server: sessionStore.get().server, token, userId: user.id });

/** Forgets `token`. A late 401 for an earlier sign-in must not end a newer one. */
export async function endSession(token) {
  const stored = await readStored();
  await (stored.token === token ? save({ server: stored.server }) : loadSession());
}

export const clientFor = ({ server, token }) =>
  createClient({ server, token, onSignedOut: () => token && endSession(token) });

preferences.onOutsideChange(loadSession);
