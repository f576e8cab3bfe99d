/** Adds a change order, on a new stage or on one of the project's `stages`, or edits `change`. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { AmountFact } from '@/components/AmountFact';
import { CheckField } from '@/components/fields/CheckField';
import { DateField } from '@/components/fields/DateField';
import { StageField } from '@/components/fields/StageField';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { AttachmentsField } from '@/components/media/AttachmentsField';
import { useChangeForm } from '@/hooks/changes/useChangeForm';
import { today } from '@/services/clock';
import { ApprovalDayField } from './ApprovalDayField';
import { SignedAmountField } from './SignedAmountField';

export function ChangeSheet({ projectId, stages, change, onClose }) {
  const { t } = useTranslation();
  const { form, attachments } = useChangeForm({ projectId, change, onSaved: onClose });
  const { stageId, price, cost, status } = form.values;
  const hasOwnStage = change?.hasOwnStage ?? !stageId;
  const isApproved = status === 'approved';
  // A blank or unreadable amount is no string.
  const summary = [price, cost].every((amount) => typeof amount === 'string') && (
    <AmountFact signed profit label={t('changes.profit')} cents={toCents(price) - toCents(cost)} />
  );

  return (
    <FormSheet
      title={change ? t('changes.edit') : t('changes.new')}
      subtitle={change?.stageName}
      form={form}
      summary={summary}
      onClose={onClose}
    >
      <TextField
        label={t('changes.name')}
        hint={hasOwnStage && t('changes.nameHint')}
        {...form.field('title')}
      />
      {!change && (
        <StageField
          stages={stages}
          noneLabel={t('changes.ownStage')}
          hint={hasOwnStage && t('changes.stageHint')}
          {...form.field('stageId')}
        />
      )}
      <SignedAmountField
        label={t('changes.price')}
        hint={t('projects.withoutVat')}
        isSigned={!hasOwnStage}
        more={t('changes.paysMore')}
        less={t('changes.paysLess')}
        {...form.field('price')}
      />
      <SignedAmountField
        label={t('changes.cost')}
        hint={t('terms.withoutVat')}
        isSigned={!hasOwnStage}
        more={t('changes.costsMore')}
        less={t('changes.costsLess')}
        {...form.field('cost')}
      />
      <DateField label={t('terms.date')} max={today()} {...form.field('date')} />
      {!change && (
        <CheckField
          label={t('changes.isApproved')}
          value={isApproved}
          onChange={(isTicked) => form.set('status', isTicked ? 'approved' : 'pending')}
        />
      )}
      {isApproved && <ApprovalDayField {...form.field('approvedOn')} />}
      <AttachmentsField
        label={t('changes.signOff')}
        {...attachments}
        error={form.field('attachmentIds').error}
      />
    </FormSheet>
  );
}
