/** Signing out needs no signal. The token is put aside, and ended at its server as soon as that can be reached. */
import { AppState } from 'react-native';
import { recordError } from './crashLog';
import { watchConnection } from './device/network';
import { createClient } from './http';
import { forgetSession } from './session';
import { storedValue } from './storedValue';

const RETRY_MS = 60_000;

const untold = storedValue('signOuts', []);

async function tellServer({ server, token }) {
  const failure = await createClient({ server, token })
    .post('/auth/logout')
    .then(
      () => null,
      (error) => error,
    );
  if (!failure || failure.kind === 'signedOut')
    await untold.update((signOuts) => signOuts.filter((each) => each.token !== token));
}

const tellServers = () =>
  untold
    .read()
    .then((signOuts) => Promise.all(signOuts.map(tellServer)))
    .catch((error) => recordError(error, 'sign-out'));

export async function signOut({ server, token }) {
  await untold.update((signOuts) => [...signOuts, { server, token }]).finally(() => forgetSession(token));
  tellServers();
}

/** Tries now, on reconnection, on returning to the app, and each minute in case it was the server that was away. */
export function keepTellingSignOuts() {
  tellServers();
  const stopWatching = watchConnection((isConnected) => isConnected && tellServers());
  const returns = AppState.addEventListener('change', (state) => state === 'active' && tellServers());
  const timer = setInterval(tellServers, RETRY_MS);
  return () => {
    stopWatching();
    returns.remove();
    clearInterval(timer);
  };
}
