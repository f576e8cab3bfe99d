/** What a restore leaves behind, and a table for the health check to write to. */
import { randomUUID } from 'node:crypto';

import { createTable } from '../app/database/schema.js';

export async function up(db) {
  // One row, whose id is replaced by each restore.
  await createTable(db, 'epoch', { columns: { id: 'key', restoredAt: 'key?' } });
  await db.insertInto('epoch').values({ id: randomUUID() }).execute();

  // The companies whose owner has yet to take note of a restore.
  await createTable(db, 'restoreNotices', {
    columns: { companyId: 'key', wentBackTo: 'key' },
    key: ['companyId'],
    parents: { companyId: 'companies' },
  });

  await createTable(db, 'writeProbes', { columns: { id: 'key', filler: 'text' } });
}
