/**
 * A report while it is being written, as pure functions. It belongs to one site. Its figures are as their fields hand
 * them over, so they may be blank or unreadable. draftProgress.js explains `progress`, draftCrew.js `crew`, and
 * editDraft.js `base`.
 */
import { reportSchema, validate } from '../../../rules/index.js';
import { presentCrew } from './draftCrew.js';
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
  problem: false,
  weather: null,
  progress: {},
  crew: [],
  costs: [],
  // What the amounts were typed in, and by line those typed in a currency that the company has since left.
  currency: null,
  formerAmounts: {},
  photos: [],
  // The photos and receipts whose files belong to this draft, and go with it.
  ownPhotoIds: [],
  isPickerOpen: false,
  // The cost line whose receipt the picker was opened for.
  receiptFor: null,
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
  costs.filter(
    ({ description, amount, receiptId }) => description.trim() !== '' || amount !== null || receiptId,
  );

/** Whether a draft, or a report, says anything. */
export function hasContent(draft) {
  const { notes, problem, weather, photos } = draft;
  const lists = [photos, changedLines(draft), presentCrew(draft), filledCosts(draft)];
  return Boolean(notes.trim() || problem || weather) || lists.some((lines) => lines.length > 0);
}

const blankLists = { progress: [], crew: [], costs: [] };

/** Stages belong to a site, so nothing that names one comes along. An edit that is moved back gets its own again. */
export function movedTo(draft, site) {
  const home = draft.base?.record.projectId === site.id ? draft.base.record : blankLists;
  const withStages = (list) =>
    draft[list].map((line) => ({
      ...line,
      stageId: home[list].find(({ id }) => id === line.id)?.stageId ?? null,
    }));
  return {
    projectId: site.id,
    siteName: site.name,
    progress: progressByStage(home.progress),
    crew: withStages('crew'),
    costs: withStages('costs'),
  };
}

/** What is left of a draft once it is `submitted`: here, in another tab, or just before the app was killed. */
export function leftAfter(draft, submitted, newId) {
  const { crew = [], costs, photos } = submitted;
  const sentIds = new Set([...crew, ...costs, ...photos].flatMap(({ id, receiptId }) => [id, receiptId]));
  const unsentProgress = changedLines(draft).filter((line) => !holdsProgress(submitted, line));
  return {
    ...draft,
    id: newId(),
    notes: draft.notes.trim() === submitted.notes ? '' : draft.notes,
    problem: draft.problem && !submitted.problem,
    weather: draft.weather === submitted.weather ? null : draft.weather,
    progress: progressByStage(unsentProgress.map((line) => ({ ...line, id: newId() }))),
    crew: presentCrew(draft).filter(({ id }) => !sentIds.has(id)),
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
  const { notes, problem, weather, photos } = draft;
  const [crew, costs] = [presentCrew(draft), filledCosts(draft)];
  const { value, errors } = validate(
    reportSchema,
    { ...given, notes, problem, weather, crew, costs, photos },
    { today },
  );
  if (!errors) return { report: value };

  const keys = {
    progress: given.progress.map(({ stageId }) => stageId),
    crew: crew.map(({ id }) => id),
    costs: costs.map(({ id }) => id),
  };
  const placeOf = (field) =>
    field.replace(/^(progress|crew|costs)\[(\d+)]/, (_, list, index) => `${list}.${keys[list][index]}`);
  return { errors: Object.fromEntries(errors.map((error) => [placeOf(error.field), error])) };
}
