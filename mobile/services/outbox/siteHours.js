/** Who this device knows to have worked where and when: the server's last days, with the outbox's unsent work on top. */
import { isAheadOf } from './views.js';

/**
 * `reads` are `{ projectId, lines, readAt }`, one for each site whose hours are on the device. Gives every line, with
 * its `projectId`, `date` and `reportId`.
 */
export function knownHours(reads, items) {
  const readAtOf = (projectId) => reads.find((read) => read.projectId === projectId)?.readAt ?? 0;
  const ahead = items.filter(
    (item) => item.kind === 'report' && isAheadOf(item, readAtOf(item.record.projectId)),
  );
  const stored = reads
    .flatMap(({ projectId, lines }) => lines.map((line) => ({ ...line, projectId })))
    .filter(({ reportId }) => !ahead.some(({ record }) => record.id === reportId));
  const unsent = ahead
    .filter(({ intent }) => intent !== 'delete')
    .flatMap(({ record: { id: reportId, projectId, date, crew = [] } }) =>
      crew.map((line) => ({ ...line, reportId, projectId, date })),
    );
  return [...stored, ...unsent];
}

/** A site's lines on its last day before `date`. A report that is put back before all that is known gets the first. */
export function lastCrewOf(lines, { projectId, date }) {
  const others = lines.filter((line) => line.projectId === projectId && line.date !== date);
  const days = others.map((line) => line.date).sort();
  const day = days.findLast((each) => each < date) ?? days[0];
  return others.filter((line) => line.date === day);
}
