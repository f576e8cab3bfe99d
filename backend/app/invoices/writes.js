/** Creating, editing and deleting invoices. A finalized stage can still be invoiced. */
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import {
  daysBetween,
  dueDateAfter,
  INVOICE,
  INVOICE_RATES,
  invoiceChangesSchema,
  PAYMENT,
  ratesFixedBy,
  takesStatusBack,
} from '#rules';

import { newRecord, refuseProjectChange } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, refuseUnlessAuthor, valuesOf } from '../books/records.js';
import { changesFrom } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { refuseIfReliedOn } from './checks.js';
import { lineChanges, linesWanted } from './lines.js';
import { suggestNumber } from './numbers.js';
import { readInvoice } from './reads.js';
import { saveInvoice } from './saving.js';
import { creditedChange } from './settling.js';
import { standingFor } from './standing.js';

/** The columns that a request sets. A number or a rate that is null is left to the server. */
function valuesFor({ kind }, fields) {
  const values = valuesOf(INVOICE, fields);
  const unset = ['number', ...INVOICE_RATES].filter((column) => values[column] === null);
  // Nobody pays a credit note, so it has no due date and is only ever a draft or sent.
  if (kind === 'credit' && values.status === 'paid') values.status = 'sent';
  return omit(values, [...unset, ...ratesFixedBy(kind), ...(kind === 'credit' ? ['dueDate'] : [])]);
}

async function create(call) {
  const { id, kind, creditsInvoiceId, lines } = call.body;
  if ((kind === 'credit') !== Boolean(creditsInvoiceId))
    throw new Refusal(creditsInvoiceId ? 'invalid' : 'required', { field: 'creditsInvoiceId' });
  const asked = valuesFor({ kind }, call.body);
  const standing = await standingFor(call, asked);
  const { terms, corrected } = standing;
  const values = {
    ...newRecord(call, id),
    ...pick(terms, INVOICE_RATES),
    ...(['deposit', 'release'].includes(kind) && { retentionHundredths: 0 }),
    dueDate: dueDateAfter(asked.date, terms.paymentDays),
    creditedKind: corrected?.kind ?? null,
    paid: 0,
    refunded: 0,
    credited: 0,
    ...asked,
    number: asked.number ?? (await suggestNumber(call, asked.date)),
  };
  await saveInvoice(call, {
    values,
    standing,
    lines: linesWanted(values, { lines, fallback: corrected?.lines }),
  });
  return readInvoice(call, values.id);
}

export const createInvoice = (call) => createOfKind(call, INVOICE, { create, read: readInvoice });

/** Any manager may mark it sent or paid. One with payments or credit notes takes only that and a new due date. */
function refuseUnlessAllowed(call, stored, values, lines) {
  const { status = stored.status, ...edited } = values;
  if (lines || Object.keys(edited).length > 0 || takesStatusBack(stored.status, status))
    refuseUnlessAuthor(call, stored);
  refuseProjectChange(stored, values);
  const fixed = ['kind', 'creditsInvoiceId'].find((field) => field in values);
  if (fixed) throw new Refusal('invoice_kind_fixed', { field: fixed });
  const isCorrection = lines || status === 'draft' || Object.keys(edited).some((name) => name !== 'dueDate');
  if (stored.isLocked && isCorrection) throw new Refusal('invoice_locked');
}

async function change(call, fields) {
  const stored = await readInvoice(call, call.params.id);
  const values = changesFrom(stored, valuesFor(stored, fields));
  const lines = linesWanted({ ...stored, ...values }, { lines: fields.lines, stored });
  refuseUnlessAllowed(call, stored, values, lines);
  // The client keeps as many days to pay, unless the edit comes from a form that showed both dates.
  if (values.date && stored.dueDate && fields.dueDate === undefined && !call.body.before)
    values.dueDate = dueDateAfter(values.date, daysBetween(stored.date, stored.dueDate));
  const standing = await standingFor(call, stored, stored);
  await saveInvoice(call, {
    values: stored.lines.length ? values : omit(values, 'stageId'),
    lines,
    stored,
    standing,
  });
}

export const changeInvoice = (call) =>
  editOnce(call, INVOICE, { schema: invoiceChangesSchema, change, read: readInvoice });

export async function deleteInvoice(call) {
  const stored = await readInvoice(call, call.params.id);
  refuseUnlessAuthor(call, stored);
  if (stored.isLocked) throw new Refusal('invoice_locked');
  const standing = await standingFor(call, stored, stored);
  refuseIfReliedOn(undefined, stored, standing);
  await changeBooks(call, [
    { kind: INVOICE, before: stored },
    ...lineChanges(call, { stored: stored.lines, stages: standing.stages }),
    ...stored.payments.map((before) => ({ kind: PAYMENT, before, isUnlisted: true })),
    ...(standing.corrected ? [creditedChange(standing.corrected, undefined, stored)] : []),
  ]);
}
