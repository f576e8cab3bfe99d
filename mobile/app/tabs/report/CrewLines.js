/** Who was here, on a report's page. The cost, a missing rate and hours elsewhere are answered to managers alone. */
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Card, Fact, Section } from '@/components/Card';
import { Row, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { tabularFigures } from '@/constants/type';
import { useReportWords } from '@/context/reportWords';

function CrewLine({ line }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const warnings = [
    line.isUnpriced && t('crew.noRate'),
    line.hoursElsewhere > 0 && t('crew.hoursElsewhere', words.inHours(line.hoursElsewhere)),
  ];
  return (
    <Row align="flex-start">
      <Stack gap="none" grow>
        <Text variant="strong">{line.workerName}</Text>
        <Text variant="small" tone="secondary">
          {line.stageId ? words.stage(line) : t('terms.noStage')}
        </Text>
        {warnings.filter(Boolean).map((warning) => (
          <Text key={warning} variant="label" tone="amber">
            {warning}
          </Text>
        ))}
      </Stack>
      <Text variant="strong" style={tabularFigures}>
        {words.hours(line.hours)}
      </Text>
    </Row>
  );
}

/** The `cost` is left out while an edit is unsent, since only the server can work it out. */
export function CrewLines({ crew, cost }) {
  const { t } = useTranslation();
  const words = useReportWords();
  const summary = (
    <Text variant="small" tone="secondary">
      {words.crew(crew)}
    </Text>
  );
  return (
    <Section title={t('crew.whoWasHere')} action={summary}>
      <Card fill="purple">
        {crew.map((line) => (
          <CrewLine key={line.id} line={line} />
        ))}
      </Card>
      {Boolean(cost) && (
        <Fact label={t('timesheet.cost')}>
          <Amount value={cost} />
        </Fact>
      )}
    </Section>
  );
}
