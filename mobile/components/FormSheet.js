/** A form in a sheet. It stays open on a failed save, and asks before it throws typing away. */
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/device/confirm';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** A form's failure, if it has one, above the button that sends it. `form` comes from useForm. */
export function SubmitButton({ form, label, ...props }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(form.failure) && <Notice kind="error" text={form.failure} />}
      <Button label={label ?? t('common.save')} busy={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}

/** `summary` stands above the button, for a live total. */
export function FormSheet({ form, submitLabel, submitKind, summary, onClose, ...props }) {
  const { t } = useTranslation();

  async function close() {
    if (form.isSubmitting) return;
    const question = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    };
    if (!form.isDirty || (await confirm(question))) onClose();
  }

  const footer = (
    <>
      {summary}
      <SubmitButton form={form} label={submitLabel} kind={submitKind} />
    </>
  );
  return <Sheet onClose={close} footer={footer} {...props} />;
}
