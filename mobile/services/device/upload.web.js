/** Uploads a file from a browser. `file` is `{ blob }`. */
import { createClient } from '../http.js';
import { uploadUnlessStalled } from '../stall.js';

export function uploadFile(connection, { id, file, name, signal }) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', file.blob, name ?? id);
  return uploadUnlessStalled({ id, signal }, (watch) =>
    createClient(connection).post('/media', form, {
      timeout: 0,
      signal: watch.signal,
      onUploadProgress: ({ loaded }) => watch.onProgress(loaded),
    }),
  );
}
