/** The boxes for a mailed code, under what its reader should know about where it went. */
import { useTranslation } from 'react-i18next';
import { CodeField } from '@/components/fields/CodeField';
import { Notice } from '@/components/Notice';

export function MailedCodeField({ sent: { sendsMail, membersOnly, count }, form }) {
  const { t } = useTranslation();
  return (
    <>
      {!sendsMail && <Notice kind="warning" text={t('auth.noMail')} />}
      {membersOnly && <Notice text={t('auth.membersOnly')} />}
      {count > 1 && <Notice kind="success" text={t('auth.newCodeMade')} />}
      <CodeField
        label={t('auth.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
    </>
  );
}
