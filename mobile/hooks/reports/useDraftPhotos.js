/** A draft's photos and receipts. Each is moved to lasting storage before the draft names it. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '#rules';
import { useOutbox } from '@/context/outbox';
import { recordError } from '@/services/crashLog';
import { pickPhotos, recoverPhotos } from '@/services/device/photos';
import { usePhotoFiles } from './reads';

const DOUBLE_TAP_MS = 700;

export function useDraftPhotos({ draft, current, change }) {
  const { store } = useOutbox();
  const [outcome, setOutcome] = useState(null);
  const [isBusy, setBusy] = useState(false);
  const adding = useRef(null);
  const openedAt = useRef(0);
  /** How many pictures may still be added: as photos, or as the receipt of the cost line `costId`. */
  const room = (costId) =>
    costId
      ? current().costs.filter(({ id, receiptId }) => id === costId && !receiptId).length
      : LIMITS.photosPerReport - current().photos.length;

  async function keepEach({ photos, overLimit, ...rest }, costId) {
    // A slow picker's photos may arrive after those of the next one.
    const fitting = photos.slice(0, room(costId));
    for (const photo of fitting) {
      const { id, width, height } = photo;
      await store.files.keep(photo);
      await change((now) => ({
        ...(costId
          ? { costs: now.costs.map((line) => (line.id === costId ? { ...line, receiptId: id } : line)) }
          : { photos: [...now.photos, { id, width, height }] }),
        ownPhotoIds: [...now.ownPhotoIds, id],
      }));
    }
    return { ...rest, overLimit: overLimit + photos.length - fitting.length };
  }

  /** Resolves to whether all that was chosen is in the draft. */
  async function keep(picked, costId) {
    const kept = await keepEach(picked, costId).catch((error) => {
      recordError(error, 'photos');
      return { notStored: true };
    });
    setOutcome(kept);
    if (current().isPickerOpen) await change(() => ({ isPickerOpen: false }));
    return !(kept.notStored || kept.unreadable || kept.overLimit);
  }

  /** Nothing waits for a picker, which may never answer: only for the photos that were chosen in it. */
  function take(pick, costId) {
    let earlier;
    const taking = pick({ limit: room(costId), isReceipt: Boolean(costId), onChosen }).then(async (picked) =>
      [await earlier, await keep(picked, costId)].every((isWhole) => isWhole !== false),
    );
    async function onChosen() {
      earlier = adding.current;
      adding.current = taking;
      setBusy(true);
      await taking;
      if (adding.current !== taking) return;
      adding.current = null;
      setBusy(false);
    }
  }

  function add(from, costId = null) {
    // A second picker would leave an iPhone's first with nobody to answer to.
    if (current().isPickerOpen && Date.now() - openedAt.current < DOUBLE_TAP_MS) return;
    openedAt.current = Date.now();
    setOutcome(null);
    // Android may kill the app while the camera is open. The mark says whose photo it is on the return.
    // It is not awaited, because WebKit opens a picker only inside the tap.
    change(() => ({ isPickerOpen: true, receiptFor: costId }));
    take((options) => pickPhotos(from, options), costId);
  }

  const recover = useEffectEvent(() => {
    if (current().isPickerOpen) take(recoverPhotos, current().receiptFor);
  });
  useEffect(() => recover(), []);

  async function remove({ id }) {
    const isOwn = current().ownPhotoIds.includes(id);
    await change((now) => ({
      photos: now.photos.filter((photo) => photo.id !== id),
      costs: now.costs.map((line) => (line.receiptId === id ? { ...line, receiptId: null } : line)),
      ownPhotoIds: now.ownPhotoIds.filter((own) => own !== id),
    }));
    if (isOwn) await store.files.remove([id]);
  }

  return {
    files: usePhotoFiles(draft.photos),
    isFull: draft.photos.length >= LIMITS.photosPerReport,
    isBusy,
    outcome,
    clearOutcome: () => setOutcome(null),
    add,
    /** For when the camera is refused: the same picture, from the gallery. */
    addFromGallery: () => add('gallery', current().receiptFor),
    remove,
    /** Waits for photos that are being shrunk. Resolves to false if one of those did not get into the draft. */
    settled: async () => (await adding.current) ?? true,
  };
}
