/** The outlook that the list of projects carries. */
import { expect, test } from '@jest/globals';

import { buildFirm } from '../support/index.js';
import { serverForTests } from '../support/suite.js';

const server = serverForTests();

test('a listed project has its Overview’s outlook after each change, and none for a worker', async () => {
  const firm = await buildFirm(server.url);
  const { manager, worker, project } = firm;
  async function listedOutlook() {
    const [{ outlook }] = await manager.all('/projects');
    expect((await manager.get(`/projects/${project.id}/overview`)).outlook).toMatchObject(outlook);
    return outlook;
  }

  expect(await listedOutlook()).toEqual({
    isResult: false,
    profit: '20000.00',
    marginPct: 20,
    headingOverBudget: false,
  });
  await manager.post('/expenses', firm.expense({ amount: '50000.00' }));
  expect(await listedOutlook()).toMatchObject({ headingOverBudget: true });
  await manager.patch(`/projects/${project.id}`, { status: 'completed' });
  expect(await listedOutlook()).toMatchObject({ isResult: true, profit: '-50000.00' });
  expect((await worker.all('/projects'))[0]).not.toHaveProperty('outlook');
});
