/** Gives a member another role, signs them out, or removes them. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { useSignInEnding } from '@/hooks/account/useSignInEnding';
import { useMemberForm } from '@/hooks/team/useMemberForm';
import { RoleField } from './RoleField';

export function MemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { form, remove, isRemoving } = useMemberForm({ member, onDone: onClose });
  const { endMembers, isEnding } = useSignInEnding();
  return (
    <FormSheet title={member.displayName} subtitle={member.email} form={form} onClose={onClose}>
      <RoleField {...form.field('role')} />
      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('signIns.member')}
        busy={isEnding}
        onPress={() => endMembers(member)}
      />
      <Button kind="danger" label={t('team.remove')} busy={isRemoving} onPress={remove} />
    </FormSheet>
  );
}
