/**
 * On SQLite a company's index of costs also holds what a search reads, so that it visits no rows. PostgreSQL scans the
 * table instead, and refuses index entries as long as a search text can be.
 */
import { isPostgres } from '../app/database/queries.js';
import { addIndexes, NEWEST_FIRST } from '../app/database/schema.js';

export async function up(db) {
  if (isPostgres(db)) return;
  await db.schema.dropIndex('costs_companyId_date_createdAt_id').execute();
  const searched = ['searchText', 'amount', 'counted', 'expenseId'];
  await addIndexes(db, 'costs', { indexes: [['companyId', ...NEWEST_FIRST, ...searched]] });
}
