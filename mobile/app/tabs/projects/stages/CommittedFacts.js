/** A stage's open orders and what they really leave of its budget. With no orders, nothing. */
import { useTranslation } from 'react-i18next';
import { AmountFact } from '@/components/AmountFact';
import { spendingOf } from '@/hooks/projects/spending';
import { useRemainder } from './BudgetBar';

export function CommittedFacts({ stage }) {
  const { t } = useTranslation();
  const spending = spendingOf(stage);
  const remainder = useRemainder(spending);
  if (spending.committed === 0) return null;
  return (
    <>
      <AmountFact label={t('budget.committed')} cents={spending.committed} />
      {spending.budget > 0 && <AmountFact {...remainder} />}
    </>
  );
}
