/** Changing projects and stages, and what one button does to them. */
import { useTranslation } from 'react-i18next';
import { FIGURES } from '@/services/cache/figures';
import { useConfirmedTask } from '../useConfirmedTask';
import { useSavingChoice } from '../useSavingChoice';
import { useWrites } from '../writes';

export const PROJECTS = { path: '/projects', refreshes: [...FIGURES, '/reports', '/costs', '/invoices'] };

/** Records show their stage's name, and whether it is finalized. */
export const STAGES = {
  path: '/stages',
  refreshes: [...FIGURES, '/progress', '/reports', '/costs', '/commitments', '/change-orders', '/invoices'],
};

export function useProjectStatus({ id }) {
  const projects = useWrites(PROJECTS);
  const { save, saving } = useSavingChoice(PROJECTS);
  return { saving, setStatus: (status) => save(status, () => projects.edit(id, { status })) };
}

/** `reopen(reason)` takes `mistake`, which also removes the finalizing's 100%, or `moreToBook`. */
export function useReopening({ id }) {
  const stages = useWrites(STAGES);
  const { save, saving } = useSavingChoice(STAGES);
  const reopen = (reason) => save(reason, () => stages.act(id, 'reopen', { mistake: reason === 'mistake' }));
  return { saving, reopen };
}

export function useStageDeletion({ id, name }) {
  const { t } = useTranslation();
  const stages = useWrites(STAGES);
  const { ask, isBusy } = useConfirmedTask();
  const question = {
    title: t('stages.deleteTitle', { name }),
    confirmLabel: t('common.delete'),
    danger: true,
  };
  return { isDeleting: isBusy, remove: () => ask(question, () => stages.remove(id)) };
}
