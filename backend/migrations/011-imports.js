/** Imports from spreadsheets, and the opening figures that they bring. */
import { addColumns, addIndexes, createTable, OWNED } from '../app/database/schema.js';

const IMPORTED = { importId: 'key?', isOpening: 'integer default 0' };

export async function up(db) {
  await createTable(db, 'imports', {
    columns: {
      ...OWNED,
      projectId: 'key',
      kind: 'text',
      fileName: 'text?',
      asOf: 'key?',
      rowCount: 'integer',
      total: 'bigint',
      projectFigures: 'text?',
    },
    parents: { projectId: 'projects' },
    indexes: [
      ['companyId', 'createdAt', 'id'],
      ['projectId', 'createdAt', 'id'],
    ],
  });
  await createTable(db, 'openingBills', {
    columns: { ...OWNED, projectId: 'key', stageId: 'key', date: 'key', amount: 'bigint', ...IMPORTED },
    parents: { projectId: 'projects' },
    indexes: [['companyId'], ['projectId'], ['stageId'], ['importId']],
  });
  await addColumns(db, 'stages', { importId: 'key?' });
  for (const table of ['costs', 'progress']) await addColumns(db, table, IMPORTED);
  for (const table of ['costs', 'progress', 'stages'])
    await addIndexes(db, table, { sparseIndexes: { importId: ['importId'] } });
}
