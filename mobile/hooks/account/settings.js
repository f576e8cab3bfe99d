/** Changing one setting, signing out, and deleting the account. */
import { useTranslation } from 'react-i18next';
import { companyChangesSchema, fieldRules, profileChangesSchema } from '#rules';
import { useFormat } from '@/context/format';
import { useOutbox, useUnsentCount } from '@/context/outbox';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { shareServerFile } from '@/services/device/serverFiles';
import { endSession } from '@/services/session';
import { useAll } from '../reads';
import { useForm } from '../useForm';
import { useErrand, useSend } from '../writes';

function useChangeForm(path, schema, defaults, onSaved) {
  const send = useSend();
  return useForm({ schema, defaults, submit: async (body) => onSaved(await send('PATCH', path, body)) });
}

export const useProfileChange = (defaults, onSaved) =>
  useChangeForm('/me', profileChangesSchema, defaults, onSaved);

export const useCompanyChange = (defaults, onSaved) =>
  useChangeForm('/company', companyChangesSchema, defaults, onSaved);

export function useLeave() {
  const { t } = useTranslation();
  const { api, token } = useSession();
  const count = useUnsentCount();

  return async function signOut() {
    const warning = {
      title: t('settings.unsentTitle', { count }),
      message: t('settings.unsentKept'),
      confirmLabel: t('settings.signOutAnyway'),
      danger: true,
    };
    if (count > 0 && !(await confirm(warning))) return;
    // The device forgets the token in any case, so signing out does not wait for a signal.
    api.post('/auth/logout').catch(() => {});
    await endSession(token);
  };
}

const OWNER_CONFIRMS = fieldRules.record({ confirmName: fieldRules.text() });
const NOTHING_TO_TYPE = fieldRules.record({});

/** An owner's account takes the company with it, so it needs an empty team and the company's name. */
export function useAccountDeletion() {
  const { api, token, server, company, role } = useSession();
  const { locale, currency } = useFormat();
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOwner = role === 'owner';
  const members = useAll('/members', {}, { enabled: isOwner });
  const { run, isBusy } = useErrand();

  const form = useForm({
    schema: isOwner ? OWNER_CONFIRMS : NOTHING_TO_TYPE,
    defaults: { confirmName: '' },
    async submit(params) {
      await api.delete('/me', { params });
      await outbox.erase().finally(() => endSession(token));
    },
  });

  const exportCosts = () =>
    run(() =>
      shareServerFile(
        { server, token },
        {
          path: `/costs.csv?locale=${locale}`,
          name: `${company.name} ${t('terms.expenses')} ${currency}.csv`,
          mimeType: 'text/csv',
        },
      ),
    );

  const othersCount = isOwner ? Math.max(0, members.items.length - 1) : 0;
  return { form, isOwner, othersCount, unsentCount: useUnsentCount(), exportCosts, isExporting: isBusy };
}
