/** The list of costs, and what the cost forms suggest from it. */
import { COST_CATEGORIES, COST_KINDS } from '../records/choices.js';
import { shape } from '../records/declare.js';
import { AMOUNT, choice, DAY, ID, listOf, optional, TEXT } from '../records/types.js';
import { pageShape, STAMP } from './common.js';
import { EXPENSE } from './expense.js';
import { COST_LINE } from './reportLines.js';
import { TIMESHEET } from './timesheet.js';

export const KINDS_OF_COST = [EXPENSE, TIMESHEET, COST_LINE];

const itemOf = (kind) =>
  shape({
    ...kind.fields,
    ...STAMP,
    kind: choice(COST_KINDS),
    category: choice(COST_CATEGORIES),
    projectId: ID,
    projectName: TEXT,
    authorName: TEXT,
    date: DAY,
    title: optional(TEXT),
    amount: { ...AMOUNT, column: 'counted' },
  });

/** A cost's record, with a signed `amount` and a `title`. */
export const COST_ITEM = {
  variants: Object.fromEntries(KINDS_OF_COST.map((kind) => [kind.name, itemOf(kind)])),
};

export const COST_PAGE = pageShape(COST_ITEM, { total: optional(AMOUNT) });

export const SUPPLIER = shape({ name: TEXT });

export const WORKER = shape({ name: TEXT, hourlyRate: AMOUNT, dayRate: AMOUNT });

const { workerName, hours, hourlyRate, dayRate } = TIMESHEET.fields;
export const LAST_CREW = shape({
  date: optional(DAY),
  stageId: optional(ID),
  workers: listOf(shape({ workerName, hours, hourlyRate, dayRate, stageId: optional(ID) })),
});
