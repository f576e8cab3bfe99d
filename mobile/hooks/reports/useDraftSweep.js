/** Clears unfinished edits of reports that have been deleted, since nothing leads to them any more. */
import { useEffect } from 'react';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { recordError } from '@/services/crashLog';
import { isUnsent } from '@/services/outbox/items';
import { readDrafts } from '@/services/outbox/storedDrafts';
import { reportPath } from './reads';

const noteFailure = (error) => recordError(error, 'draft');

export function useDraftSweep() {
  const { api } = useSession();
  const { actor, store } = useOutbox();

  useEffect(() => {
    const isDeleted = (reportId) =>
      api.get(reportPath(reportId)).then(
        () => false,
        ({ code }) => code === 'not_found' || code === 'deleted',
      );

    async function sweep(unsentIds) {
      for (const { id, base, ownPhotoIds } of await readDrafts(store, noteFailure)) {
        if (!base || unsentIds.includes(base.record.id) || !(await isDeleted(base.record.id))) continue;
        await store.files.remove(ownPhotoIds);
        await store.drafts.update(id, () => null);
      }
    }

    // At the start, and whenever an item is sent or leaves the outbox.
    let sweptAt;
    function sweepIfMoved(snapshot) {
      const { items } = snapshot.context;
      const unsentIds = items.filter(isUnsent).map(({ record }) => record.id);
      const standing = `${items.length} ${unsentIds}`;
      if (snapshot.matches('opening') || standing === sweptAt) return;
      sweptAt = standing;
      sweep(unsentIds).catch(noteFailure);
    }
    sweepIfMoved(actor.getSnapshot());
    // Not on renders: a deletion can be queued and answered between two of them.
    const subscription = actor.subscribe(sweepIfMoved);
    return () => subscription.unsubscribe();
  }, [api, actor, store]);
}
