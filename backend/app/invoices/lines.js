/** An invoice's lines. A request gives them as `lines`, or its only one as `stageId` and `amount`. */
import isEqual from 'lodash/isEqual.js';

import { fromCents, INVOICE_LINE, invoiceSign, LIMITS, subjectOf, sumOf, toRow } from '#rules';

import { newRecord } from '../access/records.js';
import { Refusal } from '../http/answers.js';

const figuresOf = (lines) => lines.map(({ stageId, amount }) => [stageId, amount]);

function given(value, field) {
  if (value === null || value === undefined) throw new Refusal('required', { field });
  return value;
}

/** Each remembers where the request had it, so that a refusal can point there. Lines of 0.00 are left out. */
function listed(lines) {
  const all = lines.map((line, index) => ({ ...toRow(INVOICE_LINE, line), path: `lines[${index}].` }));
  const priced = all.filter(({ amount }) => amount > 0);
  return priced.length > 0 ? priced : all.slice(0, 1);
}

/**
 * The lines that a request wants, or nothing if it leaves the `stored` ones as they are. `invoice` has the request's
 * other fields laid over it, and `fallback` is the lines whose one stage a bare amount is for.
 */
export function linesWanted(invoice, { lines, stored, fallback = [] }) {
  if (subjectOf(invoice) !== 'work') {
    given(invoice.amount, 'amount');
    return stored ? undefined : [];
  }
  if (lines?.length > 0 && !isEqual(figuresOf(listed(lines)), figuresOf(stored?.lines ?? [])))
    return listed(lines);
  if (stored && lines?.length === 0) throw new Refusal('required', { field: 'lines' });
  if (stored && invoice.stageId === stored.stageId && invoice.amount === stored.amount) return undefined;
  if (stored?.lines.length > 1) throw new Refusal('invoice_has_lines', { field: 'amount' });
  const stageId = invoice.stageId ?? (fallback.length === 1 ? fallback[0].stageId : null);
  return [{ stageId: given(stageId, 'stageId'), amount: given(invoice.amount, 'amount') }];
}

/** The invoice's own columns that follow from its lines. */
export function columnsFrom(lines) {
  if (lines.length === 0) return { stageId: null };
  const amount = sumOf(lines, (line) => line.amount);
  if (amount > LIMITS.amountCents)
    throw new Refusal('amount_too_large', {
      field: 'lines',
      details: { max: fromCents(LIMITS.amountCents) },
    });
  return { amount, stageId: lines.length === 1 ? lines[0].stageId : null };
}

/** What a line of this invoice adds to its stage's billed total. */
export const billedBy = (invoice, line) =>
  invoice.status === 'draft' ? 0 : invoiceSign(invoice) * line.amount;

/** The changes that take the `stored` lines to those of `invoice`, or with no invoice remove them. */
export function lineChanges(call, { invoice, stored = [], stages }) {
  const lines = invoice?.lines ?? [];
  const storedOn = new Map(stored.map((line) => [line.stageId, line]));
  const stageOf = new Map(stages.map((stage) => [stage.id, stage]));
  // An only line is logged as the invoice's own stage and amount.
  const isUnlisted = lines.length <= 1 && stored.length <= 1;
  const changeOn = (stageId, values) => ({
    kind: INVOICE_LINE,
    stage: stageOf.get(stageId),
    before: storedOn.get(stageId),
    values,
    isUnlisted,
  });

  const wanted = lines.map(({ stageId, amount }, position) =>
    changeOn(stageId, {
      ...(!storedOn.has(stageId) && newRecord(call)),
      invoiceId: invoice.id,
      projectId: invoice.projectId,
      date: invoice.date,
      stageId,
      position,
      amount,
      billed: billedBy(invoice, { amount }),
    }),
  );
  const removed = stored.filter(({ stageId }) => !lines.some((line) => line.stageId === stageId));
  return [...removed.map(({ stageId }) => changeOn(stageId)), ...wanted];
}
