/** Storing an invoice with all that follows from it: its sums, its lines, its mark and the invoice that it corrects. */
import pick from 'lodash/pick.js';

import { INVOICE, INVOICE_RATES, invoiceSums, overdrawProblem, ratesOfRelease } from '#rules';

import { changeBooks } from '../books/change.js';
import { Refusal } from '../http/answers.js';
import { refuseIfReliedOn, refuseLinesOverCap } from './checks.js';
import { printedDetails } from './issued.js';
import { columnsFrom, lineChanges } from './lines.js';
import { rememberIfIssued, takeNumber } from './numbers.js';
import { creditedChange, markChange, paidAfter } from './settling.js';
import { withParsedParts } from './standing.js';

const billsNothing = (invoice) => invoice?.amount === 0 && invoice.status !== 'draft';

/** An edit that lowers an invoice lowers its recovery of the deposit with it, unless it names that too. */
function recoveryOf(invoice, values, standing) {
  if ('depositRecovered' in values) return invoice.depositRecovered;
  const { retention } = invoiceSums({ ...invoice, depositRecovered: 0 }, standing);
  return Math.min(invoice.depositRecovered, invoice.amount - retention);
}

async function reckoned(call, wanted, { values, stored, standing }) {
  await refuseLinesOverCap(call, wanted, stored, standing);
  const sums = invoiceSums({ ...wanted, depositRecovered: recoveryOf(wanted, values, standing) }, standing);
  const invoice = { ...wanted, ...sums, ...(wanted.kind === 'release' && ratesOfRelease(wanted, sums)) };
  const problem = overdrawProblem(invoice, standing);
  if (problem) throw new Refusal(problem.code, problem);
  return invoice;
}

/** Once it has left draft, an invoice keeps its figures until one of its own amounts or rates is changed. */
function needsReckoning({ values, lines, stored }) {
  if (lines || (stored.status === 'draft' && values.status)) return true;
  return ['amount', 'depositRecovered', ...INVOICE_RATES].some((column) => column in values);
}

function columnsOf(invoice, stored, standing) {
  const isDraft = invoice.status === 'draft';
  return {
    ...pick(invoice, INVOICE.columns),
    retentionParts: invoice.retentionParts.length > 0 ? JSON.stringify(invoice.retentionParts) : null,
    issuedAs: isDraft ? null : JSON.stringify(printedDetails(invoice, standing, stored?.issuedAs)),
  };
}

/** `values` are the columns that the request changes, `lines` its lines if it changes them, and `stored` its invoice. */
export async function saveInvoice(call, request) {
  const { values, lines, stored, standing } = request;
  const wanted = {
    ...(stored && withParsedParts(stored)),
    ...values,
    ...(lines && { lines, ...columnsFrom(lines) }),
  };
  const invoice = needsReckoning(request) ? await reckoned(call, wanted, request) : wanted;
  if (billsNothing(invoice) && !billsNothing(stored)) throw new Refusal('invoice_empty', { field: 'amount' });
  if (invoice.dueDate && invoice.dueDate < invoice.date)
    throw new Refusal('due_before_date', { field: 'dueDate' });
  if (stored) refuseIfReliedOn(invoice, stored, standing);

  const mark = markChange(call, invoice, stored);
  const columns = {
    ...columnsOf(invoice, stored, standing),
    ...(values.number && (await takeNumber(call, values.number, invoice.id))),
    ...(mark && paidAfter(invoice, mark)),
  };
  const following = [mark, standing.corrected && creditedChange(standing.corrected, invoice, stored)];
  const [saved] = await changeBooks(call, [
    { kind: INVOICE, before: stored, values: columns },
    ...lineChanges(call, { invoice, stored: stored?.lines, stages: standing.stages }),
    ...following.filter(Boolean),
  ]);
  await rememberIfIssued(call.db, saved);
}
