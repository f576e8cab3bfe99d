/** The checks that come before an expense or a timesheet is edited or deleted. */
import { findOpenStageOf } from '../access/projects.js';
import { findRecord, refuseProjectChange } from '../access/records.js';
import { authorizeChange } from '../audit/log.js';

/** The cost that the route names, if the caller may change it and neither its stage nor its next is finalized. */
export async function findChangeableCost(call, kind, action) {
  const cost = await findRecord(call, 'costs', call.params.id, { kind });
  const changes = call.body ?? {};
  await authorizeChange(call, action, kind, cost);
  refuseProjectChange(cost, changes);
  await findOpenStageOf(call, cost);
  if (changes.stageId) await findOpenStageOf(call, { ...cost, ...changes });
  return cost;
}
