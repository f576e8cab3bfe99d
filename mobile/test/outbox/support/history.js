/**
 * What people wrote in a schedule, and in which order the server first showed it. No value is written twice, so a
 * report's answer tells whose write it holds, whatever the requests were.
 */

/** A report's values by key: `notes`, `costs/<line>/amount`, and `costs/<line>` for a line's being there. */
export function valuesOf({ projectId, date, notes, weather, progress, crew = [], costs, photos }) {
  return new Map([
    ...Object.entries({ projectId, date, notes, weather }),
    ...progress.map(({ stageId, newPct }) => [`progress/${stageId}/newPct`, newPct]),
    ...crew.flatMap(({ id, hours }) => [
      [`crew/${id}`, true],
      [`crew/${id}/hours`, hours],
    ]),
    ...costs.flatMap(({ id, amount, description, receiptId = null }) => [
      [`costs/${id}`, true],
      [`costs/${id}/amount`, amount],
      [`costs/${id}/description`, description],
      [`costs/${id}/receiptId`, receiptId],
    ]),
    ...photos.map(({ id }) => [`photos/${id}`, true]),
  ]);
}

export function createHistory() {
  const writes = [];
  let arrivals = 0;

  return {
    writes,

    /** Notes each value that differs between two states of a report. One that is taken away is `undefined`. */
    wrote(phone, { before, after, editId }) {
      const [was, is] = [before ? valuesOf(before) : new Map(), valuesOf(after)];
      for (const key of new Set([...was.keys(), ...is.keys()])) {
        if (was.get(key) !== is.get(key))
          writes.push({ phone, reportId: after.id, key, value: is.get(key), editId });
      }
    },

    /** A write that its author's next one has overtaken never counts as arriving, so it must not end up standing. */
    saw(report) {
      const values = valuesOf(report);
      const own = writes.filter(({ reportId, value }) => reportId === report.id && value !== undefined);
      for (const [index, write] of own.entries()) {
        const isOvertaken = own
          .slice(index + 1)
          .some(({ phone, key, arrival }) => arrival && phone === write.phone && key === write.key);
        if (write.editId && !isOvertaken && values.get(write.key) === write.value)
          write.arrival ??= ++arrivals;
      }
    },

    /** A restore may take a write that its phone has no answer to. It is then gone, or arrives anew. */
    restored(unansweredIds) {
      for (const write of writes) {
        if (write.arrival && (write.isDiscarded || unansweredIds.includes(write.editId)))
          write.isInDoubt = true;
      }
    },
  };
}
