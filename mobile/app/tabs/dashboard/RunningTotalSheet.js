/** What a running total is made of: its months, latest first, each of which opens into the drill-down. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addUpFigures } from '#rules';
import { asTitle } from '@/components/charts/useMonthRows';
import { Rows } from '@/components/figures/RowsSheet';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/context/format';
import { DrillDownSheet } from './DrillDownSheet';
import { FigureRow } from './FigureRow';
import { MonthFigures } from './MonthFigures';

export function RunningTotalSheet({ month: lastMonth, dashboard: { history, opening }, project, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [openMonth, setOpenMonth] = useState(null);
  if (openMonth)
    return (
      <DrillDownSheet
        month={openMonth}
        project={project}
        onBack={() => setOpenMonth(null)}
        onClose={onClose}
      />
    );

  const nameOf = (month) => format.month(month, { withYear: true });
  const parts = history
    .filter(({ month }) => month <= lastMonth)
    .map((figures) => ({ ...figures, id: figures.month, name: asTitle(nameOf(figures.month)) }))
    .reverse();
  if (opening.productionValue !== 0 || opening.expenses !== 0)
    parts.push({ ...opening, id: 'opening', name: t('dashboard.drill.opening') });

  return (
    <Sheet
      tall
      title={asTitle(t('charts.upTo', { month: nameOf(lastMonth) }))}
      subtitle={project?.name ?? t('dashboard.allProjects')}
      onClose={onClose}
    >
      <Rows
        items={parts}
        renderRow={(part, props) => (
          <FigureRow
            name={part.name}
            figures={part}
            onPress={part.month && (() => setOpenMonth(part.month))}
            {...props}
          />
        )}
        ListHeaderComponent={
          <MonthFigures
            figures={addUpFigures(parts)}
            heading={parts.length > 0 && t('dashboard.drill.byMonth')}
          />
        }
      />
    </Sheet>
  );
}
