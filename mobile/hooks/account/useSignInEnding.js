/** Ending a sign-in on another device: one's own, or as the owner all of a member's. */
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/device/confirm';
import { showToast } from '@/services/toast';
import { useBusyTask } from '../writes';
import { useAccountWrites } from './writes';

export function useSignInEnding() {
  const { t } = useTranslation();
  const { endSignIn, signOutMember } = useAccountWrites();
  const { run, isBusy } = useBusyTask();

  const asking = async (title, message, end) =>
    (await confirm({ title, message, confirmLabel: t('signIns.end'), danger: true })) && run(end);

  return {
    isEnding: isBusy,
    endOwn: (id, name) =>
      asking(t('signIns.endTitle', { name }), t('signIns.endMessage'), () => endSignIn(id)),
    async endMembers({ id, displayName: name }) {
      const end = () => signOutMember(id);
      if (await asking(t('signIns.memberTitle', { name }), t('signIns.memberMessage'), end))
        showToast({ text: t('signIns.memberDone', { name }) });
    },
  };
}
