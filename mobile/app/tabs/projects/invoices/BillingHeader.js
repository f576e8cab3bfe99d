/** Above a project's invoices: how its billing stands, and what can be billed now. */
import { useTranslation } from 'react-i18next';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { Row, Stack } from '@/components/Layout';
import { useOverview } from '@/hooks/dashboard/reads';
import { unbilledOn } from '@/hooks/invoices/invoiceValues';
import { useStanding } from '@/hooks/invoices/reads';
import { BillingFacts } from './BillingFacts';

const FIGURES = ['outstanding', 'retentionHeld', 'depositHeld'];

export function BillingHeader({ projectId, onStart, onOpenTerms }) {
  const { t } = useTranslation();
  const overview = useOverview(projectId).data;
  const standing = useStanding({ projectId }).data;
  if (!overview) return null;
  const figures = FIGURES.filter((name) => toCents(overview[name] ?? 0) > 0);

  return (
    <Card fill="white">
      <Stack gap="xs">
        <BillingFacts {...overview} />
        {figures.map((name) => (
          <Fact key={name} label={t(`cash.${name}`)}>
            <Amount variant="label" value={overview[name]} />
          </Fact>
        ))}
      </Stack>
      {standing?.stages.some((stage) => unbilledOn(stage) > 0) && (
        <Button
          label={t('invoices.start.valuation')}
          onPress={() => onStart({ kind: 'work', isValuation: true })}
        />
      )}
      <Row spread wrap>
        <Button kind="plain" label={t('invoiceTerms.title')} onPress={onOpenTerms} />
        {figures.includes('retentionHeld') && (
          <Button
            kind="plain"
            label={t('invoices.start.release')}
            onPress={() => onStart({ kind: 'release' })}
          />
        )}
      </Row>
    </Card>
  );
}
