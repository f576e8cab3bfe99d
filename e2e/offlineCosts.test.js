/** The office's costs, entered in a browser that is really taken offline. */
import { expect, test } from '@jest/globals';
import {
  buildFirm,
  eventually,
  picture,
  screenshot,
  see,
  seeNo,
  setUpProduct,
  sheetsClosed,
  tap,
  type,
} from './support/index.js';
import { cacheHolds } from './support/storedCache.js';

const product = setUpProduct();
const APART = 'On this device, and not yet in the total';

test('an expense with a photo and a crew sheet outlive a restart offline, and arrive once', async () => {
  const firm = await buildFirm(product.url, { stages: [{ name: 'Cellar' }] });
  const costs = () => firm.owner.all(`/costs?projectId=${firm.project.id}`);
  await firm.owner.post('/expenses', firm.expense({ supplier: 'Earlier' }));
  const path = `projects/${firm.project.id}/expenses`;
  const page = await product.open(firm.manager, { path, serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await cacheHolds(page, 'Earlier');
  await page.context().setOffline(true);

  await tap(page, 'Add expense');
  await type(page, 'Amount', '85,50');
  await type(page, 'Supplier', 'Basement Bricks');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')]);
  await chooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await page.locator('img[src^="blob:"]').waitFor();
  await tap(page, 'Save');
  await sheetsClosed(page);

  await tap(page, 'Timesheets', 'tab');
  await tap(page, 'Add timesheet');
  await type(page, 'Worker', 'Ion');
  await type(page, 'Hours', '8');
  await type(page, 'Hourly rate', '25');
  await tap(page, 'Save');
  await sheetsClosed(page);
  await tap(page, 'Expenses', 'tab');

  await page.reload();
  for (const words of [APART, 'Basement Bricks', '€85.50', 'Ion', '€240.00', '€100.00'])
    await see(page, words);
  await screenshot(page, 'queued-costs');
  expect(await costs()).toHaveLength(1);

  await page.context().setOffline(false);
  await see(page, '€425.50');
  await seeNo(page, APART);
  await eventually(async () =>
    expect(await costs()).toMatchObject([
      { workerName: 'Ion', amount: '240.00' },
      { supplier: 'Basement Bricks', attachments: [{ contentType: 'image/jpeg' }] },
      { supplier: 'Earlier' },
    ]),
  );
});
