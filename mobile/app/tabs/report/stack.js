/** The Report tab, and the pages of a report. */
import { useUnsentCount } from '@/context/outbox';
import { useDraftSweep } from '@/hooks/reports/useDraftSweep';
import { useFetchAhead } from '@/hooks/reports/useFetchAhead';
import { OutboxScreen } from './OutboxScreen';
import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportEditScreen } from './ReportEditScreen';
import { ReportScreen } from './ReportScreen';

/** Also open to a user who has lost their company, whose refused reports are still theirs. */
export const outboxPage = { name: 'Outbox', path: 'outbox', getComponent: () => OutboxScreen };

function Upkeep() {
  useDraftSweep();
  useFetchAhead();
  return null;
}

export const reportTab = {
  name: 'Report',
  path: 'report',
  labelKey: 'tabs.report',
  icon: 'pencil-square-o',
  getComponent: () => ReportScreen,
  useBadge: useUnsentCount,
  Companion: Upkeep,
  pages: [
    outboxPage,
    { name: 'ReportDetail', path: 'reports/:reportId', getComponent: () => ReportDetailScreen },
    { name: 'ReportEdit', path: 'reports/:reportId/edit', getComponent: () => ReportEditScreen },
  ],
};
