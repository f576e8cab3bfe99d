/** The folder of uploaded files. Each is named by a random key, never by anything that a client sent. */
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function openFileStore(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (storageKey, { thumbnail } = {}) =>
    path.join(folder, thumbnail ? `${storageKey}.thumb` : storageKey);

  return {
    folder,
    pathOf,

    /** Writes a buffer or a stream through to the disk. */
    write: (storageKey, content, options) => writeFile(pathOf(storageKey, options), content, { flush: true }),

    /** Makes the names of new files last through a power cut. Windows has no such call. */
    async flushNames() {
      if (process.platform === 'win32') return;
      const handle = await open(folder);
      await handle.sync().finally(() => handle.close());
    },

    async remove(storageKey) {
      for (const thumbnail of [false, true]) await rm(pathOf(storageKey, { thumbnail }), { force: true });
    },
  };
}
