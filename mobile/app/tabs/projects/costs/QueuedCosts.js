/** Costs that are still on this device or need their author, above the list and apart from its total. */
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/Layout';
import { OutboxCard } from '@/components/outbox/OutboxCard';
import { Text } from '@/components/Text';
import { useStages } from '@/hooks/reads';
import { useOutboxActions } from '@/hooks/reports/useOutboxActions';
import { OrderSheet } from '../orders/OrderSheet';
import { CrewSheet } from './CrewSheet';
import { ExpenseSheet } from './ExpenseSheet';

const SHEETS = { expense: ExpenseSheet, timesheet: CrewSheet, crewSheet: CrewSheet, commitment: OrderSheet };

/** The form that corrects a cost in the outbox. */
export function QueuedEntrySheet({ item, ...props }) {
  const { projectId } = item.record;
  const stages = useStages(projectId).items;
  const EntrySheet = SHEETS[item.kind];
  return <EntrySheet item={item} projectId={projectId} stages={stages} {...props} />;
}

export function QueuedCosts({ items, onEdit }) {
  const { t } = useTranslation();
  const actions = useOutboxActions();
  if (items.length === 0) return null;
  return (
    <Stack gap="sm">
      {items.some(({ requests }) => requests.length > 0) && (
        <Text variant="label" tone="secondary">
          {t('costs.queuedApart')}
        </Text>
      )}
      {items.map((item) => (
        <OutboxCard key={item.id} item={item} act={actions} onEdit={() => onEdit(item)} />
      ))}
    </Stack>
  );
}
