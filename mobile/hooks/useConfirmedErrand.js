/** A write that asks first. `ask(question, method, path, body?)` resolves to whether it was done. */
import { confirm } from '@/services/device/confirm';
import { useErrand, useSend } from './writes';

export function useConfirmedErrand() {
  const send = useSend();
  const { run, isBusy } = useErrand();
  const ask = async (question, ...request) => (await confirm(question)) && run(() => send(...request));
  return { ask, isBusy };
}
