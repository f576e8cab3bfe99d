/** A timesheet that is a line of a report's crew, when it is changed as a timesheet. */
import { CREW_LINE, editBetween, REPORT, searchKey, toWire } from '#rules';

import { rowById } from '../access/records.js';
import { rememberEditOf } from '../books/edits.js';
import { ratesFor } from '../crew/rates.js';
import { Refusal } from '../http/answers.js';

/** Its `values` as they are stored. A rate that is typed prices it, and a new name with none brings its own. */
export async function crewLineValues(call, before, values) {
  const moved = ['projectId', 'date'].find((field) => field in values);
  if (moved) throw new Refusal('follows_report', { field: moved });
  if ('hourlyRate' in values || 'dayRate' in values) return { ...values, isUnpriced: 0 };
  const { workerName } = values;
  const isRenamed = before.isUnpriced && workerName && searchKey(workerName) !== before.nameKey;
  return isRenamed ? { ...values, ...(await ratesFor(call, [workerName]))(workerName) } : values;
}

/** To its report this is an edit, which older edits that are sent again must leave alone. `after` is missing if it goes. */
export async function reportChangeFor(call, before, after) {
  const report = await rowById(call.db, 'reports', before.reportId);
  const crewWith = (line) => ({ crew: line ? [toWire(CREW_LINE, line, call.member)] : [] });
  const edit = editBetween(crewWith(before), crewWith(after));
  if (edit) await rememberEditOf(call, report.id, edit);
  return { kind: REPORT, before: report, values: { revision: report.revision + 1 } };
}
