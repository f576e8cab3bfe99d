/** Who was here, receipts and problems in the daily report, and the crew list behind them. */
import { screen } from '@testing-library/react-native';
import { picker } from 'expo-image-picker';
import { see, tap, type } from './support';
import { daysAgo, editReport, openReport, submit } from './support/reportForm';
import { setUpReporting, sharp, snapshot } from './support/reports';

const app = setUpReporting();

const yesterdaysCrew = async ({ owner, worker, report, stages }) => {
  await owner.post('/crew', { name: 'Ion', dayRate: 175 });
  await owner.post('/crew', { name: 'Zoe', hourlyRate: 20 });
  const crew = ['Ion', 'Ana', 'Dan'].map((workerName) => ({ workerName, stageId: stages[0].id, hours: 8 }));
  await worker.post('/reports', report({ date: daysAgo(1), notes: 'Yesterday', crew }));
};

test('the last crew is unticked, stepped, split and added to, and its hours are known while they are unsent', async () => {
  const { arrived, worker } = await app.openForm({ prepare: yesterdaysCrew });
  await tap(/^Same crew as last time/);
  await tap('Dan', 'checkbox');
  await tap('Ana: half an hour less');
  await tap('Ion, Foundations: change stage or hours');
  await tap('Split over two stages');
  await tap('Walls', 'radio');
  await tap('Add a name');
  await tap('Zoe', 'checkbox');
  await type('Find or type a name', 'Radu');
  await tap('Done');
  await see('4 workers · 31.5 h');

  await app.restart(worker);
  await see('Not here');
  await app.setSignal(false);
  await submit();
  await see('Saved on this device');
  await tap('Add a name');
  await type('Find or type a name', ' ION');
  await tap('Done');
  await see('Already has 8 h that day, outside this report.');

  await app.setSignal(true);
  const crew = [
    ['Ion', 'Foundations', 4],
    ['Ion', 'Walls', 4],
    ['Ana', 'Foundations', 7.5],
    ['Zoe', 'Foundations', 8],
    ['Radu', 'Foundations', 8],
  ].map(([workerName, stageName, hours]) => ({ workerName, stageName, hours }));
  await arrived([{ crew, crewCost: '402.00' }, { notes: 'Yesterday' }]);
});

test('a plain report books no hours, and an edit changes only the line that was touched', async () => {
  const { arrived, owner, reports } = await app.openForm({ prepare: yesterdaysCrew });
  await see('Same crew as last time');
  await tap('Foundations: +5%');
  await submit();
  await arrived([{ crew: [] }, {}]);

  await openReport(/Yesterday/);
  await editReport();
  await tap('Ana', 'checkbox');
  await tap('Ion: half an hour more');
  await owner.patch(`/timesheets/${(await reports())[1].crew[2].id}`, { hours: 6 });
  await tap('Save');
  await arrived([
    {},
    {
      crew: [
        { workerName: 'Ion', hours: 8.5 },
        { workerName: 'Dan', hours: 6 },
      ],
    },
  ]);
});

test('a receipt typed with its VAT costs the net, and its photo stays legible', async () => {
  const { arrived, owner, reports } = await app.openForm({
    prepare: (firm) => firm.owner.patch('/company', { vatPct: 20 }),
  });
  await tap('Add a cost');
  await type('Description', 'Cement');
  await type('Amount', '240');
  await tap('Including VAT (20%)', 'checkbox');
  await see(/Stored as €200.00, without VAT/);
  picker.choose = async () => [await snapshot({ width: 600, height: 2400 })];
  await tap('Photo of receipt');
  await see('Receipt');
  await submit();

  await arrived([{ photos: [], costs: [{ amount: '200.00', receipt: { uploadState: 'done' } }] }]);
  const file = await owner.get((await reports())[0].costs[0].receipt.fullUrl);
  expect(await sharp(file).metadata()).toMatchObject({ width: 600, height: 2400 });
});

test('a problem stands out until a manager marks it seen, and hours with no rate until they get one', async () => {
  const { arrived, manager, worker } = await app.openForm();
  await tap('Add a cost');
  expect(screen.queryByText(/^Including/)).toBeNull();
  await tap('Who was here');
  await type('Find or type a name', 'Radu');
  await tap('Done');
  await type('Notes', 'No steel\nCalled twice');
  await tap('A problem or delay', 'checkbox');
  await submit();
  await arrived([{ problem: true }]);

  await app.restart(manager);
  await tap(/^Notifications/, 'tab');
  await see('Problem at Mill Lane');
  await tap(/Will Worker: No steel/);
  await see('No rate yet');
  await tap('Mark as seen');
  await see(/^Max Manager has seen this problem/);
  await tap('Back');

  await tap(/^Projects/, 'tab');
  await tap(/^Mill Lane(?!, change)/);
  await see(/^8 h from the site have no rate yet/);
  await tap('Set the rates');
  await tap(/^Radu/);
  await type('Hourly rate', '175');
  await tap('The day', 'radio');
  await tap('Save');
  await see('€175.00 a day');
  await arrived([{ crewCost: '210.00' }]);

  await app.restart(worker);
  await openReport(/Problem, seen/);
  await see(/^Max Manager has seen this problem/);
  expect(screen.queryByText(/€/)).toBeNull();
});
