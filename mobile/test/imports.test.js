/** Imports in the tabs of a phone. Files and pasted cells are tried in the browser. */
import { ImportForm } from '@/app/tabs/projects/imports/ImportForm';
import { InvoicesTab } from '@/app/tabs/projects/invoices/InvoicesTab';
import { addSite, answerDialog, buildFirm, see, setUpApp, type } from './support';
import { mountTab, press } from './support/loneTab';
import { holds } from './support/projects';

const app = setUpApp();
let firm;
const stages = () => firm.owner.all(`/stages?projectId=${firm.project.id}`);
const openImport = () =>
  mountTab((props) => <ImportForm {...props} onClose={() => {}} />, firm.project, firm.owner);

beforeEach(async () => {
  firm = await buildFirm(app.url, { stages: [{ name: 'Walls', contractValue: '500.00' }] });
});

test('another project’s stages are copied, less those that are there, and the project takes their sums', async () => {
  await addSite(firm.owner, { name: 'Quay Street' });
  await openImport();
  await press('Copy another project’s stages');
  await press('Quay Street', 'radio');
  await see('Already there');
  await press(/^Set the project’s contract value/, 'checkbox');
  await press('Import');
  await holds(stages, [{ name: 'Walls' }, { name: 'Foundations', budget: '8000.00' }]);
  expect(await firm.owner.get(`/projects/${firm.project.id}`)).toMatchObject({ contractValue: '10500.00' });
});

test('what was billed before is corrected, and undoing then asks about that edit', async () => {
  const rows = [{ name: 'Roof', contractValue: '900.00', billed: '400.00' }];
  await firm.owner.post('/imports', { projectId: firm.project.id, kind: 'stages', rows });
  await mountTab(InvoicesTab, firm.project, firm.owner);
  await press('Billed before the import, €400.00');
  await press('Roof', 'radio');
  await type('Billed before the import', '300');
  await press('Save');
  await holds(stages, [{}, { billed: '300.00' }]);

  await openImport();
  await press('Undo import');
  await answerDialog('Undo import');
  expect((await answerDialog('Undo import')).title).toMatch(/edited since \(1\)/);
  await holds(stages, [{ name: 'Walls' }]);
});
