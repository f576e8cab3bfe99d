/** A tab navigator's `screenLayout`. A browser keeps the tabs behind on the page, where the Tab key would reach them. */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

function HiddenWhenBehind({ children }) {
  const isFocused = useIsFocused();
  // A page that is opened by its address has the first tab under it, which is not drawn until it is gone back to.
  const [wasSeen, setSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setSeen(true);
  return <View style={[styles.scene, !isFocused && styles.behind]}>{wasSeen && children}</View>;
}

export const tabLayout = ({ children }) => <HiddenWhenBehind>{children}</HiddenWhenBehind>;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps each list's size and scroll position.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
