/** The owner's two reasons to reopen a stage, each with what it does to the figures. */
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useReopening } from '@/hooks/projects/writes';

export function ReopenSheet({ stage, onClose }) {
  const { t } = useTranslation();
  const { reopen, saving } = useReopening(stage);
  const button = (reason, label) => (
    <Button
      kind="outline"
      label={label}
      busy={saving === reason}
      disabled={Boolean(saving)}
      onPress={async () => (await reopen(reason)) && onClose()}
    />
  );
  return (
    <Sheet title={t('stages.reopenTitle', { name: stage.name })} onClose={onClose}>
      <Card fill="blue">
        <Text variant="strong">{t('stages.moreToBook')}</Text>
        <Text variant="small">{t('stages.reopenMessage')}</Text>
        {button('moreToBook', t('stages.reopenAtFull'))}
      </Card>
      <Card fill="orange">
        <Text variant="strong">{t('stages.mistake')}</Text>
        <Text variant="small">{t('stages.mistakeMessage')}</Text>
        {button('mistake', t('stages.undoFinalizing'))}
      </Card>
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
