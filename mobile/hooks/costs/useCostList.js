/** A cost list tab's search and filters, what they select, and its export. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS, monthOf } from '#rules';
import { useFormat } from '@/context/format';
import { useOutboxItems } from '@/context/outbox';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { shareServerFile } from '@/services/device/serverFiles';
import { queuedCostsOf, withoutQueued } from '@/services/outbox/costViews';
import { showToast } from '@/services/toast';
import { useProjects } from '../reads';
import { useDebounced } from '../useDebounced';
import { useBusyTask } from '../writes';
import { csvPathOf, fetchCosts, useCostMonths, useCosts } from './reads';

const UNFILTERED = { search: '', stageId: null, category: null, month: null };

/** With no `project` it lists the whole company's. `kind` narrows it to one kind of record. */
export function useCostList(project, kind, firstChosen) {
  const { t } = useTranslation();
  const session = useSession();
  const { locale, currency } = useFormat();
  const exporting = useBusyTask();
  const [chosen, setChosen] = useState({ ...UNFILTERED, ...firstChosen });
  const { search, ...picked } = chosen;
  const q = useDebounced(search.trim().slice(0, LIMITS.nameLength));
  const projectId = project?.id;
  const filter = { projectId, kind, q, ...picked };
  const read = useCosts(filter);
  const kinds = kind ? ['timesheet', 'crewSheet'] : ['expense', 'timesheet', 'crewSheet'];
  const queued = queuedCostsOf(useOutboxItems(), { projectId, kinds });
  const projects = useProjects().items;
  const isFiltered = Object.values(chosen).some(Boolean);
  const clear = () => setChosen(UNFILTERED);

  /** A cost that is saved and then not in the list would be entered again. */
  async function tellIfOutOfSight(saved) {
    const movedTo = projects.find(({ id }) => id === saved.projectId && id !== projectId);
    if (movedTo) return showToast({ text: t('costs.moved', { project: movedTo.name }) });
    if (!isFiltered) return;
    // Only the server knows what a search finds, and the list on screen may be from before the save.
    const month = filter.month ?? monthOf(saved.date);
    const { items } = await fetchCosts(session.api, { ...filter, month }).catch(() => read);
    if ((saved.workers ?? [saved]).some(({ id }) => !items.some((cost) => cost.id === id)))
      showToast({ text: t('costs.savedOutOfSight'), onPress: clear });
  }

  function exportCsv() {
    const name = `${t('costs.fileName')} ${(project ?? session.company).name.slice(0, 40)} ${picked.month ?? today()} ${currency}.csv`;
    return exporting.run(() =>
      shareServerFile(session, { path: csvPathOf({ ...filter, locale }), name, mimeType: 'text/csv' }),
    );
  }

  return {
    read,
    rows: withoutQueued(read.items, queued),
    queued,
    months: useCostMonths(projectId),
    chosen,
    isFiltered,
    choose: (change) => setChosen((now) => ({ ...now, ...change })),
    clear,
    tellIfOutOfSight,
    exportCsv,
    isExporting: exporting.isBusy,
  };
}
