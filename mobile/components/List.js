/** A long list of cards with its loading, offline and empty states. Two columns on a tablet. */
import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { ADD_BUTTON_CLEARANCE, space, width } from '@/constants/sizes';
import { FillsCell } from './Card';
import { Stack, useIsWide } from './Layout';
import { PullToRefresh } from './PullToRefresh';
import { EmptyState, ReadState, StaleNotice } from './States';

// New records arrive at the top, and should be seen there.
const STAY_AT_TOP = { disabled: true };

/**
 * `read` comes from useAll or usePages; `items` replaces its items, for a filtered list.
 * `renderCard(item, index)` draws one, and `empty` holds EmptyState's props.
 */
export function List({ read, items = read.items, renderCard, header, empty, singleColumn, ...props }) {
  const { bottom } = useSafeAreaInsets();
  const columns = useIsWide() && !singleColumn ? 2 : 1;
  return (
    <View style={styles.frame}>
      <FlashList
        key={columns}
        data={items}
        numColumns={columns}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <FillsCell value>{renderCard(item, index)}</FillsCell>
          </View>
        )}
        ListHeaderComponent={
          <Stack style={(header || read.error) && styles.header}>
            <StaleNotice read={read} />
            {header}
          </Stack>
        }
        ListEmptyComponent={<ReadState read={read}>{() => empty && <EmptyState {...empty} />}</ReadState>}
        ListFooterComponent={read.isFetchingNextPage ? <ActivityIndicator color={palette.active} /> : null}
        onEndReached={read.loadMore}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh onRefresh={read.refetch} />}
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: space.lg - GUTTER,
          paddingBottom: ADD_BUTTON_CLEARANCE + bottom,
        }}
        {...props}
      />
    </View>
  );
}

const GUTTER = space.md / 2;

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: width.page, alignSelf: 'center' },
  header: { padding: GUTTER },
  cell: { flexGrow: 1, padding: GUTTER },
});
