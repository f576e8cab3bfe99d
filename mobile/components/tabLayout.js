/** A tab navigator's `screenLayout`. A browser keeps the tabs behind on the page, where the Tab key would reach them. */
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

function HiddenWhenBehind({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

export const tabLayout = ({ children }) => <HiddenWhenBehind>{children}</HiddenWhenBehind>;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps each list's size and scroll position.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
