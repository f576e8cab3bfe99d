/** The columns of the stages' table. A field worker's have no money, and open orders get one once there are any. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { budgetLeft, toCents } from '#rules';
import { Icon } from '@/components/Icon';
import { CellText, ProgressCell } from '@/components/table/cells';
import { useSession } from '@/context/session';
import { spendingOf } from '@/hooks/projects/spending';
import { flagsOf } from './StageFlags';

function leftOf(stage) {
  const spending = spendingOf(stage);
  return spending.budget > 0 ? budgetLeft(spending) : null;
}

export function useStageColumns(stages, changesOf) {
  const { t } = useTranslation();
  const withMoney = useSession().can('seeMoney');
  const amount = (field, title, spare) => ({ title, spare, cents: (stage) => toCents(stage[field]) });

  const signsOf = (stage) =>
    [
      stage.status === 'finalized' && { icon: 'lock-closed', tone: 'green', label: t('terms.finalized') },
      stage.isQueued && { icon: 'cloud-upload', tone: 'amber', label: t('report.includesQueued') },
      ...(withMoney ? flagsOf(t, stage, changesOf(stage)) : []),
    ].filter(Boolean);

  const columns = [
    {
      title: t('terms.stage'),
      width: 176,
      grows: 1,
      sortBy: (stage) => stage.name,
      draw: (stage) => (
        <>
          <CellText variant="label">{stage.name}</CellText>
          {signsOf(stage).map(({ icon, tone, label }) => (
            <View key={label} role="img" aria-label={label}>
              <Icon name={icon} size="small" tone={tone} />
            </View>
          ))}
        </>
      ),
    },
    {
      title: t('terms.progress'),
      width: 128,
      grows: withMoney ? 0 : 1,
      align: 'right',
      sortBy: (stage) => stage.progressPct,
      draw: (stage) => <ProgressCell percent={stage.progressPct} />,
    },
  ];
  if (!withMoney) return columns;

  const hasOrders = stages.some((stage) => spendingOf(stage).committed > 0);
  return [
    ...columns,
    amount('contractValue', t('terms.contractValue'), 5),
    amount('budget', t('terms.budget'), 3),
    amount('spent', t('budget.spent'), 2),
    hasOrders && { title: t('budget.committed'), spare: 4, cents: (stage) => spendingOf(stage).committed },
    { title: hasOrders ? t('budget.left') : t('budget.remaining'), spare: 1, profit: true, cents: leftOf },
    amount('billed', t('terms.billed'), 7),
    amount('unbilled', t('terms.unbilled'), 6),
  ];
}
