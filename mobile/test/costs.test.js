/** The cost list and its forms on a phone. */
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { picker } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Alert } from 'react-native';
import { ExpensesTab } from '@/app/tabs/projects/costs/ExpensesTab';
import { TimesheetsTab } from '@/app/tabs/projects/costs/TimesheetsTab';
import { OverlayHost } from '@/components/Overlay';
import { ToastHost } from '@/components/ToastHost';
import { OutboxProvider } from '@/context/outbox';
import { SessionProvider, useSession } from '@/context/session';
import { loadLanguage } from '@/services/i18n';
import { beginSession, chooseServer } from '@/services/session';
import { toastStore } from '@/services/toast';
import { clientFor } from '../../backend/test/support/client';
import { pdf } from '../../backend/test/support/files';
import { addSite, answerDialog, buildFirm, see, seeNo, setUpApp, type } from './support';
import { snapshot } from './support/reports';

const app = setUpApp();
let firm;

File.downloadFileAsync = async (url, target, { headers }) => {
  target.write(await clientFor(url).get('', undefined, headers));
  return target;
};

beforeAll(async () => {
  firm = await buildFirm(app.url);
});

afterEach(() => act(() => toastStore.set(null)));

const OnceSignedIn = ({ children }) => useSession().company && children;

/** Mounts a tab alone, which is much quicker than the whole app, on a new site that `prepare(site)` fills. */
async function openTab(Tab, prepare = () => {}, person = firm.manager) {
  const site = await addSite(firm.owner);
  await prepare(site);
  await loadLanguage();
  await chooseServer(app.url);
  await beginSession(person);
  await renderAsync(
    <SessionProvider>
      <OnceSignedIn>
        <OutboxProvider>
          <OverlayHost>
            <Tab project={site.project} />
          </OverlayHost>
        </OutboxProvider>
        <ToastHost />
      </OnceSignedIn>
    </SessionProvider>,
  );
  return () => firm.owner.all(`/costs?projectId=${site.project.id}`);
}

// By label, since a search by role is slow on a long form.
async function tap(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
}

async function pickStage(name) {
  await tap(/^Stage(:|$)/);
  await tap(name);
}

const saved = () => waitFor(() => expect(screen.queryAllByLabelText(/^(Save$|Waiting)/).length).toBe(0));

async function sendQueued() {
  await app.setFault(null);
  await tap('Retry');
  await seeNo('On this device, and not yet in the total');
}

test('a suggested supplier’s invoice entered twice asks first', async () => {
  const costs = await openTab(ExpensesTab, ({ expense }) =>
    firm.owner.post('/expenses', expense({ supplier: 'Test Timber', invoiceNo: 'A 1' })),
  );
  await tap('Add expense');
  await type('Amount', '30');
  await pickStage('Walls');
  await tap(/^Test Timber$/);
  await type('Invoice number', 'a1');
  await tap('This is a refund');
  await tap('Save');
  expect((await answerDialog('Cancel')).message).toMatch(/Invoice A 1 from Test Timber .* €100\.00/);
  expect(await costs()).toHaveLength(1);

  await tap('Save');
  await answerDialog('Save anyway');
  await see('€70.00');
});

test('a cost line becomes an expense with its PDF, which opens and can be shared', async () => {
  const costs = await openTab(ExpensesTab, ({ report }) =>
    firm.owner.post('/reports', report({ costs: [{ description: 'Cement', amount: '85.00' }] })),
  );
  const picked = new File(Paths.cache, 'invoice.pdf');
  picked.write(pdf());
  const asset = { name: picked.name, uri: picked.uri, size: picked.size, mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });

  await tap(/^Cement/);
  await tap('Turn into an expense');
  await pickStage('Walls');
  await tap('File');
  await tap('Save');
  await saved();
  expect(await costs()).toMatchObject([{ kind: 'expense', category: 'supplier_invoice', amount: '85.00' }]);

  await tap(/^Cement, Supplier invoice/);
  await tap('invoice.pdf');
  const { uri } = (await screen.findByTestId('pdf')).props.source;
  expect(await new File(uri).text()).toBe(pdf().toString());
  await tap('Share');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'application/pdf' })),
  );
});

test('a refund is edited and deleted by its author, and a colleague’s record is not', async () => {
  const costs = await openTab(ExpensesTab, async ({ expense }) => {
    await firm.manager.post('/expenses', expense({ supplier: 'Mine', isRefund: true }));
    await firm.owner.post('/expenses', expense({ supplier: 'Theirs' }));
  });
  await tap(/^Theirs/);
  await see(/Only the person who entered it/);
  await tap('Close');

  await tap(/^Mine/);
  await tap('Edit');
  await type('Description', 'Pallets');
  await tap('Save');
  await saved();
  expect((await costs())[1]).toMatchObject({ description: 'Pallets', amount: '-100.00' });

  await tap(/^Mine/);
  await tap('Delete');
  await answerDialog('Delete');
  await waitFor(async () => expect(await costs()).toMatchObject([{ title: 'Theirs' }]));
});

test('a remembered name brings its rate, and a day past 24 hours asks first', async () => {
  const costs = await openTab(TimesheetsTab, ({ timesheet }) =>
    firm.owner.post('/timesheets', timesheet({ workerName: 'Test Roofer', hours: 17, hourlyRate: '16.15' })),
  );
  await tap('Add timesheet');
  await pickStage('Walls');
  await tap(/^Test Roofer$/);
  await type('Hours', '7:30');
  await see('€121.13');
  await tap('Save');
  expect((await answerDialog('Save anyway')).message).toMatch(
    /Test Roofer already has 17 h, and would have 24\.5 h/,
  );
  await saved();
  expect((await costs())[0]).toMatchObject({ hours: 7.5, amount: '145.35' });
});

test('a crew whose answer is lost, corrected and saved again, is stored as corrected', async () => {
  const costs = await openTab(TimesheetsTab, async ({ timesheet }) => {
    for (const workerName of ['Ana', 'Dan'])
      await firm.owner.post('/timesheets', timesheet({ workerName, date: '2025-03-03' }));
  });
  await tap('Add timesheet');
  await tap('Same as last time');
  await app.setFault({ dropAnswer: true, only: 'POST /timesheets/crew', times: 1 });
  await tap('Save');
  await see('Ana, Dan');
  await app.setFault({ refuse: 503, only: 'POST /timesheets/crew' });

  await tap('Edit');
  await tap('Remove Dan');
  await type('Hours', '6');
  await tap('Save');
  await saved();
  await sendQueued();
  expect((await costs()).filter(({ date }) => date > '2025-03-03')).toMatchObject([
    { workerName: 'Ana', hours: 6 },
  ]);
});

test('the crew sheet offers the crew list, and keeps a day rate exact through an edit', async () => {
  const costs = await openTab(TimesheetsTab, () => firm.owner.post('/crew', { name: 'Zoe', dayRate: 175 }));
  await tap('Add timesheet');
  await pickStage('Walls');
  await tap('Zoe');
  await type('Hours', '8');
  await see('Day rate');
  await tap('Save');
  await saved();
  await tap(/^Zoe/);
  await tap('Edit');
  await type('Hours', '4');
  await tap('Save');
  await saved();
  expect(await costs()).toMatchObject([{ workerName: 'Zoe', dayRate: '175.00', wage: '87.50' }]);
});

test('hours from a report that have no stage and no rate are priced in their timesheet', async () => {
  const costs = await openTab(TimesheetsTab, ({ report }) =>
    firm.manager.post('/reports', report({ crew: [{ workerName: 'Vlad', hours: 8 }] })),
  );
  await see(/No rate yet/);
  await tap(/^Vlad/);
  await tap('Edit');
  await type('Hourly rate', '10');
  await tap('Save');
  await saved();
  expect(await costs()).toMatchObject([{ stageId: null, isUnpriced: false, wage: '80.00' }]);
});

async function fillExpense(amount = '30') {
  await tap('Add expense');
  await type('Amount', amount);
  await pickStage('Walls');
}

test('an expense whose answer is lost does not warn that it duplicates itself', async () => {
  const costs = await openTab(ExpensesTab);
  await fillExpense();
  await type('Supplier', 'Lost Timber');
  await type('Invoice number', 'L 1');
  await app.setFault({ dropAnswer: true, only: 'POST /expenses', times: 1 });
  await tap('Save');
  await see('Queued');
  await app.setFault({ refuse: 503, only: 'POST /expenses' });
  await tap('Edit');
  await type('Amount', '31');
  await tap('Save');
  await saved();
  await sendQueued();
  expect(Alert.alert).not.toHaveBeenCalled();
  expect(await costs()).toMatchObject([{ invoiceNo: 'L 1', amount: '31.00' }]);
});

test('a question about a cost that was queued waits above the list, outside its total', async () => {
  const costs = await openTab(ExpensesTab, ({ expense }) =>
    firm.owner.post('/expenses', expense({ supplier: 'Basement Bricks', invoiceNo: 'Q 1' })),
  );
  await fillExpense();
  await type('Supplier', 'Basement Bricks');
  await type('Invoice number', 'Q 1');
  await app.setFault({ refuse: 503, only: 'POST /expenses' });
  await tap('Save');
  await see('On this device, and not yet in the total');
  await seeNo('€130.00');

  await app.setFault(null);
  await tap('Retry');
  await see(/Invoice Q 1 from Basement Bricks/);
  expect(await costs()).toHaveLength(1);
  await tap('Save anyway');
  await see('€130.00');
});

test('a form that is discarded after the server’s question leaves nothing in the outbox', async () => {
  const costs = await openTab(ExpensesTab, ({ expense }) =>
    firm.owner.post('/expenses', expense({ supplier: 'Twice Tiles', invoiceNo: 'T 1' })),
  );
  await fillExpense();
  await type('Supplier', 'Twice Tiles');
  await type('Invoice number', 'T 1');
  await tap('Save');
  await answerDialog('Cancel');
  await see('Save');
  await tap('Close');
  await answerDialog('Discard');
  await saved();
  await seeNo('€30.00');
  expect(await costs()).toHaveLength(1);
});

describe('Save and the attachments', () => {
  /** Makes the gallery answer with three photos, whose preparing goes on only after the returned call. */
  function holdPhotos() {
    picker.choose = () => Promise.all([snapshot(), snapshot(), snapshot()]);
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const { manipulate } = ImageManipulator;
    jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce((source) => {
      const context = manipulate(source);
      return { ...context, renderAsync: () => held.then(context.renderAsync) };
    });
    return () => act(async () => release());
  }
  afterEach(() => ImageManipulator.manipulate.mockRestore?.());

  test('it waits for photos that are being prepared, says so, and takes what is typed meanwhile', async () => {
    const costs = await openTab(ExpensesTab);
    const release = holdPhotos();
    await fillExpense();
    await tap('Gallery');
    await see('Attaching…');
    await tap('Save');
    await see('Waiting for the attachments…');
    await type('Description', 'Nails');
    expect(await costs()).toEqual([]);

    await release();
    await see('Nails');
    await waitFor(async () => expect((await costs())[0]?.attachments).toHaveLength(3));
  });

  test('a file that the server refuses costs none of the others, and is named', async () => {
    const costs = await openTab(ExpensesTab);
    const release = holdPhotos();
    await app.setFault({ refuse: 422, only: 'POST /media', skip: 1, times: 1 });
    await fillExpense();
    await tap('Gallery');
    await see('Attaching…');
    await tap('Save');
    await release();
    await see(/“Photo” was not attached/);

    await tap('Go on without it');
    await waitFor(async () => expect((await costs())[0].attachmentIds).toHaveLength(2));
    expect((await costs())[0].attachments).toHaveLength(2);
  });

  test('a picker that never answers holds up nothing', async () => {
    const costs = await openTab(ExpensesTab);
    picker.choose = () => new Promise(() => {});
    await fillExpense();
    await tap('Gallery');
    await tap('Save');
    await saved();
    expect(await costs()).toMatchObject([{ amount: '30.00' }]);
  });
});

describe('“Same as last time”', () => {
  const onTwoStages = async ({ timesheet, stages }) => {
    for (const [index, workerName] of ['Ilie', 'Radu'].entries())
      await firm.owner.post(
        '/timesheets',
        timesheet({ workerName, stageId: stages[index].id, date: '2025-03-03' }),
      );
  };
  async function saveAndRead(costs) {
    await tap('Save');
    await saved();
    const sheets = (await costs()).filter((cost) => cost.date > '2025-03-03');
    for (const { id } of sheets) await firm.owner.delete(`/timesheets/${id}`);
    return Object.fromEntries(sheets.map(({ workerName, stageName }) => [workerName, stageName]));
  }

  test('asks before it enters today’s crew a second time', async () => {
    const costs = await openTab(TimesheetsTab, ({ timesheet }) =>
      firm.owner.post('/timesheets', timesheet({ workerName: 'Test Tiler' })),
    );
    await tap('Add timesheet');
    await tap('Same as last time');
    await tap('Save');
    expect((await answerDialog('Cancel')).message).toBe('Test Tiler already has 8 h, and would have 16 h.');
    expect(await costs()).toHaveLength(1);
  });

  test('puts each worker where they were when no stage is chosen', async () => {
    const costs = await openTab(TimesheetsTab, onTwoStages);
    await tap('Add timesheet');
    await tap('Same as last time');
    expect(await saveAndRead(costs)).toEqual({ Ilie: 'Foundations', Radu: 'Walls' });
  });

  test('keeps the stage that was just chosen', async () => {
    const costs = await openTab(TimesheetsTab, onTwoStages);
    await tap('Add timesheet');
    await pickStage('Foundations');
    await tap('Same as last time');
    expect(await saveAndRead(costs)).toEqual({ Ilie: 'Foundations', Radu: 'Foundations' });
  });

  test('a change of the sheet’s stage afterwards moves the whole crew', async () => {
    const costs = await openTab(TimesheetsTab, async (site) => {
      await onTwoStages(site);
      await firm.owner.post('/stages', {
        projectId: site.project.id,
        name: 'Roof',
        contractValue: 0,
        budget: 0,
      });
    });
    await tap('Add timesheet');
    await tap('Same as last time');
    await tap('Stage: Walls');
    await tap('Roof');
    expect(await saveAndRead(costs)).toEqual({ Ilie: 'Roof', Radu: 'Roof' });
  });
});

test('a remembered name replaces a rate that another brought, and never a typed one', async () => {
  await openTab(TimesheetsTab, async ({ timesheet }) => {
    await firm.owner.post('/timesheets', timesheet({ workerName: 'Zed One', hourlyRate: '11.00' }));
    await firm.owner.post('/timesheets', timesheet({ workerName: 'Zed Two', hourlyRate: '22.00' }));
  });
  async function rateAfterPicking(name) {
    await type('Worker', 'Zed');
    await tap(new RegExp(`^${name}$`));
    await waitFor(() => expect(screen.getByLabelText('Worker')).toHaveDisplayValue(name));
    return screen.getByLabelText('Hourly rate').props.value;
  }
  await tap('Add timesheet');
  expect(await rateAfterPicking('Zed One')).toBe('11');
  expect(await rateAfterPicking('Zed Two')).toBe('22');
  await type('Hourly rate', '30');
  expect(await rateAfterPicking('Zed One')).toBe('30');
});

describe('an edit of a timesheet that the owner corrects meanwhile', () => {
  async function editWhile(correction) {
    let id;
    const costs = await openTab(TimesheetsTab, async ({ timesheet }) => {
      ({ id } = await firm.manager.post(
        '/timesheets',
        timesheet({ workerName: `Ion ${Object.keys(correction)}` }),
      ));
    });
    await tap(/^Ion .*8 h × €25\.00 \+ 20% tax.*€240\.00$/);
    await tap('Edit');
    await firm.owner.patch(`/timesheets/${id}`, correction);
    await type('Hours', '6');
    await tap('Save');
    await saved();
    return (await costs())[0];
  }

  test('keeps the corrected rate', async () => {
    expect(await editWhile({ hourlyRate: '30.00' })).toMatchObject({ hours: 6, hourlyRate: '30.00' });
    await seeNo(/This replaced/);
  });

  test('replaces the corrected hours, and says what they were', async () => {
    expect(await editWhile({ hours: 7.5 })).toMatchObject({ hours: 6 });
    await see(/Hours: 7\.5$/);
  });
});

describe('a late cost on a finalized stage', () => {
  const finalizeWalls = ({ stages }) => firm.owner.post(`/stages/${stages[1].id}/finalize`, {});

  test.each([
    ['an expense', ExpensesTab, fillExpense],
    [
      'a timesheet',
      TimesheetsTab,
      async () => {
        await tap('Add timesheet');
        await pickStage('Walls');
        await type('Worker', 'Late Mason');
        await type('Hours', '1');
        await type('Hourly rate', '25');
      },
    ],
  ])('the owner books %s after a question, and the stage stays finalized', async (_kind, Tab, fill) => {
    const costs = await openTab(Tab, finalizeWalls, firm.owner);
    await fill();
    await tap('Save');
    await answerDialog('Cancel');
    expect(await costs()).toEqual([]);

    await tap('Save');
    await answerDialog('Book it');
    await saved();
    expect(await costs()).toMatchObject([{ amount: '30.00', stageName: 'Walls', stageStatus: 'finalized' }]);
  });

  test('the owner turns a cost line into the late bill, which counts in its place', async () => {
    const prepare = async (site) => {
      const line = { description: 'Lintels', amount: '85.00', stageId: site.stages[1].id };
      await firm.owner.post('/reports', site.report({ costs: [line] }));
      await finalizeWalls(site);
    };
    const costs = await openTab(ExpensesTab, prepare, firm.owner);
    await tap(/^Lintels/);
    await tap('Turn into an expense');
    await type('Amount', '90');
    await tap('Save');
    await answerDialog('Book it');
    await saved();
    expect(await costs()).toMatchObject([{ kind: 'expense', amount: '90.00', stageStatus: 'finalized' }]);
  });

  test('a manager meets the lock', async () => {
    let site;
    const costs = await openTab(ExpensesTab, (made) => (site = made));
    await fillExpense();
    await finalizeWalls(site);
    await tap('Save');
    await see(/This stage is finalized/);
    expect(Alert.alert).not.toHaveBeenCalled();
    expect(await costs()).toEqual([]);
  });
});

test.each([
  ['expense', ExpensesTab, { supplier: 'Astray' }],
  ['timesheet', TimesheetsTab, { workerName: 'Astray' }],
])('the %s on the wrong project is moved from its edit form', async (kind, Tab, fields) => {
  // A firm with few projects, which the picker lists without a search.
  firm = await buildFirm(app.url);
  const { project } = await addSite(firm.owner, { name: 'Quay', stages: [{ name: 'Cellar' }] });
  const costs = await openTab(Tab, (site) => firm.manager.post(`/${kind}s`, site[kind](fields)));
  await tap(/^Astray/);
  await tap('Edit');
  await tap('Project: Mill Lane');
  await tap('Quay');
  await tap('Save');
  await see('Fill this in.');
  await pickStage('Cellar');
  await tap('Save');
  await see('Moved to Quay.');
  expect(await costs()).toEqual([]);
  expect(await firm.owner.all(`/costs?projectId=${project.id}`)).toMatchObject([{ title: 'Astray' }]);
});

test('an expense saved under a search that hides it says so, and a tap brings it into view', async () => {
  await openTab(ExpensesTab, ({ expense }) => firm.owner.post('/expenses', expense({ supplier: 'Gravel' })));
  await type('Search costs', 'gravel');
  await see('Total of selection');
  await fillExpense();
  await type('Description', 'More gravel');
  await tap('Save');
  await see('More gravel');
  expect(toastStore.get()).toBeNull();

  await fillExpense();
  await type('Description', 'Sand');
  await tap('Save');
  fireEvent.press(await see(/^Saved, but not in this selection/));
  await see('Sand');
});

test('a cost that was edited shows its history', async () => {
  await openTab(ExpensesTab, async ({ expense }) => {
    const { id } = await firm.manager.post('/expenses', expense({ supplier: 'Corrected' }));
    await firm.owner.patch(`/expenses/${id}`, { amount: '90.00' });
  });
  await tap(/^Corrected/);
  await tap('Log of changes');
  await see(/€100\.00.*€90\.00/);
});
