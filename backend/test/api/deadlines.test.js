/** Clients that send slowly. The deadlines are the server's own, shortened. */
import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach, expect, test } from '@jest/globals';

import { DEADLINES } from '../../app/http/deadlines.js';
import { until, uploadsOf } from '../support/disks.js';
import { foundCompany, pdf, startStandIn, uploadForm } from '../support/index.js';

const STEP_MS = 25;
let server;

afterEach(() => server.close());

async function ownerWith(deadlines) {
  server = await startStandIn({ deadlines: { ...DEADLINES, ...deadlines } });
  return foundCompany(server.url);
}

/** Sends `stepBytes` at a time. Gives the answer's status, or 'cut' if the connection ends first. */
function sendSlowly({ url, token }, route, [body, headers], stepBytes) {
  const [method, path] = route.split(' ');
  const request = http.request(url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  (async () => {
    for (let at = 0; at < body.length && !request.destroyed; at += stepBytes) {
      request.write(body.subarray(at, at + stepBytes));
      await sleep(STEP_MS);
    }
    request.end();
  })();
  return once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'cut',
  );
}

const longBill = () => uploadForm(Buffer.concat([pdf()], 100_000));
const padded = (body) => [
  Buffer.from(JSON.stringify(body).padEnd(100_000)),
  { 'content-type': 'application/json' },
];

test('a trickle is cut off and stores nothing, while a slow upload outlasts the first deadline', async () => {
  const owner = await ownerWith({ graceMs: 750, bytesPerSecond: 5000 });
  expect(
    await Promise.all([
      sendSlowly(owner, 'PATCH /company', padded({ name: 'Trickled' }), 5),
      sendSlowly(owner, 'POST /media', longBill(), 20),
      sendSlowly(owner, 'POST /media', longBill(), 2000),
    ]),
  ).toEqual(['cut', 'cut', 201]);
  expect(await owner.get('/company')).toMatchObject({ name: owner.company.name });
  await until(() => uploadsOf(server.app.services.settings).length === 1);
});

test('no pace keeps a request open for ever', async () => {
  const owner = await ownerWith({ graceMs: 50, bytesPerSecond: 1, longestMs: 200 });
  expect(await sendSlowly(owner, 'POST /media', longBill(), 20)).toBe('cut');
});

test('a closing server lets a request finish, and waits for neither a trickle nor a silent socket', async () => {
  const owner = await ownerWith({ closingMs: 1500 });
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': 'AAAAAAAAAAAAAAAAAAAAAA==',
  };
  const [, silent] = await once(
    http.get(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers }),
    'upgrade',
  );
  const silenced = once(silent.resume(), 'close');
  const answers = [1000, 10].map((stepBytes, index) =>
    sendSlowly(
      owner,
      'POST /media',
      index ? longBill() : uploadForm(Buffer.concat([pdf()], 8000)),
      stepBytes,
    ),
  );
  await until(() => uploadsOf(server.app.services.settings).length === 2);

  await server.app.close();
  expect(await Promise.all(answers)).toEqual([201, 'cut']);
  await silenced;
});
