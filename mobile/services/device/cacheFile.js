/** Where the read cache is kept: among the documents, because the system may empty the cache folder at will. */
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const file = () => new File(Paths.document, 'read-cache.json');

/** It holds a firm's figures, and can be fetched again. The mark is lost with each file that is replaced. */
const keepOutOfICloud = ({ uri }) => BlobUtil.ios.excludeFromBackupKey(uri.replace('file://', ''));

export const cacheFile = {
  read: async () => (file().exists ? file().text() : null),
  async write(text) {
    // Written aside and moved, so that being killed midway leaves the earlier copy whole.
    const next = new File(Paths.document, 'read-cache.next');
    next.write(text);
    next.moveSync(file(), { overwrite: true });
    if (Platform.OS === 'ios') await keepOutOfICloud(file());
  },
  async remove() {
    if (file().exists) file().delete();
  },
};
