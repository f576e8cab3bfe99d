/** Takes an email address, a role and a worker's sites, then shows the invite to pass on. */
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/FormSheet';
import { useNewInvite } from '@/hooks/team/useNewInvite';
import { InviteDetails, ShareButton } from './InviteDetails';
import { RoleField } from './RoleField';
import { SitesField } from './SitesField';

export function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const { form, invite, sites, replacesOne } = useNewInvite();

  // The invite takes the form's place in the same sheet: iOS can't show one sheet while another is closing.
  if (invite) {
    return (
      <FormSheet
        title={t('team.codeTitle')}
        form={form}
        footer={<ShareButton invite={invite} />}
        onClose={onClose}
      >
        <InviteDetails invite={invite} />
      </FormSheet>
    );
  }
  return (
    <FormSheet title={t('team.invite')} submitLabel={t('team.createCode')} form={form} onClose={onClose}>
      <TextField
        label={t('team.email')}
        hint={replacesOne ? t('team.replacesInvite') : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        {...form.field('email')}
      />
      <RoleField {...form.field('role')} />
      {sites.length > 0 && <SitesField sites={sites} {...form.field('projectIds')} />}
    </FormSheet>
  );
}
