/** What the cost list can be narrowed by. */
import { COST_CATEGORIES, COST_KINDS, fieldRules, validate } from '../records/index.js';

const { checked, choice, id, month, optional, text } = fieldRules;

/** In place of a stage's id: the cost lines that have no stage. */
export const NO_STAGE = 'none';

const stageOrNone = checked(
  text().transform((raw) => raw?.toLowerCase?.() ?? raw),
  (value) => value !== NO_STAGE && validate(id(), value).errors?.[0],
);

export const costFilters = {
  projectId: optional(id()),
  stageId: optional(stageOrNone),
  month: optional(month()),
  category: optional(choice(COST_CATEGORIES)),
  kind: optional(choice(COST_KINDS)),
  q: optional(text()),
};
