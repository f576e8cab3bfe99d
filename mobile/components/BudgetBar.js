/** Spent and remaining over a bar that turns red at the budget. Without a budget it shows only what is spent. */
import { useTranslation } from 'react-i18next';
import { centsOf } from '@/context/format';
import { Amount } from './Amount';
import { Row, Stack } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

function Side({ label, value, align, tone }) {
  return (
    <Stack gap="none" grow>
      <Text variant="small" tone="secondary" align={align}>
        {label}
      </Text>
      {value !== undefined && <Amount value={value} align={align} tone={tone} />}
    </Stack>
  );
}

export function BudgetBar({ spent, budget }) {
  const { t } = useTranslation();
  const [used, allowed] = [centsOf(spent), centsOf(budget)];
  const left = allowed - used;
  const remainder = left < 0 ? { label: t('budget.over'), tone: 'red' } : { label: t('budget.remaining') };
  return (
    <Stack gap="sm">
      <Row gap="md" align="flex-end">
        <Side label={t('budget.spent')} value={used} />
        <Side
          align="right"
          {...(allowed > 0 ? { ...remainder, value: Math.abs(left) } : { label: t('budget.none') })}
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
