/** Takes one item one request further, and records the answer. Every step is safe to repeat. */
import { RequestFailure } from '../http.js';
import {
  hasNews,
  isUnsent,
  nextStep,
  synced,
  withAnswer,
  withFailure,
  withPhotoLost,
  withPhotoSent,
  withStageAsStored,
} from './items.js';
import { storedFormOf } from './views.js';

/** Synced items stay a while, so that their author sees them arrive. */
const SYNCED_KEPT = 5;
const ALREADY_GONE = [404, 410];

export function createSteps({ queue, photos, transport, clock, onError }) {
  async function forget(item) {
    const left = await queue.note(item.id, (now) => (now.version === item.version ? null : now));
    if (!left) await photos.remove(item.localPhotoIds);
  }

  async function giveWayToStage(item, refusal, signal) {
    const stored = storedFormOf(await transport.read(item.report.id, signal)).report;
    const giveWay = (now) => withStageAsStored(now, stored, refusal.details.stageId);
    if (!giveWay(item)) throw refusal;
    await queue.note(item.id, (now) => (now.version === item.version ? giveWay(now) : now));
  }

  const steps = {
    async create(item, signal) {
      const stored = await transport.create(item.report, signal);
      // The answer to a repeat is the report as it first arrived, so an edited one still needs its update.
      const sentVersion = item.changedFields.length === 0 ? item.version : 0;
      await queue.note(item.id, (now) => withAnswer(now, stored, sentVersion));
    },

    async update(item, signal) {
      const { report, revision, changedFields } = item;
      const fields = changedFields.includes('costs') ? [...changedFields, 'currency'] : changedFields;
      const changes = Object.fromEntries(fields.map((field) => [field, report[field]]));
      try {
        const stored = await transport.update(report.id, { ...changes, revision }, signal);
        await queue.note(item.id, (now) => withAnswer(now, stored, item.version));
      } catch (failure) {
        if (failure.code === 'stage_finalized') return giveWayToStage(item, failure, signal);
        if (failure.code !== 'stale_edit') throw failure;
        // Only a live sender can take up the new revision; an old request that lingered on the way cannot.
        await queue.note(item.id, (now) => ({ ...now, revision: failure.details.revision }));
      }
    },

    async photo(item, signal) {
      const [photoId] = item.unsentPhotoIds;
      const file = await photos.open(photoId);
      if (!file) {
        // It may have arrived before it went missing here.
        const stored = await transport.read(item.report.id, signal);
        await queue.note(item.id, (now) => withPhotoLost(withAnswer(now, stored, 0), photoId));
        return;
      }
      try {
        await transport.upload(photoId, file, signal);
      } catch (failure) {
        // To the back, so that one bad photo cannot keep the others from going.
        await queue.note(item.id, (now) => ({
          ...now,
          unsentPhotoIds: [...now.unsentPhotoIds].sort((a, b) => (a === photoId) - (b === photoId)),
        }));
        throw failure;
      }
      await queue.note(item.id, (now) => withPhotoSent(now, photoId));
    },

    async finish(item) {
      await photos.remove(item.localPhotoIds);
      await queue.note(item.id, (now) => (now.version === item.version ? synced(now, clock.now()) : now));
      const seen = queue.list().filter((other) => !isUnsent(other) && !hasNews(other));
      for (const { id } of seen.filter((other) => other.id !== item.id).slice(0, 1 - SYNCED_KEPT)) {
        await queue.note(id, (now) => (isUnsent(now) ? now : null));
      }
    },

    async delete(item, signal) {
      try {
        await transport.remove(item.report.id, signal);
      } catch (failure) {
        if (!ALREADY_GONE.includes(failure.status)) throw failure;
      }
      await forget(item);
    },
  };

  /** Resolves to `{ outcome, attempts }`. The outcome is `moved`, or the kind of the request's failure. */
  async function advance(id, signal) {
    const item = await queue.reread(id);
    if (item?.state !== 'queued' || signal.aborted) return { outcome: 'moved' };
    try {
      await steps[nextStep(item)](item, signal);
      return { outcome: 'moved' };
    } catch (error) {
      const failure =
        error instanceof RequestFailure ? error : new RequestFailure('busy', { code: 'device' });
      if (failure.kind === 'offline' || failure.kind === 'signedOut') return { outcome: failure.kind };
      if (failure.kind === 'refused' && item.dropIfRefused) {
        await forget(item);
        return { outcome: 'moved' };
      }
      // A verdict on a version that the author has since changed says nothing about the new one.
      const after = await queue.note(id, (now) =>
        now.version === item.version ? withFailure(now, failure) : now,
      );
      if (after && after.state !== 'queued') onError(error);
      return { outcome: failure.kind, attempts: after?.attempts };
    }
  }

  return { advance, forget };
}
