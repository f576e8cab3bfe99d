/** A crew: one day's timesheets for several workers, entered on one sheet. */
import {
  fromUnits,
  HOUR_DECIMALS,
  labourCost,
  readDecimal,
  sumOf,
  toCents,
  toUnits,
} from '../books/index.js';
import { fieldRules, LIMITS, searchKey, timesheetSchema } from '../records/index.js';

const { checked, id, list, optional, record } = fieldRules;

export const WORKERS_PER_CREW = 100;

/** A worker's own `stageId` goes before the crew's. */
const worker = timesheetSchema
  .pick(['id', 'workerName', 'hours', 'hourlyRate'])
  .shape({ stageId: optional(id()) });

export const crewSchema = record({
  ...timesheetSchema.pick(['projectId', 'stageId', 'date']).fields,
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
    .filter(({ hours, hourlyRate }) => readDecimal(hours, 0) && readDecimal(hourlyRate, 0))
    .map(({ hours, hourlyRate }) => labourCost({ hours, hourlyRate: toCents(hourlyRate), taxPct }));
  const total = (part) => sumOf(costs, (each) => each[part]);
  return { wage: total('wage'), tax: total('tax'), cost: total('cost') };
}

/** The names whose `{ workerName, hours }` of one day add up to more than a day has, with that sum. */
export function longDays(timesheets) {
  const byName = new Map();
  for (const { workerName, hours } of timesheets) {
    const day = byName.get(searchKey(workerName)) ?? { workerName, units: 0 };
    byName.set(searchKey(workerName), { ...day, units: day.units + toUnits(hours, HOUR_DECIMALS) });
  }
  return [...byName.values()]
    .map(({ workerName, units }) => ({ workerName, hours: fromUnits(units, HOUR_DECIMALS) }))
    .filter(({ hours }) => hours > LIMITS.hoursPerEntry);
}
