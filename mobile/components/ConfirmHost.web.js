/** Draws the open confirmation in a browser. */
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { questionStore } from '@/services/device/confirm.web';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useSyncExternalStore(questionStore.subscribe, questionStore.get);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {Boolean(message) && <Text>{message}</Text>}
      <Button label={confirmLabel} kind={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
      <Button label={cancelLabel} kind="outline" onPress={() => answer(false)} />
    </Sheet>
  );
}
