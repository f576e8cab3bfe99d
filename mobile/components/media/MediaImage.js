/** A picture from the server (`file` is `{ path }`) or from this device (`{ uri }` or `{ blob }`). */
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/context/session';
import { useImageSource } from '@/services/device/imageSource';
import { Icon } from '../Icon';

function Picture({ file, label, fit, fallback, onSize }) {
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
      onLoad={onSize && (({ source: { width, height } }) => onSize({ width, height }))}
      onError={() => setBroken(source)}
    />
  );
}

/** `fallback` stands in when there is no `file`, or it can't be loaded. `onSize` is told the picture's own. */
export function MediaImage({ file, style, fit = 'cover', fallback = NO_PICTURE, ...props }) {
  return (
    <View style={[styles.frame, style]}>
      {file ? <Picture file={file} fit={fit} fallback={fallback} {...props} /> : fallback}
    </View>
  );
}

const NO_PICTURE = <Icon name="image-outline" tone="secondary" />;

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
