/** Money in and out on the dashboard, and the lists behind it. */
import { screen } from '@testing-library/react-native';
import { buildFirm, see, seeNo, setUpApp, tap, today } from './support';
import { holds, openProject } from './support/projects';

const app = setUpApp();

test('each row opens its list, where an invoice and a supplier’s bill are marked paid', async () => {
  const { owner, manager, invoice, expense } = await buildFirm(app.url);
  await owner.post('/invoices', invoice({ number: 'A1', date: '2026-01-01', dueDate: '2026-01-31' }));
  await owner.post('/expenses', expense({ supplier: 'Holcim', dueDate: today() }));
  await app.open(manager);

  await see('Money in and out');
  await seeNo('Retention held');
  await tap('Owed to us: €1,000.00, €1,000.00 overdue');
  await see('Overdue');
  await tap(/^A1/);
  await tap('Paid', 'radio');
  await see('Payment');
  await tap('Close');
  await see('No invoice is waiting to be paid.');
  await tap('Close');

  await tap('Supplier bills due: €100.00');
  await tap(/^Holcim/);
  await tap('Mark as paid');
  await holds(() => owner.all('/expenses'), [{ paidOn: today() }]);
  await see('No supplier’s bill is waiting to be paid.');
});

test('a paid mark is taken back on the expense, and only a supplier’s invoice is asked for a due date', async () => {
  const { manager, expense } = await buildFirm(app.url);
  await manager.post('/expenses', expense({ supplier: 'Holcim', dueDate: today(), paidOn: today() }));
  await openProject(app, manager, 'Expenses');
  await tap(/^Holcim/);
  await tap('Mark as not paid');
  await holds(() => manager.all('/cash/bills'), [{ supplier: 'Holcim' }]);

  await tap('Add expense');
  await screen.findByLabelText('Supplier');
  expect(screen.queryByText('Due date')).toBeNull();
  await tap('Supplier invoice', 'radio');
  await see('Due date');
});
