/** Invoices over several stages, their terms, deposits, retention, credit notes and payments, and undoing each. */
import { describe, expect, test } from '@jest/globals';

import { addDays } from '#rules';

import { addSite, buildFirm, today } from '../support/index.js';
import { expectRefusal, overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();

/** A firm with stages of 10,000 and 90,000 unless told otherwise, and short ways to bill and pay on it. */
async function billingFirm(options) {
  const firm = await buildFirm(server.url, options);
  const { owner, project, stages } = firm;
  const issue = (fields) =>
    owner.post('/invoices', { projectId: project.id, date: today(), status: 'sent', ...fields });
  const linesOf = (amounts) => amounts.map((amount, index) => ({ stageId: stages[index].id, amount }));
  return {
    ...firm,
    issue,
    linesOf,
    bill: (amounts, fields) => issue({ lines: linesOf(amounts), ...fields }),
    credit: ({ id }, fields) => issue({ kind: 'credit', creditsInvoiceId: id, ...fields }),
    pay: ({ id }, amount, fields) =>
      owner.post('/payments', { invoiceId: id, date: today(), amount, ...fields }),
    read: ({ id }) => owner.get(`/invoices/${id}`),
    edit: ({ id }, fields) => owner.patch(`/invoices/${id}`, fields),
    remove: ({ id }) => owner.delete(`/invoices/${id}`),
  };
}
const refused = (request, code, more) => expectRefusal(request, 422, code, more);
const atMost = (request, code, max) => refused(request, code, { details: { max } });

describe('terms', () => {
  const TERMS = { vatPct: 21, vatName: 'GST', paymentDays: 30, taxNumber: 'RO123', bankDetails: 'IBAN 1' };

  test('are applied to a new invoice, which keeps them, and a body may name its own', async () => {
    const { owner, bill, read, edit } = await billingFirm({ company: TERMS, retentionPct: 5 });
    const invoice = await bill([1000], { date: '2026-12-15' });
    await owner.patch('/company', { vatPct: 10, paymentDays: null });
    expect(await read(invoice)).toMatchObject({ vat: '199.50', due: '1149.50', dueDate: '2027-01-14' });
    expect(await edit(invoice, { amount: 2000, date: '2026-12-20' })).toMatchObject({
      vat: '399.00',
      dueDate: '2027-01-19',
    });
    await refused(edit(invoice, { dueDate: '2026-12-19' }), 'due_before_date');
    expect(await bill([1000], { retentionPct: 0 })).toMatchObject({ due: '1100.00', dueDate: null });
    expect(await bill([1000], { vatOnRetention: true })).toMatchObject({ vat: '100.00', due: '1050.00' });
    expect(await bill([1000], { reverseCharge: true })).toMatchObject({ vat: '0.00', due: '950.00' });
  });

  test('reach a field worker as the VAT rate and its name alone', async () => {
    const { worker, project } = await billingFirm({ company: TERMS, retentionPct: 5, clientTaxNumber: 'X1' });
    const seen = { ...(await worker.get('/company')), ...(await worker.get(`/projects/${project.id}`)) };
    expect(seen).toMatchObject({ vatPct: 21, vatName: 'GST' });
    expect(Object.keys(seen).filter((name) => /tax|bank|retention|payment|reverse/i.test(name))).toEqual([]);
  });
});

describe('a valuation', () => {
  test('of 12,000 at 5% holds 600 and asks for 11,400', async () => {
    const firm = await billingFirm({ retentionPct: 5, stages: [{ contractValue: 15_000 }] });
    await firm.owner.post(
      '/reports',
      firm.report({ progress: [{ stageId: firm.stages[0].id, newPct: 80 }] }),
    );
    expect(await firm.bill([12_000])).toMatchObject({
      amount: '12000.00',
      retention: '600.00',
      due: '11400.00',
    });
    expect(await overviewOf(firm)).toMatchObject({
      billed: '12000.00',
      unbilled: '0.00',
      retentionHeld: '600.00',
      outstanding: '11400.00',
    });
  });

  test('of 259,000 to date at 10%, with 92,000 billed before, asks for 150,300', async () => {
    const stages = [{ contractValue: 100_000 }, { contractValue: 159_000 }];
    const { bill } = await billingFirm({ retentionPct: 10, stages });
    await bill([92_000]);
    expect(await bill([8000, 159_000])).toMatchObject({
      amount: '167000.00',
      due: '150300.00',
      stageId: null,
    });
  });

  test('has its VAT rounded once, on the sum of its lines', async () => {
    const { bill } = await billingFirm({ company: { vatPct: 21 } });
    // Line by line it would be 95.43 and 95.43.
    expect(await bill(['454.45', '454.46'])).toMatchObject({
      amount: '908.91',
      vat: '190.87',
      due: '1099.78',
    });
  });

  test('is capped stage by stage, and bills only its project’s stages, each once', async () => {
    const { owner, stages, bill, issue, linesOf } = await billingFirm();
    await refused(bill([0, '90000.01']), 'invoice_over_contract', {
      field: 'lines[1].amount',
      details: { max: '90000.00', stageName: 'Walls' },
    });
    await refused(issue({ lines: [...linesOf([1]), ...linesOf([2])] }), 'listed_twice');
    await refused(
      issue({ lines: [{ stageId: (await addSite(owner)).stages[0].id, amount: 1 }] }),
      'unknown_stage',
    );
    await refused(issue({ amount: 1 }), 'required', { field: 'stageId' });
    await refused(bill([0, 0]), 'invoice_empty');
    const { id } = await bill([100, 200]);
    expect(await owner.all(`/invoices?stageId=${stages[1].id}`)).toMatchObject([{ id }]);
    await refused(owner.delete(`/stages/${stages[1].id}`), 'stage_has_records');
  });

  test('takes two people’s edits line by line, and logs each line', async () => {
    const { owner, bill, edit, linesOf } = await billingFirm();
    const invoice = await bill([100, 200]);
    const [was, is] = [linesOf([100, 200]), linesOf([150, 50])];
    await edit(invoice, { before: { lines: [was[0]] }, lines: [is[0]] });
    const merged = await edit(invoice, { before: { lines: [was[1]] }, lines: [is[1]] });
    expect(merged).toMatchObject({ amount: '200.00', lines: [{ amount: '150.00' }, { amount: '50.00' }] });
    await refused(edit(invoice, { amount: 10 }), 'invoice_has_lines');
    expect((await owner.all(`/audit-log?recordId=${invoice.id}`))[0]).toMatchObject({
      changes: [{ field: 'amount' }, { field: 'amount', line: 'Walls', before: '200.00', after: '50.00' }],
      effects: { billed: '-150.00' },
    });
    expect(await edit(invoice, { ...merged, status: 'paid' })).toMatchObject({ paid: '200.00' });
    expect(await edit(invoice, { lines: [is[1]] })).toMatchObject({ stageName: 'Walls', paid: '50.00' });
  });
});

describe('a deposit', () => {
  test('is money due and no work, and is recovered no further than it goes', async () => {
    const firm = await billingFirm({ company: { vatPct: 20 }, retentionPct: 5 });
    const { issue, bill, edit, remove } = firm;
    const deposit = await issue({ kind: 'deposit', amount: 3000 });
    expect(deposit).toMatchObject({ retention: '0.00', vat: '600.00', due: '3600.00', lines: [] });
    expect(await overviewOf(firm)).toMatchObject({
      billed: '0.00',
      netProfit: '0.00',
      depositHeld: '3000.00',
    });

    await atMost(bill([1000], { depositRecovered: 951 }), 'recovery_too_large', '950.00');
    const draft = await bill([5000], { depositRecovered: 2000, status: 'draft' });
    const work = await bill([4000], { depositRecovered: 2000 });
    expect(work).toMatchObject({ vat: '360.00', due: '2160.00' });
    await atMost(edit(draft, { status: 'sent' }), 'recovery_too_large', '1000.00');

    for (const undo of [
      () => remove(deposit),
      () => edit(deposit, { status: 'draft' }),
      () => edit(deposit, { amount: 1999 }),
    ])
      await refused(undo(), 'deposit_relied_on');
    await atMost(firm.credit(deposit, { amount: 1001 }), 'credit_over_deposit', '1000.00');
    expect(await edit(work, { amount: 1000 })).toMatchObject({ depositRecovered: '950.00', due: '0.00' });
    expect(await edit(work, { depositRecovered: 0 })).toMatchObject({ status: 'sent', paid: '0.00' });
    await remove(deposit);
  });
});

describe('a release', () => {
  test('bears the VAT that its retention put off, whatever the rate has become', async () => {
    const firm = await billingFirm({ company: { vatPct: 19 }, retentionPct: 10 });
    const { owner, issue, bill } = firm;
    await bill([1000]);
    await bill([1000], { vatOnRetention: true });
    await owner.patch('/company', { vatPct: 21 });
    await bill([1000]);
    await atMost(issue({ kind: 'release', amount: '300.01' }), 'release_over_held', '300.00');
    expect(await issue({ kind: 'release', amount: 50 })).toMatchObject({
      vatPct: 19,
      vat: '9.50',
      due: '59.50',
    });
    expect(await issue({ kind: 'release', amount: 250 })).toMatchObject({ vat: '30.50', due: '280.50' });
    expect(await overviewOf(firm)).toMatchObject({ billed: '3000.00', retentionHeld: '0.00' });
  });

  test('keeps the invoices whose retention it took, until it is deleted or credited', async () => {
    const firm = await billingFirm({ company: { vatPct: 20 }, retentionPct: 10 });
    const { issue, bill, edit, remove, credit } = firm;
    const work = await bill([1000]);
    const release = await issue({ kind: 'release', amount: 100 });
    for (const undo of [
      () => remove(work),
      () => edit(work, { status: 'draft' }),
      () => edit(work, { amount: 900 }),
    ])
      await refused(undo(), 'retention_relied_on');
    const note = await credit(release, { amount: 100 });
    expect(note).toMatchObject({ vat: '20.00', due: '120.00' });
    const again = await issue({ kind: 'release', amount: 100 });
    await refused(remove(note), 'retention_relied_on');
    for (const each of [again, note, release, work]) await remove(each);
    expect(await overviewOf(firm)).toMatchObject({ retentionHeld: '0.00', outstanding: '0.00' });
  });
});

describe('a credit note', () => {
  test('reverses part of an invoice at its rates, and the last one reverses it to the cent', async () => {
    const firm = await billingFirm({ company: { vatPct: 21 }, retentionPct: 5 });
    const { owner, bill, credit, read, linesOf } = firm;
    const work = await bill(['100.10', '200.10']);
    await owner.patch('/company', { vatPct: 5 });
    expect(await credit(work, { lines: linesOf(['100.10']), vatPct: 0 })).toMatchObject({
      retention: '5.01',
      vat: '19.97',
      due: '115.06',
      outstanding: '0.00',
      corrects: { number: work.number },
    });
    expect(await overviewOf(firm)).toMatchObject({ billed: '200.10', retentionHeld: '10.00' });
    await atMost(credit(work, { lines: linesOf(['0.01']) }), 'credit_over_invoice', '0.00');
    await credit(work, { lines: linesOf([0, '200.10']) });
    expect(await read(work)).toMatchObject({ status: 'paid', credited: work.due, overpaid: '0.00' });
    expect(await overviewOf(firm)).toMatchObject({
      billed: '0.00',
      retentionHeld: '0.00',
      outstanding: '0.00',
    });
  });

  test('gives back as money the retention that has been released, and holds a recovered deposit again', async () => {
    const firm = await billingFirm({ company: { vatPct: 20 }, retentionPct: 10 });
    const { issue, bill, credit } = firm;
    await issue({ kind: 'deposit', amount: 600 });
    const work = await bill([1000], { depositRecovered: 600 });
    await issue({ kind: 'release', amount: 100 });
    expect(await credit(work, { amount: 1000 })).toMatchObject({
      retention: '0.00',
      depositRecovered: '600.00',
      due: '480.00',
    });
    expect(await overviewOf(firm)).toMatchObject({ retentionHeld: '0.00', depositHeld: '600.00' });
  });

  test('is for a sent invoice of its project, and stays once its work is billed again', async () => {
    const { owner, issue, bill, credit, edit, remove, read } = await billingFirm();
    const work = await bill([10_000], { status: 'draft' });
    await refused(credit(work, { amount: 1 }), 'invoice_not_sent');
    await edit(work, { status: 'sent' });
    await refused(issue({ kind: 'credit', amount: 1 }), 'required', { field: 'creditsInvoiceId' });
    await refused(
      credit(work, { amount: 1, projectId: (await addSite(owner)).project.id }),
      'unknown_invoice',
    );
    const note = await credit(work, { amount: 4000 });
    await refused(credit(note, { amount: 1 }), 'unknown_invoice');
    await refused(edit(note, { kind: 'work' }), 'invoice_kind_fixed');
    await refused(remove(work), 'invoice_locked');
    const again = await bill([4000]);
    for (const undo of [
      () => remove(note),
      () => edit(note, { status: 'draft' }),
      () => edit(note, { amount: 3999 }),
    ])
      await refused(undo(), 'credit_relied_on');
    await remove(again);
    await remove(note);
    expect(await read(work)).toMatchObject({ outstanding: '10000.00', isLocked: false });
  });
});

describe('payments', () => {
  test('settle an invoice in parts, and marking it paid records the rest', async () => {
    const { owner, manager, bill, pay, read, edit, remove } = await billingFirm({ company: { vatPct: 20 } });
    const invoice = await bill([1000]);
    await atMost(pay(invoice, '1200.01'), 'payment_over_outstanding', '1200.00');
    await refused(pay(invoice, 0), 'payment_empty');
    await refused(pay(await bill([1], { status: 'draft' }), 1), 'invoice_not_sent');
    const part = await pay(invoice, 500, { date: '2026-01-02' });
    await pay(invoice, 500, { id: part.id });
    for (const undo of [
      () => remove(invoice),
      () => edit(invoice, { amount: 900 }),
      () => edit(invoice, { status: 'draft' }),
    ])
      await refused(undo(), 'invoice_locked');

    const { payments } = await manager.patch(`/invoices/${invoice.id}`, { status: 'paid' });
    expect(payments).toMatchObject([{ amount: '500.00' }, { amount: '700.00', date: today(), isMark: true }]);
    for (const { id } of payments) await expectRefusal(manager.delete(`/payments/${id}`), 403, 'not_author');
    expect(await edit(invoice, { status: 'sent' })).toMatchObject({ paid: '500.00', outstanding: '700.00' });

    await owner.patch(`/payments/${part.id}`, { amount: 1200 });
    expect(await read(invoice)).toMatchObject({ status: 'paid', outstanding: '0.00' });
    await refused(edit(invoice, { status: 'sent' }), 'invoice_settled');
    await owner.delete(`/payments/${part.id}`);
    expect((await owner.all(`/audit-log?recordId=${invoice.id}`))[0]).toMatchObject({
      action: 'payment_deleted',
      changes: [
        { field: 'status', after: 'sent' },
        { field: 'amount', before: '1200.00' },
      ],
      effects: { unpaid: '1200.00' },
    });
  });

  test('that a credit note has made too large are paid back', async () => {
    const firm = await billingFirm();
    const { owner, bill, pay, credit, read } = firm;
    const invoice = await bill([1000]);
    const payment = await pay(invoice, 1000);
    await credit(invoice, { amount: 200 });
    expect(await read(invoice)).toMatchObject({ outstanding: '0.00', overpaid: '200.00' });
    await atMost(pay(invoice, 201, { isRefund: true }), 'refund_over_overpaid', '200.00');
    await pay(invoice, 200, { isRefund: true });
    expect(await read(invoice)).toMatchObject({
      status: 'paid',
      paid: '1000.00',
      refunded: '200.00',
      overpaid: '0.00',
    });
    await refused(owner.delete(`/payments/${payment.id}`), 'refund_relied_on');
  });
});

test('retention that was paid on its release is refunded on the invoice that is credited', async () => {
  const { issue, bill, pay, credit, read } = await billingFirm({ retentionPct: 10 });
  const work = await bill([1000], { status: 'paid' });
  await issue({ kind: 'release', amount: 100, status: 'paid' });
  await credit(work, { amount: 1000 });
  await pay(work, 1000, { isRefund: true });
  expect(await read(work)).toMatchObject({ paid: '900.00', refunded: '1000.00', overpaid: '0.00' });
});

test('racing valuations, recoveries, releases, credit notes and payments pass no cap', async () => {
  const { issue, bill, credit, pay } = await billingFirm({ retentionPct: 10 });
  async function winnersOf(request) {
    const outcomes = await Promise.allSettled(Array.from({ length: 8 }, request));
    for (const { reason } of outcomes) expect(reason?.status ?? 422).toBe(422);
    return outcomes.map(({ value }) => value).filter(Boolean);
  }
  const valuations = await winnersOf(() => bill([3000, 100]));
  await issue({ kind: 'deposit', amount: 1000 });
  const won = [
    valuations,
    await winnersOf(() => issue({ kind: 'release', amount: 300 })),
    await winnersOf(() => bill([0, 1000], { depositRecovered: 300 })),
    await winnersOf(() => pay(valuations[0], 900)),
    await winnersOf(() => credit(valuations[1], { stageId: valuations[1].lines[0].stageId, amount: 900 })),
  ];
  expect(won.map(({ length }) => length)).toEqual([3, 3, 3, 3, 3]);
});

describe('money in and out', () => {
  test('adds up every project, lists what is behind each sum, and forgets a deleted project', async () => {
    const firm = await billingFirm({ retentionPct: 10 });
    const { owner, project, stages, bill, pay } = firm;
    const other = await addSite(owner, { name: 'Quay' });
    const yesterday = addDays(today(), -1);
    await owner.post('/reports', firm.report({ progress: [{ stageId: stages[0].id, newPct: 50 }] }));
    const late = await bill([2000], { date: '2026-01-01', dueDate: yesterday });
    await pay(late, 300);
    await bill([1000], { dueDate: today() });
    await owner.post('/invoices', other.invoice({ date: '2026-01-01' }));
    await owner.post('/commitments', other.commitment());
    for (const fields of [
      { dueDate: yesterday },
      { dueDate: today() },
      { dueDate: today(), paidOn: today() },
      {},
    ])
      await owner.post('/expenses', firm.expense(fields));

    const cashOf = async (query = '') => (await owner.get(`/dashboard?${query}`)).cash;
    expect(await cashOf()).toMatchObject({
      unbilled: '2000.00',
      outstanding: '3400.00',
      overdue: '1500.00',
      retentionHeld: '300.00',
      billsDue: '200.00',
      billsOverdue: '100.00',
      committed: '5000.00',
    });
    expect(await cashOf(`projectId=${other.project.id}`)).toMatchObject({
      outstanding: '1000.00',
      overdue: '0.00',
    });
    expect(await cashOf(`today=${addDays(today(), 1)}`)).toMatchObject({ overdue: '2400.00' });
    expect(await owner.all('/cash/unbilled')).toMatchObject([{ id: project.id, amount: '2000.00' }]);
    expect(await owner.all('/cash/retention')).toMatchObject([{ id: project.id, amount: '300.00' }]);
    expect(await owner.all('/cash/outstanding')).toMatchObject([
      { projectName: 'Quay' },
      { id: late.id },
      {},
    ]);
    expect(await owner.all('/cash/bills')).toMatchObject([{ dueDate: yesterday }, { dueDate: today() }]);

    await owner.delete(`/projects/${project.id}?confirmName=Mill Lane`);
    expect(await cashOf()).toMatchObject({ outstanding: '1000.00', retentionHeld: '0.00', billsDue: '0.00' });
    expect(await owner.all('/payments')).toEqual([]);
  });

  test('any manager marks a supplier’s bill paid, on a finalized stage too, and changes nothing else', async () => {
    const { owner, manager, expense, stages } = await billingFirm();
    const { id } = await owner.post('/expenses', expense({ dueDate: today() }));
    await owner.post(`/stages/${stages[0].id}/finalize`);
    await manager.patch(`/expenses/${id}`, { paidOn: today() });
    await expectRefusal(manager.patch(`/expenses/${id}`, { paidOn: null }), 403, 'not_author');
    await refused(owner.patch(`/expenses/${id}`, { paidOn: null, amount: 1 }), 'stage_finalized');
    expect(await owner.all(`/audit-log?recordId=${id}`)).toMatchObject([
      { effects: { billsDue: '-100.00' } },
    ]);
    await owner.patch(`/expenses/${id}`, { paidOn: null });
    expect(await owner.all('/cash/bills')).toHaveLength(1);
  });
});
