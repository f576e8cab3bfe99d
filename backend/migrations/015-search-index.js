/**
 * Indexes that hold all that two busy reads need: what is overdue, and a search.
 *
 * On SQLite a company's index of costs also holds what a search reads, so that it visits no rows. PostgreSQL scans the
 * table instead, and refuses index entries as long as a search text can be.
 */
import { sql } from 'kysely';

import { isPostgres } from '../app/database/queries.js';
import { addIndexes, NEWEST_FIRST } from '../app/database/schema.js';

export async function up(db) {
  await sql`create index invoices_falling_due on invoices ("companyId", "owedOn", "projectId", outstanding, "dueDate")
    where "owedOn" is not null and "dueDate" is not null`.execute(db);
  if (isPostgres(db)) return;
  await db.schema.dropIndex('costs_companyId_date_createdAt_id').execute();
  const searched = ['searchText', 'amount', 'counted', 'expenseId'];
  await addIndexes(db, 'costs', { indexes: [['companyId', ...NEWEST_FIRST, ...searched]] });
}
