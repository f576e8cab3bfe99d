/** A request that was let in, and whose caller has lost that right by the time that its body has arrived. */
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

import { beforeAll, describe, expect, test } from '@jest/globals';

import { buildFirm, foundCompany, pdf, signUp, uploadForm } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

/** Sends all but the last byte, and waits until the server has let the caller in. Gives `finish()`. */
async function begin(person, method, path, body, headers) {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body));
  const arriving = once(server.app.server, 'request');
  const request = http.request(server.url + path, {
    method,
    headers: {
      authorization: `Bearer ${person.token}`,
      'content-length': bytes.length,
      'content-type': 'application/json',
      ...headers,
    },
  });
  const answering = once(request, 'response');
  request.write(bytes.subarray(0, -1));
  const [incoming] = await arriving;
  // Nothing reads the body before the caller has been let in.
  while (!incoming.readableDidRead) await new Promise(setImmediate);

  return async function finish() {
    request.end(bytes.subarray(-1));
    const [response] = await answering;
    return [response.statusCode, (await json(response)).error?.code];
  };
}

describe.each([
  ['removed', [403, 'no_company'], ({ owner, manager }) => owner.delete(`/members/${manager.memberId}`)],
  [
    'signed out',
    [401, 'not_signed_in'],
    ({ owner, manager }) => owner.post(`/members/${manager.memberId}/sign-out`),
  ],
  [
    'taken on by another company',
    [403, 'forbidden'],
    async ({ owner, manager }) => {
      await owner.delete(`/members/${manager.memberId}`);
      const rival = await foundCompany(server.url);
      await manager.post(
        '/invites/accept',
        await rival.post('/invites', { email: manager.email, role: 'manager' }),
      );
    },
  ],
])('a manager who is %s meanwhile', (_, refusal, loseAccess) => {
  let firm;
  let finishing;
  beforeAll(async () => {
    firm = await buildFirm(server.url);
    const { manager, project } = firm;
    finishing = {
      deletion: await begin(manager, 'DELETE', `/projects/${project.id}?confirmName=Mill%20Lane`, {}),
      upload: await begin(manager, 'POST', '/media', ...uploadForm(pdf())),
    };
    await loseAccess(firm);
  });

  test('deletes no project', async () => {
    expect(await finishing.deletion()).toEqual(refusal);
    expect(await firm.owner.all('/projects')).toHaveLength(1);
  });

  test('uploads no file', async () => {
    expect(await finishing.upload()).toEqual(refusal);
    expect(await server.db.selectFrom('media').selectAll().execute()).toEqual([]);
  });
});

test('a manager who is made a field worker meanwhile writes as a field worker', async () => {
  const { owner, manager, expense, report } = await buildFirm(server.url);
  const finishExpense = await begin(manager, 'POST', '/expenses', expense());
  const finishReport = await begin(manager, 'POST', '/reports', report());
  await owner.patch(`/members/${manager.memberId}`, { role: 'field' });
  expect(await finishExpense()).toEqual([403, 'forbidden']);
  expect(await finishReport()).toEqual([403, 'not_assigned']);
});

test('a sign-in that ends meanwhile founds no company, joins none and changes no account', async () => {
  const [owner, person] = [await foundCompany(server.url), await signUp(server.url)];
  const { code } = await owner.post('/invites', { email: person.email, role: 'manager' });
  const finishing = [
    await begin(person, 'POST', '/company', { name: 'Late', currency: 'EUR' }),
    await begin(person, 'POST', '/invites/accept', { code }),
    await begin(person, 'PATCH', '/me', { password: 'a-new-password', currentPassword: person.password }),
    await begin(person, 'DELETE', '/me', { currentPassword: person.password }),
  ];
  await person.post('/auth/logout');
  for (const finish of finishing) expect(await finish()).toEqual([401, 'not_signed_in']);
});
