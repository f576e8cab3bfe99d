/** A small client for tests. It talks plain node:http, so it also works where `fetch` is mocked. */
import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The body and headers of an upload, for `send('POST', '/media', ...uploadForm(bytes))`. */
export function uploadForm(
  bytes,
  { id = randomUUID(), name = 'photo.jpg', type = 'image/jpeg', fileName } = {},
) {
  const boundary = randomUUID();
  const part = (field) => `--${boundary}\r\nContent-Disposition: form-data; ${field}\r\n\r\n`;
  const named = fileName === undefined ? '' : `${part('name="fileName"')}${fileName}\r\n`;
  const head = `${part('name="id"')}${id}\r\n${named}${part(`name="file"; filename="${name}"\r\nContent-Type: ${type}`)}`;
  const body = Buffer.concat([Buffer.from(head), bytes, Buffer.from(`\r\n--${boundary}--\r\n`)]);
  return [body, { 'content-type': `multipart/form-data; boundary=${boundary}` }];
}

/** The body and headers of a preview, for `send('POST', '/imports/preview', ...sheetForm(content, fields))`. */
export function sheetForm(content, fields) {
  const boundary = randomUUID();
  const part = (field) => `--${boundary}\r\nContent-Disposition: form-data; ${field}\r\n\r\n`;
  const texts = Object.entries(fields).map(([name, value]) => `${part(`name="${name}"`)}${value}\r\n`);
  const pieces = [...texts, part('name="file"; filename="sheet"'), content, `\r\n--${boundary}--\r\n`];
  return [
    Buffer.concat(pieces.map((piece) => Buffer.from(piece))),
    { 'content-type': `multipart/form-data; boundary=${boundary}` },
  ];
}

/**
 * `send(method, path, body, headers)` gives `{ status, body, headers }` whatever the status; what is not JSON is a
 * Buffer, both ways. `get`, `post`, `patch`, `delete` and `upload` give the body, and on a refusal throw an error
 * with its `status`, `code`, `field` and `details`.
 */
export function clientFor(url, token) {
  async function send(method, path, body, extraHeaders) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const content = isJson ? Buffer.from(JSON.stringify(body)) : body;
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
      ...(content && { 'content-length': content.length }),
      ...extraHeaders,
    };
    const response = await new Promise((resolve, reject) => {
      http
        .request(url + path, { method, headers }, resolve)
        .on('error', reject)
        .end(content);
    });
    const bytes = await buffer(response);
    const answersJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
  }

  const expecting = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    if (answer.status < 400) return answer.body;
    const { message, ...error } = answer.body.error ?? {};
    const summary = `${method} ${path} answered ${answer.status} ${JSON.stringify(error)}`;
    throw Object.assign(new Error(summary), error, { status: answer.status });
  };
  const [get, post] = [expecting('GET'), expecting('POST')];

  /** Every item of a list, over all its pages. */
  async function all(path, cursor = '') {
    const { items, next } = await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    return next ? [...items, ...(await all(path, next))] : items;
  }

  const upload = (bytes, options) => post('/media', ...uploadForm(bytes, options));
  return { url, token, send, get, post, patch: expecting('PATCH'), delete: expecting('DELETE'), all, upload };
}
