/** Storing an import, undoing it, and correcting what it says had been billed. */
import { useTranslation } from 'react-i18next';
import { openingBillSchema } from '#rules';
import { useFormat } from '@/context/format';
import { FIGURES } from '@/services/cache/figures';
import { confirm } from '@/services/device/confirm';
import { useConfirmedTask } from '../useConfirmedTask';
import { useForm } from '../useForm';
import { useWrites } from '../writes';
import { IMPORT_TIMEOUT_MS } from './reads';

export const IMPORTS = {
  path: '/imports',
  refreshes: [...FIGURES, '/progress', '/costs', '/opening-bills'],
  timeout: IMPORT_TIMEOUT_MS,
};
const OPENING_BILLS = { path: '/opening-bills', refreshes: FIGURES };

export function useUndoing({ id }) {
  const { t } = useTranslation();
  const imports = useWrites(IMPORTS);
  const { ask, isBusy } = useConfirmedTask();
  const question = (title) => ({ title, confirmLabel: t('imports.undo'), danger: true });

  async function remove() {
    try {
      await imports.remove(id);
    } catch (failure) {
      if (failure.code !== 'import_edited') throw failure;
      if (await confirm(question(t('imports.undoEdited', { number: failure.details.count }))))
        await imports.remove(id, { edited: 'remove' });
    }
  }
  return { isUndoing: isBusy, undo: () => ask(question(t('imports.undoTitle')), remove) };
}

export function useOpeningBillForm({ id, amount }, onSaved) {
  const { currency } = useFormat();
  const bills = useWrites(OPENING_BILLS);
  return useForm({
    schema: openingBillSchema,
    defaults: { amount },
    submit: (body) => bills.edit(id, { ...body, currency }).then(onSaved),
  });
}
