/** Orders and subcontracts, in the Expenses tab of a phone. */
import { setConnected } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ExpensesTab } from '@/app/tabs/projects/costs/ExpensesTab';
import { pdf } from '../../backend/test/support/files';
import { answerDialog, buildFirm, see, seeNo, setUpApp, type } from './support';
import { mountTab, press } from './support/loneTab';
import { holds } from './support/projects';

const app = setUpApp();
let firm;
const openExpenses = (person = firm.manager) => mountTab(ExpensesTab, firm.project, person);
const orders = () => firm.owner.all('/commitments');
const expenses = () => firm.owner.all('/expenses');

beforeEach(async () => {
  firm = await buildFirm(app.url);
});

async function chooseStage(name) {
  await press(/^Stage(:|$)/);
  await press(name);
}

async function fillOrder(supplier, price) {
  await press('New order');
  await type('Supplier or subcontractor', supplier);
  await chooseStage('Foundations');
  await type('Agreed price', price);
}

async function fillExpense(supplier, amount) {
  await press('Add expense');
  await type('Amount', amount);
  await chooseStage('Foundations');
  await type('Supplier', supplier);
}

test('an order says as it is typed what it leaves of the budget, and an edit does not count it twice', async () => {
  await firm.manager.post('/expenses', firm.expense({ amount: 1000 }));
  await openExpenses();
  await press('Orders');
  await fillOrder('Stone & Sons', '9000');
  await see('This takes Foundations €2,000.00 past its budget of €8,000.00.');
  await press('Save');
  await holds(orders, [{ supplier: 'Stone & Sons', open: '9000.00' }]);

  await press('Still to come');
  await press('Edit');
  await type('Agreed price', '6500');
  await see('Left in its budget after spending and orders: €500.00');
  await press('Save');
  await holds(orders, [{ open: '6500.00' }]);
});

test('a bill from the supplier draws its order down unless declined, and says when it passes the price', async () => {
  const order = await firm.manager.post('/commitments', firm.commitment({ amount: 5000 }));
  await openExpenses();
  await see('Committed');
  await fillExpense('stone & sons', '5200');
  await see('This takes the bills €200.00 past the agreed price of €5,000.00.');
  await chooseStage('Walls');
  await seeNo('Bill against an order');
  await chooseStage('Foundations');
  await type('Amount', '2000');
  await see('After this, €3,000.00 is still to come on it.');
  await press('Save');
  await holds(expenses, [{ commitmentId: order.id }]);

  await press(/^stone & sons, /);
  await press('Edit');
  await see('After this, €3,000.00 is still to come on it.');
  await press(/^Bill against an order/);
  await press('No order');
  await press('Save');
  await holds(orders, [{ billed: '0.00', open: '5000.00' }]);
});

test('with no signal an order and its bills wait on the phone, know of each other, and then arrive', async () => {
  await openExpenses();
  await press('Orders');
  await see(/^Put in a price/);
  await app.setFault({ offline: true });
  await act(async () => setConnected(false));
  await fillOrder('Stone & Sons', '5000');
  await press('Save');
  await seeNo('Agreed price');
  await press('Close');
  for (const words of [/^After this, €2,000\.00/, /€1,000\.00 past the agreed price/]) {
    await fillExpense('Stone & Sons', '3000');
    await see(words);
    await press('Save');
    await seeNo('Bill against an order');
  }

  await app.setFault();
  await act(async () => setConnected(true));
  await holds(orders, [{ amount: '5000.00', billed: '6000.00', open: '0.00' }]);
});

test('any manager bills, closes and reopens an order, which only its author or the owner edits', async () => {
  await firm.owner.post('/commitments', firm.commitment({ amount: 5000 }));
  await openExpenses();
  await press('Orders and subcontracts');
  await press('Still to come');
  await see('Agreed price');
  expect(screen.queryByLabelText('Edit')).toBeNull();
  await press('Add a bill');
  await type('Amount', '4000');
  await press('Save');
  await see('€1,000.00');

  await press('Still to come');
  await press('Close the order');
  expect((await answerDialog('Close the order')).message).toMatch(/^The €1,000\.00 that has not been billed/);
  await holds(orders, [{ status: 'closed', billed: '4000.00' }]);
  await press('Closed');
  await press('Reopen the order');
  await holds(orders, [{ open: '1000.00' }]);
});

test('an order that is typed including VAT keeps its quote through an edit offline, and is then deleted', async () => {
  await firm.owner.patch('/company', { vatPct: 20 });
  const quote = new File(Paths.cache, 'quote.pdf');
  quote.write(pdf());
  const asset = { name: quote.name, uri: quote.uri, size: quote.size, mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });
  await openExpenses();
  await press('Orders');
  await see(/^Put in a price/);
  await app.setFault({ offline: true });
  await act(async () => setConnected(false));
  await fillOrder('Stone & Sons', '6000');
  await press('Including VAT (20%)');
  await press('File');
  await see('quote.pdf');
  await press('Save');
  await seeNo('Agreed price');
  await press('Edit');
  await type('Description', 'Cladding');
  await press('Save');
  await seeNo('Agreed price');

  await app.setFault();
  await act(async () => setConnected(true));
  await holds(orders, [
    { amount: '5000.00', description: 'Cladding', attachments: [{ fileName: 'quote.pdf' }] },
  ]);
  await press('Still to come');
  await press('Delete');
  await answerDialog('Delete');
  await holds(orders, []);
});

test('an expense of 240 including 20% VAT costs 200', async () => {
  await firm.owner.patch('/company', { vatPct: 20 });
  await openExpenses();
  await fillExpense('Timber Yard', '240');
  await press('Including VAT (20%)');
  await see(/Stored as €200\.00/);
  await press('Save');
  await holds(expenses, [{ amount: '200.00' }]);
});
