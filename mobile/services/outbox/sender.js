/** Takes one item one step further, decides what a failure means for it, and clears it away when it is done. */
import { RequestFailure } from '../http.js';
import { hasNews, isOnlyResending, isUnsent, nextStep, saysGone } from './items.js';
import * as Outcome from './outcomes.js';
import { KEPT_MS } from './sentWork.js';
import { createSteps } from './steps.js';

/** Synced items stay a while, so that their author sees them arrive. */
const SYNCED_SHOWN = 5;

export function createSender(parts) {
  const { queue, sentWork, restores, files, transport, clock, newId, onError } = parts;
  const steps = { ...createSteps(parts), finish };

  /** A verdict on a version that has since been changed says nothing about the new one. */
  const noteUnlessChanged = (item, change) =>
    queue.note(item.id, (now) => (now.version === item.version ? change(now) : now));

  /** Takes an item that has nothing more to send out of the outbox. What it did send is kept. */
  async function release(item) {
    const hasSent = item.answered.length + item.withdrawnIds.length > 0;
    const { spareFileIds = item.fileIds } = hasSent ? await sentWork.add(item) : {};
    const left = await queue.save(item.id, (now) => (now?.version === item.version ? null : now));
    if (!left) await files.remove(spareFileIds);
  }

  /** For a record that the server will never have: nothing of it stays on the device. */
  async function forget(item) {
    if (await noteUnlessChanged(item, () => null)) return;
    await sentWork.drop(item.record.id);
    await files.remove(item.fileIds);
  }

  async function finish(item) {
    if (item.refusedFiles.length > 0) return noteUnlessChanged(item, Outcome.incomplete);
    const { isKept, spareFileIds } = await sentWork.add(item);
    await files.remove(spareFileIds);
    await noteUnlessChanged(item, (now) => Outcome.synced(now, { syncedAt: clock.now(), isKept }));
    const seen = queue.list().filter((other) => other.id !== item.id && !isUnsent(other) && !hasNews(other));
    // While the disk is full, an item may be all that is left of what it sent.
    if (isKept) for (const other of seen.slice(0, 1 - SYNCED_SHOWN)) await release(other).catch(onError);
  }

  /** Settles a refusal that need not stop the item. Resolves to the outcome, or to nothing if it must. */
  async function getPast(item, failure) {
    const step = nextStep(item);
    const reason = Outcome.reasonOf(failure);
    if (step === 'delete') {
      if (item.requests[0].isTidying) await forget(item);
      else await noteUnlessChanged(item, (now) => Outcome.withDeletionRefused(now, reason));
      return 'moved';
    }
    // The server knows what was deleted, so a record that it has never heard of went in a restore.
    const { time } = transport.lastAnswer();
    const since = item.reason?.since ?? time;
    if (step === 'edit' && failure.status === 404 && !failure.field && time - since < KEPT_MS) {
      await noteUnlessChanged(item, (now) => Outcome.awaitingRecord(now, since));
      return 'awaited';
    }
    if (saysGone(item, failure)) {
      // It was deleted before the backup or since, and its author was told long ago that it had arrived.
      if (isOnlyResending({ ...item, reason: null })) return forget(item).then(() => 'moved');
      return undefined;
    }
    const joined = step !== 'file' && Outcome.withRequestsJoined(item, newId());
    return joined ? noteUnlessChanged(item, () => joined).then(() => 'moved') : undefined;
  }

  /** Resolves to `{ outcome, attempts }`. The outcome is `moved`, `uploaded`, `awaited`, or the kind of the request's failure. */
  async function advance(id, signal) {
    const item = await queue.reread(id);
    if (item?.state !== 'queued' || signal.aborted) return { outcome: 'moved' };
    const error = await steps[nextStep(item)](item, signal).then(
      () => null,
      (thrown) => thrown,
    );
    // A full disk must not stop the sending. But until a restore is ruled out, a missing record proves nothing.
    const isCaughtUp = await restores.catchUp().then(() => true, onError);
    if (!error) return { outcome: nextStep(item) === 'file' ? 'uploaded' : 'moved' };

    const isVerdict = error instanceof RequestFailure && (isCaughtUp === true || error.status !== 404);
    const failure = isVerdict ? error : new RequestFailure('busy', { code: 'device' });
    if (failure.kind === 'offline' || failure.kind === 'signedOut') return { outcome: failure.kind };
    const outcome = failure.kind === 'refused' && (await getPast(item, failure));
    if (outcome) return { outcome };
    const after = await noteUnlessChanged(item, (now) => Outcome.withFailure(now, failure));
    if (after && !['queued', 'asking'].includes(after.state)) onError(error);
    return { outcome: failure.kind, attempts: after?.attempts };
  }

  /** Looks for a restore. No item is to blame if that fails, and the next answer will show the epoch anyway. */
  async function check(signal) {
    try {
      await restores.check(signal);
    } catch (error) {
      if (error.kind === 'signedOut') return { outcome: error.kind };
      if (!(error instanceof RequestFailure)) onError(error);
    }
    return { outcome: 'checked' };
  }

  return { advance, check, release, forget };
}
