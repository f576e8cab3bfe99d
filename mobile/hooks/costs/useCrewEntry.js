/** The timesheet form: a day's crew, saved all or nothing, or an edit of the one timesheet in `cost`. */
import { useState } from 'react';
import { crewCost, crewSchema, timesheetSchema, timesheetsOf } from '#rules';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { useStages } from '../reads';
import { useForm } from '../useForm';
import { useRecordSaver } from '../useRecordSaver';
import { useLastCrew } from './reads';
import { useCostSaving } from './useCostSaving';
import { COSTS } from './writes';

const rowOf = ({ id = newId(), workerName = '', hours = null, hourlyRate = null, stageId = null }) => ({
  id,
  workerName,
  hours,
  hourlyRate,
  stageId,
});

/** `onSaved` gets the stored timesheets. */
export function useCrewEntry({ projectId, stageId, cost, onSaved }) {
  const { company } = useSession();
  const stages = useStages(projectId).items;
  const { mayBookLate, ...saving } = useCostSaving({ projectId, isNew: !cost });
  const saver = useRecordSaver({ resource: COSTS.timesheet, schema: timesheetSchema, ...saving });
  // By worker, the rate that the form filled in by itself, which a remembered name may replace.
  const [suggestedRates] = useState(() => new Map());
  const [defaults] = useState(() => ({
    projectId,
    stageId: cost?.stageId ?? stageId,
    date: cost?.date ?? today(),
    workers: [rowOf({ ...cost, stageId: null })],
  }));

  async function save(crew) {
    const sheets = timesheetsOf(crew);
    if (cost) return [(await saver.edit(cost, sheets[0])) ?? cost];
    return saver.createAll(sheets, 'crew', crew);
  }

  const form = useForm({ schema: crewSchema, defaults, submit: async (crew) => onSaved(await save(crew)) });
  const { workers, date } = form.values;
  const setWorkers = (change) => form.set('workers', change(form.getValues().workers));
  const lastCrew = useLastCrew(projectId, cost ? null : date);
  const isBlank = workers.length === 1 && !workers[0].workerName;
  const taxPct = cost?.taxPct ?? company.employerTaxPct;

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
    mayBookLate,
    taxPct,
    costs: crewCost(workers, taxPct),
    lastCrew: !cost && isBlank && lastCrew?.workers.length > 0 ? lastCrew : null,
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
