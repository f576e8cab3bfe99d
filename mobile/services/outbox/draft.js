/**
 * A report while it is being written, as pure functions. It belongs to one site. Its figures are as their fields hand
 * them over, so they may be blank or unreadable. draftProgress.js explains `progress`, and editDraft.js `base`.
 */
import { reportSchema, validate } from '../../../rules/index.js';
import { changedLines, holdsProgress, progressByStage } from './draftProgress.js';

export const DRAFT_FORMAT = 2;

export const blankDraft = (id) => ({
  format: DRAFT_FORMAT,
  id,
  projectId: null,
  // The site may be gone by the time the draft is taken up again.
  siteName: null,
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

export const filledCosts = ({ costs }) =>
  costs.filter(({ description, amount }) => description.trim() !== '' || amount !== null);

/** Whether a draft, or a report, says anything. */
export function hasContent(draft) {
  const { notes, weather, photos } = draft;
  return Boolean(
    notes.trim() || weather || photos.length || changedLines(draft).length || filledCosts(draft).length,
  );
}

/** Stages belong to a site, so nothing that names one comes along. An edit that is moved back gets its own again. */
export function movedTo(draft, site) {
  const home = draft.base?.record.projectId === site.id ? draft.base.record : { progress: [], costs: [] };
  const stageOf = (line) => home.costs.find(({ id }) => id === line.id)?.stageId ?? null;
  return {
    projectId: site.id,
    siteName: site.name,
    progress: progressByStage(home.progress),
    costs: draft.costs.map((line) => ({ ...line, stageId: stageOf(line) })),
  };
}

/** What is left of a draft once it is `submitted`: here, in another tab, or just before the app was killed. */
export function leftAfter(draft, submitted, newId) {
  const sentIds = new Set([...submitted.costs, ...submitted.photos].map(({ id }) => id));
  const unsentProgress = changedLines(draft).filter((line) => !holdsProgress(submitted, line));
  return {
    ...draft,
    id: newId(),
    notes: draft.notes.trim() === submitted.notes ? '' : draft.notes,
    weather: draft.weather === submitted.weather ? null : draft.weather,
    progress: progressByStage(unsentProgress.map((line) => ({ ...line, id: newId() }))),
    costs: draft.costs.filter(({ id }) => !sentIds.has(id)),
    photos: draft.photos.filter(({ id }) => !sentIds.has(id)),
    ownPhotoIds: draft.ownPhotoIds.filter((id) => !sentIds.has(id)),
  };
}

/**
 * The draft as a report: `{ report }`, or `{ errors }` by field. `given` holds the fields that the draft alone can't
 * tell, `progress` among them. A line's field is named by its stage or by its own id, as `progress.<stageId>.newPct`
 * and `costs.<id>.amount`, so that an error stays with its line.
 */
export function readDraft(draft, { today, ...given }) {
  const { notes, weather, photos } = draft;
  const costs = filledCosts(draft);
  const { value, errors } = validate(reportSchema, { ...given, notes, weather, costs, photos }, { today });
  if (!errors) return { report: value };

  const keys = { progress: given.progress.map(({ stageId }) => stageId), costs: costs.map(({ id }) => id) };
  const placeOf = (field) =>
    field.replace(/^(progress|costs)\[(\d+)]/, (_, list, index) => `${list}.${keys[list][index]}`);
  return { errors: Object.fromEntries(errors.map((error) => [placeOf(error.field), error])) };
}
