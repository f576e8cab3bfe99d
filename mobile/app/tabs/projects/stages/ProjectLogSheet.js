/** The project's log: reopened stages, and the owner's changes to other people's records. */
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/Card';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { usePages } from '@/hooks/reads';

function LogEntry({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { recordType, action, label, date, authorName, amount, actorName, createdAt } = entry;
  const about = [
    label,
    date && format.day(date),
    authorName && t('log.enteredBy', { name: authorName }),
    amount && t('log.amountBefore', { amount: format.amount(amount) }),
  ];
  return (
    <RecordCard title={t(`log.${recordType}.${action}`)} detail={about.filter(Boolean).join(' · ')}>
      <Text variant="small">{`${actorName} · ${format.instant(createdAt)}`}</Text>
    </RecordCard>
  );
}

export function ProjectLogSheet({ projectId, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('log.title')} onClose={onClose}>
      <List
        singleColumn
        read={usePages('/audit-log', { projectId })}
        empty={{ icon: 'time-outline', text: t('log.empty') }}
        renderCard={(entry) => <LogEntry entry={entry} />}
      />
    </Sheet>
  );
}
