/** An invoice's status, caps and number, on a phone. */
import { screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { answerDialog, buildFirm, pick, see, seeNo, setUpApp, tap, today, type } from './support';
import { holds, openProject } from './support/projects';

const app = setUpApp();

/** One stage of 10,000. */
async function firmAt(newPct) {
  const firm = await buildFirm(app.url, { stages: [{ name: 'Roof', contractValue: 10_000 }] });
  const reportAt = (pct) =>
    firm.worker.post('/reports', firm.report({ progress: [{ stageId: firm.stages[0].id, newPct: pct }] }));
  await reportAt(newPct);
  return { ...firm, reportAt, invoices: () => firm.owner.all('/invoices') };
}

async function openInvoice(person, number) {
  await openProject(app, person, 'Invoices');
  await tap(new RegExp(`^${number}`));
}

async function startInvoice(person, amount) {
  await openProject(app, person, 'Invoices');
  await tap('New invoice');
  await type('Amount', amount);
  await tap('Sent', 'radio');
}

const status = (name, state) => screen.findByRole('radio', { name, ...state });

describe('the status', () => {
  test('is taken back only after a question, and shows that it is being saved', async () => {
    const { manager, invoice, invoices } = await firmAt(40);
    await manager.post('/invoices', invoice({ number: 'A1', status: 'paid' }));
    await openInvoice(manager, 'A1');
    await tap('Draft', 'radio');
    expect(await answerDialog('Cancel')).toEqual({
      title: 'Make invoice A1 a draft again?',
      message: expect.stringMatching(/^Its €1,000\.00 will no longer count as billed/),
    });
    expect(await invoices()).toMatchObject([{ status: 'paid' }]);

    await app.setFault({ delayMs: 200, only: 'PATCH /invoices' });
    await tap('Sent', 'radio');
    await answerDialog('Mark as not paid');
    await see('Saving…');
    await status('Draft', { disabled: true });
    await status('Sent', { checked: true, disabled: false });
    await tap('Paid', 'radio');
    await holds(invoices, [{ status: 'paid' }]);
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  test('asks in the form too', async () => {
    const { manager, invoice, invoices } = await firmAt(40);
    await manager.post('/invoices', invoice({ number: 'A1' }));
    await openInvoice(manager, 'A1');
    await tap('Edit invoice');
    await see('Save');
    await tap('Draft', 'radio');
    await tap('Save');
    await answerDialog('Cancel');
    expect(await invoices()).toMatchObject([{ status: 'sent' }]);
    await tap('Save');
    await answerDialog('Make it a draft');
    await holds(invoices, [{ status: 'draft' }]);
  });

  test('asks when a colleague has marked it paid since the screen was read', async () => {
    const { owner, manager, invoice, invoices } = await firmAt(40);
    const { id } = await manager.post('/invoices', invoice({ number: 'A1', status: 'draft' }));
    await openInvoice(manager, 'A1');
    await app.setFault({ offline: true, only: 'GET /invoices?' });
    await owner.patch(`/invoices/${id}`, { status: 'paid' });
    await tap('Sent', 'radio');
    expect(await answerDialog('Cancel')).toMatchObject({ title: 'Mark invoice A1 as not paid?' });
    await app.setFault();
    expect(await invoices()).toMatchObject([{ status: 'paid' }]);
  });

  test('of a colleague’s invoice goes only forward', async () => {
    const { owner, manager, invoice } = await firmAt(40);
    await owner.post('/invoices', invoice({ number: 'A1' }));
    await openInvoice(manager, 'A1');
    await see('Only its author or the owner can take a status back.');
    await status('Draft', { disabled: true });
    await tap('Paid', 'radio');
    await status('Paid', { checked: true, disabled: false });
    await status('Sent', { disabled: true });
  });
});

describe('the amount', () => {
  test('is told the lower cap, and the contract’s as well once it passes both', async () => {
    const { manager, invoice, invoices } = await firmAt(60);
    await manager.post('/invoices', invoice({ amount: '2500.50' }));
    await startInvoice(manager, '8,000');
    await tap('Save');
    await see(/^Bill up to €3,499\.50 for now: .* at most €7,499\.50 is allowed/);
    await type('Amount', '3,499.50');
    await tap('Save');
    await holds(invoices, [{ amount: '3499.50' }, { amount: '2500.50' }]);
  });

  test('is checked on every try, against what is billed at that moment', async () => {
    const { owner, manager, invoice, invoices } = await firmAt(40);
    await owner.post('/invoices', invoice({ number: 'A1', status: 'draft' }));
    await startInvoice(manager, '4000');
    await type('Invoice number', 'A1');
    await tap('Save');
    await see(/^Another invoice/);

    await app.setFault({ offline: true, only: 'GET /stages?' });
    await owner.post('/invoices', invoice({ number: 'A2', amount: 4000 }));
    await type('Invoice number', 'A3');
    await tap('Save');
    await see(/^At most €0\.00 is allowed/);
    expect(await invoices()).toHaveLength(2);
  });

  test('can be lowered on an overbilled stage, and be 0.00 only as a draft', async () => {
    const { manager, invoice, invoices, reportAt } = await firmAt(60);
    await manager.post('/invoices', invoice({ number: 'A1', amount: 6000 }));
    await reportAt(20);
    await openInvoice(manager, 'A1');
    await tap('Edit invoice');
    await type('Amount', '5000');
    await tap('Save');
    await seeNo('Save');
    expect(await invoices()).toMatchObject([{ amount: '5000.00' }]);

    await tap('Edit invoice');
    await type('Amount', '0');
    await tap('Save');
    await see('Only a draft can have no amount.');
    await tap('Draft', 'radio');
    await tap('Save');
    await answerDialog('Make it a draft');
    await holds(invoices, [{ amount: '0.00', status: 'draft' }]);
  });
});

test('an edit that meets a colleague’s move names the stage that it replaced', async () => {
  const stages = ['Roof', 'Walls', 'Floors'].map((name) => ({ name, contractValue: 10_000 }));
  const firm = await buildFirm(app.url, { stages });
  const { id } = await firm.manager.post(
    '/invoices',
    firm.invoice({ number: 'A1', amount: 0, status: 'draft' }),
  );
  await openInvoice(firm.manager, 'A1');
  await tap('Edit invoice');
  await firm.owner.patch(`/invoices/${id}`, { stageId: firm.stages[1].id });
  await pick('Stage', 'Floors');
  await tap('Save');
  await see('Stage: Walls');
});

describe('the number', () => {
  test('is the stored one after a lost answer, and the next try bills nothing twice', async () => {
    const { manager, invoices } = await firmAt(40);
    await startInvoice(manager, '4000');
    await screen.findByDisplayValue('INV-0001');
    await app.setFault({ dropAnswer: true, only: 'POST /invoices', times: 1 });
    await tap('Save');
    await see(/^This needs a connection/);
    await see('Billed €4,000.00 · unbilled €0.00');

    await type('Amount', '4000.01');
    await tap('Save');
    await see(/^At most €4,000\.00 is allowed/);
    await type('Amount', '3500');
    expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue('INV-0001');
    await tap('Save');
    await seeNo('Save');
    expect(await invoices()).toMatchObject([{ number: 'INV-0001', amount: '3500.00' }]);
  });

  test('starts again in a new year', async () => {
    const { manager, invoice, invoices } = await firmAt(40);
    const year = Number(today().slice(0, 4));
    await manager.post('/invoices', invoice({ number: `41/${year - 1}`, date: `${year - 1}-12-18` }));
    await startInvoice(manager, '100');
    await screen.findByDisplayValue(`1/${year}`);
    await tap('Save');
    await holds(invoices, [{ number: `1/${year}` }, { number: `41/${year - 1}` }]);
  });
});
