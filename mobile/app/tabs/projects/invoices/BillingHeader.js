/** Above a project's invoices: how its billing stands, and what can be billed now. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact } from '@/components/Card';
import { Row, Stack, useIsDesk } from '@/components/Layout';
import { space } from '@/constants/sizes';
import { useOverview } from '@/hooks/dashboard/reads';
import { unbilledOn } from '@/hooks/invoices/invoiceValues';
import { useStanding } from '@/hooks/invoices/reads';
import { BillingFacts } from './BillingFacts';

const FIGURES = ['outstanding', 'retentionHeld', 'depositHeld'];

export function BillingHeader({ projectId, onStart, onOpenTerms }) {
  const { t } = useTranslation();
  const overview = useOverview(projectId).data;
  const standing = useStanding({ projectId }).data;
  const isDesk = useIsDesk();
  if (!overview) return null;
  const figures = FIGURES.filter((name) => toCents(overview[name] ?? 0) > 0);

  const valuation = standing?.stages.some((stage) => unbilledOn(stage) > 0) && (
    <Button
      kind={isDesk ? 'outline' : 'primary'}
      label={t('invoices.start.valuation')}
      onPress={() => onStart({ kind: 'work', isValuation: true })}
    />
  );
  const links = (
    <>
      <Button kind="plain" label={t('invoiceTerms.title')} onPress={onOpenTerms} />
      {figures.includes('retentionHeld') && (
        <Button
          kind="plain"
          label={t('invoices.start.release')}
          onPress={() => onStart({ kind: 'release' })}
        />
      )}
    </>
  );
  const facts = (
    <>
      <BillingFacts {...overview} inRow={isDesk} />
      {figures.map((name) => (
        <Fact key={name} label={t(`cash.${name}`)}>
          <Amount variant="label" value={overview[name]} />
        </Fact>
      ))}
    </>
  );

  if (isDesk) {
    return (
      <Stack gap="sm">
        <Row spread wrap>
          <Row>{links}</Row>
          {valuation}
        </Row>
        <Row wrap style={styles.facts}>
          {facts}
        </Row>
      </Stack>
    );
  }
  return (
    <Card fill="white">
      <Stack gap="xs">{facts}</Stack>
      {valuation}
      <Row spread wrap gap="none">
        {links}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: space.xl, padding: space.sm } });
