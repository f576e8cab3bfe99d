/**
 * The values of the invoice form: what it starts with, what they add up to, and what is sent. It bills one `stage`,
 * has `lines` for several, or takes a bare `amount`. Its values are as on the wire, and a standing is in cents.
 */
import pick from 'lodash/pick.js';
import {
  billingPosition,
  dueDateAfter,
  fieldRules,
  fromCents,
  INVOICE,
  invoiceSchema,
  invoiceSums,
  LIMITS,
  productionValue,
  ratesOfRelease,
  suggestedRecovery,
  sumOf,
  toCents,
  toRow,
  toWire,
  totalOfParts,
} from '#rules';

const { amount, id, list, optional, record } = fieldRules;

export const SCHEMAS = {
  stage: invoiceSchema.shape({ stageId: id(), amount: amount() }),
  // A line that is left blank bills nothing.
  lines: invoiceSchema.shape({
    lines: list(record({ stageId: id(), amount: optional(amount()) }), LIMITS.stagesPerProject),
  }),
  amount: invoiceSchema.shape({ amount: amount() }),
};

const RATE_FIELDS = {
  work: ['vatPct', 'reverseCharge', 'retentionPct', 'vatOnRetention'],
  deposit: ['vatPct', 'reverseCharge'],
};

export const unbilledOn = (stage) =>
  billingPosition({ ...stage, productionValue: productionValue(stage) }).unbilled;

/** The rates that the firm's and the project's terms give this kind today, of those that its form holds. */
export const ratesOn = (kind, { terms }) =>
  pick(toWire(INVOICE, terms, { role: 'manager' }), RATE_FIELDS[kind] ?? []);

export function layoutOf({ kind, isValuation, invoice }, { creditable }) {
  if (kind === 'credit') return creditable.lines.length > 0 ? 'lines' : 'amount';
  if (kind !== 'work') return 'amount';
  return isValuation || invoice?.lines.length > 1 ? 'lines' : 'stage';
}

/** A new valuation starts from each stage's unbilled work. Other lines are offered blank. */
function linesToOffer({ kind, invoice }, { stages, creditable }) {
  const own = new Map(invoice?.lines.map((line) => [line.stageId, line.amount]));
  const isCreditable = (stage) =>
    creditable.lines.some((line) => line.stageId === stage.id && line.amount > 0);
  const isOffered = kind === 'credit' ? isCreditable : (stage) => unbilledOn(stage) > 0;
  const suggested = (stage) => (invoice || kind === 'credit' ? null : fromCents(unbilledOn(stage)));
  return stages
    .filter((stage) => own.has(stage.id) || isOffered(stage))
    .map((stage) => ({ stageId: stage.id, amount: own.get(stage.id) ?? suggested(stage) }));
}

export function startingValues(subject, standing, today) {
  const { projectId, kind, creditsInvoiceId, invoice } = subject;
  const { stages, terms, retentionParts } = standing;
  const layout = layoutOf(subject, standing);
  const fresh = {
    projectId,
    kind,
    ...(creditsInvoiceId ? { creditsInvoiceId } : { dueDate: dueDateAfter(today, terms.paymentDays) }),
    ...(layout === 'stage' && { stageId: stages.length === 1 ? stages[0].id : null }),
    ...(layout !== 'lines' && {
      amount: kind === 'release' ? fromCents(totalOfParts(retentionParts)) : null,
    }),
    ...ratesOn(kind, standing),
    // Left as suggested, it follows the amount.
    ...(kind === 'work' && { depositRecovered: null }),
    // Left as suggested, the number is given by the server, so two managers never pick the same.
    number: null,
    date: today,
    status: layout === 'stage' ? 'draft' : 'sent',
  };
  const values = invoice ? pick(invoice, Object.keys(fresh)) : fresh;
  return layout === 'lines' ? { ...values, lines: linesToOffer(subject, standing) } : values;
}

/** Text that cannot be read yet counts as nothing. */
const readable = (value) => (value?.typed === undefined ? (value ?? 0) : 0);

/** The invoice that these values make, in cents and with its sums. With `suggestsRecovery` it recovers its share. */
export function previewOf(values, standing, { suggestsRecovery }) {
  const figures = Object.entries(pick(values, 'amount', 'depositRecovered', ...RATE_FIELDS.work));
  const invoice = {
    ...standing.terms,
    kind: values.kind,
    creditedKind: standing.creditable?.kind,
    depositRecovered: 0,
    ...toRow(INVOICE, Object.fromEntries(figures.map(([name, value]) => [name, readable(value)]))),
    ...(values.lines && { amount: sumOf(values.lines, (line) => toCents(readable(line.amount))) }),
  };
  if (suggestsRecovery)
    invoice.depositRecovered = suggestedRecovery({ ...invoice, ...invoiceSums(invoice, standing) }, standing);
  const sums = invoiceSums(invoice, standing);
  return { ...invoice, ...sums, ...(invoice.kind === 'release' && ratesOfRelease(invoice, sums)) };
}

/** Lines that bill nothing are left out, but for one if there is no other. */
export function linesToSend(lines) {
  const priced = lines.filter((line) => toCents(line.amount ?? 0) > 0);
  return priced.length > 0 ? priced : lines.slice(0, 1).map((line) => ({ ...line, amount: '0.00' }));
}
