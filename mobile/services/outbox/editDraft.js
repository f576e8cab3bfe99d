/**
 * The draft of an edit. Its `base` is the report as its author saw it, in the form that `storedFormOf` gives, and the
 * edit is the difference from that. Whatever they have not touched follows the report, however old the draft is.
 */
import isEqual from 'lodash/isEqual.js';
import { editBetween } from '../../../rules/index.js';
import { blankDraft, filledCosts } from './draft.js';
import { presentCrew } from './draftCrew.js';
import { allLines, changedLines, progressByStage } from './draftProgress.js';
import { fileIdsOf } from './kinds/index.js';

const VALUES = ['projectId', 'date', 'currency', 'notes', 'problem', 'weather'];
/** What tells a list's lines apart, and what can be changed in one. */
const LISTS = {
  progress: { key: 'stageId', fields: ['newPct'] },
  crew: { key: 'id', fields: ['workerName', 'stageId', 'hours', 'isAway'] },
  costs: { key: 'id', fields: ['stageId', 'description', 'amount', 'receiptId'] },
  photos: { key: 'id', fields: [] },
};

export const editDraftId = (reportId) => `edit-${reportId}`;

export function draftOfEdit(base) {
  const { id, projectId, date, currency, notes, problem, weather, progress, crew, costs, photos } =
    base.record;
  const draft = { ...blankDraft(editDraftId(id)), isDayPicked: true, progress: progressByStage(progress) };
  return { ...draft, base, projectId, date, currency, notes, problem, weather, crew, costs, photos };
}

export function isChanged(draft) {
  const { projectId, date, notes, problem, weather, photos } = draft;
  const progress = changedLines(draft).map(({ stageId, newPct }) => ({ stageId, newPct }));
  const own = {
    projectId,
    date,
    notes,
    problem,
    weather,
    progress,
    crew: presentCrew(draft),
    costs: filledCosts(draft),
    photos,
  };
  return editBetween(draft.base.record, own) !== null;
}

/** Gives `[seen, own]`, in which each of `fields` that holds no change of the author's is as in `latest`. */
function followFields([seen, own, latest], fields) {
  const isFree = (field) => isEqual(own[field], seen[field]) || isEqual(own[field], latest[field]);
  const followed = Object.fromEntries(fields.filter(isFree).map((field) => [field, latest[field]]));
  return [seen, own].map((each) => ({ ...each, ...followed }));
}

/** The same for the lines of a list. One that is locked can hold no change. */
function followLines(lists, { key, fields }, lockedKeys) {
  const isSame = (a, b) => (a && b ? fields.every((field) => isEqual(a[field], b[field])) : a === b);
  const keys = new Set([lists[2], lists[0], lists[1]].flat().map((line) => line[key]));
  const pairs = [...keys].map((value) => {
    const [seen, own, latest] = lists.map((lines) => lines.find((line) => line[key] === value));
    if (lockedKeys.includes(value) || isSame(own, seen) || isSame(own, latest)) return [latest, latest];
    return seen && own && latest ? followFields([seen, own, latest], fields) : [seen, own];
  });
  return [0, 1].map((side) => pairs.map((pair) => pair[side]).filter(Boolean));
}

const stageIdsOf = ({ progress, crew, costs }) =>
  [...progress, ...crew, ...costs].map(({ stageId }) => stageId);

/** The stages of the site that the report has left, whether its author or a colleague moved it. */
function stagesLeft(projectId, own, latest) {
  if (projectId !== latest.projectId) return stageIdsOf(latest);
  return projectId === own.projectId ? [] : stageIdsOf(own).filter((id) => !stageIdsOf(latest).includes(id));
}

/**
 * The draft laid over `latest`, the report as it is now. `locks` has the `lineIds` that can no longer be changed, and
 * `isPinned` when neither can the report's site and day.
 */
export function caughtUp(draft, latest, locks) {
  const { projectId, date, lat, lng, gpsAccuracyM } = latest.record;
  const reports = [draft.base.record, { ...draft, progress: allLines(draft) }, latest.record];
  const pinned = locks.isPinned && { projectId, date };
  const [seen, own] = followFields(reports, VALUES).map((each) => ({ ...each, ...pinned }));
  for (const [list, shape] of Object.entries(LISTS)) {
    const versions = reports.map((report) => report[list]);
    [seen[list], own[list]] = followLines(versions, shape, locks.lineIds);
  }

  const left = stagesLeft(own.projectId, reports[1], latest.record);
  const onThisSite = (line) => (left.includes(line.stageId) ? { ...line, stageId: null } : line);
  const queuedIds = fileIdsOf(latest);
  return {
    ...own,
    base: { ...latest, record: { ...seen, lat, lng, gpsAccuracyM } },
    progress: progressByStage(own.progress.filter(({ stageId }) => !left.includes(stageId))),
    crew: own.crew.map(onThisSite),
    costs: own.costs.map(onThisSite),
    // The app may have been killed between queueing an edit and clearing its draft.
    ownPhotoIds: draft.ownPhotoIds.filter((id) => !queuedIds.includes(id)),
  };
}
