/** The log's entries. They outlive their project. */
import { findProject } from '../access/projects.js';
import { deletionsOf } from '../access/records.js';
import { preparedPages } from '../http/paging.js';

async function refuseOthersProject(call, projectId) {
  const deletions = await deletionsOf(call.db, projectId);
  if (!deletions.some(({ companyId }) => companyId === call.member.companyId))
    await findProject(call, projectId);
}

const pageOfEntries = preparedPages(
  (db, $) => {
    const entries = db
      .selectFrom('auditLog')
      .leftJoin('users', 'users.id', 'auditLog.createdBy')
      .leftJoin('projects', 'projects.id', 'auditLog.projectId')
      .selectAll('auditLog')
      .select(['users.id as actorId', 'users.displayName as actorName', 'projects.name as projectName'])
      .where('auditLog.companyId', '=', $.companyId)
      .where($.projectId ? 'projectId' : 'isCopy', '=', $.projectId ?? 0);
    return $.recordId ? entries.where('recordId', '=', $.recordId) : entries;
  },
  { keys: ['auditLog.createdAt', 'auditLog.id'] },
);

export async function listLog(call) {
  const { member, query } = call;
  const { projectId, recordId } = query;
  if (projectId) await refuseOthersProject(call, projectId);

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
  return pageOfEntries(call, { companyId: member.companyId, projectId, recordId }, (rows) =>
    rows.map(withFacts),
  );
}
