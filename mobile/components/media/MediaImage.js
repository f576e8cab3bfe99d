/** A picture from the server (`file` is `{ path }`) or from this device (`{ uri }` or `{ blob }`). */
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/context/session';
import { useImageSource } from '@/services/device/imageSource';
import { Icon } from '../Icon';

function Picture({ file, label, fit, fallback }) {
  const { source, failed } = useImageSource(useSession(), file);
  const [broken, setBroken] = useState(null);
  if (failed || broken === source) return fallback;
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      onError={() => setBroken(source)}
    />
  );
}

/** `fallback` stands in when there is no `file`, or it can't be loaded. */
export function MediaImage({ file, style, fit = 'cover', fallback = NO_PICTURE, label }) {
  return (
    <View style={[styles.frame, style]}>
      {file ? <Picture {...{ file, label, fit, fallback }} /> : fallback}
    </View>
  );
}

const NO_PICTURE = <Icon name="image-outline" tone="secondary" />;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
