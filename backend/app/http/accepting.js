/** Validates what a request says. */
import memoize from 'lodash/memoize.js';

import { validate } from '#rules';

import { Refusal } from './answers.js';

const KEPT_NARROWINGS = 64;

/** A named test may look at other fields. The others pass whatever is absent. */
function mayBeSkipped(rule) {
  const { optional, default: fallback, tests } = rule.describe();
  return optional && fallback === undefined && tests.every(({ name }) => !name);
}

/** Yup takes as long over an absent field as over one that is there, and most are absent. */
const narrowerOf = memoize((schema) => {
  const names = Object.keys(schema.fields);
  const needed = new Set(names.filter((name) => !mayBeSkipped(schema.fields[name])));
  const kept = new Map();
  return (input) => {
    if (!input) return schema;
    const present = names.filter((name) => needed.has(name) || input[name] !== undefined);
    const key = String(present);
    if (!kept.has(key) && kept.size < KEPT_NARROWINGS) kept.set(key, schema.pick(present));
    return kept.get(key) ?? schema;
  };
});

/** The input as the schema, a record's, tidies it, or a refusal for its first fault. */
export function accepted(schema, input, today) {
  const { value, errors } = validate(narrowerOf(schema)(input), input, { today });
  if (errors) throw new Refusal(errors[0].code, errors[0]);
  return value;
}
