/** What the outlook said as each month ended. For the projects that are there, that record begins now. */
import { addColumns, createTable } from '../app/database/schema.js';

export async function up(db) {
  await createTable(db, 'outlookMonths', {
    columns: { projectId: 'key', month: 'key', profit: 'bigint?', marginHundredths: 'bigint?' },
    key: ['projectId', 'month'],
    parents: { projectId: 'projects' },
  });
  await addColumns(db, 'projects', { changedIn: 'key?', changeMark: 'key?' });
  await db
    .updateTable('projects')
    .set({ changedIn: new Date().toISOString().slice(0, 7) })
    .execute();
}
