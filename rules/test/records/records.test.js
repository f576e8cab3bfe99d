/** The schemas and permissions that the forms and the server share. */
import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import * as rules from '#rules';

const { can, canChangeRecord, confirmsName, ERROR_CODES, fieldRules, searchKey, validate } = rules;

const ID = '7d0f3c1e-52a4-4b8e-9a61-0c5f2e8b1d47';
const outcome = (rule, input) => {
  const { value, errors } = validate(rule, input, { today: '2027-01-06' });
  return errors ? errors[0].code : value;
};

describe('a field', () => {
  test.each([
    ['amount', 12.5, '12.50'],
    ['amount', ' 0012.500 ', '12.50'],
    ['amount', '-0', '0.00'],
    ['amount', ' ', 'required'],
    ['amount', '12,50', 'amount_invalid'],
    ['amount', true, 'amount_invalid'],
    ['amount', '12.345', 'too_many_decimals'],
    ['amount', '-0.01', 'amount_negative'],
    ['amount', '9'.repeat(400), 'amount_too_large'],
    ['hours', '7.33335', 7.3334],
    ['hours', 0.00001, 'hours_out_of_range'],
    ['hours', '1 2', 'invalid'],
    ['pastDay', '2027-01-07', '2027-01-07'],
    ['pastDay', '2027-01-08', 'date_in_future'],
    ['pastDay', '2026-02-30', 'date_invalid'],
    ['instant', '2027-01-06T01:00:00+02:00', '2027-01-05T23:00:00.000Z'],
    ['instant', '2027-01-06T01:00:00', 'invalid'],
    ['id', ID.toUpperCase(), ID],
    ['email', ' Jörg@Müller-Bau.DE', 'jörg@müller-bau.de'],
    ['email', 'a@example.test, b@example.test', 'email_invalid'],
    ['email', 'a@example.test\r\nBcc: b', 'email_invalid'],
    ['password', ' eight  ', ' eight  '],
    ['code', 'acd-347 ', 'ACD347'],
    ['text', 5, 'invalid'],
    ['flag', 'false', 'invalid'],
  ])('of %s takes %j as %j', (rule, input, expected) => {
    expect(outcome(fieldRules[rule](), input)).toBe(expected);
  });
});

describe('a schema', () => {
  test('names every field at fault once, lines included, with the limit', () => {
    const progress = [10, 20].map((newPct) => ({ stageId: ID, newPct }));
    const report = {
      id: ID,
      date: '2027-01-06',
      lat: 91,
      lng: 23.59,
      progress,
      costs: [{ description: 'Sand', amount: 1e10 }],
    };
    expect(new Set(validate(rules.reportSchema, report).errors)).toEqual(
      new Set([
        { field: 'projectId', code: 'required' },
        { field: 'lat', code: 'out_of_range', details: { min: -90, max: 90 } },
        { field: 'progress', code: 'listed_twice' },
        { field: 'costs[0].amount', code: 'amount_too_large', details: { max: '999999999.99' } },
      ]),
    );
  });

  test('takes a choice in either letter case, and a null list as left out', () => {
    expect(validate(rules.companySchema, { name: 'A', currency: 'eur', language: 'RO' }).value).toMatchObject(
      { currency: 'EUR', language: 'ro' },
    );
    const report = { id: ID, projectId: ID, date: '2027-01-06', costs: null };
    expect(validate(rules.reportSchema, report).value.costs).toEqual([]);
    expect(validate(rules.reportChangesSchema, { costs: null })).toEqual({ value: {} });
  });

  test.each([
    [{ lat: 46.77 }, ['lng']],
    [{ lat: null, lng: 0 }, ['lat']],
    [{ lat: null }, ['lng']],
    [{ lat: 0, lng: 0 }, []],
    [{ lat: null, lng: null }, []],
  ])('wants both coordinates or neither: %j lacks %j', (location, missing) => {
    const { errors = [] } = validate(rules.reportChangesSchema, location);
    expect(errors).toEqual(missing.map((field) => ({ field, code: 'required' })));
  });

  const schemas = Object.entries(rules).filter(([name]) => name.endsWith('Schema'));
  const edits = schemas.filter(([name]) => name.endsWith('ChangesSchema') && name !== 'memberChangesSchema');

  test.each(edits)('for an edit, %s, adds no defaults and passes no unknown field', (_, schema) => {
    expect(validate(schema, { companyId: ID, createdBy: ID, constructor: 1 })).toEqual({ value: {} });
  });

  test.each(schemas)('%s answers any JSON with a value or with error codes', (_, schema) => {
    const fields = Object.fromEntries(
      Object.keys(schema.fields).map((name) => [name, fc.jsonValue({ maxDepth: 2 })]),
    );
    const property = fc.property(
      fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.record(fields, { requiredKeys: [] })),
      (input) => {
        for (const { code } of validate(schema, input).errors ?? []) expect(ERROR_CODES).toContain(code);
      },
    );
    fc.assert(property, { seed: 20_270_106, numRuns: 100 });
  });
});

test('a misspelt permission is an error, and no role has no right', () => {
  expect(() => can('owner', 'seeMony')).toThrow('seeMony');
  expect(Object.keys(rules.PERMISSIONS).filter((verb) => can(null, verb))).toEqual([]);
});

test('a record is changed by its author or the owner', () => {
  const mayChange = (role, userId) => canChangeRecord({ role, userId }, 'author');
  expect([mayChange('field', 'author'), mayChange('manager', 'other'), mayChange('owner', 'other')]).toEqual([
    true,
    false,
    true,
  ]);
});

test('names are compared as people type them', () => {
  expect(searchKey('  Țiglă  STRAßE ')).toBe(searchKey('ţigla strasse'));
  expect([
    confirmsName(' Casa  Bălan'.normalize('NFD'), 'Casa Bălan'),
    confirmsName(undefined, 'Casa'),
  ]).toEqual([true, false]);
});
