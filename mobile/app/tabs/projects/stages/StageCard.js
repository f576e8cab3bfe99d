/** A stage in the list: its progress and, `withMoney`, its spending against budget and its billing. */
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { BillingFacts } from '../invoices/BillingFacts';
import { BudgetBar } from './BudgetBar';
import { StageFlags } from './StageFlags';

export function StageCard({ stage, changes, withMoney, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figure = <Text variant="subfigure">{format.percent(stage.progressPct)}</Text>;
  return (
    <RecordCard title={stage.name} figure={figure} {...props}>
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
