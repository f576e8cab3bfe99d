/** Reports as they are answered. A field worker gets the cost lines of their own reports only. */
import { can, fromCents } from '#rules';

import { listScope } from '../access/projects.js';
import { rowById } from '../access/records.js';
import { withNames } from '../books/named.js';
import { groupedBy, rowsIn } from '../database/queries.js';
import { newestFirst, pageOf } from '../http/paging.js';
import { photosWithFiles } from '../media/claims.js';
import { fileLinks } from '../media/reads.js';

const selectProgress = (db) =>
  db
    .selectFrom('progress')
    .innerJoin('stages', 'stages.id', 'progress.stageId')
    .select(['lineId as id', 'reportId', 'stageId', 'name as stageName', 'stages.status as stageStatus'])
    .select(['fromPct', 'newPct'])
    .orderBy('order');

function costLineAnswer({ id, reportId, stageId, stageName, stageStatus, description, amount, expenseId }) {
  return { id, reportId, stageId, stageName, stageStatus, description, amount: fromCents(amount), expenseId };
}

function photoAnswer({ id, reportId, width, height, contentType }) {
  const upload = contentType
    ? { uploadState: 'done', ...fileLinks({ id, contentType }) }
    : { uploadState: 'pending' };
  return { id, reportId, width, height, ...upload };
}

async function reportAnswers({ db, member }, reports) {
  const valuesOf = (column) => reports.map((report) => report[column]);
  const linesOf = async (query) => groupedBy(await rowsIn(query, 'reportId', valuesOf('id')), 'reportId');
  const namesOf = async (table, name, column) => {
    const rows = await rowsIn(db.selectFrom(table).select(['id', name]), 'id', valuesOf(column));
    return new Map(rows.map((row) => [row.id, row[name]]));
  };
  const progressOf = await linesOf(selectProgress(db));
  const costsOf = await linesOf(withNames(db, 'costs').orderBy('position'));
  const photosOf = await linesOf(
    photosWithFiles(db).selectAll('photos').select('contentType').orderBy('position'),
  );
  const authorNames = await namesOf('users', 'displayName', 'createdBy');
  const projectNames = await namesOf('projects', 'name', 'projectId');
  const { currency } = await rowById(db, 'companies', member.companyId);

  return reports.map(({ companyId, createdBy, notices, ...report }) => {
    const seesCosts = can(member.role, 'seeMoney') || createdBy === member.userId;
    return {
      ...report,
      projectName: projectNames.get(report.projectId),
      authorId: createdBy,
      authorName: authorNames.get(createdBy),
      currency,
      progress: progressOf(report.id),
      ...(seesCosts && { costs: costsOf(report.id).map(costLineAnswer) }),
      photos: photosOf(report.id).map(photoAnswer),
      notices: JSON.parse(notices).filter((notice) => seesCosts || notice.code !== 'cost_moved_to_project'),
    };
  });
}

export async function reportAnswer(call, report) {
  const [answer] = await reportAnswers(call, [report]);
  return answer;
}

export async function listReports(call) {
  const reports = call.db
    .selectFrom('reports')
    .selectAll()
    .where(await listScope(call, 'reports'));
  return pageOf(reports, call.query, newestFirst('reports'), (rows) => reportAnswers(call, rows));
}
