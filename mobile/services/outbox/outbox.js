/**
 * One user's outbox for one server. It knows no platform: the store, the transport, the network and the
 * clock are passed in. A call that changes it resolves once the change is on the device, and rejects if not.
 */
import { createActor, waitFor } from 'xstate';
import * as Item from './items.js';
import { kindOf } from './kinds/index.js';
import { outboxMachine } from './machine.js';
import { createQueue } from './queue.js';
import { createRestores } from './restores.js';
import { createSender } from './sender.js';
import { createSentWork } from './sentWork.js';

/** How long a form waits to hear what the server says to its record. */
const VERDICT_WAIT_MS = 4_000;

export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

export function startOutbox({ store, transport, watchConnection, clock = systemClock, newId, onError }) {
  const files = store.files;
  const onChange = (items) => actor.send({ type: 'changed', items });
  const queue = createQueue({ records: store.items, newId, onChange });
  const sentWork = createSentWork({ records: store.sent, files, clock });
  const restores = createRestores({ queue, sentWork, records: store.sent, transport });
  const sender = createSender({ queue, sentWork, restores, files, transport, clock, newId, onError });

  async function retryWhere(matches) {
    for (const { id } of queue.list().filter(matches)) await queue.note(id, Item.retried);
  }
  const retryFailed = () => retryWhere(({ state }) => state === 'failed');

  const actor = createActor(outboxMachine, {
    clock,
    input: {
      open: () => queue.load().then(retryFailed),
      advance: (id, signal) =>
        store.exclusively(() => (id ? sender.advance(id, signal) : sender.check(signal))),
      onError,
    },
  }).start();

  const opened = () => waitFor(actor, (snapshot) => !snapshot.matches('opening'));
  const wake = () => actor.send({ type: 'wake' });

  const stopWatchingTabs = store.watchItems((id) => queue.reread(id).catch(onError));
  const stopWatchingConnection = watchConnection((connected) => {
    if (connected) retryFailed().then(wake);
    else actor.send({ type: 'disconnected' });
  });

  function stop() {
    stopWatchingTabs();
    stopWatchingConnection();
    actor.stop();
  }

  /** Changes a record's unsent work, starting from `seen`, the server's copy, when there is none. */
  async function amend(seen, change) {
    await opened();
    const id = queue.find(seen.record.id)?.id ?? seen.record.id;
    return queue.save(id, (item) => {
      if (item && Item.isUnsent(item)) return change(item);
      // The version goes on counting, so that a verdict on the earlier work can't pass for one on this.
      const { version = 1, answered = [], withdrawnIds = [], fileIds = [] } = item ?? {};
      const fresh = Item.itemOfStored({ ...seen, order: queue.nextOrder() });
      const next = change({ ...fresh, id, version, answered, withdrawnIds, fileIds });
      return next.requests.length > 0 ? next : item;
    });
  }

  const change = (id, update) =>
    queue.save(id, (item) => (item && Item.isUnsent(item) ? update(item) : item));

  return {
    actor,
    store,

    /** Queues a new record, whose files are already in the store. The same record twice is queued once. */
    async submit({ kind, record, labels }) {
      await opened();
      const waiting = queue
        .list()
        .filter((item) => item.kind === kind && item.intent === 'create' && Item.isUnsent(item))
        .map((item) => item.record);
      const stamped = kindOf({ kind }).stamp(record, { now: clock.now(), waiting });
      const order = queue.nextOrder();
      return queue.save(record.id, (item) => item ?? Item.newItem({ kind, record: stamped, labels, order }));
    },

    /** `seen` is `{ kind, record, labels }` as the author saw them. `changes` holds whole fields and whole lists. */
    async edit(seen, changes, labels) {
      const edit = { seen: seen.record, changes, labels, editId: newId() };
      const item = await amend(seen, (now) => {
        if (now.intent === 'delete') return now;
        return Item.isGone(now) ? Item.underNewId(Item.edited(now, edit), newId()) : Item.edited(now, edit);
      });
      if (item && item.record.id !== seen.record.id) await sentWork.disown(seen.record.id).catch(onError);
      return item;
    },

    remove: (seen) => amend(seen, Item.deleted),

    /** Gives up an item's unsent work: a new record is deleted, and of an edit nothing more is sent. */
    async discard(id) {
      const item = await queue.reread(id);
      if (!item || (item.intent === 'delete' && Item.isUnsent(item))) return;
      if (!Item.isUnsent(item)) return sender.release(item);
      if (Item.isGone(item) || Item.awaitsRecord(item)) return sender.forget(item);
      if (item.intent === 'create') return change(id, Item.deleted);
      if (item.state === 'refused' && item.requests[0]?.isResent) return sender.forget(item);
      const editId = newId();
      const rest = Item.withEditsDiscarded(item, editId);
      if (rest.requests.length + rest.unsentFileIds.length === 0)
        return sender.release({ ...rest, version: item.version });
      return change(id, (now) => Item.withEditsDiscarded(now, editId));
    },

    /** Takes the files that the server refused off their record. */
    leaveOutRefusedFiles: (id) =>
      change(id, (item) => Item.withoutFiles(item, Item.idsOf(item.refusedFiles), newId())),

    /** Answers the server's question about an item: it is to be saved all the same. */
    insist: (id) => change(id, Item.insisted),

    /** Resolves to the item once the server has spoken on its text, or it seems that it will not soon. */
    async verdictOn(id) {
      const itemIn = ({ context }) => context.items.find((item) => item.id === id);
      const isOpen = (item) => item?.state === 'queued' && item.attempts === 0 && item.requests.length > 0;
      const isOver = (snapshot) => snapshot.context.misses > 0 || !isOpen(itemIn(snapshot));
      await waitFor(actor, isOver, { timeout: VERDICT_WAIT_MS }).catch(() => {});
      return itemIn(actor.getSnapshot());
    },

    /** For a user who may no longer see money: the costs that they have sent leave the device. */
    async dropSentCosts() {
      await opened();
      const isCost = (each) => kindOf(each).isMoney;
      for (const item of queue.list().filter(isCost)) if (!Item.isUnsent(item)) await sender.forget(item);
      for (const { id } of (await sentWork.all()).filter(isCost)) await sentWork.drop(id);
    },

    /** Tries one item again, or all that wait, now, whatever the device says of its connection. */
    async retry(id) {
      await opened();
      await (id ? retryWhere((item) => item.id === id) : retryFailed());
      wake();
    },

    /** Takes the epoch that another of the app's requests has heard, which may tell of a restore. */
    hear(epoch) {
      if (restores.doubts(epoch)) wake();
    },

    /** Resolves when there is nothing more to do for the moment. */
    settled: () => waitFor(actor, (snapshot) => snapshot.hasTag('settled')),

    stop,

    /** For a deleted account, whose work can never be sent. */
    erase() {
      stop();
      return store.erase();
    },
  };
}
