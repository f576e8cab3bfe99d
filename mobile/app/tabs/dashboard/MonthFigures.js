/** The three figures that the rows below it add up to. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';

export function MonthFigures({ figures, heading }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" style={styles.room}>
      <Card fill={figures.netProfit < 0 ? 'red' : 'aqua'} testID="month-figures">
        <Stack gap="none">
          <Text variant="small">{t('terms.netProfit')}</Text>
          <Amount cents={figures.netProfit} variant="figure" profit />
        </Stack>
        <Fact label={t('terms.productionValue')}>
          <Amount cents={figures.productionValue} />
        </Fact>
        <Fact label={t('terms.expenses')}>
          <Amount cents={figures.expenses} />
        </Fact>
      </Card>
      {Boolean(heading) && <Text variant="heading">{heading}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ room: { paddingVertical: space.xs } });
