/** Pull to refresh in a browser, where react-native-web's own control does nothing. */
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette } from '@/constants/palette';
import { space, target } from '@/constants/sizes';

const PULL_DISTANCE = 80;

export function RefreshControl({ refreshing, onRefresh, style, children }) {
  const start = useRef(null);
  const [isPulled, setPulled] = useState(false);

  function onTouchStart({ currentTarget, nativeEvent: { touches, target: touched } }) {
    // A sheet's touches bubble here through React, though it is not inside the list.
    const isAtTop = currentTarget.contains(touched) && currentTarget.lastChild.scrollTop === 0;
    start.current = isAtTop ? touches[0].clientY : null;
  }
  function onTouchMove({ nativeEvent: { touches } }) {
    setPulled(start.current !== null && touches[0].clientY - start.current > PULL_DISTANCE);
  }
  function onTouchEnd() {
    if (isPulled && !refreshing) onRefresh();
    setPulled(false);
  }

  return (
    <View
      style={style}
      onTouchStart={onTouchStart}
      onTouchMove={onTouchMove}
      onTouchEnd={onTouchEnd}
      onTouchCancel={() => setPulled(false)}
    >
      {(isPulled || refreshing) && <ActivityIndicator color={palette.active} style={styles.spinner} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { height: target.normal, marginBottom: space.xs } });
