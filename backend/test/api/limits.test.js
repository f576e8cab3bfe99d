/** Input past a limit, or of the wrong shape, gets a clear refusal and stores nothing. */
import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, test } from '@jest/globals';
import Fastify from 'fastify';

import { mountRoutes } from '../../app/http/mount.js';
import { readSettings } from '../../app/settings.js';
import { addSite, buildFirm, clientFor, signUp } from '../support/index.js';
import { expectRefusal, serverForTests } from '../support/suite.js';

describe('input', () => {
  const server = serverForTests();
  const lines = (count, line) => Array.from({ length: count }, line);
  const nails = () => ({ description: 'Nails', amount: '999999999.99' });
  let firm;
  beforeAll(async () => {
    firm = await buildFirm(server.url);
  });

  test.each([
    ['expense', 'amount', 'amount_too_large', '1000000000.00'],
    ['expense', 'date', 'date_out_of_range', '1999-12-31'],
    ['invoice', 'date', 'date_out_of_range', '2100-01-01'],
    ['expense', 'supplier', 'too_long', 'x'.repeat(201)],
    ['expense', 'attachmentIds', 'too_many', lines(11, () => randomUUID())],
    ['timesheet', 'hours', 'hours_out_of_range', 24.01],
    ['report', 'notes', 'too_long', 'x'.repeat(10_001)],
    ['report', 'costs', 'too_many', lines(101, nails)],
    ['report', 'photos', 'too_many', lines(200_000, () => ({}))],
  ])('past the limit of the %s’s %s is refused with %s', async (kind, field, code, value) => {
    await expectRefusal(firm.owner.post(`/${kind}s`, firm[kind]({ [field]: value })), 422, code, { field });
    expect(await firm.owner.all(`/${kind}s?projectId=${firm.project.id}`)).toEqual([]);
  });

  test('at every limit is stored to the cent', async () => {
    const { owner } = firm;
    const { project, stages, report } = await addSite(owner, {
      stages: lines(500, () => ({ contractValue: '999999999.99' })),
    });
    await expectRefusal(owner.post('/stages', { ...stages[0], id: null }), 422, 'too_many_stages', {
      details: { max: 500 },
    });
    const progress = stages.map(({ id }) => ({ stageId: id, newPct: 100 }));
    await owner.post(
      '/reports',
      report({ date: '2000-01-01', notes: '🧱'.repeat(10_000), progress, costs: lines(100, nails) }),
    );
    expect(await owner.get(`/projects/${project.id}/overview`)).toMatchObject({
      productionValue: '499999999995.00',
      expenses: '99999999999.00',
    });

    const sizes = ['', '?limit=200', '?limit=9999'].map(
      async (query) => (await owner.get(`/stages${query}`)).items.length,
    );
    expect(await Promise.all(sizes)).toEqual([50, 200, 200]);
  });

  test('stays text, whatever it holds', async () => {
    const notes = `Robert'); drop table costs; -- <b>"%_\\ $1 ? șß`;
    const { report } = await addSite(firm.owner);
    const { id } = await firm.owner.post('/reports', report({ notes: `\0${notes}` }));
    expect(await firm.owner.get(`/reports/${id}`)).toMatchObject({ notes });
  });

  test.each([
    ['POST /expenses', 413, 'request_too_large', JSON.stringify({ supplier: 'x'.repeat(1024 * 1024) })],
    ['POST /expenses', 422, 'unreadable_request', '{"amount":'],
    ['POST /expenses', 422, 'unreadable_request', '{"__proto__":{"amount":1}}'],
    ['POST /expenses', 422, 'invalid', '[]'],
    ['POST /expenses', 422, 'required', ''],
    ['GET /expenses?limit=0', 422, 'out_of_range', ''],
    ['GET /expenses?projectId=1&projectId=2', 422, 'invalid', ''],
    ['GET /expenses?cursor=nonsense', 422, 'invalid', ''],
    [`GET /stages?cursor=${Buffer.from('a\0b\0c\0d').toString('base64url')}`, 422, 'invalid', ''],
    ['GET /expenses/%00', 404, 'not_found', ''],
    ['GET /expenses/%E0', 422, 'unreadable_request', ''],
    ['GET /nowhere', 404, 'not_found', ''],
  ])('that is malformed in %s is answered %i %s', async (route, status, code, text) => {
    const answer = await firm.owner.send(...route.split(' '), Buffer.from(text), {
      'content-type': 'application/json',
    });
    expect(answer).toMatchObject({ status, body: { error: { code, message: expect.any(String) } } });
  });
});

describe.each([
  ['with no proxy, the header is ignored', undefined, [429, 429]],
  ['behind a proxy, the address that it saw counts', 'true', [429, 422]],
  ['behind a named proxy, the address that it saw counts', '127.0.0.1', [429, 422]],
])('too many requests', (name, trustProxy, expected) => {
  const server = serverForTests({ env: { RATE_LIMIT_PER_MINUTE: '3', TRUST_PROXY: trustProxy } });

  test(name, async () => {
    const from = async (addresses) =>
      (await clientFor(server.url).send('POST', '/auth/login', {}, { 'x-forwarded-for': addresses })).status;
    for (let sent = 0; sent < 3; sent++) expect(await from('192.0.2.1')).toBe(422);
    expect([await from('192.0.2.9, 192.0.2.1'), await from('192.0.2.2')]).toEqual(expected);
  });
});

describe('too many requests by one user', () => {
  const server = serverForTests({ env: { RATE_LIMIT_PER_MINUTE: '3' } });

  test('hold up nobody else', async () => {
    const [eager, calm] = [await signUp(server.url), await signUp(server.url)];
    for (let sent = 0; sent < 3; sent++) await eager.get('/me');
    expect(await eager.send('GET', '/me')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
    expect((await calm.send('GET', '/me')).status).toBe(200);
  });
});

test('a route with no known permission does not mount', async () => {
  const bareApp = () => Fastify().decorate('services', { settings: readSettings({}) });
  for (const permission of [undefined, 'seeMony']) {
    await expect(mountRoutes(bareApp(), [{ route: 'GET /secret', permission }])).rejects.toThrow(
      'declares no permission',
    );
  }
  const app = bareApp();
  await mountRoutes(app, []);
  expect(() => app.get('/secret', () => 'open')).toThrow('declares no permission');
});

test('a setting that makes no sense is named', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT must be');
  expect(() => readSettings({ DATABASE_URL: 'mysql://localhost/books' })).toThrow('DATABASE_URL must');
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    requestsPerMinute: 1200,
    trustProxy: false,
  });
});
