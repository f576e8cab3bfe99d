/** The requests that take an item further, each with what its answer changes. Every one is safe to repeat. */
import { LIMITS, valuesTouchedBy } from '../../../rules/index.js';
import { RequestFailure } from '../http.js';
import { editsAmong, isWhole } from './edits.js';
import { idsOf, union } from './items.js';
import { kindOf } from './kinds/index.js';
import * as Outcome from './outcomes.js';

/** These refuse the file itself. Any other refusal is of its sender, and so of the whole item. */
const FILE_REFUSALS = [413, 422];

const superseding = (ids) => ids.length > 0 && { supersedes: ids.slice(-LIMITS.supersededEdits) };
const resentFrom = ({ isResent, editedAt }) => isResent && { resentFrom: editedAt };

/** An earlier copy may have arrived and been lost in a restore. A colleague's older edit of it must yield to these. */
function touchedBy(requests) {
  const edits = editsAmong(requests).filter((request) => !isWhole(request));
  const values = union(...edits.map(({ body }) => valuesTouchedBy(body)));
  return values.length > 0 && { touched: values.slice(-LIMITS.touchedValues) };
}

/** What was saved once is not asked about again. */
function optionsOf(item, request) {
  const { options, questions } = kindOf(item);
  const mayAsk = questions.length > 0 && !item.isInsisted && !request.isResent;
  return { ...options, ...(mayAsk && { askIfRepeated: true }) };
}

export function createSteps({ queue, sentWork, files, transport, newId }) {
  /** A server of release 1.0.0 names no epoch. The step is taken again once it is known to be a later one. */
  async function waitForNewerServer(signal) {
    await transport.greet(signal);
    if (!transport.lastAnswer().epoch) throw new RequestFailure('busy', { code: 'server_outdated' });
  }

  return {
    /** A new record goes with its edits worked in, so that the office never sees what its author has corrected. */
    async create(item, signal) {
      if (!transport.lastAnswer().epoch && kindOf(item).needsNewerServer(item.record))
        return waitForNewerServer(signal);
      const [request] = item.requests;
      const editIds = union(request.body.supersedes ?? [], idsOf(editsAmong(item.requests)));
      const sent = request.isResent ? request.body : { ...item.record, ...superseding(editIds) };
      const options = { ...(!request.isResent && touchedBy(item.requests)), ...optionsOf(item, request) };
      const answer = await transport.create(item, { ...sent, ...options }, signal);
      await queue.note(item.id, (now) => Outcome.withCreated(now, { request, sent, answer }));
    },

    async edit(item, signal) {
      // A server of release 1.0.0 would take the touched lines for the whole list.
      if (!transport.lastAnswer().epoch) return waitForNewerServer(signal);
      const [request] = item.requests;
      const withdrawnIds = union(await sentWork.withdrawnIdsOf(item.record.id), item.withdrawnIds);
      const body = {
        ...request.body,
        editId: request.id,
        ...superseding(withdrawnIds),
        ...resentFrom(request),
        ...optionsOf(item, request),
      };
      try {
        const answer = await transport.edit(item, body, signal);
        await queue.note(item.id, (now) => Outcome.withEdited(now, { request, answer }));
      } catch (failure) {
        const { givesWayTo, recordOf } = kindOf(item);
        const giveWay = givesWayTo[failure.code];
        const smaller = giveWay?.(
          request.body,
          failure.details,
          recordOf(await transport.read(item, signal)),
        );
        if (!smaller) throw failure;
        await queue.note(item.id, (now) =>
          now.requests[0]?.id === request.id ? Outcome.withSmallerEdit(now, smaller) : now,
        );
      }
    },

    async delete(item, signal) {
      const [request] = item.requests;
      const params = { author: item.labels.authorId, ...resentFrom(request) };
      const answer = await transport.remove(item, params, signal);
      await queue.note(item.id, (now) => Outcome.withDeleted(now, { request, answer }));
    },

    async file(item, signal) {
      const [fileId] = item.unsentFileIds;
      const described = kindOf(item)
        .filesOf(item.record, item.labels)
        .find(({ id }) => id === fileId);
      if (!described || (item.isResent && (await transport.servesFile(fileId, signal))))
        return queue.note(item.id, (now) => Outcome.withFileSent(now, fileId));
      const file = await files.open(fileId);
      if (!file) {
        // It may have arrived before it went missing here.
        const stored = item.isStored && (await transport.read(item, signal));
        const editId = newId();
        return queue.note(item.id, (now) =>
          Outcome.withFileLost(stored ? Outcome.withCopy(now, stored) : now, fileId, editId),
        );
      }
      try {
        await transport.upload(described, file, signal);
      } catch (failure) {
        if (FILE_REFUSALS.includes(failure.status))
          return queue.note(item.id, (now) =>
            Outcome.withFileRefused(now, fileId, Outcome.reasonOf(failure)),
          );
        await queue.note(item.id, (now) => Outcome.withFileLast(now, fileId));
        throw failure;
      }
      return queue.note(item.id, (now) => Outcome.withFileSent(now, fileId));
    },

    /** The server takes a file whatever has become of its record, so only a look shows that it is still there. */
    async confirm(item, signal) {
      const stored = await transport.read(item, signal).catch((failure) => {
        if (failure.status !== 403) throw failure;
      });
      await queue.note(item.id, (now) =>
        stored ? Outcome.withCopy(now, stored) : { ...now, isUnconfirmed: false },
      );
    },
  };
}
