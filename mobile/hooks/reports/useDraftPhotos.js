/** A draft's photos. Each is moved to lasting storage before the draft names it. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '#rules';
import { useOutbox } from '@/context/outbox';
import { recordError } from '@/services/crashLog';
import { pickPhotos, recoverPhotos } from '@/services/device/photos';
import { usePhotoFiles } from './reads';

export function useDraftPhotos({ draft, current, change }) {
  const { store } = useOutbox();
  const [outcome, setOutcome] = useState(null);
  const [isBusy, setBusy] = useState(draft.isPickerOpen);
  const adding = useRef(null);
  const room = () => LIMITS.photosPerReport - current().photos.length;

  async function keep(picked) {
    try {
      for (const photo of picked.photos) {
        const { id, width, height } = photo;
        await store.photos.keep(photo);
        await change((now) => ({
          photos: [...now.photos, { id, width, height }],
          ownPhotoIds: [...now.ownPhotoIds, id],
        }));
      }
      setOutcome(picked);
    } catch (error) {
      recordError(error, 'photos');
      setOutcome({ notStored: true });
    }
    await change(() => ({ isPickerOpen: false }));
    setBusy(false);
  }

  function add(from) {
    setOutcome(null);
    setBusy(true);
    // Android may kill the app while the camera is open. The mark says whose photo it is on the return.
    adding.current = change(() => ({ isPickerOpen: true }))
      .then(() => pickPhotos(from, room()))
      .then(keep);
  }

  const recover = useEffectEvent(() => {
    if (current().isPickerOpen) adding.current = recoverPhotos(room()).then(keep);
  });
  useEffect(() => recover(), []);

  async function remove({ id }) {
    const isOwn = current().ownPhotoIds.includes(id);
    await change((now) => ({
      photos: now.photos.filter((photo) => photo.id !== id),
      ownPhotoIds: now.ownPhotoIds.filter((own) => own !== id),
    }));
    if (isOwn) await store.photos.remove([id]);
  }

  return {
    files: usePhotoFiles(draft.photos),
    isFull: draft.photos.length >= LIMITS.photosPerReport,
    isBusy,
    outcome,
    clearOutcome: () => setOutcome(null),
    add,
    remove,
    /** Resolves once a photo that is being shrunk is in the draft. */
    settled: () => adding.current,
  };
}
