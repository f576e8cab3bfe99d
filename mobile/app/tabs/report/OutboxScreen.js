/** What is waiting to be sent, and what has just arrived. Those that need their author come first. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { OutboxCard } from '@/components/outbox/OutboxCard';
import { Screen } from '@/components/Screen';
import { useOutboxIsOpen, useOutboxItems } from '@/context/outbox';
import { useSession } from '@/context/session';
import { useOutboxActions } from '@/hooks/reports/useOutboxActions';
import { isUnsent, needsAuthor } from '@/services/outbox/items';
import { officeScreen } from '../../office';

const QueuedEntrySheet = officeScreen('QueuedEntrySheet');

const rankOf = (item) => (needsAuthor(item) ? 0 : isUnsent(item) ? 1 : 2);

export function OutboxScreen({ navigation }) {
  const { t } = useTranslation();
  const { company, can } = useSession();
  const [edited, setEdited] = useState(null);
  const close = () => setEdited(null);
  const actions = useOutboxActions();
  const items = useOutboxItems()
    .filter((item) => item.intent !== 'delete' || isUnsent(item))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.order - a.order);
  const read = { items, data: useOutboxIsOpen() ? items : undefined, refetch: () => actions.retry() };
  const opener = (page, item) => company && (() => navigation.navigate(page, { reportId: item.record.id }));
  const linksOf = (item) =>
    item.kind === 'report'
      ? { onOpen: opener('ReportDetail', item), onEdit: opener('ReportEdit', item) }
      : { onEdit: company && can('logCosts') && (() => setEdited(item)) };
  return (
    <Screen title={t('outbox.title')} onBack={navigation.goBack}>
      <List
        read={read}
        header={items.some(({ state }) => state === 'queued') && <Notice text={t('outbox.explanation')} />}
        empty={{ icon: 'cloud-done-outline', text: t('outbox.empty') }}
        renderCard={(item) => <OutboxCard item={item} act={actions} {...linksOf(item)} />}
      />
      {edited && <QueuedEntrySheet item={edited} onSaved={close} onClose={close} />}
    </Screen>
  );
}
