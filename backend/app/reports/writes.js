/** Submitting, editing and deleting a report, each in one transaction with all that follows from it. */
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { firstLineOf, REPORT, reportChangesSchema, toRow } from '#rules';

import { findInProject, findProject } from '../access/projects.js';
import { newRecord, rowById } from '../access/records.js';
import { changeBooks } from '../books/change.js';
import { deleteAbsent, refuseIfEditedSince } from '../books/deletions.js';
import { editOnce } from '../books/edits.js';
import { createOfKind, refuseUnlessAuthor, valuesOf } from '../books/records.js';
import { preparedWrite } from '../database/queries.js';
import { Refusal } from '../http/answers.js';
import { notify } from '../notifications/notify.js';
import { lineChanges } from './lines.js';
import { seenMarkAfter } from './problems.js';
import { readReport, withLines } from './reads.js';
import { refuseReceiptAsPhoto, withoutDeletedReceipt } from './receipts.js';

/** Earlier notices stay, but for those about a stage whose progress this edit has now set. */
function mergedNotices(stored, raised, progress = []) {
  const isMended = ({ code, stageId }) =>
    code === 'progress_dropped' && progress.some((line) => line.stageId === stageId);
  const notices = [...JSON.parse(stored?.notices ?? '[]').filter((notice) => !isMended(notice)), ...raised];
  const keyOf = ({ code, list, lineId, stageId }) => [code, list, lineId ?? stageId].join();
  return JSON.stringify([...new Map(notices.map((notice) => [keyOf(notice), notice])).values()]);
}

const setLastReport = preparedWrite((db, $) => {
  const reports = db.selectFrom('reports').select('date').where('projectId', '=', $.projectId);
  return db
    .updateTable('projects')
    .set({ lastReportDate: reports.orderBy('date', 'desc').limit(sql.lit(1)) })
    .where('id', '=', $.projectId);
});

const noteLastReport = (db, projectId) => setLastReport(db, { projectId });

/** Stores `values` and the lists among `fields`, over the `stored` report if there is one. */
async function save(call, { stored, values, fields }) {
  const report = { ...stored, ...values };
  const { progress, crew, costs, photos } = toRow(REPORT, fields);
  const lines = await lineChanges(call, { stored, report, progress, crew, costs });
  const notices = mergedNotices(stored, lines.notices, progress);
  const files = photos?.map((photo) => ({
    ...photo,
    id: photo.id ?? randomUUID(),
    uploaderId: report.createdBy,
  }));

  await changeBooks(call, [
    { kind: REPORT, before: stored, values: { ...values, notices }, files },
    ...lines.changes,
  ]);
  if (stored || costs.some((line) => line.receiptId)) await refuseReceiptAsPhoto(call.db, report.id);
  await noteLastReport(call.db, report.projectId);
  if (stored && stored.projectId !== report.projectId) await noteLastReport(call.db, stored.projectId);
}

/** A repeat is answered even if its author has left the site since. */
const readOwn = async (call, id) => (await withLines(call, [await rowById(call.db, 'reports', id)]))[0];

/** Managers hear of a problem with the note's first line, and of names that already had hours that day. */
function tellManagers(call, project, { id, date, problem, notes, crew }) {
  const repeatedNames = [
    ...new Set(crew.filter((line) => line.hoursElsewhere).map((line) => line.workerName)),
  ];
  const facts = {
    date,
    ...(problem && { problem: true, note: firstLineOf(notes) }),
    ...(repeatedNames.length > 0 && { repeatedNames }),
  };
  return notify(call, { type: 'report_submitted', targetId: id, project, facts });
}

async function submit(call) {
  const { id, createdAt, projectId } = call.body;
  const project = await findProject(call, projectId);
  const values = { ...newRecord(call, id), ...valuesOf(REPORT, call.body), revision: 1 };
  if (createdAt && createdAt < call.now) values.createdAt = createdAt;

  await save(call, { values, fields: call.body });
  const report = await readOwn(call, id);
  await tellManagers(call, project, report);
  return report;
}

export const createReport = (call) => createOfKind(call, REPORT, { create: submit, read: readOwn });

async function change(call, fields, replaced = []) {
  const stored = await findInProject(call, 'reports', call.params.id);
  refuseUnlessAuthor(call, stored);
  // An edit that was held up on its way must not undo a later one.
  if (fields.revision && fields.revision !== stored.revision)
    throw new Refusal('stale_edit', { details: { revision: stored.revision } });
  if (fields.projectId) await findProject(call, fields.projectId, 'projectId');
  const values = { ...valuesOf(REPORT, fields), revision: stored.revision + 1 };
  const seenMark = seenMarkAfter(call, stored, { ...stored, ...values });
  const costs = fields.costs?.map((line) => withoutDeletedReceipt(line, replaced));
  await save(call, { stored, values: { ...values, ...seenMark }, fields: { ...fields, costs } });
  if (!values.problem || stored.problem) return;
  const report = await readOwn(call, stored.id);
  await tellManagers(call, await findProject(call, report.projectId), report);
}

export const changeReport = (call) =>
  editOnce(call, REPORT, { schema: reportChangesSchema, change, read: readReport });

export async function deleteReport(call) {
  const { db, params } = call;
  if (!(await rowById(db, 'reports', params.id))) return deleteAbsent(call, params.id);
  const stored = await findInProject(call, 'reports', params.id);
  refuseUnlessAuthor(call, stored);
  await refuseIfEditedSince(call, { revision: stored.revision });

  const none = { progress: [], crew: [], costs: [] };
  const lines = await lineChanges(call, { stored, report: stored, ...none, isDeleted: true });
  await changeBooks(call, [{ kind: REPORT, before: stored }, ...lines.changes]);
  return noteLastReport(db, stored.projectId);
}
