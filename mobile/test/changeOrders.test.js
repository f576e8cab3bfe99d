/** Change orders and a manager's own figure, in the Stages tab of a phone. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { addDays } from '#rules';
import { ProgressRow } from '@/app/tabs/dashboard/ProgressRecord';
import { StagesTab } from '@/app/tabs/projects/stages/StagesTab';
import * as clock from '@/services/clock';
import { pdf } from '../../backend/test/support/files';
import { answerDialog, buildFirm, see, seeNo, setUpApp, today, type } from './support';
import { mountTab, press } from './support/loneTab';
import { holds } from './support/projects';

const app = setUpApp();
let firm;
const openStages = (person) => mountTab(StagesTab, firm.project, person);
const changes = () => firm.owner.all('/change-orders');
const footings = () => firm.owner.get(`/stages/${firm.stages[0].id}`);

beforeEach(async () => {
  firm = await buildFirm(app.url);
});

test('extra work is approved with the client’s sign-off, taken back after a question, and logged', async () => {
  await openStages(firm.manager);
  await press('Change orders');
  await press('New change order');
  await type('Title', 'Porch');
  await type('Price to the client', '8000');
  await type('Expected cost', '6000');
  await see('+€2,000.00');
  await press('Save');
  await see('Change order pending');

  await press('Extra work');
  await press('Approve');
  const signOff = new File(Paths.cache, 'signed.pdf');
  signOff.write(pdf());
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: signOff.uri, name: 'signed.pdf', mimeType: 'application/pdf', size: signOff.size }],
  });
  await press('File');
  await see('signed.pdf');
  await press('Approve');
  await holds(changes, [
    { status: 'approved', approvedOn: today(), attachments: [{ fileName: 'signed.pdf' }] },
  ]);

  await press('Take the approval back');
  expect((await answerDialog('Take the approval back')).message).toMatch(
    /-€8,000\.00 and the budget by -€6,000/,
  );
  await press('Reject');
  await see('Change order rejected');
  await press('Log of changes');
  await see('Max Manager marked the change order “Porch” as approved.');
  await see('Status: from Pending to Rejected');
});

test('an omission is typed with no minus key, or with one, and keeps its sign through an edit', async () => {
  await openStages(firm.manager);
  await press('Change orders');
  await press('New change order');
  await type('Title', 'No drain');
  await press(/^Stage:/);
  await press('Foundations');
  await type('Price to the client', '2000');
  await press('Client pays less');
  await type('Expected cost', '-9000');
  await press('The client has already approved it');
  await press('Save');
  await see('With the change orders, a contract value or a budget would fall below zero.');
  await type('Expected cost', '1500');
  await press('Save');
  await holds(footings, { contractValue: '8000.00', budget: '6500.00' });

  await press('No drain');
  await press('Edit');
  await type('Price to the client', '2500');
  await press('Save');
  await holds(changes, [{ price: '-2500.00', cost: '-1500.00' }]);
  await press('Delete');
  await answerDialog('Delete');
  await holds(footings, { contractValue: '10000.00', budget: '8000.00' });
});

test('the drill-down names the approval that gave finished work its worth', async () => {
  const { id, stageId } = await firm.manager.post('/change-orders', firm.changeOrder());
  await firm.worker.post(
    '/reports',
    firm.report({ date: '2026-01-10', progress: [{ stageId, newPct: 50 }] }),
  );
  await firm.manager.patch(`/change-orders/${id}`, { status: 'approved', approvedOn: '2026-02-03' });
  const place = new URLSearchParams({ month: '2026-02', projectId: firm.project.id, stageId });
  const { progress } = await firm.manager.get(`/dashboard/breakdown?${place}`);
  await mountTab(() => <ProgressRow entry={progress[0]} />, firm.project, firm.manager);
  for (const words of ['Porch', 'Approved change order', '€4,000.00']) await see(words);
});

test('a foreman sees a change order’s stage, and no sign of the order or its amounts', async () => {
  await firm.manager.post('/change-orders', firm.changeOrder());
  await firm.manager.post('/commitments', firm.commitment());
  await openStages(firm.worker);
  await press('Porch');
  await seeNo(/€|change order|cost figure/i);
});

test('finalizing says what it does to open orders and to a pending change', async () => {
  await firm.manager.post('/commitments', firm.commitment({ amount: 5000 }));
  await firm.manager.post('/change-orders', firm.changeOrder({ stageId: firm.stages[0].id }));
  await openStages(firm.manager);
  await see('Really left');
  await see('€3,000.00');
  await press('Foundations');
  await press('Finalize');
  await see(/^Its orders are closed: €5,000\.00 /);
  await see(/^The change order “Porch” \(€8,000\.00\) is still pending/);
});

test('a manager’s own figure is flagged when it grows old or is overtaken, and can be renewed and removed', async () => {
  await openStages(firm.manager);
  await press('Foundations');
  await press('Give your own cost figure');
  await type('Expected final cost', '9500');
  await press('Save');
  await see(/^Max Manager · /);
  await seeNo(/^Manager’s figure (is old|overtaken)/);

  const later = jest.spyOn(clock, 'today').mockReturnValue(addDays(today(), 31));
  await openStages(firm.owner);
  await press('Manager’s figure is old');
  await press('It still holds');
  await holds(footings, { expectedCost: '9500.00', expectedByName: 'Olga Owner' });
  later.mockRestore();

  await firm.manager.post('/commitments', firm.commitment({ amount: 9600 }));
  await openStages(firm.owner);
  await press('Manager’s figure overtaken');
  await see('Spending and orders already come to €9,600.00, so the outlook uses that.');
  await press('Go back to the app’s estimate');
  await holds(footings, { expectedCost: null });
});
