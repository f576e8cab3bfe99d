/** What has been written or renamed lasts through a power cut only once it is flushed. */
import { open } from 'node:fs/promises';

async function flush(name, mode) {
  const handle = await open(name, mode);
  await handle.sync().finally(() => handle.close());
}

export const flushFile = (file) => flush(file, 'r+');

/** Windows has no such call for a folder. */
export async function flushNames(folder) {
  if (process.platform !== 'win32') await flush(folder, 'r');
}
