/** A report in a project's list: who reported what, with its first photo. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RecordCard } from '@/components/Card';
import { MediaImage } from '@/components/media/MediaImage';
import { SyncTag } from '@/components/outbox/SyncTag';
import { ReportSummary } from '@/components/reports/ReportSummary';
import { Text } from '@/components/Text';
import { palette } from '@/constants/palette';
import { radius, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';

function fillOf({ notices, progress, problem, problemSeenAt }, syncState) {
  if (problem && !problemSeenAt) return 'red';
  if (notices?.length > 0 || (syncState && syncState !== 'synced')) return 'orange';
  return progress.length > 0 ? 'blue' : 'grey';
}

/** `syncState` is given for a report that this device has sent, or is sending. */
export function ReportCard({ report, thumb, syncState, withSite, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const { date, authorName, weather, photos } = report;
  const details = [
    withSite && format.day(date),
    authorName,
    weather && words.weather(weather),
    photos.length > 0 && t('photos.count', { count: photos.length }).replace(/ /g, '\u00a0'),
  ];
  return (
    <RecordCard
      title={withSite ? report.projectName : format.day(date)}
      detail={details.filter(Boolean).join(' · ')}
      leading={photos.length > 0 && <MediaImage file={thumb} style={styles.thumb} />}
      fill={fillOf(report, syncState)}
      {...props}
    >
      <ReportSummary report={report} />
      {words.news({ notices: report.notices }).map((line) => (
        <Text key={line} variant="small" tone="amber">
          {line}
        </Text>
      ))}
      {syncState && <SyncTag state={syncState} />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: target.glove,
    height: target.glove,
    borderRadius: radius.small,
    backgroundColor: palette.track,
  },
});
