/**
 * One user's outbox for one server. It knows no platform: the store, the transport, the network and the
 * clock are passed in. A call that changes it resolves once the change is on the device, and rejects if not.
 */
import { createActor, waitFor } from 'xstate';
import * as Item from './items.js';
import { outboxMachine } from './machine.js';
import { createQueue } from './queue.js';
import { createSteps } from './steps.js';

export const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, ms) => setTimeout(callback, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

export function startOutbox({ store, transport, watchConnection, clock = systemClock, newId, onError }) {
  const queue = createQueue(store.items, (items) => actor.send({ type: 'changed', items }));
  const steps = createSteps({ queue, photos: store.photos, transport, clock, onError });

  async function retryWhere(matches) {
    for (const { id } of queue.list().filter(matches)) await queue.note(id, Item.retried);
  }
  const retryFailed = () => retryWhere(({ state }) => state === 'failed');

  const actor = createActor(outboxMachine, {
    clock,
    input: {
      open: () => queue.load().then(retryFailed),
      advance: (id, signal) => store.exclusively(() => steps.advance(id, signal)),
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

  const itemIdOf = (reportId) => queue.list().find(({ report }) => report.id === reportId)?.id ?? reportId;

  /** Changes a report's unsent work, starting from `stored`, the server's copy, when there is none. */
  async function amend(given, change) {
    const stored = { revision: 1, ...given, report: given.record ?? given.report };
    await opened();
    const id = itemIdOf(stored.report.id);
    return queue.save(id, (item) => {
      if (item && Item.isUnsent(item)) return change(item);
      // The version goes on counting, so that an answer meant for the earlier work can't pass for this.
      const versions = item && { version: item.version, sentVersion: item.version };
      return change({ ...Item.itemOfStored({ ...stored, order: queue.nextOrder() }), ...versions, id });
    });
  }

  return {
    actor,
    store,

    /** Queues a new report, whose photos are already in the store. The same report twice is queued once. */
    async submit(given, givenLabels) {
      const { record: report, labels } = given.record ? given : { record: given, labels: givenLabels };
      await opened();
      // A clock that was set back must not make a later report lose to an earlier one.
      const previous = queue.list().findLast((item) => item.intent === 'create' && Item.isUnsent(item));
      const earliest = previous ? Date.parse(previous.report.createdAt) + 1 : 0;
      const createdAt = new Date(Math.max(clock.now(), earliest)).toISOString();
      const order = queue.nextOrder();
      return queue.save(
        report.id,
        (item) => item ?? Item.newItem({ report: { ...report, createdAt }, labels, order }),
      );
    },

    /** `stored` is `{ report, revision, labels }` as the author saw them before making `changes`. */
    edit: (stored, changes, labels) =>
      amend(stored, (item) => {
        if (item.intent === 'delete') return item;
        return Item.edited(Item.isGone(item) ? Item.reborn(item, newId()) : item, changes, labels);
      }),

    remove: (stored) => amend(stored, Item.deleted),

    /** Gives up an item's unsent work: a new report is deleted, and one that had synced stays as it is. */
    async discard(id) {
      const item = await queue.reread(id);
      if (item && !Item.discarded(item)) await steps.forget(item);
      else await queue.save(id, (now) => now && Item.discarded(now));
    },

    /** Tries one item again, or all that wait, now, whatever the device says of its connection. */
    async retry(id) {
      await opened();
      await (id ? retryWhere((item) => item.id === id) : retryFailed());
      wake();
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
