/** Taking note of a restore, for all of the owner's devices. */
import { useBusyTask, useWrites } from '../writes';

const STORAGE = { path: '/storage', refreshes: [] };

export function useDismissRestoreNotice() {
  const storage = useWrites(STORAGE);
  const { run, isBusy } = useBusyTask();
  return { dismiss: () => run(() => storage.remove('restore-notice')), isBusy };
}
