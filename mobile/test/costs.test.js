/** The ledger and its forms on a phone. */
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ExpensesTab } from '@/app/tabs/projects/costs/ExpensesTab';
import { TimesheetsTab } from '@/app/tabs/projects/costs/TimesheetsTab';
import { OverlayHost } from '@/components/Overlay';
import { SessionProvider, useSession } from '@/context/session';
import { loadLanguage } from '@/services/i18n';
import { beginSession, chooseServer } from '@/services/session';
import { clientFor } from '../../backend/test/support/client';
import { pdf } from '../../backend/test/support/files';
import { addSite, answerDialog, buildFirm, see, setUpApp, type } from './support';

const app = setUpApp();
let firm;

File.downloadFileAsync = async (url, target, { headers }) => {
  target.write(await clientFor(url).get('', undefined, headers));
  return target;
};

beforeAll(async () => {
  firm = await buildFirm(app.url);
});

const OnceSignedIn = ({ children }) => useSession().company && children;

/** Mounts a tab alone, which is much quicker than the whole app, on a new site that `prepare(site)` fills. */
async function openTab(Tab, prepare) {
  const site = await addSite(firm.owner);
  await prepare(site);
  await loadLanguage();
  await chooseServer(app.url);
  await beginSession(firm.manager);
  await renderAsync(
    <SessionProvider>
      <OnceSignedIn>
        <OverlayHost>
          <Tab project={site.project} />
        </OverlayHost>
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
  await tap('Stage');
  await tap(name);
}

const saved = () => waitFor(() => expect(screen.queryAllByLabelText('Save').length).toBe(0));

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
  expect((await answerDialog('Save anyway')).message).toMatch(/Test Roofer would have 24\.5 h/);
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
  await see(/This needs a connection/);

  await tap('Remove Dan');
  await type('Hours', '6');
  await tap('Save');
  await saved();
  expect((await costs()).filter(({ date }) => date > '2025-03-03')).toMatchObject([
    { workerName: 'Ana', hours: 6 },
  ]);
});
