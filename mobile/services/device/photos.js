/** Takes or picks a report's photos and receipts and makes them ready to upload: upright JPEGs, each with a thumbnail. */
import { newId } from '../ids';
import { openPicker, recoverChoice } from './picker';
import { prepareChoice } from './picking';
import { attachmentSize, photoSize, thumbnailSize } from './pictureSizes';
import { shrinkPhoto } from './shrinkPhoto';

async function preparePhoto(picked, { isReceipt }) {
  const keptSize = isReceipt ? attachmentSize : photoSize;
  const [file, thumb] = await shrinkPhoto(picked.file, (size) => [keptSize(size), thumbnailSize(size)]);
  return { id: newId(), width: file.width, height: file.height, file, thumb };
}

async function photosOf(choosing, options) {
  const { ready, ...outcome } = await prepareChoice(choosing, options, (picked) =>
    preparePhoto(picked, options),
  );
  return { photos: ready, ...outcome };
}

/**
 * Opens the `camera` or the `gallery` for at most `limit` photos. Call it inside the tap, and wait for it only once
 * `onChosen()` has been called: a picker may never answer. Resolves to `{ photos, unreadable, overLimit,
 * cameraDenied }`. A photo's `file` suits `uploadFile`, and lasts until the system clears its cache. One that `isReceipt` is
 * kept as legible as an expense's attachment.
 */
export const pickPhotos = (from, options) => photosOf(openPicker(from, options.limit), options);

/** Like `pickPhotos`, for what was chosen just before Android killed the app to make room for the camera. */
export const recoverPhotos = (options) => photosOf(recoverChoice(), options);
