/** The imports that can be undone, their opening bills, and the preview of one to come. */
import { useAll } from '../reads';

/** Reading a large workbook takes the server some seconds, after the upload. */
export const IMPORT_TIMEOUT_MS = 120_000;

export const useImports = (projectId, kind) =>
  useAll('/imports', { projectId, kind }, { enabled: Boolean(projectId), transient: true });

export const useOpeningBills = (projectId) => useAll('/opening-bills', { projectId });

/** `source` is `{ text }`, or a picked `{ file, name }`. */
export function fetchPreview(api, { text, file, name }, fields) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) if (value) form.append(field, value);
  // A phone's FormData reads a file from its `uri`.
  form.append('file', text ?? file.blob ?? { uri: file.uri, name, type: 'application/octet-stream' });
  const headers = { 'Content-Type': 'multipart/form-data' };
  return api.post('/imports/preview', form, { headers, timeout: IMPORT_TIMEOUT_MS });
}
