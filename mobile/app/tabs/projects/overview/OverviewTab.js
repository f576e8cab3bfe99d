/** One project at a glance: how far it is, what it has made, and where it will end up. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCards } from '@/components/figures/FigureCards';
import { Panel } from '@/components/figures/Panel';
import { TwoColumns } from '@/components/figures/TwoColumns';
import { Page } from '@/components/Page';
import { ReadState, StaleNotice } from '@/components/States';
import { figuresIn } from '@/hooks/dashboard/inCents';
import { useDashboard, useOverview } from '@/hooks/dashboard/reads';
import { useStages } from '@/hooks/reads';
import { RunningTotalSheet } from '../../dashboard/RunningTotalSheet';
import { BillingFacts } from '../invoices/BillingFacts';
import { BridgePanel } from './BridgePanel';
import { CoursePanel } from './CoursePanel';
import { MarginPanel } from './MarginPanel';
import { MoneyPanel } from './MoneyPanel';
import { OutlookCard } from './OutlookCard';
import { StageBudgets } from './StageBudgets';
import { StandingCard } from './StandingCard';
import { UnpricedHours } from './UnpricedHours';

export function OverviewTab({ project, navigation }) {
  const { t } = useTranslation();
  const [openMonth, setOpenMonth] = useState(null);
  const read = useOverview(project.id);
  const monthsRead = useDashboard(project.id);
  const dashboard = monthsRead.data;
  const stagesRead = useStages(project.id);
  const refresh = () => Promise.all([read, monthsRead, stagesRead].map(({ refetch }) => refetch()));
  const openStage = (stageId) => navigation.navigate('Stages', { stageId });

  function renderCards(overview) {
    const cards = {
      outlook: <OutlookCard overview={overview} onOpenStage={openStage} />,
      money: <MoneyPanel overview={overview} />,
      course: (
        <ReadState read={monthsRead}>
          {() => <CoursePanel overview={overview} dashboard={dashboard} onOpenMonth={setOpenMonth} />}
        </ReadState>
      ),
      bridge: <BridgePanel overview={overview} />,
      margin: dashboard && !overview.outlook?.isResult && <MarginPanel dashboard={dashboard} />,
      stages: (
        <ReadState read={stagesRead}>
          {(stages) => <StageBudgets stages={stages} onOpen={openStage} />}
        </ReadState>
      ),
      billing: (
        <Panel fill="purple" title={t('dashboard.billing.title')}>
          <BillingFacts {...overview} />
        </Panel>
      ),
    };
    return (
      <>
        <StandingCard overview={overview} />
        <FigureCards period={figuresIn(overview)} />
        <UnpricedHours hours={overview.unpricedHours} />
        <TwoColumns cards={cards} left={['course', 'margin', 'stages']} />
      </>
    );
  }

  return (
    <Page testID="overview" onRefresh={refresh}>
      <StaleNotice read={read} />
      <ReadState read={read}>{renderCards}</ReadState>
      {openMonth && dashboard && (
        <RunningTotalSheet
          month={openMonth}
          dashboard={dashboard}
          project={project}
          onClose={() => setOpenMonth(null)}
        />
      )}
    </Page>
  );
}
