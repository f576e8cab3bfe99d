/**
 * What this device has sent lately, kept in case the server goes back to a backup. There is an entry for each record,
 * `{ id, kind, record, labels, requests, withdrawnIds, fileIds, keptAt }`, and sending reads none but its own.
 */
import { FORMAT, idsOf, union } from './items.js';
import { fileIdsOf } from './kinds/index.js';

export const KEPT_MS = 14 * 86_400_000;

/** `earlier`, with each of `later` in the place of its older self or else at the end. */
export function inOrderSent(earlier, later) {
  return [...new Map([...earlier, ...later].map((request) => [request.id, request])).values()];
}

function withItem(entry, item, now) {
  const isDeleted = item.intent === 'delete';
  const earlier = isDeleted ? [] : (entry?.requests ?? []).filter(({ type }) => type !== 'delete');
  const listed = isDeleted ? [] : fileIdsOf(item);
  const requests = inOrderSent(earlier, item.answered);
  return {
    format: FORMAT,
    id: item.record.id,
    kind: item.kind,
    record: item.record,
    labels: item.labels,
    requests,
    withdrawnIds: union(entry?.withdrawnIds ?? [], item.withdrawnIds),
    fileIds: union(entry?.fileIds ?? [], item.fileIds).filter((id) => listed.includes(id)),
    // By the server's clock, since a device's may be weeks out.
    keptAt: requests.length > 0 ? Math.max(...requests.map(({ answeredAt }) => answeredAt)) : now,
  };
}

export function createSentWork({ records, files, clock }) {
  const all = async () => (await records.all()).filter((entry) => entry.format === FORMAT && entry.kind);

  async function drop(recordId) {
    await files.remove((await records.get(recordId))?.fileIds ?? []);
    await records.update(recordId, () => null);
  }

  return {
    all,
    drop,
    withdrawnIdsOf: async (recordId) => (await records.get(recordId))?.withdrawnIds ?? [],

    /** Resolves to `{ isKept, spareFileIds }`. On a full disk nothing is kept, and all the item's files are spare. */
    async add(item) {
      let held = item.fileIds;
      try {
        const { fileIds } = await records.update(item.record.id, (entry) => {
          held = union(entry?.fileIds ?? [], held);
          return withItem(entry, item, clock.now());
        });
        return { isKept: true, spareFileIds: held.filter((id) => !fileIds.includes(id)) };
      } catch {
        return { isKept: false, spareFileIds: item.fileIds };
      }
    },

    /** For a record that goes on under another id, and takes its files along. */
    disown: (recordId) => records.update(recordId, () => null),

    /** Drops what was sent over 14 days before `now`, but for the records that these items are still working on. */
    async dropOld(now, items) {
      const busyIds = idsOf(items.map(({ record }) => record));
      for (const { id, keptAt } of await all())
        if (now - keptAt > KEPT_MS && !busyIds.includes(id)) await drop(id);
    },
  };
}
