/** Changing one setting, signing out, and deleting the account. */
import { useTranslation } from 'react-i18next';
import { companyChangesSchema, fieldRules, identitySchema, profileChangesSchema } from '#rules';
import { useFormat } from '@/context/format';
import { useOutbox, useUnsentCount } from '@/context/outbox';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { shareServerFile } from '@/services/device/serverFiles';
import { forgetSession } from '@/services/session';
import { signOut } from '@/services/signOut';
import { csvPathOf } from '../costs/reads';
import { useMembers } from '../team/reads';
import { useForm } from '../useForm';
import { useBusyTask } from '../writes';
import { useConfirmedForm } from './useConfirmedForm';
import { useAccountWrites } from './writes';

export function useCompanyChange(defaults, onSaved) {
  const { changeCompany } = useAccountWrites();
  return useForm({
    schema: companyChangesSchema,
    defaults,
    submit: async (body) => onSaved(await changeCompany(body)),
  });
}

function useProfileForm(defaults, onSaved) {
  const { changeProfile } = useAccountWrites();
  return {
    schema: profileChangesSchema,
    defaults,
    submit: async (body) => onSaved(await changeProfile(body)),
  };
}

export const useProfileChange = (defaults, onSaved) => useForm(useProfileForm(defaults, onSaved));

/** For what one signs in with: the address and the password. */
export const useCredentialChange = (defaults, onSaved) => useConfirmedForm(useProfileForm(defaults, onSaved));

export function useLeave() {
  const { t } = useTranslation();
  const session = useSession();
  const count = useUnsentCount();

  return async function leave() {
    const warning = {
      title: t('settings.unsentTitle', { count }),
      message: t('settings.unsentKept'),
      confirmLabel: t('settings.signOutAnyway'),
      danger: true,
    };
    if (count > 0 && !(await confirm(warning))) return;
    await signOut(session);
  };
}

const OWNER_CONFIRMS = identitySchema.shape({ confirmName: fieldRules.text() });

/** An owner's account takes the company with it, so it needs an empty team and the company's name. */
export function useAccountDeletion() {
  const { token, server, company, role } = useSession();
  const { deleteAccount } = useAccountWrites();
  const { locale, currency } = useFormat();
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOwner = role === 'owner';
  const members = useMembers({ enabled: isOwner });
  const { run, isBusy } = useBusyTask();

  const { form, identity } = useConfirmedForm({
    schema: isOwner ? OWNER_CONFIRMS : identitySchema,
    defaults: { confirmName: '' },
    async submit(body) {
      await deleteAccount(body);
      await outbox.erase().finally(() => forgetSession(token));
    },
  });

  const exportCosts = () =>
    run(() =>
      shareServerFile(
        { server, token },
        {
          path: csvPathOf({ locale }),
          name: `${company.name} ${t('terms.expenses')} ${currency}.csv`,
          mimeType: 'text/csv',
        },
      ),
    );

  const othersCount = isOwner ? Math.max(0, members.items.length - 1) : 0;
  return {
    form,
    identity,
    isOwner,
    othersCount,
    unsentCount: useUnsentCount(),
    exportCosts,
    isExporting: isBusy,
  };
}
