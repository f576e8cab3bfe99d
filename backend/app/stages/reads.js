/** Stages as they are answered. Field workers get progress only. */
import { can, stageFigures } from '#rules';

import { findInProject, listScope } from '../access/projects.js';
import { withTotals } from '../books/totals.js';
import { onWire } from '../http/amounts.js';
import { pageOf } from '../http/paging.js';

const ORDER = { keys: ['projectId', 'order', 'stages.createdAt', 'stages.id'], direction: 'asc' };

const selectStages = (db) =>
  withTotals(db, 'stages')
    .leftJoin('users', 'users.id', 'stages.finalizedBy')
    .select('displayName as finalizedByName');

function stageAnswer(stage, role) {
  const { id, projectId, name, order, progressPct, progressDate, status } = stage;
  const { finalizedAt, finalizedBy, finalizedByName, contractValue, budget, alertLevel } = stage;
  const answer = {
    ...{ id, projectId, name, order, progressPct, progressDate, status },
    ...{ finalizedAt, finalizedBy, finalizedByName },
  };
  if (!can(role, 'seeMoney')) return answer;
  return onWire(
    { ...answer, contractValue, budget, alertLevel, ...stageFigures(stage) },
    ...['contractValue', 'budget', 'spent', 'productionValue', 'billed', 'unbilled', 'overbilled'],
  );
}

export async function readStage(call, id) {
  await findInProject(call, 'stages', id);
  const stage = await selectStages(call.db).where('stages.id', '=', id).executeTakeFirstOrThrow();
  return stageAnswer(stage, call.member.role);
}

export async function listStages(call) {
  const stages = selectStages(call.db).where(await listScope(call, 'stages'));
  return pageOf(stages, call.query, ORDER, (rows) =>
    rows.map((stage) => stageAnswer(stage, call.member.role)),
  );
}
