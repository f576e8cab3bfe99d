/** The forecast margin at this pace: how it was reached, why it differs from the outlook, and how old its inputs are. */
import { useTranslation } from 'react-i18next';
import { daysBetween, FORECAST_MIN_PROGRESS_PCT, paceOddities, toCents } from '#rules';
import { Card } from '@/components/Card';
import { FitText } from '@/components/FitText';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { tabularFigures } from '@/constants/type';
import { useFormat } from '@/context/format';
import { today } from '@/services/clock';
import { Remark } from './Remark';

function Working({ overview, told }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { forecast, outlook, lastProgressDate, lastCostDate } = overview;
  const gap = outlook?.paceGap;

  function ageOf(day) {
    if (!day) return t('forecast.noneYet');
    const count = daysBetween(day, today());
    if (count === 1) return t('forecast.yesterday');
    return count > 0 ? t('forecast.daysAgo', { count, day: format.day(day) }) : t('forecast.today');
  }

  return (
    <>
      <FitText variant="subfigure" tone="secondary" style={tabularFigures}>
        {format.percent(forecast.marginPct)}
      </FitText>
      {gap && (
        <Text variant="small">{t(`outlook.gap.${gap.reason}`, { amount: format.amount(gap.amount) })}</Text>
      )}
      {paceOddities(overview)
        .filter((cause) => !told.includes(cause))
        .map((cause) => (
          <Remark key={cause} mark="doubt" text={t(`outlook.odd.${cause}`)} />
        ))}
      <Stack gap="none">
        <Text variant="caption" tone="secondary">
          {t('forecast.working', {
            spent: format.amount(overview.expenses),
            progress: format.percent(overview.progressPct, { maxDecimals: 2 }),
            cost: format.amount(forecast.projectedCost),
          })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('forecast.lastProgress', { when: ageOf(lastProgressDate) })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('forecast.lastCost', { when: ageOf(lastCostDate) })}
        </Text>
      </Stack>
    </>
  );
}

/** `told` are the causes of odd figures that the card has given already. */
export function Pace({ overview, told }) {
  const { t } = useTranslation();
  const format = useFormat();
  const whyNone =
    toCents(overview.contractValue) > 0
      ? t('forecast.needsProgress', { pct: format.percent(FORECAST_MIN_PROGRESS_PCT) })
      : t('forecast.needsContract');
  return (
    <Card fill="white" testID="pace">
      <Text variant="label" role="heading" aria-level={3}>
        {t('outlook.atThisPace')}
      </Text>
      {overview.forecast ? (
        <Working overview={overview} told={told} />
      ) : (
        <Stack gap="none">
          <Text tone="secondary">{t('forecast.notEnough')}</Text>
          <Text variant="caption" tone="secondary">
            {whyNone}
          </Text>
        </Stack>
      )}
    </Card>
  );
}
