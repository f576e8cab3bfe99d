/** Random jobs, billed from the deposit to the last release. RUNS sets how many. */
import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { fromCents, invoiceSign, sumOf, toCents } from '#rules';

import { addSite, foundCompany, today } from '../support/index.js';
import { overviewOf, serverForTests } from '../support/suite.js';

const server = serverForTests();

const VERBS = 'deposit value value value credit credit pay pay release delete unpay rate'.split(' ');
const rate = fc.constantFrom(0, 5, 5.5, 19, 21);
const job = fc.record({
  values: fc.array(fc.integer({ min: 10_000, max: 9_000_000 }), { minLength: 1, maxLength: 3 }),
  firm: fc.record({ vatPct: rate, vatOnRetention: fc.boolean() }),
  site: fc.record({
    retentionPct: fc.constantFrom(0, 2.5, 5, 10),
    reverseCharge: fc.nat(4).map((n) => n === 3),
  }),
  acts: fc.array(
    fc.record({
      verb: fc.constantFrom(...VERBS),
      tenths: fc.integer({ min: 1, max: 10 }),
      pick: fc.nat(),
      rate,
    }),
    { minLength: 22, maxLength: 22 },
  ),
});

const partOf = (amount, tenths) => fromCents(Math.ceil((toCents(amount) * tenths) / 10));
const totalOf = (invoices, figure) => sumOf(invoices, (each) => invoiceSign(each) * toCents(each[figure]));

/** The ways to bill a job, each giving the server's answer. All but a deposit take tenths of what there is. */
function actsOn(owner, projectId) {
  const issue = (body) =>
    owner.send('POST', '/invoices', { projectId, date: today(), status: 'sent', ...body });
  const standing = (query = '') => owner.get(`/invoices/standing?projectId=${projectId}&${query}`);
  const overview = () => owner.get(`/projects/${projectId}/overview`);
  return {
    deposit: ({ tenths }) => issue({ kind: 'deposit', amount: partOf('99.99', tenths) }),
    async value({ tenths, pick }) {
      const { stages, depositHeld } = await standing();
      const lines = stages.map(({ id, contractValue, billed }) => ({
        stageId: id,
        amount: partOf(fromCents(toCents(contractValue) - toCents(billed)), tenths),
      }));
      const answer = await issue({ lines, depositRecovered: partOf(depositHeld, pick % 11) });
      const { code, details } = answer.body.error ?? {};
      return code === 'recovery_too_large' ? issue({ lines, depositRecovered: details.max }) : answer;
    },
    release: async ({ tenths }) =>
      issue({ kind: 'release', amount: partOf((await overview()).retentionHeld, tenths) }),
    async credit({ tenths, invoice }) {
      const { creditable } = await standing(`creditsInvoiceId=${invoice.id}`);
      const lines = creditable.lines.map((line) => ({ ...line, amount: partOf(line.amount, tenths) }));
      return issue({
        kind: 'credit',
        creditsInvoiceId: invoice.id,
        lines,
        amount: partOf(creditable.amount, tenths),
      });
    },
    pay({ tenths, invoice: { id, outstanding, overpaid } }) {
      const isRefund = overpaid !== '0.00';
      const amount = partOf(isRefund ? overpaid : outstanding, tenths);
      return owner.send('POST', '/payments', { invoiceId: id, date: today(), amount, isRefund });
    },
    unpay: ({ invoice }) => owner.send('DELETE', `/payments/${(invoice.payments[0] ?? invoice).id}`),
    delete: ({ invoice }) => owner.send('DELETE', `/invoices/${(invoice.creditNotes[0] ?? invoice).id}`),
    rate: ({ rate: vatPct }) => owner.send('PATCH', '/company', { vatPct }),
  };
}

test('at the end of any job, all that was due is the net billed plus its VAT, and profit has never moved', async () => {
  const owner = await foundCompany(server.url);
  const done = new Set();
  const property = fc.asyncProperty(job, async ({ values, firm, site: terms, acts }) => {
    await owner.patch('/company', firm);
    const site = await addSite(owner, {
      ...terms,
      stages: values.map((each) => ({ contractValue: fromCents(each) })),
    });
    const progress = site.stages.map(({ id }) => ({ stageId: id, newPct: 100 }));
    await owner.post('/reports', site.report({ progress }));
    const [act, contract] = [actsOn(owner, site.project.id), sumOf(values, Number)];
    const all = () => owner.all(`/invoices?projectId=${site.project.id}`);
    const payable = async () => (await all()).filter(({ kind }) => kind !== 'credit');
    const overview = () => overviewOf({ owner, ...site });

    for (const next of [{ verb: 'value', tenths: 3, pick: 0 }, ...acts]) {
      const invoices = await payable();
      const invoice = invoices[next.pick % invoices.length];
      if (!invoice && ['credit', 'pay', 'unpay', 'delete'].includes(next.verb)) continue;
      const { status } = await act[next.verb]({ ...next, invoice });
      expect(status).toBeLessThan(500);
      if (status < 300) done.add(next.verb);
      const now = await overview();
      expect(now.netProfit).toBe(fromCents(contract));
      expect([now.retentionHeld, now.depositHeld, now.outstanding, now.billed].join()).not.toContain('-');
      expect(now.overbilled).toBe('0.00');
    }

    await act.value({ tenths: 10, pick: 10 });
    await act.release({ tenths: 10 });
    // A deposit that was more than the work left to bill goes back to the client.
    for (const { id } of (await all()).filter(({ kind }) => kind === 'deposit')) {
      const { creditable, depositHeld } = await owner.get(
        `/invoices/standing?projectId=${site.project.id}&creditsInvoiceId=${id}`,
      );
      const amount = fromCents(Math.min(toCents(creditable.amount), toCents(depositHeld)));
      await owner.send('POST', '/invoices', site.invoice({ kind: 'credit', creditsInvoiceId: id, amount }));
    }
    for (const invoice of await payable()) await act.pay({ tenths: 10, invoice });

    const invoices = await all();
    const nothing = '0.00';
    expect(await overview()).toMatchObject({
      netProfit: fromCents(contract),
      billed: fromCents(contract),
      retentionHeld: nothing,
      depositHeld: nothing,
      outstanding: nothing,
    });
    expect(totalOf(invoices, 'due')).toBe(contract + totalOf(invoices, 'vat'));
    expect(totalOf(invoices, 'paid') - totalOf(invoices, 'refunded')).toBe(totalOf(invoices, 'due'));
    expect(invoices.flatMap(({ vat, due, retention }) => [vat, due, retention]).join()).not.toContain('-');
    // With one rate throughout, the VAT is that of the whole contract, to half a cent for each invoice.
    if (acts.some(({ verb }) => verb === 'rate')) return;
    const exactVat = terms.reverseCharge ? 0 : (contract * firm.vatPct) / 100;
    expect(Math.abs(totalOf(invoices, 'vat') - exactVat)).toBeLessThanOrEqual(invoices.length / 2);
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true });
  expect(done).toEqual(new Set(VERBS));
});
