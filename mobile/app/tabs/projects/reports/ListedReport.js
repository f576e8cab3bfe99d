/** A report's card in a list, with its first photo and how far this device has sent it. */
import { useOutboxItem, useSyncState } from '@/context/outbox';
import { usePhotoFiles } from '@/hooks/reports/reads';
import { ReportCard } from './ReportCard';

export function ListedReport({ report, ...props }) {
  const syncState = useSyncState(useOutboxItem(report.id));
  const [first] = usePhotoFiles(report.photos.slice(0, 1));
  return <ReportCard report={report} thumb={first?.thumb} syncState={syncState} {...props} />;
}
