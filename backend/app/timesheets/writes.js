/** Logging, editing and deleting timesheets. Each keeps the tax rate with which it was first saved. */
import { HOUR_DECIMALS, labourCost, toUnits } from '#rules';

import { findOpenStageOf } from '../access/projects.js';
import { createOnce, newRecord } from '../access/records.js';
import { findChangeableCost } from '../books/changeable.js';
import { changeCosts } from '../books/costs.js';
import { named } from '../books/named.js';
import { inCents } from '../http/amounts.js';
import { labourOf, readTimesheet, timesheetAnswer } from './reads.js';

/** `base` with the fields of a request laid over it, and its cost worked out. */
function costed(base, body) {
  const { id, hours, ...fields } = inCents(body, 'hourlyRate');
  const row = { ...base, ...fields };
  if (hours !== undefined) row.hoursTenThousandths = toUnits(hours, HOUR_DECIMALS);
  return { ...row, amount: labourCost(labourOf(row)).cost };
}

/** The cost row for a new timesheet, from a body that `timesheetSchema` has accepted. */
export function newTimesheet(call, body) {
  const { taxHundredths } = call.company;
  return costed({ ...newRecord(call, body.id), kind: 'timesheet', category: 'labour', taxHundredths }, body);
}

export function createTimesheet(call) {
  return createOnce(call, {
    table: 'costs',
    kind: 'timesheet',
    repeat: ({ id }) => readTimesheet(call, id),
    async create() {
      const stage = await findOpenStageOf(call, call.body);
      const [timesheet] = await changeCosts(call, [{ after: newTimesheet(call, call.body) }]);
      return timesheetAnswer(named(timesheet, call, stage));
    },
  });
}

export async function changeTimesheet(call) {
  const before = await findChangeableCost(call, 'timesheet', 'edited');
  await changeCosts(call, [{ before, after: costed(before, call.body) }]);
  return readTimesheet(call, before.id);
}

export async function deleteTimesheet(call) {
  await changeCosts(call, [{ before: await findChangeableCost(call, 'timesheet', 'deleted') }]);
}
