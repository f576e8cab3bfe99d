/** A long list with its loading, offline and empty states: cards, in two columns on a tablet, or a table at a desk. */
import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '@/constants/palette';
import { space, width } from '@/constants/sizes';
import { AddButton, Button } from './Button';
import { FillsCell } from './Card';
import { Row, Stack, useIsDesk, useIsWide } from './Layout';
import { PullToRefresh } from './PullToRefresh';
import { useTableTop } from './Split';
import { EmptyState, ReadState, StaleNotice } from './States';
import { Table } from './table/Table';

// New records arrive at the top, and should be seen there.
const STAY_AT_TOP = { disabled: true };

const scrollingOf = (read) => ({
  keyExtractor: (item) => item.id,
  ListFooterComponent: read.isFetchingNextPage ? <ActivityIndicator color={palette.active} /> : null,
  onEndReached: read.loadMore,
  onEndReachedThreshold: 1,
  refreshControl: <PullToRefresh onRefresh={read.refetch} />,
  maintainVisibleContentPosition: STAY_AT_TOP,
  keyboardShouldPersistTaps: 'handled',
});

/**
 * `read` comes from useAll or usePages; `items` replaces its items, for a filtered list. `renderCard(item, index)`
 * draws one, and `table` holds Table's props for a list that is one at a desk. `header` and then `notices` stand
 * above the records. `empty` holds EmptyState's props, and `add` those of the button that adds a record.
 */
export function List({ read, items = read.items, table, empty, ...props }) {
  const nothing = <ReadState read={read}>{() => empty && <EmptyState {...empty} />}</ReadState>;
  const list = { read, items, nothing, ...props };
  return useIsDesk() && table ? <DeskList table={table} {...list} /> : <CardList {...list} />;
}

const Toolbar = ({ header, add }) => (
  <Row gap="md" align="flex-start">
    <Stack grow>{header}</Stack>
    {add && <Button icon="add" label={add.label} onPress={add.onPress} />}
  </Row>
);

/** Only the table makes room for an open record, so the toolbar never wraps and moves the row that was clicked. */
function DeskList({ read, items, table, header, notices, nothing, add }) {
  const { bottom } = useSafeAreaInsets();
  const [, setTop] = useTableTop();
  return (
    <Stack gap="none" grow>
      <Stack
        gap="sm"
        style={styles.toolbar}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTop?.(layout.height)}
      >
        <StaleNotice read={read} />
        <Toolbar header={header} add={add} />
      </Stack>
      <Stack
        gap="sm"
        grow
        style={[styles.table, { marginBottom: space.sm + bottom }, table.openedId && styles.besideRecord]}
      >
        {notices && <ScrollView style={styles.notices}>{notices}</ScrollView>}
        {items.length > 0 ? (
          <Table items={items} isWhole={!read.hasNextPage} {...scrollingOf(read)} {...table} />
        ) : (
          nothing
        )}
      </Stack>
    </Stack>
  );
}

function CardList({ read, items, renderCard, header, notices, nothing, add, singleColumn, ...props }) {
  const { bottom } = useSafeAreaInsets();
  const isDesk = useIsDesk();
  const columns = useIsWide() && !singleColumn ? 2 : 1;
  return (
    <Stack gap="none" grow>
      <View style={styles.frame}>
        <FlashList
          key={columns}
          data={items}
          numColumns={columns}
          renderItem={({ item, index }) => (
            <View style={styles.cell}>
              <FillsCell value>{renderCard(item, index)}</FillsCell>
            </View>
          )}
          ListHeaderComponent={
            <Stack style={(header || notices || (isDesk && add) || read.error) && styles.header}>
              <StaleNotice read={read} />
              {isDesk && add ? <Toolbar header={header} add={add} /> : header}
              {notices}
            </Stack>
          }
          ListEmptyComponent={nothing}
          contentContainerStyle={{
            paddingHorizontal: space.lg - GUTTER,
            paddingTop: space.xs,
            paddingBottom: space.lg + (add ? 0 : bottom),
          }}
          {...scrollingOf(read)}
          {...props}
        />
      </View>
      {add && !isDesk && <AddButton {...add} />}
    </Stack>
  );
}

const GUTTER = space.md / 2;

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: width.page, alignSelf: 'center' },
  header: { padding: GUTTER },
  cell: { flexGrow: 1, padding: GUTTER },
  toolbar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  table: { paddingHorizontal: space.lg },
  besideRecord: { marginRight: width.record },
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' },
});
