/** Clears unfinished edits of reports that have been deleted, since nothing leads to them any more. */
import { useEffect } from 'react';
import { useOutbox, useOutboxIsOpen, useOutboxItems } from '@/context/outbox';
import { useSession } from '@/context/session';
import { recordError } from '@/services/crashLog';
import { isUnsent } from '@/services/outbox/items';
import { readDrafts } from '@/services/outbox/storedDrafts';
import { reportPath } from './reads';

const noteFailure = (error) => recordError(error, 'draft');

export function useDraftSweep() {
  const { api } = useSession();
  const { store } = useOutbox();
  const isOpen = useOutboxIsOpen();
  const items = useOutboxItems();
  const unsentIds = items
    .filter(isUnsent)
    .map(({ record }) => record.id)
    .join();

  // At the start, and whenever an item is sent or leaves the outbox, as a deletion does.
  useEffect(() => {
    const isDeleted = (reportId) =>
      api.get(reportPath(reportId)).then(
        () => false,
        ({ code }) => code === 'not_found' || code === 'deleted',
      );

    async function sweep() {
      for (const { id, base, ownPhotoIds } of await readDrafts(store, noteFailure)) {
        if (!base || unsentIds.includes(base.record.id) || !(await isDeleted(base.record.id))) continue;
        await store.files.remove(ownPhotoIds);
        await store.drafts.update(id, () => null);
      }
    }
    if (isOpen) sweep().catch(noteFailure);
  }, [api, store, isOpen, unsentIds, items.length]);
}
