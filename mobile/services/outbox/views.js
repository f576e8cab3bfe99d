/** Unsent work in the shape of the server's answers, so that a screen shows a report the same before and after. */
import { compareProgress } from '../../../rules/index.js';
import { isUnsent } from './items.js';

const NO_STAGE = { name: null, fromPct: null };

/** An item's report as the server would answer it. */
export function reportOfItem({ report, revision, labels, notices }) {
  const stageOf = (line) => labels.stages[line.stageId] ?? NO_STAGE;
  return {
    ...report,
    revision,
    authorId: labels.authorId,
    authorName: labels.authorName,
    notices,
    progress: report.progress.map((line) => ({
      ...line,
      stageName: stageOf(line).name,
      fromPct: stageOf(line).fromPct,
    })),
    costs: report.costs.map((line) => ({ ...line, stageName: stageOf(line).name })),
  };
}

/** The reverse: a report, from the server or from `reportOfItem`, as the outbox takes it for a change. */
export function storedFormOf(shown, siteName) {
  const { id, projectId, date, createdAt, currency, notes, weather, lat, lng, gpsAccuracyM } = shown;
  const costs = shown.costs ?? [];
  const named = [...costs, ...shown.progress].filter(({ stageId }) => stageId);
  const form = {
    kind: 'report',
    revision: shown.revision ?? null,
    report: {
      ...{ id, projectId, date, createdAt, currency, notes, weather, lat, lng, gpsAccuracyM },
      progress: shown.progress.map((line) => ({ id: line.id, stageId: line.stageId, newPct: line.newPct })),
      costs: costs.map(({ id, stageId, description, amount }) => ({ id, stageId, description, amount })),
      photos: shown.photos.map((photo) => ({ id: photo.id, width: photo.width, height: photo.height })),
    },
    labels: {
      siteName,
      authorId: shown.authorId,
      authorName: shown.authorName,
      stages: Object.fromEntries(
        named.map((line) => [line.stageId, { name: line.stageName, fromPct: line.fromPct ?? null }]),
      ),
    },
  };
  return { ...form, record: form.report };
}

/** Whether a read made at `readAt` may still lack this item's work. */
export const isAheadOf = (item, readAt) => isUnsent(item) || item.syncedAt > readAt;

const isOnItsWay = (item, readAt) =>
  isAheadOf(item, readAt) && item.state !== 'refused' && item.intent !== 'delete';

/** Stages as they will stand once the outbox is empty. Those that it moves get `isQueued`. */
export function withQueuedProgress(stages, items, readAt) {
  const latest = new Map();
  for (const item of items.filter((each) => isOnItsWay(each, readAt))) {
    const { id, date, createdAt, progress } = item.report;
    for (const { stageId, newPct } of progress) {
      const entry = { id, date, createdAt, newPct, isQueued: isUnsent(item) };
      if (!latest.has(stageId) || compareProgress(entry, latest.get(stageId)) > 0) latest.set(stageId, entry);
    }
  }
  return stages.map((stage) => {
    const entry = latest.get(stage.id);
    if (!entry || stage.status === 'finalized') return stage;
    if (stage.progressDate && entry.date < stage.progressDate) return stage;
    return { ...stage, progressPct: entry.newPct, progressDate: entry.date, isQueued: entry.isQueued };
  });
}

/** A project's reports, newest first, with the outbox's new, edited and deleted ones worked in. */
export function withQueuedReports(reports, items, { projectId, readAt }) {
  const ahead = items.filter((item) => item.report.projectId === projectId && isAheadOf(item, readAt));
  const replaced = new Set(ahead.map(({ report }) => report.id));
  const own = ahead
    .filter(({ intent, state }) => intent !== 'delete' || state === 'refused')
    .map(reportOfItem);
  return [...own, ...reports.filter(({ id }) => !replaced.has(id))].sort((a, b) => compareProgress(b, a));
}
