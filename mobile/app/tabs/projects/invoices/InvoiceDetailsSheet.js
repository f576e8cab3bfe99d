/** One invoice. Any manager may set its status and share it; its author or the owner may change the rest. */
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
import { InvoiceSheet } from './InvoiceSheet';
import { InvoiceStatusField } from './InvoiceStatusField';

export function InvoiceDetailsSheet({ invoice, stages, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const { setStatus, share, isSharing, remove } = useInvoiceActions(invoice, stages);
  const [isEditing, setEditing] = useState(false);

  return (
    <Sheet title={t('invoices.named', { number: invoice.number })} onClose={onClose}>
      <Card>
        <Fact label={t('terms.stage')}>{invoice.stageName}</Fact>
        <Fact label={t('terms.date')}>{format.day(invoice.date)}</Fact>
        <Fact label={t('terms.amount')}>
          <Amount value={invoice.amount} />
        </Fact>
      </Card>
      <InvoiceStatusField value={invoice.status} onChange={setStatus} />
      <Stack gap="sm">
        <Button icon="share-outline" label={t('invoices.sharePdf')} busy={isSharing} onPress={share} />
        {canChangeRecord(session, invoice.createdBy) && (
          <>
            <Button kind="outline" label={t('invoices.edit')} onPress={() => setEditing(true)} />
            <Button kind="danger" label={t('invoices.delete')} onPress={remove} />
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
