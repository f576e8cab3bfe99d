/** One step in a stage's worth, by a report, by finalizing or by an approved change order, and the production value that it added. */
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Card, Fact, RecordCard } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';

function useWords({ fromPct, newPct, reportId, changeTitle, date }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (changeTitle) return { step: changeTitle, source: t('changes.onStage.approved'), day: format.day(date) };
  return {
    step: `${format.percent(fromPct)} → ${format.percent(newPct)}`,
    source: reportId ? t('dashboard.drill.report') : t('terms.finalized'),
    day: format.day(date),
  };
}

export function ProgressRow({ entry, onPress }) {
  const format = useFormat();
  const { step, source, day } = useWords(entry);
  const figure = (
    <>
      <Amount value={entry.productionValue} />
      <Text variant="caption" tone="secondary">
        {day}
      </Text>
    </>
  );
  const label = [step, source, day, format.amount(entry.productionValue)].join(', ');
  return (
    <RecordCard fill="grey" title={step} detail={source} figure={figure} label={label} onPress={onPress} />
  );
}

export function ProgressSheet({ entry, onOpenReport, onClose }) {
  const { t } = useTranslation();
  const { step, source, day } = useWords(entry);
  const footer = entry.reportId && (
    <Button
      kind="outline"
      label={t('dashboard.drill.openReport')}
      onPress={() => onOpenReport(entry.reportId)}
    />
  );
  return (
    <Sheet title={source} footer={footer} onClose={onClose}>
      <Card fill="blue">
        <Text variant="label" tone="secondary">
          {t('terms.productionValue')}
        </Text>
        <Amount value={entry.productionValue} variant="figure" />
      </Card>
      <Stack>
        <Fact label={t('terms.date')}>{day}</Fact>
        <Fact label={entry.changeTitle ? t('changes.name') : t('terms.progress')}>{step}</Fact>
        {Boolean(entry.authorName) && <Fact label={t('costs.enteredBy')}>{entry.authorName}</Fact>}
      </Stack>
      {Boolean(entry.changeTitle) && <Text>{t('changes.revalues')}</Text>}
      {Boolean(entry.notes) && <Text>{entry.notes}</Text>}
    </Sheet>
  );
}
