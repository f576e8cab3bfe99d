/**
 * From an invoice's net amount to what is due. Amounts are cents, and rates hundredths of a percent.
 *
 * An invoice is reckoned against its project's `standing`, which leaves out the invoice itself:
 *   retentionParts   the retention that is held
 *   depositHeld      the deposits that are not yet recovered
 *   creditable       for a credit note, what `leftToCredit` gives
 */
import { fromCents, scaleHalfUp, sumOf } from './exact.js';
import { firstOfParts, mergedParts, negatedParts, totalOfParts, vatOfParts } from './retention.js';

export const NO_SUMS = { retention: 0, depositRecovered: 0, vat: 0, retentionParts: [] };

/** A credit note's figures are stored positive, and count against the invoice that it corrects. */
export const invoiceSign = ({ kind }) => (kind === 'credit' ? -1 : 1);

/** What it is about: work, a deposit or a release. A credit note is about what it corrects. */
export const subjectOf = ({ kind, creditedKind }) => creditedKind ?? kind;

const atRate = (cents, hundredths) => scaleHalfUp(cents, hundredths, 10_000);
const vatRateOf = (invoice) => (invoice.reverseCharge ? 0 : invoice.vatHundredths);
const putOffRateOf = (invoice) => (invoice.vatOnRetention ? 0 : vatRateOf(invoice));

export const vatBaseOf = ({ amount, retention, depositRecovered, vatOnRetention }) =>
  amount - depositRecovered - (vatOnRetention ? 0 : retention);

function sumsAtOwnRates(invoice, { retention, depositRecovered }) {
  return {
    retention,
    depositRecovered,
    vat: atRate(vatBaseOf({ ...invoice, retention, depositRecovered }), vatRateOf(invoice)),
    retentionParts: mergedParts([{ vatHundredths: putOffRateOf(invoice), amount: retention }]),
  };
}

function releaseSums({ amount }, heldParts) {
  const retentionParts = firstOfParts(heldParts, amount);
  return { ...NO_SUMS, vat: vatOfParts(retentionParts), retentionParts };
}

/** Retention that has been released meanwhile is credited as money, and with it the VAT that the release bore. */
function creditedWorkSums(credit, { creditable: left, retentionParts }) {
  const { amount, retentionHundredths } = credit;
  const rest = Math.max(0, left.amount - amount);
  // What stays of the invoice must still cover the deposit that it recovered. The remainder is held again.
  const uncovered = Math.min(amount, left.depositRecovered - (rest - atRate(rest, retentionHundredths)));
  const held = totalOfParts(retentionParts.filter((part) => part.vatHundredths === putOffRateOf(credit)));
  const share = rest > 0 ? atRate(amount, retentionHundredths) : left.retention;
  return sumsAtOwnRates(credit, {
    retention: Math.max(0, Math.min(share, left.retention, held, amount - Math.max(0, uncovered))),
    depositRecovered: Math.max(credit.depositRecovered, uncovered),
  });
}

/** The last credit note on an invoice takes what rounding has left, so that together they reverse it to the cent. */
function creditSums(credit, standing) {
  const left = standing.creditable;
  const sums =
    left.kind === 'release' ? releaseSums(credit, left.retentionParts) : creditedWorkSums(credit, standing);
  const vatLeft = Math.max(0, left.vat + atRate(left.retention - sums.retention, putOffRateOf(credit)));
  return { ...sums, vat: credit.amount === left.amount ? vatLeft : Math.min(sums.vat, vatLeft) };
}

const SUMS = {
  work: (invoice) =>
    sumsAtOwnRates(invoice, { ...invoice, retention: atRate(invoice.amount, invoice.retentionHundredths) }),
  deposit: (invoice) => sumsAtOwnRates(invoice, NO_SUMS),
  release: (invoice, standing) => releaseSums(invoice, standing.retentionParts),
  credit: creditSums,
};

/** `{ retention, depositRecovered, vat, due }`, and the `retentionParts` that it holds back or gives up. */
export function invoiceSums(invoice, standing) {
  const sums = SUMS[invoice.kind](invoice, standing);
  return { ...sums, due: invoice.amount - sums.retention - sums.depositRecovered + sums.vat };
}

/** What is left of an invoice after these credit notes. Each has its `lines`. */
export function leftToCredit(invoice, credits) {
  const left = (figure) => invoice[figure] - sumOf(credits, (credit) => credit[figure]);
  const creditedLines = credits.flatMap((credit) => credit.lines);
  const creditedOn = (stageId) =>
    sumOf(creditedLines, (line) => (line.stageId === stageId ? line.amount : 0));
  return {
    kind: invoice.kind,
    amount: left('amount'),
    retention: left('retention'),
    depositRecovered: left('depositRecovered'),
    vat: left('vat'),
    retentionParts: mergedParts([
      ...invoice.retentionParts,
      ...negatedParts(credits.flatMap((credit) => credit.retentionParts)),
    ]),
    lines: invoice.lines.map(({ stageId, amount }) => ({ stageId, amount: amount - creditedOn(stageId) })),
  };
}

/** The parts by which an invoice that has left draft moves the retention held. */
export function retentionMovedBy(invoice) {
  const addsTo = (subjectOf(invoice) === 'release' ? -1 : 1) * invoiceSign(invoice) > 0;
  return addsTo ? invoice.retentionParts : negatedParts(invoice.retentionParts);
}

/** The same for the deposits held. */
export const depositMovedBy = (invoice) =>
  invoiceSign(invoice) * (subjectOf(invoice) === 'deposit' ? invoice.amount : 0 - invoice.depositRecovered);

/** How much of the deposits an invoice with these sums can recover, or a credit note give back. */
export function mostRecoverable({ kind, amount, retention }, { depositHeld, creditable }) {
  return Math.max(
    0,
    Math.min(amount - retention, kind === 'credit' ? creditable.depositRecovered : depositHeld),
  );
}

/** Deposits are recovered in step with the billing, so that the invoice that ends the contract recovers the last. */
export function suggestedRecovery(invoice, standing) {
  const leftToBill = sumOf(standing.stages, (stage) => Math.max(0, stage.contractValue - stage.billed));
  const inStep = scaleHalfUp(standing.depositHeld, invoice.amount, Math.max(leftToBill, invoice.amount, 1));
  return Math.max(0, Math.min(inStep, mostRecoverable(invoice, standing)));
}

const over = (amount, max, field, code) =>
  amount > Math.max(0, max) ? { field, code, details: { max: fromCents(Math.max(0, max)) } } : null;

export const creditCapProblem = (amount, max) => over(amount, max, 'amount', 'credit_over_invoice');

/** The `{ field, code, details }` of an invoice, with its sums, that takes more than there is. Its lines are apart. */
export function overdrawProblem(invoice, standing) {
  const { kind, amount, depositRecovered } = invoice;
  if (kind === 'release')
    return over(amount, totalOfParts(standing.retentionParts), 'amount', 'release_over_held');
  return (
    (kind === 'credit' ? creditCapProblem(amount, standing.creditable.amount) : null) ??
    (kind === 'credit' && subjectOf(invoice) === 'deposit'
      ? over(amount, standing.depositHeld, 'amount', 'credit_over_deposit')
      : null) ??
    over(depositRecovered, mostRecoverable(invoice, standing), 'depositRecovered', 'recovery_too_large')
  );
}

/** The columns that hold an invoice's rates. They come from the firm's and the project's terms unless it names them. */
export const INVOICE_RATES = ['vatHundredths', 'reverseCharge', 'retentionHundredths', 'vatOnRetention'];

/** The rates that an invoice of this kind cannot choose. */
export const ratesFixedBy = (kind) => ({ work: [], deposit: ['retentionHundredths'] })[kind] ?? INVOICE_RATES;

/** A release has the rate that its retention put off, and of several the highest. */
export function ratesOfRelease({ reverseCharge }, { retentionParts }) {
  const vatHundredths = Math.max(0, ...retentionParts.map((part) => part.vatHundredths));
  return { vatHundredths, reverseCharge: vatHundredths > 0 ? 0 : reverseCharge };
}
