/** Moves the phone app to another server. */
import { RequestFailure } from '../http';
import { chooseServer, clientFor } from '../session';

/** Only a developer's build may send passwords and figures unencrypted. */
export const allowsHttp = () => __DEV__;

/** Keeps the address only once a server has answered at it. */
export async function switchServer(server) {
  try {
    await clientFor({ server }).get('/health');
  } catch {
    throw new RequestFailure('refused', { code: 'server_unreachable', field: 'address' });
  }
  await chooseServer(server);
}
