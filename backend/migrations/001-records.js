/**
 * The first tables, parents before their children. Amounts are cents, days and instants are ISO text, and
 * flags are 0 or 1. A type that ends in `?` may be null.
 */
import { sql } from 'kysely';

import { isPostgres } from '../app/database/queries.js';

const owned = { id: 'key', companyId: 'key', createdBy: 'key', createdAt: 'key' };
const budgeted = { contractValue: 'bigint', budget: 'bigint', alertLevel: 'integer', alertAt: 'key?' };
const newestFirst = ['date', 'createdAt', 'id'];

const TABLES = {
  users: {
    // A deleted account keeps its row with no email, so that its records keep their author's name.
    columns: {
      id: 'key',
      email: 'key?',
      displayName: 'text',
      language: 'text',
      passwordHash: 'text?',
      pushToken: 'text?',
      emailProvenAt: 'key?',
      createdAt: 'key',
    },
    unique: [['email']],
  },
  // The id is the hash of the token.
  sessions: {
    columns: { id: 'key', userId: 'key', createdAt: 'key' },
    parents: { userId: 'users' },
    indexes: [['userId']],
  },
  emailCodes: {
    columns: { email: 'key', codeHash: 'text', tries: 'integer', expiresAt: 'key' },
    key: ['email'],
  },
  guesses: { columns: { id: 'key', count: 'integer', resetAt: 'key' }, indexes: [['resetAt']] },
  companies: {
    columns: {
      id: 'key',
      name: 'text',
      currency: 'text',
      currencyLocked: 'integer',
      taxHundredths: 'integer',
      ownerId: 'key',
      createdAt: 'key',
    },
  },
  memberships: {
    columns: { id: 'key', companyId: 'key', userId: 'key', role: 'text', joinedAt: 'key' },
    parents: { companyId: 'companies', userId: 'users' },
    unique: [['userId']],
    indexes: [['companyId', 'joinedAt', 'id']],
  },
  invites: {
    columns: { ...owned, email: 'text', role: 'text', code: 'key', status: 'text', expiresAt: 'key' },
    parents: { companyId: 'companies' },
    unique: [['code']],
    indexes: [['companyId', 'createdAt', 'id']],
  },
  projects: {
    columns: {
      ...owned,
      ...budgeted,
      name: 'text',
      client: 'text',
      siteAddress: 'text',
      startDate: 'key',
      plannedEnd: 'key?',
      status: 'text',
      lastReportDate: 'key?',
    },
    parents: { companyId: 'companies' },
    indexes: [['companyId', 'createdAt', 'id']],
  },
  assignments: {
    columns: { projectId: 'key', userId: 'key' },
    key: ['projectId', 'userId'],
    parents: { projectId: 'projects' },
    indexes: [['userId']],
  },
  stages: {
    columns: {
      ...owned,
      ...budgeted,
      projectId: 'key',
      name: 'text',
      order: 'integer',
      progressPct: 'integer',
      progressDate: 'key?',
      status: 'text',
      finalizedAt: 'key?',
      finalizedBy: 'key?',
    },
    parents: { projectId: 'projects' },
    indexes: [['companyId', 'projectId', 'order', 'createdAt', 'id'], ['projectId']],
  },
  reports: {
    columns: {
      ...owned,
      projectId: 'key',
      date: 'key',
      notes: 'text',
      weather: 'text?',
      lat: 'double precision?',
      lng: 'double precision?',
      gpsAccuracyM: 'double precision?',
      notices: 'text',
      revision: 'integer',
    },
    parents: { projectId: 'projects' },
    indexes: [
      ['companyId', ...newestFirst],
      ['projectId', ...newestFirst],
    ],
  },
  // The id is the report's, or that of the finalizing. `production` is what the entry adds to the one before.
  progress: {
    columns: {
      stageId: 'key',
      date: 'key',
      createdAt: 'key',
      id: 'key',
      reportId: 'key?',
      lineId: 'key?',
      newPct: 'integer',
      fromPct: 'integer',
      production: 'bigint',
    },
    key: ['stageId', ...newestFirst],
    parents: { stageId: 'stages' },
    indexes: [['reportId']],
  },
  // The id is also that of the file, once the report's author has uploaded it.
  photos: {
    columns: { reportId: 'key', id: 'key', position: 'integer', width: 'integer?', height: 'integer?' },
    key: ['reportId', 'id'],
    parents: { reportId: 'reports' },
    indexes: [['id']],
  },
  media: {
    columns: { ...owned, storageKey: 'key', fileName: 'text', contentType: 'text', bytes: 'integer' },
    parents: { companyId: 'companies' },
    unique: [['storageKey']],
    indexes: [['companyId']],
  },
  // Expenses, timesheets and reports' cost lines. `counted` is what a row adds to the totals.
  costs: {
    columns: {
      ...owned,
      projectId: 'key',
      stageId: 'key?',
      kind: 'text',
      category: 'key',
      date: 'key',
      amount: 'bigint',
      counted: 'bigint',
      isRefund: 'integer',
      description: 'text?',
      supplier: 'text?',
      invoiceNo: 'text?',
      workerName: 'text?',
      hoursTenThousandths: 'integer?',
      hourlyRate: 'bigint?',
      taxHundredths: 'integer?',
      reportId: 'key?',
      position: 'integer?',
      expenseId: 'key?',
      nameKey: 'key?',
      invoiceKey: 'key?',
      searchText: 'text',
    },
    parents: { projectId: 'projects' },
    indexes: [
      ['companyId', ...newestFirst],
      ['projectId', ...newestFirst],
      ['stageId', ...newestFirst],
      ['projectId', 'category', ...newestFirst],
    ],
    sparseIndexes: {
      reportId: ['reportId'],
      nameKey: ['companyId', 'kind', 'nameKey', 'date', 'createdAt'],
      invoiceKey: ['companyId', 'invoiceKey'],
    },
  },
  attachments: {
    columns: { expenseId: 'key', mediaId: 'key', position: 'integer' },
    key: ['expenseId', 'mediaId'],
    parents: { expenseId: 'costs' },
    indexes: [['mediaId']],
  },
  invoices: {
    columns: {
      ...owned,
      projectId: 'key',
      stageId: 'key',
      number: 'text',
      numberKey: 'key',
      date: 'key',
      amount: 'bigint',
      status: 'text',
    },
    parents: { projectId: 'projects' },
    unique: [['companyId', 'numberKey']],
    indexes: [
      ['companyId', ...newestFirst],
      ['companyId', 'createdAt'],
      ['projectId', ...newestFirst],
      ['stageId'],
    ],
  },
  // The scope is a company, a project or a stage. The span is all, month or day.
  totals: {
    columns: {
      scopeId: 'key',
      span: 'key',
      period: 'key',
      production: 'bigint',
      expenses: 'bigint',
      material: 'bigint',
      labour: 'bigint',
      supplier_invoice: 'bigint',
      other: 'bigint',
      site: 'bigint',
      timesheets: 'bigint',
      billed: 'bigint',
      unpaid: 'bigint',
    },
    key: ['scopeId', 'span', 'period'],
  },
  notifications: {
    columns: {
      id: 'key',
      companyId: 'key',
      recipientId: 'key',
      type: 'text',
      targetId: 'key',
      projectId: 'key?',
      facts: 'text',
      readAt: 'key?',
      createdAt: 'key',
    },
    parents: { companyId: 'companies' },
    indexes: [
      ['recipientId', 'createdAt', 'id'],
      ['recipientId', 'readAt'],
    ],
  },
  auditLog: {
    columns: {
      ...owned,
      projectId: 'key',
      action: 'text',
      recordType: 'text',
      recordId: 'key',
      facts: 'text',
    },
    parents: { companyId: 'companies' },
    indexes: [
      ['companyId', 'createdAt', 'id'],
      ['projectId', 'createdAt', 'id'],
    ],
  },
  // Ids that must stay deleted. `arrived` is 0 for a report that was deleted before it came.
  deletions: {
    columns: { id: 'key', createdBy: 'key', companyId: 'key', arrived: 'integer' },
    key: ['id', 'createdBy'],
    parents: { companyId: 'companies' },
  },
};

function createTable(db, name, { columns, key = ['id'], parents = {} }) {
  // Keys are text that must sort byte by byte, whatever the language of the PostgreSQL cluster.
  const keyType = isPostgres(db) ? 'text collate "C"' : 'text';
  let table = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key);
  for (const [column, declared] of Object.entries(columns)) {
    const type = declared.replace('?', '');
    table = table.addColumn(column, sql.raw(type === 'key' ? keyType : type), (bare) => {
      const definition = declared.endsWith('?') ? bare : bare.notNull();
      return parents[column]
        ? definition.references(`${parents[column]}.id`).onDelete('cascade')
        : definition;
    });
  }
  const isClustered = key.length > 1 && !isPostgres(db);
  return (isClustered ? table.modifyEnd(sql`without rowid`) : table).execute();
}

export async function up(db) {
  for (const [name, table] of Object.entries(TABLES)) {
    await createTable(db, name, table);
    const index = (columns) =>
      db.schema
        .createIndex([name, ...columns].join('_'))
        .on(name)
        .columns(columns);
    for (const columns of table.unique ?? []) await index(columns).unique().execute();
    for (const columns of table.indexes ?? []) await index(columns).execute();
    for (const [present, columns] of Object.entries(table.sparseIndexes ?? {})) {
      await index(columns).where(sql.ref(present), 'is not', null).execute();
    }
  }

  if (isPostgres(db)) {
    // Socket.IO's adapter asks for this table.
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
}
