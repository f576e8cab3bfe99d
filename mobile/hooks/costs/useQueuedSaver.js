/**
 * How a cost form saves: into the outbox, where it is safe at once. With a signal the form stays a moment longer,
 * so that the server's question or refusal is met where it can be mended. Without one, that waits in the outbox.
 */
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useCostWords } from '@/context/costWords';
import { useFormat } from '@/context/format';
import { useOutbox } from '@/context/outbox';
import { useSession } from '@/context/session';
import { recordError } from '@/services/crashLog';
import { confirm } from '@/services/device/confirm';
import { RequestFailure } from '@/services/http';
import { newId } from '@/services/ids';
import { kindOf } from '@/services/outbox/kinds';
import { placeLabelsOf } from './places';

/** The server's copy of a record, as the outbox takes it for a change. */
export const seenOf = (kind, stored) => ({
  kind,
  record: kindOf({ kind }).recordOf(stored),
  labels: {
    authorId: stored.createdBy,
    siteName: stored.projectName,
    stageName: stored.stageName,
    taxPct: stored.taxPct,
  },
});

/** The form edits the server's `stored` record, or an outbox `item`, or with neither makes a new one. */
export function useQueuedSaver({ kind, stored, item }) {
  const outbox = useOutbox();
  const session = useSession();
  const queryClient = useQueryClient();
  const { currency } = useFormat();
  const words = useCostWords();
  // What this form has put in the outbox. A second Save corrects it.
  const queued = useRef(null);
  const isNew = item ? item.intent === 'create' : !stored;
  const mayBookLate = isNew && kind !== 'commitment' && session.can('reopenStages');

  async function lateOptions({ isLate }) {
    if (!mayBookLate || !isLate) return {};
    if (await confirm(words.lateQuestion)) return { reopenStage: true };
    throw new RequestFailure('refused', { code: 'stage_finalized' });
  }

  function put(values, labels) {
    const seen = queued.current ?? item ?? (stored && seenOf(kind, stored));
    if (seen) return outbox.edit(seen, values, labels);
    const record = { ...values, id: newId() };
    return outbox.submit({ kind, record, labels: { ...labels, authorId: session.userId } });
  }

  async function hearOut(id) {
    const heard = await outbox.verdictOn(id);
    if (heard?.state === 'asking' && (await confirm(words.question(heard.reason)))) {
      await outbox.insist(id);
      return hearOut(id);
    }
    if (['asking', 'refused'].includes(heard?.state)) throw new RequestFailure('refused', heard.reason);
    return heard?.requests.length === 0 ? heard.record : null;
  }

  return {
    mayBookLate,

    /** Resolves to the record if the server has it already. `keepFiles()` stores its files and gives their labels. */
    async save(values, { labels, keepFiles } = {}) {
      const { isLate, ...place } = placeLabelsOf(queryClient, values);
      const options = { currency, ...(await lateOptions({ isLate })) };
      const files = await keepFiles?.();
      const saved = await put({ ...values, ...options }, { ...place, ...labels, files });
      if (!saved) return null;
      queued.current = saved;
      return hearOut(saved.id);
    },

    /** For a form that is closed after a refusal. An item that was there before it stays. */
    abandon() {
      if (queued.current && !item)
        outbox.discard(queued.current.id).catch((error) => recordError(error, 'outbox'));
    },
  };
}
