/** A name with its net profit, over the production value and expenses that make it. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { FIGURES, SERIES } from '@/components/charts/series';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';

export function FigureRow({ name, figures, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const said = FIGURES.map((figure) => `${t(SERIES[figure].labelKey)} ${format.cents(figures[figure])}`);
  return (
    <LineRow label={`${name}: ${said.join(', ')}`} {...props}>
      <NameAndFigure name={name} variant="label">
        <Amount cents={figures.netProfit} variant="label" align="right" profit />
      </NameAndFigure>
      <Row wrap gap="md" style={styles.parts}>
        {FIGURES.slice(0, 2).map((figure) => (
          <View key={figure} style={styles.part}>
            <Text variant="caption" tone="secondary">
              {t(`charts.series.${figure}`)}
            </Text>
            <Amount cents={figures[figure]} variant="caption" />
          </View>
        ))}
      </Row>
    </LineRow>
  );
}

const styles = StyleSheet.create({
  parts: { rowGap: 0 },
  part: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, maxWidth: '100%' },
});
