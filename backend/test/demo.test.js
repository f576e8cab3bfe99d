import { expect, test } from '@jest/globals';

import { findDrift } from '../app/books/recompute.js';
import { fillDemo } from '../demo/index.js';
import { clientFor, startStandIn } from './support/index.js';

test('the demo fills a server within the usual request limit, with one of its eight sites losing money before its bills show it', async () => {
  const server = await startStandIn({ env: { RATE_LIMIT_PER_MINUTE: '1200' } });
  try {
    const signIns = await fillDemo(server.url, { today: '2026-06-17' });
    for (const [role, { email, password }] of Object.entries(signIns)) {
      const { token } = await clientFor(server.url).post('/auth/login', { email, password });
      expect((await clientFor(server.url, token).get('/me')).role).toBe(role);
    }

    const owner = clientFor(server.url, signIns.owner.token);
    const { projects, history, alerts, billing } = await owner.get('/dashboard?today=2026-06-17');
    expect(projects).toHaveLength(8);
    expect(history.length).toBeGreaterThanOrEqual(14);
    expect(projects.filter(({ outlook }) => outlook.profit < 0).map(({ name }) => name)).toEqual([
      'Old Mill Lofts',
    ]);
    const [losing] = projects;
    expect(Math.min(losing.netProfit, losing.forecast.profit, losing.committed)).toBeGreaterThan(0);
    expect(projects.some(({ approvedChanges }) => approvedChanges.price > 0)).toBe(true);
    expect(projects.some(({ outlook }) => outlook.pendingCost > 0)).toBe(true);
    expect(alerts.some((alert) => !alert.isClosed)).toBe(true);
    expect(Number(billing.unpaid)).toBeGreaterThan(0);

    const [latest] = (await owner.get(`/reports?projectId=${projects[0].id}`)).items;
    expect(latest.photos.map((photo) => photo.uploadState)).toEqual(['done', 'done']);
    expect(await findDrift(server.db)).toEqual([]);
  } finally {
    await server.close();
  }
});
