/** A range of days, both ends included. Either may be left open. */
import { checked, day, optional } from './fieldRules.js';

export const DAY_RANGE = {
  from: optional(day()),
  to: optional(checked(day(), (to, { parent }) => to < (parent.from ?? '') && { code: 'range_backwards' })),
};
