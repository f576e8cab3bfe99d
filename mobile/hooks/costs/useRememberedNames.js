/** The suppliers (`/suppliers`) or workers (`/workers`) that match what is typed, the latest first. */
import { keepPreviousData } from '@tanstack/react-query';
import { LIMITS } from '#rules';
import { useRead } from '../reads';
import { useDebounced } from '../useDebounced';

export function useRememberedNames(path, typed, enabled) {
  const q = useDebounced(typed.trim().slice(0, LIMITS.nameLength), 150);
  const options = { enabled, transient: Boolean(q), placeholderData: keepPreviousData };
  return useRead(path, q ? { q } : {}, options).data?.items ?? [];
}
