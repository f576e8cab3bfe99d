/** Makes an invoice of `kind`, with `isValuation` for all work to date, or edits `invoice`. */
import { useTranslation } from 'react-i18next';
import { sumRowsOf } from '#rules';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { PercentField } from '@/components/fields/PercentField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Columns } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { ReadState } from '@/components/States';
import { useFormat } from '@/context/format';
import { useStanding } from '@/hooks/invoices/reads';
import { useInvoiceForm } from '@/hooks/invoices/useInvoiceForm';
import { InvoiceAmountFields } from './InvoiceAmountFields';
import { InvoiceStatusField } from './InvoiceStatusField';
import { InvoiceSums, useVatName } from './InvoiceSums';

function TermFields({ entry: { form, shows, recovery, setRecovery, applyTerms }, depositHeld }) {
  const { t } = useTranslation();
  const format = useFormat();
  const vatName = useVatName();
  const rateField = (name, label) => <PercentField label={label} placeholder="0" {...form.field(name)} />;
  return (
    <>
      {(shows.vatPct || shows.retentionPct) && (
        <Columns always>
          {shows.vatPct && rateField('vatPct', vatName)}
          {shows.retentionPct && rateField('retentionPct', t('invoiceTerms.retention'))}
        </Columns>
      )}
      {applyTerms && <Button kind="outline" label={t('invoices.applyTerms')} onPress={applyTerms} />}
      {shows.depositRecovered && (
        <AmountField
          label={t('invoices.sums.depositRecovered')}
          hint={t('invoices.depositLeft', { amount: format.cents(depositHeld) })}
          {...form.field('depositRecovered')}
          value={recovery}
          onChange={setRecovery}
        />
      )}
    </>
  );
}

function InvoiceForm({ title, onClose, ...subject }) {
  const { t } = useTranslation();
  const { invoice, kind, standing } = subject;
  const entry = useInvoiceForm(subject);
  const { form, layout, preview, shows, suggestedNumber, setDate } = entry;
  const number = form.field('number');
  const rows = sumRowsOf(preview);
  const hasSums = rows.length > 1 || Boolean(preview.reverseCharge);

  return (
    <FormSheet
      title={title}
      form={form}
      summary={(hasSums || layout === 'lines') && <InvoiceSums rows={rows.slice(-1)} />}
      onClose={onClose}
    >
      <InvoiceAmountFields layout={layout} form={form} standing={standing} />
      <TermFields entry={entry} depositHeld={standing.depositHeld} />
      {hasSums && (
        <Card>
          <InvoiceSums invoice={preview} rows={rows.slice(0, -1)} />
        </Card>
      )}
      <Columns>
        <TextField
          label={t('invoices.number')}
          autoCapitalize="characters"
          autoCorrect={false}
          placeholder={invoice?.number ?? suggestedNumber}
          {...number}
          value={number.value ?? suggestedNumber}
        />
        <DateField label={t('terms.date')} {...form.field('date')} onChange={setDate} />
      </Columns>
      {shows.dueDate && <DateField optional label={t('invoices.dueDate')} {...form.field('dueDate')} />}
      <InvoiceStatusField kind={kind} {...form.field('status')} />
    </FormSheet>
  );
}

export function InvoiceSheet({ invoice, onClose, onSaved = onClose, ...start }) {
  const { t } = useTranslation();
  const { projectId, kind, creditsInvoiceId, isValuation } = invoice ?? start;
  const read = useStanding(invoice ? { projectId, invoiceId: invoice.id } : { projectId, creditsInvoiceId });
  const title = invoice ? t('invoices.edit') : t(`invoices.start.${isValuation ? 'valuation' : kind}`);
  const subject = { projectId, kind, creditsInvoiceId, isValuation, invoice, standing: read.data };
  if (read.data) return <InvoiceForm title={title} onClose={onClose} onSaved={onSaved} {...subject} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <ReadState read={read} />
    </Sheet>
  );
}
