/** The log of changes, on a phone. */
import { render, screen, waitFor } from '@testing-library/react-native';
import { LANGUAGES } from '#rules';
import { LogEntryCard } from '@/app/tabs/projects/log/LogEntryCard';
import { FormatProvider } from '@/context/format';
import { i18next } from '@/services/i18n';
import { addSite, buildFirm, see, seeNo, setUpApp, tap } from './support';
import { openProject } from './support/projects';

const app = setUpApp();

const clocks = () => screen.queryAllByRole('button', { name: /^Log of changes/ }).length;

test('takes no room until something is changed, and then says who changed what on the project and the record', async () => {
  const { owner, manager, worker, stages, report, invoice } = await buildFirm(app.url);
  const progress = [{ stageId: stages[0].id, newPct: 40 }];
  const reported = await worker.post('/reports', report({ progress, notes: 'Footings poured' }));
  const { id } = await manager.post('/invoices', invoice({ number: 'A1', status: 'paid' }));
  await openProject(app, owner, 'Stages');
  await see('Foundations');
  expect(clocks()).toBe(0);

  await manager.patch(`/stages/${stages[0].id}`, { contractValue: 20_000 });
  await owner.patch(`/invoices/${id}`, { status: 'draft' });
  await owner.patch(`/reports/${reported.id}`, { progress: [{ ...progress[0], newPct: 30 }] });
  await openProject(app, owner, 'Stages');
  await tap('Log of changes');
  await see('Max Manager changed the stage “Foundations”.');
  await see('Contract value: from €10,000.00 to €20,000.00');
  await see('+€4,000.00');
  await see('Olga Owner changed invoice A1.');
  await tap('Close');

  const records = [
    ['Stages', /^Foundations/, 'Contract value: from €10,000.00 to €20,000.00'],
    ['Invoices', /^A1/, 'Status: from Paid to Draft'],
    ['Reports', /Footings poured/, 'Progress (Foundations): from 40% to 30%'],
  ];
  for (const [tab, card, sentence] of records) {
    await openProject(app, owner, tab);
    await tap(card);
    await tap('Log of changes');
    await see(sentence);
    await waitFor(() => expect(screen.getAllByText(/ changed /).length).toBe(1));
  }
});

test('words a late bill, and a cost line that became an expense', async () => {
  const { owner, worker, stages, report, expense } = await buildFirm(app.url);
  const { costs } = await worker.post('/reports', report({ costs: [{ description: 'Sand', amount: 400 }] }));
  await owner.post('/expenses', expense({ amount: 400, costLineId: costs[0].id }));
  await owner.post(`/stages/${stages[0].id}/finalize`, {});
  await owner.post('/expenses', expense({ supplier: 'Holcim', amount: 85, reopenStage: true }));
  await openProject(app, owner, 'Stages');
  await tap('Log of changes');
  await see('Olga Owner turned a report’s cost into an expense.');
  await see('Progress: set to 100%');
  await see('Olga Owner booked an expense on a finalized stage.');
  await see('+€85.00');
});

test('of the whole company is in the owner’s Settings, and outlives a project', async () => {
  const { owner, manager } = await buildFirm(app.url);
  await app.open(owner);
  await tap('Settings', 'tab');
  await see('Employer tax');
  expect(clocks()).toBe(0);

  const site = await addSite(manager, { name: 'Quay Street' });
  const { id } = await manager.post('/invoices', site.invoice({ number: 'Q1', status: 'paid' }));
  await manager.delete(`/invoices/${id}`);
  await manager.delete(`/projects/${site.project.id}?confirmName=Quay Street`);
  await tap(/^Log of changes/);
  await see('Max Manager deleted the project “Quay Street”.');
  await see('Max Manager deleted invoice Q1.');
  await see(/^Quay Street · /);
  await see('Amount: €1,000.00 removed');

  await app.open(manager);
  await tap('Settings', 'tab');
  await see('Employer tax');
  await seeNo('Log of changes');
});

describe('an entry', () => {
  const show = (entry) =>
    render(
      <FormatProvider currency="EUR">
        <LogEntryCard entry={{ createdAt: '2027-01-06T09:30:00Z', actorName: 'Ana', ...entry }} />
      </FormatProvider>,
    );
  afterEach(() => i18next.changeLanguage('en'));

  test('of a kind that the app has never heard of is still shown', () => {
    const changes = [
      { field: 'retention', type: 'ratio', before: { of: 5 }, after: 10 },
      { field: 'constructor', type: 'amount', before: 'much', after: null },
      { field: 'status', type: 'choice', before: null, after: 'disputed' },
      { field: 'date', type: 'day', before: 'soon', after: 'later' },
    ];
    show({ recordType: 'payment', action: 'bounced', changes, effects: { held: '-5.00', odd: true } });
    for (const words of [
      'Ana changed a record.',
      'retention: from “{"of":5}” to 10',
      'constructor: “much” removed',
      'Status: set to “disputed”',
      'Date: from “soon” to “later”',
      '-€5.00',
    ])
      expect(screen.getByText(words)).toBeOnTheScreen();
  });

  test('keeps the currency that it was written in, and names the upgrade as its author', () => {
    show({ recordType: 'expense', action: 'deleted', actorName: null, amount: '400.00', currency: 'GBP' });
    expect(screen.getByText('An update of the app deleted an expense.')).toBeOnTheScreen();
    expect(screen.getByText('£400.00')).toBeOnTheScreen();
  });

  test.each(LANGUAGES)('in %s has a sentence of its own for each thing done to a stage', async (language) => {
    await i18next.changeLanguage(language);
    const actions = ['edited', 'deleted', 'finalized', 'reopened', 'reopened_as_mistake'];
    const sentences = actions.map(
      (action) =>
        show({ recordType: 'stage', action, label: 'Roof' }).getByText(/^Ana .*Roof/).props.children,
    );
    expect(new Set(sentences).size).toBe(actions.length);
  });
});
