/** Starts the server on this computer's network address, and Expo's development server pointed at it. */
import { spawn } from 'node:child_process';
import { lanNetwork } from 'lan-network';
import { ROOT, runExpo } from './expo.js';

/** The address on the default route, as Expo picks it. The first interface may be Docker's or a VPN's. */
async function lanAddress() {
  const lan = await lanNetwork().catch(() => null);
  return lan && !lan.internal ? lan.address : null;
}

const HOST = process.env.HOST || (await lanAddress());
const PORT = process.env.PORT ?? '4000';

if (!HOST) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST.');
  process.exit(1);
}

const server = spawn(process.execPath, ['backend/server.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  // A server that others can reach takes no new firms by default, and a developer needs them.
  env: { NEW_COMPANIES: 'open', ...process.env, HOST, PORT },
});
try {
  runExpo(['start', ...process.argv.slice(2)], { env: { EXPO_PUBLIC_SERVER_URL: `http://${HOST}:${PORT}` } });
} finally {
  server.kill();
}
