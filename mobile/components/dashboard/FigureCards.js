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
import { useTextScale } from '../charts/useTextScale';
import { FitText } from '../FitText';
import { Icon } from '../Icon';
import { Row, Stack, useIsWide } from '../Layout';
import { Text } from '../Text';

const NARROWEST_PAIR = 300;
const ARROWS = { '-1': 'arrow-down', 0: 'remove', 1: 'arrow-up' };

function Change({ period, figure }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { amount, pct } = changeBetween(period.before[figure], period[figure]);
  const text = pct === null ? format.amount(amount, { signed: true }) : format.percent(pct, { signed: true });
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('dashboard.change', { change: text })}
      style={styles.change}
    >
      <Icon name={ARROWS[Math.sign(amount)]} size="small" />
      <FitText variant="label">{text}</FitText>
    </Row>
  );
}

function FigureCard({ period, figure, title, isMain, fill, note, style }) {
  return (
    <Card fill={fill} testID={figure} style={[styles.card, style]}>
      <Stack gap="none">
        <Text variant="small" tone={isMain ? 'ink' : 'secondary'}>
          {title}
        </Text>
        <Amount value={period[figure]} variant={isMain ? 'figure' : 'subfigure'} profit={isMain} />
        <Row wrap gap="md" style={styles.notes}>
          {period.before && <Change {...{ period, figure }} />}
          {Boolean(note) && <Text variant="small">{note}</Text>}
        </Row>
      </Stack>
      {period.course && (
        <Sparkline
          values={period.course.map((step) => step[figure])}
          color={isMain ? palette.forest : SERIES[figure].color}
          height={isMain ? 44 : 32}
        />
      )}
    </Card>
  );
}

/** `period` has the three figures, and perhaps a `course` and the figures `before`. */
export function FigureCards({ period, periodName }) {
  const { t } = useTranslation();
  const format = useFormat();
  const textScale = useTextScale();
  const fitsPair = useWindowDimensions().width >= NARROWEST_PAIR * textScale;
  const inOneRow = useIsWide() && textScale < 1.5;
  const marginPct = marginSoFarPct(period);
  const half = fitsPair && styles.half;
  return (
    <View style={[styles.cards, inOneRow && styles.row]}>
      <FigureCard
        isMain
        fill="aqua"
        figure="netProfit"
        period={period}
        title={[t('terms.netProfit'), periodName].filter(Boolean).join(' · ')}
        note={marginPct !== null && t('dashboard.margin', { margin: format.percent(marginPct) })}
        style={inOneRow && styles.half}
      />
      <View style={[styles.cards, fitsPair && styles.row, inOneRow && styles.pair]}>
        <FigureCard
          fill="blue"
          figure="productionValue"
          period={period}
          title={t('terms.productionValue')}
          style={half}
        />
        <FigureCard
          fill="orange"
          figure="expenses"
          period={period}
          title={t('terms.expenses')}
          style={half}
        />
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
  card: { justifyContent: 'space-between', gap: space.xs },
  notes: { rowGap: 0 },
  change: { maxWidth: '100%' },
});
