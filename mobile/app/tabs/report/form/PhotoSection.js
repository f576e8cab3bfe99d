/** The form's photos, with the two ways to add one. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '#rules';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { Row } from '@/components/Layout';
import { PhotoStrip } from '@/components/media/PhotoStrip';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';

export function PhotoSection({ photos, canAdd }) {
  const { t } = useTranslation();
  const { files, isFull, isBusy, add, remove } = photos;
  const button = { kind: 'outline', size: 'glove', disabled: isFull || isBusy, style: styles.half };
  const count = (
    <Text variant="small" tone="secondary">
      {t('photos.position', { number: files.length, total: LIMITS.photosPerReport })}
    </Text>
  );
  const buttons = canAdd && (
    <Row wrap role="group" aria-label={t('report.photos')}>
      <Button {...button} icon="camera-outline" label={t('photos.camera')} onPress={() => add('camera')} />
      <Button {...button} icon="images-outline" label={t('photos.gallery')} onPress={() => add('gallery')} />
    </Row>
  );
  if (files.length === 0) return buttons;
  return (
    <Section title={t('report.photos')} action={count}>
      <PhotoStrip photos={files} size="glove" onRemove={remove} />
      {buttons}
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, paddingHorizontal: space.md } });
