/** The timesheet form: a day's crew, saved all or nothing, or an edit of the one timesheet in `cost`, or of a queued `item`. */
import { useState } from 'react';
import { crewCost, crewSchema, timesheetsOf } from '#rules';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { useStages } from '../reads';
import { useForm } from '../useForm';
import { useLastCrew } from './reads';
import { useQueuedSaver } from './useQueuedSaver';

const rowOf = ({ id = newId(), workerName = '', hours = null, hourlyRate = null, stageId = null }) => ({
  id,
  workerName,
  hours,
  hourlyRate,
  stageId,
});

function startOf({ projectId, stageId, date = today() }, record) {
  if (!record) return { projectId, stageId, date, workers: [rowOf({})] };
  const workers = record.workers ?? [{ ...record, stageId: null }];
  return {
    projectId: record.projectId,
    stageId: record.stageId,
    date: record.date,
    workers: workers.map(rowOf),
  };
}

export function useCrewEntry({ projectId, stageId, cost, item, previous, onSaved }) {
  const record = item?.record ?? cost;
  const isOne = Boolean(record && !record.workers);
  const { company } = useSession();
  const stages = useStages(projectId).items;
  const saver = useQueuedSaver({ kind: isOne ? 'timesheet' : 'crewSheet', stored: cost, item });
  const taxPct = cost?.taxPct ?? item?.labels.taxPct ?? company.employerTaxPct;
  // By worker, the rate that the form filled in by itself, which a remembered name may replace.
  const [suggestedRates] = useState(() => new Map());
  const [defaults] = useState(() => startOf(previous ?? { projectId, stageId }, record));

  async function submit(crew) {
    const withNewIds = { ...crew, workers: crew.workers.map((worker) => ({ ...worker, id: newId() })) };
    onSaved(await saver.save(isOne ? timesheetsOf(crew)[0] : withNewIds, { labels: { taxPct } }));
  }

  const form = Object.assign(useForm({ schema: crewSchema, defaults, submit }), { abandon: saver.abandon });
  const { workers, date } = form.values;
  const setWorkers = (change) => form.set('workers', change(form.getValues().workers));
  const lastCrew = useLastCrew(projectId, record ? null : date);
  const isBlank = workers.length === 1 && !workers[0].workerName;

  /** A stage that is already chosen stands for the whole crew. Otherwise each goes where they were, if it is open. */
  function repeatLastCrew() {
    const chosenId = form.getValues().stageId;
    const isOpen = (id) => stages.some((stage) => stage.id === id && stage.status === 'open');
    const rows = lastCrew.workers.map((worker) =>
      rowOf({ ...worker, stageId: !chosenId && isOpen(worker.stageId) ? worker.stageId : null }),
    );
    for (const { id, hourlyRate } of rows) suggestedRates.set(id, hourlyRate);
    form.set('stageId', chosenId ?? lastCrew.stageId);
    setWorkers(() => rows);
  }

  return {
    form,
    isOne,
    isEdit: Boolean(record),
    mayBookLate: saver.mayBookLate,
    taxPct,
    costs: crewCost(workers, taxPct),
    lastCrew: !record && isBlank && lastCrew?.workers.length > 0 ? lastCrew : null,
    repeatLastCrew,
    chooseStage(id) {
      if (id === form.getValues().stageId) return;
      form.set('stageId', id);
      setWorkers((now) => now.map((worker) => ({ ...worker, stageId: null })));
    },
    suggestRate(index, rate) {
      const { id, hourlyRate } = form.getValues().workers[index];
      if (hourlyRate !== null && hourlyRate !== suggestedRates.get(id)) return;
      suggestedRates.set(id, rate);
      form.set(`workers.${index}.hourlyRate`, rate);
    },
    addWorker: () => setWorkers((now) => [...now, rowOf({ hours: now.at(-1).hours })]),
    removeWorker: (id) => setWorkers((now) => now.filter((worker) => worker.id !== id)),
  };
}
