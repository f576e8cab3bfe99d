/** Picks files from the device. The library gives a browser's file as `file`, and a phone's as `uri`. */
import { getDocumentAsync } from 'expo-document-picker';
import { FILE_TYPES } from '#rules';

/** Resolves to `{ name, size, mimeType, file }` for each, where `file` suits `uploadFile`. */
export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ type: FILE_TYPES, multiple: true });
  return (assets ?? []).map(({ name, size, mimeType, uri, file }) => ({
    name,
    size,
    mimeType,
    file: { uri, blob: file },
  }));
}
