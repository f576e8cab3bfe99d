/** Says how the months that are already in the books will change if `stage` gets this `contractValue`. */
import { useTranslation } from 'react-i18next';
import { restatedMonths } from '#rules';
import { Fact } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { centsOf, useFormat } from '@/context/format';
import { useStageMonths } from '@/hooks/projects/reads';

export function RestatedMonths({ stage, contractValue }) {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useStageMonths(stage.id).data?.items;
  const isChanged =
    typeof contractValue === 'string' && centsOf(contractValue) !== centsOf(stage.contractValue);
  if (!isChanged) return null;

  const months = restatedMonths(history ?? [], centsOf(stage.contractValue), centsOf(contractValue));
  if (months.length === 0 && stage.progressPct === 0) return null;
  return (
    <Notice kind="warning" text={t('stages.restates')}>
      <Stack gap="xs">
        {months.map(({ month, before, after }) => (
          <Fact key={month} label={format.month(month, { style: 'short', withYear: true })}>
            {`${format.amount(before)} → ${format.amount(after)}`}
          </Fact>
        ))}
      </Stack>
    </Notice>
  );
}
