/** The forecast margin, how it was reached, and how old its inputs are. `overview` is the server's, as it comes. */
import { useTranslation } from 'react-i18next';
import { daysBetween, FORECAST_MIN_PROGRESS_PCT, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { FitText } from '@/components/FitText';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';

function Working({ overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { forecast, contractValue, lastProgressDate, lastCostDate } = overview;

  function ageOf(day) {
    if (!day) return t('forecast.noneYet');
    const count = daysBetween(day, today());
    if (count === 1) return t('forecast.yesterday');
    return count > 0 ? t('forecast.daysAgo', { count, day: format.day(day) }) : t('forecast.today');
  }

  return (
    <>
      <FitText variant="figure" tone={forecast.marginPct < 0 ? 'red' : 'ink'} style={tabularFigures}>
        {format.percent(forecast.marginPct)}
      </FitText>
      <Text variant="small">
        {t('forecast.working', {
          spent: format.amount(overview.expenses),
          progress: format.percent(overview.progressPct, { maxDecimals: 2 }),
          cost: format.amount(forecast.projectedCost),
        })}
      </Text>
      <Fact label={t('terms.contractValue')}>
        <Amount value={contractValue} />
      </Fact>
      <Fact label={t('forecast.projectedCost')}>
        <Amount value={forecast.projectedCost} />
      </Fact>
      <Fact label={t('forecast.projectedProfit')}>
        <Amount value={forecast.profit} profit />
      </Fact>
      <Stack gap="none">
        <Text variant="small" tone="secondary">
          {t('forecast.lastProgress', { when: ageOf(lastProgressDate) })}
        </Text>
        <Text variant="small" tone="secondary">
          {t('forecast.lastCost', { when: ageOf(lastCostDate) })}
        </Text>
      </Stack>
    </>
  );
}

export function ForecastCard({ overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const whyNone =
    toCents(overview.contractValue) > 0
      ? t('forecast.needsProgress', { pct: format.percent(FORECAST_MIN_PROGRESS_PCT) })
      : t('forecast.needsContract');
  return (
    <Card fill={overview.forecast?.marginPct < 0 ? 'red' : 'green'}>
      <Text variant="heading">{t('forecast.title')}</Text>
      {overview.forecast ? (
        <Working overview={overview} />
      ) : (
        <>
          <Text variant="subfigure">{t('forecast.notEnough')}</Text>
          <Text variant="small" tone="secondary">
            {whyNone}
          </Text>
        </>
      )}
    </Card>
  );
}
