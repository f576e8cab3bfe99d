/** The server's settings, read from environment variables. None is required. */
import { BlockList, isIPv6 } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { LIMITS } from '#rules';

const BUILT_WEB_APP = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

function wholeNumber(env, name, { fallback, min, max = Number.MAX_SAFE_INTEGER }) {
  if (!env[name]) return fallback;
  const value = Number(env[name]);
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new Error(`${name} must be a whole number from ${min} to ${max}.`);
}

function isOn(env, name) {
  if (env[name] && !['on', 'off'].includes(env[name])) throw new Error(`${name} must be on or off.`);
  return env[name] !== 'off';
}

function address(env, name, schemes) {
  if (!env[name]) return null;
  if (schemes.some((scheme) => env[name].startsWith(`${scheme}://`))) return env[name];
  throw new Error(`${name} must start with ${schemes[0]}://.`);
}

/** The proxies whose X-Forwarded-For counts: their addresses or ranges, or `true` for the nearest one. */
function trustedProxies(value) {
  if (!value || value === 'false') return false;
  // Trusting every hop would let a client choose its own address.
  const hops = value === 'true' ? 1 : Number(value);
  return Number.isInteger(hops) ? (_address, hop) => hop < hops : value;
}

/** The web app lies at /app/ of its address, so nothing may follow the host and port. */
function publicUrl(env) {
  const given = address(env, 'PUBLIC_URL', ['https', 'http']);
  if (!given) return null;
  const url = URL.parse(given);
  if (url && /^\/(app\/?)?$/.test(url.pathname)) return url.origin;
  throw new Error('PUBLIC_URL must be an address with no path, such as https://sites.example.com.');
}

function isLoopback(host) {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  return host === 'localhost' || loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');
}

/** A server that strangers can reach, directly or through a proxy, takes only its first company. */
function newCompanies(value, { host, trustProxy }) {
  if (!value) return isLoopback(host) && !trustProxy ? 'open' : 'first';
  if (['open', 'first'].includes(value)) return value;
  throw new Error('NEW_COMPANIES must be open or first.');
}

export function readSettings(env) {
  const host = env.HOST || '127.0.0.1';
  const trustProxy = trustedProxies(env.TRUST_PROXY);
  const dataDir = path.resolve(env.DATA_DIR || 'data');
  return {
    host,
    port: wholeNumber(env, 'PORT', { fallback: 4000, min: 0, max: 65_535 }),
    dataDir,
    sqliteFile: path.join(dataDir, 'records.sqlite'),
    mediaDir: path.join(dataDir, 'media'),
    mailDir: path.join(dataDir, 'mail'),
    backupDir: path.resolve(env.BACKUP_DIR || path.join(dataDir, 'backups')),
    dailyBackups: isOn(env, 'DAILY_BACKUPS'),
    webDir: path.resolve(env.WEB_DIR || BUILT_WEB_APP),
    databaseUrl: address(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    publicUrl: publicUrl(env),
    smtpUrl: address(env, 'SMTP_URL', ['smtp', 'smtps']),
    mailFrom: env.MAIL_FROM || 'no-reply@localhost',
    requestsPerMinute: wholeNumber(env, 'RATE_LIMIT_PER_MINUTE', {
      fallback: LIMITS.requestsPerMinute,
      min: 1,
    }),
    trustProxy,
    newCompanies: newCompanies(env.NEW_COMPANIES, { host, trustProxy }),
    logLevel: env.LOG_LEVEL || 'warn',
  };
}
