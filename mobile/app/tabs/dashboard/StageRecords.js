/** The drill-down's last level: the progress and the costs that make up one stage's month. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { CostRecordSheet } from '@/components/costs/CostRecordSheet';
import { CostRow } from '@/components/costs/CostRow';
import { Rows } from '@/components/figures/RowsSheet';
import { ReadState } from '@/components/States';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { useCosts } from '@/hooks/costs/reads';
import { MonthFigures } from './MonthFigures';
import { ProgressRow, ProgressSheet } from './ProgressRecord';

export function StageRecords({ place, breakdown: { totals, progress }, onOpenReport }) {
  const { t } = useTranslation();
  const costs = useCosts(place);
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);

  const reportId = opened?.record.reportId;
  const toReport = reportId && (
    <Button kind="outline" label={t('dashboard.drill.openReport')} onPress={() => onOpenReport(reportId)} />
  );

  const section = (type, heading, records) =>
    records.length === 0
      ? []
      : [
          { id: type, type: 'heading', heading },
          ...records.map((record) => ({ id: type + record.id, type, record })),
        ];

  function renderRow(item) {
    const onPress = () => setOpened(item);
    return (
      <View style={styles.row}>
        {item.type === 'heading' && <Text variant="heading">{item.heading}</Text>}
        {item.type === 'progress' && <ProgressRow entry={item.record} onPress={onPress} />}
        {item.type === 'cost' && <CostRow cost={item.record} onPress={onPress} />}
      </View>
    );
  }

  return (
    <>
      <Rows
        items={[
          ...section('progress', t('terms.productionValue'), progress),
          ...section('cost', t('terms.expenses'), costs.items),
        ]}
        renderRow={renderRow}
        getItemType={(item) => item.type}
        ListHeaderComponent={<MonthFigures figures={totals} />}
        ListFooterComponent={<ReadState read={costs}>{() => null}</ReadState>}
        onEndReached={costs.loadMore}
      />
      {opened?.type === 'cost' && <CostRecordSheet cost={opened.record} footer={toReport} onClose={close} />}
      {opened?.type === 'progress' && (
        <ProgressSheet entry={opened.record} onOpenReport={onOpenReport} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.sm } });
