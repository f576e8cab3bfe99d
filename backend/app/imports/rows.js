/** Checks the rows of an import a few at a time, before the books are locked, and gives them as they are stored. */
import { setImmediate } from 'node:timers/promises';

import memoize from 'lodash/memoize.js';

import { IMPORTED_ROWS, LIMITS, toRow, validate } from '#rules';

import { Refusal } from '../http/answers.js';

const ROWS_AT_ONCE = 500;

export async function checkedRows({ body, today }) {
  const max = LIMITS.importRows;
  if (body.rows.length > max) throw new Refusal('import_too_many_rows', { field: 'rows', details: { max } });
  // Days, suppliers and stages come again and again, so each value is checked once.
  const fields = Object.entries(IMPORTED_ROWS[body.kind]).map(([name, field]) => {
    const check = memoize((given) => validate(field.rule, given, { today }));
    return { name, field, check };
  });

  const rows = [];
  for (const [index, given] of body.rows.entries()) {
    const row = {};
    for (const { name, field, check } of fields) {
      const { value, errors: [error] = [] } = check(given?.[name]);
      if (error) throw new Refusal(error.code, { field: `rows[${index}].${name}`, details: error.details });
      row[name] = toRow(field, value) ?? undefined;
    }
    if (rows.push(row) % ROWS_AT_ONCE === 0) await setImmediate();
  }
  return rows;
}
