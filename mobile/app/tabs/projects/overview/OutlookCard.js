/** The stage-by-stage outlook: cost, range and margin, what drives them, and where costs look missing. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fromCents, sumOf, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { budgetWarningKey } from '@/components/figures/Meters';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { target } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const FIRST_MISSING = 3;
const MARKS = {
  over: { name: 'arrow-up', tone: 'red' },
  under: { name: 'arrow-down', tone: 'green' },
  missing: { name: 'help-circle-outline', tone: 'amber' },
};

function Sentence({ mark, text, onPress }) {
  const Box = onPress ? Touchable : View;
  return (
    <Box {...(onPress && { onPress, label: text, style: styles.tappable })}>
      <Row align="flex-start">
        <Icon {...MARKS[mark]} />
        <Text variant="small">{text}</Text>
      </Row>
    </Box>
  );
}

/** With `onOpenStage(id)`, a sentence about a stage can be tapped. */
export function OutlookCard({ overview: { outlook, budgetUsedPct }, onOpenStage }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  if (!outlook) return null;

  const { drivers, missingCosts, budgetDifference } = outlook;
  const explained = sumOf(drivers, ({ difference }) => toCents(difference));
  const rest = drivers.length > 0 && budgetDifference !== null ? toCents(budgetDifference) - explained : 0;
  const lines = rest === 0 ? drivers : [...drivers, { reason: 'rest', difference: fromCents(rest) }];
  const wayOf = (amount) => (toCents(amount) > 0 ? 'over' : 'under');
  const sentence = (key, mark, { stageId, stageName }, amount) => (
    <Sentence
      key={stageId ?? key}
      mark={mark}
      text={t(key, {
        stage: stageName,
        amount: format.cents(Math.abs(toCents(amount))),
      })}
      onPress={onOpenStage && stageId && (() => onOpenStage(stageId))}
    />
  );

  return (
    <Card fill={outlook.headingOverBudget ? 'orange' : 'blue'}>
      <Text variant="heading">{t('outlook.title')}</Text>
      {outlook.headingOverBudget && (
        <Tag tone="red" icon="trending-up" label={t(budgetWarningKey({ budgetUsedPct }))} />
      )}
      <Stack gap="none">
        <Text variant="small" tone="secondary">
          {t('outlook.finalCost')}
        </Text>
        <Amount value={outlook.projectedCost} variant="subfigure" />
        {outlook.low !== outlook.high && (
          <Text variant="small">
            {t('outlook.range', { low: format.amount(outlook.low), high: format.amount(outlook.high) })}
          </Text>
        )}
      </Stack>
      <Fact label={t('outlook.margin')}>{format.percent(outlook.marginPct)}</Fact>
      {budgetDifference !== null && (
        <Fact label={t('outlook.againstBudget')}>
          <Amount value={budgetDifference} signed tone={outlook.headingOverBudget ? 'red' : 'ink'} />
        </Fact>
      )}
      {lines.map(({ reason, difference, ...stage }) =>
        sentence(`outlook.drivers.${reason}.${wayOf(difference)}`, wayOf(difference), stage, difference),
      )}
      {missingCosts.length > 0 && <Text variant="label">{t('outlook.missingTitle')}</Text>}
      {missingCosts
        .slice(0, showsAll ? undefined : FIRST_MISSING)
        .map((stage) => sentence('outlook.missing', 'missing', stage, stage.amount))}
      {!showsAll && missingCosts.length > FIRST_MISSING && (
        <Button
          kind="plain"
          label={t('outlook.showAll', { total: missingCosts.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Text variant="caption" tone="secondary">
        {t('outlook.method')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tappable: { minHeight: target.normal, justifyContent: 'center' } });
