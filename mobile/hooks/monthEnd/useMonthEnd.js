/** The month on show, which is last month at first, its figures, and their export. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, LIMITS, monthOf } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { shareServerFile } from '@/services/device/serverFiles';
import { useBusyTask } from '../writes';
import { useMonthEndFigures, workbookPathOf } from './reads';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function useMonthEnd() {
  const { t } = useTranslation();
  const session = useSession();
  const { locale } = useFormat();
  const exporting = useBusyTask();
  const thisMonth = monthOf(today());
  const [month, setMonth] = useState(addMonths(thisMonth, -1));
  const stepBy = (count) => () => setMonth(addMonths(month, count));
  const file = {
    path: workbookPathOf({ month, locale }),
    name: `${t('monthEnd.title')} ${month}.xlsx`,
    mimeType: XLSX,
  };

  return {
    month,
    read: useMonthEndFigures(month),
    isRunning: month === thisMonth,
    showEarlier: month > monthOf(LIMITS.firstDay) ? stepBy(-1) : null,
    showLater: month < thisMonth ? stepBy(1) : null,
    exportWorkbook: () => exporting.run(() => shareServerFile(session, file)),
    isExporting: exporting.isBusy,
  };
}
