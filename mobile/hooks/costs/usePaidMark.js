/** Marks a supplier's bill as paid today, or takes that back. Like any change to a cost it goes through the outbox. */
import { useOutbox } from '@/context/outbox';
import { today } from '@/services/clock';
import { useBusyTask } from '../writes';
import { unsigned } from './useExpenseEntry';
import { seenOf } from './useQueuedSaver';

export function usePaidMark(cost) {
  const outbox = useOutbox();
  const { run, isBusy } = useBusyTask();
  const mark = () => outbox.edit(seenOf('expense', unsigned(cost)), { paidOn: cost.paidOn ? null : today() });
  return { isBusy, toggle: () => run(mark) };
}
