/** The dashboard's cards, from one answer of the server. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCards } from '@/components/figures/FigureCards';
import { TwoColumns } from '@/components/figures/TwoColumns';
import { Stack } from '@/components/Layout';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { ProjectSheet } from '../projects/ProjectSheet';
import { AlertsPanel } from './Alerts';
import { BillingCard } from './BillingCard';
import { DrillDownSheet } from './DrillDownSheet';
import { ForecastSummary } from './ForecastSummary';
import { RankingPanel } from './RankingPanel';
import { SpendingPanel } from './SpendingPanel';
import { TrendPanel } from './TrendPanel';

function Footnote({ before, updatedAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = [
    before && t('dashboard.comparedWith', { from: format.day(before.from), to: format.day(before.to) }),
    updatedAt > 0 && t('dashboard.updated', { time: format.instant(new Date(updatedAt).toISOString()) }),
  ];
  return (
    <Text variant="caption" tone="secondary">
      {notes.filter(Boolean).join('\n')}
    </Text>
  );
}

export function Answers({
  dashboard,
  project,
  period: periodKey,
  updatedAt,
  onOpenProject,
  onChooseProject,
}) {
  const { t } = useTranslation();
  const [openMonth, setOpenMonth] = useState(null);
  const [isCreating, setCreating] = useState(false);
  const { history, runningMonth, today, projects, alerts, billing } = dashboard;
  const period = dashboard.periods[periodKey];
  const periodName = t(`dashboard.periods.${periodKey}`);
  const onOpen = ({ id }) => onOpenProject(id);

  const figures = <FigureCards withMargin period={period} periodName={periodName} />;
  if (projects.length === 0) {
    return (
      <>
        {figures}
        <EmptyState
          icon="construct-outline"
          text={t('dashboard.empty')}
          actionLabel={t('projects.new')}
          onAction={() => setCreating(true)}
        />
        {isCreating && <ProjectSheet onClose={() => setCreating(false)} />}
      </>
    );
  }

  const cards = {
    trend: <TrendPanel history={history} runningMonth={runningMonth} onOpenMonth={setOpenMonth} />,
    forecast: <ForecastSummary dashboard={dashboard} onOpen={onOpen} />,
    alerts: <AlertsPanel alerts={alerts} onOpen={({ projectId }) => onOpenProject(projectId)} />,
    ranking: <RankingPanel projects={projects} today={today} onOpen={onOpen} />,
    spending: (
      <SpendingPanel
        period={period}
        periodName={periodName}
        onChooseProject={project ? undefined : onChooseProject}
      />
    ),
    billing: <BillingCard {...billing} />,
  };
  return (
    <>
      <Stack gap="sm">
        {figures}
        <Footnote before={period.before} updatedAt={updatedAt} />
      </Stack>
      <TwoColumns cards={cards} left={['trend', 'spending']} />
      {openMonth && <DrillDownSheet month={openMonth} project={project} onClose={() => setOpenMonth(null)} />}
    </>
  );
}
