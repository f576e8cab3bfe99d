/**
 * A new role or company starts the app's screens afresh, but not under a half-typed form. Screens that the user may
 * no longer see go at once all the same, and the typing on those is offered as text.
 */
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { confirm } from '@/services/device/confirm';
import { shareText } from '@/services/device/shareText';
import { showToast } from '@/services/toast';
import { typedForms } from '@/services/typedForms';

/** Returns the key of the company's screens. */
export function useStanding() {
  const { t } = useTranslation();
  const { company, role } = useSession();
  const formsOnScreen = useSyncExternalStore(typedForms.subscribe, typedForms.get);
  const [drawnFor, setDrawnFor] = useState(role);
  if (drawnFor !== role && formsOnScreen.length === 0) setDrawnFor(role);

  const offerLostTyping = useEffectEvent(async () => {
    // By now the forms that went with their screens have left the list.
    const lost = formsOnScreen.filter((form) => !typedForms.get().includes(form));
    if (lost.length === 0) return;
    const isWanted = await confirm({
      title: t('forms.lostTitle'),
      message: t('forms.lost', { form: lost[0].title }),
      confirmLabel: t('outbox.share'),
      cancelLabel: t('common.discard'),
    });
    if (isWanted && (await shareText(lost.map((form) => form.asText()).join('\n\n'))))
      showToast({ text: t('forms.copied') });
  });
  useEffect(() => void offerLostTyping(), [company?.id, role]);

  return `${company?.id} ${drawnFor}`;
}
