/** A crew: one day's timesheets for several workers, entered on one sheet. */
import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';

import {
  fromUnits,
  HOUR_DECIMALS,
  labourCost,
  readDecimal,
  sumOf,
  toCents,
  toUnits,
} from '../books/index.js';
import { timesheetSchema } from '../kinds/index.js';
import { fieldRules, searchKey } from '../records/index.js';

const { checked, id, list, optional, record } = fieldRules;

export const WORKERS_PER_CREW = 100;

/** A worker's own `stageId` goes before the crew's. */
const worker = timesheetSchema
  .pick(['id', 'workerName', 'hours', 'hourlyRate', 'dayRate'])
  .shape({ stageId: optional(id()) });

/** `replaces` names the timesheets of its earlier versions, which are deleted in the same step. */
export const crewSchema = record({
  ...timesheetSchema.pick(['projectId', 'stageId', 'date', 'currency', 'askIfRepeated', 'reopenStage'])
    .fields,
  replaces: list(id(), 10 * WORKERS_PER_CREW).optional(),
  workers: checked(
    list(worker, WORKERS_PER_CREW, (each) => each.id),
    (workers) => workers.length === 0 && { code: 'required' },
  ),
});

export const timesheetsOf = ({ workers, ...shared }) =>
  workers.map((each) => ({ ...shared, ...each, stageId: each.stageId ?? shared.stageId }));

/** `{ wage, tax, cost }` in cents, of the workers whose hours and rate are filled in. Each is rounded alone. */
export function crewCost(workers, taxPct) {
  const costs = workers
    .filter(
      ({ hours, hourlyRate, dayRate }) => readDecimal(hours, 0) && readDecimal(dayRate ?? hourlyRate, 0),
    )
    .map(({ hours, hourlyRate, dayRate }) =>
      labourCost({
        hours,
        taxPct,
        ...(dayRate ? { dayRate: toCents(dayRate) } : { hourlyRate: toCents(hourlyRate) }),
      }),
    );
  const total = (part) => sumOf(costs, (each) => each[part]);
  return { wage: total('wage'), tax: total('tax'), cost: total('cost') };
}

/** For each name among `workers`: the hours that are `booked` under it already, and the `total` with the sheet's. */
export function dayTotals(workers, booked) {
  const keyOf = memoize(searchKey);
  const hoursOf = (key, sheets) => {
    const units = sumOf(sheets, (each) =>
      keyOf(each.workerName) === key ? toUnits(each.hours, HOUR_DECIMALS) : 0,
    );
    return fromUnits(units, HOUR_DECIMALS);
  };
  return uniqBy(workers, ({ workerName }) => searchKey(workerName)).map(({ workerName }) => ({
    workerName,
    booked: hoursOf(searchKey(workerName), booked),
    total: hoursOf(searchKey(workerName), [...booked, ...workers]),
  }));
}
