/** The log that managers can read. */
import { listScope } from '../access/projects.js';
import { pageOf, projectListQuery } from '../http/paging.js';

const entryAnswer = ({ facts, companyId, createdBy, ...entry }) => ({
  ...entry,
  actorId: createdBy,
  ...JSON.parse(facts),
});

async function listLog(call) {
  const entries = call.db
    .selectFrom('auditLog')
    .leftJoin('users', 'users.id', 'auditLog.createdBy')
    .selectAll('auditLog')
    .select('users.displayName as actorName')
    .where(await listScope(call, 'auditLog'));
  const order = { keys: ['auditLog.createdAt', 'auditLog.id'] };
  return pageOf(entries, call.query, order, (rows) => rows.map(entryAnswer));
}

export const auditRoutes = [
  {
    route: 'GET /audit-log',
    summary: 'List reopened stages and the owner’s changes to others’ records, newest first',
    permission: 'readAuditLog',
    query: projectListQuery(),
    read: listLog,
  },
];
