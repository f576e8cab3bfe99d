/** Reporting on a phone: the form, the camera, the disk, the outbox and the background task. */
import { act, cleanup, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { Directory, disk, Paths } from 'expo-file-system';
import { picker } from 'expo-image-picker';
import { gps } from 'expo-location';
import { tasks } from 'expo-task-manager';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { AppState, Linking, Platform, Share } from 'react-native';
import { answerDialog, buildFirm, see, seeNo, tap, type } from './support';
import { openReport, storedEdits, submit } from './support/reportForm';
import { setUpReporting, sharp, snapshot } from './support/reports';

const app = setUpReporting();

test('two taps report progress, a second tap on Submit adds nothing, and a late fix follows', async () => {
  const { arrived } = await app.openForm();
  await see('Finding your location…');
  await tap('Foundations: +5%');
  await submit();
  await see('Synced');
  await submit();
  await act(async () => gps.fix({ latitude: 46.77, longitude: 23.59, accuracy: 8 }));
  await arrived([{ progress: [{ stageName: 'Foundations', newPct: 5 }], lat: 46.77, lng: 23.59 }]);

  await tap(/The office has your report/);
  await tap(/0% → 5%/);
  await see('46.77000, 23.59000');
  // This build has no key for Android's map.
  const pins = screen.UNSAFE_queryAllByType('Marker').map(({ props }) => props.coordinate);
  expect(pins).toEqual(Platform.OS === 'ios' ? [{ latitude: 46.77, longitude: 23.59 }] : []);
});

test('only stages under way and the next are shown, the rest can be searched, and lowering one asks', async () => {
  gps.granted = false;
  const { arrived } = await app.openForm({
    stages: Array.from({ length: 12 }, (_, index) => ({ name: `Floor ${index}` })),
    async prepare({ owner, report, stages }) {
      await owner.post('/reports', report({ progress: [{ stageId: stages[9].id, newPct: 50 }] }));
      await owner.post(`/stages/${stages[0].id}/finalize`, {});
    },
  });
  await see('Location not recorded');
  await see('More stages (10)');
  expect(screen.getAllByText(/^Floor/).map(({ props }) => props.children)).toEqual(['Floor 9', 'Floor 1']);

  const typed = screen.getByLabelText('Floor 9: progress in percent');
  await userEvent.clear(typed);
  await userEvent.type(typed, '1,5');
  await submit();
  await see('Check what is marked in red under “Progress”.');
  await type('Floor 9: progress in percent', '45');
  await tap('More stages (10)');
  await type('Find a stage', 'floor 0');
  await see('Finalized');
  expect(screen.queryByLabelText('Floor 0: +5%')).toBeNull();

  await submit();
  expect((await answerDialog('Lower it')).message).toBe('Floor 9: 50% → 45%');
  await arrived([{ progress: [{ fromPct: 50, newPct: 45 }], lat: null }, {}]);
  // The next report starts with the short list again.
  await see('More stages (10)');
});

test('location that is switched on in the settings is found on the return', async () => {
  gps.granted = false;
  await app.openForm();
  await see('Location not recorded');
  const appTurns = (state) => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  };
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 10_000);
  act(() => appTurns('background'));
  clock.mockRestore();
  gps.granted = true;
  await act(async () => appTurns('active'));
  await see('Finding your location…');
});

test('a denied camera offers the settings and the gallery, which stops at ten photos', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await app.openForm();
  picker.cameraGranted = false;
  await tap('Take a photo');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();

  picker.choose = () => Promise.all(Array.from({ length: 11 }, () => snapshot()));
  await tap('Pick from gallery');
  await see('There is no room for 1 more photo, so it was left out.');
  await see('10 of 10');
});

test('killed with the camera open, then with its cache emptied and its folder moved, the app loses nothing', async () => {
  const { worker, owner, reports, arrived } = await app.openForm();
  await type('Notes', 'Rebar tied');
  picker.choose = jest.fn(() => new Promise(() => {}));
  await tap('Take a photo');
  await waitFor(() => expect(picker.choose).toHaveBeenCalled());
  picker.pending = [await snapshot({ width: 4000, height: 3000, orientation: 6 })];
  await app.restart(worker);
  await see('1 of 10');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Rebar tied');

  await app.setSignal(false);
  await submit();
  await see('Queued');
  await app.kill();
  cleanup();
  disk.emptyCache();
  disk.moveDocuments();

  await app.setSignal(true);
  const [task, { minimumInterval }] = registerTaskAsync.mock.lastCall;
  expect([minimumInterval, await tasks.get(task)()]).toEqual([15, 1]);
  const [report] = await reports();
  expect(report).toMatchObject({ notes: 'Rebar tied', photos: [{ uploadState: 'done' }] });
  expect(await sharp(await owner.get(report.photos[0].fullUrl)).metadata()).toMatchObject({
    width: 1440,
    height: 1920,
  });

  await app.open(worker);
  await see('Camera');
  expect(screen.queryByText('1 of 10')).toBeNull();
  await arrived([{ id: report.id }]);
});

test('with the storage full, the form says so and keeps what was typed', async () => {
  const { arrived } = await app.openForm();
  disk.beforeStep = () => {
    throw new Error('No space left on device');
  };
  await type('Notes', 'Scaffold up');
  await see(/What you type is lost if the app closes/);
  picker.choose = async () => [await snapshot()];
  await tap('Take a photo');
  await see(/The photo was not added/);
  await submit();
  await see(/^Not saved/);
  expect(screen.queryByText('Queued')).toBeNull();

  disk.beforeStep = () => {};
  await submit();
  await arrived([{ notes: 'Scaffold up', photos: [] }]);
});

test('another user of the phone sees neither the queue nor the draft', async () => {
  const { worker, manager, reports, arrived } = await app.openForm();
  await app.setSignal(false);
  await type('Notes', 'Queued words');
  await submit();
  await screen.findByLabelText('1 to send');
  await type('Notes', 'Draft words');
  await app.kill();
  await app.setSignal(true);

  await app.open(manager);
  await tap('Report', 'tab');
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  expect([screen.queryByLabelText('1 to send'), await reports()]).toEqual([null, []]);

  await app.restart(worker);
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Draft words');
  await arrived([{ notes: 'Queued words', authorId: worker.user.id }]);
});

test('an amount typed before the currency changed must be typed again', async () => {
  const { owner, arrived } = await app.openForm({ contractValue: 0, budget: 0, stages: [] });
  await tap('Add a cost');
  await type('Description', 'Cement');
  await type('Amount', '85');
  await owner.patch('/company', { currency: 'RON' });
  await see(/You typed EUR.85.00, but the company now uses RON/);
  await submit();
  await see(/under “Costs on site”/);

  await type('Amount', '425');
  await submit();
  await arrived([{ currency: 'RON', costs: [{ amount: '425.00' }] }]);
});

test('the author edits a synced report with no signal, and then deletes it with an unfinished edit', async () => {
  const costs = [{ description: 'Sand', amount: '20.00' }];
  const { worker, arrived } = await app.openForm({
    prepare: ({ worker, report }) => worker.post('/reports', report({ notes: 'First', costs })),
  });
  await openReport(/First/);
  await app.setSignal(false);
  await tap('Edit report');
  await see('Save');
  await type('Amount', '25,50');
  await tap('Save');
  await see('€25.50');
  await see('Queued');

  await app.setSignal(true);
  await arrived([{ notes: 'First', costs: [{ amount: '25.50' }] }]);
  await tap('Edit report');
  await type('Notes', 'Never saved');
  await app.restart(worker);
  expect(storedEdits()).toHaveLength(1);
  await openReport(/First/);
  await tap('Delete report');
  await answerDialog('Delete report');
  await arrived([]);
  await waitFor(() => expect(storedEdits()).toEqual([]));
});

test('a stored outbox of format 1 opens: its work syncs, its refusal is shown, and its draft is back', async () => {
  const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  const { worker, owner, report } = await buildFirm(app.url, {
    id: id(1),
    stages: [{ id: id(2), name: 'Foundations' }],
  });
  for (const number of [11, 12]) await worker.post('/reports', report({ id: id(number), notes: 'Before' }));
  const folder = `${worker.user.id}@http_58__47__47_127.0.0.1_58_${new URL(app.url).port}`;
  cpSync(join(__dirname, 'fixtures/outbox-format-1'), new Directory(Paths.document, 'outbox', folder).path, {
    recursive: true,
  });

  await app.open(worker);
  await see('40% → 45%');
  await see('This report is for Tuesday, March 3, 2026, not for today.');
  await tap('1 to send');
  expect(await owner.all('/reports')).toMatchObject([
    { id: id(11), notes: 'After' },
    {
      id: id(10),
      progress: [{ newPct: 40 }],
      costs: [{ amount: '85.00' }],
      photos: [{ uploadState: 'done' }],
    },
  ]);

  await see('Refused');
  await see(/not assigned/);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await tap('Share as text');
  expect(share).toHaveBeenCalledWith({ message: 'Mill Lane · Mar 2, 2026 · Will Worker\nHeld back' });
  await tap('Discard');
  await answerDialog('Delete report');
  await seeNo('Held back');
});
