/**
 * A draft's `crew`, which is a list of `{ id, workerName, stageId, hours }`. An unticked line `isAway`: it stays in
 * its place, to be ticked again, and is not sent. Stages are as `stagesAt` gives them for the report's day.
 */
import { fromUnits, HOUR_DECIMALS, HOURS_PER_DAY, LIMITS, toUnits } from '../../../rules/index.js';
import { changedLines } from './draftProgress.js';

export const HOURS_STEP = 0.5;

const plus = (hours, more) =>
  fromUnits(toUnits(hours, HOUR_DECIMALS) + toUnits(more, HOUR_DECIMALS), HOUR_DECIMALS);

export const presentCrew = ({ crew = [] }) =>
  crew.filter(({ isAway }) => !isAway).map(({ isAway: _, ...line }) => line);

/** The hours after a step, or null past either end. What could not be read starts again from a day. */
export function steppedHours(hours, by) {
  const next = Number.isFinite(hours) ? plus(hours, by) : HOURS_PER_DAY;
  return next > 0 && next <= LIMITS.hoursPerEntry ? next : null;
}

/** Where someone new most likely worked: with the others, or where there was progress, or on what is under way. */
export function likelyStageId(draft, stages) {
  const open = stages.filter(({ status }) => status === 'open');
  const unfinished = open.filter(({ startPct }) => startPct !== 100);
  const named = [...presentCrew(draft).reverse(), ...changedLines(draft)].map(({ stageId }) => stageId);
  const worked = named.find((stageId) => open.some(({ id }) => id === stageId));
  return worked ?? (unfinished.find(({ startPct }) => startPct > 0) ?? unfinished[0])?.id ?? null;
}

/** An earlier day's lines as this draft's. Those whose stage has been closed since go to the likely one. */
export function crewAgain(draft, earlier, { stages, newId }) {
  const isClosed = (stageId) =>
    stageId && stages && stages.find(({ id }) => id === stageId)?.status !== 'open';
  return earlier.slice(0, LIMITS.crewLinesPerReport).map(({ workerName, stageId, hours }) => ({
    id: newId(),
    workerName,
    stageId: isClosed(stageId) ? likelyStageId(draft, stages) : stageId,
    hours,
  }));
}

/** Gives about half of a line's hours, in whole steps, to a line of the same name on another stage. */
export function splitLine(crew, lineId, other) {
  return crew.flatMap((line) => {
    if (line.id !== lineId) return [line];
    const half = Math.floor(line.hours) / 2;
    return [
      { ...line, hours: plus(line.hours, -half) },
      { ...line, ...other, hours: half },
    ];
  });
}

export const canSplit = ({ hours }) => hours >= 2 * HOURS_STEP;
