/** Chooses one of many in a sheet, with a search once there are more than a screenful. */
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import { searchIn } from '@/services/search';
import { RecordCard } from './Card';
import { SearchField } from './fields/SearchField';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Sheet } from './Sheet';
import { EmptyState } from './States';

const SCREENFUL = 6;

/** `options` are `{ value, label, detail?, disabled? }`. */
export function PickerSheet({
  title,
  options,
  value,
  onChange,
  onClose,
  searchable = options.length > SCREENFUL,
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const nothing = <EmptyState text={t('common.noMatches')} />;

  const renderOption = (option) => (
    <RecordCard
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      label={option.label}
      title={option.label}
      detail={option.detail}
      disabled={option.disabled}
      fill={option.value === value ? 'blue' : 'grey'}
      figure={option.value === value && <Icon name="checkmark" />}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} tall={searchable}>
      {searchable ? (
        <>
          <View style={styles.search}>
            <SearchField value={search} onChange={setSearch} />
          </View>
          <FlashList
            data={searchIn(options, search, ({ label, detail }) => `${label} ${detail ?? ''}`)}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => <View style={styles.option}>{renderOption(item)}</View>}
            ListEmptyComponent={nothing}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <Stack gap="sm">{options.length > 0 ? options.map(renderOption) : nothing}</Stack>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.xl, paddingBottom: space.md },
  option: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
