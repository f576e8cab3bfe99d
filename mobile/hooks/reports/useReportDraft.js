/** The report form, for a new report and for an edit: what it shows, and what each control does. */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/context/errorText';
import { useFormat } from '@/context/format';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { today } from '@/services/clock';
import { recordError } from '@/services/crashLog';
import { confirm } from '@/services/device/confirm';
import { newId } from '@/services/ids';
import { hasContent, holdsProgress, inCurrency, readDraft } from '@/services/outbox/draft';
import { useStagesWithQueued } from './reads';
import { useDraftPhotos } from './useDraftPhotos';

const SECTION_KEYS = {
  projectId: 'report.chooseSite',
  date: 'terms.date',
  progress: 'terms.progress',
  notes: 'report.notes',
  costs: 'report.costs',
};

/** `stored` comes from useStoredDraft. `save(report, labels)` queues it, or resolves to a refusal's text. */
export function useReportDraft({ stored, site, fix, save }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { user } = useSession();
  const { store } = useOutbox();
  const draft = inCurrency(stored.draft, format.currency);
  const current = () => inCurrency(stored.current(), format.currency);
  const stages = useStagesWithQueued(site?.id);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const [isSubmitting, setSubmitting] = useState(false);
  const isSending = useRef(false);

  // The first entry fixes the site and the day, so a draft taken up tomorrow is still today's, and here.
  function change(update) {
    setFailure(null);
    return stored.change(() => {
      const now = current();
      const next = { ...now, projectId: site?.id ?? now.projectId, ...update(now) };
      return { ...next, date: hasContent(next) || next.isDayPicked ? (next.date ?? today()) : null };
    });
  }
  function edit(field, update) {
    setErrors(({ [field]: _mended, ...others }) => others);
    return change(update);
  }
  const photos = useDraftPhotos({ ...stored, change });

  const stageOf = (stageId) => stages.items.find(({ id }) => id === stageId);
  const baseStages = draft.base?.labels.stages ?? {};
  const startPctOf = (stageId) => baseStages[stageId]?.fromPct ?? stageOf(stageId)?.progressPct;

  function changeProgress(stageId, pctAfter) {
    const startPct = startPctOf(stageId);
    edit(`progress.${stageId}.newPct`, ({ progress }) => {
      const { [stageId]: line, ...others } = progress;
      const newPct = pctAfter(Number.isFinite(line?.newPct) ? line.newPct : startPct);
      const changed = { ...progress, [stageId]: { id: line?.id ?? newId(), projectId: site.id, newPct } };
      return { progress: newPct === startPct ? others : changed };
    });
  }

  /** A report for an earlier day may well hold a lower figure, so only a lowering of today's standing asks. */
  function mayLower({ progress, date }) {
    const lines = progress
      .map((line) => ({ ...line, stage: stageOf(line.stageId) }))
      .filter(({ stage, newPct }) => stage?.status === 'open' && newPct < stage.progressPct)
      .filter((line) => date >= (line.stage.progressDate ?? date) && !holdsProgress(draft.base?.report, line))
      .map(
        ({ stage, newPct }) =>
          `${stage.name}: ${format.percent(stage.progressPct)} → ${format.percent(newPct)}`,
      );
    return (
      lines.length === 0 ||
      confirm({
        title: t('report.lowerTitle'),
        message: lines.join('\n'),
        confirmLabel: t('report.lowerConfirm'),
      })
    );
  }

  function labelsOf({ progress, costs }) {
    const stageLabel = (id) => ({
      name: (stageOf(id) ?? baseStages[id])?.name ?? null,
      fromPct: startPctOf(id) ?? null,
    });
    const stageIds = [...progress, ...costs].map(({ stageId }) => stageId).filter(Boolean);
    return {
      authorId: user.id,
      authorName: user.displayName,
      ...draft.base?.labels,
      siteName: site.name,
      stages: { ...baseStages, ...Object.fromEntries(stageIds.map((id) => [id, stageLabel(id)])) },
    };
  }

  async function checkAndSave() {
    await photos.settled();
    const now = current();
    const { report, errors: found } = readDraft(now, {
      id: now.base?.report.id ?? now.id,
      projectId: site?.id,
      date: now.date ?? today(),
      today: today(),
      currency: format.currency,
      ...fix,
    });
    setErrors(found ?? {});
    // The field at fault may be far out of view.
    if (found)
      return t('report.checkSection', {
        section: t(SECTION_KEYS[Object.keys(found)[0].split('.')[0]] ?? 'report.title'),
      });
    if (!(await mayLower(report))) return null;
    photos.clearOutcome();
    return save(report, labelsOf(report));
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
    const question = { title: t('common.discardTitle'), confirmLabel: t('common.discard'), danger: true };
    if (!(await confirm({ ...question, cancelLabel: t('common.keepEditing') }))) return false;
    const { ownPhotoIds } = current();
    setErrors({});
    setFailure(null);
    await stored.replace(next);
    await store.photos.remove(ownPhotoIds);
    return true;
  }

  const changeCosts = (field, update) => edit(field, (now) => ({ costs: update(now.costs) }));
  const errorOf = (field) => errors[field] && errorText(errors[field]);

  return {
    ...{ draft, site, stages, photos, failure, isSubmitting, startPctOf, errorOf, submit, discard },
    isUnsaved: stored.isUnsaved,
    field: (name) => ({
      value: name === 'date' ? (draft.date ?? today()) : draft[name],
      error: errorOf(name),
      onChange: (value) =>
        edit(name, () => ({ [name]: value, ...(name === 'date' && { isDayPicked: true }) })),
    }),
    chooseSite: (projectId) =>
      edit('projectId', (now) => ({
        projectId,
        costs: projectId === site?.id ? now.costs : now.costs.map((line) => ({ ...line, stageId: null })),
      })),
    setProgress: (stageId, pct) => changeProgress(stageId, () => pct),
    stepProgress: (stageId, by) => changeProgress(stageId, (pct) => Math.min(Math.max(pct + by, 0), 100)),
    addCost: () =>
      changeCosts('costs', (lines) => [
        ...lines,
        { id: newId(), stageId: null, description: '', amount: null },
      ]),
    removeCost: (id) => changeCosts('costs', (lines) => lines.filter((line) => line.id !== id)),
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
