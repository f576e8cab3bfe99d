/** The outbox's requests. Each rejects with a RequestFailure. */
import { createClient, RequestFailure } from '../http.js';

/** A hotspot's portal can answer anything with 200, so an answer counts only if it names the report. */
function naming(id, answer) {
  if (answer?.id !== id) throw new RequestFailure('offline');
  return answer;
}

export function createTransport({ uploadFile, ...connection }) {
  const client = createClient(connection);
  return {
    create: async (report, signal) => naming(report.id, await client.post('/reports', report, { signal })),
    read: async (id, signal) => naming(id, await client.get(`/reports/${id}`, { signal })),
    update: async (id, body, signal) => naming(id, await client.patch(`/reports/${id}`, body, { signal })),
    async remove(id, signal) {
      if (await client.delete(`/reports/${id}`, { signal })) throw new RequestFailure('offline');
    },
    upload: (id, file, signal) => uploadFile(connection, { id, file, mimeType: 'image/jpeg', signal }),
  };
}
