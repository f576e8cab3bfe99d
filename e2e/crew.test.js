/** The site does the typing: hours ticked with no signal reach the owner's figures, and no rate reaches the site. */
import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { addDays } from '../rules/index.js';
import { buildFirm, pdf, see, setUpProduct, tap, today } from './support/index.js';
import { cacheHolds, storedCache } from './support/storedCache.js';

const product = setUpProduct();

// With 20% tax their days cost 146.40, 210.00, 192.00, 167.63 and 178.47.
const CREW = [
  { name: 'Ion Mason', hourlyRate: '15.25', hours: 8 },
  { name: 'Ana Pop', dayRate: '175.00', hours: 8 },
  { name: 'Dan Roof', hourlyRate: '20.00', hours: 8 },
  { name: 'Eva Stone', dayRate: '149.00', hours: 7.5 },
  { name: 'Radu Lime', hourlyRate: '19.83', hours: 7.5 },
];

test('progress and yesterday’s crew of five take three taps offline, and then raise the expenses', async () => {
  const { owner, manager, worker, project, stages, report } = await buildFirm(product.url);
  for (const member of CREW) await owner.post('/crew', member);
  const crew = CREW.map(({ name, hours }) => ({ workerName: name, stageId: stages[0].id, hours }));
  const { mediaId: receiptId } = await manager.upload(pdf(), { id: randomUUID() });
  const costs = [{ description: 'Cement', amount: '100.00', receiptId }];
  await manager.post('/reports', report({ date: addDays(today(), -1), notes: 'Footings dug', crew, costs }));
  const office = await product.open(owner, { path: `projects/${project.id}/overview` });
  await see(office.getByTestId('expenses'), '€994.50');

  const site = await product.open(worker);
  await see(site, 'Same crew as last time');
  await cacheHolds(site, 'Footings dug');
  await site.context().setOffline(true);
  await tap(site, 'Foundations: +5%');
  await tap(site, /^Same crew as last time/);
  await tap(site, 'Submit report');
  await see(site, 'Queued');

  await site.context().setOffline(false);
  await see(site, 'Synced');
  await see(office.getByTestId('expenses'), '€1,889.00');

  await cacheHolds(site, '"newPct":5');
  const cache = await storedCache(site);
  expect(cache).toContain('Radu Lime');
  expect(cache).not.toContain(receiptId);
  expect(cache).not.toMatch(/hourlyRate|dayRate|crewCost|[tT]axPct|"\d+\.\d\d"/);
});
