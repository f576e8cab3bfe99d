/** What is billed on a stage or a project, beside what is left to bill or was billed ahead of the work. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Fact } from '@/components/Card';
import { Row, Stack } from '@/components/Layout';

export function BillingFacts({ billed, unbilled, overbilled, inRow }) {
  const { t } = useTranslation();
  const Box = inRow ? Row : Stack;
  return (
    <Box gap={inRow ? 'xl' : 'xs'}>
      <Fact label={t('terms.billed')}>
        <Amount variant="label" value={billed} />
      </Fact>
      <Fact label={t('terms.unbilled')}>
        <Amount variant="label" value={unbilled} />
      </Fact>
      {toCents(overbilled) > 0 && (
        <Fact label={t('terms.overbilled')}>
          <Amount variant="label" tone="amber" value={overbilled} />
        </Fact>
      )}
    </Box>
  );
}
