/** Spending against budget for each stage. The notch on a bar is the stage's progress: a bar past it is overspending. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BUDGET_LEVELS, reachedPct, spentAheadOfWork, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { ShareBar } from '@/components/charts/ShareBar';
import { budgetColor } from '@/components/figures/Meters';
import { Panel } from '@/components/figures/Panel';
import { ShortList } from '@/components/figures/ShortList';
import { FitText } from '@/components/FitText';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { useFormat } from '@/context/format';

const MOST_STAGES = 8;

function StageRow({ stage: { name, spent, committed, budget, progressPct, status, alertLevel }, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const usedPct = reachedPct(spent, budget);
  const isOver = budget > 0 && spent > budget;
  const isNear = status === 'open' && alertLevel === BUDGET_LEVELS[0];
  const work =
    status === 'finalized'
      ? t('terms.finalized')
      : t('overview.done', { progress: format.percent(progressPct) });
  const ofBudget = budget > 0 ? t('overview.ofBudget', { budget: format.cents(budget) }) : t('budget.none');
  const over = isOver && t('dashboard.alerts.over', { amount: format.cents(spent - budget) });
  const onOrder = committed > 0 && t('overview.plusCommitted', { amount: format.cents(committed) });
  return (
    <LineRow
      label={`${name}: ${[format.cents(spent), onOrder, ofBudget, over, work].filter(Boolean).join(', ')}`}
      {...props}
    >
      <NameAndFigure name={name} variant="label">
        <Amount cents={spent} variant="label" align="right" tone={isOver ? 'red' : 'ink'} />
      </NameAndFigure>
      {budget > 0 && (
        <ShareBar
          percent={usedPct}
          more={reachedPct(committed, budget)}
          color={isNear ? palette.amber : budgetColor(usedPct)}
          mark={progressPct}
        />
      )}
      <Row spread wrap style={styles.notes}>
        <Text variant="caption" tone="secondary">
          {work}
        </Text>
        <FitText variant="caption" tone={isOver ? 'red' : 'secondary'}>
          {over || ofBudget}
        </FitText>
      </Row>
      {onOrder && (
        <Text
          variant="caption"
          align="right"
          tone={budget > 0 && spent + committed > budget ? 'red' : 'secondary'}
        >
          {onOrder}
        </Text>
      )}
    </LineRow>
  );
}

/** A few stages stay in their order. Of many, those whose spending is furthest ahead of their work come first. */
export function StageBudgets({ stages, onOpen }) {
  const { t } = useTranslation();
  const title = t('overview.stages');
  const items = stages.map((stage) => ({
    ...stage,
    spent: toCents(stage.spent),
    committed: toCents(stage.committed ?? 0),
    budget: toCents(stage.budget),
  }));
  const isRanked = items.length > MOST_STAGES;
  if (isRanked) items.sort((a, b) => spentAheadOfWork(b) - spentAheadOfWork(a));
  const hints = [
    t('overview.notch'),
    items.some(({ committed }) => committed > 0) && t('overview.outline'),
    isRanked && t('overview.ranked'),
  ];
  return (
    <Panel title={title} hint={items.length > 0 ? hints.filter(Boolean).join(' ') : t('overview.noStages')}>
      <ShortList
        title={title}
        items={items}
        most={MOST_STAGES}
        renderRow={(stage, props) => <StageRow stage={stage} {...props} />}
        onChoose={({ id }) => onOpen(id)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ notes: { rowGap: 0 } });
