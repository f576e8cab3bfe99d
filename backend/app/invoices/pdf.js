/** An invoice as a file to send to the client. */
import { rowById } from '../access/records.js';
import { inSnapshot } from '../database/transactions.js';
import { printedDetails } from './issued.js';
import { readInvoice } from './reads.js';
import { standingFor, withParsedParts } from './standing.js';

async function factsOf(call) {
  const { db, member, params, query } = call;
  const invoice = await readInvoice(call, params.id);
  const standing = await standingFor(call, invoice, invoice);
  return {
    invoice: withParsedParts(invoice),
    details: printedDetails(invoice, standing, invoice.issuedAs),
    currency: standing.company.currency,
    locale: query.locale ?? (await rowById(db, 'users', member.userId)).language,
  };
}

export async function invoicePdf(call) {
  const facts = await inSnapshot(call.db, (db) => factsOf({ ...call, db }));
  // pdfkit is large, and many a server never prints an invoice.
  const { drawInvoice } = await import('./pdfPage.js');
  const bytes = await drawInvoice(facts);
  // The number is a user's text, so only its plain characters go into a header.
  const name = facts.invoice.number.replace(/[^\w-]+/g, '-');
  call.reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="invoice-${name}.pdf"`);
  return bytes;
}
