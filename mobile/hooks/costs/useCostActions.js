/** What the signed-in manager may do with one cost of the cost list. */
import { useTranslation } from 'react-i18next';
import { canChangeRecord } from '#rules';
import { useFormat } from '@/context/format';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { useBusyTask } from '../writes';
import { unsigned } from './useExpenseEntry';
import { seenOf } from './useQueuedSaver';

export function useCostActions(cost, onDeleted) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const outbox = useOutbox();
  const deleting = useBusyTask();

  async function remove() {
    const isSure = await confirm({
      title: t(`costs.delete.${cost.kind}`),
      message: [cost.title, format.day(cost.date), format.amount(cost.amount)].filter(Boolean).join(' · '),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure && (await deleting.run(() => outbox.remove(seenOf(cost.kind, unsigned(cost)))))) onDeleted();
  }

  const mayChange = cost.kind === 'cost_line' || canChangeRecord(session, cost.createdBy);
  // The invoice for a cost line may come after its stage was finalized.
  const mayBookLate = cost.kind === 'cost_line' && session.can('reopenStages');
  const isStageLocked = cost.stageStatus === 'finalized' && !mayBookLate;
  return {
    whyLocked: isStageLocked ? t('costs.lockedByStage') : !mayChange && t('costs.lockedByAuthor'),
    remove,
    isDeleting: deleting.isBusy,
  };
}
