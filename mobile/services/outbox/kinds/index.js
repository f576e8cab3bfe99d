/**
 * The kinds of record that the outbox carries. All that it knows of one is in its adapter:
 *
 * - `path`: where it is created; `<path>/<id>` reads, edits and deletes it
 * - `recordOf(answer)`: the server's copy as the outbox holds it
 * - `filesOf(record, labels)`: its files, as `{ id, mimeType, name? }`
 * - `withoutFiles(record, ids)`: the changes that take those files off it
 *
 * And where the default does not fit:
 *
 * - `options`: what each POST and PATCH says beside the record
 * - `isMoney`: only the office may see it
 * - `arrivedFileIds(answer)`: the files that need no upload
 * - `needsNewerServer(record)`: it holds something that a server of release 1.0.0 would drop without a word
 * - `questions`: the codes of the 409s that `askIfRepeated` brings, which wait for the author's answer
 * - `partsOf(record)`: for a sheet whose one POST makes several records, their addresses. An edit is a new POST
 * - `stamp(record, { now, waiting })`: what a record gains when it is queued behind those that are `waiting`
 * - `editOf(before, changes)`: the edit that makes these changes, or null
 * - `labelsOf(answer, labels)`: the item's labels, with the names that the server's copy brings
 * - `givesWayTo`: by a refusal's code, `(edit, details, record)` gives `{ edit, news }`, a smaller edit that the
 *   server's `record` may take, or null
 */
import { editBetween } from '../../../../rules/index.js';
import { commitment, crewSheet, expense, timesheet } from './costs.js';
import { report } from './report.js';

const DEFAULTS = {
  filesOf: () => [],
  arrivedFileIds: () => [],
  needsNewerServer: () => false,
  questions: [],
  stamp: (record) => record,
  editOf: editBetween,
  labelsOf: (_answer, labels) => labels,
  givesWayTo: {},
};

export const KINDS = { report, expense, timesheet, crewSheet, commitment };

export const kindOf = ({ kind }) => ({ ...DEFAULTS, ...KINDS[kind] });

export const fileIdsOf = (item, record = item.record) =>
  kindOf(item)
    .filesOf(record)
    .map(({ id }) => id);
