/** The timeout of an upload, which counts from the last byte that moved, so a slow link is never cut off. */
import { RequestFailure, TIMEOUT_MS } from './http.js';

// "Sent" only means handed to the system, whose buffer can swallow a whole photo at once. Those bytes may
// still be moving, so they get the time that they need on the slowest link worth waiting for (64 kbit/s).
const SLOWEST_BYTES_PER_MS = 8;
const LARGEST_BUFFER_BYTES = 1024 * 1024;

/** Runs `send({ signal, onProgress })`, aborting it on a stall, and checks that the answer is for file `id`. */
export async function uploadUnlessStalled({ id, signal }, send) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  let [sent, buffered, measuredAt] = [0, 0, performance.now()];

  function onProgress(bytesSent) {
    if (bytesSent <= sent) return;
    const now = performance.now();
    const left = Math.max(buffered - (now - measuredAt) * SLOWEST_BYTES_PER_MS, 0);
    buffered = Math.min(left + bytesSent - sent, LARGEST_BUFFER_BYTES);
    [sent, measuredAt] = [bytesSent, now];
    clearTimeout(timer);
    timer = setTimeout(abort, TIMEOUT_MS + buffered / SLOWEST_BYTES_PER_MS);
  }

  signal?.addEventListener('abort', abort);
  try {
    const media = await send({ signal: controller.signal, onProgress });
    if (media?.mediaId !== id) throw new RequestFailure('offline');
    return media;
  } finally {
    // A late progress event must not start the timer again.
    sent = Infinity;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
