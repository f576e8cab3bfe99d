/** Unsent work in the shape of the server's answers, so that a screen shows a report the same before and after. */
import { compareProgress } from '../../../rules/index.js';
import { withEdits } from './edits.js';
import { holdsFile, isUnsent } from './items.js';
import { completed, report as reportKind } from './kinds/report.js';

const NO_STAGE = { name: null, fromPct: null };

/** Whether the server's copy holds all that it has answered this item, so that only the unsent edits are missing. */
const isCaughtUp = (stored, item) =>
  item.isStored && isUnsent(item) && stored?.id === item.record.id && stored.revision >= item.revision;

/**
 * An item's report as the server would answer it. Given the server's copy, `stored`, it is that with the unsent edits
 * laid over it, so a colleague's corrections show.
 */
export function reportOfItem(item, stored) {
  const { record, revision, labels, notices } = item;
  const own = { ...record, revision, notices, authorId: labels.authorId, authorName: labels.authorName };
  const report = completed(isCaughtUp(stored, item) ? withEdits(stored, item.requests) : own);

  const storedLines = ['progress', 'crew', 'costs'].flatMap((list) => stored?.[list] ?? []);
  function withStage(line) {
    const label = labels.stages[line.stageId] ?? NO_STAGE;
    const { stageName = label.name, stageStatus } =
      storedLines.find(({ stageId }) => stageId === line.stageId) ?? {};
    return { ...line, stageName, stageStatus };
  }
  return {
    ...report,
    progress: report.progress.map((line) => ({
      fromPct: labels.stages[line.stageId]?.fromPct ?? null,
      ...withStage(line),
    })),
    crew: report.crew.map(withStage),
    // A receipt or a photo with no state is looked for on this device.
    costs: report.costs.map(({ receipt, ...line }) =>
      withStage(receipt && !holdsFile(item, line.receiptId) ? { ...line, receipt } : line),
    ),
    photos: report.photos.map(({ uploadState, ...photo }) =>
      uploadState && !holdsFile(item, photo.id) ? { ...photo, uploadState } : photo,
    ),
  };
}

/** The reverse: a report, from the server or from `reportOfItem`, as the outbox takes it for a change. */
export const storedFormOf = (shown, siteName) => ({
  kind: 'report',
  record: reportKind.recordOf(shown),
  revision: shown.revision ?? null,
  labels: reportKind.labelsOf(shown, { siteName }),
});

/**
 * The names of the finalized stages that a sent report has lines on, which keep it from being deleted. The
 * site's `stages`, where they are at hand, are read more often than the report.
 */
export function finalizedStagesOf({ revision, progress, crew = [], costs = [] }, stages = []) {
  const statusOf = (line) => stages.find(({ id }) => id === line.stageId)?.status ?? line.stageStatus;
  const locked = revision
    ? [...progress, ...crew, ...costs].filter((line) => statusOf(line) === 'finalized')
    : [];
  return [...new Set(locked.map(({ stageName }) => stageName))];
}

/** Whether a read made at `readAt` may still lack this item's work. */
export const isAheadOf = (item, readAt) => isUnsent(item) || item.syncedAt > readAt;

/** A project's reports, newest first, with the outbox's new, edited, moved and deleted ones worked in. */
export function withQueuedReports(reports, items, { projectId, readAt }) {
  const ahead = items.filter((item) => item.kind === 'report' && isAheadOf(item, readAt));
  const listed = new Map(reports.map((report) => [report.id, report]));
  for (const item of ahead) {
    const { id } = item.record;
    const report = item.intent !== 'delete' && reportOfItem(item, listed.get(id));
    if (report && report.projectId === projectId) listed.set(id, report);
    else listed.delete(id);
  }
  return [...listed.values()].sort((a, b) => compareProgress(b, a));
}
