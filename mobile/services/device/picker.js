/** The phone's camera, gallery and file picker. */
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { PICKABLE_TYPES } from './pickableTypes';

const PICTURES = { mediaTypes: ['images'] };

const choiceOf = (result) => ({
  chosen: (result?.assets ?? []).map(({ uri, name, fileName, size, fileSize, mimeType }) => ({
    name: name ?? fileName,
    size: size ?? fileSize,
    mimeType,
    file: { uri },
  })),
});

/**
 * Opens the `camera`, the `gallery`, the `files` or one `sheet`. Resolves to `{ chosen, cameraDenied }`, with `{ name, size,
 * mimeType, file }` for each that was chosen. Only the gallery can hold the user to `limit`.
 */
export async function openPicker(from, limit) {
  if (from === 'files') return choiceOf(await getDocumentAsync({ type: PICKABLE_TYPES, multiple: true }));
  // Android has many names for CSV, and the server tells a file by its content.
  if (from === 'sheet') return choiceOf(await getDocumentAsync());
  if (from === 'gallery') {
    const several = { ...PICTURES, allowsMultipleSelection: true, selectionLimit: limit };
    return choiceOf(await ImagePicker.launchImageLibraryAsync(several));
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted
    ? choiceOf(await ImagePicker.launchCameraAsync(PICTURES))
    : { chosen: [], cameraDenied: true };
}

/** Like `openPicker`, for what was chosen just before Android killed the app to make room for the camera. */
export const recoverChoice = async () => choiceOf(await ImagePicker.getPendingResultAsync());
