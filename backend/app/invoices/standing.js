/** What an invoice is reckoned against and capped by, leaving out the invoice itself. The form reads the same. */
import pick from 'lodash/pick.js';

import { INVOICE, INVOICE_RATES, leftToCredit, mergedParts, retentionMovedBy } from '#rules';

import { findProject } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { findOfKind } from '../books/records.js';
import { projectWithTotals, stagesWithTotals } from '../books/totals.js';
import { prepared } from '../database/queries.js';
import { together } from '../database/together.js';
import { Refusal } from '../http/answers.js';
import { linesByInvoice, readInvoice } from './reads.js';

export const withParsedParts = (row) => ({ ...row, retentionParts: JSON.parse(row.retentionParts) ?? [] });

const selectRetaining = prepared((db, $) =>
  db
    .selectFrom('invoices')
    .select(['id', 'kind', 'creditedKind', 'retentionParts'])
    .where('projectId', '=', $.id)
    .where('retentionParts', 'is not', null)
    .where('status', '!=', 'draft')
    .orderBy('createdAt')
    .orderBy('id'),
);

async function retentionHeld(db, projectId, ownId) {
  const others = (await selectRetaining(db, { id: projectId })).filter(({ id }) => id !== ownId);
  return mergedParts(others.flatMap((row) => retentionMovedBy(withParsedParts(row))));
}

async function findCreditable(call, { projectId, creditsInvoiceId }) {
  const field = 'creditsInvoiceId';
  const invoice = await findOfKind(call, INVOICE, creditsInvoiceId, field);
  if (invoice.projectId !== projectId || invoice.kind === 'credit')
    throw new Refusal('unknown_invoice', { field });
  if (invoice.status === 'draft') throw new Refusal('invoice_not_sent', { field });
  return readInvoice(call, invoice.id);
}

async function leftOf(db, corrected, ownId) {
  const notes = corrected.creditNotes.filter(({ id, status }) => id !== ownId && status !== 'draft');
  const linesOf = await linesByInvoice(
    db,
    notes.map(({ id }) => id),
  );
  const credits = notes.map((note) => ({ ...withParsedParts(note), lines: linesOf(note.id) }));
  return leftToCredit(withParsedParts(corrected), credits);
}

/** `stored` is the invoice as `readInvoice` gives it, unless it is new. A credit note's terms are its invoice's. */
export async function standingFor(call, wanted, stored) {
  const { db, member } = call;
  const { id } = await findProject(call, wanted.projectId, 'projectId');
  const [company, project, stages, retentionParts] = await together(
    db,
    () => rowById(db, 'companies', member.companyId),
    () => projectWithTotals(db, id),
    () => stagesWithTotals(db, id),
    () => retentionHeld(db, id, stored?.id),
  );
  const ownBilled = new Map(stored?.lines.map((line) => [line.stageId, line.billed]));
  const corrected = wanted.creditsInvoiceId ? await findCreditable(call, wanted) : null;

  return {
    company,
    project,
    corrected,
    terms: corrected
      ? { ...pick(corrected, INVOICE_RATES), paymentDays: null }
      : pick({ ...company, ...project }, [...INVOICE_RATES, 'paymentDays']),
    stages: stages.map((stage) => ({ ...stage, billed: stage.billed - (ownBilled.get(stage.id) ?? 0) })),
    retentionParts,
    depositHeld: project.depositHeld - (stored ? INVOICE.share(stored).deposit : 0),
    creditable: corrected && (await leftOf(db, corrected, stored?.id)),
  };
}

export async function readStanding(call) {
  const { invoiceId, ...wanted } = call.query;
  const stored = invoiceId ? await readInvoice(call, invoiceId) : undefined;
  return standingFor(call, stored ?? wanted, stored);
}
