/** Shrinks a diary's photos as far as it takes for the file to go by mail, and no further. */
import { hasThumbnail } from '#rules';

import { thumbnailOf } from '../media/thumbnail.js';

// Mail makes a file a third larger, and most mailboxes take 25 MB.
const PHOTO_BYTES_IN_ALL = 17_000_000;
const SIZES = [1280, 1024, 860, 720, 600, 480, 400, 320].map((edge) => ({
  edge,
  quality: edge > 900 ? 65 : 55,
}));
// With this much room to spare, the next photo is tried one size up.
const ROOM_TO_GROW = 1.4;

/** Gives a function from each of `count` photos, in turn, to its JPEG, or to null if it cannot be shown. */
export function photoShrinker({ files, request }, count) {
  let [bytesLeft, photosLeft, step] = [PHOTO_BYTES_IN_ALL, count, 0];

  async function shrunkTo(share, { storageKey, contentType }) {
    for (; ; step += 1) {
      const jpeg = await thumbnailOf(files.pathOf(storageKey), contentType, SIZES[step]);
      if (jpeg.length > share && step < SIZES.length - 1) continue;
      if (jpeg.length * ROOM_TO_GROW < share && step > 0) step -= 1;
      bytesLeft -= jpeg.length;
      return jpeg;
    }
  }

  return async (photo) => {
    const share = bytesLeft / Math.max(1, photosLeft);
    photosLeft -= 1;
    if (!hasThumbnail(photo.contentType)) return null;
    // One file that the disk has lost must not cost the client the rest.
    return shrunkTo(share, photo).catch((error) => {
      request.log.error({ err: error });
      return null;
    });
  };
}
