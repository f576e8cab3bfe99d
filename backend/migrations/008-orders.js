/** Orders and subcontracts, change orders, and a manager's own figure for a stage. */
import { addColumns, addIndexes, createTable, NEWEST_FIRST, OWNED } from '../app/database/schema.js';

const ofStage = (columns) => ({
  columns: { ...OWNED, projectId: 'key', stageId: 'key', date: 'key', status: 'text', ...columns },
  parents: { projectId: 'projects' },
  indexes: [['companyId', ...NEWEST_FIRST], ['projectId', ...NEWEST_FIRST], ['stageId']],
});

export async function up(db) {
  await createTable(
    db,
    'commitments',
    ofStage({
      supplier: 'text',
      description: 'text?',
      amount: 'bigint',
      billed: 'bigint',
      open: 'bigint',
      isClosedWithStage: 'integer',
    }),
  );
  await createTable(
    db,
    'changeOrders',
    ofStage({
      title: 'text',
      price: 'bigint',
      cost: 'bigint',
      approvedOn: 'key?',
      hasOwnStage: 'integer',
      production: 'bigint',
    }),
  );
  await addColumns(db, 'costs', { commitmentId: 'key?' });
  await addIndexes(db, 'costs', { sparseIndexes: { commitmentId: ['commitmentId', ...NEWEST_FIRST] } });
  await addColumns(db, 'stages', { expectedCost: 'bigint?', expectedBy: 'key?', expectedOn: 'key?' });
  await addColumns(db, 'totals', { committed: 'bigint default 0' });
}
