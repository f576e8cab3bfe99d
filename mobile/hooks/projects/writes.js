/** What one button does to a project or a stage. */
import { useTranslation } from 'react-i18next';
import { useConfirmedErrand } from '../useConfirmedErrand';
import { useSavingChoice } from '../useSavingChoice';
import { useSend } from '../writes';

export function useProjectStatus({ id }) {
  const send = useSend();
  const { save, saving } = useSavingChoice('/projects');
  return { saving, setStatus: (status) => save(status, () => send('PATCH', `/projects/${id}`, { status })) };
}

/** `reopen(reason)` takes `mistake`, which also removes the finalizing's 100%, or `moreToBook`. */
export function useReopening({ id }) {
  const send = useSend();
  const { save, saving } = useSavingChoice('/stages');
  const reopen = (reason) =>
    save(reason, () => send('POST', `/stages/${id}/reopen`, { mistake: reason === 'mistake' }));
  return { saving, reopen };
}

export function useStageDeletion({ id, name }) {
  const { t } = useTranslation();
  const { ask, isBusy } = useConfirmedErrand();
  const question = {
    title: t('stages.deleteTitle', { name }),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return { isDeleting: isBusy, remove: () => ask(question, 'DELETE', `/stages/${id}`) };
}
