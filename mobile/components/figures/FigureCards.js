/** Net profit, production value and expenses for one period, each with its course and its change. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { changeBetween, marginSoFarPct } from '#rules';
import { palette } from '@/constants/palette';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { Amount } from '../Amount';
import { Card } from '../Card';
import { SERIES } from '../charts/series';
import { Sparkline } from '../charts/Sparkline';
import { LARGE_TEXT } from '../charts/useRoom';
import { FitText } from '../FitText';
import { Icon } from '../Icon';
import { Row, Stack, useIsWide } from '../Layout';
import { Text } from '../Text';
import { useTextScale } from '../useTextScale';

const PAIR = ['productionValue', 'expenses'];
/** Below these screen widths, two cards side by side would shrink their amounts too far. */
const NARROWEST_PAIR = 300;
const WIDTH_PER_CHARACTER = 22;
const SHORTEST_LINE = 100;

function Change({ period, figure }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, pct } = changeBetween(period.before[figure], period[figure]);
  if (amount === 0) return <Text variant="small">{t('dashboard.noChange')}</Text>;
  const text = pct === null ? format.cents(amount, { signed: true }) : format.percent(pct, { signed: true });
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('dashboard.change', { change: text })}
      style={styles.change}
    >
      <Icon name={amount > 0 ? 'arrow-up' : 'arrow-down'} size="small" />
      <FitText variant="label">{text}</FitText>
    </Row>
  );
}

function FigureCard({ period, figure, title, fill, color, isMain, note, inOneRow, style }) {
  const textScale = useTextScale();
  const values = period.course?.map((step) => step[figure]);
  // On a phone the main card's line stands beside its notes, which keeps the chart below on the first screen.
  const besideNotes = isMain && !inOneRow;
  // The pair's titles keep to one line, so that their amounts stand level.
  const Title = isMain ? Text : FitText;
  return (
    <Card fill={fill} testID={figure} style={[styles.card, style]}>
      <Stack gap="none">
        <Title variant="small" tone={isMain ? 'ink' : 'secondary'}>
          {title}
        </Title>
        <Amount cents={period[figure]} variant={isMain ? 'figure' : 'subfigure'} profit={isMain} />
        <Row wrap gap="lg" align="flex-end" style={styles.notes}>
          {Boolean(period.before || note) && (
            <View style={[styles.words, !besideNotes && styles.wordsInRow]}>
              {period.before && <Change period={period} figure={figure} />}
              {Boolean(note) && <Text variant="small">{note}</Text>}
            </View>
          )}
          {values && besideNotes && (
            <Sparkline
              values={values}
              color={color}
              height={36}
              style={{ flexGrow: 1, flexBasis: SHORTEST_LINE * textScale }}
            />
          )}
        </Row>
      </Stack>
      {values && !besideNotes && <Sparkline values={values} color={color} height={inOneRow ? 52 : 28} />}
    </Card>
  );
}

/** `period` has the three figures, and perhaps a `course` and the figures `before`. */
export function FigureCards({ period, periodName, withMargin }) {
  const { t } = useTranslation();
  const format = useFormat();
  const textScale = useTextScale();
  const { width } = useWindowDimensions();
  const inOneRow = useIsWide() && textScale < LARGE_TEXT;
  const longest = Math.max(...PAIR.map((figure) => format.cents(period[figure]).length));
  const fitsPair = inOneRow || width >= Math.max(NARROWEST_PAIR, longest * WIDTH_PER_CHARACTER) * textScale;
  const marginPct = withMargin ? marginSoFarPct(period) : null;
  const isLoss = period.netProfit < 0;
  const lesser = (figure, fill) => (
    <FigureCard
      period={period}
      figure={figure}
      fill={fill}
      inOneRow={inOneRow}
      title={t(SERIES[figure].labelKey)}
      color={SERIES[figure].color}
      style={fitsPair && styles.half}
    />
  );
  return (
    <View style={[styles.cards, inOneRow && styles.row]}>
      <FigureCard
        isMain
        fill={isLoss ? 'red' : 'aqua'}
        color={isLoss ? palette.red : palette.forest}
        inOneRow={inOneRow}
        figure="netProfit"
        period={period}
        title={[t('terms.netProfit'), periodName].filter(Boolean).join(' · ')}
        note={marginPct !== null && t('dashboard.margin', { margin: format.percent(marginPct) })}
        style={inOneRow && styles.half}
      />
      <View style={[styles.cards, fitsPair && styles.row, inOneRow && styles.pair]}>
        {lesser('productionValue', 'blue')}
        {lesser('expenses', 'orange')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.lg },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  // The main card's padding lies outside its share, so the pair's share starts from as much.
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * space.lg },
  card: { justifyContent: 'space-between', gap: space.xs, paddingVertical: space.md },
  notes: { rowGap: 0 },
  words: { maxWidth: '100%', columnGap: space.md },
  wordsInRow: { flexDirection: 'row', flexWrap: 'wrap' },
  change: { maxWidth: '100%' },
});
