/** What the account's screens read. */
import { useAll } from '../reads';

/** Never from the cache: a device that is missing from an old copy is the one that matters. */
export const useSignIns = () => useAll('/me/sessions', {}, { transient: true, gcTime: 0 });
