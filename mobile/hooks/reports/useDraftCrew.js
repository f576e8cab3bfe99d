/** Who was here, in the report form. Nothing goes into the draft but by a tap. */
import uniqBy from 'lodash/uniqBy.js';
import { dayTotals, HOURS_PER_DAY, LIMITS, searchKey } from '#rules';
import { newId } from '@/services/ids';
import { crewAgain, likelyStageId, presentCrew, splitLine, steppedHours } from '@/services/outbox/draftCrew';
import { lastCrewOf } from '@/services/outbox/siteHours';
import { useCrewList, useKnownHours } from '../crew/reads';

const isNamed = (name) => (line) => searchKey(line.workerName) === searchKey(name);

/** `form` comes from useNewReport or useReportEdit. */
export function useDraftCrew({ draft, site, stages, field, edit }) {
  const date = field('date').value;
  const reportId = draft.base?.record.id ?? draft.id;
  const known = useKnownHours(site?.id).filter((line) => line.reportId !== reportId);
  const listed = useCrewList().items.map(({ name }) => name);
  const last = lastCrewOf(known, { projectId: site?.id, date });
  const present = presentCrew(draft);
  const days = () =>
    dayTotals(
      present.filter(({ hours }) => Number.isFinite(hours)),
      known.filter((line) => line.date === date),
    );

  const changeCrew = (update, mended = 'crew') => edit(mended, (now) => ({ crew: update(now.crew, now) }));
  const changeLine = ({ id }, update) =>
    changeCrew((crew) => crew.map((line) => (line.id === id ? update(line) : line)), `crew.${id}.hours`);

  function add(crew, now, workerName) {
    if (crew.length >= LIMITS.crewLinesPerReport) return crew;
    return [
      ...crew,
      { id: newId(), workerName, stageId: likelyStageId(now, stages.items), hours: HOURS_PER_DAY },
    ];
  }
  const ticked = ({ isAway: _, ...line }, isHere) => (isHere ? line : { ...line, isAway: true });

  return {
    lines: draft.crew,
    last,
    names: uniqBy([...listed, ...[...known, ...draft.crew].map(({ workerName }) => workerName)], searchKey),
    isFull: draft.crew.length >= LIMITS.crewLinesPerReport,
    isHere: (name) => present.some(isNamed(name)),
    /** `{ booked, total }` for a name's day, on its first line. */
    dayOf: (line) =>
      present.find(isNamed(line.workerName))?.id === line.id && days().find(isNamed(line.workerName)),

    // A glove often taps twice.
    bringLast: () =>
      changeCrew((crew, now) =>
        crew.length > 0 ? crew : crewAgain(now, last, { stages: stages.data, newId }),
      ),
    setHere: (name, isHere) =>
      changeCrew((crew, now) =>
        crew.some(isNamed(name))
          ? crew.map((line) => (isNamed(name)(line) ? ticked(line, isHere) : line))
          : add(crew, now, name),
      ),
    tick: (line, isHere) => changeLine(line, (now) => ticked(now, isHere)),
    set: (line, values) => changeLine(line, (now) => ({ ...now, ...values })),
    step: (line, by) =>
      changeLine(line, (now) => ({ ...now, hours: steppedHours(now.hours, by) ?? now.hours })),
    split: ({ id }, stageId) => changeCrew((crew) => splitLine(crew, id, { id: newId(), stageId })),
    putAllOn: (stageId) => changeCrew((crew) => crew.map((line) => ({ ...line, stageId }))),
  };
}
