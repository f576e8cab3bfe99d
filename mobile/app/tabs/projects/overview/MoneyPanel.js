/** The contract with its changes, and the budget with what is really left. Orders and changes show once there are any. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { budgetLeft, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Fact } from '@/components/Card';
import { Panel } from '@/components/figures/Panel';
import { Stack } from '@/components/Layout';
import { palette } from '@/constants/palette';
import { space } from '@/constants/sizes';

const Line = ({ label, variant = 'small', ...amount }) => (
  <Fact label={label}>
    <Amount variant={variant} {...amount} />
  </Fact>
);

export function MoneyPanel({ overview }) {
  const { t } = useTranslation();
  const { contractValue, originalContractValue, approvedChanges, pendingChanges } = overview;
  const [budget, spent, committed] = [overview.budget, overview.expenses, overview.committed].map(toCents);
  return (
    <Panel title={t('overview.money')}>
      <Stack gap="xs">
        {originalContractValue !== contractValue && (
          <>
            <Line label={t('overview.originalContract')} value={originalContractValue} />
            <Line label={t('overview.approvedChanges')} value={approvedChanges.price} signed />
          </>
        )}
        <Line label={t('terms.contractValue')} value={contractValue} variant="strong" />
        {toCents(pendingChanges.price) !== 0 && (
          <Line label={t('changes.atRisk')} value={pendingChanges.price} signed tone="amber" />
        )}
      </Stack>
      {(budget > 0 || committed > 0) && (
        <Stack gap="xs" style={styles.budget}>
          {budget > 0 && <Line label={t('terms.budget')} cents={budget} />}
          <Line label={t('budget.spent')} cents={spent} />
          {committed > 0 && <Line label={t('budget.committed')} cents={committed} />}
          {budget > 0 && (
            <Line
              label={committed > 0 ? t('budget.left') : t('budget.remaining')}
              cents={budgetLeft({ budget, spent, committed })}
              variant="strong"
              profit
            />
          )}
        </Stack>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  budget: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.hairline },
});
