/**
 * One invoice. Any manager may mark it sent or paid, share it, record a payment and credit it. The rest is for its
 * author and the owner.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canChangeRecord, sumOf, takesStatusBack, toCents } from '#rules';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useSession } from '@/context/session';
import { useInvoice } from '@/hooks/invoices/reads';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { LogButton } from '../log/LogButton';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceSheet } from './InvoiceSheet';
import { InvoiceStatusField } from './InvoiceStatusField';
import { PaymentSheet } from './PaymentSheet';
import { Settlements } from './Settlements';

function statusHintOf({ kind, status, isLocked }, mayChange) {
  if (isLocked) return 'invoices.lockedHint';
  if (!mayChange) return 'invoices.forwardOnly';
  if (kind === 'work') return `invoices.${status}Hint`;
  return status === 'draft' ? 'invoices.otherDraftHint' : `invoices.counts.${kind}`;
}

function isCreditable({ kind, status, amount, creditNotes }) {
  const credited = sumOf(creditNotes, (note) => (note.status === 'draft' ? 0 : toCents(note.amount)));
  return kind !== 'credit' && status !== 'draft' && credited < toCents(amount);
}

function Details({ invoice, beside, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const { setStatus, isSavingStatus, share, isSharing, remove, isDeleting } = useInvoiceActions(invoice);
  const [above, setAbove] = useState(null);
  const { id, projectId, kind, status, isLocked, payments } = invoice;
  const mayChange = canChangeRecord(session, invoice.createdBy);
  const title = t(`invoices.title.${kind}`, { number: invoice.number });
  const isOverpaid = toCents(invoice.overpaid) > 0;
  const close = () => setAbove(null);
  const openInvoice = (noteId) => setAbove({ noteId });

  const mayGoBackTo = (earlier) =>
    mayChange && (earlier === 'draft' ? !isLocked : payments.some(({ isMark }) => isMark));
  const isClosed = (value) => isSavingStatus || (takesStatusBack(status, value) && !mayGoBackTo(value));
  const opening = (label, sheet, look = 'plain') => (
    <Button kind={look} label={label} disabled={isSavingStatus} onPress={() => setAbove(sheet)} />
  );

  return (
    <Sheet
      beside={beside}
      title={title}
      actions={<LogButton recordId={id} subtitle={title} />}
      footer={<Button icon="share-outline" label={t('invoices.sharePdf')} busy={isSharing} onPress={share} />}
      layoutKey={`${status} ${isLocked}`}
      onClose={onClose}
    >
      <InvoiceFacts invoice={invoice} />
      {(isLocked || payments.length > 0) && (
        <Settlements
          invoice={invoice}
          onOpenPayment={(payment) => setAbove({ isPaying: true, payment })}
          onOpenInvoice={openInvoice}
        />
      )}
      <InvoiceStatusField
        kind={kind}
        value={status}
        hint={isSavingStatus ? t('invoices.saving') : t(statusHintOf(invoice, mayChange))}
        isClosed={isClosed}
        onChange={setStatus}
      />
      <Stack gap="sm">
        <Row spread wrap>
          {toCents(invoice.outstanding) > 0 && opening(t('payments.record'), { isPaying: true })}
          {isOverpaid && opening(t('payments.recordRefund'), { isPaying: true })}
          {isCreditable(invoice) && opening(t('invoices.start.credit'), { isCrediting: true })}
        </Row>
        {mayChange && !isLocked && (
          <>
            {opening(t('invoices.edit'), { isEditing: true }, 'outline')}
            <Button
              kind="danger"
              label={t('invoices.delete')}
              busy={isDeleting}
              onPress={async () => (await remove()) && onClose()}
            />
          </>
        )}
      </Stack>
      {above?.isEditing && <InvoiceSheet invoice={invoice} onClose={close} />}
      {above?.isPaying && <PaymentSheet invoice={invoice} payment={above.payment} onClose={close} />}
      {above?.isCrediting && (
        <InvoiceSheet
          kind="credit"
          projectId={projectId}
          creditsInvoiceId={id}
          onClose={close}
          onSaved={(note) => openInvoice(note.id)}
        />
      )}
      {above?.noteId && <InvoiceDetailsSheet id={above.noteId} onClose={close} />}
    </Sheet>
  );
}

/** `among` is the list on screen, which saves reading the invoice and has it offline too. */
export function InvoiceDetailsSheet({ id, among = [], ...props }) {
  const invoice = useInvoice(
    id,
    among.find((each) => each.id === id),
  );
  return invoice ? <Details invoice={invoice} {...props} /> : null;
}
