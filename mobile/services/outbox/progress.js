/**
 * Where the stages will stand once the outbox is empty, by the order that the server keeps. A stage's history is an
 * unbroken run of its entries, `{ entries, hasEarlier, hasLater }`, as `GET /progress` answers it.
 */
import { compareProgress, entriesAround } from '../../../rules/index.js';
import { isUnsent } from './items.js';
import { isAheadOf } from './views.js';

const pctIn = (report, stage) => report?.progress.find(({ stageId }) => stageId === stage.id)?.newPct;

const isBefore = ({ entries, hasEarlier }, entry) =>
  hasEarlier && !(entry && entries.length > 0 && compareProgress(entry, entries[0]) >= 0);

const isAfter = ({ entries, hasLater }, entry) => hasLater && compareProgress(entry, entries.at(-1)) > 0;

/** What its author did not touch stays as the server has it, since a colleague may have corrected it. */
function entryAfter({ intent, record, original }, stage, history) {
  if (intent === 'delete' || record.projectId !== stage.projectId) return null;
  const stored = history.entries.find(({ id }) => id === record.id);
  const isTouched = pctIn(record, stage) !== pctIn(original, stage);
  const isOutside = !stored && original && (isBefore(history, original) || isAfter(history, original));
  const newPct = isTouched || isOutside ? pctIn(record, stage) : stored?.newPct;
  const date = stored && record.date === original?.date ? stored.date : record.date;
  return newPct === undefined
    ? null
    : { id: record.id, date, createdAt: (stored ?? record).createdAt, newPct };
}

function standingAt(place, stage, history, items) {
  const ids = new Set(items.map(({ record }) => record.id));
  const entries = [
    ...history.entries.filter(({ id }) => !ids.has(id)),
    ...items.map((item) => entryAfter(item, stage, history)).filter(Boolean),
  ];
  const { earlier, later } = entriesAround(entries, place);
  const last = earlier.at(-1);
  return { startPct: isBefore(history, last) ? null : (last?.newPct ?? 0), later };
}

/** The stage itself knows its last entry, though not whose report that is: it may be the one being changed. */
function historyFromStage({ progressPct, progressDate }, isReportChanged) {
  const last = { id: '', date: progressDate, createdAt: '', newPct: progressPct };
  return { entries: progressDate && !isReportChanged ? [last] : [], hasEarlier: Boolean(progressDate) };
}

/** A history that was read before the stage is out of date if they differ. One around an old day ends early anyway. */
function isCurrent(history, read, stage, stagesRead) {
  const { newPct, date } = history.entries.at(-1);
  const isAsStage = newPct === stage.progressPct && date === stage.progressDate;
  return isAsStage || history.hasLater || read.dataUpdatedAt >= stagesRead.dataUpdatedAt;
}

/**
 * `stages` and each of `histories` are reads, as `{ data, dataUpdatedAt }`; the first history that reaches `place`
 * (see `entriesAround`) is used. Each open stage gains `startPct`, which is null if none does, the `later` entries,
 * and `isQueued` when unsent work moves its figure.
 */
export function stagesAt(place, { stages, histories, items }) {
  const projectId = stages.data[0]?.projectId;
  const work = items.filter(
    ({ kind, state, record, original }) =>
      kind === 'report' && state !== 'refused' && [record.projectId, original?.projectId].includes(projectId),
  );
  const aheadOf = (read) => work.filter((item) => isAheadOf(item, read.dataUpdatedAt));
  const sources = histories
    .filter(({ data }) => data)
    .map((read) => ({ read, byStage: new Map(read.data.stages.map((each) => [each.stageId, each])) }));
  const isReportChanged = Boolean(place.id) || aheadOf(stages).some(({ original }) => original);

  function standingOf(stage, history, read) {
    const ahead = aheadOf(read);
    const standing = standingAt(place, stage, history, ahead);
    const sent = ahead.filter((item) => !isUnsent(item));
    return { ...standing, isQueued: standing.startPct !== standingAt(place, stage, history, sent).startPct };
  }

  return stages.data.map((stage) => {
    if (stage.status === 'finalized') return { ...stage, startPct: stage.progressPct, later: [] };
    const standings = sources.flatMap(({ read, byStage }) => {
      const history = byStage.get(stage.id);
      return history && isCurrent(history, read, stage, stages) ? [standingOf(stage, history, read)] : [];
    });
    if (standings.length === 0)
      standings.push(standingOf(stage, historyFromStage(stage, isReportChanged), stages));
    const standing = standings.find(({ startPct }) => startPct !== null) ?? standings[0];
    return { ...stage, ...standing, progressPct: standing.startPct ?? stage.progressPct };
  });
}
