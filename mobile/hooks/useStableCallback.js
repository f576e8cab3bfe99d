/** One function for as long as the component lives, which calls the latest `callback`. For a memoized child's props. */
import { useCallback, useLayoutEffect, useRef } from 'react';

export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...given) => latest.current(...given), []);
}
