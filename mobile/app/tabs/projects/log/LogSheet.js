/** The log of one project, of one record, or with neither of the whole company. Newest first. */
import { useTranslation } from 'react-i18next';
import { List } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { useLog } from '@/hooks/log/reads';
import { LogEntryCard } from './LogEntryCard';

export function LogSheet({ subtitle, onClose, ...scope }) {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('log.title')} subtitle={subtitle} onClose={onClose}>
      <List
        singleColumn
        read={useLog(scope)}
        empty={{ icon: 'time-outline', text: t('log.empty') }}
        renderCard={(entry) => (
          <LogEntryCard entry={entry} withProject={!scope.projectId && !scope.recordId} />
        )}
      />
    </Sheet>
  );
}
