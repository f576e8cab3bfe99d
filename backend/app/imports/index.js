/** Bringing stages and costs in from a spreadsheet: the preview, the import, and undoing it. */
import {
  fieldRules,
  IMPORT,
  IMPORT_KINDS,
  importSchema,
  LIMITS,
  OPENING_BILL,
  openingBillSchema,
  pageShape,
  PREVIEW,
} from '#rules';

import { projectListQuery } from '../http/paging.js';
import { changeOpeningBill, listOpeningBills } from './openingBills.js';
import { previewImport } from './preview.js';
import { listImports } from './reads.js';
import { undoImport } from './undo.js';
import { createImport } from './writes.js';

const { choice, optional, record } = fieldRules;

export const importRoutes = [
  {
    route: 'POST /imports/preview',
    summary:
      'Read a CSV or XLSX file, or pasted cells, and store nothing. Multipart: `kind` (stages or costs), `locale`, `projectId` and `choices` (JSON), then `file`',
    permission: 'editProjects',
    answer: PREVIEW,
    handle: previewImport,
  },
  {
    route: 'POST /imports',
    summary: 'Store a preview’s `rows` as stages or as expenses, all of them or none',
    permission: 'editProjects',
    body: importSchema,
    bodyLimit: LIMITS.importJsonBytes,
    answer: IMPORT,
    handle: createImport,
  },
  {
    route: 'GET /imports',
    summary: 'List the imports that can be undone, newest first',
    permission: 'seeMoney',
    query: projectListQuery({ kind: choice(IMPORT_KINDS) }),
    answer: pageShape(IMPORT),
    read: listImports,
  },
  {
    route: 'DELETE /imports/:id',
    summary: 'Undo an import; with `edited=remove`, also if some of its records have been edited since',
    permission: 'editProjects',
    query: record({ edited: optional(choice(['remove'])) }),
    write: undoImport,
  },
  {
    route: 'GET /opening-bills',
    summary: 'List what had been billed for each stage when it was imported',
    permission: 'seeMoney',
    query: projectListQuery(),
    answer: pageShape(OPENING_BILL),
    read: listOpeningBills,
  },
  {
    route: 'PATCH /opening-bills/:id',
    summary: 'Correct what had been billed for a stage when it was imported',
    permission: 'issueInvoices',
    body: openingBillSchema,
    answer: OPENING_BILL,
    write: changeOpeningBill,
  },
];
