/** Where the company, or the chosen project, will end up, and which projects that leaves out. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FORECAST_MIN_PROGRESS_PCT, outlookOddities, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { Card, Fact } from '@/components/Card';
import { LineRow } from '@/components/charts/LineRow';
import { AsOf } from '@/components/figures/Panel';
import { RowsSheet } from '@/components/figures/RowsSheet';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Layout';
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

/** An ended project is counted only when it is the chosen one, and then this is its result. */
export function ForecastSummary({ dashboard: { outlook, projects }, asOf, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasFigures = outlook.projectCount > 0;
  const isResult = hasFigures && projects.length === 1 && projects[0].outlook.isResult;
  const counted = projects.filter((project) => project.outlook?.isResult === isResult);
  const oddities = counted
    .flatMap((project) => outlookOddities(project).map((cause) => ({ project, cause })))
    .slice(0, MOST_NAMED);
  const fill = !hasFigures ? 'grey' : toCents(outlook.profit) < 0 ? 'red' : 'green';
  return (
    <Card fill={fill} testID="forecast">
      <Stack gap="none">
        <Row spread wrap>
          <Text variant="heading">{isResult ? t('outlook.result') : t('outlook.profit')}</Text>
          <AsOf text={asOf} />
        </Row>
        {hasFigures ? (
          <Amount value={outlook.profit} variant="figure" profit />
        ) : (
          <Text variant="small" tone="secondary">
            {t('outlook.firmNotYet', { progress: format.percent(FORECAST_MIN_PROGRESS_PCT) })}
          </Text>
        )}
        {outlook.marginPct !== null && (
          <Text variant="label">
            {t('dashboard.forecast.margin', { margin: format.percent(outlook.marginPct) })}
          </Text>
        )}
      </Stack>
      {hasFigures && (
        <Stack gap="xs">
          <Fact label={isResult ? t('terms.productionValue') : t('terms.contractValue')}>
            <Amount value={outlook.contractValue} variant="small" />
          </Fact>
          <Fact label={isResult ? t('outlook.resultCost') : t('outlook.finalCost')}>
            <Amount value={outlook.projectedCost} variant="small" />
          </Fact>
        </Stack>
      )}
      {oddities.map(({ project: { id, name }, cause }) => (
        <Text key={`${id} ${cause}`} variant="caption" tone="amber">
          {t('outlook.oddProject', { name, cause: t(`outlook.odd.${cause}`) })}
        </Text>
      ))}
      {outlook.leftOut.length > 0 && <LeftOut projects={outlook.leftOut} onOpen={onOpen} />}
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
