/** An invite that came by its link, from signing up to joining. */
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { openedInvite } from '@/services/device/openedInvite';
import { showToast } from '@/services/toast';

let isAgreed = false;

export const useLinkedCode = () => useSyncExternalStore(openedInvite.subscribe, openedInvite.get);

export function forgetLinkedInvite() {
  isAgreed = false;
  openedInvite.set(null);
}

/** Signing up under the invite's code is a yes to it. Anyone else is asked, since anyone can send them a link. */
export function agreeToLinkedInvite() {
  isAgreed = Boolean(openedInvite.get());
}

/** True once after `agreeToLinkedInvite`. */
export function takeAgreement() {
  const taken = isAgreed;
  isAgreed = false;
  return taken;
}

/** Tells a member that the link is of no use to them. The stored company may be one that has since removed them. */
export function useLinkOpenedByMember() {
  const { t } = useTranslation();
  const { meRead } = useSession();
  const code = useLinkedCode();
  const decline = useEffectEvent(async () => {
    const { data, isError } = await meRead.refetch();
    if (isError || !data.company || !openedInvite.get()) return;
    forgetLinkedInvite();
    showToast({ text: t('onboarding.alreadyIn', { company: data.company.name }) });
  });

  useEffect(() => {
    if (code) decline();
  }, [code]);
}
