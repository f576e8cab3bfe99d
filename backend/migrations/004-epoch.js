/** One row, whose id is replaced by each restore. `wentBackTo` is the moment of the backup that was restored. */
import { randomUUID } from 'node:crypto';

export async function up(db) {
  await db.schema
    .createTable('epoch')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('restoredAt', 'text')
    .addColumn('wentBackTo', 'text')
    .execute();
  await db.insertInto('epoch').values({ id: randomUUID() }).execute();
}
