/** A screen's scrolling body, centred on wide screens. */
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, width } from '@/constants/sizes';
import { FormScroller } from './FormScroller';
import { PullToRefresh } from './PullToRefresh';

/** `narrow` keeps a form at a readable width. */
export function Page({ narrow, onRefresh, style, ...props }) {
  const { bottom } = useSafeAreaInsets();
  const frame = { maxWidth: narrow ? width.form : width.page, paddingBottom: space.xl + bottom };
  return (
    <FormScroller
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, frame, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});
