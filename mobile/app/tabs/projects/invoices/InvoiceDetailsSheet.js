/** One invoice. Any manager may mark it sent or paid and share it; the rest is for its author and the owner. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeRecord } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { LogButton } from '../log/LogButton';
import { InvoiceSheet } from './InvoiceSheet';
import { InvoiceStatusField } from './InvoiceStatusField';

export function InvoiceDetailsSheet({ invoice, stages, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const { setStatus, isSavingStatus, share, isSharing, remove, isDeleting } = useInvoiceActions(invoice);
  const [isEditing, setEditing] = useState(false);
  const mayChange = canChangeRecord(session, invoice.createdBy);
  const title = t('invoices.named', { number: invoice.number });
  // Every status has a line below it, so that the buttons stay where they are.
  const statusHint = mayChange ? t(`invoices.${invoice.status}Hint`) : t('invoices.forwardOnly');

  return (
    <Sheet
      title={title}
      actions={<LogButton recordId={invoice.id} subtitle={title} />}
      layoutKey={invoice.status}
      onClose={onClose}
    >
      <Card>
        <Fact label={t('terms.stage')}>{invoice.stageName}</Fact>
        <Fact label={t('terms.date')}>{format.day(invoice.date)}</Fact>
        <Fact label={t('terms.amount')}>
          <Amount value={invoice.amount} />
        </Fact>
      </Card>
      <InvoiceStatusField
        value={invoice.status}
        hint={isSavingStatus ? t('invoices.saving') : statusHint}
        forwardOnly={!mayChange}
        disabled={isSavingStatus}
        onChange={setStatus}
      />
      <Stack gap="sm">
        <Button icon="share-outline" label={t('invoices.sharePdf')} busy={isSharing} onPress={share} />
        {mayChange && (
          <>
            <Button
              kind="outline"
              label={t('invoices.edit')}
              disabled={isSavingStatus}
              onPress={() => setEditing(true)}
            />
            <Button kind="danger" label={t('invoices.delete')} busy={isDeleting} onPress={remove} />
          </>
        )}
      </Stack>
      {isEditing && (
        <InvoiceSheet
          projectId={invoice.projectId}
          stages={stages}
          invoice={invoice}
          onClose={() => setEditing(false)}
        />
      )}
    </Sheet>
  );
}
