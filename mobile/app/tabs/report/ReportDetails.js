/** Everything that one report says. */
import { useTranslation } from 'react-i18next';
import { Card, RecordCard, Section } from '@/components/Card';
import { FitText } from '@/components/FitText';
import { Columns, Row, Stack } from '@/components/Layout';
import { PhotoStrip } from '@/components/media/PhotoStrip';
import { Notice } from '@/components/Notice';
import { SyncTag } from '@/components/outbox/SyncTag';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { useReportWords } from '@/context/reportWords';
import { CrewLines } from './CrewLines';
import { LocationCard } from './LocationCard';
import { ProblemNotice } from './ProblemNotice';
import { Receipt } from './Receipt';

function ProgressLines({ lines }) {
  const words = useReportWords();
  return lines.map((line) => (
    <RecordCard
      key={line.stageId}
      fill={line.newPct === 100 ? 'green' : 'blue'}
      title={words.stage(line)}
      figure={<Text variant="strong">{words.change(line)}</Text>}
    >
      <ProgressBar percent={line.newPct} label={words.stage(line)} />
    </RecordCard>
  ));
}

/** In the report's own currency, which for a refused one may no longer be the company's. */
function CostLines({ lines, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  return lines.map((line) => (
    <RecordCard
      key={line.id}
      title={line.description}
      detail={line.expenseId ? t('report.costConverted') : line.stageName}
      figure={
        <FitText variant="strong" style={tabularFigures}>
          {format.amount(line.amount, { currency })}
        </FitText>
      }
    >
      {Boolean(line.receiptId) && <Receipt line={line} />}
    </RecordCard>
  ));
}

export function ReportDetails({ report, item, syncState, photoFiles }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useReportWords();
  const { date, authorName, weather, notes, progress, crew = [], costs = [], photos, notices } = report;
  const awaited = photos.filter(({ uploadState }) => uploadState === 'pending').length;
  const isUnsent = Boolean(syncState) && syncState !== 'synced';
  const isStuck = syncState === 'failed' || syncState === 'refused';
  return (
    <Columns gap="xl">
      <Stack gap="lg">
        <Card fill="aqua">
          <Text variant="heading">{format.day(date, { style: 'long' })}</Text>
          <Row spread wrap>
            <Text>{[authorName, weather && words.weather(weather)].filter(Boolean).join(' · ')}</Text>
            {syncState && <SyncTag state={syncState} />}
          </Row>
        </Card>
        {report.problem && <ProblemNotice report={report} isUnsent={isUnsent} />}
        {words.news({ item, notices }).map((line) => (
          <Notice key={line} kind={isStuck ? 'error' : 'warning'} text={line} />
        ))}
        {progress.length > 0 && (
          <Section title={t('terms.progress')}>
            <ProgressLines lines={progress} />
          </Section>
        )}
        {Boolean(notes) && (
          <Section title={t('report.notes')}>
            <Text selectable>{notes}</Text>
          </Section>
        )}
        {crew.length > 0 && <CrewLines crew={crew} cost={!isUnsent && report.crewCost} />}
      </Stack>
      <Stack gap="lg">
        {photos.length > 0 && (
          <Section title={t('report.photos')}>
            <PhotoStrip photos={photoFiles} />
            {awaited > 0 && (
              <Notice icon="cloud-upload" text={t('report.photosAwaited', { count: awaited })} />
            )}
          </Section>
        )}
        {costs.length > 0 && (
          <Section title={t('report.costs')}>
            <CostLines lines={costs} currency={report.currency} />
          </Section>
        )}
        <Section title={t('location.title')}>
          <LocationCard report={report} />
        </Section>
      </Stack>
    </Columns>
  );
}
