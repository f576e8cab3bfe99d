/** Skipping a request's absent fields changes neither what is accepted nor what is refused. */
import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { validate } from '#rules';

import { accepted } from '../../app/http/accepting.js';
import { ROUTES } from '../../app/routes.js';

const TODAY = '2026-03-10';
const VALUES = [null, '', 'x', '12.50', 8, true, TODAY, '3f2b8c1e-0000-4000-8000-000000000001', [], {}];

/** Of these values, mostly those that the field takes, so that whole requests get through too. */
function inputsFor(schema) {
  const valueFor = (name, rule) => {
    const all = [...VALUES, ...(rule.describe().meta?.enum ?? [])];
    const taken = all.filter((value) => !validate(schema.pick([name]), { [name]: value }).errors);
    return fc.constantFrom(...all, ...Array(30).fill(taken).flat());
  };
  const model = Object.fromEntries(
    Object.entries(schema.fields).map(([name, rule]) => [name, valueFor(name, rule)]),
  );
  return fc.option(fc.record(model, { requiredKeys: [] }), { nil: undefined, freq: 20 });
}

function outcomeOf(schema, input) {
  try {
    return { value: accepted(schema, input, TODAY) };
  } catch ({ code, field }) {
    return { code, field };
  }
}

const schemas = ROUTES.flatMap(({ route, body, query }) =>
  [body, query].filter(Boolean).map((schema) => [route, schema]),
);

test.each(schemas)('%s', (_route, schema) => {
  const property = fc.property(inputsFor(schema), (input) => {
    const { value, errors: [first] = [] } = validate(schema, input, { today: TODAY });
    expect(outcomeOf(schema, input)).toEqual(first ? { code: first.code, field: first.field } : { value });
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});
