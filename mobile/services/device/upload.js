/** Uploads a file from the phone's disk without reading it into JavaScript. */
import { File, UploadType } from 'expo-file-system';
import { failureOf, RequestFailure } from '../http';
import { uploadUnlessStalled } from '../stall';

function readAnswer({ status, headers, body }) {
  const contentType = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];
  try {
    return { status, contentType, body: JSON.parse(body) };
  } catch {
    return { status, contentType };
  }
}

/** `file` is `{ uri }`. Resolves to `{ mediaId, thumbUrl, fullUrl }`, or rejects with a RequestFailure. */
export function uploadFile({ server, token, onSignedOut }, { id, file, mimeType, name, signal }) {
  return uploadUnlessStalled({ id, signal }, async (watch) => {
    const task = new File(file.uri).createUploadTask(`${server}/media`, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      // The file's own name is that of a temporary copy.
      parameters: { id, ...(name && { fileName: name }) },
      headers: { Authorization: `Bearer ${token}` },
      // iOS's default, a background session, waits for a connection in silence and at its own pace.
      sessionType: 'foreground',
      signal: watch.signal,
      onProgress: ({ bytesSent }) => watch.onProgress(bytesSent),
    });
    const answer = await task
      .uploadAsync()
      .then(readAnswer, () => Promise.reject(new RequestFailure('offline')))
      .finally(() => task.release());
    const failure = failureOf(answer);
    if (failure?.kind === 'signedOut') onSignedOut?.();
    if (failure) throw failure;
    return answer.body;
  });
}
