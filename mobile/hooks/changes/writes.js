/** Changing change orders, and what one button does to one. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { useFormat } from '@/context/format';
import { FIGURES } from '@/services/cache/figures';
import { confirm } from '@/services/device/confirm';
import { useSavingChoice } from '../useSavingChoice';
import { useWrites } from '../writes';

/** One may add, rename or remove a stage, which other records show. */
export const CHANGE_ORDERS = {
  path: '/change-orders',
  refreshes: [...FIGURES, '/progress', '/reports', '/costs', '/commitments', '/invoices'],
};

/** `saving` names the status that is being set, or is `deleted`. */
export function useChangeActions({ id, title, status, price, cost, hasOwnStage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const changes = useWrites(CHANGE_ORDERS);
  const { save, saving } = useSavingChoice(CHANGE_ORDERS);
  const reversed = (amount) => format.cents(0 - toCents(amount), { signed: true });
  const undoing =
    status === 'approved' && t('changes.undoes', { price: reversed(price), cost: reversed(cost) });

  async function setStatus(next) {
    const question = {
      title: t('changes.takeBackTitle', { title }),
      message: undoing,
      confirmLabel: t('changes.takeBack'),
    };
    if (!undoing || (await confirm(question))) save(next, () => changes.edit(id, { status: next }));
  }

  async function remove() {
    const isSure = await confirm({
      title: t('stages.deleteTitle', { name: title }),
      message: [undoing, hasOwnStage && t('changes.stageGoes')].filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) save('deleted', () => changes.remove(id));
  }

  return { saving, setStatus, remove };
}
