/** What the signed-in manager may do with one order. Each act goes through the outbox, and then calls `onQueued`. */
import { useTranslation } from 'react-i18next';
import { canChangeRecord, toCents } from '#rules';
import { useFormat } from '@/context/format';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { seenOf } from '../costs/useQueuedSaver';
import { useBusyTask } from '../writes';

export function useOrderActions(order, onQueued) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const outbox = useOutbox();
  const { run, isBusy } = useBusyTask();
  const { supplier, open, billed } = order;
  const seen = seenOf('commitment', order);

  async function queue(question, task) {
    if ((!question || (await confirm(question))) && (await run(task))) onQueued();
  }

  const closing = toCents(open) > 0 && {
    title: t('orders.closeTitle', { supplier }),
    message: t('orders.closeMessage', { amount: format.amount(open) }),
    confirmLabel: t('orders.close'),
  };
  const deleting = {
    title: t('orders.deleteTitle', { supplier }),
    message: toCents(billed) === 0 ? format.amount(order.amount) : t('orders.billsStay'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return {
    isBusy,
    mayChange: canChangeRecord(session, order.createdBy),
    close: () => queue(closing, () => outbox.edit(seen, { status: 'closed' })),
    reopen: () => queue(null, () => outbox.edit(seen, { status: 'open' })),
    remove: () => queue(deleting, () => outbox.remove(seen)),
  };
}
