/** A value that follows typing after a pause, so that a search asks the server once. */
import { useEffect, useState } from 'react';

export function useDebounced(value, pauseMs = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, pauseMs, value);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
