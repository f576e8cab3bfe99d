/** The dashboard's cards, from one answer of the server. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsPanel } from '@/components/dashboard/Alerts';
import { BillingCard } from '@/components/dashboard/BillingCard';
import { FigureCards } from '@/components/dashboard/FigureCards';
import { ForecastSummary } from '@/components/dashboard/ForecastSummary';
import { RankingPanel } from '@/components/dashboard/RankingPanel';
import { SpendingPanel } from '@/components/dashboard/SpendingPanel';
import { TrendPanel } from '@/components/dashboard/TrendPanel';
import { TwoColumns } from '@/components/dashboard/TwoColumns';
import { Stack } from '@/components/Layout';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { ProjectSheet } from '../projects/ProjectSheet';
import { DrillDownSheet } from './DrillDownSheet';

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
  const { history, runningMonth, today, projects, alerts, forecast, leftOut, billing } = dashboard;
  const period = dashboard.periods[periodKey];
  const periodName = t(`dashboard.periods.${periodKey}`);
  const onOpen = ({ id }) => onOpenProject(id);

  const figures = <FigureCards withMargin {...{ period, periodName }} />;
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
    trend: <TrendPanel {...{ history, runningMonth }} onOpenMonth={setOpenMonth} />,
    forecast: <ForecastSummary {...{ forecast, leftOut, onOpen }} />,
    alerts: <AlertsPanel alerts={alerts} onOpen={({ projectId }) => onOpenProject(projectId)} />,
    ranking: <RankingPanel {...{ projects, today, onOpen }} />,
    spending: (
      <SpendingPanel {...{ period, periodName }} onChooseProject={project ? undefined : onChooseProject} />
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
