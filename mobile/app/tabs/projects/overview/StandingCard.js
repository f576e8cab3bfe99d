/** How far a project has come and how much of its budget that took, and whether its stages match its contract. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Card } from '@/components/Card';
import { budgetWarningKey, Meters, useMeters } from '@/components/figures/Meters';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/context/format';

export function StandingCard({ overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const headingOverBudget = overview.outlook?.headingOverBudget;
  const unallocated = toCents(overview.unallocated);
  const amount = format.cents(Math.abs(unallocated));
  return (
    <Stack gap="lg">
      <Card fill="white" testID="standing">
        <Meters large meters={useMeters({ ...overview, headingOverBudget })} />
        {headingOverBudget && <Tag tone="red" icon="trending-up" label={t(budgetWarningKey(overview))} />}
      </Card>
      {unallocated !== 0 && (
        <Notice
          text={
            unallocated > 0 ? t('overview.stagesBelow', { amount }) : t('overview.stagesAbove', { amount })
          }
        />
      )}
    </Stack>
  );
}
