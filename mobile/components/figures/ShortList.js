/** The first few of a list, and a button that opens all of it. So a page is as light with 500 as with 5. */
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import { Button } from '../Button';
import { RowsSheet } from './RowsSheet';

export function ShortList({ title, items, most, moreLabel, renderRow, onChoose }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.list}>
      {items.slice(0, most).map((item, index) => (
        <Fragment key={item.id}>
          {renderRow(item, { isFirst: index === 0, onPress: onChoose && (() => onChoose(item)) })}
        </Fragment>
      ))}
      {items.length > most && (
        <Button
          kind="plain"
          label={moreLabel ?? t('dashboard.showAll', { total: items.length })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <RowsSheet
          title={title}
          items={items}
          renderRow={renderRow}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: -space.sm } });
