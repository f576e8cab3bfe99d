/** Passing an invite on, and revoking it. */
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { inviteLink } from '#rules';
import { useSession } from '@/context/session';
import { shareText } from '@/services/device/shareText';
import { showToast } from '@/services/toast';
import { useConfirmedTask } from '../useConfirmedTask';
import { useWrites } from '../writes';
import { INVITES } from './writes';

const ON_THIS_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])[:/]/;

export function useInviteActions({ id, email, code, link: publicLink }) {
  const { t } = useTranslation();
  const { server, company } = useSession();
  const invites = useWrites(INVITES);
  const { ask } = useConfirmedTask();
  const link = publicLink ?? inviteLink(server, code);

  async function copy(text, copiedKey) {
    const isCopied = await setStringAsync(text);
    showToast(isCopied ? { text: t(copiedKey) } : { text: t('team.notCopied'), tone: 'error' });
  }

  async function share() {
    const isCopied = await shareText(t('team.shareText', { company: company.name, link, code }));
    if (isCopied) showToast({ text: t('team.inviteCopied') });
  }

  function revoke() {
    const question = {
      title: t('team.revokeTitle'),
      message: t('team.revokeMessage', { email }),
      confirmLabel: t('team.revoke'),
      danger: true,
    };
    return ask(question, () => invites.remove(id));
  }

  return {
    link,
    isLinkLocal: ON_THIS_COMPUTER.test(link),
    copyCode: () => copy(code, 'team.copied'),
    copyLink: () => copy(link, 'team.linkCopied'),
    share,
    revoke,
  };
}
