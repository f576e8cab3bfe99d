/** A report's own day: the figures that the form starts from, and what it asks. */
import { act, screen } from '@testing-library/react-native';
import { gps } from 'expo-location';
import { answerDialog, see, seeNo, tap, type } from './support';
import {
  cacheHolds,
  chooseDay,
  daysAgo,
  editReport,
  openReport,
  startsAt,
  submit,
} from './support/reportForm';
import { setUpReporting } from './support/reports';

const app = setUpReporting();

/** Sends the worker's reports, each given as `[days ago, notes, { stage name: percent }]`. */
const reported = (...rows) =>
  async function prepare({ worker, report, stages }) {
    const idOf = (name) => stages.find((stage) => stage.name === name).id;
    for (const [days, notes, pcts] of rows) {
      const progress = Object.entries(pcts).map(([name, newPct]) => ({ stageId: idOf(name), newPct }));
      await worker.post('/reports', report({ date: daysAgo(days), notes, progress }));
    }
  };

async function openOffline(options) {
  const firm = await app.openForm(options);
  await cacheHolds('hasEarlier');
  await cacheHolds('gpsAccuracyM');
  await app.setSignal(false);
  return firm;
}

test('with no signal, a forgotten report starts from its own day, takes no position, and asks before passing a later one', async () => {
  const { arrived } = await openOffline({
    prepare: reported([17, 'Low', { Walls: 20 }], [0, 'High', { Walls: 50 }]),
  });
  await act(async () => gps.fix({ latitude: 46.77, longitude: 23.59, accuracy: 8 }));
  await tap('Walls: +5%');
  await see('50% → 55%');
  await chooseDay(daysAgo(7));
  await see('20% → 25%');
  await see('A report for another day has no location.');
  await submit();
  await see('Queued');
  await act(async () => gps.fix({ latitude: 46.78, longitude: 23.59, accuracy: 8 }));

  await startsAt('Walls', 50);
  await type('Walls: progress in percent', '50');
  await chooseDay(daysAgo(5));
  await see('25% → 50%');
  await type('Walls: progress in percent', '60');
  await submit();
  expect((await answerDialog('Cancel')).message).toMatch(/^Walls: 60% here, but 50% on /);
  await type('Walls: progress in percent', '22');
  await submit();
  expect((await answerDialog('Cancel')).message).toBe('Walls: 25% → 22%');
  await type('Walls: progress in percent', '50');
  await submit();
  await screen.findByLabelText('2 to send');

  await app.setSignal(true);
  await arrived([
    { progress: [{ fromPct: 50, newPct: 50 }] },
    { date: daysAgo(5), progress: [{ fromPct: 25, newPct: 50 }], lat: null },
    { date: daysAgo(7), progress: [{ fromPct: 20, newPct: 25 }], lat: null },
    { notes: 'Low' },
  ]);
});

test('an edit starts from its report’s own place, and neither it nor a deletion misleads the next report', async () => {
  const { arrived } = await openOffline({
    prepare: reported(
      [0, 'Morning', { Walls: 20 }],
      [0, 'Noon', { Walls: 50 }],
      [0, 'Evening', { Foundations: 40 }],
    ),
  });
  await openReport(/Morning/);
  await editReport();
  await type('Notes', 'Early');
  await tap('Foundations: +5%');
  await see('0% → 5%');
  await tap('Save');
  await see('Queued');
  await tap('Back');
  await tap(/Evening/);
  await tap('Delete report');
  await answerDialog('Delete report');
  await seeNo('Evening');
  await tap('Back');

  await tap(/^Report/, 'tab');
  await startsAt('Walls', 50);
  await startsAt('Foundations', 5);
  await tap('Walls: +5%');
  await type('Foundations: progress in percent', '40');
  await submit();
  await screen.findByLabelText('3 to send');
  await app.setSignal(true);
  await arrived([
    {
      progress: [
        { fromPct: 5, newPct: 40 },
        { fromPct: 50, newPct: 55 },
      ],
    },
    { notes: 'Noon' },
    { notes: 'Early' },
  ]);
});

test('a day beyond the device’s history has no figure until the server is reached', async () => {
  const names = Array.from({ length: 101 }, (_, index) => `Floor ${index}`);
  const floors = (pct, count) => Object.fromEntries(names.slice(0, count).map((name) => [name, pct]));
  const { arrived } = await openOffline({
    stages: names.map((name) => ({ name })),
    prepare: reported([9, '', floors(10, 101)], ...[3, 2, 1].map((days) => [days, '', floors(50 - days, 1)])),
  });
  await chooseDay(daysAgo(6));
  await see(/^This device does not know where the stage stood on that day/);
  await startsAt('Floor 0', '');
  await startsAt('Floor 1', 10);
  expect(screen.getByLabelText('Floor 0: +5%')).toBeDisabled();

  await app.setSignal(true);
  await tap('Floor 0: +5%');
  await submit();
  await arrived([{}, {}, {}, { date: daysAgo(6), progress: [{ fromPct: 10, newPct: 15 }] }, {}]);
});

test('a day before the project began, or one still to come, is asked about', async () => {
  const { arrived, reports } = await app.openForm();
  await type('Notes', 'Fence up');
  await chooseDay(daysAgo(-1));
  await submit();
  expect((await answerDialog('Cancel')).message).toBe('That day has not come yet.');
  await chooseDay('2019-06-15');
  await submit();
  expect(await reports()).toEqual([]);
  expect(await answerDialog('Keep the date')).toEqual({
    title: 'Is this report for Saturday, June 15, 2019?',
    message: 'That is before the project’s start on Jan 1, 2025.',
  });
  await arrived([{ date: '2019-06-15' }]);
});

test('an edit that puts a report back a day drops its position, and asks where that lowers a stage', async () => {
  const { arrived } = await app.openForm({
    async prepare(firm) {
      await reported([4, 'Peak', { Walls: 60 }], [2, 'Redone', { Walls: 10 }])(firm);
      const progress = [{ stageId: firm.stages[1].id, newPct: 30 }];
      await firm.worker.post(
        '/reports',
        firm.report({ notes: 'Misdated', progress, lat: 46.77, lng: 23.59 }),
      );
    },
  });
  await openReport(/Misdated/);
  await editReport();
  await chooseDay(daysAgo(3));
  await see('60% → 30%');
  await tap('Save');
  expect((await answerDialog('Lower it')).message).toBe('Walls: 60% → 30%');
  await answerDialog('Keep my figure');
  await arrived([{}, { date: daysAgo(3), lat: null, progress: [{ newPct: 30 }] }, {}]);
});
