/** What the device keeps for reading offline, and when it lets go of it. */
import { expect, test } from '@jest/globals';
import { buildFirm, eventually, see, seeNo, setUpProduct, tap } from './support/index.js';
import { cacheHolds, cacheLacks, storedCache } from './support/storedCache.js';

const product = setUpProduct();

async function openStages(person, project, options) {
  const page = await product.open(person, { path: `projects/${project.id}/stages`, ...options });
  await see(page, 'Foundations');
  await cacheHolds(page, 'Foundations');
  return page;
}

test('the app reopens with no connection and says how old its data is', async () => {
  const { owner, project } = await buildFirm(product.url);
  const page = await openStages(owner, project, { serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await see(page, 'Foundations');
  await see(page, /No connection to the server. Last updated/);

  await page.context().setOffline(false);
  await seeNo(page, /No connection to the server/);
  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Projects' }).waitFor();
});

test('a manager who becomes a field worker keeps no amount on the device', async () => {
  const { owner, manager, project } = await buildFirm(product.url);
  const page = await openStages(manager, project);
  await cacheHolds(page, '72000.00');
  await owner.patch(`/members/${manager.memberId}`, { role: 'field' });
  await cacheHolds(page, '"role":"field"');
  await cacheLacks(page, '72000.00');
  await seeNo(page, /€/);
});

test('a worker who loses a project loses its copy', async () => {
  const { owner, worker, project } = await buildFirm(product.url);
  const page = await openStages(worker, project);
  await owner.patch(`/projects/${project.id}`, { assignedUserIds: [] });
  await seeNo(page, 'Foundations');
  await cacheLacks(page, 'Foundations');
});

test('a dead sign-in wipes the cache and leads to the welcome page', async () => {
  const { owner, project } = await buildFirm(product.url);
  const page = await openStages(owner, project);
  await owner.post('/auth/logout');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await eventually(async () => expect(await storedCache(page)).toBe(''));
});
