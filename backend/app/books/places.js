/** Where in the books a change falls. */
import { PROJECT, STAGE } from '#rules';

/** `{ row, projectId, stageId, date, isOpening }` for the row before the change and for the row after it, where there is one. */
function findPlaces({ kind, stage, before, after }) {
  return [before, after].filter(Boolean).map((row) => ({
    row,
    projectId: kind === PROJECT ? row.id : (stage ?? row).projectId,
    stageId: kind === STAGE ? row.id : row.stageId,
    date: kind.countsOn?.(row) ?? row.date,
    isOpening: row.isOpening,
  }));
}

/** Every part of the books asks, so a change keeps the answer. */
export const placesOf = (change) => (change.places ??= findPlaces(change));

/** Whether a change edits this column of a row that stays. */
export const edits = ({ before, after }, column) =>
  Boolean(before && after) && before[column] !== after[column];
