/** Picks receipts and invoices and makes them ready to upload. The server judges a file's kind, by its content. */
import { LIMITS } from '#rules';
import { i18next } from '../i18n';
import { openPicker } from './picker';
import { prepareChoice } from './picking';
import { attachmentSize } from './pictureSizes';
import { shrinkPhoto } from './shrinkPhoto';

const isHeic = ({ mimeType, name }) => /^image\/hei[cf]/.test(mimeType) || /\.hei[cf]$/i.test(name);
const isPicture = (picked) => /^image\//.test(picked.mimeType) || isHeic(picked);

/** Resolves to the picture as a JPEG, or to nothing if it needs no change or this device can't decode it. */
async function shrink(picked, { isOriginalFine }) {
  function sizesFor(upright) {
    const size = attachmentSize(upright);
    return isOriginalFine && size.width === upright.width ? [] : [size];
  }
  const [file] = await shrinkPhoto(picked.file, sizesFor).catch(() => []);
  return file && { size: file.size, mimeType: 'image/jpeg', file };
}

async function prepareFile(picked) {
  if (!isPicture(picked)) return picked;
  // Few browsers can show a HEIC.
  const isOriginalFine = !isHeic(picked) && picked.size <= LIMITS.fileBytes;
  const jpeg = await shrink(picked, { isOriginalFine });
  return jpeg ? { ...jpeg, name: picked.name.replace(/(\.\w{3,4})?$/, '.jpg') } : picked;
}

/** A camera's name for a photo says nothing, and its original tells where it was taken. */
async function preparePhoto(picked) {
  const jpeg = await shrink(picked, { isOriginalFine: false });
  return { ...picked, ...jpeg, name: i18next.t('attachments.photo') };
}

/**
 * Opens the `camera`, the `gallery` or the `files` for at most `limit` attachments. Call it inside the tap, and wait
 * for it only once `onChosen()` has been called: a picker may never answer. Resolves to `{ files, unreadable,
 * overLimit, cameraDenied }`, where a file is `{ name, size, mimeType, file }` and suits `uploadFile`.
 */
export async function pickAttachments(from, options) {
  const prepare = from === 'files' ? prepareFile : preparePhoto;
  const { ready, ...outcome } = await prepareChoice(openPicker(from, options.limit), options, prepare);
  return { files: ready, ...outcome };
}
