/** A phone for tests: the real outbox and transport, on a disk, a clock and a connection that a test controls. */
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { uploadFile } from '../../../services/device/upload.web.js';
import { isUnsent } from '../../../services/outbox/items.js';
import { startOutbox } from '../../../services/outbox/outbox.js';
import { createTransport } from '../../../services/outbox/transport.js';

/** Timers fire only when `fireNext` says so. `skewMs` makes the time of day wrong, and leaves them alone. */
function createClock() {
  const timers = new Set();
  const clock = {
    elapsed: 0,
    skewMs: 0,
    now: () => Date.now() + clock.elapsed + clock.skewMs,
    setTimeout(callback, ms) {
      const timer = { callback, at: clock.elapsed + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    fireNext(until) {
      const [next] = [...timers].filter(({ at }) => at <= until).sort((a, b) => a.at - b.at);
      clock.elapsed = next?.at ?? until;
      timers.delete(next);
      next?.callback();
      return Boolean(next);
    },
  };
  return clock;
}

/** `access(kind, work)` runs each read and write, so that it can fail them, or kill the app around them. */
function storeOn({ items, sent, photos }, access) {
  function recordsIn(texts) {
    const read = (id) => JSON.parse(texts.get(id) ?? null);
    return {
      get: (id) => access('read', () => read(id)),
      all: () => access('read', () => [...texts.keys()].map(read)),
      update: (id, change) =>
        access('write', () => {
          const record = change(read(id));
          if (record) texts.set(id, JSON.stringify(record));
          else texts.delete(id);
          return record;
        }),
    };
  }
  return {
    items: recordsIn(items),
    sent: recordsIn(sent),
    files: {
      open: (id) => access('read', () => (photos.has(id) ? { blob: new Blob([photos.get(id)]) } : null)),
      remove: (ids) => access('remove', () => ids.forEach((id) => photos.delete(id))),
    },
    exclusively: (work) => work(),
    watchItems: () => () => {},
  };
}

/**
 * `send(request)` takes a request to the server. Set `phone.wire(request, deliver)` to come between them, and
 * `phone.killsNow()` to be asked, before and after each step, whether the app dies there.
 */
export function createPhone(send) {
  const disks = new Map();
  const clock = createClock();
  let app = null;

  function diskOf({ id }) {
    if (!disks.has(id)) disks.set(id, { items: new Map(), sent: new Map(), photos: new Map() });
    return disks.get(id);
  }

  function open(user) {
    const self = { isAlive: true, tell: () => {} };

    function checkAlive() {
      if (self.isAlive && self.outbox && phone.killsNow()) phone.kill();
      if (!self.isAlive) throw new Error('The app is dead');
    }
    async function step(work) {
      await null;
      checkAlive();
      const result = await work();
      checkAlive();
      return result;
    }
    const access = (kind, work) =>
      step(() => {
        if (kind === 'write' && phone.isFull) throw new Error('No space left on device');
        return work();
      });

    async function adapter(config) {
      const { method, data, headers } = config;
      const form = data instanceof FormData && new Response(data);
      const request = {
        method: method.toUpperCase(),
        url: axios.getUri({ url: config.url, params: config.params }),
        headers: { ...headers, ...(form && { 'Content-Type': form.headers.get('content-type') }) },
        payload: form ? Buffer.from(await form.arrayBuffer()) : data,
        photoId: form && data.get('id'),
      };
      const {
        statusCode,
        headers: answerHeaders,
        body,
      } = await step(() => {
        phone.requests.push(request);
        return phone.wire(request, send);
      });
      return { status: statusCode, headers: answerHeaders, data: body, config };
    }

    self.outbox = startOutbox({
      store: storeOn(diskOf(user), access),
      transport: createTransport({
        server: 'http://server.test',
        token: user.token,
        onSignedOut: () => self.isAlive && (phone.isSignedOut = true),
        adapter,
        uploadFile,
      }),
      watchConnection(listener) {
        self.tell = listener;
        if (!phone.saysOnline) listener(false);
        return () => {};
      },
      clock,
      newId: randomUUID,
      onError: (error) => self.isAlive && phone.errors.push(error),
    });
    return self;
  }

  const phone = {
    clock,
    requests: [],
    errors: [],
    wire: (request, deliver) => deliver(request),
    killsNow: () => false,
    isFull: false,
    isSignedOut: false,
    saysOnline: true,
    get isAlive() {
      return Boolean(app?.isAlive);
    },
    get outbox() {
      return app.outbox;
    },
    get disk() {
      return diskOf(phone.user);
    },
    items: () => app.outbox.actor.getSnapshot().context.items,
    item: (id) => phone.items().find((item) => item.id === id),
    unsent: () => phone.items().filter(isUnsent),

    /** Starts the app, signed in as `user`, which is `{ id, token }`. */
    start(user = phone.user) {
      phone.kill();
      Object.assign(phone, { user, isSignedOut: false });
      app = open(user);
      return phone;
    },
    kill() {
      if (!phone.isAlive) return;
      app.isAlive = false;
      app.outbox.stop();
    },
    /** What NetInfo says, which need not be true. */
    say(isOnline) {
      phone.saysOnline = isOnline;
      if (phone.isAlive) app.tell(isOnline);
    },
    /** Lets the outbox work for `seconds` of the phone's time, or until the app dies. */
    async run(seconds = 0) {
      const until = clock.elapsed + seconds * 1000;
      do {
        await new Promise(setImmediate);
        if (phone.isAlive) await app.outbox.settled().catch(() => {});
      } while (phone.isAlive && clock.fireNext(until));
    },
  };
  return phone;
}

const answer = (statusCode, type, body) => async () => ({
  statusCode,
  headers: { 'content-type': type },
  body,
});

/** What can come between a phone and its server. */
export const wires = {
  working: (request, deliver) => deliver(request),
  noRoute: () => Promise.reject(new Error('No route to host')),
  answerLost: (request, deliver) => deliver(request).then(wires.noRoute),
  portal: answer(200, 'text/html', '<h1>Welcome to the hotel</h1>'),
  jsonPortal: answer(200, 'application/json', '{"captive":true}'),
  serverError: answer(502, 'text/html', '<h1>Bad Gateway</h1>'),
  errorAfterStoring: (request, deliver) => deliver(request).then(wires.serverError),
  tokenExpired: (request, deliver) =>
    deliver({ ...request, headers: { ...request.headers, Authorization: 'Bearer expired' } }),
};
