/** Runs Expo's command line on the app, with no call to Expo's servers. */
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_FOLDER = join(ROOT, 'mobile');

export function runExpo(args, { env, ...options } = {}) {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
}
