/** Several server processes on one PostgreSQL database and one data folder. */
import { once } from 'node:events';

import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { io } from 'socket.io-client';

import { LIMITS } from '#rules';

import { findDrift } from '../app/books/recompute.js';
import { buildFirm, clientFor, hire, picture, signUp } from './support/index.js';
import { newInstallation, removeInstallations } from './support/installation.js';

let installation, first, second, firm;
const sockets = [];

const onSecond = (person) => clientFor(second.url, person.token);
const statusesOf = async (requests) => (await Promise.all(requests)).map(({ status }) => status).sort();

async function listenOnSecond({ token }) {
  const socket = io(second.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  sockets.push(socket);
  await once(socket, 'connect');
  return socket;
}

beforeAll(async () => {
  installation = await newInstallation();
  [first, second] = await Promise.all([installation.start(), installation.start()]);
  firm = await buildFirm(first.url);
});

afterAll(async () => {
  for (const socket of sockets) socket.close();
  await removeInstallations();
});

test('four that start at once on an empty database all come up', async () => {
  const fresh = await newInstallation();
  const servers = await Promise.all(Array.from({ length: 4 }, () => fresh.start()));
  const { token } = await signUp(servers[0].url);
  expect(await statusesOf(servers.map(({ url }) => clientFor(url, token).send('GET', '/me')))).toEqual([
    200, 200, 200, 200,
  ]);
});

test('a write to one reaches a socket on the other', async () => {
  const heard = once(await listenOnSecond(firm.manager), 'changed');
  await firm.worker.post('/reports', firm.report());
  expect(await heard).toEqual([{ projectId: firm.project.id }]);
});

test('a removal on one closes the socket on the other, and counts there at once', async () => {
  const leaver = await hire(firm.owner, 'manager');
  const closed = once(await listenOnSecond(leaver), 'disconnect');
  await firm.owner.delete(`/members/${leaver.memberId}`);
  expect((await onSecond(leaver).send('GET', '/expenses')).status).toBe(403);
  expect((await closed)[0]).toBe('io server disconnect');
});

test('a file uploaded to one is served by the other', async () => {
  const photo = await picture();
  const { fullUrl } = await firm.worker.upload(photo);
  expect(photo.equals(await onSecond(firm.worker).get(fullUrl))).toBe(true);
});

test('a report sent to both at once counts once, and invoices raced across both stop at the cap', async () => {
  const report = firm.report({ costs: [{ description: 'Cement', amount: '100.00' }] });
  const sending = [firm.worker, onSecond(firm.worker)].map((worker) =>
    worker.send('POST', '/reports', report),
  );
  expect(await statusesOf(sending)).toEqual([200, 201]);

  const managers = [firm.manager, onSecond(firm.manager)];
  const billing = [...managers, ...managers].map((manager) =>
    manager.send('POST', '/invoices', firm.invoice({ amount: '6000.00' })),
  );
  expect(await statusesOf(billing)).toEqual([201, 422, 422, 422]);
  expect(await installation.withDatabase(findDrift)).toEqual([]);
});

test('wrong passwords add up across both', async () => {
  const guess = { email: firm.manager.email, password: 'not-the-password' };
  const statuses = [];
  for (let count = 0; count <= LIMITS.wrongGuesses; count += 1) {
    statuses.push(
      (await clientFor([first, second][count % 2].url).send('POST', '/auth/login', guess)).status,
    );
  }
  expect(statuses).toEqual([...Array(LIMITS.wrongGuesses).fill(401), 429]);
});
