/** The projects by forecast profit, worst first, each with what explains it. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysBetween } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { budgetWarningKey, Meters, useMeters } from '@/components/figures/Meters';
import { Panel } from '@/components/figures/Panel';
import { ShortList } from '@/components/figures/ShortList';
import { Row, Stack } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';

const MOST_PROJECTS = 5;

function useLastReport({ lastReportDate }, today) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!lastReportDate) return t('dashboard.ranking.noReport');
  const age = daysBetween(lastReportDate, today);
  if (age === 0) return t('dashboard.ranking.reportToday');
  if (age === 1) return t('dashboard.ranking.reportYesterday');
  const isThisYear = lastReportDate.slice(0, 4) === today.slice(0, 4);
  return t('dashboard.ranking.reportOn', {
    day: format.day(lastReportDate, { style: isThisYear ? 'short' : 'medium' }),
  });
}

function ProjectRow({ project, today, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, forecast, status } = project;
  const meters = useMeters(project, 0);
  const lastReport = useLastReport(project, today);
  const activity = status === 'active' ? lastReport : t(`dashboard.forecast.reasons.${status}`);
  const margin = forecast
    ? t('dashboard.margin', { margin: format.percent(forecast.marginPct) })
    : t('dashboard.ranking.noForecast');
  const warning = project.headingOverBudget && t(budgetWarningKey(project));
  const said = [
    forecast && `${t('dashboard.forecast.title')} ${format.amount(forecast.profit)}`,
    margin,
    ...meters.map((meter) => `${meter.name} ${meter.text}`),
    activity,
    warning,
  ];
  return (
    <LineRow label={`${name}: ${said.filter(Boolean).join(', ')}`} gap="sm" {...props}>
      <Stack gap="none">
        <NameAndFigure name={name} variant="strong">
          {forecast && <Amount value={forecast.profit} align="right" profit />}
        </NameAndFigure>
        <Row spread wrap style={styles.notes}>
          <Text variant="caption" tone="secondary">
            {activity}
          </Text>
          <Text variant="caption" tone="secondary">
            {margin}
          </Text>
        </Row>
      </Stack>
      <Meters meters={meters} />
      {warning && <Tag label={warning} tone="red" icon="trending-up" />}
    </LineRow>
  );
}

export function RankingPanel({ projects, today, onOpen }) {
  const { t } = useTranslation();
  const title = t('tabs.projects');
  return (
    <Panel title={title} hint={t('dashboard.ranking.hint')}>
      <ShortList
        title={title}
        items={projects}
        most={MOST_PROJECTS}
        renderRow={(project, props) => <ProjectRow project={project} today={today} {...props} />}
        onChoose={onOpen}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ notes: { rowGap: space.none } });
