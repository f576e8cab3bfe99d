/** A project's daily reports, newest first, with the user's own unsent ones among them. */
import { useTranslation } from 'react-i18next';
import { List } from '@/components/List';
import { useOutboxItem, useSyncState } from '@/context/outbox';
import { usePhotoFiles, useProjectReports } from '@/hooks/reports/reads';
import { ReportCard } from './ReportCard';

function fillOf({ notices, progress }, syncState) {
  if (notices?.length > 0 || (syncState && syncState !== 'synced')) return 'orange';
  return progress.length > 0 ? 'blue' : 'grey';
}

function ListedReport({ report, ...props }) {
  const syncState = useSyncState(useOutboxItem(report.id));
  const [first] = usePhotoFiles(report.photos.slice(0, 1));
  return (
    <ReportCard
      report={report}
      thumb={first?.thumb}
      syncState={syncState}
      fill={fillOf(report, syncState)}
      {...props}
    />
  );
}

export function ReportsTab({ project, navigation }) {
  const { t } = useTranslation();
  const read = useProjectReports(project.id);
  const isActive = project.status === 'active';
  const write = () => navigation.popTo('Tabs', { screen: 'Report', params: { projectId: project.id } });
  return (
    <List
      read={read}
      empty={{
        icon: 'clipboard-outline',
        text: t('report.none'),
        actionLabel: isActive && t('report.write'),
        onAction: write,
      }}
      add={isActive && read.items.length > 0 && { label: t('report.write'), onPress: write }}
      renderCard={(report) => (
        <ListedReport
          report={report}
          onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
        />
      )}
    />
  );
}
