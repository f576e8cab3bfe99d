/**
 * A report while it is being written, as pure functions. Its figures are as their fields hand them over, so they
 * may be blank or unreadable. `progress` is `{ [stageId]: { id, projectId, newPct } }`, for changed stages only.
 */
import { reportSchema, validate } from '../../../rules/index.js';
import { FORMAT } from './items.js';

export const blankDraft = (id) => ({
  format: FORMAT,
  id,
  projectId: null,
  date: null,
  isDayPicked: false,
  notes: '',
  weather: null,
  progress: {},
  costs: [],
  // What the amounts were typed in, and by line those typed in a currency that the company has since left.
  currency: null,
  formerAmounts: {},
  photos: [],
  // The photos whose files belong to this draft, and go with it.
  ownPhotoIds: [],
  isPickerOpen: false,
  isTouched: false,
});

export const editDraftId = (reportId) => `edit-${reportId}`;

/** `base` is what `storedFormOf` gives. */
export function draftOfEdit(base) {
  const { id, projectId, date, currency, notes, weather, progress, costs, photos } = base.report;
  return {
    ...blankDraft(editDraftId(id)),
    isDayPicked: true,
    ...{ base, projectId, date, currency, notes, weather, costs, photos },
    progress: Object.fromEntries(progress.map(({ stageId, ...line }) => [stageId, { ...line, projectId }])),
  };
}

/** An amount is never relabelled: after a change of currency each must be typed again. */
export function inCurrency(draft, currency) {
  if (draft.currency === currency) return draft;
  const former = draft.costs
    .filter(({ amount }) => typeof amount === 'string')
    .map(({ id, amount }) => [id, { amount, currency: draft.currency }]);
  return {
    ...draft,
    currency,
    costs: draft.costs.map((line) => ({ ...line, amount: null })),
    formerAmounts: { ...draft.formerAmounts, ...Object.fromEntries(former) },
  };
}

const isFilledIn = ({ description, amount }) => description.trim() !== '' || amount !== null;

/** Whether a draft, or a report, says anything. */
export const hasContent = ({ notes, weather, progress, costs, photos }) =>
  Boolean(notes.trim() || weather || photos.length || Object.keys(progress).length || costs.some(isFilledIn));

export const holdsProgress = (report, { stageId, newPct }) =>
  Boolean(report?.progress.some((line) => line.stageId === stageId && line.newPct === newPct));

/** What is left of a draft once it is `submitted`: here, in another tab, or just before the app was killed. */
export function leftAfter(draft, submitted, newId) {
  const sentIds = new Set([...submitted.costs, ...submitted.photos].map(({ id }) => id));
  const unsentProgress = Object.entries(draft.progress).filter(
    ([stageId, line]) =>
      line.projectId === draft.projectId && !holdsProgress(submitted, { ...line, stageId }),
  );
  return {
    ...draft,
    id: newId(),
    notes: draft.notes.trim() === submitted.notes ? '' : draft.notes,
    weather: draft.weather === submitted.weather ? null : draft.weather,
    progress: Object.fromEntries(
      unsentProgress.map(([stageId, line]) => [stageId, { ...line, id: newId() }]),
    ),
    costs: draft.costs.filter(({ id }) => !sentIds.has(id)),
    photos: draft.photos.filter(({ id }) => !sentIds.has(id)),
    ownPhotoIds: draft.ownPhotoIds.filter((id) => !sentIds.has(id)),
  };
}

/**
 * The draft as a report: `{ report }`, or `{ errors }` by field. A line's field is named by its stage or by its
 * own id, as `progress.<stageId>.newPct` and `costs.<id>.amount`, so that an error stays with its line.
 */
export function readDraft(draft, { today, ...heading }) {
  const { notes, weather, photos } = draft;
  const progress = Object.entries(draft.progress)
    .filter(([, line]) => line.projectId === heading.projectId)
    .map(([stageId, { id, newPct }]) => ({ id, stageId, newPct }));
  const costs = draft.costs.filter(isFilledIn);

  const body = { ...heading, notes, weather, progress, costs, photos };
  const { value, errors } = validate(reportSchema, body, { today });
  if (errors) {
    const lineKeys = { progress: progress.map(({ stageId }) => stageId), costs: costs.map(({ id }) => id) };
    const placeOf = (field) =>
      field.replace(/^(progress|costs)\[(\d+)]/, (_, list, index) => `${list}.${lineKeys[list][index]}`);
    return { errors: Object.fromEntries(errors.map((error) => [placeOf(error.field), error])) };
  }
  // The lines keep the order of their keys, because an edit is told from no edit by comparing text.
  const tidyCosts = costs.map((line, index) => ({ ...line, ...value.costs[index] }));
  return { report: { ...value, progress, photos, costs: tidyCosts } };
}
