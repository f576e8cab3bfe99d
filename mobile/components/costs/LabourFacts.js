/** A labour cost taken apart into wage and employer tax, both in cents. */
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/format';
import { Amount } from '../Amount';
import { Fact } from '../Card';
import { Stack } from '../Layout';

export function LabourFacts({ wage, tax, taxPct }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="none">
      <Fact label={t('timesheet.wage')}>
        <Amount cents={wage} variant="small" />
      </Fact>
      <Fact label={t('timesheet.employerTax', { pct: format.percent(taxPct, { maxDecimals: 2 }) })}>
        <Amount cents={tax} variant="small" />
      </Fact>
    </Stack>
  );
}
