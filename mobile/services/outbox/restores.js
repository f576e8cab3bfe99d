/**
 * Notices that the server's records were restored from a backup, and queues the sent work again. Each answer names
 * the records' epoch, and whatever was answered in another one may be gone. The server takes what it lacks.
 */
import { withEdits } from './edits.js';
import { changed, FORMAT, idsOf, isUnsent, itemOfStored, union } from './items.js';
import { inOrderSent } from './sentWork.js';

const MARK = 'epoch';
const TIDY_EVERY_MS = 86_400_000;

function staleRequests(item, entry, epoch) {
  const waitingIds = idsOf(item?.requests ?? []);
  // A record's deletion is all that needs to be said about it.
  const sent = inOrderSent(entry?.requests ?? [], item?.answered ?? []);
  const deletions = sent.filter(({ type }) => type === 'delete');
  return (deletions.length > 0 ? deletions : sent)
    .filter((request) => request.epoch !== epoch && !waitingIds.includes(request.id))
    .map((request) => ({ ...request, isResent: true }));
}

/** `found` is the record's item, if it has one, and `entry` its sent work. */
function resending(found, entry, { epoch, order }) {
  const stale = staleRequests(found, entry, epoch);
  if (stale.length === 0) return found;
  const item = found ?? itemOfStored({ ...entry, order });
  const rank = ({ type }) => ['delete', 'create', 'edit'].indexOf(type);
  const requests = [...stale, ...item.requests].sort((a, b) => rank(a) - rank(b));
  const hasCreate = requests.some(({ type }) => type === 'create');
  const isIdle = !found || !isUnsent(found);
  const fileIds = union(entry?.fileIds ?? [], item.fileIds);
  return changed(item, {
    ...(isIdle && hasCreate && { intent: 'create', original: null }),
    ...(requests[0].type === 'delete' && { intent: 'delete' }),
    record: withEdits(item.record, requests),
    isStored: !hasCreate,
    isResent: true,
    revision: null,
    requests,
    answered: item.answered.filter(({ id }) => !idsOf(stale).includes(id)),
    fileIds,
    unsentFileIds: fileIds,
    refusedFiles: [],
  });
}

export function createRestores({ queue, sentWork, records, transport }) {
  // `{ epoch, tidiedAt }`: the epoch in which all the sent work was answered or queued again.
  let mark;

  const readMark = async () => (mark ??= await records.get(MARK));
  async function writeMark(changes) {
    mark = await records.update(MARK, (stored) => ({ ...stored, format: FORMAT, id: MARK, ...changes }));
  }

  async function catchUp() {
    const { epoch } = transport.lastAnswer();
    if (!epoch || (await readMark())?.epoch === epoch) return;
    const entries = (await sentWork.all()).sort((a, b) => a.keptAt - b.keptAt);
    const entryOf = new Map(entries.map((entry) => [entry.id, entry]));
    for (const recordId of union(idsOf(entries), idsOf(queue.list().map(({ record }) => record)))) {
      const [item, entry] = [queue.find(recordId), entryOf.get(recordId)];
      if (staleRequests(item, entry, epoch).length === 0) continue;
      await queue.save(item?.id ?? recordId, (now) =>
        resending(now, entry, { epoch, order: queue.nextOrder() }),
      );
    }
    await writeMark({ epoch });
  }

  /** Only once the server has vouched for its epoch, so that a device which was long away still has its work. */
  async function tidy() {
    const { epoch, time } = transport.lastAnswer();
    if (!epoch || mark?.epoch !== epoch || time - mark.tidiedAt < TIDY_EVERY_MS) return;
    await sentWork.dropOld(time, queue.list().filter(isUnsent));
    await writeMark({ tidiedAt: time });
  }

  /** The app may have been killed between its first answer and the mark. */
  const hasSent = async () =>
    Boolean(await readMark()) ||
    queue.list().some(({ answered }) => answered.length > 0) ||
    (await sentWork.all()).length > 0;

  return {
    catchUp,

    /** Asks the server for its epoch, unless this device has never sent anything. */
    async check(signal) {
      if (!(await hasSent())) return;
      await transport.greet(signal);
      await catchUp();
      await tidy();
    },

    /** Whether an epoch that the rest of the app has heard calls for a check. */
    doubts: (epoch) => epoch !== mark?.epoch,
  };
}
