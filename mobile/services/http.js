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
 * An axios instance for one server and token. Its calls resolve to the answer's body, and
 * `onAnswer({ status, epoch, date })` is told the rest.
 */
export function createClient({ server, token, onSignedOut, onAnswer, ...options }) {
  const client = axios.create({
    baseURL: server,
    // Paths that come from the server must never carry the token to another host.
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    ...options,
  });
  // By address, the last answer that came with an ETag. No cache may keep these, so the client asks by itself.
  const tagged = new Map();
  client.interceptors.request.use((request) => {
    request.known = tagged.get(client.getUri(request));
    if (request.known) request.headers['If-None-Match'] = request.known.etag;
    return request;
  });
  client.interceptors.response.use(
    async ({ status, headers, data, config }) => {
      const { 'content-type': contentType, 'x-records-epoch': epoch, date, etag } = headers;
      if (epoch && epoch !== epochStore.get()) epochStore.set(epoch);
      onAnswer?.({ status, epoch, date });
      if (status === 304 && config.known) return config.known.data;
      if (status === 200 && etag && contentType?.includes('json'))
        tagged.set(client.getUri(config), { etag, data });
      // A refused download arrives as a blob too.
      const body =
        contentType?.includes('json') && data instanceof Blob ? JSON.parse(await data.text()) : data;
      const failure = failureOf({ status, contentType, body });
      if (!failure) return data;
      if (failure.kind === 'signedOut') onSignedOut?.();
      throw failure;
    },
    () => Promise.reject(offline()),
  );
  return client;
}
