/**
 * A draft's `progress`, which is `{ [stageId]: { id, newPct } }`. A line that was set in the form also has the `day`
 * and the `fromPct` that the form showed then, and `isStepped` if only the step buttons made it. Stages are as
 * `stagesAt` gives them for the report's day.
 */

export const progressByStage = (lines) =>
  Object.fromEntries(lines.map(({ stageId, ...line }) => [stageId, line]));

export const allLines = ({ progress }) =>
  Object.entries(progress).map(([stageId, line]) => ({ stageId, ...line }));

const lineIn = (report, stageId) => report?.progress.find((line) => line.stageId === stageId);

export const holdsProgress = (report, { stageId, newPct }) => lineIn(report, stageId)?.newPct === newPct;

/** A figure that was typed over itself changes nothing, unless the report is then given another day. */
export const changedLines = (draft) =>
  allLines(draft).filter(({ newPct, fromPct, day }) => newPct !== fromPct || (draft.date ?? day) !== day);

/** The date is below the stages, so it is often chosen last. "+5" then still means five more than on that day. */
function pctOnDay({ newPct, fromPct, isStepped }, startPct) {
  const follows = isStepped && newPct > fromPct && startPct !== null;
  const pct = follows ? Math.min(startPct + newPct - fromPct, 100) : newPct;
  return pct === startPct ? undefined : pct;
}

/**
 * The lines that the report will hold. A finalized stage takes no change, and a figure that can't be read counts
 * only while the form has a box in which to mend it.
 */
export function progressOf(draft, stages) {
  const byId = new Map(stages.map((stage) => [stage.id, stage]));
  const saved = draft.base?.record.projectId === draft.projectId ? draft.base.record.progress : [];
  const isFinalized = ({ stageId }) => byId.get(stageId)?.status === 'finalized';

  const lines = changedLines(draft).flatMap((line) => {
    const { id, stageId, day } = line;
    const stage = byId.get(stageId);
    if (isFinalized(line)) return [];
    if (!stage && !Number.isFinite(line.newPct)) return saved.filter((each) => each.stageId === stageId);
    const newPct = stage && day && day !== draft.date ? pctOnDay(line, stage.startPct) : line.newPct;
    return newPct === undefined ? [] : [{ id, stageId, newPct }];
  });
  return [...lines, ...saved.filter(isFinalized)];
}

/** The draft's `progress` once a stage is set `to` a figure, or stepped `by` so much, on `day`. */
export function withPct(draft, stage, { to, by, day, newId }) {
  const { [stage.id]: own, ...others } = draft.progress;
  const shown = progressOf(draft, [stage]).find(({ stageId }) => stageId === stage.id);
  const from = Number.isFinite(shown?.newPct) ? shown.newPct : stage.startPct;
  const newPct = by ? Math.min(Math.max(from + by, 0), 100) : to;

  const saved = lineIn(draft.base?.record, stage.id);
  const id = own?.id ?? saved?.id ?? newId();
  if (newPct === saved?.newPct) return { ...others, [stage.id]: { id, newPct } };
  const isAsFound = by ? newPct === stage.startPct : newPct.typed === '' && stage.startPct === null;
  if (isAsFound) return others;
  const isStepped = Boolean(by) && !saved && (!shown || Boolean(own.isStepped));
  return { ...others, [stage.id]: { id, newPct, day, fromPct: stage.startPct, isStepped } };
}

/**
 * What the author must be asked about: the stages that `report` leaves `lowered`, as `{ stage, fromPct, newPct }`,
 * and those on which it has `passed` a later `entry`. What an edit leaves as it was `before` is not asked again.
 */
export function doubtsAbout(report, before, stages) {
  const doubts = { lowered: [], passed: [] };
  for (const stage of stages.filter(({ status }) => status === 'open')) {
    const [line, was] = [lineIn(report, stage.id), lineIn(before, stage.id)];
    if (line?.newPct === was?.newPct && (!line || report.date === before.date)) continue;

    const newPct = line?.newPct ?? stage.startPct;
    // Correcting the last report downwards lowers the stage too.
    const fromPct = Math.max(stage.startPct ?? 0, stage.later.length === 0 ? (was?.newPct ?? 0) : 0);
    if (newPct !== null && newPct < fromPct) doubts.lowered.push({ stage, fromPct, newPct });
    const entry = line && stage.later.find((later) => later.newPct < newPct);
    if (entry) doubts.passed.push({ stage, newPct, entry });
  }
  return doubts;
}
