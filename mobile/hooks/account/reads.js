/** What the account's screens read. */
import { useAll, useRead } from '../reads';

/** Never from the cache: a device that is missing from an old copy is the one that matters. */
export const useSignIns = () => useAll('/me/sessions', {}, { transient: true, gcTime: 0 });

/** False once the server has said that it takes no more companies, and undefined until it has answered. */
export const useMayFound = () => useRead('/new-companies').data?.allowed;
