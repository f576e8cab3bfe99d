/** The one way to change the books. Totals, progress, files, alerts, the currency's lock and the log follow from it. */
import { completeRow } from '#rules';

import { hintManagers, hintProject } from '../hints.js';
import { saveAttachments } from '../media/attachments.js';
import { releaseFiles } from '../media/claims.js';
import { settleAlerts } from './alerts.js';
import { commitmentsDrawnBy } from './commitments.js';
import { settleCurrency } from './currency.js';
import { clearAway } from './deleting.js';
import { logChanges } from './log.js';
import { markProjects } from './outlookMonths.js';
import { placesOf } from './places.js';
import { settleProgress } from './progress.js';
import { runsOf, store, touchingFiles } from './storing.js';
import { Tally } from './totals.js';

/** A caller with many changes can do this part before it takes its turn. */
export function withOutcome(change) {
  if (change.after) return change;
  return { after: change.values && completeRow(change.kind, change.values, change.before), ...change };
}

/** Shares are first added up by place and day, since each of those moves eight totals. */
function countShares(tally, run) {
  const [{ kind }] = run;
  if (!kind.share) return;
  const sums = new Map();
  for (const change of run) {
    for (const place of placesOf(change)) {
      const key = `${place.date} ${place.stageId ?? place.projectId} ${place.isOpening}`;
      if (!sums.has(key)) sums.set(key, { place, amounts: {} });
      const [{ amounts }, share] = [sums.get(key), kind.share(place.row)];
      const sign = place.row === change.before ? -1 : 1;
      for (const measure in share) amounts[measure] = (amounts[measure] ?? 0) + sign * (share[measure] ?? 0);
    }
  }
  for (const { place, amounts } of sums.values()) tally.add(place, amounts);
}

/** Workers hear only of kinds that they can see. It comes first, since a deleted project has no workers left. */
async function hintProjects(call, changes) {
  const isSeenOn = new Map();
  for (const change of changes) {
    for (const { projectId } of placesOf(change))
      isSeenOn.set(projectId, isSeenOn.get(projectId) || change.kind.seenByWorkers.length > 0);
  }
  for (const [projectId, isSeen] of isSeenOn) await (isSeen ? hintProject : hintManagers)(call, projectId);
}

async function storeWithFiles(call, tally, run) {
  if (!run[0].after) await clearAway(call, tally, run);
  await store(call.db, run);
  for (const change of await touchingFiles(call.db, run))
    change.filesBefore = await saveAttachments(call, change);
}

/**
 * Applies changes of any kinds, on any of the company's projects, and gives the rows as they then stand.
 *
 * A change is `{ kind, values }` to add a row, `{ kind, before, values }` to edit one and `{ kind, before }` to
 * delete one. `files` replaces its attachments, and a step of progress names its `stage`. The first change is what
 * the log's entry is about; `action` names an entry that is no plain edit or deletion. A change that
 * `isUnlisted` shows in the entry's effects alone. Callers check who may.
 * The row of one that `isStoredApart` is the caller's to write or remove, as a leftover.
 * One that `isBulk` raises one notification at most, and its entry does not list its rows.
 * `stages` are as `findStageToBook` gave them, with nothing booked since, which saves reading them again.
 */
export async function changeBooks(call, wanted, { action, isBulk, stages = [] } = {}) {
  if (wanted.length === 0) return [];
  const asked = wanted.map(withOutcome);
  const changes = [...asked, ...(await commitmentsDrawnBy(call.db, asked)).map(withOutcome)];
  const tally = new Tally(call.company.id);

  await hintProjects(call, changes);
  const known = stages.flatMap((stage) => [stage, stage.project]);
  await markProjects(call, changes, known);
  for (const run of runsOf(changes)) {
    if (!run[0].isStoredApart) await storeWithFiles(call, tally, run);
    countShares(tally, run);
  }
  // Only now, since a file may have gone from one of these records to another.
  await releaseFiles(
    call,
    changes.flatMap((change) => change.filesBefore ?? []),
  );
  await settleProgress(call.db, tally, changes);
  await tally.save(call.db);
  await settleCurrency(call, changes);
  await settleAlerts(call, tally, changes, { isBulk, known });
  await logChanges(call, tally, changes, { action, isBulk });
  return asked.map(({ after }) => after);
}
