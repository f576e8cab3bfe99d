/** Thumbnails that open full size. A photo is `{ id, thumb, file }`, each of the two as MediaImage takes it. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';
import { radius, space, target } from '@/constants/sizes';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

const TILE = 104;

/** With `onRemove(photo)`, each thumbnail has a button that removes it. `renderActions` is PhotoViewer's. */
export function PhotoStrip({ photos, onRemove, renderActions, size = 'normal' }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Touchable label={t('photos.open', { number: index + 1 })} onPress={() => setOpenIndex(index)}>
            <MediaImage file={photo.thumb} style={styles.tile} />
          </Touchable>
          {onRemove && (
            <Touchable
              label={t('photos.remove', { number: index + 1 })}
              style={[styles.corner, { width: target[size], height: target[size] }]}
              onPress={() => onRemove(photo)}
            >
              <View style={styles.cross}>
                <Icon name="close" tone="onDark" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          startAt={openIndex}
          renderActions={renderActions}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE, height: TILE, borderRadius: radius.card, backgroundColor: palette.track },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: space.xs, borderRadius: radius.pill, backgroundColor: palette.ink },
});
