/** Approves a change order as of a day, with the client's sign-off. */
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { AttachmentsField } from '@/components/media/AttachmentsField';
import { useApprovalForm } from '@/hooks/changes/useChangeForm';
import { ApprovalDayField } from './ApprovalDayField';
import { ChangeFigures } from './ChangeFigures';

export function ApproveSheet({ change, onClose }) {
  const { t } = useTranslation();
  const { form, attachments } = useApprovalForm({ change, onSaved: onClose });
  return (
    <FormSheet
      title={t('changes.approveTitle', { title: change.title })}
      form={form}
      submitLabel={t('changes.approve')}
      onClose={onClose}
    >
      <ChangeFigures price={change.price} cost={change.cost} />
      <ApprovalDayField {...form.field('approvedOn')} />
      <AttachmentsField
        label={t('changes.signOff')}
        {...attachments}
        error={form.field('attachmentIds').error}
      />
    </FormSheet>
  );
}
