/** Where the read cache is kept: among the documents, because the system may empty the cache folder at will. */
import { File, Paths } from 'expo-file-system';

const file = () => new File(Paths.document, 'read-cache.json');

export const cacheFile = {
  read: async () => (file().exists ? file().text() : null),
  async write(text) {
    // Written aside and moved, so that being killed midway leaves the earlier copy whole.
    const next = new File(Paths.document, 'read-cache.next');
    next.write(text);
    next.moveSync(file(), { overwrite: true });
  },
  async remove() {
    if (file().exists) file().delete();
  },
};
