/** The rows of a Table: its headings, a record, the fold and the totals. */
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { palette, pastels } from '@/constants/palette';
import { radius, ROW_HEIGHT, space } from '@/constants/sizes';
import { Amount } from '../Amount';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CellText } from './cells';
import { alignOf, widthOf } from './columns';

function Cell({ column, role = 'cell', ...props }) {
  const size = { flexBasis: widthOf(column), flexGrow: column.grows ?? 0 };
  return (
    <View role={role} style={[styles.cell, size, alignOf(column) === 'right' && styles.right]} {...props} />
  );
}

function Heading({ column, sort, onSort }) {
  const { t } = useTranslation();
  const align = alignOf(column);
  const direction = sort?.title === column.title && (sort.isDescending ? 'descending' : 'ascending');
  const title = (
    <Text variant="tag" tone={direction ? 'link' : 'secondary'} align={align}>
      {column.title}
    </Text>
  );
  return (
    <Cell column={column} role="columnheader" aria-sort={direction || undefined}>
      {onSort ? (
        <Touchable
          label={t('table.sortBy', { column: column.title })}
          style={[styles.sorter, align === 'right' && styles.reversed]}
          onPress={() => onSort(column)}
        >
          {title}
          {direction && (
            <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size="small" tone="link" />
          )}
        </Touchable>
      ) : (
        title
      )}
    </Cell>
  );
}

export const HeadingRow = ({ columns, ...props }) => (
  <View role="row" style={[styles.row, styles.pinned, styles.headings]}>
    {columns.map((column) => (
      <Heading key={column.title} column={column} {...props} />
    ))}
  </View>
);

function contentOf({ text, cents, draw, profit }, item, variant) {
  if (draw) return draw(item);
  if (text) return <CellText variant={variant}>{text(item)}</CellText>;
  const amount = cents(item);
  return amount !== null && <Amount cents={amount} variant="small" align="right" profit={profit} />;
}

/** Of the cards' pastels a row keeps only those that warn, so that they stand out. */
const WARNING_FILLS = { red: pastels.red, orange: pastels.orange };

export const RecordRow = ({ columns, height, item, fill, isOpen, onPress }) => (
  <Touchable
    role="row"
    aria-current={isOpen || undefined}
    style={[
      styles.row,
      styles.ruled,
      { height, backgroundColor: WARNING_FILLS[fill] },
      isOpen && styles.open,
    ]}
    onPress={onPress}
  >
    {columns.map((column) => (
      <Cell key={column.title} column={column}>
        {contentOf(column, item, column.names ? 'label' : 'small')}
      </Cell>
    ))}
  </Touchable>
);

export const FoldRow = ({ height, label, isOpen, onPress }) => (
  <View role="row" style={[styles.row, styles.ruled, { height }]}>
    <View role="cell" style={styles.whole}>
      <Touchable label={label} aria-expanded={isOpen} style={[styles.cell, styles.fold]} onPress={onPress}>
        <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size="small" tone="link" />
        <CellText tone="link">{label}</CellText>
      </Touchable>
    </View>
  </View>
);

export const TotalsRow = ({ columns, label, totals }) => (
  <View role="row" style={[styles.row, styles.pinned, styles.totals]}>
    {columns.map((column, index) => (
      <Cell key={column.title} column={column}>
        {index === 0 && <Text variant="label">{label}</Text>}
        {totals[index] !== null && (
          <Amount cents={totals[index]} variant="label" align="right" profit={column.profit} />
        )}
        {column.footer}
      </Cell>
    ))}
  </View>
);

/** The rows scroll, and the headings and totals don't: all keep a scroll bar's room, or the columns would not meet. */
export const SCROLL_BAR_ROOM = Platform.select({ web: { scrollbarGutter: 'stable' }, default: {} });

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT },
  ruled: { borderBottomWidth: 1, borderColor: palette.hairline },
  pinned: { overflow: 'hidden', ...SCROLL_BAR_ROOM },
  headings: { borderBottomWidth: 1, borderColor: palette.fieldBorder },
  totals: {
    minHeight: ROW_HEIGHT + space.sm,
    borderBottomLeftRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: pastels.aqua,
  },
  open: { backgroundColor: pastels.blue },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  right: { justifyContent: 'flex-end' },
  whole: { flex: 1 },
  fold: { flexGrow: 1 },
  sorter: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: space.xs },
  reversed: { flexDirection: 'row-reverse' },
});
