/** Drafts that are written to the device on every change, so that they outlive the app. One of them is open. */
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useOutbox } from '@/context/outbox';
import { useDraftsAtStart } from '@/context/session';
import { recordError } from '@/services/crashLog';
import { hasContent } from '@/services/outbox/draft';
import { isChanged } from '@/services/outbox/editDraft';
import { readDrafts } from '@/services/outbox/storedDrafts';
import { createStore } from '@/services/store';

const isWorthKeeping = (draft) =>
  draft.isTouched && (draft.isPickerOpen || (draft.base ? isChanged(draft) : hasContent(draft)));

const noteFailure = (error) => recordError(error, 'draft');

/**
 * `choose(storedDrafts)` gives the drafts to hold, the open one first; until then the result is null. Each is handed
 * out as `{ draft, current, change, replace, open, isUnsaved }`, which stay with it when another is opened, so that a
 * late photo lands where it was taken. `change(update)` and `replace(next)` resolve once the device has been asked to
 * store it, and `isUnsaved` says that it would not. The open one also has the `others`, and `add(draft)`.
 */
export function useStoredDrafts(choose) {
  const { store } = useOutbox();
  const atStart = useDraftsAtStart();
  // Taps come faster than renders, and each must build on the one before.
  const [held] = useState(() => createStore(atStart && choose(atStart)));
  const drafts = useSyncExternalStore(held.subscribe, held.get);
  const [openAt, setOpenAt] = useState(0);
  const [unsaved, setUnsaved] = useState({});

  const hold = useEffectEvent((stored) => held.set(choose(stored)));
  useEffect(() => {
    if (held.get()) return;
    readDrafts(store, noteFailure)
      .catch((error) => (noteFailure(error), []))
      .then((stored) => hold(stored));
  }, [store, held]);

  function handOut(at) {
    const current = () => held.get()[at];
    const put = (next) => held.set(held.get().map((draft, index) => (index === at ? next : draft)));
    const mark = (isUnsaved) => () =>
      setUnsaved((now) => (now[at] === isUnsaved ? now : { ...now, [at]: isUnsaved }));
    const write = (id, record) => store.drafts.update(id, () => record).then(mark(false), mark(true));
    return {
      draft: drafts[at],
      isUnsaved: Boolean(unsaved[at]),
      current,
      open: () => setOpenAt(at),
      change(update) {
        const next = { ...current(), ...update(current()), isTouched: true, changedAt: Date.now() };
        put(next);
        return write(next.id, isWorthKeeping(next) ? next : null);
      },
      async replace(next) {
        const { id } = current();
        put(next);
        if (isWorthKeeping(next)) await write(next.id, next);
        if (id !== next.id || !isWorthKeeping(next)) await write(id, null);
      },
    };
  }

  function add(draft) {
    held.set([...held.get(), draft]);
    setOpenAt(held.get().length - 1);
  }

  if (!drafts) return null;
  const others = [...drafts.keys()].filter((at) => at !== openAt).map(handOut);
  return { ...handOut(openAt), others, add };
}

/** A stored draft as `view` makes it, for reading and for changing alike. */
export const seenThrough = (view, stored) => ({
  ...stored,
  draft: view(stored.draft),
  current: () => view(stored.current()),
  change: (update) =>
    stored.change((now) => {
      const seen = view(now);
      return { ...seen, ...update(seen) };
    }),
});
