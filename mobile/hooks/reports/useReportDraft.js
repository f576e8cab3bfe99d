/** The report form, new or edit: its draft, its errors, and what each control does. */
import isEqual from 'lodash/isEqual.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/context/errorText';
import { useFormat } from '@/context/format';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { recordError } from '@/services/crashLog';
import { showFirstError } from '@/services/firstError';
import { newId } from '@/services/ids';
import { hasContent, inCurrency, movedTo, readDraft } from '@/services/outbox/draft';
import {
  allLines,
  holdsProgress,
  progressByStage,
  progressOf,
  withPct,
} from '@/services/outbox/draftProgress';
import { useStagesWithQueued } from './reads';
import { useDraftPhotos } from './useDraftPhotos';
import { useReportQuestions } from './useReportQuestions';
import { seenThrough } from './useStoredDrafts';

const SECTION_KEYS = {
  projectId: 'report.chooseSite',
  date: 'terms.date',
  progress: 'terms.progress',
  crew: 'crew.whoWasHere',
  notes: 'report.notes',
  costs: 'report.costs',
};

const dayOf = (draft) => draft.date ?? today();

/**
 * `stored` comes from useStoredDrafts. `fixOn(day)` gives the position for a report of that day, if it is to have one.
 * `whenEmpty()` words the refusal of a report that says nothing, and `save(report, labels, base)` queues any other.
 */
export function useReportDraft({ stored: asStored, site, fixOn, whenEmpty, save }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const questions = useReportQuestions();
  const { user } = useSession();
  const { store } = useOutbox();
  const stored = seenThrough((each) => inCurrency(each, format.currency), asStored);
  const { draft, current } = stored;
  const before = draft.base?.record;
  const stages = useStagesWithQueued(site?.id, {
    date: dayOf(draft),
    createdAt: before?.createdAt,
    id: before?.id,
  });
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [isSubmitting, setSubmitting] = useState(false);
  const isSending = useRef(false);

  // The first entry fixes the site and the day, so a draft taken up tomorrow is still today's, and here.
  function change(update) {
    setFailure(null);
    return stored.change((now) => {
      const next = { ...now, ...(site && { projectId: site.id, siteName: site.name }), ...update(now) };
      return { ...next, date: hasContent(next) || next.isDayPicked ? dayOf(next) : null };
    });
  }
  function edit(field, update) {
    setErrors(({ [field]: _mended, ...others }) => others);
    return change(update);
  }
  const photos = useDraftPhotos({ ...stored, change });

  function clearMessages() {
    setErrors({});
    setFailure(null);
    photos.clearOutcome();
  }

  function labelsOf({ progress, crew, costs }) {
    const known = draft.base?.labels.stages ?? {};
    const stageLabel = (id) => {
      const stage = stages.items.find((each) => each.id === id);
      const fromPct = stage?.status === 'open' ? stage.startPct : null;
      return { name: (stage ?? known[id])?.name ?? null, fromPct: fromPct ?? known[id]?.fromPct ?? null };
    };
    const stageIds = [...progress, ...crew, ...costs].map(({ stageId }) => stageId).filter(Boolean);
    return {
      authorId: user.id,
      authorName: user.displayName,
      ...draft.base?.labels,
      siteName: site.name,
      stages: { ...known, ...Object.fromEntries(stageIds.map((id) => [id, stageLabel(id)])) },
    };
  }

  async function checkAndSave() {
    // The form says which photo was left out, and the next tap sends the report without it.
    if (!(await photos.settled())) return null;
    const now = current();
    const { report, errors: found } = readDraft(now, {
      id: before?.id ?? now.id,
      projectId: site?.id,
      date: dayOf(now),
      today: today(),
      currency: format.currency,
      progress: progressOf(now, stages.items),
      ...fixOn(dayOf(now)),
    });
    setErrors(found ?? {});
    if (found) {
      showFirstError();
      const section = SECTION_KEYS[Object.keys(found)[0].split('.')[0]] ?? 'report.title';
      return t('report.checkSection', { section: t(section) });
    }
    // Other programs may have stored a report that was empty to begin with.
    if (!hasContent(report) && (!before || hasContent(before))) return whenEmpty();
    if (!(await questions.maySave(report, { before, site, stages: stages.items }))) return null;

    photos.clearOutcome();
    // The draft takes the figures that were shown, so that none of its lines is left over as unsent.
    if (
      isEqual(current().progress, now.progress) &&
      !allLines(now).every((line) => holdsProgress(report, line))
    )
      await change(() => ({ progress: progressByStage(report.progress) }));
    await save(report, labelsOf(report), now.base);
    return null;
  }

  async function submit() {
    if (isSending.current) return;
    isSending.current = true;
    setSubmitting(true);
    const problem = await checkAndSave().catch((error) => {
      recordError(error, 'outbox');
      return t('report.notStored');
    });
    setFailure(problem);
    setSubmitting(false);
    isSending.current = false;
  }

  /** Asks, then throws the draft and its photos away for `next`. Resolves to whether it did. */
  async function discard(next) {
    if (!(await questions.mayDiscard())) return false;
    await photos.settled();
    const { ownPhotoIds } = current();
    clearMessages();
    await stored.replace(next);
    await store.files.remove(ownPhotoIds);
    return true;
  }

  /** Resolves to whether the report is now for `next`. */
  async function moveTo(next) {
    if (next.id === site?.id || !(await questions.mayMove(current(), next))) return false;
    clearMessages();
    await change((now) => movedTo(now, next));
    return true;
  }

  const changeProgress = (stage, how) =>
    edit(`progress.${stage.id}.newPct`, (now) => ({
      progress: withPct(now, stage, { ...how, day: dayOf(now), newId }),
    }));
  const changeCosts = (field, update) => edit(field, (now) => ({ costs: update(now.costs) }));
  const errorOf = (field) => errors[field] && errorText(errors[field]);

  return {
    draft,
    site,
    stages,
    /** The lines that the report will hold, by stage. */
    progress: progressByStage(progressOf(draft, stages.items)),
    photos,
    failure,
    isSubmitting,
    isUnsaved: stored.isUnsaved,
    errorOf,
    edit,
    clearMessages,
    submit,
    discard,
    moveTo,
    field: (name) => ({
      value: name === 'date' ? dayOf(draft) : draft[name],
      error: errorOf(name),
      onChange: (value) =>
        edit(name, () => ({ [name]: value, ...(name === 'date' && { isDayPicked: true }) })),
    }),
    setProgress: (stage, to) => changeProgress(stage, { to }),
    stepProgress: (stage, by) => changeProgress(stage, { by }),
    addCost: () =>
      changeCosts('costs', (lines) => [
        ...lines,
        { id: newId(), stageId: null, description: '', amount: null, receiptId: null },
      ]),
    async removeCost({ id, receiptId }) {
      await changeCosts('costs', (lines) => lines.filter((line) => line.id !== id));
      if (receiptId) await photos.remove({ id: receiptId });
    },
    costField: (line, name) => ({
      value: line[name],
      error: errorOf(`costs.${line.id}.${name}`),
      onChange: (value) =>
        changeCosts(`costs.${line.id}.${name}`, (lines) =>
          lines.map((each) => (each.id === line.id ? { ...each, [name]: value } : each)),
        ),
    }),
  };
}
