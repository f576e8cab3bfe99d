/** The one answer on a project's Overview, and the firm's on the dashboard. */
import { screen, waitFor, within } from '@testing-library/react-native';
import { openCache } from '@/services/cache';
import { cacheFile } from '@/services/device/cacheFile';
import { buildFirm, see, setUpApp, tap } from './support';

const app = setUpApp();

const STAGES = [
  { name: 'Foundations', contractValue: 50_000, budget: 40_000 },
  { name: 'Roof', contractValue: 50_000, budget: 40_000 },
];
const holds = (testID, ...texts) => {
  for (const text of texts) expect(within(screen.getByTestId(testID)).getByText(text)).toBeOnTheScreen();
};

async function halfBuilt(site) {
  const firm = await buildFirm(app.url, { stages: STAGES, ...site });
  await firm.owner.post('/reports', firm.report({ progress: [{ stageId: firm.stages[0].id, newPct: 100 }] }));
  return firm;
}
async function openOverview() {
  await tap('Projects', 'tab');
  await tap(/^Mill Lane/);
  await screen.findByTestId('outlook');
}

test('orders and changes move the outlook, which says why the pace differs and adds up to the budget', async () => {
  const { owner, stages, expense, commitment, changeOrder } = await halfBuilt();
  await owner.post('/expenses', expense({ amount: 40_000 }));
  await owner.post('/commitments', commitment({ stageId: stages[1].id, amount: 67_000 }));
  await owner.post('/change-orders', changeOrder({ status: 'approved', price: 2000, cost: 2000 }));
  await owner.post('/change-orders', changeOrder({ title: 'Shed', price: 14_000 }));
  await owner.post('/expenses', expense({ stageId: stages[1].id, amount: 0.5 }));
  await app.open(owner);
  await screen.findByTestId('forecast');
  holds('forecast', '-€7,000.50', '€109,000.50');

  await openOverview();
  holds('outlook', '-€7,000.50', '+€27,000.50', 'Orders take Roof €27,000.50 over budget.');
  holds(
    'pace',
    '20%',
    'The pace looks better because it does not see orders signed €27,000.50 above budget.',
  );
  const money = within(screen.getByLabelText('Contract and budget'));
  expect(
    money
      .getAllByText(/./)
      .map((text) => text.props.children)
      .join(' · '),
  ).toBe(
    'Contract and budget · Original contract · €100,000.00 · Approved changes · +€2,000.00 · ' +
      'Contract value · €102,000.00 · Pending, at risk · +€14,000.00 · Budget · €82,000.00 · Spent · €40,000.50 · ' +
      'Committed · €67,000.00 · Really left · -€25,000.50',
  );
});

test('a remainder with no driver is still told, and an ended job shows its result and no forecast', async () => {
  const { owner, project, expense } = await halfBuilt();
  await owner.post('/expenses', expense({ amount: 40_011 }));
  await app.open(owner);
  await openOverview();
  holds('outlook', '+€21.00', 'Small differences add up to €21.00 more.');
  expect(screen.queryByText(/Committed|Original contract|at risk/)).toBeNull();

  await owner.patch(`/projects/${project.id}`, { status: 'completed' });
  await see('Result');
  holds('outlook', '€9,989.00', /never reported as done/);
  expect(screen.queryByText(/at this pace|Likely/i)).toBeNull();
});

test('a margin of 100%, progress past 100% and a negative cost each come with their cause', async () => {
  const stages = [{ name: 'Works', contractValue: 120_000, budget: 0 }];
  const { owner, expense } = await halfBuilt({ budget: 0, stages });
  await app.open(owner);
  await see('Mill Lane: No costs are booked, so the margin shows as 100%.');
  await openOverview();
  holds('outlook', /^No costs are booked/, /^Progress is past 100% because/);

  await owner.post('/expenses', expense({ amount: 500, isRefund: true }));
  await see(/^The cost is negative because refunds exceed/);
});

test('figures cached without an outlook are dropped, and the sites stay for working offline', async () => {
  const session = { server: app.url, userId: 'ion' };
  const before = await openCache(session);
  before.queryClient.setQueryData(['/dashboard', {}, 'one'], { forecast: null });
  before.queryClient.setQueryData(['/projects/mill/overview', {}, 'one'], { outlook: null });
  before.queryClient.setQueryData(['/projects', {}, 'all'], [{ id: 'mill' }]);
  await waitFor(async () => expect(await cacheFile.read()).toContain('"id":"mill"'));
  before.close();

  const after = await openCache(session);
  const kept = after.queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey: [path] }) => path);
  after.close();
  expect(kept).toEqual(['/projects']);
});
