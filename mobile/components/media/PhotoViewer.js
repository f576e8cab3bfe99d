/** Photos at full size on a dark page, turned with a swipe or the arrows. Mount it to open it. */
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { radius, space, target, width } from '@/constants/sizes';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { ToastHost } from '../ToastHost';
import { useIsScreenInFront } from '../useIsScreenInFront';
import { MediaImage } from './MediaImage';

const BUTTON = { size: 'glove', tone: 'onDark' };

// Narrower than any phone's screenshot.
const LONG_ASPECT_RATIO = 0.4;

function Photo({ photo, label, onSwipe }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const swipeStart = useRef(0);

  // Fitted to the screen, a long receipt would be a strip too narrow to read.
  if (aspectRatio < LONG_ASPECT_RATIO) {
    return (
      <ScrollView tabIndex={0}>
        <MediaImage file={photo.file} label={label} style={[styles.long, { aspectRatio }]} />
      </ScrollView>
    );
  }

  function endSwipe({ nativeEvent }) {
    const distance = swipeStart.current - nativeEvent.pageX;
    if (Math.abs(distance) > target.glove) onSwipe(Math.sign(distance));
  }

  const unavailable = (
    <Text tone="onDark" align="center" style={styles.note}>
      {t('photos.unavailable')}
    </Text>
  );
  return (
    <View
      style={styles.stage}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => void (swipeStart.current = nativeEvent.pageX)}
      onResponderRelease={endSwipe}
    >
      {/* The thumbnail shows until the photo has loaded, and is all there may be with no signal. */}
      <MediaImage file={photo.thumb} fit="contain" style={styles.layer} fallback={null} />
      <MediaImage
        file={photo.file}
        fit="contain"
        style={styles.layer}
        fallback={unavailable}
        label={label}
        onSize={(size) => setAspectRatio(size.width / size.height)}
      />
    </View>
  );
}

/** `renderActions(photo)` adds buttons beside the one that closes. */
export function PhotoViewer({ photos, startAt = 0, onClose, renderActions }) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(startAt);
  if (!useIsScreenInFront()) return null;
  const index = Math.min(chosen, photos.length - 1);
  const photo = photos[index];
  const position = t('photos.position', { number: index + 1, total: photos.length });
  const turn = (by) => setChosen((index + by + photos.length) % photos.length);

  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Overlay label={position} onClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.page, insets]}>
        <Row spread style={styles.bar}>
          <IconButton {...BUTTON} icon="close" label={t('common.close')} onPress={onClose} />
          {renderActions?.(photo)}
        </Row>
        <Photo key={photo.id} photo={photo} label={position} onSwipe={turn} />
        {photos.length > 1 && (
          <Row spread style={styles.bar}>
            <IconButton
              {...BUTTON}
              icon="chevron-back"
              label={t('photos.previous')}
              onPress={() => turn(-1)}
            />
            <Text variant="strong" tone="onDark">
              {position}
            </Text>
            <IconButton {...BUTTON} icon="chevron-forward" label={t('photos.next')} onPress={() => turn(1)} />
          </Row>
        )}
      </View>
      <ToastHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.ink },
  bar: { padding: space.sm },
  stage: { flex: 1 },
  long: { width: '100%', maxWidth: width.form, alignSelf: 'center' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  note: { margin: space.xl, padding: space.md, borderRadius: radius.card, backgroundColor: palette.ink },
});
