/**
 * When the outbox sends, and what. The device's word on its connection is only a hint: a request that gets
 * an answer is the one proof of a signal, so the machine keeps trying, slowly, whatever the device says.
 */
import { assign, enqueueActions, fromPromise, setup } from 'xstate';
import { nextStep } from './items.js';

const FIRST_WAIT_MS = 2_000;
const LONGEST_WAIT_MS = 30_000;
const MISSES_WHEN_DISCONNECTED = 5;

const backoff = (failures) => Math.min(FIRST_WAIT_MS * 2 ** Math.max(failures - 1, 0), LONGEST_WAIT_MS);

/** Every report's text goes before any photo: on a thin signal the office gets the figures first. */
function nextItem({ items, restingIds, stalledId }) {
  const ready = items.filter(({ id, state }) => state === 'queued' && !restingIds.includes(id));
  const afterStalled = ready.findIndex(({ id }) => id === stalledId) + 1;
  return ready.find((item) => nextStep(item) !== 'photo') ?? ready[afterStalled % ready.length];
}

const outcomeIs = (outcome) => ({ type: 'outcomeIs', params: outcome });

export const outboxMachine = setup({
  actors: {
    open: fromPromise(({ input }) => input.open()),
    advance: fromPromise(({ input, signal }) => input.advance(input.currentId, signal)),
  },
  guards: {
    hasWork: ({ context }) => nextItem(context) !== undefined,
    hasSignal: ({ context }) => context.misses === 0,
    outcomeIs: ({ event }, outcome) => event.output.outcome === outcome,
  },
  actions: {
    pick: assign({ currentId: ({ context }) => nextItem(context)?.id ?? null }),
    gotAnswer: enqueueActions(({ enqueue }) => {
      enqueue.assign({ misses: 0 });
      enqueue.emit({ type: 'answered' });
    }),
    missed: assign(({ context }) => ({ misses: context.misses + 1, stalledId: context.currentId })),
    rest: enqueueActions(({ context: { currentId: id, restingIds }, event, enqueue }) => {
      enqueue.assign({ restingIds: [...restingIds, id] });
      enqueue.raise({ type: 'rested', id }, { delay: backoff(event.output.attempts ?? 0) });
    }),
    startAfresh: assign({ misses: 0, restingIds: [], stalledId: null }),
    reportError: ({ context, event }) => context.onError(event.error),
  },
  delays: { hold: ({ context }) => backoff(context.misses), reopen: FIRST_WAIT_MS },
}).createMachine({
  id: 'outbox',
  context: ({ input }) => ({
    ...input,
    items: [],
    currentId: null,
    // Items that wait out a server error, the item whose request last went unanswered, and how many did in a row.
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
        { guard: ({ context }) => nextItem(context) === undefined, target: 'idle' },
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
