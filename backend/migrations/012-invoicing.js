/** Terms, invoices with lines, VAT and retention, payments, and the due dates of suppliers' bills. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { insertRows } from '../app/database/queries.js';
import { addColumns, addIndexes, createTable, NEWEST_FIRST, OWNED } from '../app/database/schema.js';

const BATCH_ROWS = 5000;
const BLANK = "text default ''";
const NONE = 'integer default 0';
const NO_CENTS = 'bigint default 0';
const OF_PROJECT = { ...OWNED, projectId: 'key', date: 'key', amount: 'bigint' };
const PARENTS = { projectId: 'projects', invoiceId: 'invoices' };

const TABLES = {
  invoices: {
    columns: {
      ...OF_PROJECT,
      kind: "text default 'work'",
      creditsInvoiceId: 'key?',
      creditedKind: 'text?',
      stageId: 'key?',
      number: 'text',
      numberKey: 'key',
      status: 'text',
      dueDate: 'key?',
      vatHundredths: NONE,
      reverseCharge: NONE,
      retentionHundredths: NONE,
      vatOnRetention: NONE,
      retention: NO_CENTS,
      retentionParts: 'text?',
      depositRecovered: NO_CENTS,
      vat: NO_CENTS,
      due: 'bigint',
      paid: 'bigint',
      refunded: NO_CENTS,
      credited: NO_CENTS,
      outstanding: 'bigint',
      overpaid: NO_CENTS,
      owedOn: 'key?',
      issuedAs: 'text?',
    },
    parents: { projectId: 'projects' },
    unique: [['companyId', 'numberKey']],
    indexes: [
      ['companyId', ...NEWEST_FIRST],
      ['companyId', 'createdAt'],
      ['projectId', ...NEWEST_FIRST],
      ['stageId'],
    ],
    sparseIndexes: {
      creditsInvoiceId: ['creditsInvoiceId'],
      retentionParts: ['projectId', 'createdAt', 'id'],
      owedOn: ['companyId', 'owedOn', 'id'],
    },
  },
  invoiceLines: {
    columns: { ...OF_PROJECT, invoiceId: 'key', stageId: 'key', position: 'integer', billed: 'bigint' },
    parents: PARENTS,
    indexes: [['invoiceId'], ['stageId'], ['projectId']],
  },
  payments: {
    columns: { ...OF_PROJECT, invoiceId: 'key', isRefund: 'integer', isMark: 'integer' },
    parents: PARENTS,
    indexes: [['invoiceId'], ['companyId', ...NEWEST_FIRST], ['projectId', ...NEWEST_FIRST]],
  },
};

/** What its PDF printed until now. How far the stage had come on that day was never stored. */
const issuedAs = ({ stageId, firmName, projectName, siteAddress, client, stageName }) =>
  JSON.stringify({
    firm: { name: firmName, address: '', taxNumber: '', bankDetails: '', vatName: '' },
    project: { name: projectName, siteAddress, client, clientAddress: '', clientTaxNumber: '' },
    stages: { [stageId]: { name: stageName } },
  });

/** The day on which an invoice was paid was never stored either, so its payment takes the invoice's date. */
function rowsFor(former) {
  const { id, companyId, createdBy, createdAt, projectId, stageId, date, amount, status } = former;
  const common = { companyId, createdBy, createdAt, projectId, date, amount };
  const part = () => ({ ...common, id: randomUUID(), invoiceId: id });
  const [paid, outstanding] = ['paid', 'sent'].map((each) => (status === each ? amount : 0));
  const invoice = {
    ...common,
    id,
    stageId,
    number: former.number,
    numberKey: former.numberKey,
    status,
    due: amount,
    paid,
    outstanding,
    owedOn: outstanding > 0 ? date : null,
    issuedAs: status === 'draft' ? null : issuedAs(former),
  };
  return {
    invoices: [invoice],
    invoiceLines: [{ ...part(), stageId, position: 0, billed: status === 'draft' ? 0 : amount }],
    payments: paid > 0 ? [{ ...part(), isRefund: 0, isMark: 1 }] : [],
  };
}

/** SQLite cannot let a column be null afterwards, so the table is made anew. No total moves. */
async function rebuildInvoices(db, report) {
  await sql`
    create table former as
    select invoices.*, companies.name as "firmName", projects.name as "projectName", "siteAddress", client,
      stages.name as "stageName"
    from invoices
    join companies on companies.id = invoices."companyId"
    join projects on projects.id = invoices."projectId"
    left join stages on stages.id = invoices."stageId"`.execute(db);
  await db.schema.dropTable('invoices').execute();
  for (const [name, table] of Object.entries(TABLES)) await createTable(db, name, table);

  const batch = db.selectFrom('former').selectAll().orderBy('id').limit(BATCH_ROWS);
  let done = 0;
  for (let rows = await batch.execute(); rows.length > 0;) {
    const made = rows.map(rowsFor);
    for (const name of Object.keys(TABLES))
      await insertRows(
        db,
        name,
        made.flatMap((each) => each[name]),
      );
    done += rows.length;
    report(`${done} invoices`);
    rows = await batch.where('id', '>', rows.at(-1).id).execute();
  }
  await db.schema.dropTable('former').execute();
}

export async function up(db, { report }) {
  await addColumns(db, 'companies', {
    address: BLANK,
    taxNumber: BLANK,
    bankDetails: BLANK,
    vatHundredths: NONE,
    vatName: BLANK,
    vatOnRetention: NONE,
    paymentDays: 'integer?',
  });
  await addColumns(db, 'projects', {
    clientAddress: BLANK,
    clientTaxNumber: BLANK,
    retentionHundredths: NONE,
    reverseCharge: NONE,
  });
  await addColumns(db, 'costs', { dueDate: 'key?', paidOn: 'key?', payableOn: 'key?' });
  await addIndexes(db, 'costs', { sparseIndexes: { payableOn: ['companyId', 'payableOn', 'id'] } });
  await addColumns(db, 'totals', { retention: NO_CENTS, deposit: NO_CENTS, payable: NO_CENTS });
  await rebuildInvoices(db, report);
}
