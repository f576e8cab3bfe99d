/** What the outbox and a report's page tell its author when work did not go as they meant. */
import { setConnected } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { picker } from 'expo-image-picker';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { Alert } from 'react-native';
import { answerDialog, buildFirm, see, seeNo, tap, type } from './support';
import { setUpReporting, snapshot } from './support/reports';

const app = setUpReporting();

/** The page of a report that has arrived, with progress and a cost on the first stage. */
async function openSentReport(prepareMore) {
  let sent;
  const firm = await app.openForm({
    async prepare(built) {
      const stageId = built.stages[0].id;
      const lines = {
        progress: [{ stageId, newPct: 40 }],
        costs: [{ description: 'Sand', amount: '850.00' }],
      };
      sent = await built.worker.post('/reports', built.report({ notes: 'First', ...lines }));
      await prepareMore?.(built);
    },
  });
  await tap('Projects', 'tab');
  await tap(/Mill Lane/);
  await tap('Reports', 'tab');
  await tap(/First/);
  await see('€850.00');
  return { ...firm, sent };
}
const finalize = ({ owner, stages }) => owner.post(`/stages/${stages[0].id}/finalize`, {});

/** Only the device believes that it has no signal, so the office can go on working. */
const loseSignal = () => act(async () => setConnected(false));

async function editAmountOffline(amount) {
  await loseSignal();
  await tap('Edit report');
  await see('Save');
  await type('Amount', amount);
  await tap('Save');
  await see('Queued');
}

test('deleting a report with a finalized stage is refused beforehand, with the reason', async () => {
  await openSentReport(finalize);
  await tap('Delete report');
  await see(/cannot be deleted, because “Foundations” is finalized/);
  expect(Alert.alert).not.toHaveBeenCalled();
});

test('a deletion that crosses the finalizing says that it was not made, and is no refusal', async () => {
  const firm = await openSentReport();
  await loseSignal();
  await tap('Delete report');
  await answerDialog('Delete report');
  await finalize(firm);
  await app.setSignal(true);
  await tap(/First/);
  await see('The report was not deleted, because “Foundations” had been finalized.');
  await seeNo('Refused');
});

test('an edit says which of a colleague’s values it replaced', async () => {
  const { owner, sent } = await openSentReport();
  await editAmountOffline('800');
  await owner.patch(`/reports/${sent.id}`, { costs: [{ ...sent.costs[0], amount: '85.00' }] });
  await app.setSignal(true);
  await see('Sand: your change replaced a colleague’s, which was “€85.00”.');
});

test('an edit to a cost that has become an expense says that it was not taken', async () => {
  const { owner, sent, expense } = await openSentReport();
  await editAmountOffline('800');
  await owner.post('/expenses', expense({ costLineId: sent.costs[0].id }));
  await app.setSignal(true);
  await see(/^Sand: the change was not recorded, because the office had already booked/);
});

test('a notice names a stage that has been deleted', async () => {
  const { owner, stages } = await app.openForm();
  await loseSignal();
  await tap('Foundations: +5%');
  await tap('Submit report');
  await see('Queued');
  await owner.delete(`/stages/${stages[0].id}`);
  await app.setSignal(true);
  await tap(/The office has your report/);
  await see(/^Foundations: the progress was not recorded/);
});

test('a photo that is too large for the server is its own trouble, and can be left out', async () => {
  const { arrived } = await app.openForm();
  await app.setFault({ refuse: 413, only: 'POST /media' });
  await type('Notes', 'Rebar tied');
  picker.choose = async () => [await snapshot()];
  await tap('Take a photo');
  await see('1 of 10');
  await tap('Submit report');
  await see('Photo not sent');
  await tap(/The office has your report/);
  await see(/The office has the report, but 1 photo was not accepted/);
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  await tap('Leave the photo out');
  await arrived([{ notes: 'Rebar tied', photos: [] }]);
});

test('a stored outbox of format 2 opens: its work syncs, and what it sent before a restore goes again', async () => {
  const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  const stages = [{ id: id(22), name: 'Foundations' }];
  const { worker, owner, report } = await buildFirm(app.url, { id: id(21), stages });
  for (const number of [31, 32]) await worker.post('/reports', report({ id: id(number), notes: 'Before' }));
  const name = `${worker.user.id}@http_58__47__47_127.0.0.1_58_${new URL(app.url).port}`;
  const folder = new Directory(Paths.document, 'outbox', name).path;
  cpSync(join(__dirname, 'fixtures/outbox-format-2'), folder, { recursive: true });

  await app.open(worker);
  await see(/restored from a backup. This device is sending your recent work again/);
  await tap('1 to send');
  await see(/Resent after a restore/);
  await see(/not assigned/);
  expect(await owner.all('/reports')).toMatchObject([
    { id: id(31), notes: 'After' },
    { id: id(34), notes: 'Sent before the restore' },
    { id: id(30), notes: 'Poured', costs: [{ amount: '85.00' }], photos: [{ uploadState: 'done' }] },
  ]);
});
