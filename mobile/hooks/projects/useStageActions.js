/** Finalizing, reopening and deleting a stage. Each asks first. */
import { useTranslation } from 'react-i18next';
import { today } from '@/services/clock';
import { useConfirmedErrand } from '../useConfirmedErrand';

export function useStageActions({ id, name }) {
  const { t } = useTranslation();
  const { ask, isBusy } = useConfirmedErrand();
  const finalizing = {
    title: t('stages.finalizeTitle', { name }),
    message: t('stages.finalizeMessage'),
    confirmLabel: t('stages.finalize'),
  };
  const reopening = {
    title: t('stages.reopenTitle', { name }),
    message: t('stages.reopenMessage'),
    confirmLabel: t('stages.reopen'),
  };
  const deleting = {
    title: t('stages.deleteTitle', { name }),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return {
    isBusy,
    finalize: () => ask(finalizing, 'POST', `/stages/${id}/finalize`, { date: today() }),
    reopen: () => ask(reopening, 'POST', `/stages/${id}/reopen`, {}),
    remove: () => ask(deleting, 'DELETE', `/stages/${id}`),
  };
}
