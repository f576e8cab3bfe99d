/** Turns anything thrown into `{ error: { code, message, field?, details? } }`. */
import { ERRORS } from '#rules';

import { isDuplicateKey } from '../database/queries.js';
import { Refusal } from './answers.js';

function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (isDuplicateKey(error)) return new Refusal('id_taken');
  if (error.statusCode === 413)
    return new Refusal('request_too_large', { details: { max: request.routeOptions.bodyLimit } });
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('unreadable_request');
  return new Refusal('server_error');
}

/** A database error's other properties can quote a row, and with it a code or a hash. */
export const loggableError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

export function answerError(error, request, reply) {
  const { code, message, field, details, retryAfterSeconds } = refusalFor(error, request);
  if (code === 'server_error') request.log.error({ err: error, route: request.routeOptions.url });
  // Fastify would hang up, and a client that is still sending would see that instead of the answer.
  if (code === 'request_too_large') reply.removeHeader('connection');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply
    .code(ERRORS[code].status)
    .type('application/json')
    .send({ error: { code, message, field: field || undefined, details } });
}

export const answerNotFound = (request, reply) => answerError(new Refusal('not_found'), request, reply);
