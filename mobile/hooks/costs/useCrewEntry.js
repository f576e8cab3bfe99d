/** The timesheet form: a day's crew, saved all or nothing, or an edit of the one timesheet in `cost`. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { crewCost, crewSchema, timesheetsOf } from '#rules';
import { useFormat } from '@/context/format';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { confirm } from '@/services/device/confirm';
import { newId } from '@/services/ids';
import { useRead } from '../reads';
import { useForm } from '../useForm';
import { useSend } from '../writes';

const rowOf = ({ id = newId(), workerName = '', hours = null, hourlyRate = null, stageId = null }) => ({
  id,
  workerName,
  hours,
  hourlyRate,
  stageId,
});

function unlessNeverStored(failure) {
  if (failure.kind !== 'refused') throw failure;
}

export function useCrewEntry({ projectId, stageId, cost, onSaved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { api, company } = useSession();
  const send = useSend();
  const sentIds = useRef(new Set());
  const [defaults] = useState(() => ({
    projectId,
    stageId: cost?.stageId ?? stageId,
    date: cost?.date ?? today(),
    workers: [rowOf({ ...cost, stageId: null })],
  }));

  async function isWantedDespiteLongDay(crew) {
    const { items } = await api.post('/timesheets/long-days', crew);
    if (items.length === 0) return true;
    const day = format.day(crew.date);
    const lineOf = ({ workerName, hours }) =>
      t('timesheet.longDay', { workerName, hours: format.number(hours), day });
    return confirm({
      title: t('timesheet.longDayTitle'),
      message: items.map(lineOf).join('\n'),
      confirmLabel: t('ledger.saveAnyway'),
    });
  }

  async function save(crew) {
    const sheets = timesheetsOf(crew);
    if (cost) return send('patch', `/timesheets/${cost.id}`, sheets[0]);
    const triedIds = [...sentIds.current];
    for (const { id } of sheets) sentIds.current.add(id);
    await send('post', '/timesheets/crew', crew);
    // If only the answer to an earlier try was lost, the server has kept what was typed then.
    for (const id of triedIds) {
      const sheet = sheets.find((each) => each.id === id);
      if (sheet) await send('patch', `/timesheets/${id}`, sheet);
      else await send('delete', `/timesheets/${id}`).catch(unlessNeverStored);
    }
  }

  const form = useForm({
    schema: crewSchema,
    defaults,
    async submit(crew) {
      if (!(await isWantedDespiteLongDay(crew))) return;
      await save(crew);
      onSaved();
    },
  });
  const { workers, date } = form.values;
  const setWorkers = (change) => form.set('workers', change(form.getValues().workers));
  const lastCrew = useRead(
    '/timesheets/last-crew',
    { projectId, before: date },
    { enabled: !cost && Boolean(date) },
  ).data;
  const isBlank = workers.length === 1 && !workers[0].workerName;
  const taxPct = cost?.taxPct ?? company.employerTaxPct;

  return {
    form,
    taxPct,
    costs: crewCost(workers, taxPct),
    lastCrew: !cost && isBlank && lastCrew?.workers.length > 0 ? lastCrew : null,
    repeatLastCrew() {
      form.set('stageId', lastCrew.stageId);
      setWorkers(() => lastCrew.workers.map(rowOf));
    },
    addWorker: () => setWorkers((now) => [...now, rowOf({ hours: now.at(-1).hours })]),
    removeWorker: (id) => setWorkers((now) => now.filter((worker) => worker.id !== id)),
  };
}
