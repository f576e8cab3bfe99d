/** What can be done with a saved invoice: setting its status, sharing its PDF, and deleting it. */
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/context/errorText';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { shareServerFile } from '@/services/device/serverFiles';
import { showToast } from '@/services/toast';
import { useConfirmedErrand } from '../useConfirmedErrand';
import { useErrand, useSend } from '../writes';
import { capProblemOf } from './caps';

export function useInvoiceActions(invoice, stages) {
  const { id, number } = invoice;
  const errorText = useErrorText();
  const { t } = useTranslation();
  const { locale } = useFormat();
  const session = useSession();
  const send = useSend();
  const saving = useErrand();
  const sharing = useErrand();
  const { ask } = useConfirmedErrand();
  const path = `/invoices/${id}`;
  const pdf = {
    path: `${path}/pdf?locale=${locale}`,
    name: `${t('invoices.named', { number })}.pdf`,
    mimeType: 'application/pdf',
  };
  const deleting = {
    title: t('invoices.deleteTitle', { number }),
    confirmLabel: t('common.delete'),
    danger: true,
  };

  function setStatus(status) {
    const problem = capProblemOf({ ...invoice, status }, stages, invoice);
    if (problem) showToast({ text: errorText(problem), tone: 'error' });
    else saving.run(() => send('PATCH', path, { status }));
  }

  return {
    setStatus,
    share: () => sharing.run(() => shareServerFile(session, pdf)),
    isSharing: sharing.isBusy,
    remove: () => ask(deleting, 'DELETE', path),
  };
}
