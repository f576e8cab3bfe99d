/** Progress beside budget used. Money running ahead of the work shows as the longer bar. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFarAheadOfWork, reachedPct, toCents } from '#rules';
import { palette } from '@/constants/palette';
import { space } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { SERIES } from '../charts/series';
import { ShareBar } from '../charts/ShareBar';
import { FitText } from '../FitText';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useTextScale } from '../useTextScale';

const NARROWEST_METER = 110;

export const budgetColor = (usedPct) => (usedPct >= 100 ? palette.red : palette.green);

// The answers' own percentages are rounded, so 99.996 would read 100.
const budgetUsedOf = ({ expenses, budget }) => reachedPct(toCents(expenses), toCents(budget));
const progressOf = ({ productionValue, contractValue, progressPct }) =>
  reachedPct(toCents(productionValue), toCents(contractValue)) ?? progressPct;

function spendingColor(project) {
  const { expenses, budget, progressPct, headingOverBudget } = project;
  const usedPct = budgetUsedOf(project);
  if (headingOverBudget) return palette.red;
  const isAhead = isFarAheadOfWork({ spent: toCents(expenses), budget: toCents(budget), progressPct });
  return isAhead && usedPct < 100 ? palette.amber : budgetColor(usedPct);
}

/** The words for a project that is heading over budget, or is there already. */
export const budgetWarningKey = (project) =>
  budgetUsedOf(project) > 100 ? 'budget.over' : 'outlook.headingOver';

/** The two meters as `{ name, percent, text, color }`. */
export function useMeters(project) {
  const { t } = useTranslation();
  const format = useFormat();
  const budgetUsedPct = budgetUsedOf(project);
  const meter = (name, percent, color) => ({
    name,
    percent,
    color,
    text: percent === null ? '–' : format.progress(percent),
  });
  return [
    meter(t('terms.progress'), progressOf(project), SERIES.productionValue.color),
    meter(
      budgetUsedPct === null ? t('budget.none') : t('budget.used'),
      budgetUsedPct,
      spendingColor(project),
    ),
  ];
}

export function Meters({ meters, large }) {
  const flexBasis = NARROWEST_METER * useTextScale();
  return (
    <Row wrap gap="lg" align="flex-end" style={styles.meters}>
      {meters.map(({ name, percent, text, color }) => (
        <View key={name} accessible style={[styles.meter, { flexBasis }]}>
          <View style={!large && styles.oneLine}>
            <Text variant={large ? 'small' : 'caption'} tone="secondary">
              {name}
            </Text>
            <FitText variant={large ? 'subfigure' : 'tag'} style={tabularFigures}>
              {text}
            </FitText>
          </View>
          <ShareBar percent={percent} color={color} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  meters: { rowGap: space.sm },
  meter: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
});
