/** The first tables, parents before their children. */
import { sql } from 'kysely';

import { isPostgres } from '../app/database/queries.js';
import { createTable, NEWEST_FIRST, OWNED } from '../app/database/schema.js';

const budgeted = { contractValue: 'bigint', budget: 'bigint', alertLevel: 'integer', alertAt: 'key?' };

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
    columns: { ...OWNED, email: 'text', role: 'text', code: 'key', status: 'text', expiresAt: 'key' },
    parents: { companyId: 'companies' },
    unique: [['code']],
    indexes: [['companyId', 'createdAt', 'id']],
  },
  projects: {
    columns: {
      ...OWNED,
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
      ...OWNED,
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
      ...OWNED,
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
      ['companyId', ...NEWEST_FIRST],
      ['projectId', ...NEWEST_FIRST],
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
    key: ['stageId', ...NEWEST_FIRST],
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
    columns: { ...OWNED, storageKey: 'key', fileName: 'text', contentType: 'text', bytes: 'integer' },
    parents: { companyId: 'companies' },
    unique: [['storageKey']],
    indexes: [['companyId']],
  },
  // Expenses, timesheets and reports' cost lines. `counted` is what a row adds to the totals.
  costs: {
    columns: {
      ...OWNED,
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
      ['companyId', ...NEWEST_FIRST],
      ['projectId', ...NEWEST_FIRST],
      ['stageId', ...NEWEST_FIRST],
      ['projectId', 'category', ...NEWEST_FIRST],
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
      ...OWNED,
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
      ['companyId', ...NEWEST_FIRST],
      ['companyId', 'createdAt'],
      ['projectId', ...NEWEST_FIRST],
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
      ...OWNED,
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

export async function up(db) {
  for (const [name, table] of Object.entries(TABLES)) await createTable(db, name, table);
  if (isPostgres(db)) {
    // Socket.IO's adapter asks for this table.
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
}
