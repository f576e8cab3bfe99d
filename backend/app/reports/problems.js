/** A report that is ticked as a problem stands out until a manager marks it seen. */
import { sql } from 'kysely';

import { firstLineOf, REPORT } from '#rules';

import { findInProject } from '../access/projects.js';
import { changeBooks } from '../books/change.js';
import { groupedBy, prepared } from '../database/queries.js';
import { newestFirst, sortedBy } from '../http/paging.js';
import { readReport } from './reads.js';

/** A mark stands for what the manager read, so it goes with the tick, and when the author rewrites the note. */
export function seenMarkAfter({ member }, stored, report) {
  const isRewritten = report.notes !== stored.notes && member.userId !== stored.problemSeenBy;
  return (!report.problem || isRewritten) && { problemSeenBy: null, problemSeenAt: null };
}

/** The first manager's mark stands. */
export async function markSeen(call) {
  const before = await findInProject(call, 'reports', call.params.id);
  if (before.isProblemUnseen) {
    const values = { problemSeenBy: call.member.userId, problemSeenAt: call.now };
    await changeBooks(call, [{ kind: REPORT, before, values }]);
  }
  return readReport(call, before.id);
}

const selectUnseen = prepared((db, $) =>
  sortedBy(
    db
      .selectFrom('reports')
      .innerJoin('users', 'users.id', 'reports.createdBy')
      .select(['reports.id', 'projectId', 'date', 'notes', 'displayName as authorName'])
      .where('companyId', '=', $.companyId)
      .where('isProblemUnseen', '=', sql.lit(1)),
    newestFirst('reports'),
  ),
);

/** Gives a function from a project's id to its unseen problems, newest first, as `{ id, date, note, authorName }`. */
export async function unseenProblemsOf(db, companyId) {
  const rows = await selectUnseen(db, { companyId });
  return groupedBy(
    rows.map(({ notes, ...row }) => ({ ...row, note: firstLineOf(notes) })),
    'projectId',
  );
}
