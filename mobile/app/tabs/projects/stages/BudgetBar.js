/**
 * Spent and remaining over a bar that turns red at the budget. Open orders extend the bar in a lighter shade, and
 * come off what is left. Without a budget it shows only what is spent and committed.
 */
import { useTranslation } from 'react-i18next';
import { budgetLeft } from '#rules';
import { Amount } from '@/components/Amount';
import { AmountFact } from '@/components/AmountFact';
import { FitText } from '@/components/FitText';
import { Row, Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { spendingOf } from '@/hooks/projects/spending';

function Side({ label, cents, align, tone }) {
  return (
    <Stack gap="none" grow>
      <FitText variant="small" tone="secondary" align={align}>
        {label}
      </FitText>
      {cents !== undefined && <Amount cents={cents} align={align} tone={tone} />}
    </Stack>
  );
}

/** What is left of a budget, or by how much it is passed, as `{ label, cents, tone }`. */
export function useRemainder(spending) {
  const { t } = useTranslation();
  const left = budgetLeft(spending);
  const hasOrders = spending.committed > 0;
  if (spending.budget === 0) return { label: t('budget.none') };
  if (left >= 0) return { label: hasOrders ? t('budget.left') : t('budget.remaining'), cents: left };
  return { label: hasOrders ? t('budget.overWithOrders') : t('budget.over'), cents: -left, tone: 'red' };
}

/** Takes a stage's `budget`, `spent` and `committed`. */
export function BudgetBar(amounts) {
  const { t } = useTranslation();
  const spending = spendingOf(amounts);
  const { budget, spent, committed } = spending;
  const isUsedUp = spent >= budget || budgetLeft(spending) < 0;
  return (
    <Stack gap="sm">
      <Row gap="md" align="flex-end">
        <Side label={t('budget.spent')} cents={spent} />
        <Side align="right" {...useRemainder(spending)} />
      </Row>
      {budget > 0 && (
        <ProgressBar
          label={t('budget.used')}
          percent={(spent / budget) * 100}
          promised={(committed / budget) * 100}
          tone={isUsedUp ? 'red' : 'green'}
        />
      )}
      {committed > 0 && <AmountFact variant="label" label={t('budget.committed')} cents={committed} />}
    </Stack>
  );
}
