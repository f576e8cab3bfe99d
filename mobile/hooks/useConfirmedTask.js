/** A write that asks first. `ask(question, task)` resolves to whether it was done. */
import { confirm } from '@/services/device/confirm';
import { useBusyTask } from './writes';

export function useConfirmedTask() {
  const { run, isBusy } = useBusyTask();
  return { ask: async (question, task) => (await confirm(question)) && run(task), isBusy };
}
