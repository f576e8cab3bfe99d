/** A stage in the list: its progress and, `withMoney`, its spending against budget and its billing. */
import { useTranslation } from 'react-i18next';
import { budgetLeft, budgetLevel, isOnBudget } from '#rules';
import { RecordCard } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { spendingOf } from '@/hooks/projects/spending';
import { BillingFacts } from '../invoices/BillingFacts';
import { BudgetBar } from './BudgetBar';
import { StageFlags } from './StageFlags';

/** A field worker's stage has no budget, so its colour tells them nothing about money. */
export function fillOfStage(stage) {
  if (stage.status === 'finalized') return 'green';
  const spending = stage.budget && { ...spendingOf(stage), progressPct: stage.progressPct };
  if (spending?.budget > 0 && budgetLeft(spending) < 0) return 'red';
  if (spending && budgetLevel(spending) > 0 && !isOnBudget(spending)) return 'orange';
  return stage.progressPct > 0 ? 'blue' : 'grey';
}

export function StageCard({ stage, changes, withMoney, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = <Text variant="subfigure">{format.percent(stage.progressPct)}</Text>;
  return (
    <RecordCard title={stage.name} figure={figure} fill={fillOfStage(stage)} {...props}>
      <ProgressBar label={t('terms.progress')} percent={stage.progressPct} />
      {stage.status === 'finalized' && <Tag icon="lock-closed" tone="green" label={t('terms.finalized')} />}
      {stage.isQueued && <Tag icon="cloud-upload" tone="amber" label={t('report.includesQueued')} />}
      {withMoney && (
        <>
          <StageFlags stage={stage} changes={changes} />
          <BudgetBar {...stage} />
          <BillingFacts {...stage} />
        </>
      )}
    </RecordCard>
  );
}
