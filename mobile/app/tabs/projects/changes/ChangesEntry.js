/** The way from the Stages tab to its change orders: a chip beside the `search`, and a card once there are any. */
import { useTranslation } from 'react-i18next';
import { sumOf, toCents } from '#rules';
import { AmountFact } from '@/components/AmountFact';
import { RecordCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row, Stack, useIsDesk } from '@/components/Layout';
import { width } from '@/constants/sizes';

const LABELS = { approved: 'changes.status.approved', pending: 'changes.atRisk' };

export function ChangesEntry({ changes, search, onOpen }) {
  const { t } = useTranslation();
  const title = t('changes.title');
  const totals = Object.entries(LABELS).flatMap(([status, labelKey]) => {
    const counted = changes.filter((change) => change.status === status);
    const cents = sumOf(counted, ({ price }) => toCents(price));
    return counted.length > 0 ? <AmountFact key={status} signed label={t(labelKey)} cents={cents} /> : [];
  });
  // At a desk the card would cost the table four rows.
  const isDesk = useIsDesk();
  const hasCard = changes.length > 0 && !isDesk;
  return (
    <Stack>
      {hasCard && (
        <RecordCard fill="white" title={title} figure={<Icon name="chevron-forward" />} onPress={onOpen}>
          {totals.length > 0 && <Stack gap="xs">{totals}</Stack>}
        </RecordCard>
      )}
      <Row wrap={isDesk} gap={isDesk ? 'md' : 'sm'}>
        <Stack grow style={isDesk && { minWidth: width.search }}>
          {search}
        </Stack>
        {!hasCard && (
          <Row gap="md">
            <Chip role="button" label={title} onPress={onOpen} />
            {totals.length > 0 && <Stack gap="none">{totals}</Stack>}
          </Row>
        )}
      </Row>
    </Stack>
  );
}
