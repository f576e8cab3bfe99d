/** The gist of a report, for a card: its first progress lines, its crew and the start of its notes. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tabularFigures } from '@/constants/type';
import { useReportWords } from '@/context/reportWords';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

const STAGES_SHOWN = 3;

export function ReportSummary({ report: { progress, crew = [], notes, problem, problemSeenAt } }) {
  const { t } = useTranslation();
  const words = useReportWords();
  return (
    <>
      {problem && (
        <Tag
          icon={problemSeenAt ? 'checkmark' : 'warning'}
          tone={problemSeenAt ? 'secondary' : 'red'}
          label={t(problemSeenAt ? 'problem.seenTag' : 'problem.unseen')}
        />
      )}
      {progress.slice(0, STAGES_SHOWN).map((line) => (
        <Row key={line.stageId} spread wrap style={styles.line}>
          <Text variant="small">{words.stage(line)}</Text>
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
      {crew.length > 0 && <Text variant="small">{words.crew(crew)}</Text>}
      {Boolean(notes) && (
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {notes}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, figure: { marginLeft: 'auto', ...tabularFigures } });
