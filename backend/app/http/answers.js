/** What a route gives or throws besides a plain record. */
import { ERRORS } from '#rules';

/** Thrown to refuse a request. `code` is one of the shared error codes, which sets the status. */
export class Refusal extends Error {
  constructor(code, { field, details, retryAfterSeconds } = {}) {
    super(ERRORS[code].message);
    Object.assign(this, { code, field, details, retryAfterSeconds });
  }
}

/** An answer whose status is neither 200 nor 204. */
export class Answer {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }
}

export const created = (record) => new Answer(201, record);
