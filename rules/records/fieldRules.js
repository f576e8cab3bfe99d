/**
 * The yup rules from which request schemas are built. Each is required and not null until a schema says
 * otherwise, takes and gives the wire format, and fails with an error code. `meta` holds JSON Schema keywords.
 */
import { array, mixed, object } from 'yup';

import { addDays, isDay, isMonth } from '../books/calendar.js';
import { fromCents, fromUnits, readDecimal, toCents } from '../books/exact.js';
import { HOUR_DECIMALS } from '../books/labour.js';
import { LIMITS } from './limits.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const EMAIL = /^[^\s@<>(),;:"\\[\]]+@[a-z0-9\u00a1-\uffff-]+(\.[a-z0-9\u00a1-\uffff-]+)+$/;
const LOCALE = /^[a-z]{2}(-([a-z]{2}|\d{3}))?$/i;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const problem = (code, details) => ({ code, details });
const isBlank = (raw) => typeof raw === 'string' && raw.trim() === '';
const needed = (schema, wrongType = 'invalid') =>
  schema.typeError(wrongType).defined('required').nonNullable('required');

/** Yup's own scalars convert too freely: true becomes "true", and "1 2" becomes 12. */
const scalar = (type, wrongType) =>
  needed(
    mixed((value) => typeof value === type && !Number.isNaN(value)),
    wrongType,
  ).meta({ type });

/** Adds a test that fails with the problem that `find(value, context)` gives, if it gives one. */
export function checked(schema, find) {
  return schema.test({
    skipAbsent: true,
    test(value, context) {
      const found = find(value, context);
      return !found || context.createError({ message: found.code, params: { details: found.details } });
    },
  });
}

/** Text as `tidy` leaves it, and null when blank. NUL goes, since PostgreSQL cannot store it. */
function tidied(tidy = (raw) => raw, wrongType = 'invalid') {
  const clean = (raw) => tidy(raw.replaceAll('\0', '').trim()) || null;
  return scalar('string', wrongType).transform((raw) => (typeof raw === 'string' ? clean(raw) : raw));
}

function lengthProblem(value, max) {
  // An emoji is one character, though it takes two places in a string.
  const tooLong = value.length > max && (value.length > 2 * max || Array.from(value).length > max);
  return tooLong && problem('too_long', { max });
}

export const text = (max = LIMITS.nameLength) =>
  checked(tidied(), (value) => lengthProblem(value, max)).meta({ maxLength: max });

/** Text that may be left empty, and is then ''. */
export const freeText = (max) => text(max).transform((value) => value ?? '');

/** May be left out, blank or null. */
export const optional = (rule) => rule.optional().nullable();

export const id = () =>
  checked(
    tidied((raw) => raw.toLowerCase()),
    (value) => !UUID.test(value) && problem('invalid'),
  ).meta({ format: 'uuid' });

/** One of `values`, in either letter case. */
export const choice = (values) =>
  checked(
    tidied((raw) => values.find((value) => value.toLowerCase() === raw.toLowerCase()) ?? raw),
    (value) => !values.includes(value) && problem('invalid'),
  ).meta({ enum: values });

/** A language, alone or with a region: `de`, `de-CH` or `de_CH`. It need not be one of the app's. */
export const locale = () =>
  checked(
    tidied((raw) => raw.replace('_', '-')),
    (value) => !LOCALE.test(value) && problem('invalid'),
  );

export const flag = () => scalar('boolean');

export const email = () =>
  checked(
    tidied((raw) => raw.toLowerCase()),
    (value) => (value.length > LIMITS.emailLength || !EMAIL.test(value)) && problem('email_invalid'),
  ).meta({ format: 'email' });

/** Spaces in a password count, so it is not trimmed. */
export function password(min = LIMITS.passwordMinLength) {
  const asTyped = scalar('string').transform((raw) => (raw === '' ? null : raw));
  return checked(asTyped, (value) =>
    value.length < min ? problem('too_short', { min }) : lengthProblem(value, LIMITS.passwordLength),
  ).meta({ minLength: min, maxLength: LIMITS.passwordLength });
}

/** An email or invite code, in either letter case, with any spaces or dashes that came along. */
export const code = () =>
  checked(
    tidied((raw) => raw.replace(/[\s-]/g, '').toUpperCase()),
    (value) => value.length !== LIMITS.codeLength && problem('code_incomplete'),
  );

function dayProblem(value) {
  if (!isDay(value)) return problem('date_invalid');
  const { firstDay: min, lastDay: max } = LIMITS;
  return (value < min || value > max) && problem('date_out_of_range', { min, max });
}

const anyDay = () => tidied(undefined, 'date_invalid').meta({ format: 'date' });

export const day = () => checked(anyDay(), dayProblem);

/** A day on which something has happened, judged against the `today` given to `validate`. */
export const pastDay = () =>
  checked(anyDay(), (value, { options }) => {
    const { today } = options.context;
    const isAhead = today && value > today && value > addDays(today, LIMITS.daysAhead);
    return dayProblem(value) || (isAhead && problem('date_in_future'));
  });

export const month = () => checked(tidied(), (value) => !isMonth(value) && problem('date_invalid'));

const isInstant = (value) =>
  INSTANT.test(value) && isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));

/** An ISO 8601 instant, given back in UTC so that instants sort as text. */
export const instant = () =>
  checked(
    tidied((raw) => (isInstant(raw) ? new Date(raw).toISOString() : raw)),
    (value) => !isInstant(value) && problem('invalid'),
  ).meta({ format: 'date-time' });

function amountProblem(value, isSigned) {
  const read = readDecimal(value, 2);
  if (!read) return problem('amount_invalid');
  if (read.units < 0 && !isSigned) return problem('amount_negative');
  if (Math.abs(read.units) > LIMITS.amountCents)
    return problem('amount_too_large', { max: fromCents(LIMITS.amountCents) });
  return !read.exact && problem('too_many_decimals', { max: 2 });
}

/** Money, given back with two decimals. */
export function amount({ isSigned } = {}) {
  const twoDecimals = scalar('string', 'amount_invalid').transform((raw) => {
    if (isBlank(raw)) return null;
    const written = typeof raw === 'number' ? String(raw) : raw;
    return amountProblem(written, isSigned) ? written : fromCents(toCents(written));
  });
  return checked(twoDecimals, (value) => amountProblem(value, isSigned)).meta({ format: 'decimal' });
}

/** A number or a decimal string, given back as a number. */
export const numeric = () =>
  scalar('number').transform((raw) => {
    if (isBlank(raw)) return null;
    return typeof raw === 'string' && readDecimal(raw, 0) ? Number(raw) : raw;
  });

/** A number from `min` to `max`, with at most `decimals` decimals if that is given. */
export const between = (min, max, decimals) =>
  checked(numeric(), (value) => {
    if (value < min || value > max) return problem('out_of_range', { min, max });
    if (decimals === undefined || readDecimal(value, decimals)?.exact) return null;
    return decimals === 0 ? problem('not_whole') : problem('too_many_decimals', { max: decimals });
  }).meta({ minimum: min, maximum: max, ...(decimals === 0 && { type: 'integer' }) });

/** Twenty minutes have no end of decimals, so hours are rounded where an amount would be refused. */
export function hours() {
  const max = LIMITS.hoursPerEntry;
  const rounded = numeric().transform((value) =>
    typeof value === 'number' && value <= max
      ? fromUnits(readDecimal(value, HOUR_DECIMALS)?.units ?? 0, HOUR_DECIMALS)
      : value,
  );
  return checked(rounded, (value) => (value <= 0 || value > max) && problem('hours_out_of_range', { max }));
}

/** At most `max` items, no two with the same value of any of `uniqueBy`'s functions. */
export function list(item, max, ...uniqueBy) {
  // Cutting an overlong list first keeps its refusal quick.
  const cut = needed(array(item)).transform((raw) => (Array.isArray(raw) ? raw.slice(0, max + 1) : raw));
  return checked(cut, (items) => {
    if (items.length > max) return problem('too_many', { max });
    const repeats = (keyOf) => {
      const keys = items.filter(Boolean).map(keyOf).filter(Boolean);
      return new Set(keys).size < keys.length;
    };
    return uniqueBy.some(repeats) && problem('listed_twice');
  }).meta({ maxItems: max });
}

/** A list, or a field with a default, that is sent as null counts as left out. */
const isLeftOut = (value, { type, spec }) =>
  value === undefined || (value === null && (type === 'array' || spec.default !== undefined));

/** Yup would take an unknown key such as "constructor" for one of the schema's fields, and throw. */
function knownFieldsOnly(value, _raw, schema) {
  if (!value || !schema.isType(value)) return value;
  const known = {};
  for (const [name, rule] of Object.entries(schema.fields)) {
    if (!isLeftOut(value[name], rule)) known[name] = value[name];
  }
  return known;
}

/** An object of these fields. Those in `defaults` may be left out. */
export function record(shape, defaults = {}) {
  const filled = Object.entries(defaults).map(([name, value]) => [name, shape[name].default(value)]);
  return needed(object({ ...shape, ...Object.fromEntries(filled) })).transform(knownFieldsOnly);
}

/** An edit of a record: any of its fields, and no defaults. */
export const changesTo = (shape) => record(shape).partial();
