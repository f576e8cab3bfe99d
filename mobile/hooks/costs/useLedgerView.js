/** A ledger tab's search and filters, what they select, and its export. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { shareServerFile } from '@/services/device/serverFiles';
import { useRead } from '../reads';
import { useDebounced } from '../useDebounced';
import { useErrand } from '../writes';
import { givenFilters, useCostLedger } from './useCostLedger';

const UNFILTERED = { search: '', stageId: null, category: null, month: null };

/** `kind` narrows the tab to one kind of record. */
export function useLedgerView(project, kind) {
  const { t } = useTranslation();
  const session = useSession();
  const { locale, currency } = useFormat();
  const exporting = useErrand();
  const [chosen, setChosen] = useState(UNFILTERED);
  const { search, ...picked } = chosen;
  const q = useDebounced(search.trim().slice(0, LIMITS.nameLength));
  const filter = { projectId: project.id, kind, q, ...picked };

  function exportCsv() {
    const query = new URLSearchParams({ ...givenFilters(filter), locale });
    const name = `${t('ledger.fileName')} ${project.name.slice(0, 40)} ${picked.month ?? today()} ${currency}.csv`;
    return exporting.run(() =>
      shareServerFile(session, { path: `/costs.csv?${query}`, name, mimeType: 'text/csv' }),
    );
  }

  return {
    read: useCostLedger(filter),
    months: useRead('/costs/months', { projectId: project.id }).data?.items ?? [],
    chosen,
    isFiltered: Object.values(chosen).some(Boolean),
    choose: (change) => setChosen((now) => ({ ...now, ...change })),
    clear: () => setChosen(UNFILTERED),
    exportCsv,
    isExporting: exporting.isBusy,
  };
}
