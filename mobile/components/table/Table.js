/** A List at a desk: one row for each record, between headings and totals that stay in view. */
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_HEIGHT, space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { Text } from '../Text';
import { useTextScale } from '../useTextScale';
import { columnsThatFit, nextSort, sortedBy, totalOf, widthOf } from './columns';
import { FoldRow, HeadingRow, RecordRow, SCROLL_BAR_ROOM, TotalsRow } from './rows';

const FOLD = { id: 'fold' };

/** The folded records are left out until their row is opened, unless they are all that there is. */
function rowsOf(items, fold, isUnfolded) {
  const count = fold ? items.filter(fold.holds).length : 0;
  if (count === 0 || count === items.length) return items;
  return [{ ...FOLD, count }, ...items.filter((item) => isUnfolded || !fold.holds(item))];
}

/**
 * `columns` are as columns.js describes them, and falsy ones are skipped. Only a list that `isWhole` can be sorted.
 * `fold` is `{ holds(item), label(count) }`; what it holds still counts in the totals. `fillOf(item)` names the
 * record's pastel, and `note` stands under the table. Other props go to the FlashList.
 */
export function Table({
  label,
  columns: wanted,
  items,
  isWhole,
  fold,
  fillOf,
  openedId,
  onOpen,
  totalLabel,
  note,
  ...props
}) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const scale = Math.max(1, useTextScale());
  const [room, setRoom] = useState(Infinity);
  const [chosenSort, setSort] = useState(null);
  const [isUnfolded, setUnfolded] = useState(false);

  const height = Math.ceil(ROW_HEIGHT * scale);
  const all = wanted.filter(Boolean).map((column) => ({ ...column, width: widthOf(column) * scale }));
  const columns = columnsThatFit(all, room);
  const sortColumn = isWhole && all.find(({ title }) => title === chosenSort?.title);
  const sort = sortColumn ? chosenSort : null;
  const rows = rowsOf(sort ? sortedBy(items, sortColumn, { ...sort, locale }) : items, fold, isUnfolded);
  const totals = columns.map((column) => totalOf(column, items, isWhole));

  const renderRow = ({ item }) =>
    item.id === FOLD.id ? (
      <FoldRow
        height={height}
        label={fold.label(item.count)}
        isOpen={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
      />
    ) : (
      <RecordRow
        columns={columns}
        height={height}
        item={item}
        fill={fillOf?.(item)}
        isOpen={item.id === openedId}
        onPress={() => onOpen(item)}
      />
    );

  return (
    <>
      <View
        role="table"
        aria-label={label}
        style={styles.shrinks}
        // A list behind another page measures nothing.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
      >
        <HeadingRow
          columns={columns}
          sort={sort}
          onSort={isWhole && ((column) => setSort(nextSort(sort, column)))}
        />
        <View role="rowgroup" style={[styles.shrinks, { height: rows.length * height }]}>
          <FlashList
            data={rows}
            renderItem={renderRow}
            getItemType={(item) => (item.id === FOLD.id ? 'fold' : 'record')}
            style={SCROLL_BAR_ROOM}
            {...props}
          />
        </View>
        {totals.some((total) => total !== null) && (
          <TotalsRow columns={columns} label={totalLabel ?? t('terms.total')} totals={totals} />
        )}
      </View>
      {Boolean(note) && (
        <Text variant="small" tone="secondary" style={styles.note}>
          {note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  note: { flexShrink: 0, paddingHorizontal: space.sm },
});
