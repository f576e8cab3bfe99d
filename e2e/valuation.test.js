/** The month's work, billed in one invoice through the screens. */
import { execFileSync } from 'node:child_process';
import { expect, test } from '@jest/globals';
import { buildFirm, setUpProduct, tap } from './support/index.js';

const product = setUpProduct();

test('a valuation over five stages takes three taps from the Invoices tab to its PDF', async () => {
  const names = ['Groundworks', 'Walls', 'Roof', 'Wiring', 'Plaster'];
  const { manager, project, stages, report } = await buildFirm(product.url, {
    company: { vatPct: 21, bankDetails: 'NL91 ABNA 0417 1643 00' },
    retentionPct: 5,
    stages: names.map((name) => ({ name, contractValue: 20_000 })),
  });
  const progress = stages.map(({ id }, index) => ({ stageId: id, newPct: 100 - 20 * index }));
  await manager.post('/reports', report({ progress }));
  const page = await product.open(manager, { path: `projects/${project.id}/invoices` });

  await tap(page, 'Bill work to date');
  await tap(page, 'Save');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share PDF')]);

  const printed = execFileSync('pdftotext', ['-layout', await download.path(), '-'], { encoding: 'utf8' });
  expect(printed).toMatch(new RegExp(`${names.join('.*')}.*Amount due\\s+EUR\\s68,970\\.00.*NL91`, 's'));
  expect(printed).not.toContain('Draft');
  expect(await manager.get(`/projects/${project.id}/overview`)).toMatchObject({ unbilled: '0.00' });
});
