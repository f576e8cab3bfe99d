/** Bills one of a project's `stages`, or edits `invoice`. A finalized stage can still be billed. */
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { StageField } from '@/components/fields/StageField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { Columns } from '@/components/Layout';
import { useFormat } from '@/context/format';
import { useInvoiceForm } from '@/hooks/invoices/useInvoiceForm';
import { InvoiceStatusField } from './InvoiceStatusField';

export function InvoiceSheet({ onClose, ...subject }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, stage, suggestedNumber } = useInvoiceForm({ ...subject, onSaved: onClose });
  const number = form.field('number');
  const standing = stage && { billed: format.amount(stage.billed), unbilled: format.amount(stage.unbilled) };

  return (
    <FormSheet title={subject.invoice ? t('invoices.edit') : t('invoices.new')} form={form} onClose={onClose}>
      <StageField
        allowFinalized
        stages={subject.stages}
        hint={standing && t('invoices.stageStanding', standing)}
        {...form.field('stageId')}
      />
      <AmountField label={t('terms.amount')} hint={t('projects.withoutVat')} {...form.field('amount')} />
      <Columns>
        <TextField
          label={t('invoices.number')}
          autoCapitalize="characters"
          autoCorrect={false}
          placeholder={subject.invoice?.number ?? suggestedNumber}
          {...number}
          value={number.value ?? suggestedNumber}
        />
        <DateField label={t('terms.date')} {...form.field('date')} />
      </Columns>
      <InvoiceStatusField {...form.field('status')} />
    </FormSheet>
  );
}
