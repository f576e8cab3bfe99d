/** Reports get a key to search by, and those with a problem an index. */
import { sql } from 'kysely';

import { searchKey } from '#rules';

import { updateRow } from '../app/database/queries.js';
import { addColumns } from '../app/database/schema.js';

const BATCH_ROWS = 1000;

export async function up(db, { report }) {
  await addColumns(db, 'reports', { searchText: "text default ''" });
  await sql`create index reports_problems on reports ("companyId", date, "createdAt", id) where problem = 1`.execute(
    db,
  );

  const batch = db.selectFrom('reports').select(['id', 'notes', 'weather']).orderBy('id').limit(BATCH_ROWS);
  for (let last = '', done = 0; last !== undefined;) {
    const rows = await batch.where('id', '>', last).execute();
    for (const { id, notes, weather } of rows)
      await updateRow(db, 'reports', id, { searchText: searchKey(`${notes} ${weather ?? ''}`) });
    last = rows.at(-1)?.id;
    done += rows.length;
    report(`${done} reports`);
  }
}
