/** The crew list, filled from the timesheets, and a report's crew, receipts and problem. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { insertRows } from '../app/database/queries.js';
import { addColumns, addIndexes, createTable, NEWEST_FIRST, OWNED } from '../app/database/schema.js';

/** Each name as it was last written, at the rate that it was last paid. */
async function fillCrewList(db) {
  const { rows } = await sql`
    select latest."companyId", "createdBy", "createdAt", "workerName" as name, latest."nameKey", "hourlyRate"
    from (
      select distinct "companyId", "nameKey" from costs where kind = 'timesheet' and "nameKey" is not null
    ) as names
    join costs as latest on latest.id = (
      select id from costs
      where "companyId" = names."companyId" and kind = 'timesheet' and "nameKey" = names."nameKey"
      order by date desc, "createdAt" desc limit 1
    )`.execute(db);
  await insertRows(
    db,
    'crew',
    rows.map((row) => ({ ...row, id: randomUUID() })),
  );
}

export async function up(db) {
  await createTable(db, 'crew', {
    columns: {
      ...OWNED,
      name: 'text',
      nameKey: 'key',
      formerKey: 'key?',
      hourlyRate: 'bigint?',
      dayRate: 'bigint?',
    },
    parents: { companyId: 'companies' },
    unique: [['companyId', 'nameKey']],
  });
  await fillCrewList(db);

  await addColumns(db, 'costs', { dayRate: 'bigint?', isUnpriced: 'integer default 0', receiptId: 'key?' });
  await sql`create index costs_unpriced on costs ("companyId", "nameKey") where "isUnpriced" = 1`.execute(db);
  await addColumns(db, 'totals', { unpricedHours: 'bigint default 0' });
  await addColumns(db, 'reports', {
    problem: 'integer default 0',
    problemSeenBy: 'key?',
    problemSeenAt: 'key?',
    isProblemUnseen: 'integer?',
  });
  await addIndexes(db, 'reports', {
    sparseIndexes: { isProblemUnseen: ['companyId', 'isProblemUnseen', ...NEWEST_FIRST] },
  });
}
