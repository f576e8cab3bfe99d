/** The office's costs in the outbox. As with a report, the figures go first and the files follow. */
import pick from 'lodash/pick.js';
import { COMMITMENT, editBetween, EXPENSE, TIMESHEET } from '../../../../rules/index.js';

const withFiles = {
  options: { filesFollow: true },
  filesOf: ({ attachmentIds = [] }, { files = [] } = {}) =>
    attachmentIds.map((id) => ({ id, ...files.find((file) => file.id === id) })),
  withoutFiles: ({ attachmentIds }, ids) => ({
    attachmentIds: attachmentIds.filter((id) => !ids.includes(id)),
  }),
  arrivedFileIds: ({ attachments }) => attachments.map(({ mediaId }) => mediaId),
};

/** A new record also holds what its POST says beside its fields, such as the `currency` in which it was typed. */
function adapterOf(kind, path, questions = []) {
  const fields = Object.keys(kind.sent);
  return {
    path,
    questions,
    isMoney: true,
    recordOf: (answer) => pick(answer, ['id', ...fields]),
    editOf(before, changes) {
      const edit = editBetween(before, pick(changes, [...fields, 'reopenStage']));
      return edit && { ...edit, ...pick(changes, 'currency') };
    },
    ...(kind.files && withFiles),
  };
}

export const expense = adapterOf(EXPENSE, '/expenses', ['invoice_repeated']);
export const timesheet = adapterOf(TIMESHEET, '/timesheets', ['hours_repeated']);
export const commitment = adapterOf(COMMITMENT, '/commitments');

const timesheetIdsOf = ({ workers, replaces = [] }) => [...replaces, ...workers.map(({ id }) => id)];

/**
 * A day's crew, which arrives as one timesheet for each worker. Any version of it may have arrived with its answer
 * lost, so a corrected sheet has new ids throughout, and `replaces` the timesheets of the earlier ones.
 */
export const crewSheet = {
  path: '/timesheets/crew',
  questions: timesheet.questions,
  isMoney: true,
  partsOf: (sheet) => timesheetIdsOf(sheet).map((id) => `${timesheet.path}/${id}`),
  editOf: (before, changes) => ({ ...before, ...changes, replaces: timesheetIdsOf(before) }),
};
