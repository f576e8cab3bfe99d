/** The log's entries. They outlive their project. */
import { findProject } from '../access/projects.js';
import { deletionsOf } from '../access/records.js';
import { pageOf } from '../http/paging.js';

async function refuseOthersProject(call, projectId) {
  const deletions = await deletionsOf(call.db, projectId);
  if (!deletions.some(({ companyId }) => companyId === call.member.companyId))
    await findProject(call, projectId);
}

export async function listLog(call) {
  const { db, member, query } = call;
  const { projectId, recordId } = query;
  if (projectId) await refuseOthersProject(call, projectId);

  let entries = db
    .selectFrom('auditLog')
    .leftJoin('users', 'users.id', 'auditLog.createdBy')
    .leftJoin('projects', 'projects.id', 'auditLog.projectId')
    .selectAll('auditLog')
    .select(['users.id as actorId', 'users.displayName as actorName', 'projects.name as projectName'])
    .where('auditLog.companyId', '=', member.companyId)
    .where(projectId ? 'projectId' : 'isCopy', '=', projectId ?? 0);
  if (recordId) entries = entries.where('recordId', '=', recordId);

  function withFacts(row) {
    const { effects = {}, effectsHere = effects, ...facts } = JSON.parse(row.facts);
    return {
      changes: [],
      ...row,
      ...facts,
      projectId: row.projectId || null,
      effects: projectId ? effectsHere : effects,
    };
  }
  const order = { keys: ['auditLog.createdAt', 'auditLog.id'] };
  return pageOf(entries, query, order, (rows) => rows.map(withFacts));
}
