/** The list of imports and projects whose rows are stored but are not in the books. */
import { createTable } from '../app/database/schema.js';

export async function up(db) {
  await createTable(db, 'leftovers', {
    columns: { companyId: 'key', namedIn: 'key', id: 'key', attemptId: 'key?', createdAt: 'key' },
    key: ['companyId', 'namedIn', 'id'],
  });
}
