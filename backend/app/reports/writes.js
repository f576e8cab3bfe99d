/** Submitting, editing and deleting a report, each in one transaction with all that follows from it. */
import { randomUUID } from 'node:crypto';

import { findInProject, findProject } from '../access/projects.js';
import {
  createOnce,
  deletionsOf,
  keepDeleted,
  newRecord,
  refuseProjectChange,
  rowById,
} from '../access/records.js';
import { authorizeChange } from '../audit/log.js';
import { insertRows, updateRow } from '../database/queries.js';
import { hintProject } from '../hints.js';
import { Refusal } from '../http/answers.js';
import { filesOfReport, releaseFiles } from '../media/claims.js';
import { notify } from '../notifications/notify.js';
import { saveLines } from './lines.js';
import { reportAnswer } from './reads.js';

/** Amounts typed in another currency are refused, never relabelled. */
function refuseOtherCurrency({ body: { currency, costs }, company }) {
  if (currency && costs?.length > 0 && currency !== company.currency) {
    throw new Refusal('currency_changed', { field: 'currency', details: { currency: company.currency } });
  }
}

async function savePhotos(db, reportId, photos) {
  await db.deleteFrom('photos').where('reportId', '=', reportId).execute();
  const rows = photos.map((photo, position) => ({
    ...photo,
    id: photo.id ?? randomUUID(),
    reportId,
    position,
  }));
  await insertRows(db, 'photos', rows);
}

/** Earlier notices stay, but for those about a stage whose progress this edit has now set. */
function mergedNotices(report, raised, progress = []) {
  const isMended = ({ code, stageId }) =>
    code === 'progress_dropped' && progress.some((line) => line.stageId === stageId);
  const notices = [...JSON.parse(report.notices).filter((notice) => !isMended(notice)), ...raised];
  return JSON.stringify([
    ...new Map(notices.map((notice) => [notice.code + notice.stageId, notice])).values(),
  ]);
}

async function finishChange(call, projectId) {
  const reports = call.db.selectFrom('reports').select('date').where('projectId', '=', projectId);
  await updateRow(call.db, 'projects', projectId, {
    lastReportDate: reports.orderBy('date', 'desc').limit(1),
  });
  await hintProject(call, projectId);
}

async function submit(call) {
  const { id, createdAt, currency, progress, costs, photos, ...fields } = call.body;
  const project = await findProject(call, fields.projectId);
  refuseOtherCurrency(call);

  const report = { ...newRecord(call, id), ...fields, revision: 1, notices: '[]' };
  if (createdAt && createdAt < call.now) report.createdAt = createdAt;
  report.notices = mergedNotices(report, await saveLines(call, report, { progress, costs }));
  await insertRows(call.db, 'reports', [report]);
  await savePhotos(call.db, id, photos);
  await notify(call, { type: 'report_submitted', targetId: id, project, facts: { date: report.date } });
  await finishChange(call, project.id);
  return reportAnswer(call, report);
}

export function createReport(call) {
  return createOnce(call, {
    table: 'reports',
    create: () => submit(call),
    repeat: (row) => reportAnswer(call, row),
  });
}

export async function changeReport(call) {
  const stored = await findInProject(call, 'reports', call.params.id);
  const { revision, currency, progress, costs, photos, ...changes } = call.body;
  await authorizeChange(call, 'edited', 'report', stored);
  // An edit that was held up on its way must not undo a later one.
  if (revision && revision !== stored.revision)
    throw new Refusal('stale_edit', { details: { revision: stored.revision } });
  refuseProjectChange(stored, changes);
  refuseOtherCurrency(call);

  const raised = await saveLines(call, { ...stored, ...changes }, { progress, costs });
  Object.assign(changes, { notices: mergedNotices(stored, raised, progress), revision: stored.revision + 1 });
  await updateRow(call.db, 'reports', stored.id, changes);
  if (photos) await savePhotos(call.db, stored.id, photos);
  await finishChange(call, stored.projectId);
  return reportAnswer(call, { ...stored, ...changes });
}

/** The report may still be on its way, or this may be a repeat. Either way it must end up deleted. */
async function deleteAbsent(call, id) {
  const earlier = (await deletionsOf(call.db, id)).find((deletion) => deletion.arrived);
  if (!earlier) await keepDeleted(call.db, newRecord(call, id), { arrived: 0 });
  else if (earlier.companyId !== call.company.id) throw new Refusal('not_found');
}

export async function deleteReport(call) {
  const { db, params } = call;
  if (!(await rowById(db, 'reports', params.id))) return deleteAbsent(call, params.id);
  const report = await findInProject(call, 'reports', params.id);
  await authorizeChange(call, 'deleted', 'report', report);

  const mediaIds = await filesOfReport(db, report.id);
  await saveLines(call, report, { progress: [], costs: [], isDeleted: true });
  await db.deleteFrom('reports').where('id', '=', report.id).execute();
  await keepDeleted(db, report);
  await releaseFiles(call, mediaIds);
  return finishChange(call, report.projectId);
}
