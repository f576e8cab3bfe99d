/** Fetches a signed-in file from the server, to view it or to save it as a download. */
import { safeFileName } from '../fileName';
import { clientFor } from '../session';

const KEEP_FOR_DOWNLOAD_MS = 60_000;

/** Resolves to a blob address of the file at `path`, or of one just `picked`. An export may outlast the usual timeout. */
export async function fetchServerFile(session, { path, picked, mimeType }) {
  if (picked) return URL.createObjectURL(new Blob([picked.blob], { type: mimeType }));
  return URL.createObjectURL(await clientFor(session).get(path, { responseType: 'blob', timeout: 0 }));
}

export async function shareServerFile(session, file) {
  const href = await fetchServerFile(session, file);
  Object.assign(document.createElement('a'), { href, download: safeFileName(file.name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FOR_DOWNLOAD_MS);
}
