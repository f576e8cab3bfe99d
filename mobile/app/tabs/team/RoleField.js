/** Chooses a role, and says what it allows. */
import { useTranslation } from 'react-i18next';
import { INVITABLE_ROLES } from '#rules';
import { ChipsField } from '@/components/fields/ChipsField';

export function RoleField(props) {
  const { t } = useTranslation();
  return (
    <ChipsField
      label={t('team.role')}
      hint={t(`team.roleHint.${props.value}`)}
      options={INVITABLE_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      {...props}
    />
  );
}
