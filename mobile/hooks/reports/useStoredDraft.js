/** A draft that is written to the device on every change, so that it outlives the app. */
import { useCallback, useEffect, useRef, useState } from 'react';
import { useOutbox } from '@/context/outbox';
import { recordError } from '@/services/crashLog';
import { hasContent } from '@/services/outbox/draft';
import { FORMAT } from '@/services/outbox/items';

const isWorthKeeping = (draft) => draft.isTouched && (draft.base || draft.isPickerOpen || hasContent(draft));

/**
 * `choose(storedDrafts)` gives the draft to begin with; until then `draft` is null. `change(update)` and
 * `replace(next)` resolve once the device has been asked to store it, and `isUnsaved` says that it would not.
 */
export function useStoredDraft(choose) {
  const { store } = useOutbox();
  const [draft, setDraft] = useState(null);
  const [isUnsaved, setUnsaved] = useState(false);
  // Taps come faster than renders, and each must build on the one before.
  const latest = useRef(null);
  const firstChoice = useRef(choose);

  const show = useCallback((next) => {
    latest.current = next;
    setDraft(next);
  }, []);

  useEffect(() => {
    store.drafts
      .all()
      .catch((error) => (recordError(error, 'draft'), []))
      .then((stored) => show(firstChoice.current(stored.filter(({ format }) => format === FORMAT))));
  }, [store, show]);

  const write = useCallback(
    (id, record) =>
      store.drafts
        .update(id, () => record)
        .then(
          () => setUnsaved(false),
          () => setUnsaved(true),
        ),
    [store],
  );

  const change = useCallback(
    (update) => {
      const next = { ...latest.current, ...update(latest.current), isTouched: true, changedAt: Date.now() };
      show(next);
      return write(next.id, isWorthKeeping(next) ? next : null);
    },
    [show, write],
  );

  const replace = useCallback(
    async (next) => {
      const { id } = latest.current;
      show(next);
      if (isWorthKeeping(next)) await write(next.id, next);
      if (id !== next.id || !isWorthKeeping(next)) await write(id, null);
    },
    [show, write],
  );

  return { draft, current: () => latest.current, change, replace, isUnsaved };
}
