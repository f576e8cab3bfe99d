/** The one way to the server. Every failure leaves here as a RequestFailure that says what to do about it. */
import axios from 'axios';
import { createStore } from './store.js';

export const TIMEOUT_MS = 20_000;

/** The epoch of the server's records, as its latest answer gave it. It changes when they are restored from a backup. */
export const epochStore = createStore(null);

/**
 * `kind` is one of:
 * - `offline`: no answer from our server (no route, a timeout, a Wi-Fi portal's page)
 * - `busy`: 5xx or 429, worth another try
 * - `signedOut`: 401
 * - `refused`: any other 4xx; the same request would be refused again
 *
 * It holds nothing of the request, so it is safe to put in a crash report.
 */
export class RequestFailure extends Error {
  constructor(kind, { status, code = kind, field, details } = {}) {
    super(code);
    Object.assign(this, { name: 'RequestFailure', kind, status, code, field, details });
  }
}

/** The failure that an answer stands for, or null when it is a success from our server. */
export function failureOf({ status, contentType = '', body }) {
  if (status < 300) return status === 204 || !/^(text\/(html|plain)|$)/.test(contentType) ? null : offline();
  const error = body?.error?.code ? body.error : null;
  if (status >= 500 || status === 429) {
    // 511 is how a portal asks for its sign-in.
    return status === 511 ? offline() : new RequestFailure('busy', { status, ...error });
  }
  // A proxy in front of the server refuses large bodies in its own words.
  if (status === 413) return new RequestFailure('refused', { status, code: 'too_large', ...error });
  if (!error) return offline();
  return new RequestFailure(status === 401 ? 'signedOut' : 'refused', { status, ...error });
}

const offline = () => new RequestFailure('offline');

/**
 * Calls one server with one token, as axios would. The calls resolve to the answer's body, and
 * `onAnswer({ status, epoch, date })` is told the rest. Each first waits for `moreHeaders()`.
 */
export function createClient({ server, token, onSignedOut, onAnswer, moreHeaders, ...options }) {
  // By address, the last answer that came with an ETag. No cache may keep these, so the client asks by itself.
  const tagged = new Map();

  // Axios is first touched here, so that a start need not load it before its first screen.
  async function send(given) {
    const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...(await moreHeaders?.()) };
    // Paths that come from the server must never carry the token to another host.
    const config = { timeout: TIMEOUT_MS, ...options, ...given, baseURL: server, allowAbsoluteUrls: false };
    const address = axios.getUri(config);
    const known = tagged.get(address);
    if (known) headers['If-None-Match'] = known.etag;
    const answer = await axios({
      ...config,
      headers: { ...headers, ...given.headers },
      validateStatus: null,
    });
    return { ...answer, address, known };
  }

  async function request(given) {
    const { status, headers, data, address, known } = await send(given).catch(() =>
      Promise.reject(offline()),
    );
    const { 'content-type': contentType, 'x-records-epoch': epoch, date, etag } = headers;
    if (epoch && epoch !== epochStore.get()) epochStore.set(epoch);
    onAnswer?.({ status, epoch, date });
    if (status === 304 && known) return known.data;
    if (status === 200 && etag && contentType?.includes('json')) tagged.set(address, { etag, data });
    // A refused download arrives as a blob too.
    const body = contentType?.includes('json') && data instanceof Blob ? JSON.parse(await data.text()) : data;
    const failure = failureOf({ status, contentType, body });
    if (!failure) return data;
    if (failure.kind === 'signedOut') onSignedOut?.();
    throw failure;
  }

  const plain = (method) => (url, config) => request({ ...config, method, url });
  const withBody = (method) => (url, data, config) => request({ ...config, method, url, data });
  return {
    request,
    get: plain('get'),
    head: plain('head'),
    delete: plain('delete'),
    post: withBody('post'),
    patch: withBody('patch'),
  };
}
