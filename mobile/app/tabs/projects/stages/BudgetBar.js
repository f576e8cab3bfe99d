/** Spent and remaining over a bar that turns red at the budget. Without a budget it shows only what is spent. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Row, Stack } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

function Side({ label, cents, align, tone }) {
  return (
    <Stack gap="none" grow>
      <Text variant="small" tone="secondary" align={align}>
        {label}
      </Text>
      {cents !== undefined && <Amount cents={cents} align={align} tone={tone} />}
    </Stack>
  );
}

export function BudgetBar({ spent, budget }) {
  const { t } = useTranslation();
  const [used, allowed] = [toCents(spent), toCents(budget)];
  const left = allowed - used;
  const remainder = left < 0 ? { label: t('budget.over'), tone: 'red' } : { label: t('budget.remaining') };
  return (
    <Stack gap="sm">
      <Row gap="md" align="flex-end">
        <Side label={t('budget.spent')} cents={used} />
        <Side
          align="right"
          {...(allowed > 0 ? { ...remainder, cents: Math.abs(left) } : { label: t('budget.none') })}
        />
      </Row>
      {allowed > 0 && (
        <ProgressBar
          label={t('budget.used')}
          percent={(used / allowed) * 100}
          tone={left > 0 ? 'green' : 'red'}
        />
      )}
    </Stack>
  );
}
