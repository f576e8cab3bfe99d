/** Where the company, or the chosen project, will end up, and which projects that leaves out. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FORECAST_MIN_PROGRESS_PCT, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { LineRow } from '@/components/charts/LineRow';
import { RowsSheet } from '@/components/figures/RowsSheet';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, target } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const MOST_NAMED = 3;

function LeftOut({ projects, onOpen }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const names = projects
    .slice(0, MOST_NAMED)
    .map(({ name }) => name)
    .join(', ');
  const more = projects.length - MOST_NAMED;
  const text =
    more > 0
      ? t('dashboard.forecast.leftOutMore', { names, more })
      : t('dashboard.forecast.leftOut', { names });

  function renderRow({ name, reason }, props) {
    const why = t(`dashboard.forecast.reasons.${reason}`);
    return (
      <LineRow label={`${name}: ${why}`} gap="none" {...props}>
        <Text variant="label">{name}</Text>
        <Text variant="small" tone="secondary">
          {why}
        </Text>
      </LineRow>
    );
  }
  return (
    <>
      <Touchable label={text} style={styles.leftOut} onPress={() => setOpen(true)}>
        <Text variant="caption" tone="secondary">
          {text}
        </Text>
        <Icon name="chevron-forward" size="small" tone="secondary" />
      </Touchable>
      {isOpen && (
        <RowsSheet
          title={t('dashboard.forecast.leftOutTitle')}
          items={projects}
          renderRow={renderRow}
          onChoose={onOpen}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ForecastSummary({ forecast, leftOut, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fill = !forecast ? 'grey' : toCents(forecast.profit) < 0 ? 'red' : 'green';
  return (
    <Card fill={fill} testID="forecast">
      <Stack gap="none">
        <Text variant="heading">{t('dashboard.forecast.title')}</Text>
        {forecast ? (
          <>
            <Amount value={forecast.profit} variant="figure" profit />
            <Text variant="label">
              {t('dashboard.forecast.margin', { margin: format.percent(forecast.marginPct) })}
            </Text>
          </>
        ) : (
          <Text variant="small" tone="secondary">
            {t('dashboard.forecast.notYet', { progress: format.percent(FORECAST_MIN_PROGRESS_PCT) })}
          </Text>
        )}
      </Stack>
      {forecast && (
        <Stack gap="xs">
          <Fact label={t('terms.contractValue')}>
            <Amount value={forecast.contractValue} variant="small" />
          </Fact>
          <Fact label={t('forecast.projectedCost')}>
            <Amount value={forecast.projectedCost} variant="small" />
          </Fact>
        </Stack>
      )}
      {leftOut.length > 0 && <LeftOut projects={leftOut} onOpen={onOpen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  leftOut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: target.normal,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
  },
});
