/** Copying an invite's code, and revoking it. */
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/toast';
import { useConfirmedErrand } from '../useConfirmedErrand';

export function useInviteActions({ id, email, code }) {
  const { t } = useTranslation();
  const { ask } = useConfirmedErrand();

  async function copy() {
    const isCopied = await setStringAsync(code);
    showToast(isCopied ? { text: t('team.copied') } : { text: t('team.notCopied'), tone: 'error' });
  }

  function revoke() {
    const question = {
      title: t('team.revokeTitle'),
      message: t('team.revokeMessage', { email }),
      confirmLabel: t('team.revoke'),
      danger: true,
    };
    return ask(question, 'DELETE', `/invites/${id}`);
  }
  return { copy, revoke };
}
