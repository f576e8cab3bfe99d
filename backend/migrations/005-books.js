/** One table of attachments, edits that are applied once, a log that follows each record, and issued invoice numbers. */
import { sql } from 'kysely';

import { addColumns, addIndexes, createTable, OWNED } from '../app/database/schema.js';

const ATTACHMENTS = {
  columns: {
    ownerId: 'key',
    mediaId: 'key',
    position: 'integer',
    companyId: 'key',
    projectId: 'key',
    uploaderId: 'key',
    seenBy: 'text',
    width: 'integer?',
    height: 'integer?',
  },
  key: ['ownerId', 'mediaId'],
  parents: { projectId: 'projects' },
  indexes: [['mediaId'], ['projectId']],
};

async function joinAttachments(db) {
  await sql`create table former as select * from attachments`.execute(db);
  await db.schema.dropTable('attachments').execute();
  await createTable(db, 'attachments', ATTACHMENTS);
  await sql`
    insert into attachments
    select reports.id, photos.id, position, "companyId", "projectId", "createdBy", 'site', width, height
    from photos join reports on reports.id = photos."reportId"
    union all
    select costs.id, media.id, former.position, costs."companyId", "projectId", media."createdBy", 'managers', null, null
    from former join costs on costs.id = former."expenseId" join media on media.id = former."mediaId"`.execute(
    db,
  );

  await addColumns(db, 'media', { isFromOffice: 'integer default 0' });
  await sql`
    update media set "isFromOffice" = 1
    where id in (select "mediaId" from former)
      or "createdBy" in (select "userId" from memberships where role != 'field')`.execute(db);
  for (const table of ['former', 'photos']) await db.schema.dropTable(table).execute();
}

export async function up(db) {
  await joinAttachments(db);
  await createTable(db, 'edits', {
    columns: { ...OWNED, recordId: 'key', touched: 'text', replaced: 'text' },
    indexes: [['recordId']],
    key: ['id', 'createdBy'],
    parents: { companyId: 'companies' },
  });
  await createTable(db, 'issuedNumbers', {
    columns: { companyId: 'key', numberKey: 'key', number: 'text', date: 'key', createdAt: 'key' },
    key: ['companyId', 'numberKey'],
    parents: { companyId: 'companies' },
    indexes: [['companyId', 'createdAt']],
  });
  await addColumns(db, 'deletions', { name: 'text?' });
  // A change that spans two projects has a copy of its entry on the second.
  await addColumns(db, 'auditLog', { isCopy: 'integer default 0' });
  await addIndexes(db, 'auditLog', { indexes: [['companyId', 'recordId', 'createdAt', 'id']] });
  await addIndexes(db, 'costs', { sparseIndexes: { expenseId: ['companyId', 'expenseId'] } });
}
