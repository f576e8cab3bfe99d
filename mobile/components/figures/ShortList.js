/** The first few of a list, and a button that opens all of it. So a page is as light with 500 as with 5. */
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import { Button } from '../Button';
import { RowsSheet } from './RowsSheet';

const renderRowsSheet = (props) => <RowsSheet {...props} />;

/** Where `items` are only the first of `total`, `renderSheet` draws a sheet that fetches the rest. */
export function ShortList({
  title,
  items,
  total = items.length,
  most,
  renderRow,
  renderSheet = renderRowsSheet,
  onChoose,
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.list}>
      {items.slice(0, most).map((item, index) => (
        <Fragment key={item.id}>
          {renderRow(item, { isFirst: index === 0, onPress: onChoose && (() => onChoose(item)) })}
        </Fragment>
      ))}
      {total > most && (
        <Button kind="plain" label={t('dashboard.showAll', { total })} onPress={() => setOpen(true)} />
      )}
      {isOpen && renderSheet({ title, items, renderRow, onChoose, onClose: () => setOpen(false) })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: -space.sm } });
