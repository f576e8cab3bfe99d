/** The three figures that the rows below it add up to. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCents } from '#rules';
import { space } from '@/constants/sizes';
import { Amount } from '../Amount';
import { Card, Fact } from '../Card';
import { Stack } from '../Layout';
import { Text } from '../Text';

export function MonthFigures({ figures, heading }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" style={styles.room}>
      <Card fill={toCents(figures.netProfit) < 0 ? 'red' : 'aqua'} testID="month-figures">
        <Stack gap="none">
          <Text variant="small">{t('terms.netProfit')}</Text>
          <Amount value={figures.netProfit} variant="figure" profit />
        </Stack>
        <Fact label={t('terms.productionValue')}>
          <Amount value={figures.productionValue} />
        </Fact>
        <Fact label={t('terms.expenses')}>
          <Amount value={figures.expenses} />
        </Fact>
      </Card>
      {Boolean(heading) && <Text variant="heading">{heading}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({ room: { paddingVertical: space.xs } });
