/** Answers are compressed, and an unchanged dashboard is not sent again. */
import { expect, test } from '@jest/globals';

import { createClient } from '../../../mobile/services/http.js';
import { buildFirm } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

test('the dashboard is gzipped, and the app is sent it again only once it has changed', async () => {
  const { owner, expense } = await buildFirm(server.url);
  const { headers } = await fetch(`${server.url}/dashboard`, {
    headers: { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'gzip' },
  });
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual(['gzip', 'no-store']);

  const statuses = [];
  const onAnswer = ({ status }) => statuses.push(status);
  const app = createClient({ server: server.url, token: owner.token, onAnswer, proxy: false });
  const spent = async () => (await app.get('/dashboard')).totals.expenses;
  expect([await spent(), await spent()]).toEqual(['0.00', '0.00']);
  await owner.post('/expenses', expense());
  expect(await spent()).toBe('100.00');
  expect(statuses).toEqual([200, 304, 200]);
});
