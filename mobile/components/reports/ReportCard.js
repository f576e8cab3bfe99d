/** A report in a project's list: who reported what, with its first photo. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '@/constants/palette';
import { radius, target } from '@/constants/sizes';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { RecordCard } from '../Card';
import { Row } from '../Layout';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../Text';
import { SyncTag } from './SyncTag';

const STAGES_SHOWN = 3;

/** `syncState` is given for a report that this device has sent, or is sending. */
export function ReportCard({ report, thumb, syncState, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const { date, authorName, weather, notes, photos, progress } = report;
  const details = [
    authorName,
    weather && words.weather(weather),
    photos.length > 0 && t('photos.count', { count: photos.length }),
  ];
  return (
    <RecordCard
      title={format.day(date)}
      detail={details.filter(Boolean).join(' · ')}
      leading={photos.length > 0 && <MediaImage file={thumb} style={styles.thumb} />}
      figure={syncState && <SyncTag state={syncState} />}
      {...props}
    >
      {progress.slice(0, STAGES_SHOWN).map((line) => (
        <Row key={line.stageId} spread>
          <Text variant="small" numberOfLines={1}>
            {words.stage(line)}
          </Text>
          <Text variant="label" style={styles.figure}>
            {words.change(line)}
          </Text>
        </Row>
      ))}
      {progress.length > STAGES_SHOWN && (
        <Text variant="small" tone="secondary">
          {t('report.otherStages', { count: progress.length - STAGES_SHOWN })}
        </Text>
      )}
      {Boolean(notes) && (
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {notes}
        </Text>
      )}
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
  figure: { flexShrink: 0, ...tabularFigures },
});
