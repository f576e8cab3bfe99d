/** What can be done with a saved invoice: setting its status, sharing its PDF, and deleting it. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { shareServerFile } from '@/services/device/serverFiles';
import { useConfirmedErrand } from '../useConfirmedErrand';
import { useErrand, useSend } from '../writes';

export function useInvoiceActions({ id, number }) {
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
  return {
    setStatus: (status) => saving.run(() => send('PATCH', path, { status })),
    share: () => sharing.run(() => shareServerFile(session, pdf)),
    isSharing: sharing.isBusy,
    remove: () => ask(deleting, 'DELETE', path),
  };
}
