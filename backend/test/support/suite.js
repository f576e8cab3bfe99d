/** What the API's test files share. */
import { afterAll, beforeAll, expect } from '@jest/globals';
import { io } from 'socket.io-client';

import { findDrift } from '../../app/books/recompute.js';
import { startStandIn } from './standIn.js';

export const MINUTE_MS = 60_000;

/** A stand-in for the enclosing tests. Whatever they have done, its totals must equal a recomputation. */
export function serverForTests(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startStandIn(options));
  });
  afterAll(async () => {
    const drift = await findDrift(server.db).finally(server.close);
    expect(drift).toEqual([]);
  });
  return server;
}

export const expectRefusal = (request, status, code, more) =>
  expect(request).rejects.toMatchObject({ status, code, ...more });

export const overviewOf = ({ owner, project }) => owner.get(`/projects/${project.id}/overview`);

export const notificationsOf = async (person, type) =>
  (await person.all('/notifications')).filter((item) => item.type === type);

/** A connected socket, with the `events` that it has heard, `next()` for the coming hint, and `closed`. */
export async function listen({ url, token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events = [];
  socket.onAny((...event) => events.push(event));
  const once = (name) => new Promise((resolve) => socket.once(name, resolve));
  await Promise.race([once('connect'), once('connect_error').then((error) => Promise.reject(error))]);
  return { events, next: () => once('changed'), closed: once('disconnect') };
}
