/** Keeps a half-typed form from going without a question when the screens change under it. */
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/device/confirm';
import { shareText } from '@/services/device/shareText';
import { showToast } from '@/services/toast';
import { lostTyping, typedFormCount } from '@/services/typedForms';

/** `value`, except that a change of it waits until no form holds typing. */
export function useHeldWhileTyping(value) {
  const isTyping = useSyncExternalStore(typedFormCount.subscribe, typedFormCount.get) > 0;
  const [held, setHeld] = useState(value);
  if (held !== value && !isTyping) setHeld(value);
  return held;
}

/** A screen goes at once when its user may no longer see it, or its record is deleted. The typing is offered as text. */
export function useOfferOfLostTyping() {
  const { t } = useTranslation();
  const offer = useEffectEvent(async ({ title, text }) => {
    const isWanted = await confirm({
      title: t('forms.lostTitle', { form: title }),
      message: t('forms.lost'),
      confirmLabel: t('outbox.share'),
      cancelLabel: t('common.discard'),
    });
    if (isWanted && (await shareText(`${title}\n${text}`))) showToast({ text: t('forms.copied') });
  });
  useEffect(() => lostTyping.subscribe((typing) => offer(typing)), []);
}
