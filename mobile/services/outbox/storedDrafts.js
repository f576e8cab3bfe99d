/** Reads the drafts on the device, bringing those of an earlier format up to date. A later format is left alone. */
import { blankDraft, DRAFT_FORMAT } from './draft.js';
import { allLines, progressByStage } from './draftProgress.js';
import { completed } from './kinds/report.js';

/** A format 1 draft kept, out of sight, the progress typed for other sites. Each of those gets a draft of its own. */
function fromFormat1({ base, ...draft }) {
  const upgraded = { ...draft, format: DRAFT_FORMAT };
  if (!draft.progress) return [upgraded];

  const lines = allLines(draft);
  const progressAt = (siteId) =>
    progressByStage(
      lines.filter(({ projectId }) => projectId === siteId).map(({ projectId, ...line }) => line),
    );
  const own = { ...blankDraft(draft.id), ...upgraded, progress: progressAt(draft.projectId) };
  if (base) return [{ ...own, base: { kind: 'report', record: base.report, labels: base.labels } }];

  const { date, isDayPicked, changedAt } = draft;
  // A line's id serves as the new draft's, so that an upgrade cut short makes no second one.
  const idsBySite = new Map(lines.map(({ projectId, id }) => [projectId, id]));
  idsBySite.delete(draft.projectId);
  const others = [...idsBySite].map(([projectId, id]) => ({
    ...blankDraft(id),
    projectId,
    date,
    isDayPicked,
    progress: progressAt(projectId),
    isTouched: true,
    changedAt: changedAt - 1,
  }));
  return [...others, own];
}

/** A draft that was begun before reports had a crew, a problem and receipts has none of them. */
function withEveryField(draft) {
  if (!draft.progress) return draft;
  const base = draft.base && { base: { ...draft.base, record: completed(draft.base.record) } };
  return { ...completed(draft), ...base };
}

export async function readDrafts(store, onError) {
  const stored = await store.drafts.all();
  const upgraded = stored.filter(({ format }) => format === 1).flatMap(fromFormat1);
  try {
    for (const draft of upgraded)
      await store.drafts.update(draft.id, (now) => (now?.format === DRAFT_FORMAT ? now : draft));
  } catch (error) {
    // On a full disk they still open, and are upgraded again at the next start.
    onError(error);
  }
  const drafts = [...upgraded, ...stored.filter(({ format }) => format === DRAFT_FORMAT)];
  return [...new Map(drafts.map((draft) => [draft.id, withEveryField(draft)])).values()];
}
