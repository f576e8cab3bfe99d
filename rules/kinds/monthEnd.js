/** Month end: each project as it stood on a month's last day, and each person's hours within that month. */
import { CURRENCIES } from '../records/choices.js';
import { shape } from '../records/declare.js';
import { AMOUNT, choice, HOURS, ID, listOf, MONTH, TEXT } from '../records/types.js';

const amounts = (names) => Object.fromEntries(names.map((name) => [name, AMOUNT]));

/** A project's figures that grow month by month. */
export const MONTHLY_FIGURES = ['productionValue', 'expenses', 'billed'];
export const MONTH_END_FIGURES = ['contractValue', ...MONTHLY_FIGURES, 'unbilled', 'overbilled'];

const STANDING = { ...amounts(MONTH_END_FIGURES), inMonth: shape(amounts(MONTHLY_FIGURES)) };
const LABOUR = { hours: HOURS, unpricedHours: HOURS, cost: AMOUNT };

export const MONTH_END = shape({
  month: MONTH,
  currency: choice(CURRENCIES),
  projects: listOf(shape({ id: ID, name: TEXT, client: TEXT, ...STANDING })),
  totals: shape(STANDING),
  hours: listOf(shape({ workerName: TEXT, ...LABOUR })),
  hoursTotal: shape(LABOUR),
});
