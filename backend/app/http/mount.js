/**
 * Mounts routes. Signing in, roles, request limits and validation are enforced here and nowhere else.
 *
 * A declaration has a `route` such as 'GET /stages/:id', a `summary`, a `permission` (a verb of the shared
 * rules, 'signedIn' or 'anyone'), yup schemas for its `body` and `query` if it takes them, and one of:
 *   read(call)    runs on a snapshot of the database;
 *   write(call)   runs in a transaction that holds the company's lock, with `call.company`;
 *   handle(call)  runs in no transaction, for streams and for callers with no company. It changes records
 *                 through `writeInCompany` or `writeInAccount`, which look at the caller again.
 * It gives the answer's body, an `Answer`, or nothing for a 204. With an `answer`, one of the shared declarations,
 * the body is given as it is stored, and the caller gets only the declared fields that they may see. A read
 * that `revalidates` has an ETag, and is compressed.
 */
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';

import { can, fieldRules, LIMITS, PERMISSIONS, toWire, utcDay, validate } from '#rules';

import { networkAddressOf } from '../access/devices.js';
import { findMember, memberOfSession, noteUse } from '../access/sessions.js';
import { inAccountTurn } from '../database/accountTurn.js';
import { inCompanyTurn, inSnapshot } from '../database/transactions.js';
import { accepted } from './accepting.js';
import { Answer, Refusal } from './answers.js';

const KNOWN_PERMISSIONS = ['anyone', 'signedIn', ...Object.keys(PERMISSIONS)];
const READING = ['GET', 'HEAD'];
const ID = fieldRules.id();

// No answer is a page, and none may be kept for whoever uses the browser next.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

// The quickest level gives most of the saving, and an answer takes less time to pack than to hand to a thread.
const COMPRESSION = { global: false, encodings: ['gzip'], zlibOptions: { level: 1 }, syncThreshold: 100_000 };

function idsIn(params) {
  const entries = Object.entries(params).map(([name, text]) => [name, validate(ID, text).value]);
  if (entries.some(([, id]) => !id)) throw new Refusal('not_found');
  return Object.fromEntries(entries);
}

function stamp(call) {
  const instant = call.clock();
  return Object.assign(call, { now: instant.toISOString(), today: utcDay(instant) });
}

function authorize({ companyId, role, claim }, { permission, isWrite }) {
  if (!PERMISSIONS[permission]) return;
  if (!companyId) throw new Refusal('no_company');
  if (!can(role, permission)) throw new Refusal('forbidden');
  if (isWrite && claim === 'held') throw new Refusal('claim_needed');
}

/** By transaction and sign-in, the callers of the writes that share a commit. */
const callersIn = new WeakMap();

/** Logging costs changes nobody's sign-in or role, so those who do it one after another are looked up once. */
async function lookUpCaller(call, permission) {
  const {
    db,
    member: { sessionId },
  } = call;
  const known = callersIn.get(db) ?? new Map();
  const member = known.get(sessionId) ?? (await memberOfSession(call, sessionId));
  callersIn.set(db, permission === 'logCosts' ? known.set(sessionId, member) : undefined);
  return member;
}

/** A body can take minutes to arrive, and a write can wait its turn, so what the gate saw may no longer hold. */
async function callerNow(call) {
  const { permission } = call.request.routeOptions.config;
  const member = await lookUpCaller(call, permission);
  if (!member) throw new Refusal('not_signed_in');
  authorize(member, { permission, isWrite: true });
  if (PERMISSIONS[permission] && member.companyId !== call.member.companyId) throw new Refusal('forbidden');
  return member;
}

/** Runs `write` in the transaction that `transact` opens, and then what it has put off until `afterCommit(call)`. */
async function writeThrough(transact, call, write) {
  let pending;
  const result = await transact(async (held) => {
    pending = [];
    const inside = stamp(Object.assign({}, call, held, { afterCommit: (task) => pending.push(task) }));
    if (call.member) call.request.member = inside.member = await callerNow(inside);
    return write(inside);
  });
  for (const task of pending) {
    try {
      await task(call);
    } catch (error) {
      // The write stands, so the client must not hear that it failed.
      call.request.log.error({ err: error });
    }
  }
  return result;
}

/** Runs `write` holding the company's row, which it gets as `call.company`. */
export function writeInCompany(call, companyId, write) {
  const transact = (work) =>
    inCompanyTurn(call.db, companyId, (db, company) => {
      if (!company) throw new Refusal('no_company');
      return work({ db, company });
    });
  return writeThrough(transact, call, write);
}

/** Runs `write` holding a user's row, by default the caller's, which it gets as `call.user`. */
export function writeInAccount(call, write, userId = call.member.userId) {
  const transact = (work) => inAccountTurn(call.db, userId, (db, user) => work({ db, user }));
  return writeThrough(transact, call, write);
}

function run({ read, write, handle }, call) {
  if (write) return writeInCompany(call, call.member.companyId, write);
  return read ? inSnapshot(call.db, (db) => read({ ...call, db })) : handle(call);
}

/** Runs before the body is read, so that a refusal is quick. */
function gate({ permission, unlimited }, { db, clock }, countRequest) {
  return async (request, reply) => {
    reply.headers(API_HEADERS);
    if (permission !== 'anyone') {
      const call = { db, request, now: clock().toISOString() };
      request.member = await findMember(call, /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1]);
      if (!request.member) throw new Refusal('not_signed_in');
      // A full disk must not stop the reading.
      await noteUse(call, request.member).catch((error) => request.log.error({ err: error }));
    }
    const count = unlimited ? null : await countRequest(request);
    if (count?.isExceeded) throw new Refusal('too_many_requests', { retryAfterSeconds: count.ttlInSeconds });
    if (request.member) authorize(request.member, { permission, isWrite: !READING.includes(request.method) });
  };
}

function handler(declaration, services) {
  return async (request, reply) => {
    const call = stamp({
      request,
      reply,
      member: request.member,
      params: idsIn(request.params),
      ...services,
    });
    if (declaration.query) {
      const given = Object.entries(request.query).filter(([, value]) => value !== '');
      call.query = accepted(declaration.query, Object.fromEntries(given));
    }
    if (declaration.body) call.body = accepted(declaration.body, request.body, call.today);

    const result = await run(declaration, call);
    if (result === undefined) return reply.code(204).send();
    const { status, body } = result instanceof Answer ? result : { status: reply.statusCode, body: result };
    reply.code(status);
    return declaration.answer ? toWire(declaration.answer, body, request.member) : body;
  };
}

export async function mountRoutes(app, declarations) {
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!KNOWN_PERMISSIONS.includes(config?.permission))
      throw new Error(`${method} ${url} declares no permission.`);
  });
  app.decorateRequest('member', null);
  await app.register(rateLimit, { global: false });
  await app.register(compress, COMPRESSION);
  const countRequest = app.createRateLimit({
    max: app.services.settings.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.member?.userId ?? networkAddressOf(request),
  });

  function mount(scope, declaration) {
    const [method, url] = declaration.route.split(' ');
    scope.route({
      method,
      url,
      config: { permission: declaration.permission },
      // Anyone can sign up, so what needs no company takes no body that is costly to parse.
      bodyLimit: PERMISSIONS[declaration.permission] ? declaration.bodyLimit : LIMITS.accountJsonBytes,
      ...(declaration.revalidates && { compress: {} }),
      onRequest: gate(declaration, app.services, countRequest),
      handler: handler(declaration, app.services),
    });
  }

  for (const declaration of declarations.filter(({ revalidates }) => !revalidates)) mount(app, declaration);
  await app.register(async (scope) => {
    await scope.register(etag, { weak: true });
    for (const declaration of declarations.filter(({ revalidates }) => revalidates))
      mount(scope, declaration);
  });
}
