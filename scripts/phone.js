/** Starts the server on this computer's network address, and Expo's development server pointed at it. */
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { ROOT, runExpo } from './expo.js';

const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const HOST = process.env.HOST ?? lan?.address;
const PORT = process.env.PORT ?? '4000';

if (!HOST) {
  console.error('This computer is on no network that a phone could reach. Join one, or set HOST.');
  process.exit(1);
}

const server = spawn(process.execPath, ['backend/server.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST, PORT },
});
try {
  runExpo(['start', ...process.argv.slice(2)], { env: { EXPO_PUBLIC_SERVER_URL: `http://${HOST}:${PORT}` } });
} finally {
  server.kill();
}
