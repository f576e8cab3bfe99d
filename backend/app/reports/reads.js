/** Reports as they are answered. */
import { can, COST_LINE, CREW_LINE, sumOf } from '#rules';

import { findInProject } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { withNames } from '../books/names.js';
import { groupedBy, preparedRowsIn } from '../database/queries.js';
import { together } from '../database/together.js';
import { attachmentsOf } from '../media/attachments.js';
import { uploadOf } from '../media/reads.js';
import { hoursElsewhereOf } from '../timesheets/bookedHours.js';
import { withReceipt } from './receipts.js';

const selectProgress = preparedRowsIn(
  (db) =>
    db
      .selectFrom('progress')
      .innerJoin('stages', 'stages.id', 'progress.stageId')
      .select(['lineId', 'reportId', 'stageId', 'name as stageName', 'stages.status as stageStatus'])
      .select(['fromPct', 'newPct'])
      .orderBy('order'),
  'reportId',
);
const selectBooked = preparedRowsIn((db) => withNames(db, 'costs').orderBy('position'), 'reportId');
const selectUsers = preparedRowsIn(
  (db) => db.selectFrom('users').select(['id', 'displayName as name']),
  'id',
);
const selectProjects = preparedRowsIn((db) => db.selectFrom('projects').select(['id', 'name']), 'id');

function photoOf(attachment) {
  const { id, ownerId: reportId, width, height } = attachment;
  return { id, reportId, width, height, ...uploadOf(attachment) };
}

/** A notice about a cost line is for those who see it, and one about an expense lasts as long as that does. */
function noticesOf(report, costs, member) {
  const seesCosts = can(member.role, 'seeMoney') || report.createdBy === member.userId;
  const isCurrent = ({ lineId }) => !lineId || costs.some((line) => line.id === lineId && line.expenseId);
  return JSON.parse(report.notices).filter(
    (notice) => notice.code === 'progress_dropped' || (seesCosts && isCurrent(notice)),
  );
}

const costOf = (crew) => (crew.length > 0 ? sumOf(crew, (line) => line.counted) : undefined);

export async function withLines({ db, member }, reports) {
  const valuesOf = (column) => reports.map((report) => report[column]);
  const byReport = (lines) => groupedBy(lines, 'reportId');
  const namesOf = async (select, ...columns) => {
    const rows = await select(db, columns.flatMap(valuesOf).filter(Boolean));
    return new Map(rows.map(({ id, name }) => [id, name]));
  };

  const [progressOf, booked, userNames, projectNames, { currency }] = await together(
    db,
    async () => byReport(await selectProgress(db, valuesOf('id'))),
    async () => groupedBy(await selectBooked(db, valuesOf('id')), 'kind'),
    () => namesOf(selectUsers, 'createdBy', 'problemSeenBy'),
    () => namesOf(selectProjects, 'projectId'),
    () => rowById(db, 'companies', member.companyId),
  );
  const [costs, crew] = [booked(COST_LINE.name), booked(CREW_LINE.name)];
  const filesOf = await attachmentsOf(db, [...reports, ...costs.filter((line) => line.receiptId)]);
  const costsOf = byReport(costs.map((line) => withReceipt(line, filesOf(line.id))));
  const hoursElsewhere = await hoursElsewhereOf(db, crew);
  const crewOf = byReport(crew.map((line) => Object.assign(line, { hoursElsewhere: hoursElsewhere(line) })));

  return reports.map((report) =>
    Object.assign(report, {
      projectName: projectNames.get(report.projectId),
      authorName: userNames.get(report.createdBy),
      problemSeenByName: userNames.get(report.problemSeenBy) ?? null,
      currency,
      progress: progressOf(report.id),
      crew: crewOf(report.id),
      crewCost: costOf(crewOf(report.id)),
      costs: costsOf(report.id),
      photos: filesOf(report.id).map(photoOf),
      notices: noticesOf(report, costsOf(report.id), member),
    }),
  );
}

export async function readReport(call, id) {
  const [report] = await withLines(call, [await findInProject(call, 'reports', id)]);
  return report;
}
