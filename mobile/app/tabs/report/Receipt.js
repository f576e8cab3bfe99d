/** A cost line's receipt, which opens full size. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { radius, target } from '@/constants/sizes';
import { usePhotoFiles } from '@/hooks/reports/reads';
import { receiptsOf } from '@/services/outbox/kinds/report';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { MediaImage } from '@/components/media/MediaImage';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

export function Receipt({ line, onRemove }) {
  const { t } = useTranslation();
  const [receipt] = receiptsOf({ costs: [line] });
  const [photo] = usePhotoFiles([receipt]);
  const [isOpen, setOpen] = useState(false);
  if (receipt.uploadState === 'pending')
    return (
      <Text variant="small" tone="secondary">
        {t('receipt.awaited')}
      </Text>
    );
  return (
    <Row>
      <Touchable label={t('receipt.open')} style={styles.grow} onPress={() => setOpen(true)}>
        <Row gap="md">
          <MediaImage file={photo.thumb} style={styles.thumb} />
          <Text variant="label">{t('receipt.title')}</Text>
        </Row>
      </Touchable>
      {onRemove && <IconButton icon="close" size="glove" label={t('receipt.remove')} onPress={onRemove} />}
      {isOpen && <PhotoViewer photos={[photo]} startAt={0} onClose={() => setOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  thumb: {
    width: target.glove,
    height: target.glove,
    borderRadius: radius.small,
    backgroundColor: palette.track,
  },
});
