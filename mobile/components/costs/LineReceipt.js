/** The receipt of a report's cost line, as the office sees its other attachments. */
import { useTranslation } from 'react-i18next';
import { Attachments } from '../media/Attachments';
import { Notice } from '../Notice';

export function LineReceipt({ line: { receipt } }) {
  const { t } = useTranslation();
  if (!receipt) return null;
  if (receipt.uploadState === 'pending') return <Notice icon="cloud-upload" text={t('receipt.awaited')} />;
  return <Attachments files={[{ ...receipt, fileName: t('receipt.title') }]} />;
}
