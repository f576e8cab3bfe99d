/** The chart's months as exact figures, latest first: in columns where they fit, otherwise one block a month. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addUpFigures, isInPeriod } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow } from '@/components/charts/LineRow';
import { FIGURES } from '@/components/charts/series';
import { useMonthRows } from '@/components/charts/useMonthRows';
import { useRoom } from '@/components/charts/useRoom';
import { FitText } from '@/components/FitText';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { FigureRow } from './FigureRow';

const CELL_POINTS = 14;
const CHEVRON = space.lg + space.sm;

function Cells({ name, figures, variant }) {
  return (
    <Row>
      <Text variant={variant} style={styles.name}>
        {name}
      </Text>
      {FIGURES.map((figure) => (
        <View key={figure} style={styles.cell}>
          <Amount
            cents={figures[figure]}
            variant={figure === 'netProfit' ? 'label' : variant}
            profit={figure === 'netProfit'}
            align="right"
          />
        </View>
      ))}
    </Row>
  );
}

function Heads() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden style={styles.heads}>
      <View style={styles.name} />
      {FIGURES.map((figure) => (
        <View key={figure} style={styles.cell}>
          <FitText variant="tag" tone="secondary" align="right">
            {t(`charts.series.${figure}`)}
          </FitText>
        </View>
      ))}
    </Row>
  );
}

export function MonthTable({ months, period, runningMonth, onOpenMonth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const room = useRoom();
  const rows = useMonthRows({ months, figures: FIGURES, runningMonth }).slice().reverse();
  const total = addUpFigures(months);

  const texts = [...FIGURES.map((figure) => format.cents(total[figure])), ...rows.map((row) => row.name)];
  const inColumns = room.width - CHEVRON >= (FIGURES.length + 1) * room.widthOf(texts, CELL_POINTS);

  const tintOf = ({ month }) => period && isInPeriod(period, month) && styles.tinted;

  if (!inColumns) {
    return (
      <View onLayout={room.onLayout}>
        {rows.map((row) => (
          <View key={row.month} style={tintOf(row)}>
            <FigureRow name={row.title} figures={row} onPress={() => onOpenMonth(row.month)} />
          </View>
        ))}
        <FigureRow name={t('terms.total')} figures={total} />
      </View>
    );
  }
  return (
    <View onLayout={room.onLayout}>
      <Heads />
      {rows.map((row) => (
        <View key={row.month} style={tintOf(row)}>
          <LineRow label={row.spoken} onPress={() => onOpenMonth(row.month)}>
            <Cells name={row.title} figures={row} variant="small" />
          </LineRow>
        </View>
      ))}
      <LineRow>
        <View style={styles.total}>
          <Cells name={t('terms.total')} figures={total} variant="label" />
        </View>
      </LineRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tinted: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, backgroundColor: palette.tint },
  name: { flex: 1.25 },
  cell: { flex: 1 },
  heads: { paddingRight: CHEVRON, paddingBottom: space.sm },
  total: { paddingRight: CHEVRON },
});
