/** Valuations, terms, deposits, retention, payments and credit notes, on a phone. */
import { screen } from '@testing-library/react-native';
import { answerDialog, buildFirm, see, seeNo, setUpApp, tap, today, type } from './support';
import { holds, openProject } from './support/projects';

const app = setUpApp();

/** Foundations of 10,000 at 100%, and Walls of 90,000 at 10%. */
async function firmAtWork(options) {
  const firm = await buildFirm(app.url, options);
  const progress = [100, 10].map((newPct, index) => ({ stageId: firm.stages[index].id, newPct }));
  await firm.worker.post('/reports', firm.report({ progress }));
  return { ...firm, invoices: () => firm.owner.all('/invoices') };
}

test('a valuation is filled in, stops each line at its work, and bills nothing twice after a lost answer', async () => {
  const { manager, invoices } = await firmAtWork();
  await openProject(app, manager, 'Invoices');
  await tap('Bill work to date');
  await screen.findByDisplayValue('9000');
  for (const label of ['VAT', 'Retention', 'Due date', 'Deposit recovered'])
    expect(screen.queryByLabelText(label)).toBeNull();
  await type('Foundations', '');
  await type('Walls', '9000.01');
  await tap('Save');
  await see(/^At most €9,000\.00 is allowed/);
  expect(screen.getByLabelText('Walls')).toHaveProp('aria-invalid', true);

  await type('Walls', '8000');
  await app.setFault({ dropAnswer: true, only: 'POST /invoices', times: 1 });
  await tap('Save');
  await see(/^This needs a connection/);
  await type('Foundations', '500');
  await tap('Save');
  await see('Share PDF');
  expect(await invoices()).toMatchObject([{ number: 'INV-0001', amount: '8500.00', status: 'sent' }]);
});

test('terms set once give a deposit its VAT, and a valuation its retention and its share of the deposit', async () => {
  const { owner, invoices } = await firmAtWork();
  await openProject(app, owner, 'Invoices');
  await tap('Terms and deposit');
  await tap(/^Your details on invoices/);
  await type('VAT rate', '20');
  await type('Days to pay', '0');
  await tap('Save');
  await seeNo('Save');
  await tap(/^This client’s terms/);
  await type('Retention', '5');
  await tap('Save');
  await seeNo('Save');
  await tap(/^Ask for a deposit/);
  await type('Amount', '10,000');
  await see('€12,000.00');
  await tap('Save');
  await see('It is money due, but not billed work.');
  await tap('Close');

  await see('Deposit to recover');
  await tap('Bill work to date');
  await screen.findByDisplayValue('1900');
  await tap('Save');
  await see('Share PDF');
  await tap('Close');
  await tap('Release retention');
  await screen.findByDisplayValue('950');
  await tap('Save');
  await holds(invoices, [
    { kind: 'release', due: '1140.00' },
    {
      amount: '19000.00',
      retention: '950.00',
      depositRecovered: '1900.00',
      due: '19380.00',
      dueDate: today(),
    },
    { kind: 'deposit', due: '12000.00' },
  ]);
});

test('an edit of one line leaves a colleague’s other line, and a draft can take newer terms', async () => {
  const { owner, manager, invoice, invoices, stages } = await firmAtWork();
  const linesOf = (amounts) => amounts.map((amount, index) => ({ stageId: stages[index].id, amount }));
  const { id } = await manager.post('/invoices', invoice({ lines: linesOf([100, 200]), status: 'draft' }));
  await owner.patch('/company', { vatPct: 10 });
  await openProject(app, manager, 'Invoices');
  await tap(/^INV-0001/);
  await tap('Edit invoice');
  await tap('Use today’s terms');
  await owner.patch(`/invoices/${id}`, { lines: linesOf([150, 250]) });
  await type('Walls', '300');
  await tap('Paid', 'radio');
  await tap('Save');
  await see('Amount: €250.00 (Walls)');
  expect(await invoices()).toMatchObject([{ amount: '450.00', vat: '45.00', paid: '495.00' }]);
});

test('a part payment locks an invoice, which a credit note then corrects', async () => {
  const { manager, invoice, invoices } = await firmAtWork();
  await manager.post('/invoices', invoice({ number: 'A1' }));
  await openProject(app, manager, 'Invoices');
  await tap(/^A1/);
  await tap('Record a payment');
  await type('Amount', '1000.01');
  await tap('Save');
  await see('At most €1,000.00 is left to pay.');
  await type('Amount', '400');
  await tap('Save');
  await see('Still to pay');
  await seeNo('Edit invoice');

  await tap('New credit note');
  await tap('Credit all of it');
  await tap('Save');
  await see('It is taken off the invoice that it corrects.');
  await tap('Close');
  await see('Record a refund');
  await tap(/^Payment/);
  await tap('Delete');
  await answerDialog('Delete');
  await holds(invoices, [{ kind: 'credit' }, { status: 'paid', paid: '0.00', overpaid: '0.00' }]);
});
