/**
 * When the outbox sends, and what. The device's word on its connection is only a hint: a request that gets
 * an answer is the one proof of a signal, so the machine keeps trying, slowly, whatever the device says.
 */
import { assign, enqueueActions, fromPromise, setup } from 'xstate';
import { nextStep } from './items.js';

const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 30_000;
const AWAITED_WAIT_MS = 60_000;
const MISSES_WHEN_DISCONNECTED = 5;

const backoff = (failures) => Math.min(FIRST_WAIT_MS * 2 ** Math.max(failures - 1, 0), LONGEST_WAIT_MS);

/** Every record's text goes before any file: on a thin signal the office gets the figures first. */
function nextItem({ items, restingIds, stalledId }) {
  const ready = items.filter(({ id, state }) => state === 'queued' && !restingIds.includes(id));
  const afterStalled = ready.findIndex(({ id }) => id === stalledId) + 1;
  return ready.find((item) => nextStep(item) !== 'file') ?? ready[afterStalled % ready.length];
}

/** A look for a restore comes after the items, whose answers would show it too, and is not worth a try while there seems to be no signal. */
const hasWork = (context) => nextItem(context) !== undefined || (context.isCheckDue && context.misses === 0);

const outcomeIs = (outcome) => ({ type: 'outcomeIs', params: outcome });

export const outboxMachine = setup({
  actors: {
    open: fromPromise(({ input }) => input.open()),
    advance: fromPromise(({ input, signal }) => input.advance(input.currentId, signal)),
  },
  guards: {
    hasWork: ({ context }) => hasWork(context),
    hasSignal: ({ context }) => context.misses === 0,
    outcomeIs: ({ event }, outcome) => event.output.outcome === outcome,
  },
  actions: {
    pick: assign(({ context }) => {
      const item = nextItem(context);
      return item ? { currentId: item.id } : { currentId: null, isCheckDue: false };
    }),
    gotAnswer: enqueueActions(({ context, enqueue }) => {
      enqueue.assign({ misses: 0 });
      enqueue.emit({ type: 'answered', item: context.items.find(({ id }) => id === context.currentId) });
    }),
    missed: assign(({ context }) => ({ misses: context.misses + 1, stalledId: context.currentId })),
    rest: enqueueActions(({ context: { currentId: id, restingIds }, event, enqueue }) => {
      enqueue.assign({ restingIds: [...restingIds, id] });
      const { outcome, attempts = 0 } = event.output;
      enqueue.raise(
        { type: 'rested', id },
        { delay: outcome === 'awaited' ? AWAITED_WAIT_MS : backoff(attempts) },
      );
    }),
    startAfresh: assign({ misses: 0, restingIds: [], stalledId: null, isCheckDue: true }),
    reportError: ({ context, event }) => context.onError(event.error),
  },
  delays: { hold: ({ context }) => backoff(context.misses), reopen: FIRST_WAIT_MS },
}).createMachine({
  id: 'outbox',
  context: ({ input }) => ({
    ...input,
    items: [],
    // The item on its way, or null during a look for a restore.
    currentId: null,
    isCheckDue: true,
    // Items that wait out an error, the item whose request last went unanswered, and how many did in a row.
    restingIds: [],
    stalledId: null,
    misses: 0,
  }),
  on: {
    changed: { actions: assign({ items: ({ event }) => event.items }) },
    disconnected: { actions: assign({ misses: MISSES_WHEN_DISCONNECTED }) },
    wake: { actions: 'startAfresh' },
    rested: {
      actions: assign({
        restingIds: ({ context, event }) => context.restingIds.filter((id) => id !== event.id),
      }),
    },
  },
  initial: 'opening',
  states: {
    opening: {
      invoke: {
        src: 'open',
        input: ({ context }) => context,
        onDone: 'idle',
        onError: { target: 'unreadable', actions: 'reportError' },
      },
    },
    unreadable: { tags: 'settled', after: { reopen: 'opening' } },
    idle: {
      tags: 'settled',
      always: { guard: 'hasWork', target: 'holding' },
    },
    holding: {
      tags: 'settled',
      always: [
        { guard: ({ context }) => !hasWork(context), target: 'idle' },
        { guard: 'hasSignal', target: 'sending' },
      ],
      after: { hold: 'sending' },
    },
    sending: {
      entry: 'pick',
      invoke: {
        src: 'advance',
        input: ({ context }) => context,
        onDone: [
          { guard: outcomeIs('signedOut'), target: 'signedOut' },
          { guard: outcomeIs('checked'), target: 'idle' },
          // The screens read again after a record's last file, not after each: they share its thin link.
          { guard: outcomeIs('uploaded'), target: 'idle', actions: assign({ misses: 0 }) },
          { guard: outcomeIs('awaited'), target: 'idle', actions: 'rest' },
          { guard: outcomeIs('offline'), target: 'idle', actions: 'missed' },
          { guard: outcomeIs('busy'), target: 'idle', actions: ['gotAnswer', 'rest'] },
          { target: 'idle', actions: 'gotAnswer' },
        ],
        onError: { target: 'idle', actions: ['missed', 'reportError'] },
      },
    },
    signedOut: { tags: 'settled' },
  },
});

/** The id of the item that is on its way now. A try with no sign of a signal still counts as waiting. */
export const syncingIdOf = (snapshot) =>
  snapshot.matches('sending') && snapshot.context.misses === 0 ? snapshot.context.currentId : null;
