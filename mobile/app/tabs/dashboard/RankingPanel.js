/** The projects by likely profit, worst first, each with what explains it. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { daysBetween, localDay, outlookOddities, toCents } from '#rules';
import { Amount } from '@/components/Amount';
import { LineRow, NameAndFigure } from '@/components/charts/LineRow';
import { budgetWarningKey, Meters, useMeters } from '@/components/figures/Meters';
import { Panel } from '@/components/figures/Panel';
import { FitText } from '@/components/FitText';
import { Row, Stack } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/constants/sizes';
import { useFormat } from '@/context/format';
import { CutList } from './CutList';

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

/** What stands beside the name: the outlook, an ended job's result, or else the profit so far. */
function useHeadline({ outlook, netProfit }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!outlook) return { profit: netProfit, caption: t('dashboard.ranking.soFarOnly') };
  const name = outlook.isResult ? t('outlook.result') : t('outlook.profit');
  const margin = outlook.marginPct !== null && format.percent(outlook.marginPct);
  return { profit: outlook.profit, caption: [name, margin].filter(Boolean).join(' · ') };
}

function ProjectRow({ project, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, outlook, netProfit, status } = project;
  const meters = useMeters(project);
  const { profit, caption } = useHeadline(project);
  const lastReport = useLastReport(project, localDay(new Date()));
  const isActive = status === 'active';
  const activity = isActive ? lastReport : t(`dashboard.forecast.reasons.${status}`);
  const soFar = isActive && outlook && t('dashboard.ranking.soFar', { amount: format.amount(netProfit) });
  const warning = project.headingOverBudget && t(budgetWarningKey(project));
  const causes = outlook ? outlookOddities(project).map((cause) => t(`outlook.odd.${cause}`)) : [];
  const said = [
    format.amount(profit),
    caption,
    soFar,
    ...meters.map((meter) => `${meter.name} ${meter.text}`),
    activity,
    warning,
    ...causes,
  ];
  return (
    <LineRow label={`${name}: ${said.filter(Boolean).join(', ')}`} gap="sm" {...props}>
      <Stack gap="none">
        <NameAndFigure name={name} variant="strong">
          <Amount value={profit} align="right" profit />
        </NameAndFigure>
        <Row spread wrap style={styles.notes}>
          <Text variant="caption" tone="secondary">
            {activity}
          </Text>
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        </Row>
      </Stack>
      <Meters meters={meters} />
      {(soFar || warning) && (
        <Row spread wrap>
          {soFar && (
            <FitText variant="caption" tone={toCents(netProfit) < 0 ? 'red' : 'secondary'}>
              {soFar}
            </FitText>
          )}
          {warning && <Tag label={warning} tone="red" icon="trending-up" />}
        </Row>
      )}
      {causes.map((cause) => (
        <Text key={cause} variant="caption" tone="amber">
          {cause}
        </Text>
      ))}
    </LineRow>
  );
}

export function RankingPanel({ dashboard: { projects, counts }, asOf, onOpen }) {
  const { t } = useTranslation();
  const title = t('tabs.projects');
  return (
    <Panel title={title} hint={t('dashboard.ranking.hint')} asOf={asOf}>
      <CutList
        title={title}
        items={projects}
        total={counts.projects}
        pick={(whole) => whole.projects}
        most={MOST_PROJECTS}
        renderRow={(project, props) => <ProjectRow project={project} {...props} />}
        onChoose={onOpen}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ notes: { rowGap: space.none } });
