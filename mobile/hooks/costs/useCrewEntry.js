/** The timesheet form: a day's crew, saved all or nothing, or an edit of the one timesheet in `cost`, or of a queued `item`. */
import { useState } from 'react';
import { crewCost, crewSchema, searchKey, TIMESHEET, timesheetsOf } from '#rules';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { newId } from '@/services/ids';
import { useCrewList } from '../crew/reads';
import { useStages } from '../reads';
import { useForm } from '../useForm';
import { useLastCrew } from './reads';
import { useQueuedSaver } from './useQueuedSaver';

/** A worker has one of the two rates, and `rateField` says which. */
const rateOf = ({ hourlyRate = null, dayRate = null }) =>
  dayRate
    ? { rateField: 'dayRate', hourlyRate: null, dayRate }
    : { rateField: 'hourlyRate', hourlyRate, dayRate };

const rowOf = ({ id = newId(), workerName = '', hours = null, stageId = null, ...rate }) => ({
  id,
  workerName,
  hours,
  ...rateOf(rate),
  stageId,
});

/** Hours from a report may have no stage. */
const crewLineSchema = crewSchema.shape({ stageId: TIMESHEET.sent.stageId.rule });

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
  const listed = useCrewList().items;
  const isFromReport = Boolean(cost?.reportId);
  const saver = useQueuedSaver({ kind: isOne ? 'timesheet' : 'crewSheet', stored: cost, item });
  const taxPct = cost?.taxPct ?? item?.labels.taxPct ?? company.employerTaxPct;
  // By worker, the rate that the form filled in by itself, which a remembered name may replace.
  const [suggestedRates] = useState(() => new Map());
  const [defaults] = useState(() => startOf(previous ?? { projectId, stageId }, record));

  async function submit(crew) {
    const withNewIds = { ...crew, workers: crew.workers.map((worker) => ({ ...worker, id: newId() })) };
    const [{ hourlyRate, ...sheet }] = timesheetsOf(crew);
    const one = { ...sheet, ...(hourlyRate && { hourlyRate }) };
    onSaved(await saver.save(isOne ? one : withNewIds, { labels: { taxPct } }));
  }

  const schema = isFromReport ? crewLineSchema : crewSchema;
  const form = Object.assign(useForm({ schema, defaults, submit }), { abandon: saver.abandon });
  const { workers, date } = form.values;
  const setWorkers = (change) => form.set('workers', change(form.getValues().workers));
  const lastCrew = useLastCrew(projectId, record ? null : date);
  const isBlank = workers.length === 1 && !workers[0].workerName;

  /** The crew list's rate goes before that of an `earlier` timesheet. */
  function rateFor(name, earlier) {
    const member = listed.find((each) => searchKey(each.name) === searchKey(name));
    return rateOf(member?.hourlyRate || member?.dayRate ? member : earlier);
  }

  /** A stage that is already chosen stands for the whole crew. Otherwise each goes where they were, if it is open. */
  function repeatLastCrew() {
    const chosenId = form.getValues().stageId;
    const isOpen = (id) => stages.some((stage) => stage.id === id && stage.status === 'open');
    const rows = lastCrew.workers.map((worker) =>
      rowOf({
        ...worker,
        ...rateFor(worker.workerName, worker),
        stageId: !chosenId && isOpen(worker.stageId) ? worker.stageId : null,
      }),
    );
    for (const row of rows) suggestedRates.set(row.id, row[row.rateField]);
    form.set('stageId', chosenId ?? lastCrew.stageId);
    setWorkers(() => rows);
  }

  return {
    form,
    listed,
    isOne,
    isFromReport,
    isEdit: Boolean(record),
    mayBookLate: saver.mayBookLate,
    taxPct,
    costs: crewCost(workers, taxPct),
    lastCrew: !record && isBlank && stages.length > 0 && lastCrew?.workers.length > 0 ? lastCrew : null,
    repeatLastCrew,
    chooseStage(id) {
      if (id === form.getValues().stageId) return;
      form.set('stageId', id);
      setWorkers((now) => now.map((worker) => ({ ...worker, stageId: null })));
    },
    suggestRate(index, picked) {
      const worker = form.getValues().workers[index];
      const shown = worker[worker.rateField];
      if (shown !== null && shown !== suggestedRates.get(worker.id)) return;
      const rate = rateFor(picked.name, picked);
      suggestedRates.set(worker.id, rate[rate.rateField]);
      setWorkers((now) => now.map((each) => (each.id === worker.id ? { ...each, ...rate } : each)));
    },
    addWorker: () => setWorkers((now) => [...now, rowOf({ hours: now.at(-1).hours })]),
    removeWorker: (id) => setWorkers((now) => now.filter((worker) => worker.id !== id)),
  };
}
