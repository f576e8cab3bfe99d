/** A list of any length in a sheet, with a search once it is long. Only the rows in view are drawn. */
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import { searchIn } from '@/services/search';
import { SearchField } from '../fields/SearchField';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';

const SEARCH_FROM = 10;
const STAY_AT_TOP = { disabled: true };

export function Rows({ items, renderRow, ...props }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => renderRow(item, { isFirst: index === 0 })}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      {...props}
    />
  );
}

/** Items have an `id` and a `name`. `renderRow(item, rowProps)` draws one; choosing it closes the sheet. */
export function RowsSheet({ title, items, renderRow, footer, onChoose, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const choose = (item) => () => {
    onClose();
    onChoose(item);
  };
  return (
    <Sheet tall title={title} onClose={onClose}>
      {items.length >= SEARCH_FROM && (
        <View style={styles.search}>
          <SearchField value={search} onChange={setSearch} />
        </View>
      )}
      <Rows
        items={searchIn(items, search, (item) => item.name)}
        renderRow={(item, props) =>
          renderRow(item, { ...props, isSearched: search !== '', onPress: onChoose && choose(item) })
        }
        ListFooterComponent={footer || null}
        ListEmptyComponent={<EmptyState text={t('common.noMatches')} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  rows: { paddingHorizontal: space.xl, paddingBottom: space.xl },
});
