/** Imports as they are answered, and what a project holds already. */
import { searchKey } from '#rules';

import { listScope } from '../access/projects.js';
import { pageOf } from '../http/paging.js';

export async function listImports(call) {
  const { db, query } = call;
  let imports = db
    .selectFrom('imports')
    .leftJoin('users', 'users.id', 'imports.createdBy')
    .selectAll('imports')
    .select('users.displayName as authorName')
    .where(await listScope(call, 'imports'));
  if (query.kind) imports = imports.where('imports.kind', '=', query.kind);
  return pageOf(imports, query, { keys: ['imports.createdAt', 'imports.id'] });
}

export const stagesOf = (db, projectId) =>
  db.selectFrom('stages').selectAll().where('projectId', '=', projectId).orderBy('order').execute();

/** Gives a function from a name, however it is spelt, to the first of these stages that has it. */
export function stageNamedIn(stages) {
  const byName = new Map(stages.toReversed().map((stage) => [searchKey(stage.name), stage]));
  return (name) => (name ? byName.get(searchKey(name)) : undefined);
}
