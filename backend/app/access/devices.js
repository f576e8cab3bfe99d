/**
 * The devices from which an account has been signed in, so that their guesses can be counted apart from a stranger's.
 * The app names itself by a random key in a header. A program that sends none is known by its network address.
 */
import rateLimit from '@fastify/rate-limit';
import UAParser from 'ua-parser-js';

import { DEVICE_KEY_HEADER, LIMITS } from '#rules';

import { hashOf } from './secrets.js';

export const networkAddressOf = (request) => rateLimit.normalizeIP(request.ip ?? '');

/** The hash of the request's device key, if it has one. */
export function deviceOf({ headers }) {
  const key = headers[DEVICE_KEY_HEADER];
  return key ? hashOf(`device ${key}`) : null;
}

const networkOf = (request) => hashOf(`network ${networkAddressOf(request)}`);
const marksOf = (request) => [deviceOf(request), networkOf(request)].filter(Boolean);

export async function rememberDevice({ db, request }, userId) {
  await db
    .insertInto('knownDevices')
    .values(marksOf(request).map((id) => ({ userId, id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const forgetDevices = (db, userId) =>
  db.deleteFrom('knownDevices').where('userId', '=', userId).execute();

/** `{ isKnownDevice, isKnownNetwork }`, for the account with this address. */
export async function acquaintanceWith({ db, request }, email) {
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('knownDevices.id')
    .where('email', '=', email)
    .where('knownDevices.id', 'in', marksOf(request))
    .execute();
  const has = (mark) => known.some(({ id }) => id === mark);
  return { isKnownDevice: has(deviceOf(request)), isKnownNetwork: has(networkOf(request)) };
}

/** What the list of sign-ins calls the device: the name that it gave, or else its browser and system. */
export function deviceNameOf({ body, request }) {
  if (body?.deviceName) return body.deviceName;
  const { browser, os } = UAParser(request.headers['user-agent'] ?? '');
  return [browser.name, os.name].filter(Boolean).join(', ').slice(0, LIMITS.nameLength) || null;
}
