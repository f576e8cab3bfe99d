/** Fetches a signed-in file from the server, to view it or to hand it to the share sheet. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onCacheWiped } from '../cache';
import { safeFileName } from '../fileName';
import { failureOf, RequestFailure } from '../http';

const folder = () => new Directory(Paths.cache, 'downloads');

onCacheWiped(() => folder().exists && folder().delete());

/** Resolves to a local address of the file at `path`, or of one just `picked`. It is streamed to disk, however large. */
export async function fetchServerFile({ server, token }, { path, name, picked }) {
  if (picked) return picked.uri;
  folder().create({ idempotent: true });
  const options = { headers: { Authorization: `Bearer ${token}` }, idempotent: true };
  try {
    return (await File.downloadFileAsync(server + path, new File(folder(), safeFileName(name)), options)).uri;
  } catch (error) {
    // The native module gives a refusal's status only inside its message, and drops the body.
    const status = Number(error.message.match(/status:? (\d{3})/)?.[1]);
    const body = { error: { code: status === 404 ? 'not_found' : 'forbidden' } };
    throw status ? failureOf({ status, body: status < 429 ? body : null }) : new RequestFailure('offline');
  }
}

export async function shareServerFile(session, file) {
  await shareAsync(await fetchServerFile(session, file), { mimeType: file.mimeType, dialogTitle: file.name });
}
