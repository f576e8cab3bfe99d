/** What can be done with a saved invoice: setting its status, sharing its PDF, and deleting it. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { shareServerFile } from '@/services/device/serverFiles';
import { useConfirmedTask } from '../useConfirmedTask';
import { useSavingChoice } from '../useSavingChoice';
import { useBusyTask, useWrites } from '../writes';
import { pdfPathOf } from './reads';
import { useInvoiceChecks } from './useInvoiceChecks';
import { INVOICES } from './writes';

export function useInvoiceActions(invoice) {
  const { id, number } = invoice;
  const { t } = useTranslation();
  const { locale } = useFormat();
  const session = useSession();
  const invoices = useWrites(INVOICES);
  const { agreesTo, refuseOverCap } = useInvoiceChecks();
  const { save, saving } = useSavingChoice(INVOICES);
  const sharing = useBusyTask();
  const { ask, isBusy: isDeleting } = useConfirmedTask();
  const pdf = {
    path: pdfPathOf(id, locale),
    name: `${t(`invoices.title.${invoice.kind}`, { number })}.pdf`,
    mimeType: 'application/pdf',
  };
  const deleting = {
    title: t('invoices.deleteTitle', { number }),
    confirmLabel: t('common.delete'),
    danger: true,
  };

  async function saveStatus(status) {
    const stored = await invoices.read(id);
    // A colleague may have moved it on since this screen was read.
    if (stored.status !== invoice.status && !(await agreesTo(status, stored))) return;
    await refuseOverCap({ ...stored, status }, stored);
    await invoices.edit(id, { status, paidOn: today() });
  }

  async function setStatus(status) {
    if (status !== invoice.status && (await agreesTo(status, invoice)))
      save(status, () => saveStatus(status));
  }

  return {
    setStatus,
    isSavingStatus: Boolean(saving),
    isDeleting,
    share: () => sharing.run(() => shareServerFile(session, pdf)),
    isSharing: sharing.isBusy,
    remove: () => ask(deleting, () => invoices.remove(id)),
  };
}
