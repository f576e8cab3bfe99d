/** Takes or picks photos and makes them ready to upload: upright JPEGs, each with a thumbnail. */
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '#rules';
import { newId } from '../ids';
import { shrinkPhoto } from './shrinkPhoto';

const within =
  (edge) =>
  ({ width, height }) => {
    const scale = Math.min(edge / Math.max(width, height), 1);
    return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
  };

const FITS = [within(LIMITS.photoEdgePx), within(LIMITS.thumbnailEdgePx)];
const NOTHING = { photos: [], unreadable: 0, overLimit: 0, cameraDenied: false };

async function prepare(picking, limit) {
  const assets = await picking.then(
    (result) => result?.assets ?? [],
    () => null,
  );
  if (!assets) return { ...NOTHING, unreadable: 1 };
  const photos = [];
  const taken = assets.slice(0, limit);
  // One at a time: ten decoded camera pictures at once would not fit in a cheap phone's memory.
  for (const asset of taken) {
    const [file, thumb] = await shrinkPhoto(asset, FITS, LIMITS.photoQuality).catch(() => []);
    if (file) photos.push({ id: newId(), width: file.width, height: file.height, file, thumb });
  }
  return {
    ...NOTHING,
    photos,
    unreadable: taken.length - photos.length,
    overLimit: assets.length - taken.length,
  };
}

/**
 * Opens the `camera` or the `gallery` for at most `limit` photos. Resolves to `{ photos, unreadable, overLimit,
 * cameraDenied }`, the middle two being counts. A photo's `file` suits `uploadFile`, and lasts until the
 * system clears its cache.
 */
export async function pickPhotos(from, limit) {
  const options = { mediaTypes: ['images'] };
  if (from === 'gallery') {
    const several = { ...options, allowsMultipleSelection: true, selectionLimit: limit };
    return prepare(ImagePicker.launchImageLibraryAsync(several), limit);
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted
    ? prepare(ImagePicker.launchCameraAsync(options), limit)
    : { ...NOTHING, cameraDenied: true };
}

/** Like `pickPhotos`, for what was chosen just before Android killed the app to make room for the camera. */
export const recoverPhotos = (limit) => prepare(ImagePicker.getPendingResultAsync(), limit);
