/** Taking note of a restore, for all of the owner's devices. */
import { useErrand, useSend } from '../writes';

export function useDismissRestoreNotice() {
  const send = useSend();
  const { run, isBusy } = useErrand();
  return { dismiss: () => run(() => send('DELETE', '/storage/restore-notice')), isBusy };
}
