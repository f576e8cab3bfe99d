/** An <img> can't carry the token, so a server's file (`{ path }`) is fetched and shown like a `{ blob }`. */
import { useEffect, useState } from 'react';
import { fetchServerFile } from './serverFiles';

export function useImageSource({ server, token }, { path, blob }) {
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    const opening = blob
      ? Promise.resolve(URL.createObjectURL(blob))
      : fetchServerFile({ server, token }, { path });
    opening.then(
      (uri) => setLoaded({ of: blob ?? path, source: { uri } }),
      () => setLoaded({ of: blob ?? path, failed: true }),
    );
    return () => void opening.then(URL.revokeObjectURL, () => {});
  }, [server, token, path, blob]);
  return loaded.of === (blob ?? path) ? loaded : {};
}
