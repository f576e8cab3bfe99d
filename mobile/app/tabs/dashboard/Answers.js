/** The dashboard's cards, from one answer of the server. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCards } from '@/components/figures/FigureCards';
import { TwoColumns } from '@/components/figures/TwoColumns';
import { Stack } from '@/components/Layout';
import { EmptyState } from '@/components/States';
import { Text } from '@/components/Text';
import { useFormat } from '@/context/format';
import { useImportOffer } from '../projects/imports/useImportOffer';
import { ProjectSheet } from '../projects/ProjectSheet';
import { AlertsPanel } from './Alerts';
import { AttentionPanel } from './Attention';
import { CashCard } from './cash/CashCard';
import { DrillDownSheet } from './DrillDownSheet';
import { ForecastSummary } from './ForecastSummary';
import { RankingPanel } from './RankingPanel';
import { RunningTotalSheet } from './RunningTotalSheet';
import { SpendingPanel } from './SpendingPanel';
import { TrendPanel } from './TrendPanel';

function Footnote({ before, updatedAt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = [
    before && t('dashboard.comparedWith', { from: format.day(before.from), to: format.day(before.to) }),
    t('dashboard.beforeOverheads'),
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
  names,
  updatedAt,
  onOpenPage,
  onOpenProject,
  onChooseProject,
}) {
  const { t } = useTranslation();
  const [openMonth, setOpenMonth] = useState(null);
  const [openTotal, setOpenTotal] = useState(null);
  const [isCreating, setCreating] = useState(false);
  const importing = useImportOffer();
  const { projects, cash } = dashboard;
  const period = dashboard.periods[periodKey];
  const periodName = names.nameOf(periodKey);
  const isAllTime = periodKey === 'all';
  const asOf = !isAllTime && names.asOf;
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
        >
          {importing.button}
        </EmptyState>
        {importing.sheet}
        {isCreating && <ProjectSheet onClose={() => setCreating(false)} />}
      </>
    );
  }

  const cards = {
    attention: <AttentionPanel dashboard={dashboard} asOf={asOf} onOpen={onOpenPage} />,
    trend: (
      <TrendPanel
        key={`${project?.id} ${periodKey}`}
        dashboard={dashboard}
        period={isAllTime ? undefined : { ...period, name: periodName }}
        onOpenMonth={setOpenMonth}
        onOpenTotal={setOpenTotal}
      />
    ),
    forecast: <ForecastSummary dashboard={dashboard} asOf={asOf} onOpen={onOpen} />,
    alerts: (
      <AlertsPanel dashboard={dashboard} asOf={asOf} onOpen={({ projectId }) => onOpenProject(projectId)} />
    ),
    ranking: <RankingPanel dashboard={dashboard} asOf={asOf} onOpen={onOpen} />,
    spending: (
      <SpendingPanel
        period={period}
        periodKey={periodKey}
        periodName={periodName}
        onChooseProject={project ? undefined : onChooseProject}
      />
    ),
    cash: <CashCard cash={cash} project={project} asOf={asOf} />,
  };
  return (
    <>
      <Stack gap="sm">
        {figures}
        <Footnote before={period.before} updatedAt={updatedAt} />
      </Stack>
      <TwoColumns cards={cards} left={['attention', 'alerts', 'ranking']} />
      {openMonth && <DrillDownSheet month={openMonth} project={project} onClose={() => setOpenMonth(null)} />}
      {openTotal && (
        <RunningTotalSheet
          month={openTotal}
          dashboard={dashboard}
          project={project}
          onClose={() => setOpenTotal(null)}
        />
      )}
    </>
  );
}
