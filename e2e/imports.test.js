/** Bringing a running job and its costs in from spreadsheets, through the screens. */
import { expect, test } from '@jest/globals';
import {
  addSite,
  eventually,
  foundCompany,
  pick,
  see,
  setUpProduct,
  sheetsClosed,
  tap,
  today,
  type,
} from './support/index.js';

const product = setUpProduct();

test('a running job of 40 stages goes from paste to a right Overview in a few taps, and moves no month', async () => {
  const owner = await foundCompany(product.url);
  const rows = Array.from(
    { length: 40 },
    (_, at) =>
      `Floor ${at + 1}\t€10,000\t€8,000\t${at < 20 ? '100%' : ''}\t${at < 20 ? '€7,500\t€9,000' : '\t'}`,
  );
  const page = await product.open(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  const cells = ['Stage\tContract value\tBudget\t% done\tSpent\tBilled', ...rows].join('\n');

  await tap(page, 'Bring in a running job');
  await page.evaluate((text) => navigator.clipboard.writeText(text), cells);
  await tap(page, 'Paste cells', 'textbox');
  await page.keyboard.press('ControlOrMeta+v');
  await tap(page, 'Show preview');
  await see(page, 'Rows to import: 40');
  await type(page, 'Project name', 'Tower');
  await tap(page, 'Import');

  const overview = page.getByTestId('overview');
  await eventually(async () => {
    const shown = await overview.innerText();
    for (const figure of ['€200,000', '€150,000', '€50,000', '€180,000']) expect(shown).toContain(figure);
  });
  expect(await owner.get('/dashboard')).toMatchObject({
    history: [],
    earlier: { productionValue: '200000.00' },
  });
});

test('a file of costs is asked about, imported, found to be there already, and undone', async () => {
  const owner = await foundCompany(product.url);
  const { project, expense } = await addSite(owner);
  await owner.post('/expenses', expense({ date: today() }));
  const page = await product.open(owner, { path: `projects/${project.id}/expenses`, locale: 'en-CA' });
  const total = async () => (await owner.get('/costs')).total;
  async function choose(name, content) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(page, 'Choose a CSV or XLSX file'),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }
  async function previewLedger() {
    await choose(
      'ledger.csv',
      'Date,Supplier,Net\n03/04/2025,Yard,250.00\n05/06/2025,Yard,(50.00)\nTotal,,210.00',
    );
    await tap(page, 'Month first');
  }

  await tap(page, 'Import costs');
  await choose('ledger.pdf', '%PDF-1.7');
  await see(page, /This is a PDF/);
  await previewLedger();
  await see(page, '-€10.00');
  await pick(page, 'Stage for rows that name none of yours', 'Walls');
  await tap(page, 'Import');
  await sheetsClosed(page);
  expect(await total()).toBe('300.00');

  await tap(page, 'Import costs');
  await previewLedger();
  await see(page, 'All of these rows are already there.');
  await tap(page, 'Back');
  await tap(page, 'Undo import');
  await see(page, 'Remove everything that this import brought in?');
  await tap(page, 'Undo import');
  await eventually(async () => expect(await total()).toBe('100.00'));
});
