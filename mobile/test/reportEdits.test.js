/** Editing a report: only what its author touched is kept or sent, and nothing typed goes without a question. */
import { waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Alert } from 'react-native';
import { addSite, answerDialog, buildFirm, see, seeNo, tap, type } from './support';
import { editReport, openReport, shows, startsAt, storedEdits, submit } from './support/reportForm';
import { setUpReporting } from './support/reports';

const app = setUpReporting();

const COSTS = [
  { description: 'Sand', amount: '850.00' },
  { description: 'Lime', amount: '20.00' },
];

/** The worker has the edit form open on a sent report. `fieldsFor(stages)` adds to that report. */
async function openEdit(fieldsFor) {
  let sent;
  const firm = await app.openForm({
    async prepare({ worker, report, stages }) {
      sent = await worker.post('/reports', report({ notes: 'First', ...fieldsFor?.(stages) }));
    },
  });
  await openReport(/First/);
  await editReport();
  const correctSand = () =>
    firm.owner.patch(`/reports/${sent.id}`, {
      costs: [{ ...sent.costs[0], amount: '85.00' }, sent.costs[1]],
    });
  return { ...firm, sent, correctSand };
}

test('Back asks about unsaved changes only, and a discarded edit leaves nothing behind', async () => {
  const { arrived, correctSand } = await openEdit(() => ({ costs: COSTS }));
  await type('Notes', 'Slip');
  await type('Notes', 'First');
  await tap('Back');
  await seeNo('Save');
  expect(Alert.alert).not.toHaveBeenCalled();

  await editReport();
  await type('Notes', 'Never saved');
  await tap('Back');
  await answerDialog('Keep editing');
  await shows('Notes', 'Never saved');
  await tap('Back');
  await answerDialog('Discard');
  await seeNo('Save');
  expect(storedEdits()).toEqual([]);

  await correctSand();
  await see('€85.00');
  await editReport();
  await type('Amount', '25');
  await tap('Save');
  await arrived([{ notes: 'First', costs: [{ amount: '85.00' }, { amount: '25.00' }] }]);
  expect(Alert.alert).not.toHaveBeenCalled();
});

test('an edit that outlived the app shows a colleague’s later corrections, and does not undo them', async () => {
  const { owner, worker, sent, arrived, correctSand } = await openEdit(([footings, walls]) => ({
    costs: COSTS,
    progress: [
      { stageId: footings.id, newPct: 10 },
      { stageId: walls.id, newPct: 80 },
    ],
  }));
  await type('Amount', '25');
  await tap('Foundations: +5%');
  await app.kill();
  await correctSand();
  await owner.patch(`/reports/${sent.id}`, {
    progress: [sent.progress[0], { ...sent.progress[1], newPct: 8 }],
  });

  await app.open(worker);
  await openReport(/First/);
  await editReport();
  await see('Changes that you had not saved are back in this form.');
  await startsAt('Walls', 8);
  await see('= €85.00 · Without recoverable VAT');
  await tap('Save');
  await arrived([
    { progress: [{ newPct: 15 }, { newPct: 8 }], costs: [{ amount: '85.00' }, { amount: '25.00' }] },
  ]);
});

test('an edit cannot empty a report, and correcting the last figure downwards asks', async () => {
  const { arrived } = await openEdit(([, walls]) => ({ progress: [{ stageId: walls.id, newPct: 50 }] }));
  await type('Notes', '');
  await type('Walls: progress in percent', '0');
  await tap('Save');
  await see('A report cannot be left empty. To take it back, delete it.');
  await type('Walls: progress in percent', '45');
  await tap('Save');
  expect((await answerDialog('Lower it')).message).toBe('Walls: 50% → 45%');
  await arrived([{ notes: '', progress: [{ newPct: 45 }] }]);
});

test('boxes cleared in an edit block nothing once their stage is finalized, which also fixes the date', async () => {
  const { owner, stages, arrived } = await openEdit(([, walls]) => ({
    progress: [{ stageId: walls.id, newPct: 50 }],
    costs: [{ ...COSTS[0], stageId: walls.id }],
  }));
  await type('Walls: progress in percent', '');
  await type('Amount', '');
  await type('Notes', 'Second');
  await owner.post(`/stages/${stages[1].id}/finalize`, {});
  await see('Walls is finalized, so this report keeps its date and its site.');
  await see('Its stage is finalized, so it cannot be changed');
  await tap('Save');
  await arrived([
    { notes: 'Second', progress: [{ newPct: 50 }], costs: [{ amount: '850.00' }], notices: [] },
  ]);
});

describe.each([
  [1, 'drafts-format-1'],
  [2, 'outbox-format-2/drafts'],
])('stored drafts of format %i', (format, fixture) => {
  // Every test has the same server, so each format needs its own ids.
  const id = (number) => `0000000${format}-0000-4000-8000-${String(number).padStart(12, '0')}`;

  test('open whole, each on its own site, and an old edit keeps a later correction', async () => {
    const { owner, worker, report } = await buildFirm(app.url, {
      id: id(1),
      stages: [{ id: id(2), name: 'Foundations' }],
    });
    const villa = { id: id(3), name: 'Oak Villa', stages: [{ id: id(4), name: 'Roof' }] };
    await addSite(owner, { ...villa, assignedUserIds: [worker.user.id] });
    const corrected = {
      progress: [{ id: id(213), stageId: id(2), newPct: 8 }],
      costs: [
        { ...COSTS[0], id: id(211), amount: '85.00' },
        { ...COSTS[1], id: id(212) },
      ],
    };
    await worker.post('/reports', report({ id: id(21), date: '2026-03-02', notes: 'Before', ...corrected }));

    const folder = `${worker.user.id}@http_58__47__47_127.0.0.1_58_${new URL(app.url).port}`;
    const drafts = new Directory(Paths.document, 'outbox', folder, 'drafts');
    drafts.create({ intermediates: true });
    const source = join(__dirname, 'fixtures', fixture);
    const renumbered = (text) => text.replaceAll('00000000-', `0000000${format}-`);
    for (const name of readdirSync(source))
      writeFileSync(
        join(drafts.path, renumbered(name)),
        renumbered(readFileSync(join(source, name), 'utf8')),
      );

    await app.open(worker);
    await see('8% → 45%');
    await submit();
    await see('Synced');
    await tap(/Unfinished report/);
    await see('0% → 30%');
    await submit();
    await see('Synced');
    await openReport(/Before/);
    await editReport();
    await tap('Save');

    const written = {
      date: '2026-03-03',
      notes: 'Half written',
      weather: 'rain',
      progress: [{ newPct: 45 }],
    };
    await waitFor(async () =>
      expect(await owner.all('/reports')).toMatchObject([
        { projectId: id(3), date: '2026-03-03', notes: '', progress: [{ newPct: 30 }], costs: [] },
        { ...written, costs: [{ amount: '500.00', stageId: id(2) }] },
        { progress: [{ newPct: 8 }], costs: [{ amount: '85.00' }, { amount: '25.00' }] },
      ]),
    );
  });
});
