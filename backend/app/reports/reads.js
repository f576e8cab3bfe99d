/** Reports as they are answered. */
import { can } from '#rules';

import { findInProject, listScope } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { withNames } from '../books/names.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { attachmentsOf, hasArrived } from '../media/attachments.js';
import { fileLinks } from '../media/reads.js';

const selectProgress = (db) =>
  db
    .selectFrom('progress')
    .innerJoin('stages', 'stages.id', 'progress.stageId')
    .select(['lineId', 'reportId', 'stageId', 'name as stageName', 'stages.status as stageStatus'])
    .select(['fromPct', 'newPct'])
    .orderBy('order');

function photoOf(attachment) {
  const { id, ownerId: reportId, width, height } = attachment;
  const upload = hasArrived(attachment)
    ? { uploadState: 'done', ...fileLinks(attachment) }
    : { uploadState: 'pending' };
  return { id, reportId, width, height, ...upload };
}

/** A notice about a cost line is for those who see it, and one about an expense lasts as long as that does. */
function noticesOf(report, costs, member) {
  const seesCosts = can(member.role, 'seeMoney') || report.createdBy === member.userId;
  const isCurrent = ({ lineId }) => !lineId || costs.some((line) => line.id === lineId && line.expenseId);
  return JSON.parse(report.notices).filter(
    (notice) => notice.code === 'progress_dropped' || (seesCosts && isCurrent(notice)),
  );
}

export async function withLines({ db, member }, reports) {
  const valuesOf = (column) => reports.map((report) => report[column]);
  const linesOf = async (query) => groupedBy(await rowsIn(query, 'reportId', valuesOf('id')), 'reportId');
  const namesOf = async (table, name, column) => {
    const rows = await rowsIn(db.selectFrom(table).select(['id', name]), 'id', valuesOf(column));
    return new Map(rows.map((row) => [row.id, row[name]]));
  };

  const progressOf = await linesOf(selectProgress(db));
  const costsOf = await linesOf(withNames(db, 'costs').orderBy('position'));
  const photosOf = await attachmentsOf(db, reports);
  const authorNames = await namesOf('users', 'displayName', 'createdBy');
  const projectNames = await namesOf('projects', 'name', 'projectId');
  const { currency } = await rowById(db, 'companies', member.companyId);

  return reports.map((report) => ({
    ...report,
    projectName: projectNames.get(report.projectId),
    authorName: authorNames.get(report.createdBy),
    currency,
    progress: progressOf(report.id),
    costs: costsOf(report.id),
    photos: photosOf(report.id).map(photoOf),
    notices: noticesOf(report, costsOf(report.id), member),
  }));
}

export async function readReport(call, id) {
  const [report] = await withLines(call, [await findInProject(call, 'reports', id)]);
  return report;
}

export async function listReports(call) {
  const reports = call.db
    .selectFrom('reports')
    .selectAll()
    .where(await listScope(call, 'reports'));
  return pageOf(reports, call.query, newestFirst('reports'), (rows) => withLines(call, rows));
}
