/** Says why `pickPhotos` brought fewer photos than the user chose, and what to do about it. */
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../Button';
import { Row } from '../Layout';
import { Notice } from '../Notice';

export function PickOutcome({ outcome, onGallery, size }) {
  const { t } = useTranslation();
  if (!outcome) return null;
  if (outcome.cameraDenied) {
    return (
      <Notice kind="warning" text={t('photos.cameraDenied')}>
        <Row wrap>
          <Button kind="outline" size={size} label={t('photos.useGallery')} onPress={onGallery} />
          <Button
            kind="plain"
            size={size}
            label={t('photos.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Row>
      </Notice>
    );
  }
  const lines = [
    outcome.unreadable > 0 && t('photos.unreadable', { count: outcome.unreadable }),
    outcome.overLimit > 0 && t('photos.overLimit', { count: outcome.overLimit }),
  ].filter(Boolean);
  return lines.length > 0 && <Notice kind="warning" text={lines.join(' ')} />;
}
