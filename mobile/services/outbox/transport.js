/** The outbox's requests. Each rejects with a RequestFailure. */
import { createClient, RequestFailure } from '../http.js';
import { kindOf } from './kinds/index.js';

const OK = 200;
const CREATED = 201;

const addressOf = (item) => `${kindOf(item).path}/${item.record.id}`;

export function createTransport({ uploadFile, ...given }) {
  // The outbox sends one request at a time. A proxy's own page names no epoch, and says nothing of the server.
  let last = {};
  function onAnswer({ status, epoch, date }) {
    last = {
      ...last,
      status,
      isFromServer: Boolean(epoch),
      ...(epoch && { epoch, time: Date.parse(date) || Date.now() }),
    };
  }
  const connection = { ...given, onAnswer };
  const client = createClient(connection);

  /** A hotspot's portal can answer anything with 200, so an answer counts only if it names the record. */
  function answerFor(item, stored) {
    const isOurs = kindOf(item).partsOf ? Array.isArray(stored?.items) : stored?.id === item.record.id;
    if (!isOurs) throw new RequestFailure('offline');
    return { ...last, stored, isNew: last.status === CREATED };
  }

  return {
    /** The `epoch` of the server's records and its `time`, as of its latest answer. */
    lastAnswer: () => last,

    async greet(signal) {
      if (!(await client.get('/me', { signal }))?.user) throw new RequestFailure('offline');
    },
    create: async (item, body, signal) =>
      answerFor(item, await client.post(kindOf(item).path, body, { signal })),
    read: async (item, signal) => answerFor(item, await client.get(addressOf(item), { signal })).stored,
    edit: async (item, body, signal) =>
      answerFor(item, await client.patch(addressOf(item), body, { signal })),

    async remove(item, params, signal) {
      for (const address of kindOf(item).partsOf?.(item.record) ?? [addressOf(item)]) {
        const body = await client.delete(address, { params, signal }).catch((failure) => {
          if (![404, 410].includes(failure.status)) throw failure;
        });
        if (body) throw new RequestFailure('offline');
      }
      return { time: Date.now(), ...last };
    },
    /** Whether the server can serve this file. In any doubt it is uploaded, which is safe to repeat. */
    async servesFile(id, signal) {
      last = { ...last, isFromServer: false };
      await client.head(`/media/${id}`, { signal }).catch(() => {});
      return last.isFromServer && last.status === OK;
    },
    upload: (described, file, signal) => uploadFile(connection, { ...described, file, signal }),
  };
}
