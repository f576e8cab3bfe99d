/** An upload's timeout on slow and dead links, in simulated time. */
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { uploadFile } from '../services/device/upload.web.js';

const PHOTO_BYTES = 500_000;
const BYTES_PER_SECOND = 100_000 / 8;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Uploads over a link that reports `sentAt(second)` bytes, and answers at `answersAt`. Gives how and when it ended. */
async function uploadOver({ sentAt, answersAt }) {
  let second = 0;
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', reject);
      setInterval(() => {
        config.onUploadProgress({ loaded: Math.min(sentAt(++second), PHOTO_BYTES) });
        const headers = { 'content-type': 'application/json' };
        if (second === answersAt) resolve({ status: 201, headers, data: { mediaId: 'photo' } });
      }, 1000);
    });
  const ending = uploadFile(
    { server: 'http://server.test', adapter },
    { id: 'photo', file: { blob: new Blob([]) } },
  ).then(
    () => ['sent', second],
    ({ kind }) => [kind, second],
  );
  await jest.advanceTimersByTimeAsync(300_000);
  return ending;
}

test('a 500 KB photo finishes on a 100 kbit/s link', async () => {
  expect(await uploadOver({ sentAt: (second) => second * BYTES_PER_SECOND, answersAt: 41 })).toEqual([
    'sent',
    41,
  ]);
});

test('it also finishes when the system takes the whole photo at once, and reports nothing more', async () => {
  expect(await uploadOver({ sentAt: () => PHOTO_BYTES, answersAt: 41 })).toEqual(['sent', 41]);
});

test('a link that moves nothing is given up after 20 s', async () => {
  expect(await uploadOver({ sentAt: () => 0 })).toEqual(['offline', 19]);
});

test('a link that dies halfway is given up 20 s after its last bytes', async () => {
  expect(await uploadOver({ sentAt: (second) => Math.min(second, 60) * 4000 })).toEqual(['offline', 80]);
});
