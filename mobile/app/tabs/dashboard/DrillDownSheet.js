/** Why a month moved: its projects, a project's stages, a stage's records. Each level adds up to the one above. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_STAGE } from '#rules';
import { asTitle } from '@/components/charts/useMonthRows';
import { Rows } from '@/components/figures/RowsSheet';
import { Sheet } from '@/components/Sheet';
import { EmptyState, ReadState } from '@/components/States';
import { useFormat } from '@/context/format';
import { useBreakdown } from '@/hooks/dashboard/reads';
import { FigureRow } from './FigureRow';
import { MonthFigures } from './MonthFigures';
import { StageRecords } from './StageRecords';

/** With a `project`, it starts at that project's stages. `onBack` leads back from its first level. */
export function DrillDownSheet({ month, project: fixedProject, onBack, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [opened, setOpened] = useState([]);
  const path = fixedProject ? [fixedProject, ...opened] : opened;
  const [project, stage] = path;
  const place = { month, projectId: project?.id, stageId: stage?.id };
  const read = useBreakdown(place);

  // The sheet steps aside while the report is in front, and is back at the same level after it.
  const openReport = (reportId) => navigation.navigate('ReportDetail', { reportId });

  const renderParts = ({ totals, parts }) => (
    <Rows
      key={path.length}
      items={parts.map((part) => (part.id ? part : { ...part, id: NO_STAGE, name: t('terms.noStage') }))}
      renderRow={(part, props) => (
        <FigureRow name={part.name} figures={part} onPress={() => setOpened([...opened, part])} {...props} />
      )}
      ListHeaderComponent={
        <MonthFigures
          figures={totals}
          heading={project ? t('dashboard.spending.byStage') : t('dashboard.spending.byProject')}
        />
      }
      ListEmptyComponent={<EmptyState text={t('dashboard.drill.nothing')} />}
    />
  );

  return (
    <Sheet
      tall
      title={asTitle(format.month(month, { withYear: true }))}
      subtitle={path.map(({ name }) => name).join(' › ') || t('dashboard.allProjects')}
      onBack={opened.length > 0 ? () => setOpened(opened.slice(0, -1)) : onBack}
      layoutKey={path.length}
      onClose={onClose}
    >
      <ReadState read={read}>
        {(breakdown) =>
          stage ? (
            <StageRecords place={place} breakdown={breakdown} onOpenReport={openReport} />
          ) : (
            renderParts(breakdown)
          )
        }
      </ReadState>
    </Sheet>
  );
}
