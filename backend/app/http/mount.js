/**
 * Mounts routes. Signing in, roles, request limits and validation are enforced here and nowhere else.
 *
 * A declaration has a `route` such as 'GET /stages/:id', a `summary`, a `permission` (a verb of the shared
 * rules, 'signedIn' or 'anyone'), yup schemas for its `body` and `query` if it takes them, and one of:
 *   read(call)    runs on a snapshot of the database;
 *   write(call)   runs in a transaction that holds the company's lock, with `call.company`;
 *   handle(call)  runs in no transaction, for streams and for callers with no company.
 * It gives the answer's body, an `Answer`, or nothing for a 204.
 */
import rateLimit from '@fastify/rate-limit';

import { can, fieldRules, PERMISSIONS, utcDay, validate } from '#rules';

import { findMember } from '../access/sessions.js';
import { inCompanyTurn, inSnapshot } from '../database/transactions.js';
import { Answer, Refusal } from './answers.js';

const KNOWN_PERMISSIONS = ['anyone', 'signedIn', ...Object.keys(PERMISSIONS)];
const ID = fieldRules.id();

// No answer is a page, and none may be kept for whoever uses the browser next.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

/** The input as the schema tidies it, or a refusal for its first fault. */
export function accepted(schema, input, today) {
  const { value, errors } = validate(schema, input, { today });
  if (errors) throw new Refusal(errors[0].code, errors[0]);
  return value;
}

function idsIn(params) {
  const entries = Object.entries(params).map(([name, text]) => [name, validate(ID, text).value]);
  if (entries.some(([, id]) => !id)) throw new Refusal('not_found');
  return Object.fromEntries(entries);
}

function stamp(call) {
  const instant = call.clock();
  return Object.assign(call, { now: instant.toISOString(), today: utcDay(instant) });
}

/** Runs `write` with the company's lock, and then what it has put off until `afterCommit`. */
export async function writeInCompany(call, companyId, write) {
  let pending;
  const result = await inCompanyTurn(call.db, companyId, (db, company) => {
    if (!company) throw new Refusal('no_company');
    pending = [];
    return write(stamp({ ...call, db, company, afterCommit: (task) => pending.push(task) }));
  });
  for (const task of pending) {
    try {
      await task();
    } catch (error) {
      // The write stands, so the client must not hear that it failed.
      call.request.log.error({ err: error });
    }
  }
  return result;
}

function run({ read, write, handle }, call) {
  if (write) return writeInCompany(call, call.member.companyId, write);
  return read ? inSnapshot(call.db, (db) => read({ ...call, db })) : handle(call);
}

/** Runs before the body is read, so that a refusal is quick. */
function gate({ permission, unlimited }, { db }, countRequest) {
  return async (request, reply) => {
    reply.headers(API_HEADERS);
    if (permission !== 'anyone') {
      request.member = await findMember(db, /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1]);
      if (!request.member) throw new Refusal('not_signed_in');
    }
    const count = unlimited ? null : await countRequest(request);
    if (count?.isExceeded) throw new Refusal('too_many_requests', { retryAfterSeconds: count.ttlInSeconds });
    if (!PERMISSIONS[permission]) return;
    if (!request.member.companyId) throw new Refusal('no_company');
    if (!can(request.member.role, permission)) throw new Refusal('forbidden');
  };
}

function handler(declaration, services) {
  return async (request, reply) => {
    const call = stamp({
      ...services,
      request,
      reply,
      member: request.member,
      params: idsIn(request.params),
    });
    if (declaration.query) {
      const given = Object.entries(request.query).filter(([, value]) => value !== '');
      call.query = accepted(declaration.query, Object.fromEntries(given));
    }
    if (declaration.body) call.body = accepted(declaration.body, request.body, call.today);

    const result = await run(declaration, call);
    if (result === undefined) return reply.code(204).send();
    return result instanceof Answer ? reply.code(result.status).send(result.body) : result;
  };
}

export async function mountRoutes(app, declarations) {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!KNOWN_PERMISSIONS.includes(config?.permission))
      throw new Error(`${method} ${url} declares no permission.`);
  });
  app.decorateRequest('member', null);
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: app.services.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.member?.userId ?? rateLimit.normalizeIP(request.ip ?? ''),
  });

  for (const declaration of declarations) {
    const [method, url] = declaration.route.split(' ');
    app.route({
      method,
      url,
      config: { permission: declaration.permission },
      onRequest: gate(declaration, app.services, countRequest),
      handler: handler(declaration, app.services),
    });
  }
}
