/** What the signed-in manager may do with one cost of the ledger. */
import { useTranslation } from 'react-i18next';
import { canChangeRecord } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { useErrand, useSend } from '../writes';

const PATHS = { expense: '/expenses', timesheet: '/timesheets' };

export function useCostActions(cost, onDeleted) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const send = useSend();
  const deleting = useErrand();

  async function remove() {
    const isSure = await confirm({
      title: t(`ledger.delete.${cost.kind}`),
      message: [cost.title, format.day(cost.date), format.amount(cost.amount)].filter(Boolean).join(' · '),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure && (await deleting.run(() => send('delete', `${PATHS[cost.kind]}/${cost.id}`)))) onDeleted();
  }

  const mayChange = cost.kind === 'cost_line' || canChangeRecord(session, cost.createdBy);
  // The invoice for a cost line may come after its stage was finalized.
  const mayBookLate = cost.kind === 'cost_line' && session.can('reopenStages');
  const isStageLocked = cost.stageStatus === 'finalized' && !mayBookLate;
  return {
    whyLocked: isStageLocked ? t('ledger.lockedByStage') : !mayChange && t('ledger.lockedByAuthor'),
    remove,
    isDeleting: deleting.isBusy,
  };
}
