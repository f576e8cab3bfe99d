/** What expo-image needs to show a file that is on the server (`{ path }`) or on this device (`{ uri }`). */
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { onCacheWiped } from '../cache';

onCacheWiped(() => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));

export function useImageSource({ server, token }, { path, uri }) {
  return useMemo(
    () => ({
      source: path ? { uri: server + path, headers: { Authorization: `Bearer ${token}` } } : { uri },
    }),
    [server, token, path, uri],
  );
}
