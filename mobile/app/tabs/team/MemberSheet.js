/** Gives a member another role, or removes them. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { useMemberForm } from '@/hooks/team/useMemberForm';
import { RoleField } from './RoleField';

export function MemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { form, remove, isRemoving } = useMemberForm({ member, onDone: onClose });
  return (
    <FormSheet title={member.displayName} subtitle={member.email} form={form} onClose={onClose}>
      <RoleField {...form.field('role')} />
      <Button kind="danger" label={t('team.remove')} busy={isRemoving} onPress={remove} />
    </FormSheet>
  );
}
