/** The one way to check input, in a form and on the server. */
import { ValidationError } from 'yup';

/**
 * Gives `{ value }`, tidied and without unknown fields, or `{ errors }` with one `{ field, code, details }` for
 * each field at fault. A field in a list is named like `costs[0].amount`. With `today`, future dates are refused.
 */
export function validate(schema, input, { today } = {}) {
  try {
    const options = { abortEarly: false, stripUnknown: true, disableStackTrace: true, context: { today } };
    return { value: schema.validateSync(input, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const byField = new Map();
    for (const { path, message, params } of error.inner) {
      if (!byField.has(path)) byField.set(path, { field: path, code: message, details: params?.details });
    }
    return { errors: [...byField.values()] };
  }
}
